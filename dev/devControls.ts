import type { AppStores } from '@/store/appRuntime';

import { browserCamera, browserServices } from './browserServices';
import { createDemoBackup } from './demoHistory';
import { devOptionsStore, type DevOptions } from './devOptions';

/** What the panel can do. Browser tests reach it as `window.evenswellDev`. */
export interface DevControls {
  stores: AppStores;
  setOptions(options: Partial<DevOptions>): Promise<void>;
  /** Replaces the stored data, except for the settings. */
  loadHistory(completedSessionCount: number, scriptCount?: number): void;
  requestQuickReset(): void;
  simulateCall(): void;
  isTorchOn(): boolean;
}

declare global {
  interface Window {
    evenswellDev: DevControls;
  }
}

export function createDevControls(stores: AppStores): DevControls {
  return {
    stores,
    setOptions(options) {
      devOptionsStore.setState(options);
      return stores.heart.getState().refreshAvailability();
    },
    loadHistory(completedSessionCount, scriptCount = 2) {
      stores.session.getState().dispatchEvent('end');
      stores.summary.getState().saveSummary();
      const today = browserServices.clock.getDate();
      const backup = createDemoBackup({ completedSessionCount, scriptCount, today });
      const { settings } = stores.settings.getState();
      stores.storage.getState().importBackup({ ...backup, data: { ...backup.data, settings } });
    },
    requestQuickReset: browserServices.shortcuts.requestQuickReset,
    simulateCall: browserServices.audio.simulateInterruption,
    isTorchOn: browserCamera.isTorchOn,
  };
}
