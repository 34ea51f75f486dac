import { useEffect, type ReactElement } from 'react';

import { DailyPlayer } from '@/components/player/DailyPlayer';
import { useAppStore } from '@/hooks/useRuntime';

export default function SessionScreen(): ReactElement | null {
  const session = useAppStore('session', (state) => state.active);
  const dispatchEvent = useAppStore('session', (state) => state.dispatchEvent);
  // A session must not run on behind the error boundary.
  useEffect(() => () => dispatchEvent('pause'), [dispatchEvent]);
  return session && <DailyPlayer session={session} />;
}
