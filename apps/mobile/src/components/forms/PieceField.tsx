import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field } from '@/components/ui';
import { usePieceOptions } from '@/hooks/usePieceOptions';

import type { InputProps } from './input-props';
import { SelectField } from './SelectField';

interface PieceFieldProps extends InputProps<string | null> {
  /** Beyond this many pieces the chips move into a dialog, to keep the fields below in view. */
  maxChipCount?: number;
}

/** Renders nothing for a player who keeps no pieces. */
export function PieceField({ value, onChange, maxChipCount = 5 }: PieceFieldProps): ReactNode {
  const { t } = useTranslation();
  const options = usePieceOptions((piece) => piece.status !== 'shelved' || piece.id === value);

  const choice = {
    label: t('pieces.piece'),
    options: [{ value: null, label: t('pieces.none') }, ...options],
    value,
    onChange,
  };

  if (options.length > maxChipCount) {
    return <SelectField {...choice} />;
  }
  return (
    options.length > 0 && (
      <Field label={choice.label}>
        <ChipGroup {...choice} />
      </Field>
    )
  );
}
