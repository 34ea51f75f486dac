import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';

import type { Clock } from '@/lib/clock';
import type { SpeechService } from '@/lib/services';

import { createSpeechAdapter } from './speechAdapter';

export function createDeviceSpeech(clock: Clock): SpeechService {
  return createSpeechAdapter(Speech, clock, getLocales()[0].languageTag);
}
