import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { CORNER, DURATION_MS, OUTLINE_WIDTH } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';

import { FieldLabel, type FieldLabelProps } from './FieldLabel';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

type SwitchFieldProps = FieldLabelProps & { value: boolean; onChange: (value: boolean) => void };

/** The whole row is the switch, so the label is part of its touch target. */
export function SwitchField({ label, hint, value, onChange }: SwitchFieldProps): ReactElement {
  const { palette } = useAppearance();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS.short }) },
    ],
  }));
  const trackColors = value
    ? { backgroundColor: palette.accent, borderColor: palette.accent }
    : { backgroundColor: palette.inset, borderColor: palette.border };
  const thumbColor = { backgroundColor: value ? palette.bar : palette.textSecondary };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={layoutStyles.row}
    >
      <FieldLabel label={label} hint={hint} />
      <View style={[styles.track, trackColors]}>
        <Animated.View style={[styles.thumb, thumbColor, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    paddingHorizontal: 3.5,
    borderRadius: CORNER.pill,
    borderWidth: OUTLINE_WIDTH,
  },
  thumb: { width: 22, height: 22, borderRadius: CORNER.pill },
});
