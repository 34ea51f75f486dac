import type { ReactElement } from 'react';

import { HeaderBar } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { CrisisCard } from '@/components/help/CrisisCard';
import { DisclaimerCard } from '@/components/help/DisclaimerCard';
import { BulletPanel } from '@/components/ui/BulletPanel';
import { commonStrings } from '@/content/strings/common';
import { helpStrings } from '@/content/strings/help';

export default function HelpScreen(): ReactElement {
  return (
    <Page header={<HeaderBar hasBack title={commonStrings.help} />}>
      <CrisisCard />
      <BulletPanel icon="shield-checkmark" color="success" {...helpStrings.safety} />
      <BulletPanel icon="pulse" color="visualize" {...helpStrings.coherence} />
      <DisclaimerCard />
    </Page>
  );
}
