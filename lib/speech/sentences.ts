const SENTENCE_PATTERN = /\s*\S[^]*?(?:[.!?…؟।]["'”’)\]]*\s+|[。！？]+\s*|\n\s*|$)/gu;
/** At most 240 code points, ending at whitespace if there is any. Engines reject long input. */
const CHUNK_PATTERN = /[^]{1,240}$|[^]{1,239}\s|[^]{1,240}/gu;

/** Splits `text` for speech. Joining the result restores any text that is not blank. */
export function splitSentences(text: string): string[] {
  const sentences = text.match(SENTENCE_PATTERN) ?? [];
  return sentences.flatMap((sentence) => sentence.match(CHUNK_PATTERN) ?? []);
}
