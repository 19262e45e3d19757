import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import type { ChartPoint, ChartSeries } from './chartSeries';
import { getLastItem } from './collections';
import type { Level } from './types';

const PLOT_MARGIN = { left: 32, top: 22, right: 4, bottom: 24 };
const POINT_INSET = 16;
const MIN_TIME_TICK_SPACING = 50;
const MAX_MARKER_RADIUS = 4;
const MIN_MARKER_RADIUS = 2;
const MAX_ANNOTATION_LENGTH = 6;
const ANNOTATION_CHARACTER_WIDTH = 7;

export interface PositionedPoint extends ChartPoint {
  x: number;
  y: number;
}

export interface PositionedLabel {
  x: number;
  y: number;
  text: string;
}

/** The geometry of a series in a box whose origin is its top left, for the screen and the PDF. */
export interface ChartLayout {
  plot: { left: number; top: number; right: number; bottom: number };
  points: PositionedPoint[];
  /** Smaller for dense points, and null if they are too dense for markers. */
  markerRadius: number | null;
  bands: { level: Level; y: number; height: number }[];
  gridLineYs: number[];
  dashedLines: { x1: number; x2: number; y: number }[];
  valueLabels: PositionedLabel[];
  timeLabels: PositionedLabel[];
  annotations: PositionedLabel[];
}

interface TickInterval {
  firstDate: Date;
  getNextDate(date: Date): Date;
  pattern: string;
}

function chooseTickInterval(startTime: number, dayCount: number, maxCount: number): TickInterval {
  const daysPerTick = dayCount / maxCount;
  if (dayCount < 75) {
    return {
      firstDate: addDays(startOfDay(startTime), 1),
      getNextDate: (date) => addDays(date, Math.ceil(daysPerTick)),
      pattern: 'MMM d',
    };
  }
  if (dayCount < 3 * 365) {
    return {
      firstDate: addMonths(startOfMonth(startTime), 1),
      getNextDate: (date) => addMonths(date, Math.ceil(daysPerTick / 30)),
      pattern: dayCount > 330 ? 'MMM ’yy' : 'MMM',
    };
  }
  return {
    firstDate: addMonths(startOfYear(startTime), 12),
    getNextDate: (date) => addMonths(date, 12 * Math.ceil(daysPerTick / 365)),
    pattern: 'yyyy',
  };
}

function listTimeTicks(
  startTime: number,
  endTime: number,
  maxCount: number,
): { time: number; text: string }[] {
  const dayCount = (endTime - startTime) / millisecondsInDay;
  if (dayCount < 2) {
    const times = [...new Set([startTime, endTime])];
    return times.map((time) => ({ time, text: format(time, 'MMM d, h:mm a') }));
  }
  const { firstDate, getNextDate, pattern } = chooseTickInterval(startTime, dayCount, maxCount);
  const ticks = [];
  for (let date = firstDate; date.getTime() <= endTime; date = getNextDate(date)) {
    ticks.push({ time: date.getTime(), text: format(date, pattern) });
  }
  return ticks;
}

/** Labels each change of text level, newest first, skipping labels that would overlap. */
function listAnnotations(points: PositionedPoint[]): PositionedLabel[] {
  const labels: PositionedLabel[] = [];
  let freeRightEdge = Infinity;
  for (const [index, point] of [...points.entries()].reverse()) {
    const { annotation } = point;
    if (annotation === null || annotation === points[index - 1]?.annotation) continue;
    const characters = [...annotation];
    const text =
      characters.length > MAX_ANNOTATION_LENGTH
        ? `${characters.slice(0, MAX_ANNOTATION_LENGTH - 1).join('')}…`
        : annotation;
    const halfWidth = (text.length * ANNOTATION_CHARACTER_WIDTH) / 2 + 2;
    if (point.x + halfWidth > freeRightEdge) continue;
    labels.push({ x: point.x, y: point.y - 10, text });
    freeRightEdge = point.x - halfWidth;
  }
  return labels;
}

export function layOutChart(series: ChartSeries, width: number, height: number): ChartLayout {
  const plot = {
    ...PLOT_MARGIN,
    right: width - PLOT_MARGIN.right,
    bottom: height - PLOT_MARGIN.bottom,
  };
  const startTime = series.points[0].time;
  const endTime = getLastItem(series.points).time;
  const minValue = series.valueTicks[0] ?? 0;
  const maxValue = series.valueTicks.at(-1) ?? 1;
  const innerWidth = plot.right - plot.left - 2 * POINT_INSET;

  function getX(time: number): number {
    const fraction = startTime === endTime ? 0.5 : (time - startTime) / (endTime - startTime);
    return plot.left + POINT_INSET + fraction * innerWidth;
  }
  function getY(value: number): number {
    return plot.bottom - ((value - minValue) / (maxValue - minValue)) * (plot.bottom - plot.top);
  }

  const points = series.points.map((point) => ({
    ...point,
    x: getX(point.time),
    y: getY(point.value),
  }));
  const markerRadius = Math.min(MAX_MARKER_RADIUS, innerWidth / points.length / 3);
  const maxTickCount = Math.max(2, Math.floor(innerWidth / MIN_TIME_TICK_SPACING));
  return {
    plot,
    points,
    markerRadius: markerRadius < MIN_MARKER_RADIUS ? null : markerRadius,
    bands: series.bands.map(({ level, min, max }) => ({
      level,
      y: getY(max),
      height: getY(min) - getY(max),
    })),
    gridLineYs: series.bands.length > 0 ? [] : series.valueTicks.map(getY),
    dashedLines: [
      ...series.bands.slice(1).map(({ max }) => ({ x1: plot.left, x2: plot.right, y: getY(max) })),
      ...series.medians.map((median) => ({
        x1: median.startTime <= startTime ? plot.left : getX(median.startTime),
        x2: median.endTime > endTime ? plot.right : getX(median.endTime),
        y: getY(median.value),
      })),
    ],
    valueLabels: series.valueTicks.map((value) => ({
      x: plot.left - 6,
      y: getY(value) + 4,
      text: String(value),
    })),
    timeLabels: listTimeTicks(startTime, endTime, maxTickCount).map(({ time, text }) => {
      const halfWidth = text.length * 3.2;
      const x = Math.min(Math.max(getX(time), plot.left + halfWidth / 2), width - halfWidth);
      return { x, y: height - 6, text };
    }),
    annotations: listAnnotations(points),
  };
}
