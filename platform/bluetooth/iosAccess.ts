import type { Clock } from '@/lib/clock';
import type { BluetoothAccess } from '@/lib/heart/bluetoothTransport';
import type { SourceAvailability } from '@/lib/heart/heartSource';
import { memoizeAsync } from '@/lib/heart/memoizeAsync';

import type { BluetoothManager } from './bluetoothLibrary';
import { readRadioAvailability } from './radioState';

const PROMPT_TIMEOUT_MS = 60_000;

/**
 * On iOS `manager.start` shows the prompt if it is unanswered, `checkState` never resolves before
 * `start`, and the state stays `unknown` while the prompt is open.
 */
export function createIosAccess(manager: BluetoothManager, clock: Clock): BluetoothAccess {
  // A second start would replace the central manager and drop its connections.
  const startManager = memoizeAsync(() => manager.start({ showAlert: false }));
  let isStarted = false;

  async function startAndReadState(timeoutMs?: number): Promise<SourceAvailability> {
    await startManager();
    isStarted = true;
    return (await readRadioAvailability(manager, clock, timeoutMs)) ?? 'needsPermission';
  }

  return {
    getAvailability: async (hasPairedSensor) =>
      isStarted || hasPairedSensor ? startAndReadState() : 'needsPermission',
    requestAccess: () => startAndReadState(PROMPT_TIMEOUT_MS),
  };
}
