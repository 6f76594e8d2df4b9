import type { Area } from '@upbow/shared/records';

import { useFormatters } from '@/providers';

import { usePracticeData } from './usePracticeData';

interface AreaOption {
  value: string;
  label: string;
  colour: string;
}

/** Returns the active areas as picker options, then the archived ones that `includesArchived` accepts. */
export function useAreaOptions(includesArchived: (area: Area) => boolean): AreaOption[] {
  const { formatAreaName } = useFormatters();
  const { active, archived } = usePracticeData((data) => data.areas);
  return [...active, ...archived.filter(includesArchived)].map((area) => ({
    value: area.id,
    label: formatAreaName(area),
    colour: area.colour,
  }));
}
