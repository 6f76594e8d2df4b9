import { countCharacters, MAX_NOTES_LENGTH } from '@upbow/shared/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

import type { InputProps } from './input-props';

const COUNTER_THRESHOLD = MAX_NOTES_LENGTH * 0.9;

export function NotesField({ value, onChange, error }: InputProps<string>): ReactNode {
  const { t } = useTranslation();
  const length = countCharacters(value);
  return (
    <TextField
      multiline
      label={t('session.notes')}
      placeholder={t('session.notesPlaceholder')}
      value={value}
      onChange={onChange}
      error={error}
      hint={
        length > COUNTER_THRESHOLD
          ? t('session.notesLength', { length, max: MAX_NOTES_LENGTH })
          : undefined
      }
    />
  );
}
