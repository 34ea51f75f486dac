import { useId, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { useAppearance } from '@/hooks/useAppearance';
import type { SessionMotion } from '@/hooks/useSessionMotion';

const EMPTY_SCALE = 0.7;
const EMPTY_OPACITY = 0.3;

export type VisualProps = { motion: SessionMotion; color: string };

/** `scale` multiplies the breath's own scale. `rotation` is in degrees. */
export type LayerPose = { scale?: number; rotation?: number; opacity?: number };

type VisualLayerProps = {
  motion: SessionMotion;
  pose?: { get(): LayerPose };
  /** SVG shapes in a square from -100 to 100. */
  children: ReactNode;
};

/**
 * A static drawing that follows the breath. Only its transform and opacity are animated, so no
 * frame redraws a path. Under reduced motion the breath changes its opacity and nothing moves.
 */
export function VisualLayer({
  motion: { lungVolume },
  pose,
  children,
}: VisualLayerProps): ReactElement {
  const { isMotionReduced } = useAppearance();
  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale = 1, rotation = 0, opacity = 1 } = pose?.get() ?? {};
    const volume = lungVolume.get();
    if (isMotionReduced) {
      const breathOpacity = EMPTY_OPACITY + (1 - EMPTY_OPACITY) * volume;
      return { opacity: opacity * breathOpacity, transform: [{ scale: 1 }, { rotate: '0deg' }] };
    }
    const breathScale = EMPTY_SCALE + (1 - EMPTY_SCALE) * volume;
    return {
      opacity,
      transform: [{ scale: scale * breathScale }, { rotate: `${rotation.toFixed(2)}deg` }],
    };
  });

  return (
    <Animated.View style={[layoutStyles.decoration, style]}>
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
        {children}
      </Svg>
    </Animated.View>
  );
}

type GradientDiscProps = {
  radius: number;
  color: string;
  /** Pairs of offset and opacity, from the centre outward. */
  stops: readonly (readonly [number, number])[];
};

export function GradientDisc({ radius, color, stops }: GradientDiscProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} cx="50%" cy="50%" r="50%">
          {stops.map(([offset, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}
