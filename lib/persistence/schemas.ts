import { z } from 'zod';

import { PROGRAM_DAY_COUNT, PROGRAM_MODES } from '@/lib/program/programTypes';
import { BREATH_PATTERN_IDS } from '@/lib/session/breathPattern';
import { SOURCE_KINDS } from '@/lib/sourceKind';

import { validateScriptField } from './scriptDraft';

export const FORMAT_VERSION = 1;
export const SPACE_ITEMS = ['light', 'order', 'sound', 'plants'] as const;

const idSchema = z.string().min(1).max(64);
const dayNumberSchema = z.int().min(1).max(PROGRAM_DAY_COUNT);
const calmSchema = z.int().min(1).max(5).nullable();

export const profileSchema = z.strictObject({
  id: idSchema,
  programStart: z.iso.date(),
  currentDay: dayNumberSchema.nullable(),
  mode: z.enum(PROGRAM_MODES),
  disclaimerAcceptedAt: z.iso.datetime(),
});

export const settingsSchema = z.strictObject({
  hapticsDefault: z.boolean(),
  voiceOn: z.boolean(),
  voiceRate: z.number().min(0.8).max(1.2),
  preferredSource: z.enum(SOURCE_KINDS),
  theme: z.enum(['dark', 'light', 'system']),
  textSize: z.enum(['standard', 'large', 'largest']),
  breathPattern: z.enum(BREATH_PATTERN_IDS),
  tonesOn: z.boolean(),
  bandChimeOn: z.boolean(),
  spokenCount: z.enum(['firstBreaths', 'everyBreath']),
  reminder: z.strictObject({
    enabled: z.boolean(),
    hour: z.int().min(0).max(23),
    minute: z.int().min(0).max(59),
  }),
  /** A region id of content/crisisRegions.json, or null to follow the device. */
  crisisRegion: z.string().max(16).nullable(),
  pairedSensorId: idSchema.nullable(),
});

export const sessionLogSchema = z.strictObject({
  id: idSchema,
  dayNumber: dayNumberSchema.nullable(),
  mode: z.enum(PROGRAM_MODES),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  /** The local calendar date at `startedAt`. Never recomputed. */
  localDate: z.iso.date(),
  minutes: z.number().min(0).max(60),
  phasesCompleted: z.int().min(0).max(4),
  source: z.enum(SOURCE_KINDS),
  calm: calmSchema,
  completed: z.boolean(),
});

export const resetLogSchema = z.strictObject({
  id: idSchema,
  at: z.iso.datetime(),
  completed: z.boolean(),
});

export const spaceCheckSchema = z.strictObject({
  date: z.iso.date(),
  light: z.boolean(),
  order: z.boolean(),
  sound: z.boolean(),
  plants: z.boolean(),
});

export const scriptSchema = z.strictObject({
  id: idSchema,
  title: z.string().refine((title) => validateScriptField('title', title) === null),
  body: z.string().refine((body) => validateScriptField('body', body) === null),
  builtIn: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

/** Built-in scripts are bundled content, and are never stored. */
export const userScriptSchema = scriptSchema.extend({ builtIn: z.literal(false) });

const durationMsSchema = z.int().min(0).max(3_600_000);

/** The unsaved daily session, from which the app recovers after a kill. */
export const checkpointSchema = z.strictObject({
  /** Becomes the id of the session's log. */
  sessionId: idSchema,
  /** Null in maintenance. */
  dayNumber: dayNumberSchema.nullable(),
  startedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  localDate: z.iso.date(),
  /** The furthest plan position reached. Time before it is never credited again. */
  reachedPositionMs: durationMsSchema,
  practisedMsByPhase: z.array(durationMsSchema).min(1).max(4),
  source: z.enum(SOURCE_KINDS),
  calm: calmSchema,
  isEnded: z.boolean(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type SessionLog = z.infer<typeof sessionLogSchema>;
export type ResetLog = z.infer<typeof resetLogSchema>;
export type SpaceCheck = z.infer<typeof spaceCheckSchema>;
export type SpaceItem = (typeof SPACE_ITEMS)[number];
export type Script = z.infer<typeof scriptSchema>;
