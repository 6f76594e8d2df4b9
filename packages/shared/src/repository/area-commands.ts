import { toTimestamp } from '../dates';
import type { AreaFields } from '../forms';
import { getMemberAreas } from '../practice';
import { type Area, getImportId, type RecordDraft } from '../records';
import { createBackdatedRevision } from './backdated-revision';
import type { PracticeData } from './practice-data';
import type { Repository } from './repository';

type AreaChanges = Partial<
  AreaFields & Pick<Area, 'nameKey' | 'archived' | 'sortOrder' | 'deleted'>
>;

function createChangedAreas(repository: Repository, id: string, changes: AreaChanges): Area[] {
  const { areas } = repository.getData();
  return getMemberAreas(areas, id).map((member) => {
    // Any member can become the last edited, so each takes the displayed values.
    const { dailyGoalMinutes, colour, sortOrder } = areas.byId.get(id) ?? member;
    return { ...member, dailyGoalMinutes, colour, sortOrder, ...changes };
  });
}

/** The new area goes to the end of the list. */
export function createAreaDraft(
  repository: Repository,
  id: string,
  fields: AreaFields,
): RecordDraft {
  const sortOrders = [...repository.getData().areas.byId.values()].map((area) => area.sortOrder);
  return {
    ...fields,
    id,
    kind: 'area',
    nameKey: null,
    sortOrder: Math.max(...sortOrders) + 1,
    isDefault: false,
    archived: false,
    deleted: false,
    createdAt: toTimestamp(repository.clock.getTime()),
  };
}

export function createArea(repository: Repository, id: string, fields: AreaFields): Promise<void> {
  return repository.saveDrafts(() => [createAreaDraft(repository, id, fields)]);
}

export function updateArea(
  repository: Repository,
  id: string,
  changes: Omit<AreaChanges, 'deleted'>,
): Promise<void> {
  return repository.saveDrafts(() => createChangedAreas(repository, id, changes));
}

/**
 * A move rewrites every active area, backdated so that it cannot supersede an unpulled edit. The
 * revisions share one `rev` that starts with the time, so that one of two concurrent orders wins atomically.
 */
export function moveArea(repository: Repository, id: string, targetIndex: number): Promise<void> {
  return repository.records.write(() => {
    const { active, byId } = repository.getData().areas;
    const areas = active.filter((area) => area !== byId.get(id));
    areas.splice(targetIndex, 0, ...active.filter((area) => area === byId.get(id)));
    const rev = `${repository.clock.getTime()}-${repository.random.createUuid()}`;
    const reorderedAreas = areas.flatMap((area, sortOrder) => {
      // With a new `rev`, undoing the import would keep the area.
      const isUnmovedImport = area.sortOrder === sortOrder && getImportId(area) !== undefined;
      return isUnmovedImport ? [] : createChangedAreas(repository, area.id, { sortOrder });
    });
    return {
      upserts: reorderedAreas.map((area) => ({
        ...createBackdatedRevision(repository, area),
        rev,
      })),
    };
  });
}

/** A default area, or one with sessions, can only be archived. */
export function canDeleteArea({ areas, history }: PracticeData, id: string): boolean {
  const area = areas.byId.get(id);
  return (
    area?.isDefault === false &&
    ![...history.values()]
      .flat()
      .some((day) => day.sessions.some(({ areaId }) => areas.byId.get(areaId) === area))
  );
}

export function deleteArea(repository: Repository, id: string): Promise<void> {
  return repository.saveDrafts(() =>
    // A session may have arrived from another device while the confirmation was open.
    createChangedAreas(
      repository,
      id,
      canDeleteArea(repository.getData(), id) ? { deleted: true } : { archived: true },
    ),
  );
}
