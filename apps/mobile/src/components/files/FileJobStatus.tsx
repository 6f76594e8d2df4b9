import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner, ProgressBar } from '@/components/ui';

import type { FileJob } from './useFileJob';

export function FileJobStatus({ job, maxBytes }: { job: FileJob; maxBytes: number }): ReactNode {
  const { t } = useTranslation();
  const fraction = useStore(job.progress);

  if (job.fault) {
    return (
      <Banner
        tone="danger"
        message={t(`files.faults.${job.fault}`, { megabytes: Math.round(maxBytes / 2 ** 20) })}
      />
    );
  }
  return job.isRunning && <ProgressBar label={t('files.working')} fraction={fraction} />;
}
