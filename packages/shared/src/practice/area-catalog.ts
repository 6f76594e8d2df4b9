import { type Area, DEFAULT_AREAS } from '../records';

export interface AreaCatalog {
  /** In the player's order. */
  active: Area[];
  archived: Area[];
  byId: ReadonlyMap<string, Area>;
}

export function buildAreaCatalog(storedAreas: readonly Area[]): AreaCatalog {
  // The defaults keep the app usable when the page that holds the areas is damaged.
  const byId = new Map([...DEFAULT_AREAS, ...storedAreas].map((area) => [area.id, area]));
  const areas = [...byId.values()].sort(
    (first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1),
  );
  return {
    active: areas.filter((area) => !area.archived),
    archived: areas.filter((area) => area.archived),
    byId,
  };
}

/** Returns the stored records behind the area that `id` names. */
export function getMemberAreas(catalog: AreaCatalog, id: string): Area[] {
  const area = catalog.byId.get(id);
  return area ? [area] : [];
}
