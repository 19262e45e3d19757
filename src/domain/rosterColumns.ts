import { isNameSuffix } from './names';
import { parseGradeText } from './rosterGrades';
import { isNameLike, removeListDecoration, splitTrailingGrade } from './rosterNames';
import { foldText } from './text';

type ColumnRole =
  'fullName' | 'firstName' | 'lastName' | 'suffix' | 'grade' | 'id' | 'role' | 'status';

/** The cell index of each column that the list has. */
export type RosterColumns = Partial<Record<ColumnRole, number>>;

const STUDENT_QUALIFIER = /students?|pupils?|child(ren|s)?|learners?|scholars?|^st[ud](?!d)/g;
const NEUTRAL_QUALIFIER = /legal|current|official|required|optional|^(nameof)(?=.)/g;

/** Matched against a whole header, so that "Teacher First Name" or "Class Name" matches nothing. */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['firstName', /^(first(name)?s?|given(name)?s?|forenames?|fname|namefirst|nombres?)$/],
  [
    'lastName',
    /^(last(name|initial|surname)?s?|surnames?|family(name)|lname|namelast|apellidos?)$/,
  ],
  [
    'fullName',
    /^((full|display|sortable|sort)?names?|nameof(the)?|nombrecompleto|(full)?(name)?(last(name)?first(name)?(m|mi|middle(name)?)?|first(name)?(and)?last(name)?|lfm?|fml)(name)?)$/,
  ],
  [
    'grade',
    /^(enrolled)?(grades?|gr|grd|grado|year(?=level|group))(level|lvl|group|code)?s?(k\d+)?$/,
  ],
  ['id', /^((sis|local|state|perm|user|sourced|unique|district)?id(number)?|number|num|no)$/],
  ['role', /^(roles?|usertype|userrole|type)$/],
  ['status', /^(enroll(ment)?)?status$/],
];

function classifyHeader(cell: string): { role: ColumnRole; isQualified: boolean } | null {
  if (cell.length > 60) return null;
  const header = foldText(cell)
    .replace(/(?<=.)#/, 'number')
    .replace(/[^a-z0-9]/g, '');
  const unqualified = header.replace(STUDENT_QUALIFIER, '');
  const isQualified = unqualified !== header;
  const subject = unqualified.replace(NEUTRAL_QUALIFIER, '');
  if (isQualified && subject === '') return { role: 'fullName', isQualified: false };
  const role = HEADER_PATTERNS.find(([, pattern]) => pattern.test(subject))?.[0];
  return role ? { role, isQualified } : null;
}

/** Returns null unless `cells` is a header row with a name column. "Student ID" beats "ID". */
export function readHeaderColumns(cells: readonly string[]): RosterColumns | null {
  const unqualified: RosterColumns = {};
  const qualified: RosterColumns = {};
  for (const [index, cell] of cells.entries()) {
    const header = classifyHeader(cell);
    if (header) (header.isQualified ? qualified : unqualified)[header.role] ??= index;
  }
  const columns = { ...unqualified, ...qualified };
  const { fullName, firstName, lastName, ...otherColumns } = columns;
  // Unqualified first and last names beside "Student name" are those of a parent or a teacher.
  const prefersFullName = qualified.fullName !== undefined && qualified.firstName === undefined;
  if (firstName !== undefined && lastName !== undefined && !prefersFullName) {
    return { ...otherColumns, firstName, lastName };
  }
  if (
    fullName !== undefined &&
    lastName !== undefined &&
    firstName === undefined &&
    !prefersFullName
  ) {
    return { ...otherColumns, firstName: fullName, lastName };
  }
  const nameIndex = fullName ?? firstName ?? lastName;
  return nameIndex === undefined ? null : { ...otherColumns, fullName: nameIndex };
}

function isMostly(cells: readonly string[], predicate: (cell: string) => boolean): boolean {
  return cells.filter(predicate).length * 2 > cells.length;
}

function isNameCell(cell: string): boolean {
  return isNameLike(splitTrailingGrade(removeListDecoration(cell)).nameText);
}

/** Infers the columns of a list without a header row from their content. */
export function inferColumns(rows: readonly string[][], isLastNameFirst: boolean): RosterColumns {
  const columnCount = Math.min(50, Math.max(0, ...rows.map((cells) => cells.length)));
  const columns = Array.from({ length: columnCount }, (_, index) =>
    rows.flatMap((cells) => cells[index] || []),
  );
  const isGradeColumn = columns.map((cells) =>
    isMostly(cells, (cell) => parseGradeText(cell) !== null),
  );
  const isNameColumn = columns.map(
    (cells, index) => !isGradeColumn[index] && isMostly(cells, isNameCell),
  );
  const nameIndex = Math.max(0, isNameColumn.indexOf(true));

  const gradeIndex = columns.findIndex((cells, index) => {
    const isRowNumber =
      index < nameIndex && cells.every((cell, rowIndex) => parseInt(cell, 10) === rowIndex + 1);
    return isGradeColumn[index] && index !== nameIndex && !isRowNumber;
  });
  const grade = gradeIndex === -1 ? undefined : gradeIndex;

  const nextCells = columns[nameIndex + 1] ?? [];
  const hasFullNames = isMostly(columns[nameIndex] ?? [], (cell) =>
    removeListDecoration(cell).includes(' '),
  );
  const hasTwoNameColumns =
    isNameColumn[nameIndex + 1] === true &&
    (!hasFullNames || (isLastNameFirst && isMostly(nextCells, (cell) => cell.length > 1)));
  if (!hasTwoNameColumns) return { fullName: nameIndex, grade };
  const suffixIndex = columns.findIndex(
    (cells, index) => index > nameIndex + 1 && cells.some(isNameSuffix),
  );
  return {
    firstName: isLastNameFirst ? nameIndex + 1 : nameIndex,
    lastName: isLastNameFirst ? nameIndex : nameIndex + 1,
    suffix: suffixIndex === -1 ? undefined : suffixIndex,
    grade,
  };
}
