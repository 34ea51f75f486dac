import { useCallback, useState, type ReactElement } from 'react';

import { HeartPanel } from '@/components/heart/HeartPanel';
import { SignalNoticeContent } from '@/components/heart/SignalNoticeContent';
import { Panel } from '@/components/ui/Panel';
import { SPACE } from '@/constants/metrics';
import { playerStrings } from '@/content/strings/player';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppearance } from '@/hooks/useAppearance';
import { useBackPress } from '@/hooks/useBackPress';
import { useRuntime } from '@/hooks/useRuntime';
import { useSignalNotice } from '@/hooks/useSignalNotice';
import { wouldSkipPreventCompletion } from '@/lib/session/completion';
import { getPhaseIndex } from '@/lib/session/sessionPlan';
import type { ActiveSession } from '@/store/sessionStore';

import { EyesClosedView } from './EyesClosedView';
import { Player } from './Player';
import { SessionDialog, type ConfirmableEvent } from './SessionDialog';
import { getSessionDisplay } from './sessionDisplay';

export function DailyPlayer({ session }: { session: ActiveSession }): ReactElement {
  const sessionStore = useRuntime().stores.session;
  const { isShort } = useAppearance();
  const notice = useSignalNotice();
  const [pendingEvent, setPendingEvent] = useState<ConfirmableEvent | null>(null);
  const [areEyesClosed, setAreEyesClosed] = useState(false);
  const { phase, title, isPaused } = getSessionDisplay(session);
  if (isPaused && areEyesClosed) setAreEyesClosed(false);
  // A skip that is still unconfirmed when its phase ends must not apply to the next phase.
  const [previousPhase, setPreviousPhase] = useState(phase);
  if (phase !== previousPhase) {
    setPreviousPhase(phase);
    if (pendingEvent === 'skip') setPendingEvent(null);
  }

  const wakeScreen = useCallback(() => setAreEyesClosed(false), []);
  const requestEnd = useCallback(() => setPendingEvent('end'), []);
  const requestSkip = useCallback(() => {
    const { active, dispatchEvent } = sessionStore.getState();
    if (!active) return;
    const { plan, progress } = active;
    if (getPhaseIndex(plan, progress.planPositionMs) === plan.phases.length - 1) requestEnd();
    else if (wouldSkipPreventCompletion(plan, progress)) setPendingEvent('skip');
    else dispatchEvent('skip');
  }, [sessionStore, requestEnd]);

  useBackPress(areEyesClosed ? wakeScreen : requestEnd);
  useAnnouncement(isPaused ? playerStrings.paused : title);

  if (areEyesClosed) return <EyesClosedView session={session} onWake={wakeScreen} />;

  const hasHeartPanel = !notice || (notice.kind === 'heat' && !isShort);
  return (
    <>
      <Player
        session={session}
        onSkip={requestSkip}
        onEnd={requestEnd}
        onCloseEyes={() => setAreEyesClosed(true)}
      >
        {notice && (
          <Panel outline="warning" style={hasHeartPanel && { marginBottom: SPACE.xs }}>
            <SignalNoticeContent notice={notice} />
          </Panel>
        )}
        {hasHeartPanel && <HeartPanel color={phase.kind} hasGauge />}
      </Player>
      {pendingEvent && (
        <SessionDialog
          event={pendingEvent}
          session={session}
          onDismiss={() => setPendingEvent(null)}
          onConfirm={() => {
            setPendingEvent(null);
            sessionStore.getState().dispatchEvent(pendingEvent);
          }}
        />
      )}
    </>
  );
}
