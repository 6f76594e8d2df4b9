import type { AreaCatalog } from '../practice';
import { type Area, DEFAULT_AREA_NAMES, MAX_AREA_NAME_LENGTH, normalizeName } from '../records';
import { deriveRecordId, normalizeCell, truncateName } from './text';

export function toAreaName(label: string): string {
  return truncateName(label.trim(), MAX_AREA_NAME_LENGTH).trim();
}

export function deriveAreaId(label: string): string {
  return deriveRecordId(`area:${normalizeName(toAreaName(label))}`);
}

function toTranslationKey(name: string): string {
  return normalizeCell(name).replace(/[ -]/g, '');
}

/**
 * Matches an area's own name, then a translation, then the label that it was imported under. An
 * active area is preferred to an archived one.
 */
export function matchArea(label: string, areas: AreaCatalog): Area | undefined {
  const candidates = [...areas.active, ...areas.archived];
  const name = normalizeName(toAreaName(label));
  const translationKey = toTranslationKey(label);
  return (
    candidates.find((area) => normalizeName(area.name) === name) ??
    candidates.find(
      ({ nameKey }) =>
        nameKey &&
        Object.values(DEFAULT_AREA_NAMES[nameKey]).map(toTranslationKey).includes(translationKey),
    ) ??
    areas.byId.get(deriveAreaId(label))
  );
}
