import type { ReactNode } from 'react';

import { createStylesHook, RADIUS, SIZE } from '@/theme';

import type { ChoiceProps } from './Chip';
import { Field } from './Field';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A single choice among many short options, six to a row. */
export function OptionGrid<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} canWrap style={styles.grid}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.cell, isSelected && styles.selectedCell]}
            >
              <Text
                variant="label"
                isCentred
                maxFontSizeMultiplier={1.2}
                style={isSelected && styles.selectedText}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  grid: { borderRadius: RADIUS.control, backgroundColor: colours.track },
  cell: {
    width: '16.66%',
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selectedCell: { backgroundColor: colours.accent.fill },
  selectedText: { color: colours.accent.onFill },
}));
