import type { AudioPlayer, setAudioModeAsync } from 'expo-audio';

export type Player = Pick<
  AudioPlayer,
  'loop' | 'pause' | 'play' | 'playing' | 'release' | 'remove' | 'seekTo' | 'volume'
>;

/** The part of expo-audio that the adapter uses. */
export interface AudioLibrary {
  createAudioPlayer(asset: number): Player;
  setAudioModeAsync: typeof setAudioModeAsync;
}
