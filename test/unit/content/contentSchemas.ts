import { z } from 'zod';

import {
  PHASE_KINDS,
  PROGRAM_DAY_COUNT,
  type GuidanceLine,
  type ProgramDay,
  type SessionContent,
} from '@/lib/program/programTypes';

const textSchema = z.string().regex(/^\S+( \S+)*$/, 'Expected words separated by single spaces');

const guidanceLineSchema = z.union([
  textSchema,
  z.strictObject({ text: textSchema, noHold: textSchema }),
  z.strictObject({ text: textSchema, noHeart: textSchema }),
]) satisfies z.ZodType<GuidanceLine>;

const sessionContentSchema = z.strictObject({
  title: textSchema.max(30),
  targetMinutes: z.int().min(18).max(22),
  opening: z.array(guidanceLineSchema).length(2),
  phases: z.array(
    z.strictObject({
      kind: z.enum(PHASE_KINDS),
      seconds: z.int().positive(),
      scriptKey: textSchema,
    })
  ),
  closing: z.array(guidanceLineSchema).length(1),
}) satisfies z.ZodType<SessionContent>;

const programDaySchema = sessionContentSchema.extend({
  day: z.int().min(1).max(PROGRAM_DAY_COUNT),
  week: z.int().min(1).max(4),
  weekName: textSchema,
}) satisfies z.ZodType<ProgramDay>;

const bandLinesSchema = z.array(textSchema).length(8);

export const programSchema = z.array(programDaySchema).length(PROGRAM_DAY_COUNT);

export const maintenanceSchema = z.array(sessionContentSchema).length(5);

export const guidanceSchema = z.record(z.string(), z.array(guidanceLineSchema));

export const liveGuidanceSchema = z.strictObject({
  count: z.strictObject({
    inhale: z.literal('Breathe in'),
    hold: z.literal('Hold'),
    exhale: z.literal('Breathe out'),
  }),
  band: z.strictObject({ low: bandLinesSchema, medium: bandLinesSchema, high: bandLinesSchema }),
  notices: z.strictObject({
    signalLost: textSchema,
    adjustFinger: textSchema,
    signalRestored: textSchema,
    heatWarning: textSchema,
  }),
});

export const quickResetSchema = z
  .array(z.strictObject({ opening: textSchema, lines: z.array(textSchema).length(4) }))
  .length(4);

export const builtInScriptsSchema = z
  .array(
    z.strictObject({
      id: z.string().regex(/^built-in(-[a-z]+)+$/),
      title: textSchema.max(80),
      body: z.string().max(4000),
    })
  )
  .length(10);
