import type { LocalDate } from '@upbow/shared/dates';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthGrid } from '@/components/calendar/MonthGrid';
import { Button, Dialog, PickerField } from '@/components/ui';
import { useFormatters } from '@/providers';
import { useTheme } from '@/theme';

import type { InputProps } from './input-props';

export function DateField({
  label,
  value,
  onChange,
  error,
}: InputProps<LocalDate> & { label: string }): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { formatDate } = useFormatters();
  // `null` while the picker is closed.
  const [cursorDate, setCursorDate] = useState<LocalDate | null>(null);
  const closePicker = (): void => setCursorDate(null);

  return (
    <>
      <PickerField
        icon="calendar"
        label={label}
        value={formatDate(value, 'medium')}
        error={error}
        onPress={() => setCursorDate(value)}
      />
      {cursorDate !== null && (
        <Dialog title={label} onClose={closePicker}>
          <MonthGrid
            cursorDate={cursorDate}
            onMoveCursor={setCursorDate}
            getDayMark={(date) => (date === value ? { fill: colours.accent.fill } : undefined)}
            onPressDay={(date) => {
              onChange(date);
              closePicker();
            }}
          />
          <Button variant="secondary" label={t('actions.cancel')} onPress={closePicker} />
        </Dialog>
      )}
    </>
  );
}
