import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { CORNER } from '@/constants/metrics';
import type { ForegroundRole } from '@/constants/palettes';
import { useAppearance } from '@/hooks/useAppearance';
import { applyAlpha } from '@/lib/color';
import type { GridCell, GridCellState } from '@/lib/program/grid';
import { getProgramDay } from '@/lib/program/sessionContent';

/** Each week takes the hue of the phase that it introduces. */
const WEEK_COLORS: readonly ForegroundRole[] = ['breath', 'visualize', 'warmth', 'reset'];

type GridTileProps = Omit<GridCell, 'date'> & { isSwatch?: boolean };

export function GridTile({
  state,
  isToday,
  dayNumber,
  isSwatch = false,
}: GridTileProps): ReactElement {
  const { palette } = useAppearance();
  const color = dayNumber === null ? 'breath' : WEEK_COLORS[getProgramDay(dayNumber).week - 1];
  const stateStyles: Record<GridCellState, ViewStyle> = {
    done: { backgroundColor: applyAlpha(palette[color], 0.22) },
    missed: { borderWidth: 1, borderStyle: 'dashed', borderColor: palette.border },
    today: {},
    future: { backgroundColor: palette.inset },
  };

  return (
    <View
      style={[
        styles.tile,
        isSwatch && styles.swatch,
        stateStyles[state],
        isToday && { borderWidth: 2, borderColor: palette.accent },
      ]}
    >
      {state === 'done' && (
        <Icon name="checkmark" size={dayNumber === null && !isSwatch ? 20 : 12} color={color} />
      )}
      {(dayNumber !== null || state === 'missed') && (
        <AppText
          variant="label"
          color={state === 'missed' ? 'textSecondary' : 'text'}
          maxScale={isSwatch ? 0.8 : 1.15}
        >
          {dayNumber ?? '–'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: 42,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.sm,
  },
  swatch: { width: 18, height: 18, borderRadius: 5 },
});
