import { useCallback, useEffect, type ReactElement } from 'react';

import { showMessage } from '@/components/frame/MessageHost';
import { HeartPanel } from '@/components/heart/HeartPanel';
import { Player } from '@/components/player/Player';
import { commonStrings } from '@/content/strings/common';
import { playerStrings } from '@/content/strings/player';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackPress } from '@/hooks/useBackPress';
import { useAppStore, useRuntime } from '@/hooks/useRuntime';

export default function QuickResetScreen(): ReactElement | null {
  const { session: sessionStore, practice } = useRuntime().stores;
  const session = useAppStore('session', (state) => state.active);
  const hasLiveHeart = useAppStore('heart', (state) => state.signal === 'live');

  const endQuickReset = useCallback(() => {
    const { active, dispatchEvent } = sessionStore.getState();
    if (active?.kind === 'quickReset') dispatchEvent('end');
  }, [sessionStore]);
  useBackPress(endQuickReset);
  useAnnouncement(commonStrings.quickReset);
  useEffect(
    () => () => {
      endQuickReset();
      if (practice.getState().resetLogs.at(-1)?.completed)
        showMessage('success', playerStrings.quickResetDone);
    },
    [endQuickReset, practice]
  );

  return (
    session && (
      <Player session={session} onEnd={endQuickReset}>
        {hasLiveHeart && <HeartPanel color="breath" hasGauge={false} />}
      </Player>
    )
  );
}
