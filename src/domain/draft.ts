import * as v from 'valibot';

import { countMarks, createSession, MARK_TYPES, type LiveSession } from './liveSession';
import { getWordCountFields } from './records';
import { assessmentEntries, timestampSchema, wordCountSchema } from './recordSchemas';
import type { AssessmentInput, AssessmentSetup, Grade } from './types';

const DRAFT_STEPS = ['entry', 'wordsRead', 'results'] as const;

/** The one assessment that has been started and is not saved yet. */
export interface Draft {
  /** The id that the assessment gets when it is saved, so that it cannot be saved twice. */
  assessmentId: string;
  setup: AssessmentSetup;
  studentGrade: Grade;
  /** `entry` is Live Session or Manual Entry, depending on `setup.mode`. */
  step: (typeof DRAFT_STEPS)[number];
  /** Stays idle in manual mode. */
  session: LiveSession;
  /** The time at which the timer first started. */
  startedAt: string | null;
  result: AssessmentInput | null;
}

const { id, mode, studentId, studentGrade, passageTitle, textLevel, timeLimitMs, isNormEligible } =
  assessmentEntries;

export const draftSchema: v.GenericSchema<Draft> = v.object({
  assessmentId: id,
  setup: v.object({
    mode,
    studentId,
    passageTitle,
    textLevel,
    wordCount: wordCountSchema,
    timeLimitMs,
    isNormEligible,
  }),
  studentGrade,
  step: v.picklist(DRAFT_STEPS),
  session: v.object({
    status: v.picklist(['idle', 'paused', 'finished']),
    elapsedMs: v.number(),
    marks: v.array(v.object({ type: v.picklist(MARK_TYPES), atMs: v.number() })),
    wordCount: wordCountSchema,
    timeLimitMs,
    transitionClockMs: v.null(),
  }),
  startedAt: v.nullable(timestampSchema),
  result: v.nullable(v.object(assessmentEntries)),
});

export function createDraft(assessmentId: string, setup: AssessmentSetup, grade: Grade): Draft {
  return {
    assessmentId,
    setup,
    studentGrade: grade,
    step: 'entry',
    session: createSession(setup.wordCount, setup.timeLimitMs),
    startedAt: null,
    result: null,
  };
}

/** Returns whether discarding `draft` would lose work. */
export function hasDraftProgress(draft: Draft): boolean {
  return draft.startedAt !== null || draft.result !== null;
}

export function getDraftStudentId(draft: Draft): string {
  return draft.result?.studentId ?? draft.setup.studentId;
}

/** Returns the draft's result, or a record without counts if there is no result yet. */
export function getDraftRecord(draft: Draft, now: Date): AssessmentInput {
  if (draft.result !== null) return draft.result;
  const { wordCount, ...setup } = draft.setup;
  return {
    ...setup,
    id: draft.assessmentId,
    studentGrade: draft.studentGrade,
    assessedAt: draft.startedAt ?? now.toISOString(),
    totalWords: wordCount,
    passageWordCount: null,
    errors: 0,
    selfCorrections: 0,
    durationMs: setup.timeLimitMs,
    notes: '',
  };
}

function getSessionCounts(session: LiveSession, wordsRead: number): Partial<AssessmentInput> {
  return {
    ...getWordCountFields(wordsRead, session.wordCount),
    errors: countMarks(session, 'error'),
    selfCorrections: countMarks(session, 'sc'),
    durationMs: session.elapsedMs,
    timeLimitMs: session.timeLimitMs,
  };
}

/** Scores the stopped session of `draft`. Notes and details of an earlier result are kept. */
export function completeSession(draft: Draft, wordsRead: number): Draft {
  const record = getDraftRecord(draft, new Date());
  const result = { ...record, ...getSessionCounts(draft.session, wordsRead) };
  return { ...draft, step: 'results', result };
}

/** Returns whether the result has corrected counts, which `completeSession` would overwrite. */
export function hasCorrectedCounts({ setup, session, result }: Draft): boolean {
  if (result === null || setup.mode === 'manual') return false;
  const wordsRead = session.timeLimitMs === null ? session.wordCount : result.totalWords;
  return Object.entries(getSessionCounts(session, wordsRead)).some(
    ([field, value]) => result[field as keyof AssessmentInput] !== value,
  );
}
