import type { FileService, PickedFile } from '@/lib/services';

type FileOperation = keyof FileService | 'readText';

/** A `FileService` whose picker is cancelled until `setPickedFile` gives it a file. */
export function createFakeFiles() {
  const sharedFiles: { fileName: string; text: string }[] = [];
  const calls: FileOperation[] = [];
  const failingOperations = new Set<FileOperation>();
  let pickedFile: PickedFile | null = null;

  function recordCall(operation: FileOperation) {
    calls.push(operation);
    if (failingOperations.has(operation)) throw new Error(`injected ${operation} failure`);
  }

  const files: FileService = {
    async shareFile(fileName, text) {
      recordCall('shareFile');
      sharedFiles.push({ fileName, text });
    },
    async pickFile() {
      recordCall('pickFile');
      return pickedFile;
    },
    deleteCachedFiles: () => recordCall('deleteCachedFiles'),
  };

  function createPickedFile(text: string, sizeBytes = new TextEncoder().encode(text).length) {
    return {
      sizeBytes,
      async readText() {
        recordCall('readText');
        return text;
      },
    };
  }

  return {
    ...files,
    sharedFiles,
    calls,
    /** A null `text` makes the user cancel. */
    setPickedFile(text: string | null, sizeBytes?: number) {
      pickedFile = text === null ? null : createPickedFile(text, sizeBytes);
    },
    failOperation: (operation: FileOperation) => void failingOperations.add(operation),
    clearFailures: () => failingOperations.clear(),
  };
}
