import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE, useTheme } from '@/theme';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <ActivityIndicator
      // React Native's ActivityIndicator does not map `aria-label`.
      accessibilityLabel={t('status.loading')}
      color={colours.accent.text}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: SPACE.xxl },
});
