import builtInScripts from '@/content/builtInScripts.json';
import liveGuidance from '@/content/guidance/live.json';
import quickReset from '@/content/quickReset.json';
import type { PhaseKind, SessionContent } from '@/lib/program/programTypes';

import {
  GUIDANCE_FILES,
  MAINTENANCE_VARIANTS,
  PROGRAM_DAYS,
  SESSIONS,
  countWords,
  findDuplicates,
  getPhaseLines,
} from './contentQueries';
import {
  builtInScriptsSchema,
  guidanceSchema,
  liveGuidanceSchema,
  maintenanceSchema,
  programSchema,
  quickResetSchema,
} from './contentSchemas';

type ExpectedPhase = { kind: PhaseKind; seconds: number; lineCount: number };

const WEEK_PLANS: { weekName: string; phases: ExpectedPhase[] }[] = [
  { weekName: 'Foundation', phases: [{ kind: 'breath', seconds: 1200, lineCount: 17 }] },
  {
    weekName: 'Recalibration',
    phases: [
      { kind: 'breath', seconds: 720, lineCount: 10 },
      { kind: 'visualize', seconds: 480, lineCount: 7 },
    ],
  },
  {
    weekName: 'Peak',
    phases: [
      { kind: 'breath', seconds: 480, lineCount: 6 },
      { kind: 'visualize', seconds: 360, lineCount: 6 },
      { kind: 'warmth', seconds: 480, lineCount: 7 },
    ],
  },
  {
    weekName: 'Lock-In',
    phases: [
      { kind: 'breath', seconds: 360, lineCount: 4 },
      { kind: 'visualize', seconds: 300, lineCount: 5 },
      { kind: 'reset', seconds: 240, lineCount: 4 },
      { kind: 'warmth', seconds: 300, lineCount: 4 },
    ],
  },
];

const MAINTENANCE_PHASES: ExpectedPhase[] = [
  { kind: 'breath', seconds: 324, lineCount: 4 },
  { kind: 'visualize', seconds: 270, lineCount: 4 },
  { kind: 'reset', seconds: 216, lineCount: 4 },
  { kind: 'warmth', seconds: 270, lineCount: 4 },
];

function expectPlan(session: SessionContent, keyPrefix: string, expectedPhases: ExpectedPhase[]) {
  const actualPhases = session.phases.map((phase) => ({
    ...phase,
    lineCount: getPhaseLines(phase.scriptKey).length,
  }));
  const totalSeconds = session.phases.reduce((sum, phase) => sum + phase.seconds, 0);

  expect(actualPhases).toEqual(
    expectedPhases.map((phase) => ({ ...phase, scriptKey: `${keyPrefix}.${phase.kind}` }))
  );
  expect(session.targetMinutes * 60).toBe(totalSeconds);
}

function getScriptKeys(sessions: SessionContent[]): string[] {
  return sessions.flatMap((session) => session.phases.map((phase) => phase.scriptKey));
}

describe('schemas', () => {
  test.each([
    ['program', programSchema, PROGRAM_DAYS],
    ['maintenance', maintenanceSchema, MAINTENANCE_VARIANTS],
    ['guidance/live', liveGuidanceSchema, liveGuidance],
    ['quickReset', quickResetSchema, quickReset],
    ['builtInScripts', builtInScriptsSchema, builtInScripts],
  ])('%s.json is valid', (_fileName, schema, content) => {
    expect(schema.safeParse(content).error?.issues).toBeUndefined();
  });

  test.each(Object.entries(GUIDANCE_FILES))('guidance/%s.json is valid', (_fileName, content) => {
    expect(guidanceSchema.safeParse(content).error?.issues).toBeUndefined();
  });
});

describe('sessions', () => {
  test.each(PROGRAM_DAYS.map((_, index) => index + 1))('day %d follows its week plan', (day) => {
    const week = Math.ceil(day / 7);
    const { weekName, phases } = WEEK_PLANS[week - 1];

    expect(PROGRAM_DAYS[day - 1]).toMatchObject({ day, week, weekName });
    expectPlan(PROGRAM_DAYS[day - 1], `day${String(day).padStart(2, '0')}`, phases);
  });

  test.each([1, 2, 3, 4, 5])('maintenance variant %d follows the maintenance plan', (variant) => {
    expectPlan(MAINTENANCE_VARIANTS[variant - 1], `maintenance${variant}`, MAINTENANCE_PHASES);
  });

  test.each([1, 2, 3, 4])('week %d guidance defines exactly the referenced keys', (week) => {
    const expectedKeys = getScriptKeys(PROGRAM_DAYS.filter((day) => day.week === week));
    expect(Object.keys(GUIDANCE_FILES[`week${week}`])).toEqual(expectedKeys);
  });

  test('maintenance guidance defines exactly the referenced keys', () => {
    expect(Object.keys(GUIDANCE_FILES.maintenance)).toEqual(getScriptKeys(MAINTENANCE_VARIANTS));
  });

  test('titles are unique', () => {
    expect(findDuplicates(SESSIONS.map((session) => session.title))).toEqual([]);
  });
});

describe('built-in scripts', () => {
  test.each(['id', 'title'] as const)('each %s is unique', (field) => {
    expect(findDuplicates(builtInScripts.map((script) => script[field]))).toEqual([]);
  });

  test.each(builtInScripts)('$id has 110 to 200 words in 3 to 5 paragraphs', ({ body }) => {
    const paragraphCount = body.split('\n\n').length;

    expect(countWords(body)).toBeGreaterThanOrEqual(110);
    expect(countWords(body)).toBeLessThanOrEqual(200);
    expect(paragraphCount).toBeGreaterThanOrEqual(3);
    expect(paragraphCount).toBeLessThanOrEqual(5);
  });
});
