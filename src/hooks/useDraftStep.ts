import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Draft } from '@/domain/draft';
import { setDraftStep, useDraftStore } from '@/stores/draftStore';

/** Returns the draft, and records `step` in it whenever the calling screen gains focus. */
export function useDraftStep(step: Draft['step']): Draft | null {
  useFocusEffect(useCallback(() => setDraftStep(step), [step]));
  return useDraftStore((state) => state.draft);
}
