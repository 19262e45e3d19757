import { formatInteger } from '@/domain/formatting';

import type { ReportBlock, ReportTableRow } from './reportModel';

// Estimates in CSS pixels. A page holds about 900, and the rest is spare for a different scale.
const MAX_TABLE_HEIGHT = 780;
const LINE_HEIGHT = 15;
const ROW_PADDING = 9;
const TITLE_CHARACTERS_PER_LINE = 26;
const CELL_CHARACTERS_PER_LINE = 18;
const NOTE_CHARACTERS_PER_LINE = 105;

function countLines(text: string | null, charactersPerLine: number): number {
  if (!text) return 0;
  return text
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
}

function estimateRowHeight(row: ReportTableRow): number {
  const titleLineCount =
    countLines(row.title, TITLE_CHARACTERS_PER_LINE) +
    countLines(row.subtitle, TITLE_CHARACTERS_PER_LINE);
  const cellLineCounts = row.cells.map((cell) => countLines(cell, CELL_CHARACTERS_PER_LINE));
  const lineCount =
    Math.max(titleLineCount, ...cellLineCounts) + countLines(row.note, NOTE_CHARACTERS_PER_LINE);
  return ROW_PADDING + lineCount * LINE_HEIGHT;
}

/**
 * Splits `rows` into tables that each fit a page, because WebKit does not repeat a header row.
 * `precedingHeight` is the height of the content above the first table on its page.
 */
export function buildTableBlocks(
  heading: string,
  columns: string[],
  rows: ReportTableRow[],
  precedingHeight = 0,
): ReportBlock[] {
  const pages: { rows: ReportTableRow[]; startIndex: number; height: number }[] = [];
  for (const [index, row] of rows.entries()) {
    const height = estimateRowHeight(row);
    const page = pages.at(-1);
    if (page && page.height + height <= MAX_TABLE_HEIGHT) {
      page.rows.push(row);
      page.height += height;
    } else {
      pages.push({
        rows: [row],
        startIndex: index,
        height: page ? height : height + precedingHeight,
      });
    }
  }
  return pages.map((page) => {
    const range = `${page.startIndex + 1}–${page.startIndex + page.rows.length} of ${formatInteger(rows.length)}`;
    return {
      kind: 'table',
      heading: pages.length > 1 ? `${heading} (${range})` : heading,
      columns,
      rows: page.rows,
    };
  });
}
