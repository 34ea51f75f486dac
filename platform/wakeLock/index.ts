import * as KeepAwake from 'expo-keep-awake';

import type { WakeLockService } from '@/lib/services';

import { createWakeLockAdapter } from './wakeLockAdapter';

export function createDeviceWakeLock(): WakeLockService {
  return createWakeLockAdapter(KeepAwake);
}
