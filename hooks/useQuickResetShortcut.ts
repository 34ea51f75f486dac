import { useEffect } from 'react';

import { useAppStore, useServices } from './useRuntime';

/** Sends the notification action, the launcher shortcut and the deep link to Quick Reset. */
export function useQuickResetShortcut(): void {
  const { shortcuts } = useServices();
  const startQuickReset = useAppStore('session', (state) => state.startQuickReset);
  useEffect(() => shortcuts.onQuickResetRequest(startQuickReset), [shortcuts, startQuickReset]);
}
