import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { BAR_HEIGHT, BAR_INSET, CORNER, OUTLINE_WIDTH, SPACE } from '@/constants/metrics';
import { commonStrings } from '@/content/strings/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppearance } from '@/hooks/useAppearance';
import { useRuntime } from '@/hooks/useRuntime';

const MESSAGE_KINDS = {
  success: { icon: 'checkmark-circle', durationMs: 3000 },
  warning: { icon: 'alert-circle', durationMs: 6000 },
} as const;

type MessageKind = keyof typeof MESSAGE_KINDS;

export function showMessage(kind: MessageKind, text: string): void {
  Toast.show({ type: kind, text1: text, visibilityTime: MESSAGE_KINDS[kind].durationMs });
}

function Message({ kind, text = '' }: { kind: MessageKind; text?: string }): ReactElement {
  const { palette } = useAppearance();
  useAnnouncement(text);
  const colors = { backgroundColor: palette.bar, borderColor: palette[kind] };
  return (
    <View testID="message" style={[layoutStyles.row, styles.message, colors]}>
      <Icon name={MESSAGE_KINDS[kind].icon} color={kind} />
      <AppText variant="subheading" style={layoutStyles.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1 }) => isVisible && <Message kind="success" text={text1} />,
  warning: ({ isVisible, text1 }) => isVisible && <Message kind="warning" text={text1} />,
};

/** Shows messages over every screen, including refused starts and failed saves. */
export function MessageHost(): ReactElement {
  const { session, storage } = useRuntime().stores;
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    const { onStartRefusal } = session.getState();
    return onStartRefusal((refusal) =>
      showMessage('warning', commonStrings.startRefusals[refusal])
    );
  }, [session]);

  useEffect(
    () =>
      storage.subscribe((state, previous) => {
        if (state.saveFailureCount > previous.saveFailureCount) {
          showMessage('warning', commonStrings.saveFailed);
        }
      }),
    [storage]
  );

  return <Toast config={TOAST_CONFIG} topOffset={top + BAR_INSET + BAR_HEIGHT + SPACE.xxl} />;
}

const styles = StyleSheet.create({
  message: {
    maxWidth: '92%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.lg,
    borderWidth: OUTLINE_WIDTH,
    boxShadow: '0 6px 24px rgba(0,0,0,0.3)',
  },
});
