import { type TimeOfDay, toMinuteOfDay, toTimeOfDay } from '@upbow/shared/dates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Dialog, OptionGrid, PickerField, Stepper } from '@/components/ui';
import { useFormatters } from '@/providers';

import { FieldPair } from './FieldPair';
import type { InputProps } from './input-props';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTE_STEPS = Array.from({ length: 12 }, (_, index) => index * 5);
const MIN_GRID_WIDTH = 250;

/** A tap-only time picker: the system pickers have no browser implementation. */
export function TimeField({
  label,
  value,
  onChange,
  error,
}: InputProps<TimeOfDay> & { label: string }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatHour } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const minuteOfDay = toMinuteOfDay(value);
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;

  return (
    <>
      <PickerField
        icon="clock"
        label={label}
        value={formatTime(value)}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} isWide onClose={() => setIsOpen(false)}>
          <Stepper
            value={formatTime(value)}
            decreaseLabel={t('timePicker.earlier')}
            increaseLabel={t('timePicker.later')}
            onStep={(step) => onChange(toTimeOfDay(minuteOfDay + step))}
          />
          <FieldPair minFieldWidth={MIN_GRID_WIDTH}>
            <OptionGrid
              label={t('timePicker.hour')}
              options={HOURS.map((option) => ({
                value: option,
                label: formatHour(toTimeOfDay(option * 60)),
              }))}
              value={hour}
              onChange={(newHour) => onChange(toTimeOfDay(newHour * 60 + minute))}
            />
            <Column gap="lg">
              <OptionGrid
                label={t('timePicker.minute')}
                options={MINUTE_STEPS.map((option) => ({
                  value: option,
                  label: toTimeOfDay(option).slice(2),
                }))}
                value={minute}
                onChange={(newMinute) => onChange(toTimeOfDay(hour * 60 + newMinute))}
              />
              <Button label={t('actions.done')} onPress={() => setIsOpen(false)} />
            </Column>
          </FieldPair>
        </Dialog>
      )}
    </>
  );
}
