export const SCRIPT_TITLE_MAX_LENGTH = 80;
export const SCRIPT_BODY_MAX_LENGTH = 4000;

export type ScriptDraft = { title: string; body: string };
export type ScriptFieldError = 'empty' | 'tooLong';
export type ScriptDraftErrors = { title?: ScriptFieldError; body?: ScriptFieldError };

const MAX_LENGTHS = { title: SCRIPT_TITLE_MAX_LENGTH, body: SCRIPT_BODY_MAX_LENGTH };

const FLAG = '[\\u{1F1E6}-\\u{1F1FF}]{2}';
const KEYCAP = '[#*0-9]\\uFE0F\\u20E3';
const SYMBOL = '[\\u00A9\\u00AE\\u203C-\\u2BFF\\u3030\\u303D\\u3297\\u3299\\u{10000}-\\u{10FFFF}]';
/** A presentation selector, a skin tone, or the tags of a regional flag. */
const MODIFIER = '(?:[\\uFE0E\\uFE0F\\u{1F3FB}-\\u{1F3FF}]|[\\u{E0020}-\\u{E007F}]{1,7})?';
/** Every repetition is bounded, so a limit in characters also limits the stored size. */
const EMOJI_PATTERN = new RegExp(
  `${FLAG}|${KEYCAP}|${SYMBOL}${MODIFIER}(?:\\u200D${SYMBOL}${MODIFIER}){0,3}`,
  'gu'
);

/** Counts code points, with each emoji sequence as one. Hermes has no `Intl.Segmenter`. */
export function countCharacters(text: string): number {
  return text.replace(EMOJI_PATTERN, '_').length;
}

/** The one rule for a script's text, shared by the editor, storage and import. */
export function validateScriptField(
  field: keyof ScriptDraft,
  text: string
): ScriptFieldError | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return 'empty';
  const maxLength = MAX_LENGTHS[field];
  // The UTF-16 length is an upper bound of the count, so most text needs no scan.
  const isTooLong = trimmedText.length > maxLength && countCharacters(trimmedText) > maxLength;
  return isTooLong ? 'tooLong' : null;
}

/** Returns an object without keys when `draft` is valid. */
export function validateScriptDraft(draft: ScriptDraft): ScriptDraftErrors {
  const title = validateScriptField('title', draft.title);
  const body = validateScriptField('body', draft.body);
  return { ...(title && { title }), ...(body && { body }) };
}

export function trimScriptDraft(draft: ScriptDraft): ScriptDraft {
  return { title: draft.title.trim(), body: draft.body.trim() };
}
