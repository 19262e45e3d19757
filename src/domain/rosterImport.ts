import { BYTES_PER_MEGABYTE } from './limits';
import { isNameSuffix } from './names';
import type { RosterColumns } from './rosterColumns';
import { parseGradeText } from './rosterGrades';
import {
  joinNameParts,
  parseFullName,
  removeListDecoration,
  splitTrailingGrade,
  type RosterName,
} from './rosterNames';
import { readRosterTable, type RosterRow } from './rosterTable';
import { foldText } from './text';
import type { Grade } from './types';

export const MAX_ROSTER_BYTES = 2 * BYTES_PER_MEGABYTE;
const MAX_STUDENT_COUNT = 2000;
/** Some exports have a row for each contact of a student. */
const MAX_ROW_COUNT = 10 * MAX_STUDENT_COUNT;

export const ROSTER_TOO_LARGE_MESSAGE =
  'This list is larger than 2 MB, the limit for one import. Import one class or grade at a time.';
const TOO_MANY_STUDENTS_MESSAGE =
  'This list has more than 2,000 students, the limit for one import. Import one class or grade at a time.';
const NOT_UTF8_MESSAGE =
  "This file is a workbook or isn't UTF-8 text. In Excel, Numbers or Google Sheets, save it as “CSV UTF-8”, or copy the names and paste them here.";

const ADULT_ROLE =
  /teacher|instructor|aide|admin|guardian|parent|relative|proctor|staff|principal|counselor|^ta$/;
const INACTIVE_STATUS = /deleted|inactive|withdr[ae]w|dropped|transferred|exited|graduated/;
const SUMMARY_LABEL =
  /^(total|count|points possible|(class )?average|test student|student, test)\b|^(date|points)$/;

export interface SkippedRow {
  rowNumber: number;
  text: string;
  reason: string;
}

export interface Roster {
  students: { name: string; grade: Grade | null }[];
  /** For each of `students`, the name with first and last names exchanged. */
  swappedNames: string[];
  skippedRows: SkippedRow[];
  /** If not null, the list is refused and the other fields are empty. */
  errorMessage: string | null;
}

function createRefusal(errorMessage: string): Roster {
  return { students: [], swappedNames: [], skippedRows: [], errorMessage };
}

function getCell(row: RosterRow, index: number | undefined): string {
  return index === undefined ? '' : (row.cells[index] ?? '');
}

function getNameCell(row: RosterRow, index: number | undefined): string {
  return removeListDecoration(getCell(row, index));
}

function readStudent(row: RosterRow, columns: RosterColumns): RosterName & { grade: Grade | null } {
  const columnGrade = parseGradeText(getCell(row, columns.grade));
  if (columns.fullName !== undefined) {
    const { nameText, grade } = splitTrailingGrade(getNameCell(row, columns.fullName));
    return { ...parseFullName(nameText), grade: columnGrade ?? grade };
  }
  const { nameText: firstName, grade } = splitTrailingGrade(getNameCell(row, columns.firstName));
  const lastName = getNameCell(row, columns.lastName);
  const suffix = getCell(row, columns.suffix);
  // "Martin King, Jr." and "King, Jr., Martin" put the suffix in the first name column.
  const name = isNameSuffix(firstName)
    ? joinNameParts(suffix, lastName, firstName)
    : joinNameParts(firstName, lastName, isNameSuffix(suffix) ? suffix : '');
  return { ...name, grade: columnGrade ?? grade };
}

function getSkipReason(row: RosterRow, columns: RosterColumns, name: string): string | null {
  if (row.isHeading || SUMMARY_LABEL.test(foldText(name)))
    return 'A heading or total, not a student';
  if (!/\p{L}/u.test(name)) return 'No student name';
  const role = getCell(row, columns.role);
  if (ADULT_ROLE.test(foldText(role))) return `Not a student (${role})`;
  const status = getCell(row, columns.status);
  return INACTIVE_STATUS.test(foldText(status)) ? `No longer enrolled (${status})` : null;
}

/** Reads a pasted or exported class list. Never throws. */
export function parseRoster(text: string): Roster {
  if (text.length > MAX_ROSTER_BYTES) return createRefusal(ROSTER_TOO_LARGE_MESSAGE);
  if (text.includes('\0')) return createRefusal(NOT_UTF8_MESSAGE);

  const normalizedText = text
    .normalize('NFKC')
    .replace(/[\uFEFF\u200B\u200E\u200F]/g, '')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n');
  const rowCount = normalizedText.split('\n').filter((line) => /[^\s,;|]/.test(line)).length;
  if (rowCount > MAX_ROW_COUNT) return createRefusal(TOO_MANY_STUDENTS_MESSAGE);
  const { rows, columns, malformedRowNumber } = readRosterTable(normalizedText);
  if (malformedRowNumber !== null) {
    return createRefusal(
      `Row ${malformedRowNumber} has a quotation mark (") that is out of place or never closed. Remove it and try again.`,
    );
  }

  const roster: Roster = { students: [], swappedNames: [], skippedRows: [], errorMessage: null };
  const rowNumberByStudentKey = new Map<string, number>();
  for (const row of rows) {
    const { name, swappedName, grade } = readStudent(row, columns);
    // Without an id, a repeated name may be a second child, so only an id proves a repeated row.
    const id = getCell(row, columns.id);
    const studentKey = `${id} ${foldText(name)}`;
    const firstRowNumber = id === '' ? undefined : rowNumberByStudentKey.get(studentKey);
    const reason =
      firstRowNumber === undefined
        ? getSkipReason(row, columns, name)
        : `Same student as row ${firstRowNumber}`;
    if (reason !== null) {
      const rowText = name === '' || row.isHeading ? row.cells.filter(Boolean).join(', ') : name;
      roster.skippedRows.push({ rowNumber: row.rowNumber, text: rowText, reason });
      continue;
    }
    if (roster.students.length === MAX_STUDENT_COUNT)
      return createRefusal(TOO_MANY_STUDENTS_MESSAGE);
    rowNumberByStudentKey.set(studentKey, row.rowNumber);
    roster.students.push({ name, grade });
    roster.swappedNames.push(swappedName);
  }
  return roster;
}

export function parseRosterFile(bytes: Uint8Array): Roster {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return createRefusal(NOT_UTF8_MESSAGE);
  }
  return parseRoster(text);
}
