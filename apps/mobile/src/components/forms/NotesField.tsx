import { countCharacters, MAX_NOTES_LENGTH } from '@upbow/shared/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';

import type { InputProps } from './input-props';

const COUNTER_THRESHOLD = MAX_NOTES_LENGTH * 0.9;

export function NotesField(props: InputProps<string>): ReactNode {
  const { t } = useTranslation();
  const length = countCharacters(props.value);
  return (
    <TextField
      {...props}
      multiline
      label={t('session.notes')}
      placeholder={t('session.notesPlaceholder')}

      hint={
        length > COUNTER_THRESHOLD
          ? t('session.notesLength', { length, max: MAX_NOTES_LENGTH })
          : undefined
      }
    />
  );
}
