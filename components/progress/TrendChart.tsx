import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { SPACE } from '@/constants/metrics';
import type { ForegroundRole } from '@/constants/palettes';
import { progressStrings } from '@/content/strings/progress';
import { useAppearance } from '@/hooks/useAppearance';
import { formatShortDate } from '@/lib/format';
import { MAX_CALM_RATING, type TrendPoint } from '@/lib/program/trend';

const strings = progressStrings.trend;
const CHART_HEIGHT = 126;
/** Half an axis label's height, which centres each label on its grid line. */
const PLOT_INSET = 9;
const PLOT_HEIGHT = CHART_HEIGHT - 2 * PLOT_INSET;
const GRID_FRACTIONS = [1, 0.5, 0];
const MIN_AXIS_MINUTES = 20;
const MINUTES_AXIS_STEP = 10;
const BAR_WIDTH_RATIO = 0.64;

function getY(fraction: number): number {
  return PLOT_INSET + (1 - fraction) * PLOT_HEIGHT;
}

function getCalmY(calm: number): number {
  return getY((calm - 1) / (MAX_CALM_RATING - 1));
}

function AxisLabel({
  text,
  color = 'textSecondary',
}: {
  text: string | number;
  color?: ForegroundRole;
}): ReactElement {
  return (
    <AppText variant="caption" color={color} maxScale={1.1}>
      {text}
    </AppText>
  );
}

function ValueAxis({ minimum, maximum }: { minimum: number; maximum: number }): ReactElement {
  return (
    <View style={styles.axis}>
      {GRID_FRACTIONS.map((fraction) => (
        <AxisLabel key={fraction} text={minimum + fraction * (maximum - minimum)} />
      ))}
    </View>
  );
}

export function TrendChart({
  points,
  label,
}: {
  points: TrendPoint[];
  label: string;
}): ReactElement {
  const { palette } = useAppearance();
  const peakMinutes = Math.max(MIN_AXIS_MINUTES, ...points.map((point) => point.minutes));
  const axisMinutes = Math.ceil(peakMinutes / MINUTES_AXIS_STEP) * MINUTES_AXIS_STEP;
  const getX = (column: number): string => `${((100 * column) / points.length).toFixed(2)}%`;

  return (
    <View accessible role="img" aria-label={label}>
      <View style={layoutStyles.spreadRow}>
        <AxisLabel text={strings.minutesAxis} color="accent" />
        <AxisLabel text={strings.calmAxis} color="warmth" />
      </View>
      <View style={styles.chart}>
        <ValueAxis minimum={0} maximum={axisMinutes} />
        <View style={layoutStyles.fill}>
          <Svg width="100%" height={CHART_HEIGHT}>
            {GRID_FRACTIONS.map(getY).map((y) => (
              <Line key={y} x1="0%" x2="100%" y1={y} y2={y} stroke={palette.separator} />
            ))}
            {points.map(
              ({ date, minutes }, index) =>
                minutes > 0 && (
                  <Rect
                    key={date}
                    x={getX(index + (1 - BAR_WIDTH_RATIO) / 2)}
                    y={getY(minutes / axisMinutes)}
                    width={getX(BAR_WIDTH_RATIO)}
                    height={(PLOT_HEIGHT * minutes) / axisMinutes}
                    rx={3}
                    fill={palette.accent}
                    fillOpacity={0.45}
                  />
                )
            )}
            {points.map(({ date, calm }, index) => {
              if (calm === null) return null;
              const nextCalm = points[index + 1]?.calm ?? null;
              const x = getX(index + 0.5);
              return (
                <Fragment key={date}>
                  {nextCalm !== null && (
                    <Line
                      x1={x}
                      y1={getCalmY(calm)}
                      x2={getX(index + 1.5)}
                      y2={getCalmY(nextCalm)}
                      stroke={palette.warmth}
                      strokeWidth={2}
                    />
                  )}
                  <Circle cx={x} cy={getCalmY(calm)} r={2.75} fill={palette.warmth} />
                </Fragment>
              );
            })}
          </Svg>
          <View style={layoutStyles.spreadRow}>
            <AxisLabel text={formatShortDate(points[0].date)} />
            <AxisLabel text={strings.today} />
          </View>
        </View>
        <ValueAxis minimum={1} maximum={MAX_CALM_RATING} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACE.xs },
  axis: { height: CHART_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
});
