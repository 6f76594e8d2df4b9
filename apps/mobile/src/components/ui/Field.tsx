import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook, RADIUS, SIZE, SPACE } from '@/theme';

import { Icon } from './Icon';
import type { IconName } from './icon-set';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="sm" style={style}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  value: string;
  onPress: () => void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({ icon, value, onPress, ...fieldProps }: PickerFieldProps): ReactNode {
  const styles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value}`}
        onPress={onPress}
        style={[styles.box, styles.picker, Boolean(fieldProps.error) && styles.invalid]}
      >
        <Icon name={icon} size={18} tone="secondary" />
        <Text variant="input" numberOfLines={2}>
          {value}
        </Text>
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createStylesHook(({ colours, typography }) => ({
  box: {
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
    backgroundColor: colours.card,
  },
  // A line height shifts the text of a single-line input off centre on iOS.
  input: { ...typography.input, lineHeight: undefined, color: colours.text },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  invalid: { borderColor: colours.danger.text },
}));
