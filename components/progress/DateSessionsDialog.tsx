import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { commonStrings } from '@/content/strings/common';
import { progressStrings } from '@/content/strings/progress';
import { formatTimeOfDay, formatWeekdayDate } from '@/lib/format';
import type { LocalDate } from '@/lib/localDate';
import type { SessionLog } from '@/lib/persistence/schemas';

const strings = progressStrings.sessions;

function describeLog({ startedAt, completed, source, calm }: SessionLog): string {
  return [
    formatTimeOfDay(new Date(startedAt)),
    completed ? strings.completed : strings.incomplete,
    commonStrings.sources[source],
    ...(calm === null ? [] : [strings.formatCalm(calm)]),
  ].join(' · ');
}

type DateSessionsDialogProps = { date: LocalDate; logs: SessionLog[]; onClose: () => void };

export function DateSessionsDialog({ date, logs, onClose }: DateSessionsDialogProps): ReactElement {
  const dateLogs = logs.filter((log) => log.localDate === date);
  return (
    <Dialog
      title={formatWeekdayDate(date)}
      message={dateLogs.length === 0 ? strings.none : undefined}
      dismissLabel={commonStrings.close}
      onDismiss={onClose}
    >
      <RowGroup>
        {dateLogs.map((log) => (
          <ListRow
            key={log.id}
            color={log.completed ? 'success' : 'textSecondary'}
            title={commonStrings.formatSessionName(log.dayNumber)}
            caption={describeLog(log)}
            value={commonStrings.formatMinutes(log.minutes)}
          />
        ))}
      </RowGroup>
    </Dialog>
  );
}
