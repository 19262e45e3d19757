import { create } from 'zustand';

import type { AssessmentInput, AssessmentMode } from '@/domain/types';

export interface SetupRequest {
  mode: AssessmentMode;
  studentId?: string;
  /** The record whose passage and options the next student gets. */
  previousRecord?: AssessmentInput;
}

/** `request` is not null while the Setup sheet is open. */
export const useSetupStore = create<{ request: SetupRequest | null }>(() => ({ request: null }));
