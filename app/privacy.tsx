import type { ReactElement } from 'react';

import { HeaderBar } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { BulletPanel } from '@/components/ui/BulletPanel';
import { privacyStrings } from '@/content/strings/privacy';

export default function PrivacyScreen(): ReactElement {
  return (
    <Page header={<HeaderBar hasBack title={privacyStrings.title} />}>
      <BulletPanel icon="heart" color="warmth" {...privacyStrings.heart} />
      <BulletPanel icon="phone-portrait" color="breath" {...privacyStrings.stored} />
      <BulletPanel icon="key" color="reset" {...privacyStrings.permissions} />
    </Page>
  );
}
