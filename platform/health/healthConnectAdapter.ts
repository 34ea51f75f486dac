import type * as Linking from 'expo-linking';
import type * as HealthConnect from 'react-native-health-connect';

import type { Clock } from '@/lib/clock';
import type { HealthStore } from '@/lib/heart/healthStore';
import type { SourceAvailability, SourceBlocker } from '@/lib/heart/heartSource';

import { pollHeartRateChanges } from './healthConnectChanges';

export type HealthConnectLibrary = {
  healthConnect: Pick<
    typeof HealthConnect,
    | 'SdkAvailabilityStatus'
    | 'getSdkStatus'
    | 'initialize'
    | 'getGrantedPermissions'
    | 'requestPermission'
    | 'getChanges'
    | 'openHealthConnectSettings'
  >;
  linking: Pick<typeof Linking, 'openURL'>;
  apiLevel: number;
};

const READ_HEART_RATE: HealthConnect.Permission = { accessType: 'read', recordType: 'HeartRate' };
const STORE_LISTING_URL = 'market://details?id=com.google.android.apps.healthdata';
/** Health Connect is a separate app before Android 14. */
const BUILT_IN_API_LEVEL = 34;

export function createHealthConnectAdapter(
  { healthConnect, linking, apiLevel }: HealthConnectLibrary,
  clock: Clock
): HealthStore {
  // Health Connect lists only granted permissions, so a refusal looks like an unanswered prompt.
  let wasRequested = false;

  async function getProviderBlocker(): Promise<SourceBlocker | null> {
    const statuses = healthConnect.SdkAvailabilityStatus;
    const status = await healthConnect.getSdkStatus();
    if (status === statuses.SDK_AVAILABLE) return null;
    if (status !== statuses.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'unsupported';
    // This status covers a missing and an outdated provider. A built-in one cannot be missing.
    return apiLevel >= BUILT_IN_API_LEVEL ? 'updateRequired' : 'notInstalled';
  }

  async function isReadGranted(): Promise<boolean> {
    await healthConnect.initialize();
    return (await healthConnect.getGrantedPermissions()).some(
      ({ accessType, recordType }) =>
        accessType === READ_HEART_RATE.accessType && recordType === READ_HEART_RATE.recordType
    );
  }

  async function getAvailability(): Promise<SourceAvailability> {
    const blocker = await getProviderBlocker();
    if (blocker) return blocker;
    if (await isReadGranted()) return 'available';
    return wasRequested ? 'notPermitted' : 'needsPermission';
  }

  return {
    isDenialHidden: false,
    getAvailability,
    async requestAccess() {
      const availability = await getAvailability();
      if (availability !== 'needsPermission' && availability !== 'notPermitted')
        return availability;
      await healthConnect.requestPermission([READ_HEART_RATE]);
      wasRequested = true;
      return getAvailability();
    },
    async openAccessSettings() {
      if (await getProviderBlocker()) await linking.openURL(STORE_LISTING_URL);
      else healthConnect.openHealthConnectSettings();
    },
    subscribeToHeartRate: (_sinceEpochMs, listener) =>
      pollHeartRateChanges(healthConnect, clock, listener),
  };
}
