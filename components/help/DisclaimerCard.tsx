import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { helpStrings } from '@/content/strings/help';

export function DisclaimerCard(): ReactElement {
  return (
    <Panel>
      <PanelHeader icon="leaf" color="breath" title={helpStrings.disclaimer.title} />
      <AppText>{helpStrings.disclaimer.body}</AppText>
    </Panel>
  );
}
