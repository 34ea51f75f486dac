import { Asset } from 'expo-asset';

import { createEmitter } from '@/lib/emitter';
import { logFailure } from '@/lib/logger';
import type { AudioService } from '@/lib/services';
import { AUDIO_ASSETS } from '@/platform/audio/audioAssets';

export interface BrowserAudio extends AudioService {
  /** Does what a phone call does: stops the tones and notifies every focus holder. */
  simulateInterruption(): void;
}

export function createBrowserAudio(): BrowserAudio {
  const interruptions = createEmitter();
  const elementsByTone = Object.fromEntries(
    Object.entries(AUDIO_ASSETS.tones).map(([name, asset]) => [
      name,
      new Audio(Asset.fromModule(asset).uri),
    ])
  );

  function stopTones(): void {
    Object.values(elementsByTone).forEach((element) => element.pause());
  }

  return {
    // The wrapper keeps two holders distinct when they pass the same function.
    acquireFocus: (onInterruption) => interruptions.subscribe(() => onInterruption()),
    playTone(name) {
      const element = elementsByTone[name];
      element.currentTime = 0;
      element.play().catch((error: unknown) => {
        const wasStopped = error instanceof DOMException && error.name === 'AbortError';
        if (!wasStopped) logFailure('audio.playTone', error);
      });
    },
    stopTones,
    simulateInterruption() {
      stopTones();
      interruptions.emit();
    },
  };
}
