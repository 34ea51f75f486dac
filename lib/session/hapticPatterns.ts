import type { CancelTimer } from '@/lib/clock';
import { createScope } from '@/lib/scope';
import type { AppServices, ImpactStrength } from '@/lib/services';

import type { BreathStep } from './breathPattern';

export type PacingCue = BreathStep | 'end';
type HapticCue = PacingCue | 'heatWarning';

/** The patterns differ in impact count, since some phones play every strength alike. */
const HAPTIC_PATTERNS: Record<HapticCue, { impacts: ImpactStrength[]; intervalMs: number }> = {
  inhale: { impacts: ['medium', 'heavy'], intervalMs: 160 },
  hold: { impacts: ['light'], intervalMs: 0 },
  exhale: { impacts: ['heavy', 'medium', 'light'], intervalMs: 280 },
  end: { impacts: ['heavy', 'heavy', 'heavy', 'heavy', 'heavy'], intervalMs: 400 },
  heatWarning: { impacts: Array<ImpactStrength>(10).fill('heavy'), intervalMs: 90 },
};

export function playHapticPattern(
  { haptics, clock }: Pick<AppServices, 'haptics' | 'clock'>,
  cue: HapticCue
): CancelTimer {
  const { impacts, intervalMs } = HAPTIC_PATTERNS[cue];
  const [firstImpact, ...laterImpacts] = impacts;
  haptics.playImpact(firstImpact);
  const cancelTimers = laterImpacts.map((impact, index) =>
    clock.setTimeout(() => haptics.playImpact(impact), (index + 1) * intervalMs)
  );
  return createScope(cancelTimers).close;
}
