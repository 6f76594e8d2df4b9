import { zodResolver } from '@hookform/resolvers/zod';
import { joinFormSchema } from '@upbow/shared/sync';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormField } from '@/components/forms/useFormField';
import { Screen } from '@/components/layout';
import { useCompleteOnboarding } from '@/components/onboarding/useCompleteOnboarding';
import { Button, Column, ConfirmationDialog, Text, TextField } from '@/components/ui';
import { useIsSyncOn } from '@/hooks/useIsSyncOn';
import { useStores } from '@/providers';

import { OpenInAppBanner } from './OpenInAppBanner';
import { SyncFaultBanner } from './SyncFaultBanner';
import { useSyncRequest } from './useSyncRequest';

/** A pairing link only fills in the code. Joining always takes a confirmation. */
export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const { feedback, sync } = useStores();
  const completeOnboarding = useCompleteOnboarding();
  const { isPending, fault, runRequest } = useSyncRequest();
  const linkedCode = useLocalSearchParams<{ '#'?: string }>()['#'] ?? '';
  const [codeToConfirm, setCodeToConfirm] = useState<string | null>(null);
  const [hasJoined, setHasJoined] = useState(false);
  const isAlreadyPaired = useIsSyncOn();

  const form = useForm({ values: { code: linkedCode }, resolver: zodResolver(joinFormSchema) });
  const codeField = useFormField(form.control, 'code');
  const submitForm = (): void => void form.handleSubmit(({ code }) => setCodeToConfirm(code))();

  async function joinStore(code: string): Promise<void> {
    await sync.join(code);
    await completeOnboarding();
    feedback.showToast({ tone: 'success', message: t('join.done') });
    setHasJoined(true);
  }

  // The tabs become a route only in the render that follows onboarding.
  useEffect(() => {
    if (hasJoined) {
      router.dismissTo('/');
    }
  }, [hasJoined]);

  return (
    <Screen
      kind="stack"
      title={t('join.open')}
      footer={
        <Column gap="sm">
          <SyncFaultBanner fault={fault} />
          <Button
            icon="link"
            label={t('join.submit')}
            isDisabled={isPending}
            onPress={submitForm}
          />
        </Column>
      }
    >
      <OpenInAppBanner linkedCode={linkedCode} />
      <Text variant="input">{t(linkedCode ? 'join.linked' : 'join.instructions')}</Text>
      <TextField
        {...codeField}
        label={t('join.code')}
        autoFocus={!linkedCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submitForm}
      />
      {!isAlreadyPaired && (fault === 'noServer' || fault === 'invalidCode') && (
        <Button
          variant="plain"
          label={t('join.changeServer')}
          onPress={() => router.navigate('/sync-server')}
        />
      )}
      {codeToConfirm !== null && (
        <ConfirmationDialog
          title={t('join.confirmTitle')}
          message={t('join.confirmMessage')}
          confirmLabel={t('join.confirm')}
          confirmVariant="primary"
          onConfirm={() => runRequest(() => joinStore(codeToConfirm))}
          onClose={() => setCodeToConfirm(null)}
        >
          {isAlreadyPaired && <Text tone="warning">{t('join.leavesDevices')}</Text>}
        </ConfirmationDialog>
      )}
    </Screen>
  );
}
