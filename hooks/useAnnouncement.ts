import { useEffect } from 'react';

import { useServices } from './useRuntime';

/** Tells a screen reader `message` whenever it changes to a value other than null. */
export function useAnnouncement(message: string | null): void {
  const { system } = useServices();
  useEffect(() => {
    if (message) system.announceMessage(message);
  }, [system, message]);
}
