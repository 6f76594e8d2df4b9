import type { ReportContent, ReportLine } from './report-content';

function formatLines(lines: readonly ReportLine[]): string[] {
  return lines.map(({ label, value }) => `• ${label}: ${value}`);
}

export function renderReportText({
  title,
  period,
  figures,
  chart,
  areas,
  sections,
}: ReportContent): string {
  const paragraphs = [
    [title, period],
    formatLines(figures),
    chart.bars.filter((bar) => bar.value > 0).map((bar) => `• ${bar.description}`),
    ...[areas, ...sections].map((section) => [section.title, ...formatLines(section.lines)]),
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
