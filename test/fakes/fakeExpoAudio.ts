import type { AudioMode } from 'expo-audio';

import type { AudioLibrary, Player } from '@/platform/audio/audioLibrary';

type FakePlayer = Player & { asset: number; isAtEnd: boolean };

/** The interruption mode in which each platform's native module does not pause for a call. */
const MODE_WITHOUT_CALL_PAUSE = { ios: 'duckOthers', android: 'mixWithOthers' };

export function createFakeExpoAudio(platform: 'ios' | 'android') {
  const registeredPlayers = new Set<FakePlayer>();
  const state = { mode: null as Partial<AudioMode> | null, isMusicPlaying: true };
  let interruptedPlayers: FakePlayer[] = [];
  let isCallActive = false;

  const getPlayingPlayers = () => [...registeredPlayers].filter((player) => player.playing);

  const library: AudioLibrary = {
    async setAudioModeAsync(mode) {
      await Promise.resolve();
      state.mode = mode;
    },
    createAudioPlayer(asset) {
      let isReleased = false;
      const player: FakePlayer = {
        asset,
        isAtEnd: false,
        loop: false,
        playing: false,
        volume: 1,
        play() {
          if (isReleased) throw new Error('The shared object was already released');
          if (platform === 'ios' && isCallActive) throw new Error('Session activation failed');
          if ((state.mode?.interruptionMode ?? 'doNotMix') === 'doNotMix') {
            state.isMusicPlaying = false;
          }
          player.playing = !player.isAtEnd;
        },
        pause: () => void (player.playing = false),
        async seekTo() {
          await Promise.resolve();
          player.isAtEnd = false;
        },
        remove: () => void registeredPlayers.delete(player),
        release: () => void (isReleased = true),
      };
      registeredPlayers.add(player);
      return player;
    },
  };

  return {
    library,
    state,
    getPlayingPlayers,
    getAudibleAssets: () =>
      getPlayingPlayers()
        .filter((player) => player.volume > 0)
        .map((player) => player.asset),
    /** A finished player stays at its end, and does not play again until it seeks. */
    finishClips() {
      for (const player of getPlayingPlayers()) {
        if (!player.loop) Object.assign(player, { playing: false, isAtEnd: true });
      }
    },
    startCall() {
      isCallActive = true;
      if (state.mode?.interruptionMode === MODE_WITHOUT_CALL_PAUSE[platform]) return;
      interruptedPlayers = getPlayingPlayers();
      interruptedPlayers.forEach((player) => player.pause());
    },
    /** Resumes every interrupted player that is still registered, even one paused since. */
    endCall() {
      isCallActive = false;
      for (const player of interruptedPlayers.splice(0)) {
        if (registeredPlayers.has(player)) player.playing = true;
      }
    },
  };
}
