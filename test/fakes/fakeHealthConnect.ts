import type { HeartRateRecord, Permission } from 'react-native-health-connect';

import type { HeartRateReading } from '@/lib/heart/healthStore';
import type { HealthConnectLibrary } from '@/platform/health/healthConnectAdapter';

const PAGE_SIZE = 3;

export function createCodedError(code: string, message: string) {
  return Object.assign(new Error(message), { code });
}

/** Models react-native-health-connect as its source reads. */
export function createFakeHealthConnect(apiLevel = 34) {
  const records: HeartRateRecord[] = [];
  let isInitialized = false;
  const state = {
    sdkStatus: 3,
    isGranted: true,
    isPromptAccepted: true,
    isTokenExpired: false,
    queryError: null as Error | null,
    openedPages: [] as string[],
  };

  function assertInitialized() {
    if (!isInitialized) throw createCodedError('CLIENT_NOT_INITIALIZED', 'Not initialized');
  }

  async function getGrantedPermissions(): Promise<Permission[]> {
    assertInitialized();
    return state.isGranted ? [{ accessType: 'read', recordType: 'HeartRate' }] : [];
  }

  const library: HealthConnectLibrary = {
    apiLevel,
    healthConnect: {
      SdkAvailabilityStatus: {
        SDK_UNAVAILABLE: 1,
        SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
        SDK_AVAILABLE: 3,
      },
      getSdkStatus: async () => state.sdkStatus,
      async initialize() {
        if (state.sdkStatus !== 3) throw createCodedError('SERVICE_UNAVAILABLE', 'No service');
        isInitialized = true;
        return true;
      },
      getGrantedPermissions,
      async requestPermission() {
        state.isGranted = state.isPromptAccepted;
        return getGrantedPermissions();
      },
      async getChanges({ changesToken }) {
        assertInitialized();
        if (!state.isGranted) throw createCodedError('PERMISSION_ERROR', 'No permission');
        if (state.queryError) throw state.queryError;
        if (changesToken === undefined) state.isTokenExpired = false;
        const startIndex = Number(changesToken ?? records.length);
        const page = state.isTokenExpired ? [] : records.slice(startIndex, startIndex + PAGE_SIZE);
        return {
          upsertionChanges: page.map((record) => ({ record })),
          deletionChanges: [],
          nextChangesToken: String(startIndex + page.length),
          hasMore: !state.isTokenExpired && startIndex + page.length < records.length,
          changesTokenExpired: state.isTokenExpired,
        };
      },
      openHealthConnectSettings: () => void state.openedPages.push('healthConnectSettings'),
    },
    linking: {
      async openURL(url) {
        state.openedPages.push(url);
        return true;
      },
    },
  };

  return {
    library,
    state,
    /** Stores `readings` as one record that began an hour before them. */
    writeReadings(readings: readonly HeartRateReading[]) {
      const endEpochMs = Math.max(...readings.map(({ epochMs }) => epochMs));
      records.push({
        recordType: 'HeartRate',
        startTime: new Date(endEpochMs - 3_600_000).toISOString(),
        endTime: new Date(endEpochMs).toISOString(),
        samples: readings.map(({ epochMs, bpm }) => ({
          time: new Date(epochMs).toISOString(),
          beatsPerMinute: bpm,
        })),
      });
    },
  };
}
