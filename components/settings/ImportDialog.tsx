import type { ReactElement } from 'react';

import { showMessage } from '@/components/frame/MessageHost';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { backupStrings as strings } from '@/content/strings/backup';
import { commonStrings } from '@/content/strings/common';
import { useAppStore } from '@/hooks/useRuntime';
import { formatFullDate } from '@/lib/format';
import type { BackupRefusal, BackupResult } from '@/lib/persistence/parseBackup';
import { getProgramPosition } from '@/lib/program/programPosition';

const COUNTED_LISTS = ['sessionLogs', 'resetLogs', 'spaceChecks', 'scripts'] as const;

function describeRefusal(refusal: BackupRefusal): string {
  switch (refusal.cause) {
    case 'tooLarge':
      return strings.formatTooLarge(Math.floor(refusal.maxSizeBytes / 1e6));
    case 'invalidRecord':
      return strings.formatInvalidRecord(
        strings.recordNames[refusal.kind],
        refusal.position,
        refusal.field
      );
    default:
      return strings.refusals[refusal.cause];
  }
}

type ImportDialogProps = { result: BackupResult; onClose: () => void };

export function ImportDialog({ result, onClose }: ImportDialogProps): ReactElement {
  const importBackup = useAppStore('storage', (state) => state.importBackup);
  if (result.status === 'refused') {
    const message = `${describeRefusal(result.refusal)} ${strings.nothingChanged}`;
    return (
      <Dialog
        title={strings.refusalTitle}
        message={message}
        dismissLabel={commonStrings.close}
        onDismiss={onClose}
      />
    );
  }

  const { exportedAt, data } = result.backup;
  const { currentDay } = getProgramPosition(data.sessionLogs);
  return (
    <ConfirmDialog
      text={{
        ...strings.preview,
        message: strings.preview.formatMessage(formatFullDate(exportedAt)),
      }}
      onClose={onClose}
      onConfirm={() => {
        if (importBackup(result.backup)) showMessage('success', strings.imported);
      }}
    >
      <RowGroup>
        <ListRow
          color="accent"
          title={strings.preview.position}
          value={commonStrings.formatSessionName(currentDay)}
        />
        {COUNTED_LISTS.map((list) => (
          <ListRow
            key={list}
            color="accent"
            title={strings.preview[list]}
            value={String(data[list].length)}
          />
        ))}
      </RowGroup>
    </ConfirmDialog>
  );
}
