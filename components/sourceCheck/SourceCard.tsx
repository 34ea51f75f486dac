import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Panel } from '@/components/ui/Panel';
import { StatusChip, type StatusChipProps } from '@/components/ui/StatusChip';
import { Touchable } from '@/components/ui/Touchable';
import { SOURCE_BADGES } from '@/constants/icons';
import { SPACE } from '@/constants/metrics';
import { heartStrings } from '@/content/strings/heart';
import { sourceCheckStrings as strings } from '@/content/strings/sourceCheck';
import { useAppStore } from '@/hooks/useRuntime';
import type { SourceKind } from '@/lib/sourceKind';
import { isSourceReady, type HeartState } from '@/store/heartStore';

import { SourceDetail } from './SourceDetail';

function getSourceStatus(state: HeartState, kind: SourceKind): StatusChipProps {
  const availability = state.availability[kind];
  if (availability === null) return { label: heartStrings.checking, color: 'textSecondary' };
  const label = heartStrings.availability[availability];
  if (availability === 'notPermitted') return { label, color: 'warning' };
  if (availability !== 'available') return { label, color: 'textSecondary' };
  if (state.source !== kind || kind === 'simulated') return { label, color: 'success' };
  return isSourceReady(state)
    ? { label: strings.ready, color: 'success' }
    : { label: strings.signal[state.signal], color: 'textSecondary' };
}

type SourceCardProps = { kind: SourceKind; isSelected: boolean; onSelect: () => void };

export function SourceCard({ kind, isSelected, onSelect }: SourceCardProps): ReactElement {
  const status = useAppStore(
    'heart',
    useShallow((state) => getSourceStatus(state, kind))
  );
  const { title, caption } = strings.sources[kind];

  return (
    <Panel testID={`source-${kind}`} outline={isSelected ? 'accent' : undefined}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={onSelect}
        style={[layoutStyles.row, styles.header]}
      >
        <IconBadge {...SOURCE_BADGES[kind]} />
        <View style={layoutStyles.fill}>
          <View style={[layoutStyles.spreadRow, styles.titleRow]}>
            <AppText variant="heading">{title}</AppText>
            <StatusChip {...status} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
      </Touchable>
      <SourceDetail kind={kind} isSelected={isSelected} />
      {kind === 'watch' && isSelected && (
        <AppText variant="caption" color="textSecondary">
          {strings.watchSyncNote}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Extends the touch target over the card's padding.
  header: { margin: -SPACE.md, padding: SPACE.md },
  titleRow: { flexWrap: 'wrap', gap: SPACE.xxs },
});
