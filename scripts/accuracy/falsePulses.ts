// Counts false pulses over more seeded one-minute runs than the unit tests have time for.
// Usage: npx tsx scripts/accuracy/falsePulses.ts [RUN_COUNT] [FIRST_SEED]
import { createPulselessFrames, PULSELESS_SCENES } from '@/test/fakes/pulselessScenes';

import { replayFrames } from './replay';

const RUN_DURATION_MS = 60_000;

const [runCount = 300, firstSeed = 0] = process.argv.slice(2).map(Number);
if (!Number.isInteger(runCount) || runCount < 1 || !Number.isInteger(firstSeed)) {
  throw new Error('RUN_COUNT must be a positive integer, and FIRST_SEED an integer.');
}

for (const scene of PULSELESS_SCENES) {
  const replays = Array.from({ length: runCount }, (_, index) =>
    replayFrames(createPulselessFrames(scene, firstSeed + index, RUN_DURATION_MS))
  );
  const sampledCount = replays.filter(({ samples }) => samples.length > 0).length;
  const openedCount = replays.filter(({ gateOpenMs }) => gateOpenMs < Infinity).length;
  console.log(
    `${scene}: ${runCount} runs, ${sampledCount} gave a sample, ${openedCount} opened the gate`
  );
  if (sampledCount > 0) process.exitCode = 1;
}
