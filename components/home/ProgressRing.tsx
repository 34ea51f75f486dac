import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useAppearance } from '@/hooks/useAppearance';

const SIZE = 88;
const RING_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: 41, fill: 'none', strokeWidth: 6 };
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;

export type ProgressRingProps = { fraction: number; value: string; caption: string; label: string };

export function ProgressRing({ fraction, value, caption, label }: ProgressRingProps): ReactElement {
  const { palette } = useAppearance();
  return (
    <View accessible role="group" aria-label={label} style={[layoutStyles.center, styles.ring]}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={palette.separator} />
        {fraction > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={palette.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
            transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
          />
        )}
      </Svg>
      <AppText variant="heading" maxScale={1}>
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxScale={1} style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  caption: { marginTop: -3, marginBottom: 4 },
});
