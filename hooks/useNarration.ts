import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { createScope } from '@/lib/scope';
import type { StopNarration } from '@/lib/speech/narrator';

import { useRuntime } from './useRuntime';

export type Narration = {
  /** Null while nothing is being spoken. */
  sentenceIndex: number | null;
  hasFailed: boolean;
  playText: (text: string) => void;
  stopPlayback: () => void;
};

/** Reads text aloud until it ends, the screen loses focus, or the audio is interrupted. */
export function useNarration(): Narration {
  const { services, stores, narrator } = useRuntime();
  const [sentenceIndex, setSentenceIndex] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const stopNarrationRef = useRef<StopNarration>(null);
  const stopPlayback = useCallback(() => stopNarrationRef.current?.(), []);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  function playText(text: string): void {
    const scope = createScope([
      services.audio.acquireFocus(stopPlayback),
      services.wakeLock.acquireWakeLock(),
      services.lifecycle.onForegroundChange(stopPlayback),
    ]);
    const { voiceRate } = stores.settings.getState().settings;
    setHasFailed(false);
    stopNarrationRef.current = narrator.speakText(text, voiceRate, {
      onSentence: setSentenceIndex,
      onEnd(outcome) {
        scope.close();
        setSentenceIndex(null);
        setHasFailed(outcome === 'failed');
      },
    });
  }

  return { sentenceIndex, hasFailed, playText, stopPlayback };
}
