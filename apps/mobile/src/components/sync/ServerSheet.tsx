import { zodResolver } from '@hookform/resolvers/zod';
import { createServerFormSchema } from '@upbow/shared/sync';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormField } from '@/components/forms/useFormField';
import { SheetScreen } from '@/components/layout';
import { Banner } from '@/components/ui';
import { useStores } from '@/providers';

export function ServerSheet(): ReactNode {
  const { t } = useTranslation();
  const { device, sync } = useStores();
  const { phase, serverUrl } = useStore(sync.state);
  const form = useForm({
    defaultValues: { url: serverUrl ?? '' },
    resolver: zodResolver(createServerFormSchema(device.sync.allowsPlainHttp)),
  });
  const urlField = useFormField(form.control, 'url');

  if (phase !== 'off') {
    return (
      <SheetScreen title={t('sync.server')} preferredHeight={180}>
        <Banner tone="accent" message={t('sync.serverLocked')} />
      </SheetScreen>
    );
  }
  return (
    <FormSheet
      title={t('sync.server')}
      preferredHeight={320}
      form={form}
      onSave={({ url }) => sync.setServerUrl(url)}
    >
      <FormTextField
        {...urlField}
        label={t('sync.serverAddress')}
        hint={t('sync.serverHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
