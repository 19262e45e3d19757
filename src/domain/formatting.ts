import { ONE_MINUTE_MS } from './limits';
import type { Scores } from './scoring';
import type {
  AssessmentMode,
  Grade,
  LatestLevel,
  Level,
  RangeFilter,
  SpeedUnit,
  StudentInput,
} from './types';

export const MISSING_VALUE = '—';
export const NOT_ASSESSED_TEXT = 'Not assessed yet';

export const LEVEL_LABELS: Record<Level, string> = {
  independent: 'Independent',
  instructional: 'Instructional',
  frustrational: 'Frustrational',
};

export const LATEST_LEVEL_LABELS: Record<LatestLevel, string> = {
  ...LEVEL_LABELS,
  notAssessed: 'Not yet',
};

export const LEVEL_RANGE_LABELS: Record<Level, string> = {
  independent: '95% and above',
  instructional: '90% to 94.9%',
  frustrational: 'Below 90%',
};

export const RANGE_FILTER_LABELS: Record<RangeFilter, string> = {
  last10: 'Last 10',
  lastMonth: 'Last Month',
  allTime: 'All Time',
};

export const MODE_LABELS: Record<AssessmentMode, string> = {
  live: 'Live Assessment',
  manual: 'Manual Entry',
};

export const SPEED_UNIT_LABELS: Record<SpeedUnit, string> = { wpm: 'WPM', wps: 'WPS' };

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** Returns, for example, "1 record" or "1,200 records". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatAccuracy(accuracy: number): string {
  return `${accuracy.toFixed(1)}%`;
}

export function formatSignedNumber(value: number, decimalCount: number): string {
  const magnitude = Math.abs(value).toFixed(decimalCount);
  if (value === 0) return magnitude;
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

export function formatErrorRatio(errorRatio: number | null): string {
  return errorRatio === null ? 'no errors' : `1:${errorRatio}`;
}

export function formatSelfCorrectionRatio(selfCorrectionRatio: number | null): string {
  return selfCorrectionRatio === null ? MISSING_VALUE : `1:${selfCorrectionRatio}`;
}

export function formatOptionalInteger(value: number | null): string {
  return value === null ? MISSING_VALUE : formatInteger(value);
}

type Speeds = Pick<Scores, SpeedUnit>;

export function formatSpeed(speeds: Speeds, unit: SpeedUnit): string {
  if (unit === 'wpm') return formatOptionalInteger(speeds.wpm);
  return speeds.wps?.toFixed(2) ?? MISSING_VALUE;
}

/** Returns, for example, "100 WPM", or null for an untimed reading. */
export function formatSpeedWithUnit(speeds: Speeds, unit: SpeedUnit): string | null {
  return speeds[unit] === null ? null : `${formatSpeed(speeds, unit)} ${SPEED_UNIT_LABELS[unit]}`;
}

export function orderSpeedUnits(primarySpeed: SpeedUnit): SpeedUnit[] {
  return primarySpeed === 'wpm' ? ['wpm', 'wps'] : ['wps', 'wpm'];
}

/** Returns mm:ss.t, truncated to tenths of a second as a stopwatch does. */
export function formatDuration(durationMs: number | null): string {
  if (durationMs === null) return MISSING_VALUE;
  const minutes = String(Math.floor(durationMs / ONE_MINUTE_MS)).padStart(2, '0');
  const seconds = String(Math.floor((durationMs % ONE_MINUTE_MS) / 1000)).padStart(2, '0');
  return `${minutes}:${seconds}.${Math.floor((durationMs % 1000) / 100)}`;
}

export function formatGrade(grade: Grade): string {
  if (grade === 'K') return 'Kindergarten';
  return grade === 'Other' ? 'Other grade' : `Grade ${grade}`;
}

/** Text of several words, such as "Lexile 500L" or "Level J", needs no prefix. */
export function formatTextLevel(textLevel: string | null): string | null {
  if (textLevel === null) return null;
  return textLevel.includes(' ') ? textLevel : `Level ${textLevel}`;
}

/** Returns, for example, "Independent at J": a level describes one text, not the student. */
export function formatLevelAtText(level: Level, textLevel: string | null): string {
  return textLevel === null ? LEVEL_LABELS[level] : `${LEVEL_LABELS[level]} at ${textLevel}`;
}

export function formatPassageTitle(passageTitle: string | null): string {
  return passageTitle ?? 'Untitled passage';
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  // The left-to-right mark keeps a right-to-left part from reordering its neighbors.
  return parts
    .filter((part): part is string => Boolean(part))
    .map((part) => (/[\u0590-\u08FF]/.test(part) ? `\u200E${part}\u200E` : part))
    .join(' · ');
}

export function formatGradeAndGroup(student: Pick<StudentInput, 'grade' | 'groupName'>): string {
  return joinDetails(formatGrade(student.grade), student.groupName);
}
