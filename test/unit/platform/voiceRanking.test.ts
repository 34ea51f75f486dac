import { rankVoices } from '@/platform/speech/voiceRanking';
import { createVoice } from '@/test/fakes/fakeExpoSpeech';

test.each([
  ['en-us-x-sfg-network', 'en-US'],
  ['com.apple.speech.synthesis.voice.Bells', 'en-US'],
  ['com.apple.eloquence.en-GB.Grandpa', 'en-GB'],
  ['com.apple.voice.enhanced.fr-FR.Thomas', 'fr-FR'],
])('excludes %s', (identifier, language) => {
  expect(rankVoices([createVoice(identifier, language, 'Enhanced')], language)).toEqual([]);
});

test('ranks by quality, then the device accent, then US English', () => {
  const expected = [
    createVoice('com.apple.voice.premium.en-US.Zoe'),
    createVoice('com.apple.voice.enhanced.en-AU.Karen', 'en-AU', 'Enhanced'),
    createVoice('com.apple.voice.compact.en-GB.Daniel', 'en-GB'),
    createVoice('com.apple.voice.compact.en-US.Samantha'),
    createVoice('com.apple.voice.super-compact.en-US.Samantha'),
    createVoice('com.apple.voice.compact.en-AU.Karen', 'en-AU'),
  ];
  expect(rankVoices([...expected].reverse(), 'en-GB')).toEqual(
    expected.map((voice) => voice.identifier)
  );
});

test('prefers a voice marked local to the alias for the language default', () => {
  const voices = [createVoice('en-US-language'), createVoice('en-us-x-tpf-local')];
  expect(rankVoices(voices, 'de-DE')[0]).toBe('en-us-x-tpf-local');
});
