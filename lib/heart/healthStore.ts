import type { Unsubscribe } from '@/lib/emitter';

import type { WatchHeartSource } from './heartSource';
import type { SourceAccess, SourceErrorCode } from './sourceAccess';

/** `epochMs` is the wall-clock time of the measurement. */
export type HeartRateReading = { epochMs: number; bpm: number };

export interface HeartRateListener {
  /** `readings` may be late, repeated or out of order. */
  onReadings(readings: readonly HeartRateReading[]): void;
  onError(code: SourceErrorCode): void;
}

export interface HealthStore
  extends SourceAccess, Pick<WatchHeartSource, 'isDenialHidden' | 'openAccessSettings'> {
  /** Delivers readings as the store receives them. None from before `sinceEpochMs` is needed. */
  subscribeToHeartRate(sinceEpochMs: number, listener: HeartRateListener): Unsubscribe;
}
