import { zodResolver } from '@hookform/resolvers/zod';
import { type AreaFields, createAreaFormSchema, pickChangedFields } from '@upbow/shared/forms';
import { type Area, DEFAULT_GOAL_MINUTES } from '@upbow/shared/records';
import { canDeleteArea, createArea, deleteArea, updateArea } from '@upbow/shared/repository';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColourPicker } from '@/components/forms/ColourPicker';
import { DeleteButton } from '@/components/forms/DeleteButton';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { MinutesField } from '@/components/forms/MinutesField';
import { useFormField } from '@/components/forms/useFormField';
import { Button, ButtonRow, Column, Text } from '@/components/ui';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useFormatters, useStores } from '@/providers';
import { AREA_SWATCHES, getAreaColour } from '@/theme';

const GOAL_PRESETS = [0, 10, 15, 20, 30, 60];

interface AreaActionsProps {
  area: Area;
  onArchive: () => void;
  closeAfterWrite: (write: Promise<void>) => void;
}

function AreaActions({ area, onArchive, closeAfterWrite }: AreaActionsProps): ReactNode {
  const { t } = useTranslation();
  const { repository } = useStores();
  const canDelete = usePracticeData((data) => canDeleteArea(data, area.id));

  return (
    <Column gap="sm">
      <ButtonRow>
        {!area.archived && (
          <Button
            variant="secondary"
            icon="archive"
            label={t('areas.archive')}
            onPress={onArchive}
          />
        )}
        {canDelete && (
          <DeleteButton
            question={t('areas.deleteTitle')}
            onConfirm={() => closeAfterWrite(deleteArea(repository, area.id))}
          />
        )}
      </ButtonRow>
      {!canDelete && (
        <Text variant="small" tone="secondary">
          {`${t(area.isDefault ? 'areas.defaultHint' : 'areas.inUseHint')} ${t('areas.archiveHint')}`}
        </Text>
      )}
    </Column>
  );
}

/** Edits the area that the route's `id` names, or creates it if there is none. */
export function AreaSheet(): ReactNode {
  const { t } = useTranslation();
  const { formatAreaName } = useFormatters();
  const { repository } = useStores();
  const { id } = useLocalSearchParams<{ id: string }>();
  const areas = usePracticeData((data) => data.areas);
  const [area] = useState(areas.byId.get(id));
  const otherAreas = area?.archived
    ? []
    : areas.active.filter((other) => other !== areas.byId.get(id));

  const form = useForm({
    defaultValues: {
      name: area ? formatAreaName(area) : '',
      dailyGoalMinutes: String(area?.dailyGoalMinutes ?? DEFAULT_GOAL_MINUTES),
      colour: area?.colour ?? getAreaColour(areas.byId.size),
    },
    resolver: zodResolver(createAreaFormSchema(otherAreas.map(formatAreaName))),
  });
  const name = useFormField(form.control, 'name');
  const goal = useFormField(form.control, 'dailyGoalMinutes');
  const colour = useFormField(form.control, 'colour');

  function saveArea(fields: AreaFields): Promise<void> {
    // Another device may have deleted the area while this form was open.
    if (!area || !areas.byId.has(id)) {
      return createArea(repository, id, fields);
    }
    const changes = pickChangedFields(fields, { ...area, name: formatAreaName(area) });
    return updateArea(repository, id, changes.name ? { ...changes, nameKey: null } : changes);
  }

  async function archiveArea(fields: AreaFields): Promise<void> {
    await saveArea(fields);
    await updateArea(repository, id, { archived: true });
  }

  return (
    <FormSheet
      title={t(area ? 'areas.edit' : 'areas.add')}
      preferredHeight={area ? 690 : 580}
      form={form}
      onSave={saveArea}
      renderActions={(closeAfterWrite) =>
        area && (
          <AreaActions
            area={area}
            onArchive={() =>
              void form.handleSubmit((fields) => closeAfterWrite(archiveArea(fields)))()
            }
            closeAfterWrite={closeAfterWrite}
          />
        )
      }
    >
      <FormTextField {...name} label={t('areas.name')} placeholder={t('areas.namePlaceholder')} />
      <MinutesField
        {...goal}
        label={t('areas.goal')}
        hint={t('areas.goalHint')}
        presets={GOAL_PRESETS}
      />
      <ColourPicker {...colour} label={t('areas.colour')} swatches={AREA_SWATCHES} />
    </FormSheet>
  );
}
