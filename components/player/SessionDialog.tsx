import type { ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { playerStrings } from '@/content/strings/player';
import { canComplete, getShortfallMs } from '@/lib/session/completion';
import type { ActiveSession } from '@/store/sessionStore';

export type ConfirmableEvent = 'skip' | 'end';

function getEndMessage({ plan, progress }: ActiveSession): string {
  const shortfallMs = getShortfallMs(plan, progress);
  if (shortfallMs === 0) return playerStrings.endDialog.completed;
  if (!canComplete(plan, progress)) return playerStrings.endDialog.unreachable;
  return playerStrings.endDialog.formatIncomplete(Math.ceil(shortfallMs / 60_000));
}

type SessionDialogProps = {
  event: ConfirmableEvent;
  session: ActiveSession;
  onConfirm: () => void;
  onDismiss: () => void;
};

export function SessionDialog({
  event,
  session,
  onConfirm,
  onDismiss,
}: SessionDialogProps): ReactElement {
  const { title, confirm } = event === 'end' ? playerStrings.endDialog : playerStrings.skipDialog;
  return (
    <Dialog
      title={title}
      message={event === 'end' ? getEndMessage(session) : playerStrings.skipDialog.message}
      confirmAction={{ label: confirm, onPress: onConfirm }}
      dismissLabel={playerStrings.keepGoing}
      onDismiss={onDismiss}
    />
  );
}
