import { DAYS_PER_WEEK, shiftDate } from '@upbow/shared/dates';
import { getUnitRange, sumRange } from '@upbow/shared/insights';
import { buildLessonReport } from '@upbow/shared/report';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/forms/DateField';
import { FieldPair } from '@/components/forms/FieldPair';
import { Columns, DeferredMount, Screen } from '@/components/layout';
import { Column, EmptyState, SegmentedControl, Spinner, SwitchField } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useTimeZone, useToday } from '@/hooks/useToday';
import { useFormatters } from '@/providers';

import { createReportContent } from './report-content';
import { ReportActions } from './ReportActions';
import { ReportPreview } from './ReportPreview';

const RANGE_CHOICES = ['thisWeek', 'lastWeek', 'custom'] as const;

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const timeZone = useTimeZone();
  const data = usePracticeData((allData) => allData);
  const weekAgo = shiftDate(today, -DAYS_PER_WEEK);
  const thisWeek = getUnitRange(today, 'week');
  const [choice, setChoice] = useState<(typeof RANGE_CHOICES)[number]>(() =>
    sumRange(data.history, thisWeek).sessionCount > 0 ? 'thisWeek' : 'lastWeek',
  );
  const [custom, setCustom] = useState({ start: weekAgo, end: today });
  const [includesNotes, setIncludesNotes] = useState(false);

  const range = { thisWeek, lastWeek: getUnitRange(weekAgo, 'week'), custom }[choice];
  const isReversed = range.start > range.end;
  const isLoading = data.partialHistoryStart !== null && range.start < data.partialHistoryStart;
  const report = isReversed || isLoading ? null : buildLessonReport(data, range, today, timeZone);
  const content = report?.sessionCount
    ? createReportContent(report, includesNotes, t, formatters)
    : null;
  const placeholder = isLoading ? (
    <Spinner />
  ) : (
    <EmptyState
      icon="report"
      title={t('insights.emptyPeriod')}
      message={t('report.emptyMessage')}
    />
  );

  return (
    <Screen
      kind="stack"
      isWide
      title={t('report.title')}
      footer={
        content && (
          <ReportActions content={content} fileName={`upbow-${range.start}-${range.end}`} />
        )
      }
    >
      <Columns
        first={
          <Column gap="md">
            <SegmentedControl
              label={t('insights.period')}
              options={RANGE_CHOICES.map((value) => ({
                value,
                label: t(`report.ranges.${value}`),
              }))}
              value={choice}
              onChange={setChoice}
            />
            {choice === 'custom' && (
              <FieldPair>
                <DateField
                  label={t('report.from')}
                  value={custom.start}
                  onChange={(start) => setCustom({ ...custom, start })}
                />
                <DateField
                  label={t('report.to')}
                  value={custom.end}
                  error={isReversed ? t('report.reversed') : undefined}
                  onChange={(end) => setCustom({ ...custom, end })}
                />
              </FieldPair>
            )}
            <SwitchField
              label={t('report.includeNotes')}
              value={includesNotes}
              onChange={setIncludesNotes}
            />
          </Column>
        }
        second={
          <DeferredMount>
            {content ? <ReportPreview content={content} /> : placeholder}
          </DeferredMount>
        }
      />
    </Screen>
  );
}
