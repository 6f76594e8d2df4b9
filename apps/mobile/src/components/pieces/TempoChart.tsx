import { createTicks } from '@upbow/shared/insights';
import { sampleTempoHistory } from '@upbow/shared/pieces';
import type { Piece } from '@upbow/shared/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChartCard } from '@/components/charts/BarChartCard';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useFormatters } from '@/providers';

const MAX_POINT_COUNT = 16;

export function TempoChart({ piece }: { piece: Piece }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTempo } = useFormatters();
  const history = usePracticeData((data) => data.history);
  const points = sampleTempoHistory(history, piece.id, MAX_POINT_COUNT);

  return (
    points.length > 0 && (
      <BarChartCard
        title={t('pieces.tempoOverTime')}
        ticks={createTicks(Math.max(piece.targetBpm ?? 0, ...points.map(({ bpm }) => bpm)))}
        bars={points.map(({ date, bpm }, index) => ({
          key: date,
          value: bpm,
          axisLabel: formatDate(date, 'dayAndMonth'),
          description: `${formatDate(date, 'medium')} · ${formatTempo(bpm)}`,
          isCurrent: index === points.length - 1,
        }))}
      />
    )
  );
}
