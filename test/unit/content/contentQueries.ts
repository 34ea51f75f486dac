import maintenanceGuidance from '@/content/guidance/maintenance.json';
import week1Guidance from '@/content/guidance/week1.json';
import week2Guidance from '@/content/guidance/week2.json';
import week3Guidance from '@/content/guidance/week3.json';
import week4Guidance from '@/content/guidance/week4.json';
import maintenance from '@/content/maintenance.json';
import program from '@/content/program.json';
import type { GuidanceLine, ProgramDay, SessionContent } from '@/lib/program/programTypes';

export const PROGRAM_DAYS = program as ProgramDay[];
export const MAINTENANCE_VARIANTS = maintenance as SessionContent[];
export const SESSIONS = [...PROGRAM_DAYS, ...MAINTENANCE_VARIANTS];
export const GUIDANCE_FILES: Record<string, Record<string, GuidanceLine[]>> = {
  week1: week1Guidance,
  week2: week2Guidance,
  week3: week3Guidance,
  week4: week4Guidance,
  maintenance: maintenanceGuidance,
};

const linesByScriptKey = new Map(
  Object.values(GUIDANCE_FILES).flatMap((guidance) => Object.entries(guidance))
);

export function getPhaseLines(scriptKey: string): GuidanceLine[] {
  const lines = linesByScriptKey.get(scriptKey);
  if (!lines) throw new Error(`No guidance file defines scriptKey "${scriptKey}"`);
  return lines;
}

/** Returns the opening, phase and closing lines of `session` in playback order. */
export function getSessionLines(session: SessionContent): GuidanceLine[] {
  const phaseLines = session.phases.flatMap((phase) => getPhaseLines(phase.scriptKey));
  return [...session.opening, ...phaseLines, ...session.closing];
}

/** Returns the `alternative` of `line` if it has one, and otherwise its default text. */
export function getLineText(line: GuidanceLine, alternative?: 'noHold' | 'noHeart'): string {
  if (typeof line === 'string') return line;
  return line[alternative ?? 'text'] ?? line.text;
}

/** Returns the default text of `line` and every alternative. */
export function getLineVariants(line: GuidanceLine): string[] {
  return typeof line === 'string' ? [line] : Object.values(line);
}

export function countWords(text: string): number {
  return text.split(/\s+/).length;
}

/** Returns the repeated entries of `texts`, ignoring case and punctuation. */
export function findDuplicates(texts: string[]): string[] {
  const keys = texts.map((text) => text.toLowerCase().replace(/\W/g, ''));
  return texts.filter((_, index) => keys.indexOf(keys[index]) !== index);
}

export function findMatches(texts: string[], pattern: RegExp): string[] {
  return texts.filter((text) => pattern.test(text));
}
