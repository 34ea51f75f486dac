import type { ReactElement, ReactNode } from 'react';
import { ReduceMotion, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import type { ResetStep } from '@/lib/session/guidanceSchedule';
import { createLinePath, createPolarPath, getPolarPoint } from '@/lib/svgPath';

import { Sphere } from './BreathOrb';
import { VisualLayer, type VisualProps } from './VisualLayer';

const CROSSFADE = { duration: 3000, reduceMotion: ReduceMotion.Never };
const ROTATION_DEGREES_PER_MS = 0.001;
const SPIKE_VERTEX_COUNT = 44;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const PARTICLE_COUNT = 70;

const SPIKED_PATH = `${createLinePath(
  Array.from({ length: SPIKE_VERTEX_COUNT }, (_, index) => {
    const radius = index % 2 === 0 ? 70 : 88 + 10 * Math.sin(index * 2.1);
    return getPolarPoint(radius, (2 * Math.PI * index) / SPIKE_VERTEX_COUNT);
  })
)}Z`;

const SOFTENED_PATH = createPolarPath(
  (angle) => 79 + 3.5 * Math.cos(11 * angle) + 2 * Math.sin(3 * angle)
);

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const distance = index / PARTICLE_COUNT;
  const { x, y } = getPolarPoint(70 + 28 * distance, index * GOLDEN_ANGLE);
  return { cx: x, cy: y, r: 2.3 - 1.5 * distance, fillOpacity: 0.9 - 0.65 * distance };
});

type StepLayerProps = Pick<VisualProps, 'motion'> & { isVisible: boolean; children: ReactNode };

function StepLayer({ motion, isVisible, children }: StepLayerProps): ReactElement {
  const { positionMs } = motion;
  const opacity = useDerivedValue(() => withTiming(isVisible ? 1 : 0, CROSSFADE));
  const pose = useDerivedValue(() => ({
    opacity: opacity.get(),
    rotation: positionMs.get() * ROTATION_DEGREES_PER_MS,
  }));
  return (
    <VisualLayer motion={motion} pose={pose}>
      {children}
    </VisualLayer>
  );
}

/** The spike surrounds the orb: sharp when noticed, then softened, then dispersed. */
export function ResetDrill({
  motion,
  color,
  step,
}: VisualProps & { step: ResetStep }): ReactElement {
  const outline = { fill: color, fillOpacity: 0.07, stroke: color, strokeWidth: 1.3 };
  return (
    <>
      <StepLayer motion={motion} isVisible={step === 'notice'}>
        <Path d={SPIKED_PATH} strokeLinejoin="round" {...outline} />
      </StepLayer>
      <StepLayer motion={motion} isVisible={step === 'dontFeed'}>
        <Path d={SOFTENED_PATH} strokeOpacity={0.7} {...outline} />
      </StepLayer>
      <StepLayer motion={motion} isVisible={step === 'letPass'}>
        {PARTICLES.map((particle, index) => (
          <Circle key={index} fill={color} {...particle} />
        ))}
      </StepLayer>
      <VisualLayer motion={motion}>
        <Sphere radius={64} color={color} />
      </VisualLayer>
    </>
  );
}
