import type { SpeechOptions, Voice } from 'expo-speech';

import type { SpeechLibrary } from '@/platform/speech/speechAdapter';

export function createVoice(
  identifier: string,
  language = 'en-US',
  quality: `${Voice['quality']}` = 'Default'
) {
  return { identifier, name: identifier, language, quality } as Voice;
}

/** The voice list waits for `startEngine`, as on Android. `stop` reports one utterance, as on iOS. */
export function createFakeExpoSpeech(voices: Voice[]) {
  let startEngine!: () => void;
  const engineStart = new Promise<void>((resolve) => (startEngine = resolve));
  const state = { voices, listCount: 0, queue: [] as (SpeechOptions & { text: string })[] };

  const library: SpeechLibrary = {
    async getAvailableVoicesAsync() {
      state.listCount++;
      await engineStart;
      return state.voices;
    },
    speak: (text, options) => void state.queue.push({ text, ...options }),
    stop: async () => void state.queue.splice(0)[0]?.onStopped?.(),
  };

  return {
    library,
    state,
    startEngine,
    finishUtterance: () => state.queue.shift()?.onDone?.(),
    failUtterance: () => state.queue.shift()?.onError?.(new Error()),
  };
}
