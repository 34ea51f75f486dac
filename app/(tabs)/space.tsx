import { memo, type ReactElement } from 'react';

import { TabHeaderBar } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { SpaceItemCard } from '@/components/space/SpaceItemCard';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { ProgressTrack } from '@/components/ui/ProgressTrack';
import { commonStrings } from '@/content/strings/common';
import { spaceStrings } from '@/content/strings/space';
import { useAppStore } from '@/hooks/useRuntime';
import { formatWeekdayDate } from '@/lib/format';
import { SPACE_ITEMS, type SpaceCheck } from '@/lib/persistence/schemas';

export default memo(function SpaceScreen(): ReactElement {
  const today = useAppStore('calendar', (state) => state.today);
  const check = useAppStore('space', (state): SpaceCheck | undefined => state.checksByDate[today]);
  const setSpaceItem = useAppStore('space', (state) => state.setSpaceItem);
  const checkedItems = SPACE_ITEMS.filter((item) => check?.[item]);
  const caption = spaceStrings.formatCaption(
    formatWeekdayDate(today),
    checkedItems.length,
    SPACE_ITEMS.length
  );

  return (
    <Page hasBottomBar header={<TabHeaderBar title={commonStrings.tabs.space} />}>
      <Panel>
        <PanelHeader icon="home" color="accent" title={spaceStrings.title} caption={caption} />
        <ProgressTrack
          fraction={checkedItems.length / SPACE_ITEMS.length}
          color="accent"
          height={6}
        />
      </Panel>
      {SPACE_ITEMS.map((item) => (
        <SpaceItemCard
          key={item}
          item={item}
          isChecked={checkedItems.includes(item)}
          onChange={(isChecked) => setSpaceItem(today, item, isChecked)}
        />
      ))}
    </Page>
  );
});
