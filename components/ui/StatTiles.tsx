import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useAppearance } from '@/hooks/useAppearance';

import { AppText } from './AppText';
import { IconBadge, type IconBadgeProps } from './IconBadge';
import { layoutStyles } from './layoutStyles';
import { Panel } from './Panel';

const TILE_MIN_WIDTH = 150;

export type Stat = Pick<IconBadgeProps, 'icon' | 'color'> & { value: string; label: string };

/** Small cards side by side, which stack when the text does not fit. */
export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  const { textScale } = useAppearance();
  return (
    <View style={styles.tiles}>
      {stats.map(({ icon, color, value, label }) => (
        <Panel
          key={icon}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[layoutStyles.row, styles.tile, { flexBasis: TILE_MIN_WIDTH * textScale }]}
        >
          <IconBadge icon={icon} color={color} />
          <View style={layoutStyles.fill}>
            <AppText variant="heading">{value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: { flexGrow: 1, flexShrink: 1, paddingRight: 0 },
});
