import { DEFAULT_REMINDER } from '@upbow/shared/reminders';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TimeField } from '@/components/forms/TimeField';
import { Screen } from '@/components/layout';
import { ReminderNotices } from '@/components/reminders/ReminderNotices';
import { AccentPicker, LanguagePicker, ThemePicker } from '@/components/settings/AppearancePickers';
import {
  Button,
  ButtonRow,
  Card,
  Column,
  Icon,
  Logo,
  Row,
  SwitchField,
  Text,
} from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';
import { SPACE } from '@/theme';

import { useCompleteOnboarding } from './useCompleteOnboarding';

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const completeOnboarding = useCompleteOnboarding();
  const { device, reminders, settingsPreview } = useStores();
  const { isShort } = useLayout();
  const runWrite = useWrite();
  const [reminder, setReminder] = useState(() => ({
    ...DEFAULT_REMINDER,
    id: device.random.createUuid(),
    enabled: false,
  }));

  async function saveChoices(): Promise<void> {
    await completeOnboarding();
    if (reminder.enabled) {
      await reminders.saveReminder(reminder.id, reminder);
    }
  }

  const Actions = isShort ? ButtonRow : Column;

  return (
    <Screen
      kind="bare"
      footer={
        <Actions>
          <Button label={t('onboarding.start')} onPress={() => void runWrite(saveChoices())} />
          <Button
            variant="plain"
            label={t('onboarding.join')}
            onPress={() => router.navigate('/join')}
          />
        </Actions>
      }
    >
      <Column gap="md" isCentred style={styles.welcome}>
        {!isShort && <Logo size={72} />}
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
        <SwitchField
          label={t('onboarding.reminder')}
          description={t('onboarding.reminderHint')}
          value={reminder.enabled}
          onChange={(enabled) => setReminder({ ...reminder, enabled })}
        />
        {reminder.enabled && (
          <>
            <TimeField
              label={t('reminders.time')}
              value={reminder.time}
              onChange={(time) => setReminder({ ...reminder, time })}
            />
            <ReminderNotices />
          </>
        )}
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
