import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { TextAction, type LabelledAction } from '@/components/ui/TextAction';
import { commonStrings } from '@/content/strings/common';
import { sourceCheckStrings as strings } from '@/content/strings/sourceCheck';
import { useAppStore, useRuntime } from '@/hooks/useRuntime';
import { runDetached } from '@/lib/logger';
import type { SourceKind } from '@/lib/sourceKind';

import { CameraCheck } from './CameraCheck';
import { openSensorScreen, WearableCheck } from './WearableCheck';

function Explanation({
  message,
  action,
}: {
  message: string;
  action?: LabelledAction;
}): ReactElement {
  return (
    <>
      <AppText>{message}</AppText>
      {action && <PillButton {...action} />}
    </>
  );
}

type SourceDetailProps = { kind: SourceKind; isSelected: boolean };

/** The live check of a source, or its blocker with the action that resolves it. */
export function SourceDetail({ kind, isSelected }: SourceDetailProps): ReactElement | null {
  const heart = useRuntime().stores.heart.getState();
  const availability = useAppStore('heart', (state) => state.availability[kind]);
  const hasFailed = useAppStore('heart', (state) => state.signal === 'failed');

  if (kind === 'simulated')
    return isSelected ? <Explanation message={strings.simulatedNote} /> : null;
  const openSettings = (): void => heart.openAccessSettings(kind);
  if (availability === 'notPermitted')
    return <TextAction label={commonStrings.openSettings} onPress={openSettings} />;
  if (!isSelected || availability === null) return null;

  const { accessMessage, allowAccess, unsupported } = strings.sources[kind];
  const requestAccess = (): void => runDetached('requestAccess', heart.requestAccess(kind));
  switch (availability) {
    case 'needsPermission':
      return (
        <Explanation
          message={accessMessage}
          action={{ label: allowAccess, onPress: requestAccess }}
        />
      );
    case 'unsupported':
      return <Explanation message={unsupported} />;
    case 'notInstalled':
    case 'updateRequired':
      return (
        <Explanation
          message={strings.healthConnectNote}
          action={{ label: strings.healthConnectActions[availability], onPress: openSettings }}
        />
      );
    case 'poweredOff':
      return (
        <Explanation
          message={strings.poweredOff}
          action={{ label: commonStrings.retry, onPress: requestAccess }}
        />
      );
    case 'notPaired':
      return (
        <Explanation
          message={strings.notPaired}
          action={{ label: strings.pairSensor, onPress: openSensorScreen }}
        />
      );
    case 'available':
      if (hasFailed) {
        return (
          <Explanation
            message={strings.failed}
            action={{ label: commonStrings.retry, onPress: heart.restartSource }}
          />
        );
      }
      return kind === 'camera' ? <CameraCheck /> : <WearableCheck kind={kind} />;
  }
}
