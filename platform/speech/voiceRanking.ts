import type { Voice } from 'expo-speech';

const ENGLISH_LANGUAGE = /^en([-_]|$)/i;
const NETWORK_IDENTIFIER = /network|online|cloud/i;
/** Apple's sound-effect voices (Bells, Zarvox) and its formant voices (Grandpa, Rocko). */
const NOVELTY_IDENTIFIER = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;
const FALLBACK_LANGUAGE_TAG = 'en-US';

/** Most significant first. expo-speech reports Apple's premium voices with quality `Default`. */
function getPreferences(deviceLanguageTag: string): ((voice: Voice) => boolean)[] {
  return [
    (voice) => voice.identifier.includes('.premium.'),
    (voice) => voice.quality === 'Enhanced',
    (voice) => voice.language === deviceLanguageTag,
    (voice) => voice.language === FALLBACK_LANGUAGE_TAG,
    (voice) => voice.identifier.endsWith('-local'),
    (voice) => !voice.identifier.includes('.super-compact.'),
  ];
}

export function isEnglishLanguage(languageTag: string): boolean {
  return ENGLISH_LANGUAGE.test(languageTag);
}

/** Returns the identifiers of the on-device English voices that suit guidance, best first. */
export function rankVoices(voices: readonly Voice[], deviceLanguageTag: string): string[] {
  const preferences = getPreferences(deviceLanguageTag);
  const getScore = (voice: Voice): number =>
    preferences.reduce((score, isPreferred) => score * 2 + Number(isPreferred(voice)), 0);

  return voices
    .filter(
      ({ identifier, language }) =>
        isEnglishLanguage(language) &&
        !NETWORK_IDENTIFIER.test(identifier) &&
        !NOVELTY_IDENTIFIER.test(identifier)
    )
    .sort((a, b) => getScore(b) - getScore(a) || (a.identifier < b.identifier ? -1 : 1))
    .map((voice) => voice.identifier);
}
