import { zodResolver } from '@hookform/resolvers/zod';
import { pickChangedFields, pieceFormSchema } from '@upbow/shared/forms';
import { PIECE_STATUSES, type PieceFields } from '@upbow/shared/records';
import { savePiece } from '@upbow/shared/repository';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { TempoField } from '@/components/forms/TempoField';
import { useFormField } from '@/components/forms/useFormField';
import { ChipGroup, Field } from '@/components/ui';
import { useRouteRecord } from '@/hooks/useRouteRecord';
import { useStores } from '@/providers';

/** Edits the piece that the route's `id` names, or creates it if there is none. */
export function PieceSheet(): ReactNode {
  const { t } = useTranslation();
  const { repository } = useStores();
  const { id } = useLocalSearchParams<{ id: string }>();
  const piece = useRouteRecord('piece');
  const [original] = useState(piece);
  const form = useForm({
    defaultValues: {
      title: piece?.title ?? '',
      composer: piece?.composer ?? '',
      status: piece?.status ?? 'learning',
      targetBpm: String(piece?.targetBpm ?? ''),
    },
    resolver: zodResolver(pieceFormSchema),
  });
  const title = useFormField(form.control, 'title');
  const composer = useFormField(form.control, 'composer');
  const status = useFormField(form.control, 'status');
  const targetBpm = useFormField(form.control, 'targetBpm');

  function saveFields(fields: PieceFields): Promise<void> {
    const editedPiece = piece && original && { ...piece, ...pickChangedFields(fields, original) };
    return savePiece(repository, id, editedPiece ?? fields);
  }

  return (
    <FormSheet
      title={t(piece ? 'pieces.edit' : 'pieces.add')}
      preferredHeight={580}
      form={form}
      onSave={saveFields}
    >
      <FormTextField {...title} label={t('pieces.titleField')} />
      <FormTextField
        {...composer}
        label={t('pieces.composer')}
        placeholder={t('pieces.optional')}
        autoCapitalize="words"
      />
      <Field label={t('pieces.status')}>
        <ChipGroup
          {...status}
          label={t('pieces.status')}
          options={PIECE_STATUSES.map((value) => ({ value, label: t(`pieces.statuses.${value}`) }))}
        />
      </Field>
      <TempoField {...targetBpm} label={t('pieces.targetField')} />
    </FormSheet>
  );
}
