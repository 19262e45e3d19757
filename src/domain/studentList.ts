import { endOfDay } from 'date-fns/endOfDay';
import { subDays } from 'date-fns/subDays';

import { splitName } from './names';
import { compareText, foldText, getSearchTerms, matchesSearchTerms } from './text';
import type { LatestLevel, Student, StudentSummary } from './types';

export const STUDENT_SORTS = ['firstName', 'lastName', 'lastAssessed', 'accuracy'] as const;
export type StudentSort = (typeof STUDENT_SORTS)[number];

const OVERDUE_DAY_COUNT = 28;
const FRUSTRATIONAL_OVERDUE_DAY_COUNT = 14;

export function isActive(student: Student): boolean {
  return student.archivedAt === null;
}

export function getLatestLevel(student: StudentSummary): LatestLevel {
  return student.latestAssessment?.level ?? 'notAssessed';
}

export function countLatestLevels(
  students: readonly StudentSummary[],
): Record<LatestLevel, number> {
  const counts = { independent: 0, instructional: 0, frustrational: 0, notAssessed: 0 };
  for (const student of students) counts[getLatestLevel(student)] += 1;
  return counts;
}

/** Returns a predicate, so that the two date limits are computed once for a whole class. */
export function createOverduePredicate(now: Date): (student: StudentSummary) => boolean {
  const getDayEnd = (daysAgo: number): string => endOfDay(subDays(now, daysAgo)).toISOString();
  const defaultLimit = getDayEnd(OVERDUE_DAY_COUNT);
  const frustrationalLimit = getDayEnd(FRUSTRATIONAL_OVERDUE_DAY_COUNT);
  return ({ latestAssessment: latest }) =>
    latest === null ||
    latest.assessedAt <= (latest.level === 'frustrational' ? frustrationalLimit : defaultLimit);
}

/** Returns the overdue students: Frustrational first, then by the age of the latest record. */
export function listOverdueStudents(
  students: readonly StudentSummary[],
  now: Date,
): StudentSummary[] {
  const overdueStudents = sortStudents(
    filterStudents(students, { status: 'overdue', groupName: null }, now),
    'lastAssessed',
  );
  return [
    ...overdueStudents.filter((student) => getLatestLevel(student) === 'frustrational'),
    ...overdueStudents.filter((student) => getLatestLevel(student) !== 'frustrational'),
  ];
}

function getAssessedTime({ latestAssessment }: StudentSummary): number {
  return latestAssessment === null ? 0 : Date.parse(latestAssessment.assessedAt);
}

function sortByNumber<T>(items: readonly T[], getKey: (item: T) => number): T[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

/**
 * Requires `students` in name order, as `listStudents` returns them; the sort is stable, so that
 * order breaks ties. The oldest record or the lowest accuracy comes first.
 */
export function sortStudents(
  students: readonly StudentSummary[],
  sort: StudentSort,
): StudentSummary[] {
  switch (sort) {
    case 'firstName':
      return [...students];
    case 'lastName':
      return students
        .map((student) => ({ student, lastName: splitName(student.name).lastName }))
        .sort((first, second) => compareText(first.lastName, second.lastName))
        .map(({ student }) => student);
    case 'lastAssessed':
      return sortByNumber(students, getAssessedTime);
    case 'accuracy':
      return sortByNumber(
        students,
        (student) => student.latestAssessment?.accuracy ?? Number.MAX_VALUE,
      );
  }
}

export function searchStudents<T extends Student>(students: readonly T[], query: string): T[] {
  const searchTerms = getSearchTerms(query);
  return students.filter((student) => matchesSearchTerms(student.name, searchTerms));
}

export function listGroupNames(students: readonly Student[]): string[] {
  const groupNames = new Set(students.flatMap((student) => student.groupName ?? []));
  return [...groupNames].sort(compareText);
}

export function findStudentsByName<T extends Student>(students: readonly T[], name: string): T[] {
  const foldedName = foldText(name);
  return students.filter((student) => foldText(student.name) === foldedName);
}

export type StudentStatus = 'active' | 'overdue' | 'archived';

export const STUDENT_STATUS_LABELS: Record<StudentStatus, string> = {
  active: 'All students',
  overdue: 'Due',
  archived: 'Archived',
};

export function filterStudents(
  students: readonly StudentSummary[],
  filter: { status: StudentStatus; groupName: string | null },
  now: Date,
): StudentSummary[] {
  const isOverdue = createOverduePredicate(now);
  return students.filter(
    (student) =>
      isActive(student) === (filter.status !== 'archived') &&
      (filter.status !== 'overdue' || isOverdue(student)) &&
      (filter.groupName === null || student.groupName === filter.groupName),
  );
}
