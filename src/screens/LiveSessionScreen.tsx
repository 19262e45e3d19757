import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { FinishButton } from '@/components/live/FinishButton';
import { SessionView } from '@/components/live/SessionView';
import { useServices } from '@/context/servicesContext';
import { completeSession, getDraftStudentId, type Draft } from '@/domain/draft';
import { formatCount, joinDetails } from '@/domain/formatting';
import { canFinishSession, isAtMaxElapsed, pauseSession } from '@/domain/liveSession';
import { useStudent } from '@/hooks/queries';
import { useDraftStep } from '@/hooks/useDraftStep';
import { DISCARD_ASSESSMENT_CONFIRMATION, useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSessionControls } from '@/hooks/useSessionControls';
import type { RootScreenProps } from '@/navigation/routes';
import { getDraft, setDraft, setDraftSession, updateDraft } from '@/stores/draftStore';
import { useSettingsStore } from '@/stores/settingsStore';

/** How long the surface must be untouched after the time limit before the next screen opens. */
const LATE_TAP_GUARD_MS = 1200;

type Props = RootScreenProps<'LiveSession'>;

function LiveSession({
  draft,
  navigation,
}: { draft: Draft } & Pick<Props, 'navigation'>): ReactElement {
  const { session, setup } = draft;
  const { keepScreenAwake } = useServices();
  const student = useStudent(getDraftStudentId(draft));
  const isScoreVisible = useSettingsStore((settings) => settings.isLiveScoreVisible);
  const getSession = (): Draft['session'] => getDraft()?.session ?? session;
  const controls = useSessionControls(session, { getSession, setSession: setDraftSession });
  useLeaveGuard(true, DISCARD_ASSESSMENT_CONFIRMATION, () => setDraft(null));

  const shouldStayAwake = useIsFocused() && !isAtMaxElapsed(session);
  useEffect(
    () => (shouldStayAwake ? keepScreenAwake() : undefined),
    [shouldStayAwake, keepScreenAwake],
  );

  const [hasPrompted, setHasPrompted] = useState(session.status === 'finished');
  const [lateTouchCount, setLateTouchCount] = useState(0);
  const isGuardingLateTaps = session.status === 'finished' && !hasPrompted;
  useEffect(() => {
    if (!isGuardingLateTaps) return;
    const timer = setTimeout(() => {
      setHasPrompted(true);
      navigation.navigate('WordsRead');
    }, LATE_TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [isGuardingLateTaps, lateTouchCount, navigation]);

  function finishSession(): void {
    const nowMs = performance.now();
    if (!canFinishSession(getSession(), nowMs)) return;
    setDraftSession(pauseSession(getSession(), nowMs));
    if (session.timeLimitMs === null) {
      updateDraft((current) => completeSession(current, session.wordCount));
      navigation.navigate('DraftResults');
    } else {
      navigation.navigate('WordsRead');
    }
  }

  function cancelSession(): void {
    controls.pause();
    navigation.goBack();
  }

  return (
    <SessionView
      title={student?.name ?? ''}
      subtitle={joinDetails(setup.passageTitle, formatCount(setup.wordCount, 'word'))}
      session={session}
      controls={controls}
      isScoreVisible={isScoreVisible}
      leaveTitle="Cancel"
      onLeave={cancelSession}
      onActivity={isGuardingLateTaps ? () => setLateTouchCount((count) => count + 1) : undefined}
      endButton={
        <FinishButton session={session} isDisabled={isGuardingLateTaps} onPress={finishSession} />
      }
    />
  );
}

export function LiveSessionScreen({ navigation }: Props): ReactElement | null {
  const draft = useDraftStep('entry');
  return draft && <LiveSession draft={draft} navigation={navigation} />;
}
