import type { SpeechService } from '@/lib/services';
import { isEnglishLanguage } from '@/platform/speech/voiceRanking';

/** macOS lists its novelty voices first, and a browser exposes nothing but the name. */
const NATURAL_VOICE_NAME = /premium|enhanced|samantha|daniel|karen|moira/i;
const STOP_ERROR_CODES: SpeechSynthesisErrorCode[] = ['canceled', 'interrupted'];

function findLocalVoice(synthesis: SpeechSynthesis): SpeechSynthesisVoice | undefined {
  const voices = synthesis
    .getVoices()
    .filter((voice) => voice.localService && isEnglishLanguage(voice.lang));
  return (
    voices.find((voice) => voice.default) ??
    voices.find((voice) => NATURAL_VOICE_NAME.test(voice.name)) ??
    voices[0]
  );
}

export function createBrowserSpeech(): SpeechService {
  const synthesis = window.speechSynthesis;
  /** Chromium drops the events of an utterance that is garbage-collected while it plays. */
  const activeUtterances = new Set<SpeechSynthesisUtterance>();
  // Chromium loads its voice list asynchronously after the first call.
  synthesis.getVoices();

  return {
    async speakSentence(sentence, rate) {
      const voice = findLocalVoice(synthesis);
      if (!voice) throw new Error('The browser has no local English voice.');

      const utterance = new SpeechSynthesisUtterance(sentence);
      utterance.voice = voice;
      utterance.lang = voice.lang;
      utterance.rate = rate;
      activeUtterances.add(utterance);
      await new Promise<void>((resolve, reject) => {
        utterance.onend = () => resolve();
        utterance.onerror = ({ error }) => {
          if (STOP_ERROR_CODES.includes(error)) resolve();
          else reject(new Error(`speechSynthesis reported "${error}".`));
        };
        synthesis.speak(utterance);
      }).finally(() => activeUtterances.delete(utterance));
    },
    stopSpeaking: () => synthesis.cancel(),
  };
}
