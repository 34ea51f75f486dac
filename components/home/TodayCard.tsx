import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { PillButton } from '@/components/ui/PillButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { PHASE_ICONS } from '@/constants/icons';
import { commonStrings } from '@/content/strings/common';
import { homeStrings } from '@/content/strings/home';
import { useAppearance } from '@/hooks/useAppearance';
import { useHistory, type History } from '@/hooks/useHistory';
import { getMaintenanceWeeks, WEEKLY_SESSION_TARGET } from '@/lib/program/maintenanceWeeks';
import { getProgramPosition } from '@/lib/program/programPosition';
import { PROGRAM_DAY_COUNT } from '@/lib/program/programTypes';
import { getProgramDay, getSessionContent } from '@/lib/program/sessionContent';

import { ProgressRing, type ProgressRingProps } from './ProgressRing';

type Overview = { overline: string; ring: ProgressRingProps };

function getProgramOverview(dayNumber: number): Overview {
  const { week, weekName } = getProgramDay(dayNumber);
  const doneCount = dayNumber - 1;
  return {
    overline: homeStrings.formatWeek(week, weekName),
    ring: {
      fraction: doneCount / PROGRAM_DAY_COUNT,
      value: String(doneCount),
      caption: homeStrings.formatRingTotal(PROGRAM_DAY_COUNT),
      label: homeStrings.formatDaysDone(doneCount, PROGRAM_DAY_COUNT),
    },
  };
}

function getMaintenanceOverview({ logs, today }: History): Overview {
  const weeks = getMaintenanceWeeks(logs, today);
  const { sessionCount, isKept } = weeks[weeks.length - 1];
  return {
    overline: isKept
      ? homeStrings.weekKept
      : homeStrings.formatMaintenanceCaption(WEEKLY_SESSION_TARGET),
    ring: {
      fraction: sessionCount / WEEKLY_SESSION_TARGET,
      value: `${sessionCount}/${WEEKLY_SESSION_TARGET}`,
      caption: homeStrings.ringWeek,
      label: homeStrings.formatSessionsThisWeek(sessionCount, WEEKLY_SESSION_TARGET),
    },
  };
}

export function openSourceCheck(): void {
  router.navigate('/source-check');
}

export function TodayCard({ canStart }: { canStart: boolean }): ReactElement {
  const { isNarrow } = useAppearance();
  const history = useHistory();
  const { currentDay } = getProgramPosition(history.logs);
  const content = getSessionContent(currentDay, history.logs);
  const { overline, ring } =
    currentDay === null ? getMaintenanceOverview(history) : getProgramOverview(currentDay);
  const hasPractisedToday = history.logs.some(
    (log) => log.completed && log.localDate === history.today
  );

  return (
    <Panel>
      <View style={layoutStyles.spreadRow}>
        <View style={layoutStyles.fill}>
          <AppText variant="caption" color="textSecondary">
            {overline}
          </AppText>
          <AppText
            variant={currentDay === null ? 'title' : 'display'}
            maxScale={isNarrow ? 0.98 : 1.2}
            role="heading"
            aria-level={2}
          >
            {commonStrings.formatSessionName(currentDay)}
          </AppText>
          <AppText color="textSecondary">{content.title}</AppText>
        </View>
        <ProgressRing {...ring} />
      </View>
      <RowGroup>
        {content.phases.map(({ kind, seconds }) => (
          <ListRow
            key={kind}
            icon={PHASE_ICONS[kind]}
            color={kind}
            title={commonStrings.phases[kind]}
            value={homeStrings.formatPhaseMinutes(Math.round(seconds / 30) / 2)}
          />
        ))}
      </RowGroup>
      {hasPractisedToday && (
        <View style={[layoutStyles.row, styles.note]}>
          <Icon name="checkmark-circle" color="success" />
          <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
            {homeStrings.practisedToday}
          </AppText>
        </View>
      )}
      {canStart && (
        <PillButton
          variant="primary"
          icon="play"
          label={homeStrings.formatStart(content.targetMinutes)}
          onPress={openSourceCheck}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 13 } });
