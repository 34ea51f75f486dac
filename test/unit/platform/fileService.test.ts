import { createFileService } from '@/platform/files/fileService';
import { createFakeFileLibraries } from '@/test/fakes/fakeFileLibraries';

function createService() {
  const fake = createFakeFileLibraries();
  return { fake, files: createFileService(fake.libraries) };
}

test('shareFile shares a named JSON file, and keeps only the latest one', async () => {
  const { fake, files } = createService();
  await files.shareFile('first.json', '1');
  await files.shareFile('second.json', '2');
  expect(fake.shares).toEqual([
    { uri: expect.stringMatching(/\/first\.json$/), text: '1', mimeType: 'application/json' },
    { uri: expect.stringMatching(/\/second\.json$/), text: '2', mimeType: 'application/json' },
  ]);
  expect(fake.getCachedTexts()).toEqual(['2']);
});

test('pickFile resolves to null when the user cancels', async () => {
  expect(await createService().files.pickFile()).toBeNull();
});

test('pickFile measures the cached copy, and keeps only the latest one', async () => {
  const { fake, files } = createService();
  fake.setPickedText('first');
  await files.pickFile();
  fake.setPickedText('café');
  const file = await files.pickFile();
  expect(file?.sizeBytes).toBe(5);
  expect(await file?.readText()).toBe('café');
  expect(fake.getCachedTexts()).toEqual(['café']);
});

test('deleteCachedFiles deletes exported and picked files, and accepts an empty cache', async () => {
  const { fake, files } = createService();
  fake.setPickedText('picked');
  await files.pickFile();
  await files.shareFile('backup.json', 'exported');
  expect(fake.getCachedTexts()).toHaveLength(2);
  files.deleteCachedFiles();
  expect(fake.getCachedTexts()).toEqual([]);
  expect(files.deleteCachedFiles).not.toThrow();
});
