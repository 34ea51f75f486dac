import { countCharacters, validateScriptDraft } from '@/lib/persistence/scriptDraft';

test.each([
  'a',
  'é',
  '字',
  '𠮷',
  '😀',
  '❤️',
  '👍🏽',
  '🇮🇳',
  '1️⃣',
  '🧘🏽‍♀️',
  '👨‍👩‍👧‍👦',
  '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
])('%s counts as one character', (character) => {
  expect(countCharacters(character)).toBe(1);
  expect(countCharacters(`x${character}${character} `)).toBe(4);
});

test('an unbounded emoji sequence does not count as one character', () => {
  expect(countCharacters('😀\u200D'.repeat(400))).toBeGreaterThanOrEqual(100);
});

test.each([
  [{ title: 'a'.repeat(80), body: 'a'.repeat(4000) }, {}],
  [{ title: ` ${'😀'.repeat(80)} `, body: `${'😀'.repeat(4000)}\n` }, {}],
  [
    { title: '', body: ' \n\t\u00A0\u3000' },
    { title: 'empty', body: 'empty' },
  ],
  [{ title: '😀'.repeat(81), body: 'a' }, { title: 'tooLong' }],
  [{ title: 'a', body: 'a'.repeat(4001) }, { body: 'tooLong' }],
])('validateScriptDraft reports the errors of draft %#', (draft, expected) => {
  expect(validateScriptDraft(draft)).toStrictEqual(expected);
});
