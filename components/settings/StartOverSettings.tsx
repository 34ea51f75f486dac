import type { ReactElement } from 'react';

import { showMessage } from '@/components/frame/MessageHost';
import { ConfirmButton } from '@/components/ui/ConfirmDialog';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { settingsStrings } from '@/content/strings/settings';
import { useAppStore } from '@/hooks/useRuntime';

const strings = settingsStrings.startOver;

export function EraseButton(): ReactElement {
  const eraseAllData = useAppStore('storage', (state) => state.eraseAllData);
  return (
    <ConfirmButton
      variant="destructive"
      icon="trash-outline"
      text={strings.erase}
      onConfirm={eraseAllData}
    />
  );
}

export function StartOverSettings(): ReactElement {
  const restartProgram = useAppStore('practice', (state) => state.restartProgram);
  return (
    <Panel>
      <PanelHeader icon="refresh" color="accent" title={strings.title} />
      <ConfirmButton
        icon="arrow-undo-outline"
        text={strings.restart}
        onConfirm={() => {
          if (restartProgram()) showMessage('success', strings.restarted);
        }}
      />
      <EraseButton />
    </Panel>
  );
}
