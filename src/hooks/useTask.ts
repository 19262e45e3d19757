import { useRef, useState } from 'react';

import type { ProgressListener } from '@/domain/progress';
import { getErrorMessage } from '@/domain/userFacingError';

export interface TaskState {
  isRunning: boolean;
  /** From 0 to 1, or null if the task has not reported progress. */
  progress: number | null;
  errorMessage: string | null;
}

export interface Task extends TaskState {
  /** Ignores the call while an earlier one is running, as after a double tap. */
  run(action: (onProgress: ProgressListener) => Promise<void>): void;
}

const IDLE_STATE: TaskState = { isRunning: false, progress: null, errorMessage: null };

/** Tracks a user action. `failureSummary` is the sentence that begins its error message. */
export function useTask(failureSummary: string, onError?: (message: string) => void): Task {
  const [state, setState] = useState(IDLE_STATE);
  const isRunningRef = useRef(false);

  async function runAction(action: Parameters<Task['run']>[0]): Promise<void> {
    isRunningRef.current = true;
    setState({ ...IDLE_STATE, isRunning: true });
    try {
      await action((progress) => setState({ ...IDLE_STATE, isRunning: true, progress }));
      setState(IDLE_STATE);
    } catch (error) {
      const errorMessage = getErrorMessage(error, failureSummary);
      setState({ ...IDLE_STATE, errorMessage });
      onError?.(errorMessage);
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    ...state,
    run(action) {
      if (!isRunningRef.current) void runAction(action);
    },
  };
}
