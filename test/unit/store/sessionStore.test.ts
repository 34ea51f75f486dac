import { getBreathStep } from '@/lib/session/sessionPlan';
import { createFakeApp, type FakeApp, type FakeAppOptions } from '@/test/fakes/fakeApp';

function startSimulatedSession(options?: FakeAppOptions) {
  const app = createFakeApp(options);
  app.getSession().startSession('simulated');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('scenario 3: a stall drops late cues, and a wall-clock change leaves the timer alone', async () => {
  const app = startSimulatedSession();
  const endings = jest.fn();
  app.stores.summary.subscribe(endings);
  await app.runSeconds(100);
  const toneCount = app.audio.tones.length;
  app.clock.stallTimers(30_700);
  await app.runSeconds(0);
  expect(app.audio.tones).toHaveLength(toneCount);

  app.clock.setDate(new Date(2020, 0, 1));
  await app.runSeconds(1059.3);
  expect(app.getSession().active?.progress.planPositionMs).toBe(1_190_000);
  app.clock.stallTimers(30_000);
  await app.runSeconds(60);
  expect(endings).toHaveBeenCalledTimes(1);
  expect(app.audio.tones.filter((tone) => tone.name === 'end')).toHaveLength(1);

  app.getSummary().saveSummary();
  const [log] = app.getPractice().sessionLogs;
  expect(log).toMatchObject({ minutes: 20, localDate: '2027-01-04', endedAt: log.startedAt });
});

test.each([0.8, 1.2])(
  'scenario 4: after a pause in each step at rate %d, cues match the orb',
  async (voiceRate) => {
    const app = startSimulatedSession({ settings: { voiceRate, spokenCount: 'everyBreath' } });
    await app.runSeconds(10);
    for (const secondsIntoCycle of [1.3, 5.7, 11.1]) {
      await app.runSeconds(140 + secondsIntoCycle);
      app.getSession().dispatchEvent('pause');
      expect(app.listActiveResources()).toEqual(['sessionLock']);
      await app.runSeconds(7.77);
      app.getSession().dispatchEvent('resume');
    }
    await app.runSeconds(1186 - 430);

    for (const [step, text] of [
      ['inhale', 'Breathe in'],
      ['hold', 'Hold'],
      ['exhale', 'Breathe out'],
    ]) {
      const { plan, progress } = app.getSession().active!;
      const nowMs = expect.closeTo(app.clock.getMonotonicMs());
      expect(getBreathStep(plan, progress.planPositionMs)).toBe(step);
      expect(app.audio.tones.at(-1)).toEqual({ name: step, atMs: nowMs });
      expect(app.speech.sentences.at(-1)).toMatchObject({ text, startMs: nowMs });
      await app.runSeconds(4);
    }
  }
);

test.each(['failing', 'unresponsive'] as const)(
  'scenario 5: %s speech changes no tone or caption',
  async (mode) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    async function recordOutput(speechMode: 'working' | typeof mode) {
      const app = createFakeApp();
      const captions = new Set();
      app.speech.setMode(speechMode);
      app.stores.session.subscribe((state) => captions.add(state.active?.caption));
      app.getSession().startSession('simulated');
      await app.runSeconds(300);
      return { captions, tones: app.audio.tones };
    }
    const expected = await recordOutput('working');
    expect(expected.captions.size).toBeGreaterThan(5);
    expect(await recordOutput(mode)).toEqual(expected);
    expect(warn).toHaveBeenCalledTimes(mode === 'failing' ? 1 : 0);
  }
);

test('scenario 6: with the voice off, each step and the end have their own tone and pattern', async () => {
  const app = createFakeApp({ settings: { voiceOn: false } });
  app.getSession().startQuickReset();
  await app.runSeconds(65);
  const impactCounts = app.audio.tones
    .slice(-4)
    .map(({ name, atMs }) => [
      name,
      app.haptics.impacts.filter((impact) => impact.atMs >= atMs && impact.atMs < atMs + 3000)
        .length,
    ]);
  expect(Object.fromEntries(impactCounts)).toEqual({ inhale: 2, hold: 1, exhale: 3, end: 5 });
  expect(app.speech.sentences).toEqual([]);
});

test('channels that are off stay silent, and a mute stops the current line', async () => {
  const app = startSimulatedSession({ settings: { tonesOn: false, hapticsDefault: false } });
  app.getSession().toggleVoice();
  await app.runSeconds(120);
  expect(app.speech.sentences).toMatchObject([{ wasCut: true }]);
  expect([...app.audio.tones, ...app.haptics.impacts]).toEqual([]);
  expect(app.getSession().active?.caption).toEqual(expect.any(String));
  app.getSession().toggleHaptics();
  await app.runSeconds(14);
  expect(app.haptics.impacts).toHaveLength(6);
});

test('a call pauses the session until the user resumes', async () => {
  const app = startSimulatedSession();
  await app.runSeconds(30);
  app.audio.simulateInterruption();
  await app.runSeconds(600);
  expect(app.getSession().active?.progress).toMatchObject({
    status: 'paused',
    practisedMsByPhase: [30_000],
  });
  expect(app.getPractice().checkpoint?.practisedMsByPhase).toEqual([30_000]);
});

