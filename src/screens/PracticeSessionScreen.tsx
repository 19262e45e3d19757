import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import { SessionView } from '@/components/live/SessionView';
import { Button } from '@/components/ui/Button';
import { createSession } from '@/domain/liveSession';
import { useGoBack } from '@/hooks/useGoBack';
import { useSessionControls } from '@/hooks/useSessionControls';

const INITIAL_SESSION = createSession(100, null);

/** Has its own store, so that it never touches the draft. */
export function PracticeSessionScreen(): ReactElement {
  const goBack = useGoBack();
  const [store] = useState(() => createStore(() => INITIAL_SESSION));
  const session = useStore(store);
  const controls = useSessionControls(session, {
    getSession: store.getState,
    setSession: store.setState,
  });
  return (
    <SessionView
      title="Practice pad"
      subtitle="100 words · nothing is saved"
      session={session}
      controls={controls}
      isScoreVisible
      leaveTitle="Done"
      onLeave={goBack}
      endButton={
        <Button
          title="Reset"
          icon={RotateCcw}
          variant="secondary"
          onPress={() => store.setState(INITIAL_SESSION)}
        />
      }
    />
  );
}
