import { getStartEndingNow } from '@upbow/shared/forms';
import { sessionSchema } from '@upbow/shared/records';
import { findSuggestedArea } from '@upbow/shared/repository';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useToday';
import { useStores } from '@/providers';

import { SessionForm } from './SessionForm';

const DEFAULT_MINUTES = 15;

export function ManualLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { device, repository } = useStores();
  const today = useToday();
  const params = useLocalSearchParams();
  const date = sessionSchema.shape.localDate.catch(today).parse(params.date);
  const start = getStartEndingNow(device.clock, DEFAULT_MINUTES);

  return (
    <SessionForm
      title={t('session.log')}
      endsNow={date === today}
      defaultValues={{
        areaId: findSuggestedArea(repository.getData())?.id ?? '',
        minutes: String(DEFAULT_MINUTES),
        date: date === today ? start.date : date,
        time: start.time,
        notes: '',
        pieceId: null,
        tempoBpm: '',
      }}
    />
  );
}
