import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { goBack } from '@/components/navigation/go-back';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { SIZE, SPACE } from '@/theme';

export interface HeaderProps {
  title?: string;
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: HeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.tabHeader}>
      <Column isFlexible>
        <Text variant="overline" tone="secondary">
          {overline}
        </Text>
        <Text variant="title" headingLevel={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Column>
      <Row gap="sm">{actions}</Row>
    </Row>
  );
}

export function StackHeader({ title, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  useKeyboardShortcuts({ Escape: goBack }, { isEnabled: useIsFocused() });

  return (
    <Row gap="xs" style={styles.stackHeader}>
      <View style={styles.backButton}>
        <IconButton icon="back" label={t('actions.back')} onPress={goBack} />
      </View>
      <Column isFlexible>
        <Text variant="headline" headingLevel={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Column>
      <Row gap="sm">{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingTop: SPACE.md },
  stackHeader: { minHeight: SIZE.largeControl, paddingVertical: SPACE.xs },
  // Aligns the glyph, not its touch target, with the page gutter.
  backButton: { marginLeft: -SPACE.md },
});
