import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { CORNER } from '@/constants/metrics';
import { applyAlpha } from '@/lib/color';

import { GradientDisc, VisualLayer, type VisualProps } from './VisualLayer';

const SPHERE_STOPS = [
  [0.35, 0.04],
  [0.72, 0.24],
  [1, 0.62],
] as const;
const GLOW_STOPS = [
  [0.7, 0],
  [0.8, 0.42],
  [0.88, 0.16],
  [1, 0],
] as const;

export function Sphere({ radius, color }: { radius: number; color: string }): ReactElement {
  return (
    <>
      <GradientDisc radius={radius} color={color} stops={SPHERE_STOPS} />
      <Circle r={radius} fill="none" stroke={color} strokeWidth={1.2} />
    </>
  );
}

/** The orb fills toward a fixed ring. Its glow brightens with coherence. */
export function BreathOrb({ motion, color }: VisualProps): ReactElement {
  const { coherenceLevel } = motion;
  const glowPose = useDerivedValue(() => ({ opacity: 0.35 + 0.65 * coherenceLevel.get() }));
  return (
    <>
      <View style={[styles.ring, { borderColor: applyAlpha(color, 0.3) }]} />
      <VisualLayer motion={motion} pose={glowPose}>
        <GradientDisc radius={100} color={color} stops={GLOW_STOPS} />
      </VisualLayer>
      <VisualLayer motion={motion}>
        <Sphere radius={80} color={color} />
      </VisualLayer>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', inset: '3%', borderRadius: CORNER.pill, borderWidth: 1 },
});
