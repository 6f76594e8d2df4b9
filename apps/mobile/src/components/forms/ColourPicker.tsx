import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, Icon, Row, Touchable } from '@/components/ui';
import { getTextColourOn, RADIUS, SIZE, type Swatch } from '@/theme';

interface ColourPickerProps {
  label: string;
  swatches: readonly Swatch[];
  value: string;
  onChange: (colour: string) => void;
}

export function ColourPicker({ label, swatches, value, onChange }: ColourPickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="sm" canWrap>
        {swatches.map(({ name, colour }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`colours.${name}`)}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={[styles.swatch, { backgroundColor: colour }]}
          >
            {colour === value && <Icon name="check" colour={getTextColourOn(colour)} />}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
