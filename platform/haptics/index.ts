import * as Haptics from 'expo-haptics';

import type { HapticsService } from '@/lib/services';

import { createHapticsAdapter } from './hapticsAdapter';

export function createDeviceHaptics(): HapticsService {
  return createHapticsAdapter(Haptics);
}
