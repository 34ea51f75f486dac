import { memo, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { layoutStyles } from '@/components/ui/layoutStyles';
import { useAppearance } from '@/hooks/useAppearance';

const WAVE_PATHS = [
  'M0 648C60 618 110 622 170 646S310 676 390 632V844H0Z',
  'M0 694C70 724 130 716 200 692S330 672 390 704V844H0Z',
  'M0 762C80 736 140 742 210 764S340 782 390 752V844H0Z',
];

/** A halo over three slow waves. */
export const Backdrop = memo(function Backdrop(): ReactElement {
  const { palette } = useAppearance();
  const gradientId = useId();
  return (
    <View aria-hidden style={layoutStyles.decoration}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.pageTop} />
            <Stop offset="0.8" stopColor={palette.pageBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={390} height={844} fill={`url(#${gradientId})`} />
        <Circle
          cx={195}
          cy={400}
          r={232}
          fill="none"
          stroke={palette.accent}
          strokeOpacity={0.02}
          strokeWidth={36}
        />
        <Circle
          cx={195}
          cy={400}
          r={214}
          fill="none"
          stroke={palette.accent}
          strokeOpacity={0.08}
          strokeWidth={1.5}
        />
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={path} fill={palette.accent} fillOpacity={0.028} />
        ))}
      </Svg>
    </View>
  );
});
