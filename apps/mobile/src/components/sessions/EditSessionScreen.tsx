import { toSessionFormValues } from '@upbow/shared/forms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { useDevice } from '@/providers';

import { SessionForm } from './SessionForm';

export function EditSessionScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const session = useRouteRecord('session');

  if (!session) {
    return <MissingRecordScreen />;
  }
  return (
    <SessionForm
      title={t('session.edit')}
      session={session}
      defaultValues={toSessionFormValues(session, clock)}
    />
  );
}
