import { type LocalDate, toEpochDay } from '@upbow/shared/dates';
import { findPracticeDay } from '@upbow/shared/practice';
import { setRestDay } from '@upbow/shared/repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionList } from '@/components/sessions/SessionRow';
import { Button, ButtonRow, Card, Column, SwitchField, Text } from '@/components/ui';
import { useDeferredHistory, usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';
import { useWrite } from '@/hooks/useWrite';
import { useFormatters, useStores } from '@/providers';

export function DayPanel({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const { repository } = useStores();
  const runWrite = useWrite();
  const isRestDay = usePracticeData((data) => data.restDays.has(toEpochDay(date)));
  const isFuture = date > useToday();
  const day = findPracticeDay(useDeferredHistory(), date);

  return (
    <Column gap="md">
      <Column>
        <Text variant="heading" headingLevel={2}>
          {formatDate(date, 'weekdayAndDay')}
        </Text>
        <Text tone="secondary">
          {day
            ? `${t('units.sessions', { count: day.sessions.length })} · ${formatDuration(day.totalSeconds)}`
            : t(isFuture ? 'calendar.futureDay' : 'calendar.emptyDay')}
        </Text>
      </Column>
      {day && <SessionList sessions={day.sessions} />}
      <ButtonRow>
        {!isFuture && (
          <Button
            variant="secondary"
            icon="add"
            label={t('session.log')}
            onPress={() => router.navigate({ pathname: '/log', params: { date } })}
          />
        )}
      </ButtonRow>
      {(!day || isRestDay) && (
        <Card>
          <SwitchField
            label={t('calendar.restDay')}
            description={t('calendar.restDayHint')}
            value={isRestDay}
            onChange={(isMarked) => void runWrite(setRestDay(repository, date, isMarked))}
          />
        </Card>
      )}
    </Column>
  );
}
