import { findSuggestedArea } from '@upbow/shared/repository';
import type { ActiveTimer, PracticeTarget } from '@upbow/shared/timer';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AreaField } from '@/components/forms/AreaField';
import { FormExit } from '@/components/forms/FormExit';
import { NotesField } from '@/components/forms/NotesField';
import { PieceField } from '@/components/forms/PieceField';
import { Columns, Screen } from '@/components/layout';
import { useRecallTempo } from '@/components/pieces/useRecallTempo';
import { Row } from '@/components/ui';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { usePracticeData } from '@/hooks/usePracticeData';
import { useWrite } from '@/hooks/useWrite';
import { useStores } from '@/providers';

import { TimerDial } from './TimerDial';
import { ToolButtons } from './ToolButtons';
import { TransportButton } from './TransportButton';
import { useDiscardTimer } from './useDiscardTimer';
import { useTimerLayout } from './useTimerLayout';

const MAIN_ACTIONS = { idle: 'start', running: 'pause', paused: 'resume' } as const;

/** The timer before its review. `activeTimer` is `null` until the player starts it. */
export function PracticeStep({ activeTimer }: { activeTimer: ActiveTimer | null }): ReactNode {
  const { t } = useTranslation();
  const { timer } = useStores();
  const runWrite = useWrite();
  const { isSideBySide, dialSize, contentHeight } = useTimerLayout();
  const { requestDiscard, discardDialog } = useDiscardTimer();
  const suggestedAreaId = usePracticeData((data) => findSuggestedArea(data)?.id ?? '');
  const recallTempo = useRecallTempo();
  const [chosenTarget, setChosenTarget] = useState<Partial<PracticeTarget>>({});
  // Local state keeps typing synchronous while the stored draft catches up.
  const [typedNotes, setTypedNotes] = useState<string | null>(null);

  const { areaId = suggestedAreaId, pieceId = null } = activeTimer ?? chosenTarget;
  const notes = typedNotes ?? activeTimer?.notesDraft ?? '';
  const isStarted = activeTimer !== null;
  const mainAction = MAIN_ACTIONS[activeTimer?.state ?? 'idle'];

  function runMainAction(): void {
    void runWrite(
      mainAction === 'start' ? timer.start(areaId, notes, pieceId) : timer[mainAction](),
      // Resuming can open a new stretch, which has its own notes.
      () => setTypedNotes(null),
    );
  }

  async function switchTarget(changes: Partial<PracticeTarget>): Promise<void> {
    if (isStarted) {
      await timer.switchTo(changes);
      // Each stretch has its own notes.
      setTypedNotes(null);
    } else {
      setChosenTarget({ ...chosenTarget, ...changes });
    }
    if (changes.pieceId !== pieceId) {
      await recallTempo(changes.pieceId);
    }
  }

  function changeNotes(notesDraft: string): void {
    setTypedNotes(notesDraft);
    void runWrite(timer.edit({ notesDraft }));
  }

  useKeyboardShortcuts({ ' ': runMainAction }, { isEnabled: useIsFocused() && areaId !== '' });

  const controls = (
    <Row isCentred>
      <TransportButton
        variant="dangerSecondary"
        icon="delete"
        label={t('actions.discard')}
        isDisabled={!isStarted}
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
        isDisabled={!isStarted}
        onPress={() => void runWrite(timer.finish())}
      />
    </Row>
  );

  const dial = <TimerDial timer={activeTimer} areaId={areaId} size={dialSize} />;
  const fields = (
    <>
      <AreaField value={areaId} onChange={(id) => void runWrite(switchTarget({ areaId: id }))} />
      <PieceField
        value={pieceId}
        maxChipCount={Infinity}
        onChange={(id) => void runWrite(switchTarget({ pieceId: id }))}
      />
      <NotesField value={notes} onChange={changeNotes} />
    </>
  );

  return (
    <Screen
      kind="stack"
      title={t('timer.title')}
      isWide={isSideBySide}
      actions={<ToolButtons />}
      hidesTimerPill
      footer={!isSideBySide && controls}
    >
      {isSideBySide ? (
        <View style={{ minHeight: contentHeight, justifyContent: 'center' }}>
          <Columns
            first={dial}
            second={
              <>
                {controls}
                {fields}
              </>
            }
          />
        </View>
      ) : (
        <>
          {dial}
          {fields}
        </>
      )}
      <FormExit hasUnsavedChanges={!isStarted && notes !== ''} isSaved={false} />
      {discardDialog}
    </Screen>
  );
}
