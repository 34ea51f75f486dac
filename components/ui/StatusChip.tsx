import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';
import { applyAlpha } from '@/lib/color';

import { AppText } from './AppText';

export type StatusChipProps = {
  label: string;
  color: 'textSecondary' | 'success' | 'warning' | 'reset';
};

export function StatusChip({ label, color }: StatusChipProps): ReactElement {
  const hue = useAppearance().palette[color];
  const colors = { borderColor: applyAlpha(hue, 0.6), backgroundColor: applyAlpha(hue, 0.1) };
  return (
    <View style={[styles.chip, colors]}>
      <AppText variant="label" color={color} maxScale={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xxs,
    borderRadius: CORNER.pill,
    borderWidth: 1,
  },
});
