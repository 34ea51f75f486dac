import type { Unsubscribe } from '@/lib/emitter';

import type { DiscoveredSensor, SourceAvailability, SourceBlocker } from './heartSource';

export interface ScanListener {
  /** May report a sensor more than once. */
  onSensor(sensor: DiscoveredSensor): void;
  onFailure(): void;
}

export interface ConnectionListener {
  /** `packet` is the value of one Heart Rate Measurement notification. */
  onPacket(packet: readonly number[]): void;
  /** The attempt failed or the link dropped. Never called before `connectSensor` returns. */
  onDisconnect(): void;
}

export interface BluetoothAccess {
  /**
   * Never shows a system prompt. iOS reveals the permission only by prompting for it, so
   * `hasPairedSensor` serves there as the evidence that the prompt has been answered.
   */
  getAvailability(hasPairedSensor: boolean): Promise<SourceAvailability>;
  requestAccess(): Promise<SourceAvailability>;
}

/** The radio, reduced to what the standard Heart Rate Service needs. */
export interface BluetoothTransport extends BluetoothAccess {
  /** Emits when the radio becomes unusable. */
  onBlocker(listener: (blocker: SourceBlocker) => void): Unsubscribe;
  scanSensors(listener: ScanListener): Unsubscribe;
  /** Makes one attempt, which may stay pending forever. Unsubscribing cancels or disconnects. */
  connectSensor(sensorId: string, listener: ConnectionListener): Unsubscribe;
}
