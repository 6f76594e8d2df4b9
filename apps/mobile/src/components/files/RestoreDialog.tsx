import { type Backup, previewRestore } from '@upbow/shared/backup';
import { toWallTime } from '@upbow/shared/dates';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ConfirmationDialog, Text } from '@/components/ui';
import { useFormatters, useStores } from '@/providers';
import { listMissingReminders } from '@/stores/backup';

interface RestoreDialogProps {
  backup: Backup;
  onConfirm: () => void;
  onClose: () => void;
}

const COUNT_NAMES = [
  'sessionCount',
  'deletedSessionCount',
  'areaCount',
  'pieceCount',
  'restDayCount',
  'reminderCount',
  'settingCount',
] as const;

export function RestoreDialog({ backup, onConfirm, onClose }: RestoreDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const stores = useStores();
  const counts = useMemo(
    () => ({
      ...previewRestore(stores.repository, backup),
      reminderCount: listMissingReminders(stores, backup).length,
    }),
    [backup, stores],
  );
  const shownNames = COUNT_NAMES.filter((name) => counts[name] > 0);
  const date = formatDate(
    toWallTime(backup.createdAt, stores.device.clock.getTimeZone()).date,
    'medium',
  );

  return (
    <ConfirmationDialog
      title={t('backup.restoreTitle', { date })}
      message={t(shownNames.length > 0 ? 'backup.restoreMessage' : 'backup.nothingNew')}
      confirmLabel={t('backup.restoreConfirm')}
      confirmVariant="primary"
      isConfirmDisabled={shownNames.length === 0}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Column gap="xs">
        {shownNames.map((name) => (
          <Text key={name} variant="label">
            {t(`backup.counts.${name}`, { total: counts[name] })}
          </Text>
        ))}
      </Column>
    </ConfirmationDialog>
  );
}
