import type { AreaCatalog } from '../practice';
import { type Area, MAX_AREA_NAME_LENGTH, normalizeName } from '../records';
import { foldText, truncateName } from './text';

/** The names that the app's locale files give the default areas. */
const DEFAULT_AREA_NAMES: Record<NonNullable<Area['nameKey']>, string[]> = {
  scales: ['Scales', 'Tonleitern', 'Gammes', 'Escalas', '音階'],
  technique: ['Technique', 'Technik', 'Técnica', 'テクニック'],
  repertoire: ['Repertoire', 'Répertoire', 'Repertorio', 'レパートリー'],
  sightReading: ['Sight Reading', 'Blattspiel', 'Déchiffrage', 'Primera vista', '初見'],
};

export function toAreaName(label: string): string {
  return truncateName(label.trim(), MAX_AREA_NAME_LENGTH).trim();
}

function toTranslationKey(name: string): string {
  return foldText(name).replace(/[ -]/g, '');
}

/** Prefers an area's own name to a translation, and an active area to an archived one. */
export function matchArea(label: string, areas: AreaCatalog): Area | undefined {
  const candidates = [...areas.active, ...areas.archived];
  const name = normalizeName(toAreaName(label));
  const translationKey = toTranslationKey(label);
  return (
    candidates.find((area) => normalizeName(area.name) === name) ??
    candidates.find(
      ({ nameKey }) =>
        nameKey && DEFAULT_AREA_NAMES[nameKey].map(toTranslationKey).includes(translationKey),
    )
  );
}
