import type { Verdict } from '@upbow/shared/tuner';

import type { IconName, Tone } from '@/components/ui';

export const VERDICT_ICONS: Record<Verdict, IconName> = {
  inTune: 'check',
  flat: 'up',
  farFlat: 'up',
  sharp: 'down',
  farSharp: 'down',
  overtightened: 'warning',
};

export function getVerdictTone(verdict: Verdict | undefined): Tone {
  if (!verdict) {
    return 'secondary';
  }
  return verdict === 'inTune' ? 'success' : 'danger';
}
