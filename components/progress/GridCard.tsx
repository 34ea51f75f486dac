import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyBox } from '@/components/ui/EmptyBox';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/content/strings/common';
import { progressStrings } from '@/content/strings/progress';
import type { History } from '@/hooks/useHistory';
import { formatWeekdayDate } from '@/lib/format';
import type { LocalDate } from '@/lib/localDate';
import { getGridCells, GRID_CELL_STATES, type GridCell } from '@/lib/program/grid';
import { getProgramPosition } from '@/lib/program/programPosition';

import { DateSessionsDialog } from './DateSessionsDialog';
import { CELL_PADDING, getGridLayout } from './gridLayout';
import { GridTile } from './GridTile';

const strings = progressStrings.grid;

function describeCell({ date, dayNumber }: GridCell, stateLabel: string): string {
  const description = `${formatWeekdayDate(date)}, ${stateLabel}`;
  return dayNumber === null
    ? description
    : `${description}, ${commonStrings.formatSessionName(dayNumber)}`;
}

export function GridCard({ logs, today }: History): ReactElement {
  const [openDate, setOpenDate] = useState<LocalDate | null>(null);
  const { columnCount, gridMargin } = getGridLayout(useWindowDimensions().width);
  const cells = getGridCells(logs, today);
  const { currentDay } = getProgramPosition(logs);
  const isMaintenance = currentDay === null;
  const stateLabels = isMaintenance
    ? { ...strings.states, missed: strings.restDay }
    : strings.states;
  const doneCount = isMaintenance
    ? cells.filter((cell) => cell.state === 'done').length
    : currentDay - 1;

  return (
    <Panel>
      <PanelHeader
        icon="grid"
        color="accent"
        title={isMaintenance ? strings.maintenanceTitle : strings.title}
        caption={strings.formatDoneCount(doneCount)}
      />
      <View testID="progress-grid" style={[styles.grid, { marginHorizontal: gridMargin }]}>
        {cells.map((cell) => (
          <Touchable
            key={cell.date}
            aria-label={describeCell(cell, stateLabels[cell.state])}
            onPress={() => setOpenDate(cell.date)}
            style={[styles.cell, { flexBasis: `${99 / columnCount}%` }]}
          >
            <GridTile {...cell} />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={[layoutStyles.wrapRow, styles.legend]}>
        {GRID_CELL_STATES.map((state) => (
          <View key={state} style={layoutStyles.tightRow}>
            <GridTile isSwatch state={state} isToday={state === 'today'} dayNumber={null} />
            <AppText variant="caption" color="textSecondary">
              {stateLabels[state]}
            </AppText>
          </View>
        ))}
      </View>
      {logs.length === 0 && (
        <EmptyBox
          icon="sparkles-outline"
          message={strings.empty}
          action={{ label: strings.start, onPress: () => router.navigate('/') }}
        />
      )}
      {openDate !== null && (
        <DateSessionsDialog date={openDate} logs={logs} onClose={() => setOpenDate(null)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: 0, padding: CELL_PADDING },
  legend: { justifyContent: 'space-between' },
});
