import type { ReactElement, ReactNode } from 'react';

import { IconBadge } from '@/components/ui/IconBadge';
import { PageIntro } from '@/components/ui/PageIntro';
import { PillButton } from '@/components/ui/PillButton';
import { commonStrings } from '@/content/strings/common';

import { Page } from './Page';

type ProblemPageProps = {
  title: string;
  message: string;
  onRetry: () => void;
  children?: ReactNode;
};

export function ProblemPage({ title, message, onRetry, children }: ProblemPageProps): ReactElement {
  return (
    <Page>
      <PageIntro
        graphic={<IconBadge isLarge icon="alert" color="warning" />}
        title={title}
        message={message}
      />
      <PillButton variant="primary" label={commonStrings.retry} onPress={onRetry} />
      {children}
    </Page>
  );
}
