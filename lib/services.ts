import type { Clock } from '@/lib/clock';
import type { Unsubscribe } from '@/lib/emitter';
import type {
  BluetoothHeartSource,
  CameraHeartSource,
  WatchHeartSource,
} from '@/lib/heart/heartSource';
import type { StorageInstances } from '@/lib/persistence/keyValueStore';

export interface SpeechService {
  /**
   * Speaks one sentence with an on-device voice. Resolves when it ends or is stopped, rejects when
   * speech is unavailable, and may never settle: callers apply their own timeout.
   */
  speakSentence(sentence: string, rate: number): Promise<void>;
  /** Also cancels sentences that have not started yet. */
  stopSpeaking(): void;
}

export type ToneName = 'inhale' | 'hold' | 'exhale' | 'end' | 'bandUp' | 'bandDown';

export interface AudioService {
  /**
   * Makes tones and speech audible under the iOS silent switch, and calls `onInterruption` when a
   * phone call or another app takes the audio. Releasing lets a tone that is playing finish.
   */
  acquireFocus(onInterruption: () => void): Unsubscribe;
  /** Never throws. */
  playTone(name: ToneName): void;
  stopTones(): void;
}

export type ImpactStrength = 'light' | 'medium' | 'heavy';

export interface HapticsService {
  /** Never throws. Does nothing on a device without haptics. */
  playImpact(strength: ImpactStrength): void;
}

export interface WakeLockService {
  /** Keeps the screen on until the returned function is called. Never throws. */
  acquireWakeLock(): Unsubscribe;
}

export type ReminderSchedule = {
  hour: number;
  minute: number;
  /** ISO weekdays (1 is Monday, 7 is Sunday), or null for every day. */
  weekdays: readonly number[] | null;
  title: string;
  body: string;
};

export interface ReminderService {
  /** Never shows a system prompt. */
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces every scheduled reminder; null leaves none. Calls take effect in call order. */
  replaceSchedule(schedule: ReminderSchedule | null): Promise<void>;
}

export interface ShortcutService {
  /**
   * Emits once for each use of the notification action, the launcher shortcut or the deep link.
   * A request that launched the app is delivered to the first listener.
   */
  onQuickResetRequest(listener: () => void): Unsubscribe;
}

export type PickedFile = { sizeBytes: number; readText(): Promise<string> };

export interface FileService {
  /** Offers `text` as a file through the share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that `shareFile` and `pickFile` leave in the app's cache. */
  deleteCachedFiles(): void;
}

export interface LifecycleService {
  isForeground(): boolean;
  /** Calls `listener` synchronously in the system's handler, since timers stop afterwards. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SystemService {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Hands `url` to another app. Rejects when none handles it. */
  openUrl(url: string): Promise<void>;
  /** Returns the device's ISO 3166-1 alpha-2 region, or null when it has none. */
  getRegionCode(): string | null;
  /** Calls `listener` in place of the system Back action, until unsubscribed. */
  interceptBackPress(listener: () => void): Unsubscribe;
  /** Has the screen reader, if one is on, speak `message`. */
  announceMessage(message: string): void;
}

/** Everything that the app needs from a device. An entry point hands one implementation in. */
export interface AppServices {
  clock: Clock;
  createId: () => string;
  storage: StorageInstances;
  heartSources: {
    camera: CameraHeartSource;
    watch: WatchHeartSource;
    bluetooth: BluetoothHeartSource;
  };
  speech: SpeechService;
  audio: AudioService;
  haptics: HapticsService;
  wakeLock: WakeLockService;
  reminders: ReminderService;
  shortcuts: ShortcutService;
  files: FileService;
  lifecycle: LifecycleService;
  system: SystemService;
}
