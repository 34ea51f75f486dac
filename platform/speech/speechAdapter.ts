import type * as Speech from 'expo-speech';

import type { Clock } from '@/lib/clock';
import { runDetached } from '@/lib/logger';
import type { SpeechService } from '@/lib/services';

import { createVoiceSelector } from './voiceSelector';

export type SpeechLibrary = Pick<typeof Speech, 'getAvailableVoicesAsync' | 'speak' | 'stop'>;

export function createSpeechAdapter(
  library: SpeechLibrary,
  clock: Clock,
  deviceLanguageTag: string
): SpeechService {
  const voices = createVoiceSelector(library.getAvailableVoicesAsync, clock, deviceLanguageTag);
  /** The resolvers of unsettled sentences. iOS sends no event for one that is stopped in queue. */
  const pendingResolvers = new Set<() => void>();

  function playUtterance(sentence: string, rate: number, voiceId: string): Promise<void> {
    return new Promise((resolve, reject) => {
      library.speak(sentence, {
        // Android passes the whole value to Locale(language), so it must not include a region.
        language: 'en',
        voice: voiceId,
        rate,
        onDone: resolve,
        onStopped: resolve,
        onError: () => {
          voices.reportFailure(voiceId);
          reject(new Error(`The speech engine reported an error for voice ${voiceId}.`));
        },
      });
    });
  }

  // Listing voices starts the Android engine. A silent utterance would activate the iOS audio
  // session at launch, so none is spoken.
  runDetached('speech.selectVoice', voices.selectVoice());

  return {
    speakSentence(sentence, rate) {
      return new Promise((resolve, reject) => {
        pendingResolvers.add(resolve);
        voices
          .selectVoice()
          .then(async (voiceId) => {
            if (pendingResolvers.has(resolve)) await playUtterance(sentence, rate, voiceId);
          })
          .finally(() => pendingResolvers.delete(resolve))
          .then(resolve, reject);
      });
    },
    stopSpeaking() {
      pendingResolvers.forEach((resolve) => resolve());
      pendingResolvers.clear();
      runDetached('speech.stop', library.stop());
    },
  };
}
