import type { Clock } from '@/lib/clock';
import { createEmitter, type Unsubscribe } from '@/lib/emitter';

import { createBaseSource, type SourceRun } from './baseSource';
import type { BluetoothTransport } from './bluetoothTransport';
import type { BluetoothHeartSource, SourceAvailability } from './heartSource';
import { createPacketDecoder } from './packetDecoder';
import { maintainSensorConnection } from './sensorConnection';
import { startSensorScan } from './sensorScan';
import { startSignalTimeout } from './signalTimeout';

/** The first sample also waits for the connection. */
const SAMPLE_TIMEOUTS = { initialTimeoutMs: 15_000, timeoutMs: 5000 };

export function createBluetoothSource(
  transport: BluetoothTransport,
  clock: Clock
): BluetoothHeartSource {
  const sensorChanges = createEmitter();
  let sensorId: string | null = null;

  async function getAvailability(): Promise<SourceAvailability> {
    const availability = await transport.getAvailability(sensorId !== null);
    const isBlocked = availability !== 'available' && availability !== 'needsPermission';
    return sensorId === null && !isBlocked ? 'notPaired' : availability;
  }

  async function requestAccess(): Promise<SourceAvailability> {
    const availability = await transport.requestAccess();
    return sensorId === null && availability === 'available' ? 'notPaired' : availability;
  }

  function beginRun(run: SourceRun): void {
    const signalTimeout = startSignalTimeout(run, clock, SAMPLE_TIMEOUTS);
    let disconnectSensor: Unsubscribe | undefined;

    function connectSelectedSensor(): void {
      disconnectSensor?.();
      if (sensorId === null) {
        run.emitError('notPaired');
        return;
      }
      const decodePacket = createPacketDecoder();
      disconnectSensor = maintainSensorConnection(transport, clock, sensorId, (packet) => {
        const samples = decodePacket(packet, clock.getMonotonicMs());
        if (samples.length > 0) signalTimeout.reset();
        samples.forEach(run.emitSample);
      });
    }

    run.addCleanup(() => disconnectSensor?.());
    run.addCleanup(transport.onBlocker(run.emitError));
    run.addCleanup(sensorChanges.subscribe(connectSelectedSensor));
    connectSelectedSensor();
  }

  return {
    ...createBaseSource('bluetoothSource', { getAvailability, requestAccess }, beginRun),
    setSensorId(nextSensorId) {
      if (nextSensorId === sensorId) return;
      sensorId = nextSensorId;
      sensorChanges.emit();
    },
    scanSensors: (onSensors, onError) =>
      startSensorScan(transport, sensorId !== null, onSensors, onError),
  };
}
