import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_SESSION_SECONDS, MIN_SESSION_SECONDS } from '@upbow/shared/records';
import { type ActiveTimer, getElapsedSeconds, reviewSchema } from '@upbow/shared/timer';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AreaField } from '@/components/forms/AreaField';
import { FormExit } from '@/components/forms/FormExit';
import { MinutesField } from '@/components/forms/MinutesField';
import { NotesField } from '@/components/forms/NotesField';
import { useFormField } from '@/components/forms/useFormField';
import { Screen } from '@/components/layout';
import { useSaveFeedback } from '@/components/sessions/useSaveFeedback';
import { Banner, Button, ButtonRow, Card, Column, Text } from '@/components/ui';
import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';

import { formatClock } from './format-clock';
import { useDiscardTimer } from './useDiscardTimer';

export function ReviewStep({ activeTimer }: { activeTimer: ActiveTimer }): ReactNode {
  const { t } = useTranslation();
  const { device, timer } = useStores();
  const runWrite = useWrite();
  const showSaveFeedback = useSaveFeedback();
  const { requestDiscard, discardDialog } = useDiscardTimer();
  const [isSaved, setIsSaved] = useState(false);

  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { minutes: activeTimer.minutesDraft ?? '', notes: activeTimer.notesDraft },
    resolver: zodResolver(reviewSchema),
  });
  const minutes = useFormField(control, 'minutes');
  const notes = useFormField(control, 'notes');

  const elapsedSeconds = getElapsedSeconds(activeTimer, device.clock.getTime());
  const isTooShort = elapsedSeconds < MIN_SESSION_SECONDS && minutes.value === '0';
  const isAtLimit = elapsedSeconds === MAX_SESSION_SECONDS;
  const clock = formatClock(elapsedSeconds);

  const submitForm = handleSubmit((review) =>
    runWrite(timer.save(review), (result) => {
      showSaveFeedback(result);
      setIsSaved(true);
    }),
  );

  return (
    <Screen
      kind="stack"
      title={t('review.title')}
      hidesTimerPill
      footer={
        <ButtonRow>
          <Button variant="dangerSecondary" label={t('actions.discard')} onPress={requestDiscard} />
          <Button
            icon="check"
            label={t('actions.save')}
            isDisabled={isTooShort}
            onPress={() => void submitForm()}
          />
        </ButtonRow>
      }
    >
      <Card isTinted>
        <Column isCentred>
          <Text variant="overline" tone="secondary">
            {t('review.timed')}
          </Text>
          <Text variant="statistic">{clock.minutes + clock.seconds}</Text>
        </Column>
        {!isAtLimit && (
          <Button
            variant="secondary"
            icon="play"
            label={t('review.keepPractising')}
            onPress={() => void runWrite(timer.resume())}
          />
        )}
      </Card>
      {isAtLimit && <Banner tone="warning" message={t('review.limitReached')} />}
      {isTooShort && <Banner tone="warning" message={t('review.tooShort')} />}
      <AreaField
        value={activeTimer.areaId}
        onChange={(areaId) => void runWrite(timer.edit({ areaId }))}
      />
      <MinutesField
        {...minutes}
        label={t('session.minutes')}
        onChange={(minutesDraft) => {
          minutes.onChange(minutesDraft);
          void runWrite(timer.edit({ minutesDraft }));
        }}
      />
      <NotesField
        {...notes}
        onChange={(notesDraft) => {
          notes.onChange(notesDraft);
          void runWrite(timer.edit({ notesDraft }));
        }}
      />
      <FormExit hasUnsavedChanges={false} isSaved={isSaved} />
      {discardDialog}
    </Screen>
  );
}
