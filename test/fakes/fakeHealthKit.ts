import type {
  AuthorizationRequestStatus,
  OnChangeCallbackArgs,
  QuantitySampleTyped,
} from '@kingstinct/react-native-healthkit';

import { createEmitter } from '@/lib/emitter';
import type { HeartRateReading } from '@/lib/heart/healthStore';
import type { HealthKitLibrary } from '@/platform/health/healthKitAdapter';

import { createPartial } from './nativeObjects';

const SHOULD_REQUEST: AuthorizationRequestStatus.shouldRequest = 1;
const UNNECESSARY: AuthorizationRequestStatus.unnecessary = 2;
const typeIdentifier = 'HKQuantityTypeIdentifierHeartRate';

/** Models @kingstinct/react-native-healthkit as its source reads. */
export function createFakeHealthKit() {
  const changes = createEmitter<OnChangeCallbackArgs>();
  const storedReadings: HeartRateReading[] = [];
  const state = {
    isSupported: true,
    isPromptAnswered: true,
    isReadAllowed: true,
    queryError: null as Error | null,
    observerCount: 0,
    openedPages: [] as string[],
  };

  const library: HealthKitLibrary = {
    healthKit: {
      isHealthDataAvailable: () => state.isSupported,
      getRequestStatusForAuthorization: async () =>
        state.isPromptAnswered ? UNNECESSARY : SHOULD_REQUEST,
      async requestAuthorization() {
        state.isPromptAnswered = true;
        return true;
      },
      subscribeToChanges(_identifier, callback) {
        const unsubscribe = changes.subscribe(callback);
        state.observerCount++;
        return {
          remove() {
            unsubscribe();
            state.observerCount--;
            return true;
          },
        };
      },
      async queryQuantitySamplesWithAnchor(identifier, { anchor, filter, limit, unit }) {
        if (!state.isPromptAnswered) throw new Error('Authorization not determined');
        if (state.queryError) throw state.queryError;
        const startEpochMs = filter?.date?.startDate?.getTime() ?? -Infinity;
        const samples = storedReadings
          .slice(Number(anchor ?? 0))
          .filter(({ epochMs }) => state.isReadAllowed && epochMs >= startEpochMs)
          .slice(0, limit > 0 ? limit : undefined)
          .map(({ epochMs, bpm }) =>
            createPartial<QuantitySampleTyped<typeof identifier>>({
              startDate: new Date(epochMs),
              quantity: unit === 'count/min' ? bpm : bpm / 60,
            })
          );
        return { samples, deletedSamples: [], newAnchor: String(storedReadings.length) };
      },
    },
    linking: {
      async openURL(url) {
        state.openedPages.push(url);
        return true;
      },
      async openSettings() {
        state.openedPages.push('settings');
      },
    },
  };

  return {
    library,
    state,
    writeReadings(readings: readonly HeartRateReading[]) {
      storedReadings.push(...readings);
      changes.emit({ typeIdentifier });
    },
    emitObserverError: (errorMessage: string) => changes.emit({ typeIdentifier, errorMessage }),
  };
}
