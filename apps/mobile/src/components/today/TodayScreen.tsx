import { findPracticeDay } from '@upbow/shared/practice';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns, Screen } from '@/components/layout';
import { LinkRow } from '@/components/navigation/LinkRow';
import { SessionList } from '@/components/sessions/SessionRow';
import { Button, ListCard, Section } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/providers';

import { AreaGoals } from './AreaGoals';
import { DayHero } from './DayHero';
import { ReadFaultBanner } from './ReadFaultBanner';
import { StreakTiles } from './StreakTiles';
import { UpdateBanner } from './UpdateBanner';

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const hasPieces = usePracticeData((data) => data.pieces.size > 0);
  const day = usePracticeData((data) => findPracticeDay(data.history, today));
  const { isWide } = useLayout();
  const sessionSection = day && (
    <Section title={t('today.sessions')}>
      <SessionList sessions={day.sessions} />
    </Section>
  );

  return (
    <Screen
      kind="tab"
      title={t('tabs.today')}
      overline={formatDate(today, 'weekdayAndDay')}
      actions={
        <Button
          variant="secondary"
          icon="add"
          label={t('today.log')}
          accessibilityLabel={t('session.log')}
          onPress={() => router.navigate('/log')}
        />
      }
    >
      <ReadFaultBanner />
      <UpdateBanner />
      <Columns
        first={
          <>
            <DayHero totalSeconds={day?.totalSeconds ?? 0} />
            <StreakTiles />
            {isWide && sessionSection}
          </>
        }
        second={
          <>
            <AreaGoals sessions={day?.sessions ?? []} />
            {hasPieces && (
              <ListCard>
                <LinkRow
                  icon="piece"
                  label={t('pieces.title')}
                  description={t('pieces.linkHint')}
                  href="/pieces"
                />
              </ListCard>
            )}
            {!isWide && sessionSection}
          </>
        }
      />
    </Screen>
  );
}
