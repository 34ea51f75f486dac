import { createWakeLockAdapter, type KeepAwakeLibrary } from '@/platform/wakeLock/wakeLockAdapter';
import { flushMicrotasks } from '@/test/fakes/fakeClock';

/** Behaves as the library does in a browser, its strictest platform. */
function createFixture({ isAllowed = true } = {}) {
  const activeTags = new Set<string | undefined>();
  const library: KeepAwakeLibrary = {
    async activateKeepAwakeAsync(tag) {
      await Promise.resolve();
      if (!isAllowed) throw new Error('denied');
      activeTags.add(tag);
    },
    async deactivateKeepAwake(tag) {
      if (!activeTags.delete(tag)) throw new Error(`Tag ${tag} has not activated yet`);
    },
  };
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  return { activeTags, warn, wakeLock: createWakeLockAdapter(library) };
}

afterEach(() => jest.restoreAllMocks());

test('keeps the screen on until every holder has released', async () => {
  const { activeTags, wakeLock, warn } = createFixture();
  const releaseFirst = wakeLock.acquireWakeLock();
  const releaseSecond = wakeLock.acquireWakeLock();
  await flushMicrotasks();
  releaseFirst();
  releaseFirst();
  expect(activeTags.size).toBe(1);
  releaseSecond();
  await flushMicrotasks();
  expect(activeTags.size).toBe(0);
  expect(warn).not.toHaveBeenCalled();
});

test('honours a release that precedes the activation', async () => {
  const { activeTags, wakeLock, warn } = createFixture();
  wakeLock.acquireWakeLock()();
  await flushMicrotasks();
  expect(activeTags.size).toBe(0);
  expect(warn).not.toHaveBeenCalled();
});

test('logs a refused lock and does not deactivate it', async () => {
  const { wakeLock, warn } = createFixture({ isAllowed: false });
  wakeLock.acquireWakeLock()();
  await flushMicrotasks();
  expect(warn.mock.calls).toEqual([['wakeLock.activate failed: denied']]);
});
