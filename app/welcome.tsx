import type { ReactElement } from 'react';

import { openHelp } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { CrisisCard } from '@/components/help/CrisisCard';
import { DisclaimerCard } from '@/components/help/DisclaimerCard';
import { AppMark } from '@/components/ui/AppMark';
import { PageIntro } from '@/components/ui/PageIntro';
import { PillButton } from '@/components/ui/PillButton';
import { commonStrings } from '@/content/strings/common';
import { welcomeStrings } from '@/content/strings/welcome';
import { useAppStore } from '@/hooks/useRuntime';

export default function WelcomeScreen(): ReactElement {
  const acceptDisclaimer = useAppStore('practice', (state) => state.acceptDisclaimer);
  return (
    <Page
      footer={
        <PillButton variant="primary" label={welcomeStrings.accept} onPress={acceptDisclaimer} />
      }
    >
      <PageIntro
        graphic={<AppMark />}
        title={commonStrings.appName}
        message={welcomeStrings.tagline}
        onHelp={openHelp}
      />
      <DisclaimerCard />
      <CrisisCard />
    </Page>
  );
}
