import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { CORNER, DURATION_MS, OUTLINE_WIDTH, SPACE, TOUCH_TARGET_SIZE } from '@/constants/metrics';
import type { Palette } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';
import { applyAlpha } from '@/lib/color';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

const PRESS_OFFSET = 3;
const PRIMARY_HEIGHT = 56;

export type PillButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  disabled?: boolean;
  /** Shares the width of a wrapping row with its siblings. */
  isInRow?: boolean;
};

function getVariantStyle(variant: PillButtonProps['variant'], palette: Palette): ViewStyle {
  if (variant === 'primary') {
    return {
      minHeight: PRIMARY_HEIGHT,
      backgroundColor: applyAlpha(palette.accent, 0.24),
      borderColor: palette.accent,
      boxShadow: `0 0 18px ${applyAlpha(palette.accent, 0.35)}`,
    };
  }
  if (variant === 'destructive') {
    return { backgroundColor: applyAlpha(palette.error, 0.14), borderColor: palette.error };
  }
  return { backgroundColor: palette.inset, borderColor: palette.border };
}

export function PillButton({
  label,
  onPress,
  variant,
  icon,
  disabled,
  isInRow,
}: PillButtonProps): ReactElement {
  const { palette } = useAppearance();
  const offset = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const animateOffset = (target: number): void =>
    offset.set(withTiming(target, { duration: DURATION_MS.press }));

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onPressIn={() => animateOffset(PRESS_OFFSET)}
      onPressOut={() => animateOffset(0)}
      style={[styles.target, isInRow && styles.inRow]}
    >
      <Animated.View style={[styles.pill, getVariantStyle(variant, palette), pressStyle]}>
        {icon && <Icon name={icon} size={18} />}
        <AppText variant="subheading" isCentered style={layoutStyles.shrink}>
          {label}
        </AppText>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { borderRadius: CORNER.pill },
  inRow: { flexGrow: 1, flexShrink: 1 },
  pill: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xxs,
    borderRadius: CORNER.pill,
    borderWidth: OUTLINE_WIDTH,
  },
});
