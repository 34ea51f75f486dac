import type { BleState } from 'react-native-ble-manager';

import type { Clock } from '@/lib/clock';
import type { SourceAvailability, SourceBlocker } from '@/lib/heart/heartSource';
import { createScope } from '@/lib/scope';

import type { BluetoothManager } from './bluetoothLibrary';

const TRANSITION_TIMEOUT_MS = 2000;

/** Null marks a transitional state, which another state follows. */
export const RADIO_AVAILABILITY: Record<`${BleState}`, 'available' | SourceBlocker | null> = {
  on: 'available',
  off: 'poweredOff',
  turning_off: 'poweredOff',
  unauthorized: 'notPermitted',
  unsupported: 'unsupported',
  turning_on: null,
  resetting: null,
  unknown: null,
};

/** Waits for the radio to leave a transitional state. Resolves to null after `timeoutMs`. */
export async function readRadioAvailability(
  manager: BluetoothManager,
  clock: Clock,
  timeoutMs = TRANSITION_TIMEOUT_MS
): Promise<SourceAvailability | null> {
  const scope = createScope();
  try {
    return await new Promise<SourceAvailability | null>((resolve, reject) => {
      function handleState(state: BleState): void {
        if (RADIO_AVAILABILITY[state]) resolve(RADIO_AVAILABILITY[state]);
      }
      const subscription = manager.onDidUpdateState(({ state }) => handleState(state));
      scope.addCleanup(() => subscription.remove());
      scope.addCleanup(clock.setTimeout(() => resolve(null), timeoutMs));
      manager.checkState().then(handleState, reject);
    });
  } finally {
    scope.close();
  }
}
