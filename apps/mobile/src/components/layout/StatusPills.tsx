import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SoundPill, useIsSoundPlaying } from '@/components/sound/SoundPill';
import { TimerPill } from '@/components/timer/TimerPill';
import { useIsTimerIdle } from '@/hooks/useActiveTimer';
import { SIZE } from '@/theme';

interface StatusPillsProps {
  hidesTimerPill?: boolean;
}

function useVisiblePills({ hidesTimerPill }: StatusPillsProps): { sound: boolean; timer: boolean } {
  return { sound: useIsSoundPlaying(), timer: !useIsTimerIdle() && !hidesTimerPill };
}

export function StatusPills(props: StatusPillsProps): ReactNode {
  const visiblePills = useVisiblePills(props);
  return (
    <>
      {visiblePills.sound && <SoundPill />}
      {visiblePills.timer && <TimerPill />}
    </>
  );
}

/** Lets the end of a screen's content scroll clear of the pills. */
export function StatusPillsSpacer(props: StatusPillsProps): ReactNode {
  const pillCount = Object.values(useVisiblePills(props)).filter(Boolean).length;
  return pillCount > 0 && <View style={{ height: pillCount * SIZE.largeControl }} />;
}
