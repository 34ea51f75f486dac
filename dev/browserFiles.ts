import type { FileService, PickedFile } from '@/lib/services';

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;

    function finishPicking(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    }

    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    document.body.append(input);
    input.click();
  });
}

/** Shares through a download, and picks through a file input. */
export function createBrowserFiles(): FileService {
  let downloadUrl: string | null = null;

  function deleteCachedFiles(): void {
    if (downloadUrl !== null) URL.revokeObjectURL(downloadUrl);
    downloadUrl = null;
  }

  return {
    async shareFile(fileName, text) {
      deleteCachedFiles();
      downloadUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      const link = document.createElement('a');
      link.href = downloadUrl;
      link.download = fileName;
      link.click();
    },
    pickFile,
    deleteCachedFiles,
  };
}
