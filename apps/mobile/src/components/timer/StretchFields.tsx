import type { Review, ReviewValues, Stretch, TimerEdits } from '@upbow/shared/timer';
import { type ReactNode, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AreaField } from '@/components/forms/AreaField';
import type { InputProps } from '@/components/forms/input-props';
import { MinutesField } from '@/components/forms/MinutesField';
import { NotesField } from '@/components/forms/NotesField';
import { PieceField } from '@/components/forms/PieceField';
import { TempoField } from '@/components/forms/TempoField';
import { useFormField } from '@/components/forms/useFormField';
import { Banner, Card, ColourDot, Column, IconButton, Row, Text } from '@/components/ui';
import { usePieceLabel } from '@/hooks/usePieceLabel';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useToday } from '@/hooks/useToday';
import { useWrite } from '@/hooks/useWrite';
import { useFormatters, useStores } from '@/providers';

interface StretchFieldsProps {
  stretch: Stretch;
  index: number;
  /** One of several stretches is shown as a card, with its area and piece folded away. */
  isOneOfSeveral: boolean;
  control: Control<ReviewValues, unknown, Review>;
}

export function StretchFields({
  stretch,
  index,
  isOneOfSeveral,
  control,
}: StretchFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAreaName, formatDate } = useFormatters();
  const today = useToday();
  const { timer } = useStores();
  const runWrite = useWrite();
  const area = usePracticeData((data) => data.areas.byId.get(stretch.areaId));
  const pieceLabel = usePieceLabel(stretch.pieceId);
  const [showsTarget, setShowsTarget] = useState(!isOneOfSeveral);
  const [hadTempo] = useState(stretch.tempoDraft !== '');
  const minutes = useFormField(control, `stretches.${index}.minutes`);
  const tempo = useFormField(control, `stretches.${index}.tempoBpm`);
  const notes = useFormField(control, `stretches.${index}.notes`);

  const editStretch = (edits: TimerEdits): void =>
    void runWrite(timer.edit(edits, stretch.sessionId));

  /** Stores each keystroke, so that the review survives the app being killed. */
  function bindDraft(field: InputProps<string>, draftName: keyof TimerEdits): InputProps<string> {
    return {
      ...field,
      onChange(text) {
        field.onChange(text);
        editStretch({ [draftName]: text });
      },
    };
  }
  const minutesProps = bindDraft(minutes, 'minutesDraft');
  const tempoProps = bindDraft(tempo, 'tempoDraft');
  const notesProps = bindDraft(notes, 'notesDraft');

  const fields = (
    <>
      {stretch.localDate < today && (
        <Banner
          tone="accent"
          message={t('review.countsFor', { date: formatDate(stretch.localDate, 'weekdayAndDay') })}
        />
      )}
      {showsTarget && (
        <AreaField value={stretch.areaId} onChange={(areaId) => editStretch({ areaId })} />
      )}
      {showsTarget && (
        <PieceField value={stretch.pieceId} onChange={(pieceId) => editStretch({ pieceId })} />
      )}
      <MinutesField {...minutesProps} label={t('session.minutes')} />
      {(hadTempo || pieceLabel !== undefined || tempo.value !== '') && (
        <TempoField {...tempoProps} label={t('session.tempo')} />
      )}
      <NotesField {...notesProps} />
    </>
  );
  if (!isOneOfSeveral) {
    return fields;
  }

  const name = [formatAreaName(area), pieceLabel].filter(Boolean).join(' · ');
  return (
    <Card role="group" aria-label={name}>
      <Row gap="sm">
        <ColourDot colour={area?.colour} />
        <Column isFlexible>
          <Text variant="heading" headingLevel={2}>
            {name}
          </Text>
        </Column>
        <IconButton
          icon="edit"
          label={t('review.changeTarget')}
          onPress={() => setShowsTarget(!showsTarget)}
        />
      </Row>
      {fields}
    </Card>
  );
}
