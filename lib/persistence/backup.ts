import { getLocalDate } from '@/lib/localDate';
import { getProgramPosition } from '@/lib/program/programPosition';

import { FORMAT_VERSION } from './schemas';
import type { DataChange, StoredData } from './snapshot';

export const BACKUP_APP_ID = 'evenswell';

export type BackupData = Omit<StoredData, 'checkpoint'>;
export type Backup = {
  app: typeof BACKUP_APP_ID;
  formatVersion: typeof FORMAT_VERSION;
  /** An ISO 8601 timestamp. */
  exportedAt: string;
  data: BackupData;
};

/** Leaves out the checkpoint and the paired sensor's id, which are valid on one device only. */
export function createBackup(data: BackupData, exportDate: Date): Backup {
  const { profile, settings, sessionLogs, resetLogs, spaceChecks, scripts } = data;
  return {
    app: BACKUP_APP_ID,
    formatVersion: FORMAT_VERSION,
    exportedAt: exportDate.toISOString(),
    data: {
      profile,
      settings: { ...settings, pairedSensorId: null },
      sessionLogs,
      resetLogs,
      spaceChecks,
      scripts,
    },
  };
}

export function serializeBackup(backup: Backup): string {
  return `${JSON.stringify(backup, null, 2)}\n`;
}

export function getBackupFileName(backup: Backup): string {
  return `${BACKUP_APP_ID}-backup-${getLocalDate(new Date(backup.exportedAt))}.json`;
}

/** Replaces everything except this device's paired sensor, and discards the checkpoint. */
export function createImportChange({ data }: Backup, current: StoredData): DataChange {
  return {
    profile: data.profile && { ...data.profile, ...getProgramPosition(data.sessionLogs) },
    settings: { ...data.settings, pairedSensorId: current.settings.pairedSensorId },
    checkpoint: null,
    sessionLogs: { replaceAll: data.sessionLogs },
    resetLogs: { replaceAll: data.resetLogs },
    spaceChecks: { replaceAll: data.spaceChecks },
    scripts: { replaceAll: data.scripts },
  };
}
