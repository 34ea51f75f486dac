import { Checkbox } from 'expo-checkbox';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_TARGET_SIZE } from '@/constants/metrics';
import { spaceStrings } from '@/content/strings/space';
import { useAppearance } from '@/hooks/useAppearance';
import type { SpaceItem } from '@/lib/persistence/schemas';

const ITEM_BADGES = {
  light: { icon: 'sunny', color: 'reset' },
  order: { icon: 'albums', color: 'visualize' },
  sound: { icon: 'volume-low', color: 'breath' },
  plants: { icon: 'leaf', color: 'success' },
} as const;

const CHECKBOX_SIZE = 30;
const HIT_SLOP = (TOUCH_TARGET_SIZE - CHECKBOX_SIZE) / 2;

type SpaceItemCardProps = {
  item: SpaceItem;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
};

export function SpaceItemCard({ item, isChecked, onChange }: SpaceItemCardProps): ReactElement {
  const { palette } = useAppearance();
  const [isExpanded, setIsExpanded] = useState(false);
  const { title, action, note } = spaceStrings.items[item];

  return (
    <Panel style={styles.panel}>
      <PanelHeader
        {...ITEM_BADGES[item]}
        title={title}
        caption={action}
        trailing={
          <Checkbox
            aria-label={title}
            value={isChecked}
            onValueChange={onChange}
            color={isChecked ? palette.checkboxFill : palette.border}
            hitSlop={HIT_SLOP}
            style={styles.checkbox}
          />
        }
      />
      <Touchable
        aria-label={`${spaceStrings.note}: ${title}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[layoutStyles.tightRow, styles.noteToggle]}
      >
        <AppText variant="label" color="accent">
          {spaceStrings.note}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
      </Touchable>
      {isExpanded && <AppText style={styles.note}>{note}</AppText>}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: 0 },
  // The margin keeps the hit area inside the parent, where Android delivers touches.
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    margin: HIT_SLOP,
    borderRadius: SPACE.xs,
  },
  noteToggle: { alignSelf: 'flex-start', marginTop: -SPACE.xxs, paddingLeft: 44 },
  note: { paddingBottom: SPACE.md },
});
