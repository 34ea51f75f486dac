import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FloatingBar } from '@/components/frame/FloatingBar';
import { BarTitle } from '@/components/frame/HeaderBar';
import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { SPACE } from '@/constants/metrics';
import { playerStrings } from '@/content/strings/player';
import type { ActiveSession } from '@/store/sessionStore';

import { getSessionDisplay } from './sessionDisplay';

export function PlayerHeader({ session }: { session: ActiveSession }): ReactElement {
  const { title, countdown } = getSessionDisplay(session);
  const { phases, totalMs } = session.plan;
  const positionMs = session.progress.planPositionMs;

  return (
    <FloatingBar edge="top" style={styles.bar}>
      <View style={layoutStyles.spreadRow}>
        <BarTitle title={title} />
        <AppText
          role="timer"
          aria-label={playerStrings.formatTimeLeft(countdown)}
          variant="heading"
          color="textSecondary"
          maxScale={1.15}
        >
          {countdown}
        </AppText>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={playerStrings.sessionProgress}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor((100 * positionMs) / totalMs)}
        style={layoutStyles.tightRow}
      >
        {phases.map(({ kind, startMs, endMs }) => (
          <View key={kind} style={layoutStyles.fill}>
            <ProgressTrack
              fraction={(positionMs - startMs) / (endMs - startMs)}
              color={kind}
              height={5}
            />
          </View>
        ))}
      </View>
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.xxs,
  },
});
