import Papa from 'papaparse';

import { isNameSuffix } from './names';
import { inferColumns, readHeaderColumns, type RosterColumns } from './rosterColumns';
import { parseGradeText } from './rosterGrades';
import { isNameLike, removeListDecoration } from './rosterNames';
import { collapseWhitespace, foldText } from './text';

const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROW_COUNT = 30;
/** Longer than any valid name, and short enough that no pattern match on a cell is slow. */
const MAX_CELL_LENGTH = 200;

const HEADING_WORD =
  /^(mrs?|ms|miss|mx|dr)\.? |\b(class(room)?|roster|list|(home)?room|period|teacher|school|elementary|students|total|report|semester|exported|printed|generated)\b|^(grade|page|group|table) \S{1,4}( of \d+)?:?$|^\S+ grade:?$|^names?\b|^sep=|^```|:$|^#\D|\b20\d\d\b/;

export interface RosterRow {
  /** From 1, as a spreadsheet numbers it. */
  rowNumber: number;
  cells: string[];
  isHeading: boolean;
}

export interface RosterTable {
  rows: RosterRow[];
  columns: RosterColumns;
  /** The number of the first row with unbalanced quotation marks. */
  malformedRowNumber: number | null;
}

function splitRows(text: string, delimiter: string, maxRowCount = 0): Omit<RosterTable, 'columns'> {
  // Papa Parse recognizes a quoted cell only if no space precedes the quotation mark.
  const unpaddedText = text.replace(new RegExp(`(^|[${delimiter}]) +"`, 'gm'), '$1"');
  const { data, errors } = Papa.parse<string[]>(unpaddedText, {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
  const rows = data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map((cell) => collapseWhitespace(cell).slice(0, MAX_CELL_LENGTH)),
      isHeading: false,
    }))
    .filter((row) => row.cells.some(Boolean));
  return { rows, malformedRowNumber: errors[0] ? (errors[0].row ?? 0) + 1 : null };
}

/** Returns the first of the rows that have the most recognized column headers. */
function findHeader(
  rows: RosterRow[],
): { row: RosterRow; columns: RosterColumns; score: number } | null {
  let header = null;
  for (const row of rows.slice(0, SAMPLE_ROW_COUNT)) {
    const columns = readHeaderColumns(row.cells);
    if (columns === null) continue;
    const score = Object.keys(columns).length + (row.cells.filter(Boolean).length > 1 ? 1 : 0);
    if (score > (header?.score ?? 0)) header = { row, columns, score };
  }
  return header;
}

/**
 * Papa Parse's own detection needs equal cell counts, so a title row or "Last, First" defeats it.
 * The delimiter that reveals a header wins, then the first that splits half of the rows.
 */
function chooseDelimiter(text: string): string {
  const sampleText = text.trim().replace(/\n[\s,;|]*\n/g, '\n');
  const candidates = DELIMITERS.map((delimiter) => {
    const { rows } = splitRows(sampleText, delimiter, SAMPLE_ROW_COUNT);
    const header = findHeader(rows);
    const splitRowCount = rows.filter((row) => row.cells.length > 1).length;
    const headerScore = header && header.row.cells.length > 1 ? header.score : 0;
    return { delimiter, score: headerScore * 2 + (splitRowCount * 2 >= rows.length ? 1 : 0) };
  });
  const maxScore = Math.max(...candidates.map(({ score }) => score));
  return maxScore === 0
    ? ','
    : (candidates.find(({ score }) => score === maxScore)?.delimiter ?? ',');
}

/** Rejoins an unquoted "Last, First" that made a row longer than its header. */
function rejoinFullName(cells: string[], nameIndex: number, headerCellCount: number): string[] {
  const endIndex = nameIndex + 1 + Math.max(0, cells.findLastIndex(Boolean) + 1 - headerCellCount);
  const nameCells = cells.slice(nameIndex, endIndex);
  const isSplitName = nameCells
    .slice(1)
    .every((cell) => isNameLike(cell) && parseGradeText(cell) === null);
  return isSplitName ? cells.toSpliced(nameIndex, nameCells.length, nameCells.join(', ')) : cells;
}

function readHeadedRows(rows: RosterRow[], header: RosterRow, columns: RosterColumns): RosterRow[] {
  const headerText = foldText(header.cells.join(' '));
  return rows
    .filter((row) => row !== header)
    .map((row) => ({
      rowNumber: row.rowNumber,
      isHeading: row.rowNumber < header.rowNumber || foldText(row.cells.join(' ')) === headerText,
      cells:
        columns.fullName === undefined
          ? row.cells
          : rejoinFullName(row.cells, columns.fullName, header.cells.length),
    }));
}

function isHeadingRow({ cells }: RosterRow): boolean {
  const firstText = cells.find((cell) => /\p{L}/u.test(cell)) ?? '';
  const isGradeBeforeName = parseGradeText(firstText) !== null && cells.filter(Boolean).length > 1;
  return !isGradeBeforeName && HEADING_WORD.test(foldText(firstText));
}

/** Returns whether `cells` is a list such as "Mia Tran, Noah Bell, Zoe Kim". */
function isInlineNameList(cells: string[]): boolean {
  const names = cells.map(removeListDecoration).filter(Boolean);
  return (
    names.length > 2 &&
    names.every((name) => isNameLike(name) && !isNameSuffix(name) && parseGradeText(name) === null)
  );
}

export function readRosterTable(text: string): RosterTable {
  const delimiter = chooseDelimiter(text);
  const { rows, malformedRowNumber } = splitRows(text, delimiter);
  const header = findHeader(rows);
  if (header) {
    return {
      rows: readHeadedRows(rows, header.row, header.columns),
      columns: header.columns,
      malformedRowNumber,
    };
  }

  const [firstRow] = rows;
  if (firstRow && rows.length === 1 && isInlineNameList(firstRow.cells)) {
    const nameRows = firstRow.cells.filter(Boolean).map((cell) => ({ ...firstRow, cells: [cell] }));
    return { rows: nameRows, columns: { fullName: 0 }, malformedRowNumber };
  }

  const markedRows = rows.map((row) => ({ ...row, isHeading: isHeadingRow(row) }));
  const sampleCells = markedRows
    .filter((row) => !row.isHeading)
    .slice(0, 200)
    .map((row) => row.cells);
  // A separator that is typed as punctuation means "Last, First". Cells mean first, then last.
  const isPunctuation =
    delimiter !== '\t' && new RegExp(`[^\\s\\d][${delimiter}] +[^\\s\\d]`).test(text);
  const hasOnlyNames = sampleCells.every((cells) => cells.filter(Boolean).length <= 2);
  const isLastNameFirst = isPunctuation || (delimiter === ',' && hasOnlyNames);
  return {
    rows: markedRows,
    columns: inferColumns(sampleCells, isLastNameFirst),
    malformedRowNumber,
  };
}
