import { useState, type ReactElement } from 'react';

import { showMessage } from '@/components/frame/MessageHost';
import { AppText } from '@/components/ui/AppText';
import { IconAction } from '@/components/ui/IconAction';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { PanelHeader } from '@/components/ui/PanelHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { helpStrings } from '@/content/strings/help';
import { useAppStore, useServices } from '@/hooks/useRuntime';
import { getCrisisRegion } from '@/lib/crisisRegion';
import { logFailure } from '@/lib/logger';

import { RegionDialog } from './RegionDialog';

const strings = helpStrings.crisis;

type ContactRowProps = { scheme: 'tel' | 'sms'; number: string; name: string };

function ContactRow({ scheme, number, name }: ContactRowProps): ReactElement {
  const { system } = useServices();

  function openContact(): void {
    system.openUrl(`${scheme}:${number.replaceAll(' ', '')}`).catch((error: unknown) => {
      logFailure('openUrl', error);
      showMessage('warning', strings.formatCannotOpen(number));
    });
  }

  return (
    <ListRow
      icon={scheme === 'tel' ? 'call-outline' : 'chatbubble-outline'}
      color="warmth"
      title={scheme === 'tel' ? strings.formatCall(number) : strings.formatText(number)}
      caption={name}
      onPress={openContact}
    />
  );
}

export function CrisisCard(): ReactElement {
  const { system } = useServices();
  const chosenId = useAppStore('settings', (state) => state.settings.crisisRegion);
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const { name, emergencyNumbers, crisisLine } = getCrisisRegion(chosenId, system.getRegionCode());

  return (
    <Panel>
      <PanelHeader
        icon="help-buoy"
        color="warmth"
        title={strings.title}
        caption={strings.formatRegion(name)}
        trailing={
          <IconAction
            icon="globe-outline"
            label={strings.changeRegion}
            onPress={() => setIsChoosingRegion(true)}
          />
        }
      />
      <AppText>{strings.body}</AppText>
      {emergencyNumbers.length === 0 ? (
        <AppText variant="subheading">{strings.withoutNumbers}</AppText>
      ) : (
        <RowGroup>
          {emergencyNumbers.map((number) => (
            <ContactRow key={number} scheme="tel" number={number} name={strings.emergency} />
          ))}
          {crisisLine && <ContactRow scheme="tel" {...crisisLine} />}
          {crisisLine?.acceptsText && <ContactRow scheme="sms" {...crisisLine} />}
        </RowGroup>
      )}
      {isChoosingRegion && <RegionDialog onClose={() => setIsChoosingRegion(false)} />}
    </Panel>
  );
}
