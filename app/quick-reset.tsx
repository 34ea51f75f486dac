import { useCallback, useEffect, type ReactElement } from 'react';

import { HeartPanel } from '@/components/heart/HeartPanel';
import { Player } from '@/components/player/Player';
import { useBackPress } from '@/hooks/useBackPress';
import { useAppStore, useRuntime } from '@/hooks/useRuntime';

export default function QuickResetScreen(): ReactElement | null {
  const sessionStore = useRuntime().stores.session;
  const session = useAppStore('session', (state) => state.active);
  const hasLiveHeart = useAppStore('heart', (state) => state.signal === 'live');

  const endQuickReset = useCallback(() => {
    const { active, dispatchEvent } = sessionStore.getState();
    if (active?.kind === 'quickReset') dispatchEvent('end');
  }, [sessionStore]);
  useBackPress(endQuickReset);
  useEffect(() => endQuickReset, [endQuickReset]);

  return (
    session && (
      <Player session={session} onEnd={endQuickReset}>
        {hasLiveHeart && <HeartPanel color="breath" hasGauge={false} />}
      </Player>
    )
  );
}
