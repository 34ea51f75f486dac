import { BAR_INSET, OUTLINE_WIDTH, SPACE, TOUCH_TARGET_SIZE } from '@/constants/metrics';
import { DAYS_PER_WEEK } from '@/lib/localDate';
import { GRID_ROW_COUNT } from '@/lib/program/grid';

export const CELL_PADDING = 3.5;
const WEEK_ROW_WIDTH = DAYS_PER_WEEK * TOUCH_TARGET_SIZE + 2 * Math.ceil(OUTLINE_WIDTH);

type GridLayout = { columnCount: number; pageMargin: number; gridMargin: number };

/** Keeps each cell a full touch target by reducing the padding, the gutter, then the columns. */
export function getGridLayout(windowWidth: number): GridLayout {
  const availableMargin = (windowWidth - WEEK_ROW_WIDTH) / 2;
  if (availableMargin < BAR_INSET)
    return { columnCount: GRID_ROW_COUNT, pageMargin: 0, gridMargin: -CELL_PADDING };
  const gutter = availableMargin < SPACE.md + CELL_PADDING ? BAR_INSET : SPACE.md;
  return {
    columnCount: DAYS_PER_WEEK,
    pageMargin: gutter - SPACE.md,
    gridMargin: Math.min(availableMargin - gutter - SPACE.md, -CELL_PADDING),
  };
}
