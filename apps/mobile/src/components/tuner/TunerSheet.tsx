import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Columns, SheetScreen } from '@/components/layout';
import { Button, Column } from '@/components/ui';
import { useIsTimerIdle } from '@/hooks/useActiveTimer';
import { useLayout } from '@/hooks/useLayout';
import { useStores } from '@/providers';

import { Gauge } from './Gauge';
import { MicrophoneFaultNotice } from './MicrophoneFaultNotice';
import { PitchTrace } from './PitchTrace';
import { Figures, NoteDisplay, VerdictLine } from './Readout';
import { StringButtons } from './StringButtons';
import {
  NoteNamesPicker,
  ReferencePitchStepper,
  TunerModePicker,
  TuningSwitches,
} from './TunerOptions';
import { type TunerProps, useTunerSession } from './useTunerSession';

/** Each part subscribes to its own slice of the reading, so this tree never renders for one. */
function TunerPanel({ session }: TunerProps): ReactNode {
  const { t } = useTranslation();
  const { sound } = useStores();
  const isDroneOn = useStore(sound.state, (state) => state.tone === 'drone');
  // A phone in landscape has no room for the strings under the gauge.
  const { isShort } = useLayout();
  const stringButtons = <StringButtons session={session} />;
  return (
    <Columns
      first={
        <>
          <Column gap="sm">
            <Gauge session={session}>
              <NoteDisplay session={session} />
            </Gauge>
            <VerdictLine session={session} />
            <Figures session={session} />
            {isDroneOn ? (
              <Button
                variant="secondary"
                label={t('drone.stop')}
                onPress={() => sound.stopTone()}
              />
            ) : (
              <PitchTrace session={session} />
            )}
          </Column>
          {!isShort && stringButtons}
        </>
      }
      second={
        <>
          {isShort && stringButtons}
          <TunerModePicker />
          <ReferencePitchStepper />
          <TuningSwitches />
          <NoteNamesPicker />
        </>
      }
    />
  );
}

export function TunerSheet(): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const session = useTunerSession();
  const fault = useStore(session.state, (state) => state.fault);
  const isTimerIdle = useIsTimerIdle();

  return (
    <SheetScreen
      title={t('tuner.title')}
      isWide
      preferredHeight={isWide ? 600 : 780}
      footer={
        <Button
          variant={fault ? 'secondary' : 'primary'}
          icon={isTimerIdle ? 'play' : 'timer'}
          label={t(isTimerIdle ? 'timer.startSession' : 'timer.backToSession')}
          onPress={() => router.dismissTo('/timer')}
        />
      }
    >
      {fault ? (
        <MicrophoneFaultNotice fault={fault} onRetry={() => session.start({ canPrompt: true })} />
      ) : (
        <TunerPanel session={session} />
      )}
    </SheetScreen>
  );
}
