import { DAYS_PER_WEEK } from '@upbow/shared/dates';
import { MAX_REMINDER_COUNT, type Reminder } from '@upbow/shared/reminders';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout';
import { Button, EmptyState, ListCard, ListRow, SwitchControl, Text } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { useFormatters, useStores } from '@/providers';

import { ReminderNotices } from './ReminderNotices';
import { useWeekdayOptions } from './useWeekdayOptions';

function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useStores();
  const runWrite = useWrite();
  const time = useFormatters().formatTime(reminder.time);
  const weekdays = useWeekdayOptions().filter(({ value }) => reminder.weekdays.includes(value));

  return (
    <ListRow
      label={time}
      description={
        weekdays.length === DAYS_PER_WEEK
          ? t('reminders.everyDay')
          : weekdays.map(({ label }) => label).join(' · ')
      }
      onPress={() => router.navigate(`/reminders/${reminder.id}`)}
      trailing={
        <SwitchControl
          label={t('reminders.toggle', { time })}
          value={reminder.enabled}
          onChange={(enabled) =>
            void runWrite(reminders.saveReminder(reminder.id, { ...reminder, enabled }))
          }
        />
      }
    />
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const stores = useStores();
  const reminders = useStore(stores.reminders.state, (state) => state.value);
  const isFull = reminders.length >= MAX_REMINDER_COUNT;
  const addReminder = (): void =>
    router.navigate(`/reminders/${stores.device.random.createUuid()}`);

  return (
    <Screen
      kind="stack"
      title={t('reminders.title')}
      footer={
        <Button icon="add" label={t('reminders.add')} isDisabled={isFull} onPress={addReminder} />
      }
    >
      {reminders.length === 0 ? (
        <EmptyState
          icon="reminder"
          title={t('reminders.empty')}
          message={t('reminders.emptyMessage')}
        />
      ) : (
        <>
          <ReminderNotices />
          <ListCard>
            {reminders.map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} />
            ))}
          </ListCard>
        </>
      )}
      {isFull && <Text tone="secondary">{t('reminders.limit', { max: MAX_REMINDER_COUNT })}</Text>}
    </Screen>
  );
}
