import { type Backup, readBackup } from '@upbow/shared/backup';
import { exportSessionsCsv } from '@upbow/shared/csv';
import { MAX_BACKUP_BYTES } from '@upbow/shared/files';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import { LinkRow } from '@/components/navigation/LinkRow';
import { Banner, type IconName, IconTile, ListCard, ListRow, Section } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';
import { useFormatters, useStores } from '@/providers';
import { createDeviceBackup, restoreDeviceBackup } from '@/stores/backup';

import { FileJobStatus } from './FileJobStatus';
import { RestoreDialog } from './RestoreDialog';
import { type FileJob, useFileJob } from './useFileJob';

interface JobRowProps {
  name: 'save' | 'restore' | 'exportCsv';
  icon: IconName;
  job: FileJob;
  run: Parameters<FileJob['runJob']>[0];
}

function JobRow({ name, icon, job, run }: JobRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      label={t(`backup.${name}.label`)}
      description={t(`backup.${name}.description`)}
      onPress={() => job.runJob(run)}
    />
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const { language, formatAreaName } = useFormatters();
  const stores = useStores();
  const { device, repository, feedback } = stores;
  const today = useToday();
  const job = useFileJob();
  // The faults are complete once the last month has loaded, which also updates the data.
  const hasUnreadableData = usePracticeData(() => repository.records.listPageFaults().length > 0);
  const [backup, setBackup] = useState<Backup | null>(null);

  async function saveBackup(): Promise<void> {
    const text = await createDeviceBackup(stores);
    await device.documents.exportFile({
      name: `upbow-backup-${today}.json`,
      mimeType: 'application/json',
      text,
    });
  }

  async function openBackup(onProgress: (fraction: number) => void): Promise<void> {
    const file = await job.pickBytes(MAX_BACKUP_BYTES);
    await repository.waitForHistory();
    setBackup(file && (await readBackup(file.bytes, onProgress)));
  }

  async function exportCsv(): Promise<void> {
    await repository.waitForHistory();
    const text = await exportSessionsCsv(repository.getData(), {
      timeZone: device.clock.getTimeZone(),
      language,
      getAreaName: formatAreaName,
    });
    await device.documents.exportFile({
      name: `upbow-sessions-${today}.csv`,
      mimeType: 'text/csv',
      text,
    });
  }

  return (
    <Screen kind="stack" title={t('backup.title')}>
      {hasUnreadableData && <Banner tone="warning" message={t('backup.incomplete')} />}
      <FileJobStatus job={job} maxBytes={MAX_BACKUP_BYTES} />
      <Section title={t('backup.section')} description={t('backup.hint')}>
        <ListCard>
          <JobRow name="save" icon="download" job={job} run={saveBackup} />
          <JobRow name="restore" icon="restore" job={job} run={openBackup} />
        </ListCard>
      </Section>
      <Section title={t('backup.spreadsheets')}>
        <ListCard>
          <JobRow name="exportCsv" icon="table" job={job} run={exportCsv} />
          <LinkRow
            icon="upload"
            label={t('import.title')}
            description={t('import.summary')}
            href="/import"
          />
        </ListCard>
      </Section>
      {backup && (
        <RestoreDialog
          backup={backup}
          onClose={() => setBackup(null)}
          onConfirm={() =>
            job.runJob(async (onProgress) => {
              await restoreDeviceBackup(stores, backup, onProgress);
              feedback.showToast({ tone: 'success', message: t('backup.restored') });
            })
          }
        />
      )}
    </Screen>
  );
}
