import * as linking from 'expo-linking';
import { Platform } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import type { Clock } from '@/lib/clock';
import type { WatchHeartSource } from '@/lib/heart/heartSource';
import { createWatchSource } from '@/lib/heart/watchSource';

import { createHealthConnectAdapter } from './healthConnectAdapter';

export function createDeviceWatchSource(clock: Clock): WatchHeartSource {
  const library = { healthConnect, linking, apiLevel: Number(Platform.Version) };
  return createWatchSource(createHealthConnectAdapter(library, clock), clock);
}
