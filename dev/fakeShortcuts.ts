import { createEmitter } from '@/lib/emitter';
import type { ShortcutService } from '@/lib/services';

export interface FakeShortcuts extends ShortcutService {
  requestQuickReset(): void;
}

/** `isLaunchedByShortcut` stands for a cold start from the shortcut. */
export function createFakeShortcuts(isLaunchedByShortcut = false): FakeShortcuts {
  const requests = createEmitter();
  let isLaunchPending = isLaunchedByShortcut;
  return {
    onQuickResetRequest(listener) {
      if (isLaunchPending) listener();
      isLaunchPending = false;
      return requests.subscribe(listener);
    },
    requestQuickReset: () => requests.emit(),
  };
}
