import { createRepository } from '@/lib/persistence/repository';
import { createMmkvStorage } from '@/platform/storage/mmkvStorage';
import { createFakeMmkv } from '@/test/fakes/fakeMmkv';
import { captureWarnings, createHistory } from '@/test/unit/persistence/harness';

captureWarnings();

const [script] = createHistory().data.scripts;

test('each copy has its own file, and an erase leaves no script text in either', () => {
  const mmkv = createFakeMmkv();
  const findScriptText = () => mmkv.getFileContents().map((text) => text.includes(script.body));
  const repository = createRepository(createMmkvStorage(mmkv.library));
  repository.saveChange({ scripts: { put: script } });
  expect(createRepository(createMmkvStorage(mmkv.library)).getData().scripts).toEqual([script]);

  repository.saveChange({ scripts: { removeId: script.id } });
  expect(findScriptText()).toEqual([true, true]);
  repository.eraseData();
  expect(findScriptText()).toEqual([false, false]);
});

test('a dropped write that the library reports as successful fails a save and an erase', () => {
  const mmkv = createFakeMmkv();
  const repository = createRepository(createMmkvStorage(mmkv.library));
  repository.saveChange({ scripts: { put: script } });
  mmkv.faults.writesDropped = true;
  expect(() => repository.saveChange({ scripts: { removeId: script.id } })).toThrow('not verified');
  expect(() => repository.eraseData()).toThrow('not verified');
  expect(repository.getData().scripts).toEqual([script]);
});

test.each(['bindingsMissing', 'instanceMissing'] as const)(
  '%s is unreadable rather than empty, and a retry recovers',
  (fault) => {
    const mmkv = createFakeMmkv();
    createRepository(createMmkvStorage(mmkv.library)).saveChange({ scripts: { put: script } });
    mmkv.faults[fault] = true;
    const repository = createRepository(createMmkvStorage(mmkv.library));
    expect(repository.getLoadReport().status).toBe('unreadable');
    mmkv.faults[fault] = false;
    repository.loadData();
    expect(repository.getData().scripts).toEqual([script]);
  }
);
