import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Panel } from './Panel';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader';

type BulletPanelProps = PanelHeaderProps & { items: readonly string[] };

export function BulletPanel({ items, ...headerProps }: BulletPanelProps): ReactElement {
  return (
    <Panel>
      <PanelHeader {...headerProps} />
      <View role="list" style={layoutStyles.stack}>
        {items.map((item) => (
          <View key={item} role="listitem" style={styles.item}>
            <AppText aria-hidden color={headerProps.color}>
              •
            </AppText>
            <AppText style={layoutStyles.fill}>{item}</AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ item: { flexDirection: 'row', gap: SPACE.xs } });
