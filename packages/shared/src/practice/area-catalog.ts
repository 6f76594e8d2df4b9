import {
  type Area,
  DEFAULT_AREA_NAMES,
  DEFAULT_AREAS,
  isNewerRevision,
  type Language,
  normalizeName,
} from '../records';

/** Active areas of the same name, which two devices can create offline, appear as one. */
export interface AreaCatalog {
  /** In the player's order. */
  active: Area[];
  archived: Area[];
  /** Every member of a merged area maps to the same object. */
  byId: ReadonlyMap<string, Area>;
  membersById: ReadonlyMap<string, Area[]>;
}

/** Areas with equal keys are merged. */
function getMergeKey(area: Area, language: Language | null): string {
  const displayedName = area.nameKey
    ? DEFAULT_AREA_NAMES[area.nameKey][language ?? 'en']
    : area.name;
  return area.archived ? `id:${area.id}` : `name:${normalizeName(displayedName)}`;
}

/** Takes the fields of the last edited area, and the lower id, which no edit changes. */
function mergeAreas(first: Area, second: Area): Area {
  return {
    ...(isNewerRevision(second, first) ? second : first),
    id: first.id < second.id ? first.id : second.id,
    isDefault: first.isDefault || second.isDefault,
  };
}

export function buildAreaCatalog(
  storedAreas: readonly Area[],
  language: Language | null = null,
): AreaCatalog {
  // The defaults keep the app usable when the page that holds the areas is damaged.
  const storedById = new Map([...DEFAULT_AREAS, ...storedAreas].map((area) => [area.id, area]));
  const membersByKey = new Map<string, Area[]>();
  for (const area of storedById.values()) {
    const key = getMergeKey(area, language);
    membersByKey.set(key, [...(membersByKey.get(key) ?? []), area]);
  }

  const byId = new Map<string, Area>();
  const membersById = new Map<string, Area[]>();
  for (const members of membersByKey.values()) {
    const mergedArea = members.reduce(mergeAreas);
    for (const { id } of members) {
      byId.set(id, mergedArea);
      membersById.set(id, members);
    }
  }

  const areas = [...new Set(byId.values())].sort(
    (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
  );
  return {
    active: areas.filter((area) => !area.archived),
    archived: areas.filter((area) => area.archived),
    byId,
    membersById,
  };
}

/** Returns the stored records behind the area that `id` names. */
export function getMemberAreas(catalog: AreaCatalog, id: string): Area[] {
  return catalog.membersById.get(id) ?? [];
}
