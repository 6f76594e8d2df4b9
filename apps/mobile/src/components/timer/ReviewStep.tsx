import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_SESSION_SECONDS, MIN_SESSION_SECONDS } from '@upbow/shared/records';
import {
  type ActiveTimer,
  getElapsedSeconds,
  listStretches,
  reviewSchema,
  toReviewValues,
} from '@upbow/shared/timer';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormExit } from '@/components/forms/FormExit';
import { FormSubmitContext } from '@/components/forms/FormTextField';
import { Screen } from '@/components/layout';
import { useSaveFeedback } from '@/components/sessions/useSaveFeedback';
import { Banner, Button, ButtonRow, Card, Column, Text } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';

import { formatClock } from './format-clock';
import { StretchFields } from './StretchFields';
import { useDiscardTimer } from './useDiscardTimer';

export function ReviewStep({ activeTimer }: { activeTimer: ActiveTimer }): ReactNode {
  const { t } = useTranslation();
  const { device, timer } = useStores();
  const { isShort } = useLayout();
  const runWrite = useWrite();
  const showSaveFeedback = useSaveFeedback();
  const { requestDiscard, discardDialog } = useDiscardTimer();
  const [isSaved, setIsSaved] = useState(false);

  const stretches = listStretches(activeTimer, device.clock.getTime());
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: toReviewValues(stretches),
    resolver: zodResolver(reviewSchema),
  });
  const firstMinutes = useWatch({ control, name: 'stretches.0.minutes' });

  const elapsedSeconds = getElapsedSeconds(activeTimer, device.clock.getTime());
  const isTooShort = elapsedSeconds < MIN_SESSION_SECONDS && firstMinutes === '0';
  const isAtLimit = elapsedSeconds === MAX_SESSION_SECONDS;
  const clock = formatClock(elapsedSeconds);

  const submitForm = handleSubmit((review) =>
    runWrite(timer.save(review.stretches), (result) => {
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
      {isAtLimit && <Banner tone="warning" message={t('review.limitReached')} />}
      {isTooShort && <Banner tone="warning" message={t('review.tooShort')} />}
      <Card isTinted style={isShort && styles.sideBySide}>
        <Column isCentred isFlexible={isShort}>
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
      <FormSubmitContext value={() => void submitForm()}>
        {stretches.map((stretch, index) => (
          <StretchFields
            key={stretch.sessionId}
            stretch={stretch}
            index={index}
            isOneOfSeveral={stretches.length > 1}
            control={control}
          />
        ))}
      </FormSubmitContext>
      <FormExit hasUnsavedChanges={false} isSaved={isSaved} />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
});