test('a paused session holds the lock, and a restart releases it', () => {
  const app = startSimulatedSession();
  const onRefusal = jest.fn();
  app.getSession().onStartRefusal(onRefusal);
  app.getSession().dispatchEvent('pause');
  app.getSession().startQuickReset();
  app.getSession().startSession('camera');
  expect(onRefusal.mock.calls).toEqual([['alreadyRunning'], ['alreadyRunning']]);
  expect(app.getHeart().source).toBe('simulated');

  const relaunched = createFakeApp({ storage: app.storage });
  relaunched.getSession().startQuickReset();
  expect(relaunched.getSession().active?.kind).toBe('quickReset');
});

test('a killed session loses under 15 s, keeps its date and label, and takes the current pace', async () => {
  const app = startSimulatedSession({ startDate: new Date(2027, 0, 4, 23, 45) });
  await app.runSeconds(609);
  const relaunched = createFakeApp({
    storage: app.storage,
    startDate: new Date(2027, 0, 5, 0, 10),
    settings: { breathPattern: 'noHold' },
    wearableBpm: 60,
  });
  expect(relaunched.getPractice().checkpoint?.practisedMsByPhase).toEqual([600_000]);
  relaunched.getSession().startSession('watch');
  expect(relaunched.getSession().active?.plan.cycleMs).toBe(10_000);
  await relaunched.runSeconds(620);
  relaunched.getSummary().saveSummary();
  expect(relaunched.getPractice().sessionLogs).toMatchObject([
    { minutes: 20, source: 'simulated', localDate: '2027-01-04' },
  ]);
});

test('scenario 10: a kill on the summary recovers the day once, with its rating', async () => {
  const app = startSimulatedSession();
  await app.runSeconds(1200);
  app.getSummary().rateCalm(4);

  const relaunched = createFakeApp({ storage: app.storage });
  relaunched.getSummary().saveSummary();
  relaunched.getSummary().saveSummary();

  const { getPractice, getSummary } = createFakeApp({ storage: app.storage });
  expect(getPractice()).toMatchObject({
    checkpoint: null,
    profile: { currentDay: 2 },
    sessionLogs: [{ completed: true, calm: 4 }],
  });
  expect(getSummary().endedSession).toBeNull();
});

test('a summary that storage refuses stays open until it is saved', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const app = startSimulatedSession();
  app.storage.failWrites({ mode: 'silent' });
  await app.runSeconds(1200);
  app.getSummary().rateCalm(5);
  app.getSummary().saveSummary();
  expect(app.getPractice().sessionLogs).toEqual([]);

  app.storage.clearFailures();
  app.getSummary().saveSummary();
  expect(app.getPractice().sessionLogs).toMatchObject([{ minutes: 20, calm: 5 }]);
});

test.each([
  [undefined, null],
  [70, 'bluetooth'],
])(
  'with wearable rate %s, Quick Reset uses source %s and never the torch',
  async (wearableBpm, expected) => {
    const app = createFakeApp({ wearableBpm });
    app.getHeart().selectSource('camera');
    app.getSession().startQuickReset();
    await app.runSeconds(20);
    expect(app.getHeart().source).toBe(expected);
    expect(app.camera.isTorchOn()).toBe(false);
    app.getSession().dispatchEvent('end');
    expect(app.getPractice().resetLogs).toMatchObject([{ completed: false }]);
    expect(app.listActiveResources()).toEqual([]);
  }
);

function returnFromBackground(app: FakeApp, returnDate: Date) {
  app.lifecycle.setForeground(false);
  app.clock.setDate(returnDate);
  app.lifecycle.setForeground(true);
}

test('a paused session waits for the rest of its date, with a new warm-up, and then ends', async () => {
  const app = startSimulatedSession();
  await app.runSeconds(100);
  returnFromBackground(app, new Date(2027, 0, 4, 21));
  expect(app.getSession().active?.progress.status).toBe('paused');
  expect(app.getHeart()).toMatchObject({ coherence: { status: 'warmingUp' }, waveSegments: [] });

  returnFromBackground(app, new Date(2027, 0, 7, 9));
  expect(app.getSummary().endedSession).toMatchObject({
    localDate: '2027-01-04',
    practisedMsByPhase: [100_000],
  });
});

test('a Quick Reset has one log across a pause, and releases the lock when it is abandoned', async () => {
  const app = createFakeApp();
  app.getSession().startQuickReset();
  returnFromBackground(app, new Date(2027, 0, 4, 7, 5));
  expect(app.getPractice().resetLogs).toMatchObject([{ completed: false }]);
  app.getSession().dispatchEvent('resume');
  await app.runSeconds(60);
  expect(app.getPractice().resetLogs).toMatchObject([{ completed: true }]);

  app.getSession().startQuickReset();
  returnFromBackground(app, new Date(2027, 0, 4, 9));
  expect(app.listActiveResources()).toEqual([]);
});

test('a Quick Reset caption that says to breathe out shows only during an exhale', async () => {
  const app = createFakeApp();
  const captionedSteps = new Set();
  app.stores.session.subscribe(({ active }) => {
    if (active?.caption?.startsWith('Breathe out'))
      captionedSteps.add(getBreathStep(active.plan, active.progress.planPositionMs));
  });
  app.getSession().startQuickReset();
  await app.runSeconds(60);
  expect([...captionedSteps]).toEqual(['exhale']);
});
