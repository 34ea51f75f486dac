import { memo, type ReactElement } from 'react';

import { useAppearance } from '@/hooks/useAppearance';
import type { SessionMotion } from '@/hooks/useSessionMotion';
import type { ResetStep } from '@/lib/session/guidanceSchedule';
import type { PlannedPhase } from '@/lib/session/sessionPlan';

import { BreathOrb } from './BreathOrb';
import { HeartInstrument } from './HeartInstrument';
import { ResetDrill } from './ResetDrill';
import { WarmthGlow } from './WarmthGlow';

type PhaseVisualProps = { motion: SessionMotion; phase: PlannedPhase; resetStep: ResetStep };

export const PhaseVisual = memo(function PhaseVisual({
  motion,
  phase,
  resetStep,
}: PhaseVisualProps): ReactElement {
  const color = useAppearance().palette[phase.kind];
  switch (phase.kind) {
    case 'breath':
      return <BreathOrb motion={motion} color={color} />;
    case 'visualize':
      return <HeartInstrument motion={motion} color={color} />;
    case 'reset':
      return <ResetDrill motion={motion} color={color} step={resetStep} />;
    case 'warmth':
      return <WarmthGlow motion={motion} color={color} phase={phase} />;
  }
});
