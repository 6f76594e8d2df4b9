import { getPieceLabel } from '@upbow/shared/pieces';
import { getGoalFraction } from '@upbow/shared/practice';
import type { LessonReport } from '@upbow/shared/report';
import type { TFunction } from 'i18next';

import type { ChartContent } from '@/components/charts/BarChartCard';
import { createPracticeChart } from '@/components/insights/practice-chart';
import type { Formatters } from '@/i18n';

export interface ReportLine {
  label: string;
  value: string;
}

/** A report in the player's words. The preview, the page and the plain text all render this. */
export interface ReportContent {
  language: string;
  title: string;
  period: string;
  figures: ReportLine[];
  chart: ChartContent;
  areas: {
    title: string;
    lines: (ReportLine & { colour: string | undefined; fraction: number })[];
  };
  /** Pieces and notes. A section without lines is left out. */
  sections: { title: string; lines: ReportLine[] }[];
  footer: string;
}

function formatTempos(
  { firstBpm, lastBpm }: LessonReport['pieces'][number],
  t: TFunction,
): string | undefined {
  return lastBpm
    ? t('units.bpm', { bpm: firstBpm === lastBpm ? lastBpm : `${firstBpm} → ${lastBpm}` })
    : undefined;
}

function joinParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function createReportContent(
  report: LessonReport,
  includesNotes: boolean,
  t: TFunction,
  formatters: Formatters,
): ReportContent {
  const { language, formatAreaName, formatDate, formatDateRange, formatDuration, formatNumber } =
    formatters;
  const pieceLines = report.pieces.map((entry) => ({
    label: joinParts(entry.piece.title, entry.piece.composer),
    value: joinParts(
      formatDuration(entry.seconds),
      formatTempos(entry, t),
      entry.piece.targetBpm ? t('pieces.target', { bpm: entry.piece.targetBpm }) : undefined,
    ),
  }));
  const reportedPieces = report.pieces.map((entry) => entry.piece);
  const noteLines = (includesNotes ? report.notes : []).map(({ date, area, piece, text }) => ({
    label: joinParts(
      formatDate(date, 'medium'),
      formatAreaName(area),
      piece && getPieceLabel(piece, reportedPieces),
    ),
    value: text,
  }));

  return {
    language,
    title: t('report.title'),
    period: formatDateRange(report.range),
    figures: [
      {
        label: t('report.daysPractised'),
        value: t('report.outOf', {
          value: formatNumber(report.dayCount),
          total: formatNumber(report.dueDayCount),
        }),
      },
      { label: t('insights.total'), value: formatDuration(report.seconds) },
      { label: t('insights.sessions'), value: formatNumber(report.sessionCount) },
      ...(report.restDayCount > 0
        ? [{ label: t('report.restDays'), value: formatNumber(report.restDayCount) }]
        : []),
    ],
    chart: createPracticeChart(report, t, formatters),
    areas: {
      title: t('report.areas'),
      lines: report.areas.map(({ area, seconds, goalSeconds }) => ({
        label: formatAreaName(area),
        value:
          goalSeconds > 0
            ? t('report.outOf', {
                value: formatDuration(seconds),
                total: formatDuration(goalSeconds),
              })
            : formatDuration(seconds),
        colour: area?.colour,
        fraction: goalSeconds > 0 ? getGoalFraction(seconds, goalSeconds / 60) : 0,
      })),
    },
    sections: [
      { title: t('pieces.title'), lines: pieceLines },
      { title: t('session.notes'), lines: noteLines },
    ].filter(({ lines }) => lines.length > 0),
    footer: t('report.footer'),
  };
}
