import type { Draft } from '@/domain/draft';
import type { AssessmentSortKey } from '@/domain/records';
import type { AccuracyTotals } from '@/domain/scoring';
import type { Settings } from '@/domain/settings';
import type {
  Assessment,
  AssessmentInput,
  AssessmentWithStudent,
  RangeFilter,
  Student,
  StudentInput,
  StudentSummary,
} from '@/domain/types';

export const LAST_10_RECORD_COUNT = 10;

export interface AssessmentFilter {
  range: RangeFilter;
  studentId?: string;
  /** Includes only records with `assessedAt` at or after this timestamp. */
  since?: string;
  /** Includes only records that follow this one in newest-first order. */
  olderThan?: AssessmentSortKey;
  limit?: number;
}

/** Every write validates its input, recomputes accuracy and level, and is atomic. */
export interface Repository {
  /** Returns active and archived students, ordered by folded name. */
  listStudents(): Promise<StudentSummary[]>;
  /**
   * Inserts or updates a student. With `regradeSince`, also sets `studentGrade` on the student's
   * records from that timestamp on.
   */
  saveStudent(input: StudentInput, regradeSince?: string): Promise<Student>;
  /** Also deletes the student's assessments and draft. */
  deleteStudent(studentId: string): Promise<void>;

  /** Returns records newest first. Each word of `query` must match the name, title or notes. */
  listAssessments(filter: AssessmentFilter, query: string): Promise<AssessmentWithStudent[]>;
  /** Returns the totals of the records that `listAssessments` would return. */
  sumAssessments(filter: AssessmentFilter, query: string): Promise<AccuracyTotals>;
  getAssessment(assessmentId: string): Promise<AssessmentWithStudent | null>;
  /** Stores one record for `input.id`, however often it is called, and deletes its draft. */
  saveAssessment(input: AssessmentInput): Promise<Assessment>;
  /** Rejects if `input.id` is not stored. */
  updateAssessment(input: AssessmentInput): Promise<Assessment>;
  deleteAssessment(assessmentId: string): Promise<void>;
  /** Inserts a deleted record again with its original timestamps. */
  reinsertAssessment(assessment: Assessment): Promise<void>;

  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;

  getDraft(): Promise<Draft | null>;
  /** Does nothing if the draft's assessment is already saved or its student is deleted. */
  saveDraft(draft: Draft): Promise<void>;
  deleteDraft(): Promise<void>;

  /** Deletes every student, assessment and setting. */
  clearAll(): Promise<void>;
}
