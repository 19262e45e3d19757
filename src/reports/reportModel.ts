import type { ChartSeries } from '@/domain/chartSeries';
import type { Statistic } from '@/domain/statistics';
import type { Level, SpeedUnit } from '@/domain/types';

export interface ReportTableRow {
  title: string;
  subtitle: string;
  /** One for each of the table's `columns` after the first. */
  cells: string[];
  note: string | null;
}

/** The unit of pagination: a block is kept on one page. */
export type ReportBlock =
  | {
      kind: 'score';
      heading?: string;
      accuracyText: string;
      level: Level;
      title: string;
      lines: string[];
    }
  | {
      kind: 'statistics';
      heading?: string;
      caption?: string;
      statistics: Statistic[];
      summary?: string;
    }
  | { kind: 'charts'; charts: ChartSeries[] }
  | { kind: 'definitions'; heading: string; entries: { term: string; description: string }[] }
  | { kind: 'paragraph'; heading?: string; text: string }
  | { kind: 'table'; heading?: string; columns: string[]; rows: ReportTableRow[] };

/** A section starts a new page. */
export interface ReportSection {
  label: string;
  title: string;
  subtitle: string;
  blocks: ReportBlock[];
}

/** The content that both the preview and the PDF show. */
export interface Report {
  /** The leading parts of the file name, which the date follows. */
  fileNameParts: string[];
  /** Deferred, so that the preview of a large class builds only the sections that it shows. */
  sectionBuilders: (() => ReportSection)[];
}

export interface ReportOptions {
  includesNotes: boolean;
  primarySpeed: SpeedUnit;
  now: Date;
}
