import { addScores } from '@/domain/records';
import type { Assessment, AssessmentInput, StudentInput, StudentSummary } from '@/domain/types';

/** Tuesday, in the America/Chicago time zone that `npm test` sets. */
export const NOW = new Date(2027, 0, 12, 9, 41);

export const MOCK_VIEW_BOUNDS = { x: 10, y: 20, width: 120, height: 44 };

export function getDaysAgo(dayCount: number) {
  const date = new Date(NOW);
  date.setDate(date.getDate() - dayCount);
  return date.toISOString();
}

let lastId = 0;

export function createId() {
  lastId += 1;
  return `id-${String(lastId).padStart(6, '0')}`;
}

export function createStudentInput(fields: Partial<StudentInput> = {}): StudentInput {
  return {
    id: 'mia',
    name: 'Mia T',
    grade: '2',
    groupName: null,
    notes: '',
    archivedAt: null,
    ...fields,
  };
}

export function createAssessmentInput(fields: Partial<AssessmentInput> = {}): AssessmentInput {
  return {
    id: createId(),
    studentId: 'mia',
    studentGrade: '2',
    mode: 'manual',
    assessedAt: getDaysAgo(1),
    passageTitle: 'The Lost Kite',
    textLevel: 'J',
    totalWords: 100,
    errors: 3,
    selfCorrections: 1,
    durationMs: 60_000,
    passageWordCount: null,
    timeLimitMs: null,
    isNormEligible: false,
    notes: '',
    ...fields,
  };
}

export function createAssessment(fields: Partial<Assessment> = {}): Assessment {
  return addScores({
    createdAt: getDaysAgo(1),
    updatedAt: getDaysAgo(1),
    ...createAssessmentInput(),
    ...fields,
  });
}

export function createStudent(fields: Partial<StudentSummary> = {}): StudentSummary {
  return {
    ...createStudentInput(),
    createdAt: getDaysAgo(100),
    updatedAt: getDaysAgo(100),
    latestAssessment: null,
    ...fields,
  };
}

/** Sets the wall clock and leaves timers real. */
export function setClock(date: Date | string) {
  jest.useFakeTimers({
    now: new Date(date),
    doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick', 'queueMicrotask'],
  });
}

export function ignoreProgress() {}
