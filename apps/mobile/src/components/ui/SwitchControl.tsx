import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';

import { BRAND, SIZE, SPACE, useTheme } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';

interface SwitchControlProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** react-native-web draws a smaller switch, and takes the thumb's "on" colour separately. */
const WEB_PROPS = Platform.select({
  web: { activeThumbColor: BRAND.white, style: { height: 26, marginRight: SPACE.xs } },
});

export function SwitchControl({ label, value, onChange }: SwitchControlProps): ReactNode {
  const { colours } = useTheme();
  return (
    <Switch
      // React Native's Switch does not map `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      thumbColor={BRAND.white}
      trackColor={{ false: colours.fieldBorder, true: colours.accent.fill }}
      style={styles.switch}
      {...WEB_PROPS}
    />
  );
}

export function SwitchField({
  description,
  ...props
}: SwitchControlProps & { description?: string }): ReactNode {
  return (
    <Row gap="md">
      {/* The label only widens the switch's touch target. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => props.onChange(!props.value)}
        style={styles.label}
      >
        <Text variant="label">{props.label}</Text>
        {description ? (
          <Text variant="small" tone="secondary">
            {description}
          </Text>
        ) : null}
      </Pressable>
      <SwitchControl {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Overrides the `flex-start` that React Native sets on iOS.
  switch: { alignSelf: 'center' },
  label: { flex: 1, minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
