/** Slower than system voices at rate 1, so that an estimate errs on the long side. */
const CHARACTERS_PER_SECOND = 12;
const UTTERANCE_OVERHEAD_MS = 300;
/** A digit, symbol or ideograph is spoken as a whole word. */
const WORD_CHARACTER_PATTERN = /[^a-z\s.,;:!?'’"-]/gi;
const WORD_CHARACTER_EXTRA_LENGTH = 4;

export function estimateSpeechMs(text: string, rate: number): number {
  const wordCharacterCount = text.match(WORD_CHARACTER_PATTERN)?.length ?? 0;
  const length = text.length + wordCharacterCount * WORD_CHARACTER_EXTRA_LENGTH;
  return UTTERANCE_OVERHEAD_MS + (1000 * length) / (CHARACTERS_PER_SECOND * rate);
}
