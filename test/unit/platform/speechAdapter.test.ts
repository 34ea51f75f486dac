import { createSpeechAdapter } from '@/platform/speech/speechAdapter';
import { createFakeClock, flushMicrotasks } from '@/test/fakes/fakeClock';
import { createFakeExpoSpeech, createVoice } from '@/test/fakes/fakeExpoSpeech';

const BEST_VOICE = createVoice('en-us-x-iob-local', 'en-US', 'Enhanced');
const OTHER_VOICE = createVoice('en-gb-x-gba-local', 'en-GB');
const NETWORK_VOICE = createVoice('en-us-x-iob-network', 'en-US', 'Enhanced');

function createFixture(voices = [NETWORK_VOICE, OTHER_VOICE, BEST_VOICE]) {
  const clock = createFakeClock();
  const engine = createFakeExpoSpeech(voices);
  return { clock, engine, speech: createSpeechAdapter(engine.library, clock, 'en-US') };
}

afterEach(() => jest.restoreAllMocks());

test('starts the engine at creation without speaking', () => {
  expect(createFixture().engine.state).toMatchObject({ listCount: 1, queue: [] });
});

test('speaks with the best voice and resolves when the sentence ends', async () => {
  const { engine, speech } = createFixture();
  engine.startEngine();
  await flushMicrotasks();
  const onEnd = jest.fn();
  speech.speakSentence('Breathe in.', 0.8).then(onEnd);
  await flushMicrotasks();
  expect(engine.state).toMatchObject({
    listCount: 1,
    queue: [{ text: 'Breathe in.', voice: BEST_VOICE.identifier, language: 'en', rate: 0.8 }],
  });
  expect(onEnd).not.toHaveBeenCalled();

  engine.finishUtterance();
  await flushMicrotasks();
  expect(onEnd).toHaveBeenCalled();
});

test('stop cancels a sentence that waits for the voice list, and not a later one', async () => {
  const { engine, speech } = createFixture();
  const cancelled = speech.speakSentence('Cancelled.', 1);
  speech.stopSpeaking();
  await cancelled;
  speech.speakSentence('Later.', 1);
  engine.startEngine();
  await flushMicrotasks();
  expect(engine.state.queue).toMatchObject([{ text: 'Later.' }]);
});

test('stop resolves queued sentences for which the engine sends no event', async () => {
  const { engine, speech } = createFixture();
  engine.startEngine();
  const sentences = [speech.speakSentence('One.', 1), speech.speakSentence('Two.', 1)];
  await flushMicrotasks();
  speech.stopSpeaking();
  await Promise.all(sentences);
  expect(engine.state.queue).toEqual([]);
});

test('rejects instead of using a network voice, and recovers once a voice is installed', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { engine, speech } = createFixture([NETWORK_VOICE]);
  engine.startEngine();
  await expect(speech.speakSentence('Private.', 1)).rejects.toThrow('No on-device English voice');

  engine.state.voices = [OTHER_VOICE];
  speech.speakSentence('Again.', 1);
  await flushMicrotasks();
  expect(engine.state.queue).toMatchObject([{ text: 'Again.', voice: OTHER_VOICE.identifier }]);
});

test('rejects on an engine error and uses the next voice afterwards', async () => {
  const { engine, speech } = createFixture();
  engine.startEngine();
  const failed = speech.speakSentence('One.', 1);
  await flushMicrotasks();
  engine.failUtterance();
  await expect(failed).rejects.toThrow(BEST_VOICE.identifier);

  speech.speakSentence('Two.', 1);
  await flushMicrotasks();
  expect(engine.state.queue).toMatchObject([{ voice: OTHER_VOICE.identifier }]);
});

test('does not use a voice that was deleted while speech was idle', async () => {
  const { clock, engine, speech } = createFixture();
  engine.startEngine();
  await clock.advanceTimeAsync(120_000);
  engine.state.voices = [OTHER_VOICE];
  speech.speakSentence('One.', 1);
  await flushMicrotasks();
  expect(engine.state.queue).toMatchObject([{ voice: OTHER_VOICE.identifier }]);
});
