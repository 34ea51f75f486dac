import fc from 'fast-check';

import { createNarrator } from '@/lib/speech/narrator';
import { splitSentences } from '@/lib/speech/sentences';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createFakeSpeech } from '@/test/fakes/fakeOutputs';

function createFixture() {
  const clock = createFakeClock();
  const speech = createFakeSpeech(clock);
  return { clock, speech, narrator: createNarrator({ clock, speech }) };
}

test.each([
  ['One. Two?  Three', ['One. ', 'Two?  ', 'Three']],
  ['It is 3.5 hours.\n\n“Enough.” Rest', ['It is 3.5 hours.\n\n', '“Enough.” ', 'Rest']],
  ['a list\r\nwithout stops', ['a list\r\n', 'without stops']],
  ['深呼吸。放松。', ['深呼吸。', '放松。']],
])('splits %j', (text, expected) => {
  expect(splitSentences(text)).toEqual(expected);
});

test('splitting loses no text, bounds each part and keeps surrogate pairs whole', () => {
  const unit = fc.constantFrom('a'.repeat(130), '😀'.repeat(101), ' ', '.', '\n', 'é', '؟', '"');
  const property = fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), (text) => {
    fc.pre(text.trim() !== '');
    const parts = splitSentences(text);
    expect(parts.join('')).toBe(text);
    expect(parts.filter((part) => [...part].length > 240 || /^[\uDC00-\uDFFF]/.test(part))).toEqual(
      []
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
  ['working', 'Let it pass by now. '],
  ['working', 'word '],
  ['unresponsive', 'Let it pass by now. '],
] as const)('with %s speech, 4,000 characters of %j play to the end', async (mode, unit) => {
  const { clock, speech, narrator } = createFixture();
  const text = unit.repeat(4000 / unit.length);
  const onEnd = jest.fn();
  speech.setMode(mode);
  narrator.speakText(text, 0.8, { onEnd });
  await clock.advanceTimeAsync(1_500_000);
  expect(speech.sentences.map((sentence) => sentence.text).join(' ')).toBe(text.trim());
  expect(speech.sentences.some((sentence) => sentence.wasCut)).toBe(mode === 'unresponsive');
  expect(onEnd.mock.calls).toEqual([['finished']]);
});

test('a new narration stops the current one, whose own stop then has no effect', async () => {
  const { clock, speech, narrator } = createFixture();
  const onEnd = jest.fn();
  const stopFirst = narrator.speakText('First. Never spoken.', 1, { onEnd });
  narrator.speakText('Second.', 1);
  stopFirst();
  await clock.advanceTimeAsync(10_000);
  expect(speech.sentences).toMatchObject([
    { text: 'First.', wasCut: true },
    { text: 'Second.', wasCut: false },
  ]);
  expect(onEnd.mock.calls).toEqual([['stopped']]);
  expect(clock.getTimerCount()).toBe(0);
});
