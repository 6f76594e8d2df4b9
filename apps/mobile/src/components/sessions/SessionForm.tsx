import { zodResolver } from '@hookform/resolvers/zod';
import {
  applySessionEdit,
  createSessionFormSchema,
  getStartEndingNow,
  minutesField,
  type SessionFormValues,
} from '@upbow/shared/forms';
import type { Session, SessionFields } from '@upbow/shared/records';
import { saveSessions } from '@upbow/shared/repository';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AreaField } from '@/components/forms/AreaField';
import { DateField } from '@/components/forms/DateField';
import { FieldPair } from '@/components/forms/FieldPair';
import { FormExit } from '@/components/forms/FormExit';
import { FormSubmitContext } from '@/components/forms/FormTextField';
import { MinutesField } from '@/components/forms/MinutesField';
import { NotesField } from '@/components/forms/NotesField';
import { PieceField } from '@/components/forms/PieceField';
import { TempoField } from '@/components/forms/TempoField';
import { TimeField } from '@/components/forms/TimeField';
import { useFormField } from '@/components/forms/useFormField';
import { Screen } from '@/components/layout';
import { Button } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';

import { useSaveFeedback } from './useSaveFeedback';

interface SessionFormProps {
  title: string;
  defaultValues: SessionFormValues;
  /** The session being edited. */
  session?: Session;
  /** Moves the start with the duration, until the player picks a date or a time. */
  endsNow?: boolean;
}

const DURATION_PRESETS = [10, 15, 20, 30, 45, 60];

export function SessionForm({
  title,
  defaultValues,
  session,
  endsNow = false,
}: SessionFormProps): ReactNode {
  const { t } = useTranslation();
  const { device, feedback, repository } = useStores();
  const runWrite = useWrite();
  const showSaveFeedback = useSaveFeedback();
  // Fixed for the life of the form, so that a double tap saves one session.
  const [id] = useState(() => session?.id ?? device.random.createUuid());
  const [original] = useState(session);
  const [isStartAutomatic, setIsStartAutomatic] = useState(endsNow);
  const [isSaved, setIsSaved] = useState(false);

  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    defaultValues,
    resolver: zodResolver(createSessionFormSchema(device.clock, original)),
  });
  const area = useFormField(control, 'areaId');
  const minutes = useFormField(control, 'minutes');
  const date = useFormField(control, 'date');
  const time = useFormField(control, 'time');
  const piece = useFormField(control, 'pieceId');
  const tempo = useFormField(control, 'tempoBpm');
  const notes = useFormField(control, 'notes');

  function changeMinutes(text: string): void {
    minutes.onChange(text);
    const parsedMinutes = minutesField.safeParse(text);
    if (isStartAutomatic && parsedMinutes.success) {
      const start = getStartEndingNow(device.clock, parsedMinutes.data);
      setValue('date', start.date);
      setValue('time', start.time);
    }
  }

  function changeStart(name: 'date' | 'time', value: string): void {
    setIsStartAutomatic(false);
    setValue(name, value, { shouldDirty: true });
    void trigger(['date', 'time']);
  }

  function saveSession(enteredFields: SessionFields): Promise<void> {
    const fields =
      original && session
        ? applySessionEdit(enteredFields, { original, current: session })
        : enteredFields;
    const write = saveSessions(repository, [
      { ...fields, id, source: original?.source ?? 'manual' },
    ]);
    return runWrite(write, (result) => {
      showSaveFeedback(result);
      setIsSaved(true);
    });
  }

  const submitForm = handleSubmit(saveSession, (errors) => {
    // A text field scrolls into view by taking focus, which a picker cannot do on a phone.
    if (errors.areaId ?? errors.date ?? errors.time) {
      feedback.showToast({
        tone: 'danger',
        message: t(errors.areaId ? 'session.checkArea' : 'session.checkStart'),
      });
    }
  });

  return (
    <Screen
      kind="stack"
      title={title}
      footer={<Button icon="check" label={t('actions.save')} onPress={() => void submitForm()} />}
    >
      <FormSubmitContext value={() => void submitForm()}>
        <AreaField {...area} />
        <MinutesField
          {...minutes}
          label={t('session.minutes')}
          presets={DURATION_PRESETS}
          onChange={changeMinutes}
        />
        <FieldPair>
          <DateField
            {...date}
            label={t('session.date')}
            onChange={(value) => changeStart('date', value)}
          />
          <TimeField
            {...time}
            label={t('session.startTime')}
            onChange={(value) => changeStart('time', value)}
          />
        </FieldPair>
        <PieceField {...piece} />
        {(piece.value !== null || tempo.value !== '' || defaultValues.tempoBpm !== '') && (
          <TempoField {...tempo} label={t('session.tempo')} />
        )}
        <NotesField {...notes} />
      </FormSubmitContext>
      <FormExit
        hasUnsavedChanges={original ? formState.isDirty : notes.value !== '' || tempo.value !== ''}
        isSaved={isSaved}
      />
    </Screen>
  );
}
