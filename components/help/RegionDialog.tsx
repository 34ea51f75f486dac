import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { commonStrings } from '@/content/strings/common';
import { helpStrings } from '@/content/strings/help';
import { useAppStore } from '@/hooks/useRuntime';
import { CRISIS_REGIONS } from '@/lib/crisisRegion';

const REGION_OPTIONS = [{ id: null, name: helpStrings.crisis.deviceRegion }, ...CRISIS_REGIONS];

export function RegionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const chosenId = useAppStore('settings', (state) => state.settings.crisisRegion);
  const updateSettings = useAppStore('settings', (state) => state.updateSettings);

  return (
    <Dialog
      title={helpStrings.crisis.regionTitle}
      dismissLabel={commonStrings.close}
      onDismiss={onClose}
    >
      <View role="radiogroup" aria-label={helpStrings.crisis.regionTitle}>
        <RowGroup>
          {REGION_OPTIONS.map(({ id, name }) => (
            <ListRow
              key={name}
              role="radio"
              aria-checked={id === chosenId}
              title={name}
              color="accent"
              trailing={
                <Icon
                  name={id === chosenId ? 'radio-button-on' : 'radio-button-off'}
                  color="accent"
                />
              }
              onPress={() => {
                updateSettings({ crisisRegion: id });
                onClose();
              }}
            />
          ))}
        </RowGroup>
      </View>
    </Dialog>
  );
}
