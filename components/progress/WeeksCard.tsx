import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { progressStrings } from '@/content/strings/progress';
import type { History } from '@/hooks/useHistory';
import { formatShortDate } from '@/lib/format';
import { getMaintenanceWeeks, WEEKLY_SESSION_TARGET } from '@/lib/program/maintenanceWeeks';

const strings = progressStrings.weeks;
const VISIBLE_WEEK_COUNT = 6;

export function WeeksCard({ logs, today }: History): ReactElement {
  const weeks = getMaintenanceWeeks(logs, today).slice(-VISIBLE_WEEK_COUNT).reverse();
  return (
    <Panel>
      <PanelHeader
        icon="calendar"
        color="breath"
        title={strings.title}
        caption={strings.formatCaption(WEEKLY_SESSION_TARGET)}
      />
      <RowGroup>
        {weeks.map(({ startDate, sessionCount, isKept }, index) => (
          <ListRow
            key={startDate}
            icon={isKept ? 'checkmark-circle' : 'ellipse-outline'}
            color={isKept ? 'success' : 'textSecondary'}
            title={
              index === 0 ? strings.thisWeek : strings.formatWeekOf(formatShortDate(startDate))
            }
            value={strings.formatTally(sessionCount, WEEKLY_SESSION_TARGET)}
          />
        ))}
      </RowGroup>
    </Panel>
  );
}
