import { MAX_CSV_BYTES } from '@upbow/shared/files';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { Button, ButtonRow, Column, EmptyState, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { FileJobStatus } from './FileJobStatus';
import { ImportPreview } from './ImportPreview';
import { type CsvImport, useCsvImport } from './useCsvImport';

function ImportActions({
  job,
  draft,
  receipt,
  blocker,
  chooseFile,
  runImport,
  runUndo,
}: CsvImport): ReactNode {
  const { t } = useTranslation();
  if (receipt) {
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('import.undo')}
          isDisabled={job.isRunning}
          onPress={runUndo}
        />
        <Button label={t('actions.done')} onPress={() => router.dismissTo('/')} />
      </ButtonRow>
    );
  }
  return draft ? (
    <Button
      icon="check"
      label={t('import.confirm', { count: draft.newSessionCount })}
      isDisabled={blocker !== null || job.isRunning}
      onPress={runImport}
    />
  ) : (
    <Button
      icon="upload"
      label={t('import.chooseFile')}
      isDisabled={job.isRunning}
      onPress={chooseFile}
    />
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const csvImport = useCsvImport();
  const { job, draft, receipt, blocker } = csvImport;
  const blockerText = blocker && !receipt ? t(`import.blockers.${blocker}`) : undefined;
  useAnnouncement(blockerText);

  return (
    <Screen
      kind="stack"
      title={t('import.title')}
      footer={
        <Column gap="md">
          <FileJobStatus job={job} maxBytes={MAX_CSV_BYTES} />
          {blockerText !== undefined && (
            <Text aria-live="polite" variant="label" tone="secondary" isCentred>
              {blockerText}
            </Text>
          )}
          <ImportActions {...csvImport} />
        </Column>
      }
    >
      {!draft && !receipt && (
        <EmptyState
          icon="upload"
          title={t('import.introTitle')}
          message={t('import.introMessage')}
        />
      )}
      {draft && !receipt && <ImportPreview draft={draft} csvImport={csvImport} />}
      {receipt && (
        <EmptyState
          icon="check"
          title={t('import.done', { count: receipt.sessionCount })}
          message={t('import.doneMessage')}
          action={{
            variant: 'plain',
            label: t('import.chooseAnother'),
            onPress: csvImport.chooseFile,
          }}
        />
      )}
    </Screen>
  );
}
