import type { getDocumentAsync } from 'expo-document-picker';
import type { Directory, File } from 'expo-file-system';
import type { shareAsync } from 'expo-sharing';

import type { FileService } from '@/lib/services';

type CacheDirectory = Pick<Directory, 'uri' | 'exists' | 'create' | 'delete'>;

export type FileLibraries = {
  File: new (...uris: string[]) => Pick<File, 'uri' | 'size' | 'write' | 'text'>;
  Directory: new (...uris: string[]) => CacheDirectory;
  Paths: { cache: Pick<Directory, 'uri'> };
  shareAsync: typeof shareAsync;
  getDocumentAsync: typeof getDocumentAsync;
};

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-document-picker copies picked files here on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export function createFileService(libraries: FileLibraries): FileService {
  function getCacheDirectory(name: string): CacheDirectory {
    return new libraries.Directory(libraries.Paths.cache.uri, name);
  }

  function deleteCacheDirectory(name: string): void {
    const directory = getCacheDirectory(name);
    if (directory.exists) directory.delete();
  }

  return {
    async shareFile(fileName, text) {
      // The receiving app may read the file after `shareAsync` resolves, so each export deletes
      // the previous file rather than its own.
      deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
      const directory = getCacheDirectory(EXPORT_DIRECTORY_NAME);
      directory.create();
      const file = new libraries.File(directory.uri, fileName);
      file.write(text);
      await libraries.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    },

    async pickFile() {
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
      // No type filter: a provider may label a JSON file as plain text or as binary data.
      const result = await libraries.getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      if (result.canceled) return null;
      // The size is that of the copy, since an Android provider need not report one.
      const file = new libraries.File(result.assets[0].uri);
      return { sizeBytes: file.size, readText: () => file.text() };
    },

    deleteCachedFiles() {
      deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
      deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    },
  };
}
