/** `acquiring` means that nothing is known to be wrong, and no pulse is established yet. */
export type FingerPlacement =
  'coverLens' | 'pressLighter' | 'holdStill' | 'warmHands' | 'acquiring' | 'good';

export type FingertipStatus = {
  /** The latest filtered signal, oldest first, from -1 to 1 with systole positive. Fixed length. */
  waveform: readonly number[];
  /** From 0 to 1. It is 0 while no pulse is established. */
  quality: number;
  placement: FingerPlacement;
  /** Time for which `quality` must still stay at 0.6 or more. The start gate is open at 0. */
  gateRemainingMs: number;
  /** True once `quality` has stayed below 0.4 for 10 s. */
  isWeak: boolean;
};
