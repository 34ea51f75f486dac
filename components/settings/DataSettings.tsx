import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { showMessage } from '@/components/frame/MessageHost';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { backupStrings } from '@/content/strings/backup';
import { settingsStrings } from '@/content/strings/settings';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useRuntime } from '@/hooks/useRuntime';
import type { BackupResult } from '@/lib/persistence/parseBackup';

import { ImportDialog } from './ImportDialog';

const strings = settingsStrings.data;

export function DataSettings(): ReactElement {
  const { storage } = useRuntime().stores;
  const [pickedResult, setPickedResult] = useState<BackupResult | null>(null);
  const runTask = useExclusiveTask();

  async function shareBackup(): Promise<void> {
    const isShared = await storage.getState().exportBackup();
    if (!isShared) showMessage('warning', backupStrings.exportFailed);
  }

  async function pickBackup(): Promise<void> {
    const result = await storage.getState().pickBackup();
    if (result.status !== 'cancelled') setPickedResult(result);
  }

  return (
    <Panel>
      <PanelHeader
        icon="lock-closed"
        color="success"
        title={strings.title}
        caption={strings.caption}
      />
      <RowGroup>
        <ListRow
          {...backupStrings.export}
          icon="share-outline"
          color="success"
          onPress={() => runTask(shareBackup)}
        />
        <ListRow
          {...backupStrings.import}
          icon="download-outline"
          color="success"
          onPress={() => runTask(pickBackup)}
        />
        <ListRow
          {...strings.privacy}
          icon="shield-checkmark-outline"
          color="success"
          onPress={() => router.navigate('/privacy')}
        />
      </RowGroup>
      {pickedResult && <ImportDialog result={pickedResult} onClose={() => setPickedResult(null)} />}
    </Panel>
  );
}
