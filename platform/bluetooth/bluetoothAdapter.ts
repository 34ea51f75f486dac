import type { Clock } from '@/lib/clock';
import type { BluetoothTransport } from '@/lib/heart/bluetoothTransport';

import { createAndroidAccess } from './androidAccess';
import type { BluetoothLibrary } from './bluetoothLibrary';
import { createIosAccess } from './iosAccess';
import { connectPeripheral } from './peripheralConnection';
import { scanPeripherals } from './peripheralScan';
import { RADIO_AVAILABILITY } from './radioState';

export function createBluetoothAdapter(
  library: BluetoothLibrary,
  clock: Clock
): BluetoothTransport {
  const { manager, android } = library;
  return {
    ...(android ? createAndroidAccess(manager, android, clock) : createIosAccess(manager, clock)),
    onBlocker(listener) {
      const subscription = manager.onDidUpdateState(({ state }) => {
        const availability = RADIO_AVAILABILITY[state];
        if (availability && availability !== 'available') listener(availability);
      });
      return () => subscription.remove();
    },
    scanSensors: (listener) => scanPeripherals(library, listener),
    connectSensor: (sensorId, listener) => connectPeripheral(manager, sensorId, listener),
  };
}
