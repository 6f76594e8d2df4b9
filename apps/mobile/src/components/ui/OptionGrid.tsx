import { type ReactNode, useRef } from 'react';
import { Platform, View } from 'react-native';

import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { createStylesHook, RADIUS, SIZE } from '@/theme';

import type { ChoiceProps } from './Chip';
import { Field } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLUMN_COUNT = 6;

/** A single choice among many short options, six to a row. */
export function OptionGrid<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const gridRef = useRef<View>(null);
  const cellsRef = useRef<(View | null)[]>([]);
  const focusedIndexRef = useRef(0);
  const tabStopIndex = Math.max(
    options.findIndex((option) => option.value === value),
    0,
  );

  function moveSelection(step: number): void {
    const index = (focusedIndexRef.current + step + options.length) % options.length;
    const option = options[index];
    if (option) {
      cellsRef.current[index]?.focus();
      onChange(option.value);
    }
  }

  useKeyboardShortcuts(
    {
      ArrowLeft: () => moveSelection(-1),
      ArrowRight: () => moveSelection(1),
      ArrowUp: () => moveSelection(-COLUMN_COUNT),
      ArrowDown: () => moveSelection(COLUMN_COUNT),
    },
    { scopeRef: gridRef },
  );

  return (
    <Field label={label}>
      <View ref={gridRef} role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              ref={(cell) => {
                cellsRef.current[index] = cell;
              }}
              role="radio"
              aria-checked={isSelected}
              // In a browser the grid is one tab stop, and the arrow keys move within it.
              tabIndex={index === tabStopIndex || Platform.OS !== 'web' ? 0 : -1}
              onFocus={() => (focusedIndexRef.current = index)}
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
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.control,
    backgroundColor: colours.track,
  },
  cell: {
    width: '16.66%',
    minHeight: SIZE.touchTarget,
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selectedCell: { backgroundColor: colours.accent.fill },
  selectedText: { color: colours.accent.onFill },
}));
