import quickResetVariants from '@/content/quickReset.json';
import type { Checkpoint, SessionLog, Settings } from '@/lib/persistence/schemas';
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

type DailySessionKey = Pick<Checkpoint, 'dayNumber' | 'breathPattern'>;

/** Needs no logs, since every maintenance variant has the same timeline. */
export function createDailyPlan({ dayNumber, breathPattern }: DailySessionKey): SessionPlan {
  return createSessionPlan(getSessionContent(dayNumber, []).phases, breathPattern);
}

export function createDailyRun(
  key: DailySessionKey,
  logs: readonly SessionLog[],
  { voiceRate, spokenCount }: Settings
): SessionRun {
  const plan = createDailyPlan(key);
  const schedule = createDailySchedule(plan, getSessionContent(key.dayNumber, logs), {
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
