import { AppState } from 'react-native';

import type { Repository } from '@/database/repository';
import { hasDraftProgress } from '@/domain/draft';
import { createSessionSnapshot } from '@/domain/liveSession';
import { getErrorMessage } from '@/domain/userFacingError';

import { getDraft, useDraftStore } from './draftStore';
import { showErrorToast } from './toastStore';

const RUNNING_WRITE_INTERVAL_MS = 5000;

function writeCurrentDraft(repository: Repository): Promise<void> {
  const draft = getDraft();
  if (draft === null || !hasDraftProgress(draft)) return repository.deleteDraft();
  return repository.saveDraft({
    ...draft,
    session: createSessionSnapshot(draft.session, performance.now()),
  });
}

/** Mirrors the draft store to the database until the returned function is called. */
export function startDraftPersistence(repository: Repository): () => void {
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let intervalTimer: ReturnType<typeof setInterval> | undefined;
  let hasReportedFailure = false;

  async function writeDraft(): Promise<void> {
    clearTimeout(writeTimer);
    try {
      await writeCurrentDraft(repository);
      hasReportedFailure = false;
    } catch (error) {
      if (!hasReportedFailure)
        showErrorToast(getErrorMessage(error, "The recovery copy couldn't be updated."));
      hasReportedFailure = true;
    }
  }

  const unsubscribe = useDraftStore.subscribe(({ draft }) => {
    // The write waits for a later task, so that the changed count renders first.
    clearTimeout(writeTimer);
    writeTimer = setTimeout(() => void writeDraft(), 0);
    clearInterval(intervalTimer);
    if (draft?.session.status === 'running') {
      intervalTimer = setInterval(() => void writeDraft(), RUNNING_WRITE_INTERVAL_MS);
    }
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active' && getDraft() !== null) void writeDraft();
  });

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    clearTimeout(writeTimer);
    clearInterval(intervalTimer);
  };
}
