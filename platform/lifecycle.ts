import type { AppStateStatic, AppStateStatus } from 'react-native';

import { createEmitter } from '@/lib/emitter';
import type { LifecycleService } from '@/lib/services';

/** iOS reports a full-screen call as `inactive`, and may report `unknown` at launch. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background' && status !== 'inactive';
}

export function createLifecycle(
  appState: Pick<AppStateStatic, 'currentState' | 'addEventListener'>
): LifecycleService {
  const changes = createEmitter<boolean>();
  let isForeground = isForegroundStatus(appState.currentState);
  appState.addEventListener('change', (status) => {
    if (isForegroundStatus(status) === isForeground) return;
    isForeground = !isForeground;
    changes.emit(isForeground);
  });
  return { isForeground: () => isForeground, onForegroundChange: changes.subscribe };
}
