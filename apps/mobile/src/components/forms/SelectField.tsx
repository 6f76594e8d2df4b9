import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, type ChoiceProps, Dialog, PickerField } from '@/components/ui';

export function SelectField<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  return (
    <>
      <PickerField
        icon="expand"
        label={label}
        value={selectedLabel ?? t('actions.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <ChipGroup
            label={label}
            options={options}
            value={value}
            onChange={(newValue) => {
              setIsOpen(false);
              onChange(newValue);
            }}
          />
          <Button
            variant="secondary"
            label={t('actions.cancel')}
            onPress={() => setIsOpen(false)}
          />
        </Dialog>
      )}
    </>
  );
}
