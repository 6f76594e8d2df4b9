import { getPieceLabel } from '@upbow/shared/pieces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';

import type { InputProps } from './input-props';
import { SelectField } from './SelectField';

interface PieceFieldProps extends InputProps<string | null> {
  /** Beyond this many pieces the chips move into a dialog, to keep the fields below in view. */
  maxChipCount?: number;
}

/** Renders nothing for a player who keeps no pieces. */
export function PieceField({ value, onChange, maxChipCount = 5 }: PieceFieldProps): ReactNode {
  const { t } = useTranslation();
  const pieces = usePracticeData((data) => data.pieces);
  const options = [...pieces.values()]
    .filter((piece) => piece.status !== 'shelved' || piece.id === value)
    .map((piece) => ({ value: piece.id, label: getPieceLabel(piece, pieces.values()) }));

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
