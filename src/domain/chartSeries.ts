import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

import { getLastItem, groupByKey, sumValues, type NonEmptyArray } from './collections';
import { formatDate } from './dates';
import {
  compareWithNorms,
  formatPercentileBand,
  getSeasonInterval,
  NORMS_SHORT_CITATION,
} from './fluencyNorms';
import {
  formatAccuracy,
  formatCount,
  formatPassageTitle,
  formatTextLevel,
  joinDetails,
  LEVEL_LABELS,
} from './formatting';
import {
  calculateMeanAccuracy,
  getLevel,
  INDEPENDENT_THRESHOLD,
  INSTRUCTIONAL_THRESHOLD,
  sumAccuracy,
} from './scoring';
import { calculateMeanSpeeds, MIN_TREND_RECORD_COUNT, type ScoredRecord } from './trends';
import type { Level } from './types';

const MAX_POINT_COUNT = 30;

export interface ChartPoint {
  time: number;
  value: number;
  isHollow: boolean;
  /** The text level, drawn beside the point. */
  annotation: string | null;
  valueText: string;
  detailText: string;
}

export interface ChartSeries {
  title: string;
  caption: string;
  /** Oldest first. */
  points: NonEmptyArray<ChartPoint>;
  /** Ascending. The first and last are the bounds of the value axis. */
  valueTicks: number[];
  bands: { level: Level; min: number; max: number }[];
  /** The grade's median over each season that has a norm-eligible record. */
  medians: { startTime: number; endTime: number; value: number }[];
  legend: { symbol: 'filled' | 'hollow' | 'dashed' | 'letter'; label: string }[];
}

interface Period {
  adjective: string;
  getStart(date: string): Date;
  formatLabel(date: string): string;
}

const DAY: Period = { adjective: 'Daily', getStart: startOfDay, formatLabel: formatDate };
const WEEK: Period = {
  adjective: 'Weekly',
  getStart: (date) => startOfWeek(date),
  formatLabel: (date) => `Week of ${formatDate(startOfWeek(date))}`,
};
const MONTH: Period = {
  adjective: 'Monthly',
  getStart: startOfMonth,
  formatLabel: (date) => format(date, 'MMMM yyyy'),
};

type RecordGroup = NonEmptyArray<ScoredRecord>;

/** Groups by the shortest period that gives at most `MAX_POINT_COUNT` groups, or else by month. */
function groupRecords(
  records: ScoredRecord[],
  getGroupKey: (record: ScoredRecord) => string,
): { period: Period | null; groups: RecordGroup[] } {
  const oldestFirst = records.toReversed();
  if (records.length <= MAX_POINT_COUNT)
    return { period: null, groups: oldestFirst.map((record) => [record]) };
  function groupByPeriod({ getStart }: Period): RecordGroup[] {
    const groups = groupByKey(
      oldestFirst,
      (record) => `${getStart(record.assessedAt).getTime()} ${getGroupKey(record)}`,
    );
    return [...groups.values()];
  }
  for (const period of [DAY, WEEK]) {
    const groups = groupByPeriod(period);
    if (groups.length <= MAX_POINT_COUNT) return { period, groups };
  }
  return { period: MONTH, groups: groupByPeriod(MONTH) };
}

type PointValues = Pick<ChartPoint, 'value' | 'valueText' | 'isHollow' | 'annotation'>;

/** Aggregates `records`, newest first. Records with different group keys never share a point. */
function buildPoints(
  records: ScoredRecord[],
  getGroupKey: (record: ScoredRecord) => string,
  getValues: (group: RecordGroup) => PointValues,
): Pick<ChartSeries, 'points' | 'caption'> {
  const { period, groups } = groupRecords(records, getGroupKey);
  const points = groups.map((group) => {
    const { assessedAt, passageTitle, textLevel } = getLastItem(group);
    const isMean = period !== null && group.length > 1;
    return {
      ...getValues(group),
      time: sumValues(group.map((record) => Date.parse(record.assessedAt))) / group.length,
      detailText: joinDetails(
        isMean ? period.formatLabel(assessedAt) : formatDate(assessedAt),
        isMean ? `mean of ${group.length}` : formatPassageTitle(passageTitle),
        formatTextLevel(textLevel),
      ),
    };
  });
  const countText = formatCount(records.length, 'assessment');
  return {
    points: points.sort((first, second) => first.time - second.time) as NonEmptyArray<ChartPoint>,
    caption: period ? `${period.adjective} means of ${countText}` : countText,
  };
}

