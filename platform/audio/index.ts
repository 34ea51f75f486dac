import * as Audio from 'expo-audio';
import { Platform } from 'react-native';

import type { Clock } from '@/lib/clock';
import type { AudioService } from '@/lib/services';

import { createAudioAdapter } from './audioAdapter';
import { AUDIO_ASSETS } from './audioAssets';

export function createDeviceAudio(clock: Clock): AudioService {
  return createAudioAdapter(Audio, clock, Platform.OS === 'ios' ? 'ios' : 'android', AUDIO_ASSETS);
}
