import { useEffect, type ReactElement } from 'react';

import { DailyPlayer } from '@/components/player/DailyPlayer';
import { useAppStore } from '@/hooks/useRuntime';

export default function SessionScreen(): ReactElement | null {
  const session = useAppStore('session', (state) => state.active);
  const dispatchEvent = useAppStore('session', (state) => state.dispatchEvent);
  // Pauses the session when the error boundary unmounts this screen.
  useEffect(() => () => dispatchEvent('pause'), [dispatchEvent]);
  return session && <DailyPlayer session={session} />;
}
