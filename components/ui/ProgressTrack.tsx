import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER } from '@/constants/metrics';
import type { ForegroundRole } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';
import { clampValue } from '@/lib/math';

type ProgressTrackProps = { fraction: number; color: ForegroundRole; height: number };

export function ProgressTrack({ fraction, color, height }: ProgressTrackProps): ReactElement {
  const { palette } = useAppearance();
  const width = `${100 * clampValue(fraction, 0, 1)}%` as const;
  return (
    <View style={[styles.track, { backgroundColor: palette.separator }]}>
      <View style={[styles.track, { width, height, backgroundColor: palette[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: CORNER.pill, overflow: 'hidden' } });
