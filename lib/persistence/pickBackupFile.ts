import { logFailure } from '@/lib/logger';
import type { FileService } from '@/lib/services';

import { parseBackup, refuseBackup } from './parseBackup';
import type { BackupResult } from './parseBackup';

export const MAX_BACKUP_SIZE_BYTES = 20_000_000;

export type PickBackupResult = { status: 'cancelled' } | BackupResult;

/** Never rejects. A file over the size limit is not read. */
export async function pickBackupFile(files: FileService): Promise<PickBackupResult> {
  try {
    const file = await files.pickFile();
    if (file === null) return { status: 'cancelled' };
    const { sizeBytes } = file;
    if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      return refuseBackup({ cause: 'tooLarge', sizeBytes, maxSizeBytes: MAX_BACKUP_SIZE_BYTES });
    }
    return parseBackup(await file.readText());
  } catch (error) {
    logFailure('pickBackupFile', error);
    return refuseBackup({ cause: 'unreadable' });
  }
}
