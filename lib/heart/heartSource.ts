import type { Unsubscribe } from '@/lib/emitter';
import type { FingertipStatus } from '@/lib/signal/fingertipStatus';
import type { LiveSample } from '@/lib/signal/liveSample';

/** Why a source cannot start. */
export type SourceBlocker =
  'notPermitted' | 'unsupported' | 'notInstalled' | 'updateRequired' | 'poweredOff' | 'notPaired';

/** `needsPermission` means that the system prompt has not been answered yet. */
export type SourceAvailability = 'available' | 'needsPermission' | SourceBlocker;

/**
 * After `signalLost` or `interrupted` the source keeps running, and its next sample marks the
 * recovery. After any other code it delivers nothing until it is started again.
 */
export type HeartSourceError = { code: SourceBlocker | 'signalLost' | 'interrupted' | 'failed' };

export function isRecoverableError(
  code: HeartSourceError['code']
): code is 'signalLost' | 'interrupted' {
  return code === 'signalLost' || code === 'interrupted';
}

export interface HeartSource {
  /** Never prompts and never rejects: a failed check returns `unsupported`. */
  getAvailability(): Promise<SourceAvailability>;
  /** Shows the system prompt if one is due, and returns the resulting availability. Never rejects. */
  requestAccess(): Promise<SourceAvailability>;
  /** Idempotent. Never prompts and never rejects: failures go to `onError`. */
  start(): Promise<void>;
  /** Idempotent, and valid while `start` is pending. No event is emitted after the call. */
  stop(): Promise<void>;
  onSample(listener: (sample: LiveSample) => void): Unsubscribe;
  onError(listener: (error: HeartSourceError) => void): Unsubscribe;
}

export interface CameraHeartSource extends HeartSource {
  /** Emits as frames arrive, including while there is no pulse. */
  onStatus(listener: (status: FingertipStatus) => void): Unsubscribe;
}

export type DiscoveredSensor = { id: string; name: string | null; rssi: number };

export interface BluetoothHeartSource extends HeartSource {
  /** Selects the sensor that `start` connects to. Null makes the source `notPaired`. */
  setSensorId(sensorId: string | null): void;
  /** Scans until unsubscribed. `onSensors` receives every sensor found so far, in order found. */
  scanSensors(
    onSensors: (sensors: DiscoveredSensor[]) => void,
    onError: (error: HeartSourceError) => void
  ): Unsubscribe;
}

export interface WatchHeartSource extends HeartSource {
  /** True where a refused read looks like an empty health store, as on iOS. */
  readonly isDenialHidden: boolean;
  /** Opens the page that resolves the current blocker: access settings, installation or update. */
  openAccessSettings(): Promise<void>;
}
