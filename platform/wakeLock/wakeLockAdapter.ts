import type * as KeepAwake from 'expo-keep-awake';

import { logFailure, runDetached } from '@/lib/logger';
import type { WakeLockService } from '@/lib/services';

export type KeepAwakeLibrary = Pick<
  typeof KeepAwake,
  'activateKeepAwakeAsync' | 'deactivateKeepAwake'
>;

export function createWakeLockAdapter(library: KeepAwakeLibrary): WakeLockService {
  let acquisitionCount = 0;

  return {
    acquireWakeLock() {
      // The screen stays on while any tag is active, so each holder has its own.
      const tag = `evenswell-${++acquisitionCount}`;
      let isActive = false;
      let isReleased = false;

      /** In a browser the library rejects the deactivation of a tag that is not active yet. */
      function deactivateLockIfReleased(): void {
        if (!isActive || !isReleased) return;
        isActive = false;
        runDetached('wakeLock.deactivate', library.deactivateKeepAwake(tag));
      }

      library.activateKeepAwakeAsync(tag).then(
        () => {
          isActive = true;
          deactivateLockIfReleased();
        },
        (error: unknown) => logFailure('wakeLock.activate', error)
      );
      return () => {
        isReleased = true;
        deactivateLockIfReleased();
      };
    },
  };
}
