import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/forms/SelectField';
import { Card, IconTile, ListCard, ListRow } from '@/components/ui';
import { useAreaOptions } from '@/hooks/useAreaOptions';
import { useFormatters } from '@/providers';

import { ExpandableList } from './ExpandableList';
import { ImportColumns } from './ImportColumns';
import { ImportQuestions } from './ImportQuestions';
import type { CsvImport, ImportDraft } from './useCsvImport';

export function ImportPreview({
  draft,
  csvImport,
}: {
  draft: ImportDraft;
  csvImport: CsvImport;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatters();
  const areaOptions = useAreaOptions(() => true);
  const { sessions, labels, skipped } = draft.log;
  const knownCount = sessions.length - draft.newSessionCount;

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconTile icon="table" />}
          label={draft.fileName}
          description={
            knownCount > 0
              ? t('import.alreadyHere', { total: knownCount })
              : t('import.chooseAnother')
          }
          onPress={csvImport.chooseFile}
        />
      </ListCard>
      <ImportQuestions draft={draft} onAnswer={csvImport.changeAnswers} />
      <ExpandableList
        title={t('import.areas')}
        items={[...labels].sort(
          (first, second) => Number(second.label === null) - Number(first.label === null),
        )}
        renderItems={(visibleLabels) => (
          <Card>
            {visibleLabels.map(({ label }) => (
              <SelectField
                key={label ?? ''}
                label={label ?? t('import.noLabel')}
                options={
                  label === null
                    ? areaOptions
                    : [{ value: null, label: t('import.newArea') }, ...areaOptions]
                }
                value={csvImport.getAreaId(label)}
                onChange={(areaId) => csvImport.chooseArea(label, areaId)}
              />
            ))}
          </Card>
        )}
      />
      <ExpandableList
        title={t('units.sessions', { count: sessions.length })}
        items={sessions}
        renderItems={(visibleSessions) => (
          <ListCard>
            {visibleSessions.map(({ localDate, durationSeconds, label, notes }, index) => (
              <ListRow
                key={index}
                label={formatDate(localDate, 'medium')}
                value={formatDuration(durationSeconds)}
                description={[label, notes].filter(Boolean).join(' · ')}
                descriptionLineLimit={2}
              />
            ))}
          </ListCard>
        )}
      />
      <ImportColumns draft={draft} onAnswer={csvImport.changeAnswers} />
      <ExpandableList
        title={t('import.skipped', { total: skipped.length })}
        items={skipped}
        renderItems={(visibleRows) => (
          <ListCard>
            {visibleRows.map(({ line, reason, value }, index) => (
              <ListRow
                key={index}
                label={t('import.line', { line })}
                value={t(`import.reasons.${reason}`)}
                description={value}
                descriptionLineLimit={1}
              />
            ))}
          </ListCard>
        )}
      />
    </>
  );
}
