import type { ReactElement } from 'react';

import { HelpAction } from '@/components/frame/HeaderBar';
import { Page } from '@/components/frame/Page';
import { CrisisCard } from '@/components/help/CrisisCard';
import { DisclaimerCard } from '@/components/help/DisclaimerCard';
import { AppMark } from '@/components/ui/AppMark';
import { PageIntro } from '@/components/ui/PageIntro';
import { PillButton } from '@/components/ui/PillButton';
import { commonStrings } from '@/content/strings/common';
import { welcomeStrings } from '@/content/strings/welcome';
import { useAppearance } from '@/hooks/useAppearance';
import { useAppStore } from '@/hooks/useRuntime';

export default function WelcomeScreen(): ReactElement {
  const acceptDisclaimer = useAppStore('practice', (state) => state.acceptDisclaimer);
  // On a short screen the button follows the text, so nobody accepts what they have not seen.
  const { isShort } = useAppearance();
  const acceptButton = (
    <PillButton variant="primary" label={welcomeStrings.accept} onPress={acceptDisclaimer} />
  );

  return (
    <Page footer={isShort ? undefined : acceptButton}>
      <PageIntro
        graphic={<AppMark />}
        title={commonStrings.appName}
        message={welcomeStrings.tagline}
        action={<HelpAction />}
      />
      <DisclaimerCard />
      <CrisisCard />
      {isShort && acceptButton}
    </Page>
  );
}