function createTicks(min: number, max: number, step: number): number[] {
  return Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
}

function getAccuracyTicks(minAccuracy: number): number[] {
  if (minAccuracy > 70)
    return createTicks(Math.min(85, Math.ceil(minAccuracy / 5) * 5 - 5), 100, 5);
  const step = minAccuracy > 40 ? 10 : 20;
  return createTicks(Math.max(0, Math.ceil(minAccuracy / step) * step - step), 100, step);
}

/** Requires `records` newest first. Returns null if there are too few for a trend. */
export function buildAccuracySeries(records: ScoredRecord[]): ChartSeries | null {
  if (records.length < MIN_TREND_RECORD_COUNT) return null;
  const { points, caption } = buildPoints(
    records,
    () => '',
    (group) => {
      const value = calculateMeanAccuracy(sumAccuracy(group));
      const valueText = joinDetails(formatAccuracy(value), LEVEL_LABELS[getLevel(value)]);
      return { value, valueText, isHollow: false, annotation: getLastItem(group).textLevel };
    },
  );
  const valueTicks = getAccuracyTicks(Math.min(...points.map((point) => point.value)));
  const hasTextLevels = points.some((point) => point.annotation !== null);
  return {
    title: 'Accuracy',
    caption,
    points,
    valueTicks,
    bands: [
      { level: 'independent', min: INDEPENDENT_THRESHOLD, max: 100 },
      { level: 'instructional', min: INSTRUCTIONAL_THRESHOLD, max: INDEPENDENT_THRESHOLD },
      { level: 'frustrational', min: valueTicks[0] ?? 0, max: INSTRUCTIONAL_THRESHOLD },
    ],
    medians: [],
    legend: [
      { symbol: 'dashed', label: '90% and 95%' },
      ...(hasTextLevels ? [{ symbol: 'letter' as const, label: 'Text level' }] : []),
    ],
  };
}

function listMedians(records: ScoredRecord[]): ChartSeries['medians'] {
  const medians = new Map<string, ChartSeries['medians'][number]>();
  for (const record of records) {
    const { band } = compareWithNorms(record);
    if (band === null) continue;
    const median = { ...getSeasonInterval(record.assessedAt), value: band.medianWcpm };
    medians.set(`${median.startTime} ${median.value}`, median);
  }
  return [...medians.values()];
}

/** Requires `records` newest first. Returns null if too few of them are timed. */
export function buildWcpmSeries(records: ScoredRecord[]): ChartSeries | null {
  const timedRecords = records.filter((record) => record.durationMs !== null);
  if (timedRecords.length < MIN_TREND_RECORD_COUNT) return null;
  const { points, caption } = buildPoints(
    timedRecords,
    (record) => String(record.isNormEligible),
    (group) => {
      const value = calculateMeanSpeeds(group).wcpm ?? 0;
      const band = group.length === 1 ? compareWithNorms(group[0]).band : null;
      const valueText = joinDetails(`${value} WCPM`, band && formatPercentileBand(band));
      return { value, valueText, isHollow: !group[0].isNormEligible, annotation: null };
    },
  );
  const medians = listMedians(timedRecords);
  const maxValue = Math.max(...[...points, ...medians].map(({ value }) => value));
  const step =
    [10, 20, 25, 50].find((candidate) => maxValue < candidate * 5) ??
    Math.ceil(maxValue / 400) * 100;
  return {
    title: 'Words correct per minute',
    caption,
    points,
    valueTicks: createTicks(0, (Math.floor(maxValue / step) + 1) * step, step),
    bands: [],
    medians,
    legend: [
      { symbol: 'filled', label: 'First reading, grade level' },
      { symbol: 'hollow', label: 'Other reading' },
      ...(medians.length > 0
        ? [{ symbol: 'dashed' as const, label: `Grade median, ${NORMS_SHORT_CITATION}` }]
        : []),
    ],
  };
}
