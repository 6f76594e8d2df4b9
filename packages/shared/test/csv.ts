import { utf8ToBytes } from '@noble/hashes/utils';

import { importLog, matchArea, readLog, readTable } from '../src/csv';
import type { Repository } from '../src/repository';

export const IMPORTED_AREA_COLOUR = '#123456';

export async function readCsv({ clock }: Repository, text: string) {
  return readLog(await readTable(utf8ToBytes(text)), {
    timeZone: clock.getTimeZone(),
    now: clock.getTime(),
  });
}

/** Maps every label to `areaId`, or else to the area that `matchArea` finds. */
export async function importCsv(repository: Repository, text: string, areaId?: string) {
  return importLog(repository, await readCsv(repository, text), {
    getAreaId: (label) => areaId ?? matchArea(label ?? '', repository.getData().areas)?.id ?? null,
    getAreaColour: () => IMPORTED_AREA_COLOUR,
  });
}
