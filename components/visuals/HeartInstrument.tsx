import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { clampValue } from '@/lib/math';
import { createPolarPath } from '@/lib/svgPath';

import { GradientDisc, VisualLayer, type VisualProps } from './VisualLayer';

const RING_COUNT = 6;
const LOBE_COUNT = 8;
/** Half a lobe, at which a ring's crests meet its neighbour's troughs. */
const MAX_MISALIGNMENT_DEGREES = 180 / LOBE_COUNT;
const ROTATION_DEGREES_PER_MS = 0.0015;
/** The share of a beat's animation for which each ring is raised. */
const RIPPLE_WIDTH = 0.55;
const CORE_STOPS = [
  [0, 0.26],
  [0.55, 0.2],
  [1, 0],
] as const;

const RING_PATHS = Array.from({ length: RING_COUNT }, (_, index) =>
  createPolarPath((angle) => 56 + 6.2 * index + (3 + 0.9 * index) * Math.cos(LOBE_COUNT * angle))
);

function InstrumentRing({ motion, color, index }: VisualProps & { index: number }): ReactElement {
  const { positionMs, beatProgress, coherenceLevel } = motion;
  const pose = useDerivedValue(() => {
    const rippleStart = ((1 - RIPPLE_WIDTH) * index) / (RING_COUNT - 1);
    const rippleProgress = clampValue((beatProgress.get() - rippleStart) / RIPPLE_WIDTH, 0, 1);
    const rippleAmplitude = Math.sin(Math.PI * rippleProgress);
    const drift = Math.sin(positionMs.get() / (2300 + 410 * index) + 2.4 * index);
    const misalignment = (1 - coherenceLevel.get()) * drift * MAX_MISALIGNMENT_DEGREES;
    return {
      scale: 1 + 0.045 * rippleAmplitude,
      rotation: positionMs.get() * ROTATION_DEGREES_PER_MS + misalignment,
      opacity: 0.7 - 0.085 * index + 0.3 * rippleAmplitude,
    };
  });

  return (
    <VisualLayer motion={motion} pose={pose}>
      {index === 0 && <GradientDisc radius={100} color={color} stops={CORE_STOPS} />}
      <Path d={RING_PATHS[index]} fill="none" stroke={color} strokeWidth={2.2 - 0.22 * index} />
    </VisualLayer>
  );
}

/** Each beat ripples outward through the rings, whose lobes line up as coherence rises. */
export function HeartInstrument(props: VisualProps): ReactElement[] {
  return RING_PATHS.map((_, index) => <InstrumentRing key={index} index={index} {...props} />);
}
