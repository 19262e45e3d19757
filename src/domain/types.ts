export const GRADES = ['K', '1', '2', '3', '4', '5', 'Other'] as const;
export type Grade = (typeof GRADES)[number];

export const LEVELS = ['independent', 'instructional', 'frustrational'] as const;
export type Level = (typeof LEVELS)[number];

export const LATEST_LEVELS = [...LEVELS, 'notAssessed'] as const;
export type LatestLevel = (typeof LATEST_LEVELS)[number];

export const ASSESSMENT_MODES = ['live', 'manual'] as const;
export type AssessmentMode = (typeof ASSESSMENT_MODES)[number];

export const RANGE_FILTERS = ['last10', 'lastMonth', 'allTime'] as const;
export type RangeFilter = (typeof RANGE_FILTERS)[number];

export const SPEED_UNITS = ['wpm', 'wps'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

/** Every date-time string in the domain is in the format of `Date.prototype.toISOString`. */
export interface Timestamps {
  createdAt: string;
  updatedAt: string;
}

export interface StudentInput {
  id: string;
  name: string;
  grade: Grade;
  groupName: string | null;
  notes: string;
  archivedAt: string | null;
}

export type Student = StudentInput & Timestamps;

export interface ReadingCounts {
  /** The number of words that the student read. */
  totalWords: number;
  errors: number;
  selfCorrections: number;
  durationMs: number | null;
}

export interface AssessmentInput extends ReadingCounts {
  id: string;
  studentId: string;
  /** The student's grade at `assessedAt`. A promotion does not change it. */
  studentGrade: Grade;
  mode: AssessmentMode;
  assessedAt: string;
  passageTitle: string | null;
  textLevel: string | null;
  /** The passage length if it is greater than `totalWords`, otherwise null. */
  passageWordCount: number | null;
  timeLimitMs: number | null;
  /** True for a first reading of a grade-level passage, the only kind that the norms describe. */
  isNormEligible: boolean;
  notes: string;
}

export interface Assessment extends AssessmentInput, Timestamps {
  accuracy: number;
  level: Level;
}

export interface AssessmentWithStudent extends Assessment {
  studentName: string;
}

export type LatestAssessment = Pick<
  Assessment,
  'assessedAt' | 'accuracy' | 'level' | 'textLevel' | 'studentGrade'
>;

export interface StudentSummary extends Student {
  latestAssessment: LatestAssessment | null;
}

export interface Passage {
  passageTitle: string | null;
  textLevel: string | null;
  wordCount: number;
  timeLimitMs: number | null;
}

export interface AssessmentSetup extends Passage {
  mode: AssessmentMode;
  studentId: string;
  isNormEligible: boolean;
}
