import type * as Haptics from 'expo-haptics';

import { logFailure } from '@/lib/logger';
import type { HapticsService, ImpactStrength } from '@/lib/services';

export type HapticsLibrary = Pick<typeof Haptics, 'impactAsync' | 'ImpactFeedbackStyle'>;

export function createHapticsAdapter(library: HapticsLibrary): HapticsService {
  const styles: Record<ImpactStrength, Haptics.ImpactFeedbackStyle> = {
    light: library.ImpactFeedbackStyle.Light,
    medium: library.ImpactFeedbackStyle.Medium,
    heavy: library.ImpactFeedbackStyle.Heavy,
  };
  let hasLoggedFailure = false;

  return {
    playImpact(strength) {
      library.impactAsync(styles[strength]).catch((error: unknown) => {
        // A device without haptics rejects every impact, so only the first failure is logged.
        if (!hasLoggedFailure) logFailure('haptics.playImpact', error);
        hasLoggedFailure = true;
      });
    },
  };
}
