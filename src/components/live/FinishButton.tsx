import Flag from 'lucide-react-native/icons/flag';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MIN_DURATION_MS } from '@/domain/limits';
import { canFinishSession, getClockMsAtElapsed, type LiveSession } from '@/domain/liveSession';

interface FinishButtonProps {
  session: LiveSession;
  isDisabled: boolean;
  onPress(): void;
}

/** Becomes enabled when the session reaches the minimum duration. */
export function FinishButton({ session, isDisabled, onPress }: FinishButtonProps): ReactElement {
  const [clockMs, setClockMs] = useState(0);
  const canFinish = canFinishSession(session, clockMs);
  const enableClockMs = canFinish ? null : getClockMsAtElapsed(session, MIN_DURATION_MS);

  useEffect(() => {
    if (enableClockMs === null) return;
    const timer = setTimeout(() => setClockMs(enableClockMs), enableClockMs - performance.now());
    return () => clearTimeout(timer);
  }, [enableClockMs]);

  return (
    <Button title="Finish" icon={Flag} isDisabled={isDisabled || !canFinish} onPress={onPress} />
  );
}
