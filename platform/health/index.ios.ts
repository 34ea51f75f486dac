import * as healthKit from '@kingstinct/react-native-healthkit';
import * as linking from 'expo-linking';

import type { Clock } from '@/lib/clock';
import type { WatchHeartSource } from '@/lib/heart/heartSource';
import { createWatchSource } from '@/lib/heart/watchSource';

import { createHealthKitAdapter } from './healthKitAdapter';

export function createDeviceWatchSource(clock: Clock): WatchHeartSource {
  return createWatchSource(createHealthKitAdapter({ healthKit, linking }, clock), clock);
}
