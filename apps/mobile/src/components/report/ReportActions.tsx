import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button, ButtonRow } from '@/components/ui';
import { useSetting, useStores } from '@/providers';

import type { ReportContent } from './report-content';
import { renderReportHtml } from './report-html';
import { renderReportText } from './report-text';

const IS_BROWSER = Platform.OS === 'web';

export function ReportActions({
  content,
  fileName,
}: {
  content: ReportContent;
  fileName: string;
}): ReactNode {
  const { t } = useTranslation();
  const { device, feedback } = useStores();
  const accent = useSetting('accent');
  const reportFailure = (): void =>
    feedback.showToast({ tone: 'danger', message: t('report.failed') });

  async function exportText(): Promise<void> {
    await device.documents.exportText(renderReportText(content));
    if (IS_BROWSER) {
      feedback.showToast({ tone: 'success', message: t('report.copied') });
    }
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={IS_BROWSER ? 'copy' : 'share'}
        label={t(IS_BROWSER ? 'report.copy' : 'report.shareText')}
        onPress={() => void exportText().catch(reportFailure)}
      />
      <Button
        icon={IS_BROWSER ? 'print' : 'share'}
        label={t(IS_BROWSER ? 'report.print' : 'report.sharePdf')}
        onPress={() =>
          void device.documents
            .exportPage(renderReportHtml(content, accent), fileName)
            .catch(reportFailure)
        }
      />
    </ButtonRow>
  );
}
