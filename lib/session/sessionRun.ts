import quickResetVariants from '@/content/quickReset.json';
import type { SessionLog, Settings } from '@/lib/persistence/schemas';
import { getSessionContent } from '@/lib/program/sessionContent';

import {
  createDailySchedule,
  createQuickResetSchedule,
  type GuidanceSchedule,
} from './guidanceSchedule';
import { createSessionPlan, type SessionPlan } from './sessionPlan';

const QUICK_RESET_SECONDS = 60;

/** What a session plays. It is fixed when the session starts. */
export type SessionRun = {
  kind: 'daily' | 'quickReset';
  plan: SessionPlan;
  schedule: GuidanceSchedule;
};

export function createDailyRun(
  dayNumber: number | null,
  logs: readonly SessionLog[],
  { breathPattern, voiceRate, spokenCount }: Settings
): SessionRun {
  const content = getSessionContent(dayNumber, logs);
  const plan = createSessionPlan(content.phases, breathPattern);
  const schedule = createDailySchedule(plan, content, {
    voiceRate,
    countsEveryBreath: spokenCount === 'everyBreath',
  });
  return { kind: 'daily', plan, schedule };
}

/** `resetCount` rotates the wording. */
export function createQuickResetRun(resetCount: number, { breathPattern }: Settings): SessionRun {
  const plan = createSessionPlan([{ kind: 'breath', seconds: QUICK_RESET_SECONDS }], breathPattern);
  const content = quickResetVariants[resetCount % quickResetVariants.length];
  return { kind: 'quickReset', plan, schedule: createQuickResetSchedule(plan, content) };
}
