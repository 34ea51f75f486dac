import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useContentStyle } from '@/components/frame/Page';
import { SimulatedBanner } from '@/components/heart/SimulatedBanner';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { CORNER, SPACE } from '@/constants/metrics';
import { EYES_CLOSED_PALETTE } from '@/constants/palettes';
import { playerStrings } from '@/content/strings/player';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppearanceContext, useAppearance } from '@/hooks/useAppearance';
import { useAppStore } from '@/hooks/useRuntime';
import { useSignalNotice } from '@/hooks/useSignalNotice';
import type { ActiveSession } from '@/store/sessionStore';

import { getSessionDisplay } from './sessionDisplay';

const HOLD_DURATION_MS = 800;
const MAX_TEXT_SCALE = 1.3;

/** Ignores a tap. A screen reader activates it without the hold. */
function HoldButton({ label, onHold }: { label: string; onHold: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      delayLongPress={HOLD_DURATION_MS}
      onLongPress={onHold}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onHold}
      onAccessibilityTap={onHold}
      style={({ pressed }) => [layoutStyles.center, styles.holdButton, pressed && styles.pressed]}
    >
      <AppText variant="label" color="textSecondary" isCentered selectable={false}>
        {label}
      </AppText>
    </Pressable>
  );
}

type EyesClosedViewProps = { session: ActiveSession; onWake: () => void };

export function EyesClosedView({ session, onWake }: EyesClosedViewProps): ReactElement {
  const { title, countdown, stepLabel } = getSessionDisplay(session);
  const notice = useSignalNotice();
  const setCooldownActive = useAppStore('heart', (state) => state.setCooldownActive);
  const contentStyle = useContentStyle({ hasHeader: false, hasBottomBar: false });
  const appearance = useAppearance();
  const dimAppearance = useMemo(() => {
    const textScale = Math.min(appearance.textScale, MAX_TEXT_SCALE);
    return { ...appearance, palette: EYES_CLOSED_PALETTE, textScale };
  }, [appearance]);
  useAnnouncement(notice?.title ?? null);

  return (
    <AppearanceContext value={dimAppearance}>
      <StatusBar hidden />
      <NavigationBar hidden />
      <View style={styles.page}>
        <View style={contentStyle}>
          <SimulatedBanner />
          <View style={[layoutStyles.fill, layoutStyles.center, layoutStyles.stack]}>
            <AppText variant="label" color="textSecondary">{`${title} · ${countdown}`}</AppText>
            <AppText testID="breath-step" variant="title" role="heading">
              {stepLabel}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {session.caption}
            </AppText>
            {notice && (
              <AppText variant="subheading" color="warning" isCentered>
                {notice.title}
              </AppText>
            )}
          </View>
          {notice?.kind === 'heat' && (
            <HoldButton
              label={playerStrings.holdToRestLight}
              onHold={() => setCooldownActive(true)}
            />
          )}
          <HoldButton label={playerStrings.holdToWake} onHold={onWake} />
        </View>
      </View>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: EYES_CLOSED_PALETTE.pageTop },
  holdButton: {
    minHeight: 64,
    paddingHorizontal: SPACE.lg,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: EYES_CLOSED_PALETTE.border,
  },
  pressed: { borderColor: EYES_CLOSED_PALETTE.text },
});
