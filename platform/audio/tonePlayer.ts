import type { ToneName } from '@/lib/services';

import type { AudioLibrary, Player } from './audioLibrary';

export interface TonePlayer {
  /** Loads every tone, so that none is late on its first use. Idempotent. */
  preloadTones(): void;
  playTone(name: ToneName): Promise<void>;
  /** Also cancels a tone that is still seeking to its start. */
  stopTones(): void;
}

export function createTonePlayer(
  library: AudioLibrary,
  assets: Record<ToneName, number>
): TonePlayer {
  const playersByAsset = new Map<number, Player>();
  let stopCount = 0;

  function loadPlayer(asset: number): Player {
    const player = playersByAsset.get(asset) ?? library.createAudioPlayer(asset);
    playersByAsset.set(asset, player);
    return player;
  }

  return {
    preloadTones() {
      Object.values(assets).forEach(loadPlayer);
    },
    async playTone(name) {
      const initialStopCount = stopCount;
      const player = loadPlayer(assets[name]);
      player.volume = 1;
      await player.seekTo(0, 0, 0);
      if (stopCount === initialStopCount) player.play();
    },
    stopTones() {
      stopCount++;
      playersByAsset.forEach((player) => {
        // The library resumes an interrupted player even after pause(). Volume 0 hides that.
        player.volume = 0;
        if (player.playing) player.pause();
      });
    },
  };
}
