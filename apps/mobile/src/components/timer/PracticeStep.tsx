import { findSuggestedArea } from '@upbow/shared/repository';
import type { ActiveTimer } from '@upbow/shared/timer';
import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaField } from '@/components/forms/AreaField';
import { NotesField } from '@/components/forms/NotesField';
import { Columns, Screen } from '@/components/layout';
import { IconButton, Row } from '@/components/ui';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useLayout } from '@/hooks/useLayout';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';

import { TimerDial } from './TimerDial';
import { TransportButton } from './TransportButton';
import { useDiscardTimer } from './useDiscardTimer';

const MAIN_ACTIONS = { idle: 'start', running: 'pause', paused: 'resume' } as const;

/** The timer before its review. `activeTimer` is `null` until the player starts it. */
export function PracticeStep({ activeTimer }: { activeTimer: ActiveTimer | null }): ReactNode {
  const { t } = useTranslation();
  const { timer } = useStores();
  const runWrite = useWrite();
  const { isWide } = useLayout();
  const { requestDiscard, discardDialog } = useDiscardTimer();
  const suggestedAreaId = usePracticeData((data) => findSuggestedArea(data)?.id ?? '');
  const [chosenAreaId, setChosenAreaId] = useState<string>();
  // Local state keeps typing synchronous while the stored draft catches up.
  const [notes, setNotes] = useState(activeTimer?.notesDraft ?? '');

  const areaId = activeTimer?.areaId ?? chosenAreaId ?? suggestedAreaId;
  const mainAction = MAIN_ACTIONS[activeTimer?.state ?? 'idle'];

  function runMainAction(): void {
    void runWrite(mainAction === 'start' ? timer.start(areaId, notes) : timer[mainAction]());
  }

  function changeArea(newAreaId: string): void {
    setChosenAreaId(newAreaId);
    void runWrite(timer.edit({ areaId: newAreaId }));
  }

  function changeNotes(notesDraft: string): void {
    setNotes(notesDraft);
    void runWrite(timer.edit({ notesDraft }));
  }

  useKeyboardShortcuts({ ' ': runMainAction }, { isEnabled: useIsFocused() && areaId !== '' });

  const controls = (
    <Row>
      <TransportButton
        variant="dangerSecondary"
        icon="delete"
        label={t('actions.discard')}
        isDisabled={!activeTimer}
        onPress={requestDiscard}
      />
      <TransportButton
        icon={mainAction === 'pause' ? 'pause' : 'play'}
        label={t(`timer.${mainAction}`)}
        isDisabled={areaId === ''}
        onPress={runMainAction}
      />
      <TransportButton
        variant="secondary"
        icon="finish"
        label={t('timer.finish')}
        isDisabled={!activeTimer}
        onPress={() => void runWrite(timer.finish())}
      />
    </Row>
  );

  return (
    <Screen
      kind="stack"
      title={t('timer.title')}
      isWide={isWide}
      actions={
        <IconButton
          isOutlined
          icon="tuner"
          label={t('tuner.open')}
          onPress={() => router.navigate('/tuner')}
        />
      }
      hidesTimerPill
      footer={!isWide && controls}
    >
      <Columns
        first={<TimerDial timer={activeTimer} areaId={areaId} />}
        second={
          <>
            {isWide && controls}
            <AreaField value={areaId} onChange={changeArea} />
            <NotesField value={notes} onChange={changeNotes} />
          </>
        }
      />
      {discardDialog}
    </Screen>
  );
}
