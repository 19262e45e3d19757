import escapeHtml from 'escape-html';

import { layOutChart, type PositionedLabel } from '@/domain/chartLayout';
import type { ChartSeries } from '@/domain/chartSeries';

function renderLabels(labels: PositionedLabel[], className: string): string {
  return labels
    .map(
      ({ x, y, text }) => `<text class="${className}" x="${x}" y="${y}">${escapeHtml(text)}</text>`,
    )
    .join('');
}

/** The classes are styled by `REPORT_STYLES`. */
export function renderChartSvg(series: ChartSeries, width: number, height: number): string {
  const layout = layOutChart(series, width, height);
  const { left, right } = layout.plot;
  const markedPoints = layout.markerRadius === null ? [] : layout.points;
  return [
    `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    ...layout.bands.map(
      (band) =>
        `<rect class="${band.level}" x="${left}" y="${band.y}" width="${right - left}" height="${band.height}"/>`,
    ),
    ...layout.gridLineYs.map(
      (y) => `<line class="grid" x1="${left}" x2="${right}" y1="${y}" y2="${y}"/>`,
    ),
    ...layout.dashedLines.map(
      ({ x1, x2, y }) => `<line class="dashed" x1="${x1}" x2="${x2}" y1="${y}" y2="${y}"/>`,
    ),
    `<polyline points="${layout.points.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`,
    ...markedPoints.map(
      ({ x, y, isHollow }) =>
        `<circle class="${isHollow ? 'hollow' : 'filled'}" cx="${x}" cy="${y}" r="${layout.markerRadius}"/>`,
    ),
    renderLabels(layout.valueLabels, 'value-label'),
    renderLabels(layout.timeLabels, 'time-label'),
    renderLabels(layout.annotations, 'annotation'),
    '</svg>',
  ].join('');
}
