import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER, OUTLINE_WIDTH, SPACE } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { PillButton, type PillButtonProps } from './PillButton';

const DIALOG_MAX_WIDTH = 360;

type DialogProps = {
  title: string;
  message?: string;
  confirmAction?: PillButtonProps;
  dismissLabel: string;
  onDismiss: () => void;
  children?: ReactNode;
};

/** Open while it is mounted and its screen has focus, so it never covers a later screen. */
export function Dialog({
  title,
  message,
  confirmAction,
  dismissLabel,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { palette, isMotionReduced } = useAppearance();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top + SPACE.md, paddingBottom: insets.bottom + SPACE.md };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={useIsFocused()}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: palette.scrim }}
        contentContainerStyle={[layoutStyles.center, styles.scrim, padding]}
      >
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.dialog, { backgroundColor: palette.bar, borderColor: palette.border }]}
        >
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          {children}
          <View style={styles.actions}>
            {confirmAction && <PillButton {...confirmAction} />}
            <PillButton label={dismissLabel} onPress={onDismiss} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, paddingHorizontal: SPACE.md },
  dialog: {
    width: '100%',
    maxWidth: DIALOG_MAX_WIDTH,
    gap: SPACE.sm,
    padding: SPACE.lg - SPACE.xxs,
    borderRadius: CORNER.lg,
    borderWidth: OUTLINE_WIDTH,
  },
  actions: { gap: SPACE.xs, marginTop: SPACE.xxs },
});
