import * as v from 'valibot';

import { groupByKey } from './collections';
import { formatCount } from './formatting';
import { studentEntries } from './recordSchemas';
import type { Roster } from './rosterImport';
import { isActive } from './studentList';
import { foldText } from './text';
import type { Grade, Student, StudentInput } from './types';

/** One student of a class list, as the teacher has edited it in the preview. */
export interface ImportRow {
  /** The id that a new student gets, so that a repeated import call adds nobody twice. */
  id: string;
  name: string;
  swappedName: string;
  grade: Grade | null;
  /** The teacher's choice, or null for the default: selected unless it repeats a student. */
  selectionOverride: boolean | null;
}

export interface ImportItem extends ImportRow {
  /** The stored student of the same name. */
  match: Student | null;
  isRepeatedName: boolean;
  isSelected: boolean;
  /** Null unless the row is selected and its name is invalid. */
  nameError: string | null;
}

export function createImportRows(roster: Roster, createId: () => string): ImportRow[] {
  return roster.students.map((student, index) => ({
    ...student,
    id: createId(),
    swappedName: roster.swappedNames[index] ?? student.name,
    selectionOverride: null,
  }));
}

export function isUnarchiving({ match }: Pick<ImportItem, 'match'>): boolean {
  return match !== null && !isActive(match);
}

function getNameError(name: string): string | null {
  return v.safeParse(studentEntries.name, name).issues?.[0].message ?? null;
}

/** Returns what must be fixed before the import, or null if nothing is. */
export function getImportBlocker(items: readonly ImportItem[]): string | null {
  const invalidNameCount = items.filter((item) => item.nameError !== null).length;
  if (invalidNameCount > 0)
    return `Fix ${formatCount(invalidNameCount, 'name')} marked in the list.`;
  const missingGradeCount = items.filter((item) => item.isSelected && item.grade === null).length;
  return missingGradeCount > 0
    ? `Choose a grade for ${formatCount(missingGradeCount, 'student')}.`
    : null;
}

/** Matches each stored student with at most one row, preferring the same grade. */
export function buildImportItems(
  rows: readonly ImportRow[],
  students: readonly Student[],
): ImportItem[] {
  const unmatchedByName = new Map<string, Student[]>(
    groupByKey(students, (student) => foldText(student.name)),
  );
  const rowsByName = groupByKey(rows, (row) => foldText(row.name));
  return rows.map((row) => {
    const foldedName = foldText(row.name);
    const candidates = unmatchedByName.get(foldedName) ?? [];
    const match =
      candidates.find((student) => isActive(student) && student.grade === row.grade) ??
      candidates.find(isActive) ??
      candidates[0] ??
      null;
    unmatchedByName.set(
      foldedName,
      candidates.filter((student) => student !== match),
    );
    const isSelected = row.selectionOverride ?? match === null;
    return {
      ...row,
      match,
      isRepeatedName: rowsByName.get(foldedName)?.[0] !== row,
      isSelected,
      nameError: isSelected ? getNameError(row.name) : null,
    };
  });
}

/** Returns the students to write: new ones, and archived matches to unarchive. */
export function getImportedStudents(
  items: readonly ImportItem[],
  groupName: string | null,
): StudentInput[] {
  return items.flatMap(({ id, name, grade, match, isSelected }) => {
    if (!isSelected || grade === null) return [];
    if (match !== null && isUnarchiving({ match })) {
      return { ...match, grade, groupName: groupName ?? match.groupName, archivedAt: null };
    }
    return { id, name, grade, groupName, notes: '', archivedAt: null };
  });
}
