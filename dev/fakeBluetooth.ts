import type { Clock } from '@/lib/clock';
import { createEmitter } from '@/lib/emitter';
import type { BluetoothTransport } from '@/lib/heart/bluetoothTransport';
import {
  INTERVAL_UNIT_MS,
  PACKET_FLAGS,
  type HeartRateMeasurement,
} from '@/lib/heart/heartRatePacket';
import type { DiscoveredSensor, SourceAvailability, SourceBlocker } from '@/lib/heart/heartSource';
import { createScope } from '@/lib/scope';
import { MS_PER_MINUTE } from '@/lib/signal/heartRateRange';

import { getScriptedBpm, type HeartScriptOptions } from './fakeWatch';

export type FakeBluetoothMode =
  'absent' | 'strap' | 'rateOnly' | 'outOfRange' | 'poweredOff' | 'refused';

export interface FakeBluetooth extends BluetoothTransport {
  /** Takes effect at once, also during a scan or a connection. The default is `absent`. */
  setMode(mode: FakeBluetoothMode): void;
}

export const FAKE_SENSOR: DiscoveredSensor = {
  id: 'fake-sensor',
  name: 'Fake heart sensor',
  rssi: -52,
};

const PACKET_INTERVAL_MS = 1000;
const ADVERTISING_INTERVAL_MS = 500;

const BLOCKERS: Partial<Record<FakeBluetoothMode, SourceBlocker>> = {
  absent: 'unsupported',
  poweredOff: 'poweredOff',
  refused: 'notPermitted',
};

function encodeUint16(value: number): number[] {
  return [value & 0xff, value >> 8];
}

/** Encodes a Heart Rate Measurement value. `measurement.bpm` must be an integer. */
export function encodeHeartRatePacket(
  { bpm, hasContact, intervalsMs }: HeartRateMeasurement,
  { isRate16Bit = bpm > 0xff, energyKj }: { isRate16Bit?: boolean; energyKj?: number } = {}
): number[] {
  const flags =
    (isRate16Bit ? PACKET_FLAGS.rateIs16Bit : 0) |
    (hasContact ? PACKET_FLAGS.contactDetected : 0) |
    (hasContact !== null ? PACKET_FLAGS.contactSupported : 0) |
    (energyKj !== undefined ? PACKET_FLAGS.hasEnergy : 0) |
    (intervalsMs.length > 0 ? PACKET_FLAGS.hasIntervals : 0);
  return [
    flags,
    ...(isRate16Bit ? encodeUint16(bpm) : [bpm]),
    ...(energyKj !== undefined ? encodeUint16(energyKj) : []),
    ...intervalsMs.flatMap((intervalMs) => encodeUint16(Math.round(intervalMs / INTERVAL_UNIT_MS))),
  ];
}

export function createFakeBluetooth(clock: Clock, options: HeartScriptOptions = {}): FakeBluetooth {
  const blockers = createEmitter<SourceBlocker>();
  const linkLosses = createEmitter();
  let mode: FakeBluetoothMode = 'absent';

  const isSensorReachable = (): boolean => mode === 'strap' || mode === 'rateOnly';
  const getIntervalMs = (beatMs: number): number => MS_PER_MINUTE / getScriptedBpm(beatMs, options);
  const getAvailability = async (): Promise<SourceAvailability> => BLOCKERS[mode] ?? 'available';

  return {
    getAvailability,
    requestAccess: getAvailability,
    onBlocker: blockers.subscribe,
    scanSensors: (listener) =>
      clock.setInterval(() => {
        if (isSensorReachable()) listener.onSensor(FAKE_SENSOR);
      }, ADVERTISING_INTERVAL_MS),
    connectSensor(sensorId, listener) {
      const scope = createScope();
      let lastBeatMs = clock.getMonotonicMs();

      function sendPacket(): void {
        const nowMs = clock.getMonotonicMs();
        const intervalsMs: number[] = [];
        while (lastBeatMs + getIntervalMs(lastBeatMs) <= nowMs) {
          intervalsMs.push(getIntervalMs(lastBeatMs));
          lastBeatMs += getIntervalMs(lastBeatMs);
        }
        if (!isSensorReachable() || sensorId !== FAKE_SENSOR.id) return;
        const bpm = Math.round(getScriptedBpm(nowMs, options));
        listener.onPacket(
          encodeHeartRatePacket(
            mode === 'strap'
              ? { bpm, hasContact: true, intervalsMs }
              : { bpm, hasContact: null, intervalsMs: [] }
          )
        );
      }

      scope.addCleanup(clock.setInterval(sendPacket, PACKET_INTERVAL_MS));
      scope.addCleanup(linkLosses.subscribe(() => listener.onDisconnect()));
      return scope.close;
    },
    setMode(nextMode) {
      const wasSensorReachable = isSensorReachable();
      mode = nextMode;
      const blocker = BLOCKERS[mode];
      if (blocker) blockers.emit(blocker);
      if (wasSensorReachable && !isSensorReachable()) linkLosses.emit();
    },
  };
}
