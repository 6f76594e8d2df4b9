import { isNameTaken } from '@upbow/shared/forms';
import type { Area } from '@upbow/shared/records';
import { moveArea, updateArea } from '@upbow/shared/repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout';
import {
  Button,
  ColourDot,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Section,
} from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useWrite } from '@/hooks/useWrite';
import { useFormatters, useStores } from '@/providers';

import { ReorderableList } from './ReorderableList';

function AreaRow({ area, children }: { area: Area; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatAreaName } = useFormatters();
  const minutes = area.dailyGoalMinutes;
  return (
    <ListRow
      leading={<ColourDot colour={area.colour} />}
      label={formatAreaName(area)}
      description={minutes > 0 ? t('areas.goalSummary', { minutes }) : t('areas.noGoal')}
      onPress={() => router.navigate(`/areas/${area.id}`)}
      trailing={children}
    />
  );
}

export function AreasScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatAreaName } = useFormatters();
  const { device, repository, feedback } = useStores();
  const runWrite = useWrite();
  const { active, archived } = usePracticeData((data) => data.areas);

  const moveToIndex = (area: Area, index: number): Promise<void> =>
    runWrite(moveArea(repository, area.id, index));

  function restoreArea(area: Area): void {
    const name = formatAreaName(area);
    if (isNameTaken(name, active.map(formatAreaName))) {
      feedback.showToast({ tone: 'danger', message: t('areas.restoreConflict', { name }) });
    } else {
      void runWrite(updateArea(repository, area.id, { archived: false }));
    }
  }

  return (
    <Screen
      kind="stack"
      title={t('areas.title')}
      footer={
        <Button
          icon="add"
          label={t('areas.add')}
          onPress={() => router.navigate(`/areas/${device.random.createUuid()}`)}
        />
      }
    >
      {active.length === 0 ? (
        <EmptyState icon="goal" title={t('areas.empty')} message={t('areas.emptyMessage')} />
      ) : (
        <ReorderableList
          items={active}
          onMove={moveToIndex}
          renderItem={(area, index) => (
            <AreaRow area={area}>
              <IconButton
                icon="up"
                label={t('areas.moveUp', { name: formatAreaName(area) })}
                isDisabled={index === 0}
                onPress={() => void moveToIndex(area, index - 1)}
              />
              <IconButton
                icon="down"
                label={t('areas.moveDown', { name: formatAreaName(area) })}
                isDisabled={index === active.length - 1}
                onPress={() => void moveToIndex(area, index + 1)}
              />
            </AreaRow>
          )}
        />
      )}
      {archived.length > 0 && (
        <Section title={t('areas.archived')} description={t('areas.archiveHint')}>
          <ListCard>
            {archived.map((area) => (
              <AreaRow key={area.id} area={area}>
                <IconButton
                  icon="restore"
                  label={t('areas.restore', { name: formatAreaName(area) })}
                  onPress={() => restoreArea(area)}
                />
              </AreaRow>
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
