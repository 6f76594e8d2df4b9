import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner, ListCard, ListRow, Section } from '@/components/ui';
import { useFormatters, useStores } from '@/providers';

const MAX_LISTED_COUNT = 5;

export function RejectedRecords(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { repository, sync } = useStores();
  const { rejected, unreadableCount } = useStore(sync.state);

  return (
    <>
      {unreadableCount > 0 && (
        <Banner tone="warning" message={t('sync.unreadable', { count: unreadableCount })} />
      )}
      {rejected.length > 0 && (
        <Section
          title={t('sync.status.rejected', { count: rejected.length })}
          description={t('sync.rejectedHint')}
        >
          <ListCard>
            {rejected.slice(0, MAX_LISTED_COUNT).map(({ id, reason }) => {
              const session = repository.findRecord('session', id);
              return (
                <ListRow
                  key={id}
                  label={session ? formatDate(session.localDate, 'medium') : t('sync.otherChange')}
                  description={t(`sync.rejections.${reason}`)}
                  onPress={
                    session?.deleted === false
                      ? () => router.navigate(`/sessions/${id}`)
                      : undefined
                  }
                />
              );
            })}
          </ListCard>
        </Section>
      )}
    </>
  );
}
