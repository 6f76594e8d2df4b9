import { escape } from 'html-escaper';

import { BRAND, createColours } from '@/theme';

import type { ReportContent, ReportLine } from './report-content';

/** Paper is always light, whatever the app's theme. */
function createStyleSheet(accent: string): string {
  const colours = createColours('light', accent);
  return `
    @page { margin: 16mm; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 10.5pt/1.45 ui-rounded, system-ui, sans-serif; color: ${colours.text}; overflow-wrap: anywhere; }
    header { padding-bottom: 10pt; border-bottom: 3pt solid ${accent}; }
    h1 { font-size: 24pt; line-height: 1.2; }
    h2 { margin: 20pt 0 8pt; font-size: 12pt; break-after: avoid; }
    header p, footer, .figures b, .chart { color: ${colours.secondaryText}; }
    footer { margin-top: 20pt; font-size: 8.5pt; }
    .figures { display: flex; gap: 8pt; margin-top: 14pt; }
    .figures div { flex: auto; padding: 9pt 12pt; border-radius: 8pt; background: ${colours.accent.tint}; }
    .figures b { font-size: 9pt; }
    .figures p { font-size: 16pt; font-weight: 700; }
    .chart { position: relative; display: flex; height: 110pt; margin: 14pt 0 30pt 26pt; font-size: 8pt; white-space: nowrap; }
    .rule { position: absolute; left: 0; right: 0; border-bottom: 1px solid ${colours.border}; }
    .rule span { position: absolute; right: 100%; top: -6pt; padding-right: 5pt; }
    .slot { position: relative; flex: 1; display: flex; align-items: flex-end; justify-content: center; }
    .slot i { width: 66%; max-width: 30pt; border-radius: 3pt 3pt 0 0; background: ${accent}; }
    .slot span { position: absolute; top: 100%; padding-top: 3pt; }
    .areas div { display: flex; flex-wrap: wrap; justify-content: space-between; margin-bottom: 8pt; break-inside: avoid; }
    .track, .track i { display: block; width: 100%; height: 5pt; border-radius: 3pt; background: ${colours.border}; }
    .lines div { padding: 5pt 0; border-top: 1px solid ${colours.border}; break-inside: avoid; }
    .lines p { white-space: pre-wrap; }`;
}

const MAX_AXIS_LABEL_COUNT = 16;

function renderLine({ label, value }: ReportLine, extraHtml = ''): string {
  return `<div><b>${escape(label)}</b><p>${escape(value)}</p>${extraHtml}</div>`;
}

function renderSection(className: string, title: string, rows: string[]): string {
  return `<h2>${escape(title)}</h2><section class="${className}">${rows.join('')}</section>`;
}

function renderChart({ title, ticks, bars }: ReportContent['chart']): string {
  const toPercent = (value: number): number => (100 * value) / Math.max(...ticks);
  const labelInterval = Math.ceil(bars.length / MAX_AXIS_LABEL_COUNT);
  return renderSection('chart', title, [
    ...ticks.map(
      (tick) => `<div class="rule" style="bottom: ${toPercent(tick)}%"><span>${tick}</span></div>`,
    ),
    ...bars.map(({ value, axisLabel }, index) => {
      const label = index % labelInterval === 0 ? escape(axisLabel) : '';
      return `<div class="slot"><i style="height: ${toPercent(value)}%"></i><span>${label}</span></div>`;
    }),
  ]);
}

function renderAreas({ title, lines }: ReportContent['areas']): string {
  const rows = lines.map(({ fraction, colour = BRAND.ink, ...line }) =>
    renderLine(
      line,
      `<span class="track"><i style="width: ${100 * fraction}%; background: ${escape(colour)}"></i></span>`,
    ),
  );
  return renderSection('areas', title, rows);
}

/** Returns a self-contained page. Every string is escaped, since most of them are the player's own. */
export function renderReportHtml(content: ReportContent, accent: string): string {
  const title = escape(content.title);
  const period = escape(content.period);
  const sections = content.sections.map((section) =>
    renderSection(
      'lines',
      section.title,
      section.lines.map((line) => renderLine(line)),
    ),
  );

  return `<!doctype html>
<html lang="${escape(content.language)}">
  <head>
    <meta charset="utf-8">
    <title>${title} ${period}</title>
    <style>${createStyleSheet(accent)}</style>
  </head>
  <body>
    <header><h1>${title}</h1><p>${period}</p></header>
    <section class="figures">${content.figures.map((line) => renderLine(line)).join('')}</section>
    ${renderChart(content.chart)}
    ${renderAreas(content.areas)}
    ${sections.join('')}
    <footer>${escape(content.footer)}</footer>
  </body>
</html>`;
}
