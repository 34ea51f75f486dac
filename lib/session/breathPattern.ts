export const BREATH_PATTERN_IDS = ['standard', 'noHold'] as const;

export type BreathPatternId = (typeof BREATH_PATTERN_IDS)[number];
export type BreathStep = 'inhale' | 'hold' | 'exhale';
export type BreathPattern = { inhaleMs: number; holdMs: number; exhaleMs: number };

export const BREATH_PATTERNS: Record<BreathPatternId, BreathPattern> = {
  standard: { inhaleMs: 4000, holdMs: 4000, exhaleMs: 6000 },
  noHold: { inhaleMs: 4000, holdMs: 0, exhaleMs: 6000 },
};

export function getCycleMs(pattern: BreathPattern): number {
  'worklet';
  return pattern.inhaleMs + pattern.holdMs + pattern.exhaleMs;
}

/**
 * Returns the paced lung volume, from 0 (empty) to 1 (full). `breathTimeMs` is the time since the
 * first inhale began, and is negative during the lead-in.
 */
export function getLungVolume(pattern: BreathPattern, breathTimeMs: number): number {
  'worklet';
  const cycleMs = getCycleMs(pattern);
  const offsetMs = Math.max(0, breathTimeMs) % cycleMs;
  const linearVolume = Math.min(
    offsetMs / pattern.inhaleMs,
    1,
    (cycleMs - offsetMs) / pattern.exhaleMs
  );
  return (1 - Math.cos(Math.PI * linearVolume)) / 2;
}
