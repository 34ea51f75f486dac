import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/metrics';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useRuntime } from '@/hooks/useRuntime';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a full-size touch target with visible and haptic feedback. */
export function Touchable({ onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  const { services, stores } = useRuntime();
  const { recordTouch, consumeStrayTap } = useDoubleTapGuard();

  function handlePress(): void {
    if (consumeStrayTap()) return;
    const { active, isHapticsOn } = stores.session.getState();
    if (active ? isHapticsOn : stores.settings.getState().settings.hapticsDefault) {
      services.haptics.playImpact('light');
    }
    onPress();
  }

  return (
    <Pressable
      role="button"
      onTouchStart={recordTouch}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
