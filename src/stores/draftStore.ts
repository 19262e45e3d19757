import { create } from 'zustand';

import type { Draft } from '@/domain/draft';
import type { LiveSession } from '@/domain/liveSession';

/** The assessment in progress, including its live session. `draftPersistence` stores a copy. */
export const useDraftStore = create<{ draft: Draft | null }>(() => ({ draft: null }));

export function getDraft(): Draft | null {
  return useDraftStore.getState().draft;
}

export function setDraft(draft: Draft | null): void {
  useDraftStore.setState({ draft });
}

/** Does nothing if there is no draft. */
export function updateDraft(update: (draft: Draft) => Draft): void {
  const draft = getDraft();
  if (draft !== null) setDraft(update(draft));
}

export function setDraftStep(step: Draft['step']): void {
  if (getDraft()?.step !== step) updateDraft((draft) => ({ ...draft, step }));
}

export function setDraftSession(session: LiveSession): void {
  updateDraft((draft) => ({
    ...draft,
    session,
    startedAt: draft.startedAt ?? (session.status === 'idle' ? null : new Date().toISOString()),
  }));
}
