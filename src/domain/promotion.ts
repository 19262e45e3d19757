import { addMonths } from 'date-fns/addMonths';

import { getSchoolYear, getSchoolYearStart } from './dates';
import type { Settings } from './settings';
import { isActive } from './studentList';
import type { Grade, Student, StudentSummary } from './types';

export const PROMOTION_ACTIONS = ['promote', 'keep', 'archive'] as const;
export type PromotionAction = (typeof PROMOTION_ACTIONS)[number];

const NEXT_GRADES: Record<Grade, Grade> = {
  K: '1',
  '1': '2',
  '2': '3',
  '3': '4',
  '4': '5',
  '5': 'Other',
  Other: 'Other',
};

const JUNE_MONTH_INDEX = 5;

export function getNextGrade(grade: Grade): Grade {
  return NEXT_GRADES[grade];
}

/** Returns the school year that a promotion at `now` is for: from May on, the coming one. */
export function getPromotionSchoolYear(now: Date): number {
  return getSchoolYear(addMonths(now, 3));
}

/** Returns whether the student's grade still appears to be that of an earlier school year. */
function hasOutdatedGrade(student: StudentSummary, schoolYear: number): boolean {
  const summerStart = new Date(schoolYear, JUNE_MONTH_INDEX).toISOString();
  const isGradeUnchanged =
    (student.latestAssessment?.studentGrade ?? student.grade) === student.grade;
  return student.createdAt < summerStart && isGradeUnchanged;
}

export function getDefaultPromotionAction(
  student: StudentSummary,
  settings: Pick<Settings, 'promotedSchoolYear'>,
  now: Date,
): PromotionAction {
  const schoolYear = getPromotionSchoolYear(now);
  const isUpToDate =
    settings.promotedSchoolYear === schoolYear || !hasOutdatedGrade(student, schoolYear);
  if (isUpToDate || student.grade === 'Other') return 'keep';
  return student.grade === '5' ? 'archive' : 'promote';
}

export function applyPromotionAction(
  student: Student,
  action: PromotionAction,
  now: Date,
): Student {
  if (action === 'promote') return { ...student, grade: getNextGrade(student.grade) };
  return action === 'archive' ? { ...student, archivedAt: now.toISOString() } : student;
}

/** True once a school year, before its first assessment, if last year's students are present. */
export function shouldOfferPromotion(
  students: readonly StudentSummary[],
  settings: Pick<Settings, 'promotedSchoolYear' | 'promotionOfferedSchoolYear'>,
  now: Date,
): boolean {
  const schoolYear = getSchoolYear(now);
  const handledSchoolYear = Math.max(
    settings.promotedSchoolYear ?? 0,
    settings.promotionOfferedSchoolYear ?? 0,
  );
  if (handledSchoolYear >= schoolYear) return false;
  const schoolYearStart = getSchoolYearStart(now).toISOString();
  const hasRecordThisYear = students.some(
    ({ latestAssessment }) =>
      latestAssessment !== null && latestAssessment.assessedAt >= schoolYearStart,
  );
  return (
    !hasRecordThisYear &&
    students.some((student) => isActive(student) && hasOutdatedGrade(student, schoolYear))
  );
}
