import type { BleScanMode, Peripheral } from 'react-native-ble-manager';

import type { Unsubscribe } from '@/lib/emitter';
import type { ScanListener } from '@/lib/heart/bluetoothTransport';
import { tryOperation } from '@/lib/heart/redactedLog';
import { createScope } from '@/lib/scope';

import { HEART_RATE_SERVICE_UUID, type BluetoothLibrary } from './bluetoothLibrary';

const LOW_LATENCY_SCAN_MODE: BleScanMode.LowLatency = 2;
/** Stands for an RSSI that iOS omits or reports as 127. */
const WEAKEST_RSSI = -127;

export function scanPeripherals(
  { manager, android }: BluetoothLibrary,
  listener: ScanListener
): Unsubscribe {
  const scope = createScope();
  const serviceUUIDs = [HEART_RATE_SERVICE_UUID];

  function reportPeripheral({ id, name, rssi, advertising }: Peripheral): void {
    if (!scope.isOpen()) return;
    listener.onSensor({
      id,
      // A peripheral that never advertised has no `advertising`, despite its type.
      name: advertising?.localName || name || null,
      rssi: rssi < 0 ? rssi : WEAKEST_RSSI,
    });
  }

  /** A sensor that iOS itself is connected to does not advertise. Android ignores this filter. */
  async function reportSystemPeripherals(): Promise<void> {
    // The first call only registers a peripheral that the library has not seen.
    await manager.getConnectedPeripherals(serviceUUIDs);
    (await manager.getConnectedPeripherals(serviceUUIDs)).forEach(reportPeripheral);
  }

  async function startScan(): Promise<void> {
    await manager.scan({ serviceUUIDs, scanMode: LOW_LATENCY_SCAN_MODE });
    if (!android) await reportSystemPeripherals();
  }

  const subscriptions = [
    manager.onDiscoverPeripheral(reportPeripheral),
    // Android reports a failed scan as a stop with a non-zero status.
    manager.onStopScan(({ status }) => {
      if (status) listener.onFailure();
    }),
  ];
  scope.addCleanup(() => {
    subscriptions.forEach((subscription) => subscription.remove());
    void tryOperation('bluetooth.stopScan', () => manager.stopScan());
  });
  void tryOperation('bluetooth.scan', startScan).then((isScanning) => {
    if (!isScanning && scope.isOpen()) listener.onFailure();
  });
  return scope.close;
}
