import type { FileLibraries } from '@/platform/files/fileService';

const CACHE_URI = 'file:///cache';

/** An in-memory cache directory, share sheet and document picker. */
export function createFakeFileLibraries() {
  const textsByUri = new Map<string, string>();
  const directoryUris = new Set([CACHE_URI]);
  const shares: { uri: string; text: string; mimeType?: string }[] = [];
  let pickedText: string | null = null;

  function readText(uri: string) {
    const text = textsByUri.get(uri);
    if (text === undefined) throw new Error(`file "${uri}" does not exist`);
    return text;
  }

  class Entry {
    uri: string;

    constructor(...uris: string[]) {
      this.uri = uris.join('/');
    }
  }

  class File extends Entry {
    get size() {
      return new TextEncoder().encode(textsByUri.get(this.uri)).length;
    }

    write(content: string | Uint8Array) {
      const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
      if (!directoryUris.has(parentUri)) throw new Error(`directory "${parentUri}" does not exist`);
      textsByUri.set(this.uri, String(content));
    }

    async text() {
      return readText(this.uri);
    }
  }

  class Directory extends Entry {
    get exists() {
      return directoryUris.has(this.uri);
    }

    create() {
      if (this.exists) throw new Error(`directory "${this.uri}" already exists`);
      directoryUris.add(this.uri);
    }

    delete() {
      if (!directoryUris.delete(this.uri))
        throw new Error(`directory "${this.uri}" does not exist`);
      for (const uri of textsByUri.keys()) {
        if (uri.startsWith(`${this.uri}/`)) textsByUri.delete(uri);
      }
    }
  }

  const libraries: FileLibraries = {
    File,
    Directory,
    Paths: { cache: { uri: CACHE_URI } },
    async shareAsync(uri, options) {
      shares.push({ uri, text: readText(uri), mimeType: options?.mimeType });
    },
    async getDocumentAsync() {
      if (pickedText === null) return { canceled: true, assets: null };
      const directoryUri = `${CACHE_URI}/DocumentPicker`;
      const uri = `${directoryUri}/${textsByUri.size}.json`;
      directoryUris.add(directoryUri);
      textsByUri.set(uri, pickedText);
      return { canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] };
    },
  };

  return {
    libraries,
    shares,
    getCachedTexts: () => [...textsByUri.values()],
    setPickedText(text: string) {
      pickedText = text;
    },
  };
}
