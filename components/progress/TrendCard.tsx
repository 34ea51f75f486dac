import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { progressStrings } from '@/content/strings/progress';
import type { History } from '@/hooks/useHistory';
import { computeSum } from '@/lib/math';
import { getMeanCalm, getTrendPoints, type TrendPoint } from '@/lib/program/trend';

import { TrendChart } from './TrendChart';

const strings = progressStrings.trend;

function describeTrend(points: TrendPoint[]): string {
  const dailyMinutes = points.map((point) => point.minutes).filter((minutes) => minutes > 0);
  if (dailyMinutes.length === 0) return strings.empty;
  const summary = strings.formatMinutesSummary(
    Math.round(computeSum(dailyMinutes)),
    dailyMinutes.length
  );
  const meanCalm = getMeanCalm(points);
  return meanCalm === null ? summary : `${summary} ${strings.formatCalmSummary(meanCalm)}`;
}

export function TrendCard({ logs, today }: History): ReactElement {
  const points = getTrendPoints(logs, today);
  const description = describeTrend(points);
  return (
    <Panel>
      <PanelHeader
        icon="trending-up"
        color="success"
        title={strings.title}
        caption={strings.caption}
      />
      <TrendChart points={points} label={description} />
      <AppText aria-hidden variant="label" color="textSecondary">
        {description}
      </AppText>
    </Panel>
  );
}
