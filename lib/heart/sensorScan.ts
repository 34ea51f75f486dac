import type { Unsubscribe } from '@/lib/emitter';
import { createScope } from '@/lib/scope';

import type { BluetoothTransport } from './bluetoothTransport';
import type { DiscoveredSensor, HeartSourceError } from './heartSource';
import { logRedactedFailure } from './redactedLog';
import { getStartBlocker, type SourceErrorCode } from './sourceAccess';

/** Scans until unsubscribed or until the first error. Never shows a system prompt. */
export function startSensorScan(
  transport: BluetoothTransport,
  hasPairedSensor: boolean,
  onSensors: (sensors: DiscoveredSensor[]) => void,
  onError: (error: HeartSourceError) => void
): Unsubscribe {
  const scope = createScope();
  const sensorsById = new Map<string, DiscoveredSensor>();

  function failScan(code: SourceErrorCode): void {
    if (!scope.isOpen()) return;
    scope.close();
    onError({ code });
  }

  function addSensor(sensor: DiscoveredSensor): void {
    const previous = sensorsById.get(sensor.id);
    // Only some of a sensor's advertisements carry its name.
    const name = sensor.name ?? previous?.name ?? null;
    if (previous?.name === name && previous.rssi === sensor.rssi) return;
    sensorsById.set(sensor.id, { ...sensor, name });
    onSensors([...sensorsById.values()]);
  }

  async function beginScan(): Promise<void> {
    const blocker = getStartBlocker(await transport.getAvailability(hasPairedSensor));
    if (blocker) failScan(blocker);
    if (!scope.isOpen()) return;
    scope.addCleanup(transport.onBlocker(failScan));
    scope.addCleanup(
      transport.scanSensors({ onSensor: addSensor, onFailure: () => failScan('failed') })
    );
  }

  beginScan().catch((error: unknown) => {
    logRedactedFailure('bluetoothSource.scanSensors', error);
    failScan('failed');
  });
  return scope.close;
}
