export const PHASE_KINDS = ['breath', 'visualize', 'reset', 'warmth'] as const;
export const PROGRAM_MODES = ['program', 'maintenance'] as const;
export const PROGRAM_DAY_COUNT = 28;

export type PhaseKind = (typeof PHASE_KINDS)[number];

/**
 * One spoken and captioned line. `noHold` replaces `text` under the no-hold breath pattern, and
 * `noHeart` replaces it while the screen does not show the user's own heart.
 */
export type GuidanceLine = string | { text: string; noHold?: string; noHeart?: string };

export type PhaseSpec = { kind: PhaseKind; seconds: number; scriptKey: string };

/** The content of one daily session: a program day or a maintenance variant. */
export type SessionContent = {
  title: string;
  opening: GuidanceLine[];
  phases: PhaseSpec[];
  closing: GuidanceLine[];
  targetMinutes: number;
};

export type ProgramDay = SessionContent & { day: number; week: number; weekName: string };
