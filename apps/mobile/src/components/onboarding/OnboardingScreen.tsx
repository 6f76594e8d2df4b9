import { completeOnboarding } from '@upbow/shared/repository';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout';
import { AccentPicker, LanguagePicker, ThemePicker } from '@/components/settings/AppearancePickers';
import { Button, Card, Column, Icon, Logo, Row, Text } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { useFormatters, useStores } from '@/providers';
import { SPACE } from '@/theme';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { repository, settingsPreview } = useStores();
  const runWrite = useWrite();

  function finishOnboarding(): void {
    const choices = { ...settingsPreview.getState(), language };
    void runWrite(completeOnboarding(repository, choices), () =>
      settingsPreview.setState({}, true),
    );
  }

  return (
    <Screen
      kind="bare"
      footer={<Button label={t('onboarding.start')} onPress={finishOnboarding} />}
    >
      <Column gap="md" isCentred style={styles.welcome}>
        <Logo size={72} />
        <Text variant="title" headingLevel={1} isCentred>
          {t('onboarding.title')}
        </Text>
        <Text variant="input" tone="secondary" isCentred>
          {t('onboarding.tagline')}
        </Text>
      </Column>
      <Card>
        <LanguagePicker onChange={settingsPreview.setState} />
        <ThemePicker onChange={settingsPreview.setState} />
        <AccentPicker onChange={settingsPreview.setState} />
      </Card>
      <Row gap="sm" isCentred>
        <Icon name="lock" size={14} tone="secondary" />
        <Text variant="small" tone="secondary">
          {t('onboarding.privacy')}
        </Text>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingTop: SPACE.xxl },
});
