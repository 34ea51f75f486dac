import liveGuidance from '@/content/guidance/live.json';
import { createNoFingerScene } from '@/dev/camera/noFingerScene';
import type { SourceKind } from '@/lib/sourceKind';
import { isSourceReady } from '@/store/heartStore';
import { createFakeApp, type FakeAppOptions } from '@/test/fakes/fakeApp';

const { notices } = liveGuidance;

function startSession(source: SourceKind, options?: FakeAppOptions) {
  const app = createFakeApp({ wearableBpm: 60, ...options });
  app.getSession().startSession(source);
  return app;
}

test('scenario 1: without a finger no rate appears and the gate stays shut', async () => {
  const app = createFakeApp();
  const shownStates = new Set();
  app.camera.setFrameGenerator(createNoFingerScene());
  app.stores.heart.subscribe((state) => shownStates.add(`${state.bpm} ${isSourceReady(state)}`));
  app.getHeart().selectSource('camera');
  await app.runSeconds(60);
  expect([...shownStates]).toEqual(['null false']);
  expect(app.getHeart().fingertip?.placement).toBe('coverLens');
});

test('scenario 2: the torch goes off in the background and returns on each resume', async () => {
  const app = startSession('camera');
  for (let count = 0; count < 3; count++) {
    await app.runSeconds(15);
    expect([app.camera.isTorchOn(), app.getHeart().signal]).toEqual([true, 'live']);
    app.lifecycle.setForeground(false);
    expect([app.camera.isTorchOn(), app.getHeart().bpm]).toEqual([false, null]);
    app.lifecycle.setForeground(true);
    await app.runSeconds(5);
    expect(app.camera.isTorchOn()).toBe(false);
    app.getSession().dispatchEvent('resume');
  }
});

test('a lifted finger clears the rate, then asks for an adjustment and keeps the source', async () => {
  const app = startSession('camera');
  await app.runSeconds(90);
  app.camera.setFrameGenerator(createNoFingerScene());
  await app.runSeconds(4);
  expect(app.getHeart()).toMatchObject({ bpm: null, signal: 'acquiring' });
  await app.runSeconds(10);
  expect(app.getHeart()).toMatchObject({ signal: 'weak', source: 'camera' });
  await app.runSeconds(20);
  expect(app.getSpokenText()).toContain(notices.adjustFinger);
});

test('the heat warning comes at 10 minutes, and a rest keeps credit and raises no warning', async () => {
  const app = startSession('camera');
  await app.runSeconds(599);
  expect(app.getHeart().hasHeatWarning).toBe(false);
  await app.runSeconds(1);
  expect(app.getHeart().hasHeatWarning).toBe(true);
  await app.runSeconds(30);
  expect(app.getSpokenText().split(notices.heatWarning)).toHaveLength(2);
  expect(app.audio.tones.filter((tone) => tone.name === 'bandDown')).toHaveLength(1);

  app.getHeart().setCooldownActive(true);
  await app.runSeconds(90);
  expect(app.camera.isTorchOn()).toBe(false);
  expect(app.getHeart()).toMatchObject({ hasHeatWarning: false, signal: 'off', bpm: null });
  expect(app.getSession().active?.progress.practisedMsByPhase).toEqual([720_000]);
  expect(app.getSpokenText()).not.toMatch(/dropped out|Adjust your finger/);

  app.getHeart().setCooldownActive(false);
  await app.runSeconds(15);
  expect(app.getHeart()).toMatchObject({ signal: 'live', coherence: { status: 'warmingUp' } });
});

test('a lost signal and its recovery are each spoken once', async () => {
  const app = startSession('watch');
  await app.runSeconds(100);
  app.watch.setMode('silent');
  await app.runSeconds(200);
  app.watch.setMode('everySecond');
  await app.runSeconds(30);
  expect(app.getSpokenText().split(notices.signalLost)).toHaveLength(2);
  expect(app.getSpokenText().split(notices.signalRestored)).toHaveLength(2);
});

test('switching to simulated restarts the warm-up and marks the log', async () => {
  const app = startSession('bluetooth');
  await app.runSeconds(100.5);
  app.getHeart().selectSource('simulated');
  expect(app.getHeart()).toMatchObject({ coherence: { status: 'warmingUp' }, waveSegments: [] });
  app.getSession().dispatchEvent('end');
  expect(app.getSummary().endedSession?.source).toBe('simulated');
});

test.each([
  ['bluetooth', 3],
  ['watch', 0],
  ['simulated', 0],
] as const)(
  'ten minutes at High from the %s source earn %d band lines',
  async (source, expected) => {
    const app = startSession(source);
    await app.runSeconds(640);
    expect(app.getHeart().coherence).toMatchObject({ band: 'high' });
    const bandLines = Object.values(liveGuidance.band).flat();
    expect(bandLines.filter((line) => app.getSpokenText().includes(line))).toHaveLength(expected);
  }
);

test.each([
  ['standard', 14],
  ['noHold', 10],
] as const)(
  'the simulated rate under the %s pattern repeats every %d s',
  async (breathPattern, cycleSeconds) => {
    const app = startSession('simulated', { settings: { breathPattern } });
    await app.runSeconds(10 + cycleSeconds);
    for (let cycle = 0; cycle < 5; cycle++) {
      expect(app.getHeart().bpm).toBeLessThan(62);
      await app.runSeconds(5);
      expect(app.getHeart().bpm).toBeGreaterThan(62);
      await app.runSeconds(cycleSeconds - 5);
    }
  }
);

test.each(['bluetooth', 'watch'] as const)(
  'beats from the %s source keep their rhythm, and stop with it',
  async (source) => {
    const app = startSession(source, { wearableBpm: 90 });
    const beatTimesMs: number[] = [];
    await app.runSeconds(10);
    app.getHeart().onBeat(() => beatTimesMs.push(app.clock.getMonotonicMs()));
    await app.runSeconds(28);
    const intervalsMs = beatTimesMs.slice(1).map((timeMs, index) => timeMs - beatTimesMs[index]);
    expect(Math.abs(beatTimesMs.length - 42)).toBeLessThanOrEqual(1);
    expect(intervalsMs.filter((intervalMs) => intervalMs < 560 || intervalMs > 780)).toEqual([]);

    app.watch.setMode('silent');
    app.bluetooth.setMode('outOfRange');
    await app.runSeconds(15);
    beatTimesMs.length = 0;
    await app.runSeconds(30);
    expect(beatTimesMs).toEqual([]);
  }
);

test('a source that fails reports why, and starts again on request', async () => {
  const app = startSession('bluetooth');
  await app.runSeconds(10);
  app.bluetooth.setMode('poweredOff');
  await app.runSeconds(2);
  expect(app.getHeart()).toMatchObject({
    signal: 'failed',
    bpm: null,
    availability: { bluetooth: 'poweredOff' },
  });
  app.bluetooth.setMode('strap');
  app.getHeart().restartSource();
  await app.runSeconds(5);
  expect(app.getHeart().signal).toBe('live');
});
