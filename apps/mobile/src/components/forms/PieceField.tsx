import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';

import type { InputProps } from './input-props';

/** Renders nothing for a player who keeps no pieces. */
export function PieceField({ value, onChange }: InputProps<string | null>): ReactNode {
  const { t } = useTranslation();
  const pieces = usePracticeData((data) => data.pieces);
  const options = [...pieces.values()]
    .filter((piece) => piece.status !== 'shelved' || piece.id === value)
    .map((piece) => ({ value: piece.id, label: piece.title }));

  return (
    options.length > 0 && (
      <Field label={t('pieces.piece')}>
        <ChipGroup
          label={t('pieces.piece')}
          options={[{ value: null, label: t('pieces.none') }, ...options]}
          value={value}
          onChange={onChange}
        />
      </Field>
    )
  );
}
