import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

export function ToolButtons(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        isOutlined
        icon="drone"
        label={t('drone.title')}
        onPress={() => router.navigate('/drone')}
      />
      <IconButton
        isOutlined
        icon="metronome"
        label={t('metronome.title')}
        onPress={() => router.navigate('/metronome')}
      />
      <IconButton
        isOutlined
        icon="tuner"
        label={t('tuner.open')}
        onPress={() => router.navigate('/tuner')}
      />
    </>
  );
}
