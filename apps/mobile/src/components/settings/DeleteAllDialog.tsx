import { normalizeName } from '@upbow/shared/records';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog, Text, TextField } from '@/components/ui';
import { useIsSyncOn } from '@/hooks/useIsSyncOn';
import { useWrite } from '@/hooks/useWrite';
import { useRuntime } from '@/providers';
import { deleteAllData } from '@/stores/delete-all-data';

export function DeleteAllDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const runWrite = useWrite();
  const [typedWord, setTypedWord] = useState('');
  const isSyncOn = useIsSyncOn();
  const word = t('deleteAll.word');

  return (
    <ConfirmationDialog
      title={t('deleteAll.title')}
      message={t('deleteAll.message')}
      confirmLabel={t('actions.delete')}
      isConfirmDisabled={normalizeName(typedWord) !== normalizeName(word)}
      onConfirm={() => void runWrite(deleteAllData(runtime))}
      onClose={onClose}
    >
      {isSyncOn && <Text tone="secondary">{t('deleteAll.syncMessage')}</Text>}
      <TextField
        label={t('deleteAll.prompt', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedWord}
        onChange={setTypedWord}
      />
    </ConfirmationDialog>
  );
}
