import type { ReactNode } from 'react';

import { createStylesHook, RADIUS, SIZE, SPACE } from '@/theme';

import { ColourDot } from './ColourDot';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  colour?: string;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel,
  colour,
  role,
  isSelected,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {colour ? <ColourDot colour={colour} /> : null}
      <Text variant="label" numberOfLines={3} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" canWrap>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  chip: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  // Lets a browser break a word that is wider than the chip.
  label: { minWidth: 0 },
  selected: {
    borderColor: colours.accent.text,
    backgroundColor: colours.accent.tint,
    boxShadow: `inset 0px 0px 0px 1px ${colours.accent.text}`,
  },
}));
