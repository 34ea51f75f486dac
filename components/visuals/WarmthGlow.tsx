import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { clampValue } from '@/lib/math';
import type { PlannedPhase } from '@/lib/session/sessionPlan';
import { getPolarPoint } from '@/lib/svgPath';

import { GradientDisc, VisualLayer, type VisualProps } from './VisualLayer';

const PETAL_COUNT = 10;
const ROTATION_DEGREES_PER_MS = 0.0008;
const GLOW_STOPS = [
  [0, 0.2],
  [0.62, 0.36],
  [1, 0],
] as const;

type PetalsProps = { color: string; distance: number; radius: number };

function Petals({ color, distance, radius }: PetalsProps): ReactElement[] {
  return Array.from({ length: PETAL_COUNT }, (_, index) => {
    const { x, y } = getPolarPoint(distance, (2 * Math.PI * index) / PETAL_COUNT);
    return (
      <Circle
        key={index}
        cx={x}
        cy={y}
        r={radius}
        fill={color}
        fillOpacity={0.012}
        stroke={color}
        strokeOpacity={0.55}
        strokeWidth={0.7}
      />
    );
  });
}

/** The outer petals and the glow widen from the start of `phase` to its end. */
export function WarmthGlow({
  motion,
  color,
  phase,
}: VisualProps & { phase: PlannedPhase }): ReactElement {
  const { positionMs, coherenceLevel } = motion;
  const { startMs, endMs } = phase;
  const spread = useDerivedValue(() =>
    clampValue((positionMs.get() - startMs) / (endMs - startMs), 0, 1)
  );
  const glowPose = useDerivedValue(() => ({
    scale: 0.82 + 0.18 * spread.get(),
    opacity: 0.65 + 0.35 * coherenceLevel.get(),
  }));
  const outerPose = useDerivedValue(() => ({
    scale: 0.84 + 0.16 * spread.get(),
    opacity: 0.15 + 0.65 * spread.get(),
    rotation: -positionMs.get() * ROTATION_DEGREES_PER_MS,
  }));
  const innerPose = useDerivedValue(() => ({
    rotation: positionMs.get() * ROTATION_DEGREES_PER_MS,
  }));

  return (
    <>
      <VisualLayer motion={motion} pose={glowPose}>
        <GradientDisc radius={100} color={color} stops={GLOW_STOPS} />
      </VisualLayer>
      <VisualLayer motion={motion} pose={outerPose}>
        <Petals color={color} distance={10} radius={88} />
      </VisualLayer>
      <VisualLayer motion={motion} pose={innerPose}>
        <Petals color={color} distance={8} radius={66} />
      </VisualLayer>
    </>
  );
}
