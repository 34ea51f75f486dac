import { useEffect, useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/metrics';
import { getLungVolume } from '@/lib/session/breathPattern';
import {
  getBreathStep,
  getCycleStartMs,
  getNextCycleStartMs,
  type SessionPlan,
} from '@/lib/session/sessionPlan';
import type { SessionProgress } from '@/lib/session/sessionProgress';
import type { HeartState } from '@/store/heartStore';

import { useRuntime } from './useRuntime';

/** How far ahead of the last tick the animation runs, so a late tick does not stop it. */
const LOOKAHEAD_MS = 3000;
/** A smaller difference from the session clock is corrected gradually. */
const MAX_DRIFT_MS = 400;
const BEAT_DURATION_MS = 700;
const COHERENCE_TRANSITION_MS = 2000;

export type SessionMotion = {
  positionMs: DerivedValue<number>;
  /** From 0 (empty) to 1 (full). */
  lungVolume: DerivedValue<number>;
  /** Runs from 0 to 1 after each beat, and stays at 1 without beats. */
  beatProgress: DerivedValue<number>;
  /** The coherence score divided by 100, or 0 without a score. */
  coherenceLevel: DerivedValue<number>;
};

/** These values carry the pacing, so they also run under reduced motion. */
function createLinearAnimation(target: number, duration: number): number {
  return withTiming(target, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });
}

function getCoherenceLevel({ signal, coherence }: HeartState): number {
  return signal === 'live' && coherence.status === 'ready' ? coherence.score / 100 : 0;
}

export function useSessionMotion(
  plan: SessionPlan,
  { status, planPositionMs }: SessionProgress
): SessionMotion {
  const { heart } = useRuntime().stores;
  const positionMs = useSharedValue(planPositionMs);
  const beatProgress = useSharedValue(1);
  const coherenceLevel = useSharedValue(getCoherenceLevel(heart.getState()));
  const { pattern, leadInMs } = plan;
  const lungVolume = useDerivedValue(() => getLungVolume(pattern, positionMs.get() - leadInMs));

  useEffect(() => {
    if (status === 'running') {
      if (Math.abs(positionMs.get() - planPositionMs) > MAX_DRIFT_MS)
        positionMs.set(planPositionMs);
      positionMs.set(createLinearAnimation(planPositionMs + LOOKAHEAD_MS, LOOKAHEAD_MS));
      return;
    }
    // A pause empties the orb by the shortest way, since resuming starts with an inhale.
    const isExhaling = getBreathStep(plan, planPositionMs) === 'exhale';
    const emptyAtMs = (isExhaling ? getNextCycleStartMs : getCycleStartMs)(plan, planPositionMs);
    positionMs.set(createLinearAnimation(emptyAtMs, DURATION_MS.long));
  }, [plan, status, planPositionMs, positionMs]);

  useEffect(
    () =>
      heart.getState().onBeat(() => {
        beatProgress.set(0);
        beatProgress.set(createLinearAnimation(1, BEAT_DURATION_MS));
      }),
    [heart, beatProgress]
  );

  useEffect(
    () =>
      heart.subscribe((state, previous) => {
        const level = getCoherenceLevel(state);
        if (level === getCoherenceLevel(previous)) return;
        coherenceLevel.set(createLinearAnimation(level, COHERENCE_TRANSITION_MS));
      }),
    [heart, coherenceLevel]
  );

  return useMemo(
    () => ({ positionMs, lungVolume, beatProgress, coherenceLevel }),
    [positionMs, lungVolume, beatProgress, coherenceLevel]
  );
}
