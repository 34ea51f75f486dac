import type { ReactElement } from 'react';

import { openHelp } from '@/components/frame/HeaderBar';
import { ProblemPage } from '@/components/frame/ProblemPage';
import { EraseButton } from '@/components/settings/StartOverSettings';
import { PillButton } from '@/components/ui/PillButton';
import { commonStrings } from '@/content/strings/common';
import { problemStrings } from '@/content/strings/problem';
import { useAppStore } from '@/hooks/useRuntime';

export default function StorageProblemScreen(): ReactElement | null {
  const status = useAppStore('storage', (state) => state.status);
  const reloadData = useAppStore('storage', (state) => state.reloadData);
  if (status === 'ready') return null;
  return (
    <ProblemPage {...problemStrings.storage[status]} onRetry={reloadData}>
      <PillButton icon="help-buoy-outline" label={commonStrings.help} onPress={openHelp} />
      <EraseButton />
    </ProblemPage>
  );
}
