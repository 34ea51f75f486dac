import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';

type GroupedRowProps = {
  isFirst: boolean;
  isLast: boolean;
  /** The group is on the page itself, outside any card. */
  isStandalone?: boolean;
  children: ReactNode;
};

/** One row's share of a joined group. A virtualised list uses it directly. */
export function GroupedRow({
  isFirst,
  isLast,
  isStandalone,
  children,
}: GroupedRowProps): ReactElement {
  const { palette } = useAppearance();
  return (
    <View
      style={[
        styles.row,
        {
          backgroundColor: isStandalone ? palette.card : palette.inset,
          borderColor: palette.separator,
        },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderTopWidth: StyleSheet.hairlineWidth },
  first: { borderTopWidth: 0, borderTopLeftRadius: CORNER.sm, borderTopRightRadius: CORNER.sm },
  last: { borderBottomLeftRadius: CORNER.sm, borderBottomRightRadius: CORNER.sm },
});
