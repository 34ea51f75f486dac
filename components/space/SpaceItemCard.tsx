import { Checkbox } from 'expo-checkbox';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { Touchable } from '@/components/ui/Touchable';
import { CORNER, SPACE, TOUCH_TARGET_SIZE } from '@/constants/metrics';
import { LIGHT_PALETTE } from '@/constants/palettes';
import { spaceStrings } from '@/content/strings/space';
import { useAppearance } from '@/hooks/useAppearance';
import type { SpaceItem } from '@/lib/persistence/schemas';

const ITEM_BADGES = {
  light: { icon: 'sunny', color: 'reset' },
  order: { icon: 'albums', color: 'visualize' },
  sound: { icon: 'volume-low', color: 'breath' },
  plants: { icon: 'leaf', color: 'success' },
} as const;

/** The check mark is always white, so its fill is the darker accent in both themes. */
const CHECKED_FILL = LIGHT_PALETTE.accent;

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
          <View
            style={[styles.outline, { borderColor: isChecked ? palette.accent : palette.border }]}
          >
            <Checkbox
              aria-label={title}
              value={isChecked}
              onValueChange={onChange}
              color={isChecked ? CHECKED_FILL : 'transparent'}
              style={styles.checkbox}
            />
          </View>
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
  outline: { borderWidth: 2, borderRadius: CORNER.md, overflow: 'hidden' },
  checkbox: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  noteToggle: { alignSelf: 'flex-start', marginTop: -SPACE.xxs, paddingLeft: 44 },
  note: { paddingBottom: SPACE.md },
});
