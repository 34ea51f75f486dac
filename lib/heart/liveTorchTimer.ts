import type { Clock } from '@/lib/clock';

const HEAT_WARNING_MS = 600_000;
/** A shorter time off leaves the flash warm, so the count continues. */
const COOLDOWN_MS = 60_000;

export interface TorchTimer {
  setTorchOn(isOn: boolean): void;
  isWarningDue(): boolean;
  restartCount(): void;
}

export function createTorchTimer(clock: Clock): TorchTimer {
  let isTorchOn = false;
  let changedAtMs = 0;
  let accumulatedOnMs = 0;

  function getOnMs(): number {
    const sinceChangeMs = clock.getMonotonicMs() - changedAtMs;
    if (isTorchOn) return accumulatedOnMs + sinceChangeMs;
    return sinceChangeMs >= COOLDOWN_MS ? 0 : accumulatedOnMs;
  }

  return {
    setTorchOn(isOn) {
      if (isOn === isTorchOn) return;
      accumulatedOnMs = getOnMs();
      changedAtMs = clock.getMonotonicMs();
      isTorchOn = isOn;
    },
    isWarningDue: () => isTorchOn && getOnMs() >= HEAT_WARNING_MS,
    restartCount() {
      accumulatedOnMs = 0;
      changedAtMs = clock.getMonotonicMs();
    },
  };
}
