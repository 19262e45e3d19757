import escapeHtml from 'escape-html';

import type { ChartSeries } from '@/domain/chartSeries';
import { LEVEL_LABELS } from '@/domain/formatting';

import { renderChartSvg } from './chartSvg';
import type { Report, ReportBlock, ReportSection, ReportTableRow } from './reportModel';
import { REPORT_STYLES } from './reportStyles';

const CONTENT_WIDTH = 680;
const CHART_HEIGHT = 200;

const LEGEND_SYMBOLS: Record<ChartSeries['legend'][number]['symbol'], string> = {
  filled: '●',
  hollow: '○',
  dashed: '- - -',
  letter: 'A',
};

/** Markup that is already escaped. */
class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = string | number | Html | Html[] | null | undefined;

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return escapeHtml(String(value ?? ''));
}

/** A template tag that escapes every interpolated value that is not `Html`. */
function markup(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

function renderHeading(heading: string | undefined, caption?: string): Html | null {
  if (heading === undefined) return null;
  return markup`<div class="heading"><h2>${heading}</h2><span class="muted">${caption}</span></div>`;
}

function renderChart(series: ChartSeries, width: number): Html {
  const legend = series.legend.map(
    ({ symbol, label }) => markup`<span><b>${LEGEND_SYMBOLS[symbol]}</b> ${label}</span>`,
  );
  return markup`<figure>
    <h2>${series.title}</h2>
    ${new Html(renderChartSvg(series, width, CHART_HEIGHT))}
    <figcaption class="muted"><span>${series.caption}</span>${legend}</figcaption>
  </figure>`;
}

function renderTableRow(row: ReportTableRow): Html {
  const noteRow =
    row.note === null
      ? null
      : markup`<tr><td class="note text muted" colspan="${row.cells.length + 1}">${row.note}</td></tr>`;
  return markup`<tbody><tr>
    <td><b>${row.title}</b><div class="muted">${row.subtitle}</div></td>
    ${row.cells.map((cell) => markup`<td>${cell}</td>`)}
  </tr>${noteRow}</tbody>`;
}

function renderBlockContent(block: ReportBlock): Html {
  switch (block.kind) {
    case 'score':
      return markup`${renderHeading(block.heading)}<div class="score">
        <div class="score-value ${block.level}"><b>${block.accuracyText}</b>${LEVEL_LABELS[block.level]}</div>
        <div class="score-details"><h2>${block.title}</h2>${block.lines.map((line) => markup`<p>${line}</p>`)}</div>
      </div>`;
    case 'statistics': {
      const tiles = block.statistics.map(
        ({ label, value }) =>
          markup`<div class="tile"><b>${value}</b><span class="muted">${label}</span></div>`,
      );
      return markup`${renderHeading(block.heading, block.caption)}
        <div class="tiles">${tiles}</div>
        ${block.summary === undefined ? null : markup`<p class="summary">${block.summary}</p>`}`;
    }
    case 'charts': {
      const width = CONTENT_WIDTH / block.charts.length;
      return markup`<div class="charts">${block.charts.map((chart) => renderChart(chart, width))}</div>`;
    }
    case 'definitions': {
      const entries = block.entries.map(
        ({ term, description }) => markup`<dt>${term}</dt><dd class="muted">${description}</dd>`,
      );
      return markup`${renderHeading(block.heading)}<dl>${entries}</dl>`;
    }
    case 'paragraph':
      return markup`${renderHeading(block.heading)}<p class="text">${block.text}</p>`;
    case 'table':
      return markup`${renderHeading(block.heading)}<table>
        <thead><tr>${block.columns.map((column) => markup`<th>${column}</th>`)}</tr></thead>
        ${block.rows.map(renderTableRow)}
      </table>`;
  }
}

function renderSection(section: ReportSection): Html {
  return markup`<section>
    <header>
      <div><h1>${section.title}</h1><p class="muted">${section.subtitle}</p></div>
      <div class="brand muted"><b>ReadTally</b>${section.label}</div>
    </header>
    ${section.blocks.map((block) => markup`<div class="block">${renderBlockContent(block)}</div>`)}
  </section>`;
}

export function renderReportHtml(report: Report): string {
  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${report.fileNameParts.join(' - ')}</title>
<style>${new Html(REPORT_STYLES)}</style>
</head>
<body>${report.sectionBuilders.map((buildSection) => renderSection(buildSection()))}</body>
</html>`.markup;
}
