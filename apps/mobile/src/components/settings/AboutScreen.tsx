import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { Column, IconTile, ListCard, ListRow, Logo, Section, Text } from '@/components/ui';

const PRIVACY_POINTS = [
  { key: 'storage', icon: 'lock' },
  { key: 'sync', icon: 'sync' },
  { key: 'microphone', icon: 'tuner' },
  { key: 'tracking', icon: 'check' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="stack" title={t('about.title')}>
      <Column gap="sm" isCentred>
        <Logo size={72} />
        <Text tone="secondary">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </Column>
      <Section title={t('about.privacy')} description={t('about.credits')}>
        <ListCard>
          {PRIVACY_POINTS.map(({ key, icon }) => (
            <ListRow
              key={key}
              leading={<IconTile icon={icon} />}
              label={t(`about.${key}.title`)}
              description={t(`about.${key}.message`)}
            />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
