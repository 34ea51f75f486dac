import type { Unsubscribe } from '@/lib/emitter';
import type { ConnectionListener } from '@/lib/heart/bluetoothTransport';
import { logRedactedFailure, tryOperation } from '@/lib/heart/redactedLog';
import { createScope } from '@/lib/scope';

import { HEART_RATE_SERVICE_UUID, type BluetoothManager } from './bluetoothLibrary';

const MEASUREMENT_UUID = '2a37';
/** Events carry the short form on iOS and the full form on Android, both in lower case. */
const MEASUREMENT_EVENT_UUIDS = [
  MEASUREMENT_UUID,
  `0000${MEASUREMENT_UUID}-0000-1000-8000-00805f9b34fb`,
];

export function connectPeripheral(
  manager: BluetoothManager,
  sensorId: string,
  listener: ConnectionListener
): Unsubscribe {
  const scope = createScope();

  async function subscribeToMeasurements(): Promise<void> {
    await manager.connect(sensorId);
    if (!scope.isOpen()) return;
    await manager.retrieveServices(sensorId, [HEART_RATE_SERVICE_UUID]);
    if (!scope.isOpen()) return;
    await manager.startNotification(sensorId, HEART_RATE_SERVICE_UUID, MEASUREMENT_UUID);
  }

  const subscriptions = [
    manager.onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
      if (peripheral === sensorId && MEASUREMENT_EVENT_UUIDS.includes(characteristic)) {
        listener.onPacket(value);
      }
    }),
    manager.onDisconnectPeripheral(({ peripheral }) => {
      if (peripheral === sensorId) listener.onDisconnect();
    }),
  ];
  scope.addCleanup(() => {
    subscriptions.forEach((subscription) => subscription.remove());
    // This also cancels a pending attempt, which iOS would otherwise keep forever.
    void tryOperation('bluetooth.disconnect', () => manager.disconnect(sensorId));
  });
  subscribeToMeasurements().catch((error: unknown) => {
    // Disconnecting rejects the pending call, which is a cancellation and not a failure.
    if (!scope.isOpen()) return;
    logRedactedFailure('bluetooth.connect', error);
    listener.onDisconnect();
  });
  return scope.close;
}
