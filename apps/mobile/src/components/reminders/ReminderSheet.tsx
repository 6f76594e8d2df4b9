import { zodResolver } from '@hookform/resolvers/zod';
import { DEFAULT_REMINDER, reminderFormSchema } from '@upbow/shared/reminders';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormSheet } from '@/components/forms/FormSheet';
import type { InputProps } from '@/components/forms/input-props';
import { TimeField } from '@/components/forms/TimeField';
import { useFormField } from '@/components/forms/useFormField';
import { Chip, Field, Row, SwitchField } from '@/components/ui';
import { useStores } from '@/providers';

import { ReminderNotices } from './ReminderNotices';
import { useWeekdayOptions } from './useWeekdayOptions';

function WeekdaysField({ value, onChange, error }: InputProps<number[]>): ReactNode {
  const { t } = useTranslation();

  function toggleWeekday(weekday: number): void {
    onChange(
      value.includes(weekday)
        ? value.filter((other) => other !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <Field label={t('reminders.weekdays')} error={error}>
      <Row gap="xs" canWrap>
        {useWeekdayOptions().map((option) => (
          <Chip
            key={option.value}
            {...option}
            role="checkbox"
            isSelected={value.includes(option.value)}
            onPress={() => toggleWeekday(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Edits the reminder that the route's `id` names, or creates it if there is none. */
export function ReminderSheet(): ReactNode {
  const { t } = useTranslation();
  const { reminders } = useStores();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [reminder] = useState(() =>
    reminders.state.getState().value.find((other) => other.id === id),
  );
  const form = useForm({
    defaultValues: reminder ?? DEFAULT_REMINDER,
    resolver: zodResolver(reminderFormSchema),
  });
  const enabled = useFormField(form.control, 'enabled');
  const time = useFormField(form.control, 'time');
  const weekdays = useFormField(form.control, 'weekdays');
  const skipIfPracticed = useFormField(form.control, 'skipIfPracticed');

  return (
    <FormSheet
      title={t(reminder ? 'reminders.edit' : 'reminders.add')}
      preferredHeight={660}
      form={form}
      onSave={(fields) => reminders.saveReminder(id, fields)}
      renderActions={(closeAfterWrite) =>
        reminder && (
          <DeleteButton
            question={t('reminders.deleteTitle')}
            onConfirm={() => closeAfterWrite(reminders.deleteReminder(id))}
          />
        )
      }
    >
      <ReminderNotices />
      <SwitchField {...enabled} label={t('reminders.enabled')} />
      <TimeField {...time} label={t('reminders.time')} />
      <WeekdaysField {...weekdays} />
      <SwitchField {...skipIfPracticed} label={t('reminders.skip')} />
    </FormSheet>
  );
}
