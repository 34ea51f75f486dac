import type * as HealthKit from '@kingstinct/react-native-healthkit';
import type * as Linking from 'expo-linking';

import type { Clock } from '@/lib/clock';
import type { HealthStore } from '@/lib/heart/healthStore';
import type { SourceAvailability } from '@/lib/heart/heartSource';
import { logRedactedFailure, tryOperation } from '@/lib/heart/redactedLog';
import { createScope } from '@/lib/scope';

import { startPoller } from './poller';

export type HealthKitLibrary = {
  healthKit: Pick<
    typeof HealthKit,
    | 'isHealthDataAvailable'
    | 'getRequestStatusForAuthorization'
    | 'requestAuthorization'
    | 'subscribeToChanges'
    | 'queryQuantitySamplesWithAnchor'
  >;
  linking: Pick<typeof Linking, 'openURL' | 'openSettings'>;
};

const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
const READ_ACCESS = { toRead: [HEART_RATE] } as const;
const PROMPT_ANSWERED: HealthKit.AuthorizationRequestStatus.unnecessary = 2;
const NO_LIMIT = 0;
/** Read access is granted in the Health app, not on this app's page in Settings. */
const HEALTH_APP_URL = 'x-apple-health://';

export function createHealthKitAdapter(
  { healthKit, linking }: HealthKitLibrary,
  clock: Clock
): HealthStore {
  /** HealthKit reveals that the prompt was answered, but not how. A refusal reads `available`. */
  async function getAvailability(): Promise<SourceAvailability> {
    if (!healthKit.isHealthDataAvailable()) return 'unsupported';
    const status = await healthKit.getRequestStatusForAuthorization(READ_ACCESS);
    return status === PROMPT_ANSWERED ? 'available' : 'needsPermission';
  }

  return {
    isDenialHidden: true,
    getAvailability,
    async requestAccess() {
      if ((await getAvailability()) === 'needsPermission') {
        await healthKit.requestAuthorization(READ_ACCESS);
      }
      return getAvailability();
    },
    async openAccessSettings() {
      const isOpened = await tryOperation('healthKit.openHealthApp', () =>
        linking.openURL(HEALTH_APP_URL)
      );
      if (!isOpened) await linking.openSettings();
    },
    subscribeToHeartRate(sinceEpochMs, listener) {
      const scope = createScope();
      let anchor: string | undefined;

      async function queryNewSamples(): Promise<void> {
        const { samples, newAnchor } = await healthKit.queryQuantitySamplesWithAnchor(HEART_RATE, {
          anchor,
          limit: NO_LIMIT,
          unit: 'count/min',
          filter: { date: { startDate: new Date(sinceEpochMs) } },
        });
        anchor = newAnchor;
        if (!scope.isOpen()) return;
        listener.onReadings(
          samples.map(({ startDate, quantity }) => ({
            epochMs: startDate.getTime(),
            bpm: quantity,
          }))
        );
      }

      // The observer carries no samples, and polling covers one that has failed.
      const observer = healthKit.subscribeToChanges(HEART_RATE, ({ errorMessage }) => {
        if (errorMessage) logRedactedFailure('healthKit.observer', errorMessage);
        else poller.requestPoll();
      });
      scope.addCleanup(
        () => void tryOperation('healthKit.removeObserver', () => observer.remove())
      );
      const poller = startPoller(clock, scope, 'healthKit.query', queryNewSamples);
      return scope.close;
    },
  };
}
