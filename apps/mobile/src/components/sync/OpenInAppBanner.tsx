import { joinFormSchema } from '@upbow/shared/sync';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui';

const APP_JOIN_URL = 'upbow://join';

/** A camera opens the web app's QR code in the browser, even on a phone that has the app. */
export function OpenInAppBanner({ linkedCode }: { linkedCode: string }): ReactNode {
  const { t } = useTranslation();
  const code = joinFormSchema.safeParse({ code: linkedCode }).data?.code;

  return (
    Platform.OS === 'web' &&
    code !== undefined && (
      <Banner
        tone="accent"
        message={t('join.hasApp')}
        action={{
          label: t('join.openApp'),
          onPress: () => void openURL(`${APP_JOIN_URL}#${code}`),
        }}
      />
    )
  );
}
