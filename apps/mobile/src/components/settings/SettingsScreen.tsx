import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Columns, Screen } from '@/components/layout';
import { LinkRow } from '@/components/navigation/LinkRow';
import { useSyncSummary } from '@/components/sync/useSyncSummary';
import { Card, IconTile, ListCard, ListRow, Section } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { useFormatters, useSetting, useStores } from '@/providers';

import { AccentPicker, LanguagePicker, ThemePicker } from './AppearancePickers';
import { DeleteAllDialog } from './DeleteAllDialog';

function PracticeSettings(): ReactNode {
  const { t } = useTranslation();
  const { formatHertz, formatNumber, formatTime } = useFormatters();
  const areaCount = usePracticeData((data) => data.areas.active.length);
  const pieceCount = usePracticeData((data) => data.pieces.size);
  const reminderTimes = useStore(useStores().reminders.state, (state) => state.value)
    .filter((reminder) => reminder.enabled)
    .map((reminder) => formatTime(reminder.time));

  return (
    <Section title={t('settings.practice')}>
      <ListCard>
        <LinkRow
          icon="goal"
          label={t('areas.title')}
          value={formatNumber(areaCount)}
          href="/areas"
        />
        <LinkRow
          icon="piece"
          label={t('pieces.title')}
          value={formatNumber(pieceCount)}
          href="/pieces"
        />
        <LinkRow
          icon="reminder"
          label={t('reminders.title')}
          value={reminderTimes.join(', ') || t('status.off')}
          href="/reminders"
        />
        <LinkRow
          icon="tuner"
          label={t('settings.referencePitch')}
          value={formatHertz(useSetting('referenceA4'))}
          href="/reference-pitch"
        />
      </ListCard>
    </Section>
  );
}

function DataSettings(): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <Section title={t('settings.data')}>
      <ListCard>
        <LinkRow icon="sync" label={t('sync.title')} description={useSyncSummary()} href="/sync" />
        <LinkRow icon="download" label={t('backup.title')} href="/backup" />
        <LinkRow
          icon="info"
          label={t('about.title')}
          description={t('about.summary')}
          href="/about"
        />
        <ListRow
          leading={<IconTile icon="delete" tone="danger" />}
          tone="danger"
          label={t('deleteAll.title')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ListCard>
      {isConfirmingDelete && <DeleteAllDialog onClose={() => setIsConfirmingDelete(false)} />}
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();

  return (
    <Screen kind="tab" title={t('settings.title')} overline={t('settings.overline')}>
      <Columns
        first={
          <>
            <PracticeSettings />
            <Section title={t('settings.appearance')}>
              <Card>
                <ThemePicker onChange={updateSettings} />
                <AccentPicker onChange={updateSettings} />
                <LanguagePicker onChange={updateSettings} />
              </Card>
            </Section>
          </>
        }
        second={<DataSettings />}
      />
    </Screen>
  );
}
