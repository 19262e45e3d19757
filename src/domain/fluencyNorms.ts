import { getSchoolYear } from './dates';
import { formatGrade } from './formatting';
import { calculateScores } from './scoring';
import type { AssessmentInput, Grade } from './types';

export const NORMS_CITATION =
  'Hasbrouck, J. & Tindal, G. (2017). An update to compiled ORF norms (Technical Report No. 1702). Behavioral Research and Teaching, University of Oregon.';
export const NORMS_SHORT_CITATION = 'Hasbrouck & Tindal (2017)';

export type Season = 'fall' | 'winter' | 'spring';

const PERCENTILES = [10, 25, 50, 75, 90] as const;
const FLUENCY_SUPPORT_GAP_WCPM = 10;

/** WCPM at each of `PERCENTILES`. */
type CutPoints = readonly [number, number, number, number, number];

const NORMS: Partial<Record<Grade, Partial<Record<Season, CutPoints>>>> = {
  '1': { winter: [9, 16, 29, 59, 97], spring: [18, 34, 60, 91, 116] },
  '2': {
    fall: [23, 36, 50, 84, 111],
    winter: [35, 59, 84, 109, 131],
    spring: [43, 72, 100, 124, 148],
  },
  '3': {
    fall: [40, 59, 83, 104, 134],
    winter: [62, 79, 97, 137, 161],
    spring: [63, 91, 112, 139, 166],
  },
  '4': {
    fall: [60, 75, 94, 125, 153],
    winter: [71, 95, 120, 143, 168],
    spring: [83, 105, 133, 160, 184],
  },
  '5': {
    fall: [64, 87, 121, 153, 179],
    winter: [84, 109, 133, 160, 183],
    spring: [102, 119, 146, 169, 195],
  },
};

export interface PercentileBand {
  season: Season;
  medianWcpm: number;
  /** Null below the 10th percentile. */
  lowerPercentile: number | null;
  /** Null at the 90th percentile or above. */
  upperPercentile: number | null;
}

/** The start and exclusive end, counted from January of the year in which the school year starts. */
const SEASON_MONTH_INDEXES: Record<Season, readonly [number, number]> = {
  fall: [7, 11],
  winter: [11, 14],
  spring: [14, 19],
};

/** Uses the local date: fall is August–November, winter December–February, spring March–July. */
function getSeason(assessedAt: string): Season {
  const date = new Date(assessedAt);
  const monthIndex = (date.getFullYear() - getSchoolYear(date)) * 12 + date.getMonth();
  if (monthIndex < SEASON_MONTH_INDEXES.fall[1]) return 'fall';
  return monthIndex < SEASON_MONTH_INDEXES.winter[1] ? 'winter' : 'spring';
}

/** Returns the start of the season of `assessedAt` and the start of the next one. */
export function getSeasonInterval(assessedAt: string): { startTime: number; endTime: number } {
  const schoolYear = getSchoolYear(new Date(assessedAt));
  const [startMonthIndex, endMonthIndex] = SEASON_MONTH_INDEXES[getSeason(assessedAt)];
  return {
    startTime: new Date(schoolYear, startMonthIndex).getTime(),
    endTime: new Date(schoolYear, endMonthIndex).getTime(),
  };
}

/** A `wcpm` equal to a cut point is in the band above it. Returns null where no norm exists. */
export function getPercentileBand(reading: {
  grade: Grade;
  assessedAt: string;
  wcpm: number | null;
}): PercentileBand | null {
  const { grade, assessedAt, wcpm } = reading;
  const season = getSeason(assessedAt);
  const cutPoints = NORMS[grade]?.[season];
  if (cutPoints === undefined || wcpm === null) return null;
  const reachedCount = cutPoints.filter((cutPoint) => wcpm >= cutPoint).length;
  return {
    season,
    medianWcpm: cutPoints[2],
    lowerPercentile: PERCENTILES[reachedCount - 1] ?? null,
    upperPercentile: PERCENTILES[reachedCount] ?? null,
  };
}

/** Returns, for example, "50th–75th". */
export function formatPercentileRange(band: PercentileBand): string {
  if (band.lowerPercentile === null) return `Below ${band.upperPercentile}th`;
  if (band.upperPercentile === null) return `${band.lowerPercentile}th or above`;
  return `${band.lowerPercentile}th–${band.upperPercentile}th`;
}

export function formatPercentileBand(band: PercentileBand): string {
  return band.upperPercentile === null
    ? `${band.lowerPercentile}th percentile or above`
    : `${formatPercentileRange(band)} percentile`;
}

export type NormComparison =
  | { band: PercentileBand; medianText: string; advice: string | null }
  | { band: null; reason: string };

function getMissingNormReason(record: AssessmentInput): string {
  if (record.studentGrade === 'K') return 'There are no national norms for kindergarten.';
  if (record.studentGrade === 'Other') return 'National norms are shown for grades 1 to 5 only.';
  if (record.studentGrade === '1' && getSeason(record.assessedAt) === 'fall') {
    return 'Grade 1 norms start in winter.';
  }
  if (record.durationMs === null) return 'Norms need a timed reading.';
  return 'Norms apply only to a first reading of a grade-level passage.';
}

export function compareWithNorms(record: AssessmentInput): NormComparison {
  const { wcpm } = calculateScores(record);
  const band = record.isNormEligible
    ? getPercentileBand({ grade: record.studentGrade, assessedAt: record.assessedAt, wcpm })
    : null;
  if (band === null || wcpm === null) return { band: null, reason: getMissingNormReason(record) };
  const gapWcpm = band.medianWcpm - wcpm;
  return {
    band,
    medianText: `${formatGrade(record.studentGrade)} ${band.season} median is ${band.medianWcpm} WCPM`,
    advice:
      gapWcpm >= FLUENCY_SUPPORT_GAP_WCPM
        ? `${gapWcpm} WCPM below the median suggests fluency support. One reading is not a diagnosis.`
        : null,
  };
}

/** Returns the codes of the Common Core fluency standards that `record` is evidence for. */
export function listFluencyStandards(record: AssessmentInput): string[] {
  const grade = record.studentGrade;
  if (grade === 'Other') return [];
  if (grade === 'K') return ['RF.K.4'];
  return [
    ...(record.isNormEligible ? [`RF.${grade}.4b`] : []),
    ...(record.selfCorrections > 0 ? [`RF.${grade}.4c`] : []),
  ];
}
