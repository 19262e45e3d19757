import { LIGHT_COLORS as colors } from '@/constants/colors';
import { LEVELS } from '@/domain/types';

const LEVEL_STYLES = LEVELS.map(
  (level) =>
    `.${level} { background: ${colors[level].surface}; fill: ${colors[level].surface}; color: ${colors[level].text}; }`,
).join('\n');

/** Page margins come from the print options, because WebKit on iOS does not apply `@page`. */
export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; }
body { font: 11px/15px -apple-system, "Helvetica Neue", Arial, sans-serif; color: ${colors.text}; background: ${colors.surface}; overflow-wrap: break-word; }
section + section { break-before: page; page-break-before: always; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16px; padding-bottom: 8px; border-bottom: 2px solid ${colors.accent}; }
header > div:first-child { min-width: 0; }
h1 { font-size: 24px; line-height: 29px; }
h2 { font-size: 13px; line-height: 18px; }
.brand { flex: none; text-align: right; }
.brand b { display: block; font-size: 13px; color: ${colors.accentText}; }
.muted { color: ${colors.textSecondary}; }
.block { padding-top: 12px; break-inside: avoid; page-break-inside: avoid; }
.heading { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; margin-bottom: 4px; }
.text { white-space: pre-wrap; }
.score { display: flex; align-items: center; gap: 16px; }
.score-value { flex: none; width: 150px; padding: 10px; border: 1px solid; border-radius: 10px; text-align: center; font-size: 13px; font-weight: 600; }
.score-value b { display: block; font-size: 30px; line-height: 36px; }
.score-details { min-width: 0; font-size: 12px; line-height: 17px; }
.tiles { display: flex; gap: 6px; }
.tile { flex: 1; min-width: 0; padding: 6px 4px; border: 1px solid ${colors.border}; border-radius: 8px; text-align: center; }
.tile b { display: block; font-size: 15px; line-height: 20px; }
.summary { margin-top: 6px; font-size: 12px; }
.charts { display: flex; gap: 16px; }
figure { flex: 1; min-width: 0; }
figcaption { font-size: 10px; line-height: 13px; }
figcaption span { margin-right: 8px; display: inline-block; }
svg { display: block; width: 100%; height: auto; font-size: 10px; }
svg text { fill: ${colors.textSecondary}; text-anchor: middle; }
svg .value-label { text-anchor: end; }
svg .annotation { fill: ${colors.text}; font-weight: 700; }
svg .grid { stroke: ${colors.border}; }
svg .dashed { stroke: ${colors.textSecondary}; stroke-dasharray: 4 3; }
svg polyline { fill: none; stroke: ${colors.accentText}; stroke-width: 1.75; stroke-linejoin: round; }
svg circle { stroke: ${colors.accentText}; stroke-width: 1.5; }
svg .filled { fill: ${colors.accentText}; }
svg .hollow { fill: ${colors.surface}; }
dl { display: grid; grid-template-columns: 84px 1fr; gap: 1px 8px; }
dt { font-weight: 600; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 4px 5px; text-align: left; vertical-align: top; }
th { font-size: 10px; white-space: nowrap; background: ${colors.surfaceMuted}; }
td:first-child { overflow-wrap: anywhere; min-width: 120px; }
tbody { border-bottom: 1px solid ${colors.border}; break-inside: avoid; }
td.note { padding-top: 0; font-style: italic; }
${LEVEL_STYLES}
`;
