import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { openHelp } from '@/components/frame/HeaderBar';
import { PageFrame, useContentStyle } from '@/components/frame/Page';
import { SimulatedBanner } from '@/components/heart/SimulatedBanner';
import { PillButton } from '@/components/ui/PillButton';
import { SPACE } from '@/constants/metrics';
import { commonStrings } from '@/content/strings/common';
import { playerStrings } from '@/content/strings/player';
import { AppearanceContext, useAppearance } from '@/hooks/useAppearance';
import { useAppStore } from '@/hooks/useRuntime';
import type { ActiveSession } from '@/store/sessionStore';

import { PlayerControls, type PlayerControlsProps } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { PlayerStage } from './PlayerStage';

/** The window height that the player needs at text scale 1 to show everything at once. */
const BASE_WINDOW_HEIGHT = 568;

type PlayerProps = Pick<PlayerControlsProps, 'onSkip' | 'onEnd'> & {
  session: ActiveSession;
  onCloseEyes?: () => void;
  /** Shown below the caption while the session runs. */
  children: ReactNode;
};

/** The layout that the daily session and Quick Reset share. */
export function Player({
  session,
  onSkip,
  onEnd,
  onCloseEyes,
  children,
}: PlayerProps): ReactElement {
  const dispatchEvent = useAppStore('session', (state) => state.dispatchEvent);
  const contentStyle = useContentStyle({ hasHeader: true, hasBottomBar: true });
  const isPaused = session.progress.status === 'paused';

  const appearance = useAppearance();
  const maxTextScale = Math.max(1, useWindowDimensions().height / BASE_WINDOW_HEIGHT);
  const fittedAppearance = useMemo(
    () => ({ ...appearance, textScale: Math.min(appearance.textScale, maxTextScale) }),
    [appearance, maxTextScale]
  );

  const pauseForHelp = useCallback(() => {
    dispatchEvent('pause');
    openHelp();
  }, [dispatchEvent]);

  return (
    <AppearanceContext value={fittedAppearance}>
      <PageFrame header={<PlayerHeader session={session} />}>
        <View style={[contentStyle, styles.body]}>
          <SimulatedBanner />
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <PlayerStage session={session} onCloseEyes={onCloseEyes} />
            {isPaused ? (
              <View style={styles.pauseActions}>
                <PillButton
                  variant="primary"
                  icon="play"
                  label={playerStrings.continueSession}
                  onPress={() => dispatchEvent('resume')}
                />
                {onSkip && (
                  <PillButton
                    icon="help-buoy-outline"
                    label={commonStrings.help}
                    onPress={openHelp}
                  />
                )}
              </View>
            ) : (
              children
            )}
          </ScrollView>
        </View>
        <PlayerControls isPaused={isPaused} onSkip={onSkip} onEnd={onEnd} onHelp={pauseForHelp} />
      </PageFrame>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.xxs, paddingHorizontal: 0 },
  content: { flexGrow: 1, gap: SPACE.xxs, paddingHorizontal: SPACE.md, overflow: 'hidden' },
  pauseActions: { gap: SPACE.xs, paddingBottom: SPACE.md },
});
