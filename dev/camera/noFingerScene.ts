import { createRandom } from '@/lib/random';

import type { FrameGenerator } from './framePump';

/** An uncovered lens: a grey room with sensor noise. */
export function createNoFingerScene(seed = 1): FrameGenerator {
  const random = createRandom(seed);
  return () => ({ red: 112 + random(), green: 116 + random(), blue: 118 + random() });
}
