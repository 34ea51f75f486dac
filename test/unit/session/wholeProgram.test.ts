import { getGuidanceLines, getSessionContent } from '@/lib/program/sessionContent';
import { createFakeApp, type FakeApp } from '@/test/fakes/fakeApp';

const CUE_TOLERANCE_MS = 50;
const STEP_OFFSETS_MS = {
  standard: { cycleMs: 14_000, steps: { inhale: 0, hold: 4000, exhale: 8000 } },
  noHold: { cycleMs: 10_000, steps: { inhale: 0, exhale: 4000 } },
};

function listExpectedCues(totalMs: number, breathPattern: keyof typeof STEP_OFFSETS_MS) {
  const { cycleMs, steps } = STEP_OFFSETS_MS[breathPattern];
  const cues = [];
  for (let startMs = totalMs % cycleMs; startMs < totalMs; startMs += cycleMs) {
    cues.push(
      ...Object.entries(steps).map(([name, offsetMs]) => ({ name, atMs: startMs + offsetMs }))
    );
  }
  return [...cues, { name: 'end', atMs: totalMs }];
}

/** Plays the started session to its end, checks its cues, and returns the spoken text. */
async function playAndCheckCues(app: FakeApp, totalMs: number) {
  const startMs = app.clock.getMonotonicMs();
  await app.runSeconds(totalMs / 1000 + 5);
  const [tones, impacts, sentences] = [
    app.audio.tones.splice(0),
    app.haptics.impacts.splice(0),
    app.speech.sentences.splice(0),
  ];

  const expectedCues = listExpectedCues(
    totalMs,
    app.stores.settings.getState().settings.breathPattern
  );
  const isOnTime = (actual: { atMs: number }, expected: { atMs: number }) =>
    Math.abs(actual.atMs - startMs - expected.atMs) <= CUE_TOLERANCE_MS;
  expect(tones.map((tone) => tone.name)).toEqual(expectedCues.map((cue) => cue.name));
  expect(tones.at(-2)).toEqual({ name: 'exhale', atMs: startMs + totalMs - 6000 });
  expect(expectedCues.filter((cue, index) => !isOnTime(tones[index], cue))).toEqual([]);
  expect(expectedCues.filter((cue) => !impacts.some((impact) => isOnTime(impact, cue)))).toEqual(
    []
  );

  expect(sentences.filter((sentence) => sentence.wasCut)).toEqual([]);
  expect(
    sentences.filter(
      (sentence, index) => index > 0 && sentence.startMs < sentences[index - 1].endMs!
    )
  ).toEqual([]);
  expect(app.listActiveResources()).toEqual([]);
  const silencesMs = sentences
    .slice(1)
    .map((sentence, index) => sentence.startMs - sentences[index].endMs!);
  expect(Math.max(...silencesMs)).toBeLessThan(85_000);
  return sentences.map((sentence) => sentence.text).join(' ');
}

describe.each([
  { voiceRate: 0.8, breathPattern: 'standard', spokenCount: 'everyBreath' },
  { voiceRate: 1.2, breathPattern: 'standard', spokenCount: 'firstBreaths' },
  { voiceRate: 0.8, breathPattern: 'noHold', spokenCount: 'firstBreaths' },
] as const)('at rate $voiceRate, $breathPattern, counting $spokenCount', (settings) => {
  test('all 28 days and a maintenance session keep time and speak every line', async () => {
    const app = createFakeApp({ settings, wearableBpm: 64 });
    for (const dayNumber of [...Array.from({ length: 28 }, (_, index) => index + 1), null]) {
      const content = getSessionContent(dayNumber, []);
      // A live sensor adds band lines to the scripted ones. It is slow, so one day a week has it.
      app.getSession().startSession((dayNumber ?? 0) % 7 === 0 ? 'bluetooth' : 'simulated');
      if (app.getHeart().source === 'simulated') app.getHeart().selectSource(null);
      const spokenText = await playAndCheckCues(app, content.targetMinutes * 60_000);

      const lines = [
        ...content.opening,
        ...content.phases.flatMap((phase) => getGuidanceLines(phase.scriptKey)),
        ...content.closing,
      ];
      const unspokenLines = lines.filter(
        (line) =>
          !(typeof line === 'string' ? [line] : Object.values(line)).some((text) =>
            spokenText.includes(text)
          )
      );
      expect(unspokenLines).toEqual([]);
      expect(spokenText.includes('Hold Breathe out')).toBe(settings.breathPattern === 'standard');

      app.getSummary().saveSummary();
      expect(app.getSummary().isCompletionPending).toBe(dayNumber === 28);
      expect(app.getPractice().sessionLogs.at(-1)).toMatchObject({
        dayNumber,
        completed: true,
        minutes: content.targetMinutes,
        phasesCompleted: content.phases.length,
      });
    }
  });

  test('each Quick Reset wording keeps time', async () => {
    const app = createFakeApp({ settings });
    const spokenTexts = new Set();
    for (let index = 0; index < 4; index++) {
      app.getSession().startQuickReset();
      spokenTexts.add(await playAndCheckCues(app, 60_000));
    }
    expect(spokenTexts.size).toBe(4);
    expect(app.getPractice().resetLogs.map((log) => log.completed)).toEqual([
      true,
      true,
      true,
      true,
    ]);
  });
});
