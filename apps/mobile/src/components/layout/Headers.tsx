import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useLayout } from '@/hooks/useLayout';
import { useScreenEntry } from '@/hooks/useScreenEntry';
import { SIZE, SPACE } from '@/theme';

export interface HeaderProps {
  title?: string;
  overline?: string;
  actions?: ReactNode;
}

function HeaderBar({ style, children }: ViewProps): ReactNode {
  const headerRef = useRef<View>(null);
  useScreenEntry(headerRef);

  return (
    <View ref={headerRef} tabIndex={-1} style={style}>
      {children}
    </View>
  );
}

export function TabHeader({ title, overline, actions }: HeaderProps): ReactNode {
  return (
    <HeaderBar style={styles.tabHeader}>
      <Text variant="overline" tone="secondary" maxFontSizeMultiplier={1.4}>
        {overline}
      </Text>
      <Row gap="sm" canWrap style={styles.titleRow}>
        <Text variant="title" headingLevel={1}>
          {title}
        </Text>
        <Row gap="sm">{actions}</Row>
      </Row>
    </HeaderBar>
  );
}

export function StackHeader({ title, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const goBack = useGoBack();
  useKeyboardShortcuts({ Escape: goBack }, { isEnabled: useIsFocused() });

  return (
    <HeaderBar style={[styles.stackHeader, hasLargeText && styles.wrapping]}>
      <View style={styles.backButton}>
        <IconButton icon="back" label={t('actions.back')} onPress={goBack} />
      </View>
      <Column isFlexible style={hasLargeText && styles.largeTitle}>
        <Text variant="headline" headingLevel={1} numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Column>
      <Row gap="sm">{actions}</Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingTop: SPACE.sm },
  titleRow: { minHeight: SIZE.control, alignContent: 'center', justifyContent: 'space-between' },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.largeControl,
    paddingVertical: SPACE.xs,
  },
  // The actions move to a second line before the title breaks inside a word.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  largeTitle: { flexBasis: 120 },
  // Aligns the glyph, not its touch target, with the page gutter.
  backButton: { marginLeft: -SPACE.md },
});
