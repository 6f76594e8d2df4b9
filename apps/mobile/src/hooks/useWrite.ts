import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useStores } from '@/providers';

type RunWrite = <Result>(
  write: Promise<Result>,
  onSuccess?: (result: Result) => void,
) => Promise<void>;

/** Returns a function that awaits a storage write and tells the player if it fails. */
export function useWrite(): RunWrite {
  const { t } = useTranslation();
  const { feedback } = useStores();
  return useCallback(
    (write, onSuccess) =>
      write.then(
        (result) => onSuccess?.(result),
        () => {
          // The keyboard would cover the toast.
          Keyboard.dismiss();
          feedback.showToast({ tone: 'danger', message: t('storage.writeFailed') });
        },
      ),
    [feedback, t],
  );
}
