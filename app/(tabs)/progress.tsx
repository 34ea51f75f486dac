import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { TabHeaderBar } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { CalmCard } from '@/components/progress/CalmCard';
import { GridCard } from '@/components/progress/GridCard';
import { getGridLayout } from '@/components/progress/gridLayout';
import { StreakTiles } from '@/components/progress/StreakTiles';
import { TrendCard } from '@/components/progress/TrendCard';
import { WeeksCard } from '@/components/progress/WeeksCard';
import { SPACE } from '@/constants/metrics';
import { commonStrings } from '@/content/strings/common';
import { useHistory } from '@/hooks/useHistory';
import { getProgramPosition } from '@/lib/program/programPosition';

export default memo(function ProgressScreen(): ReactElement {
  const history = useHistory();
  const { pageMargin } = getGridLayout(useWindowDimensions().width);
  return (
    <Page hasBottomBar header={<TabHeaderBar title={commonStrings.tabs.progress} />}>
      <View style={{ gap: SPACE.sm, marginHorizontal: pageMargin }}>
        <StreakTiles {...history} />
        <GridCard {...history} />
        {getProgramPosition(history.logs).mode === 'maintenance' && <WeeksCard {...history} />}
        <TrendCard {...history} />
        <CalmCard logs={history.logs} />
      </View>
    </Page>
  );
});
