import builtInScripts from '@/content/builtInScripts.json';
import liveGuidance from '@/content/guidance/live.json';
import quickReset from '@/content/quickReset.json';
import type { PhaseKind } from '@/lib/program/programTypes';

import {
  PROGRAM_DAYS,
  SESSIONS,
  countWords,
  findDuplicates,
  findMatches,
  getLineText,
  getLineVariants,
  getPhaseLines,
  getSessionLines,
} from './contentQueries';

const HOLD_PATTERN = /\b(hold\w*|held|paus\w+|at the top|fourteen)\b/i;
const HEART_DISPLAY_PATTERN = /^(?=.*\bscreen\b)(?=.*\b(heart|pulse|beat))/i;
const NEGATED_DISPLAY_PATTERN = /\b(screen isn't|no number)\b/i;
const CALENDAR_PATTERN =
  /\b(yesterday|tomorrow|tonight|last night|this (morning|afternoon|evening))\b/i;
const STEP_COMMAND_PATTERN = /(^|[.?] )(now,? )?(breathe (in|out)|inhale|exhale|hold)\b/i;
const UNSUPPORTED_NOTATION_PATTERN = /[^A-Za-z .,?:'\n]|\.\.|[A-Z]{2}|\.[A-Za-z]/;
const HOMOGRAPH_PATTERN =
  /\b(bass|bow|close|content|contract|desert|excuse|lead|lives?|minute|object|perfect|present|read|record|refuse|resume|row|separate|subject|tears?|used?|wind|wound)\b/i;
const CLAIM_PATTERN =
  /\b(nervous system|vag(us|al)|(para)?sympathetic|heal(s|ed|ing|th\w*)?|hormon\w+|cortisol|adrenaline|dopamine|oxygen\w*|blood pressure|brain\w*|immun\w+|cur(e|es|ed)|therap\w+|treatment|detox\w*|toxins?|scien\w+|research|studies|proven|clinical\w*|symptoms?)\b/i;
const GUILT_PATTERN =
  /\b(fail\w*|lazy|guilt\w*|a?shame\w*|disciplin\w+|willpower|streak|you (should|must|ought)|try harder|fall(en|ing)? behind)\b/i;
const GRADING_PATTERN =
  /\b(good|great|excellent|well done|better|best|bad|poor|worse|wrong|calm\w*|relax\w*|stress\w*|irregular)\b/i;

const sessionLines = SESSIONS.flatMap(getSessionLines);
const sessionTexts = sessionLines.flatMap(getLineVariants);
const bandTexts = Object.values(liveGuidance.band).flat();
const liveTexts = [...bandTexts, ...Object.values(liveGuidance.notices)];
const quickResetOpenings = quickReset.map((variant) => variant.opening);
const quickResetLines = quickReset.flatMap((variant) => variant.lines);
const unconditionalTexts = [...liveTexts, ...quickResetOpenings, ...quickResetLines];
const captionTexts = [...sessionTexts, ...unconditionalTexts];
const scriptParagraphs = builtInScripts.flatMap((script) => script.body.split('\n\n'));
const spokenTexts = [...captionTexts, ...scriptParagraphs];

/** Returns every variant of the line at `lineIndex` in each phase of `kind`. */
function getPhaseTexts(kind: PhaseKind, lineIndex: number): string[] {
  return SESSIONS.flatMap((session) => session.phases)
    .filter((phase) => phase.kind === kind)
    .flatMap((phase) => getLineVariants(getPhaseLines(phase.scriptKey)[lineIndex]));
}

function countSentences(text: string): number {
  return text.split(/[.?] /).length;
}

describe('length', () => {
  test.each([
    ['captions', 22, captionTexts],
    ['band lines', 14, bandTexts],
    ['Quick Reset lines', 8, quickResetLines],
    ['Quick Reset openings', 4, quickResetOpenings],
  ])('%s have at most %d words', (_category, maxWordCount, texts) => {
    expect(texts.filter((text) => countWords(text) > maxWordCount)).toEqual([]);
  });

  test('captions have at most 125 characters', () => {
    expect(captionTexts.filter((text) => text.length > 125)).toEqual([]);
  });

  test('captions have at most 2 sentences', () => {
    expect(captionTexts.filter((text) => countSentences(text) > 2)).toEqual([]);
  });
});

describe('vocabulary', () => {
  test.each([
    ['digits, dashes, brackets, ellipses or abbreviations', UNSUPPORTED_NOTATION_PATTERN],
    ['homographs', HOMOGRAPH_PATTERN],
    ['medical or scientific claim words', CLAIM_PATTERN],
    ['guilt words', GUILT_PATTERN],
    ['unterminated sentences', /[^.?]$/],
  ])('spoken text contains no %s', (_category, pattern) => {
    expect(findMatches(spokenTexts, pattern)).toEqual([]);
  });

  test('spoken text contains no duplicate lines', () => {
    expect(findDuplicates(spokenTexts)).toEqual([]);
  });

  test('captions assume neither consecutive dates nor a time of day', () => {
    expect(findMatches(captionTexts, CALENDAR_PATTERN)).toEqual([]);
  });

  test('lines that span breath steps command no step', () => {
    expect(findMatches([...sessionTexts, ...liveTexts], STEP_COMMAND_PATTERN)).toEqual([]);
  });

  test('band lines contain no grading words', () => {
    expect(findMatches(bandTexts, GRADING_PATTERN)).toEqual([]);
  });
});

describe('alternatives', () => {
  test('no line mentions the hold under the noHold pattern', () => {
    const texts = sessionLines.map((line) => getLineText(line, 'noHold'));
    expect(findMatches([...texts, ...unconditionalTexts], HOLD_PATTERN)).toEqual([]);
  });

  test("no line attributes the display to the user's heart under noHeart", () => {
    const texts = sessionLines.map((line) => getLineText(line, 'noHeart'));
    const displayTexts = findMatches(texts, HEART_DISPLAY_PATTERN);
    expect(displayTexts.filter((text) => !NEGATED_DISPLAY_PATTERN.test(text))).toEqual([]);
  });
});

describe('required cues', () => {
  test.each([
    ['visualize', 0, /heart focus/i],
    ['warmth', 0, /warmth/i],
    ['reset', 0, /reset drill.*small recent spike/i],
    ['reset', 1, /\bnotice\b/i],
    ['reset', 2, /don't feed it/i],
    ['reset', 3, /let it pass/i],
  ] as const)('in every %s phase, the line at index %d matches %s', (kind, lineIndex, pattern) => {
    const texts = getPhaseTexts(kind, lineIndex);
    expect(findMatches(texts, pattern)).toEqual(texts);
  });

  test('every Quick Reset line starts with the exhale cue', () => {
    expect(findMatches(quickResetLines, /^Breathe out\b/)).toEqual(quickResetLines);
  });

  test.each([undefined, 'noHold'] as const)(
    'the day 1 opening offers open eyes and stopping (alternative: %s)',
    (alternative) => {
      const texts = PROGRAM_DAYS[0].opening.map((line) => getLineText(line, alternative));
      expect(texts.join(' ')).toMatch(/eyes open.*stop if you feel dizzy/);
    }
  );
});
