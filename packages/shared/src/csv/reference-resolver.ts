import { toTimestamp } from '../dates';
import { normalizeName, type RecordDraft } from '../records';
import { createAreaDraft, createRestoredDraft, type Repository } from '../repository';
import { deriveAreaId, toAreaName } from './area-matching';
import type { ImportOptions, LoggedSession } from './practice-log';
import { deriveRecordId } from './text';

function getPieceKey({ title, composer }: NonNullable<LoggedSession['piece']>): string {
  return `piece:${normalizeName(title)}\n${normalizeName(composer)}`;
}

/** Finds the area and the piece of each imported session, and drafts those that are missing. */
export class ReferenceResolver {
  readonly areaDrafts = new Map<string, RecordDraft>();
  readonly pieceDrafts = new Map<string, RecordDraft>();
  private readonly areaIdsByLabel = new Map<string | null, string>();
  private readonly pieceIdsByKey: Map<string, string>;
  private readonly pieceKeysByDraftId = new Map<string, string>();

  constructor(
    private readonly repository: Repository,
    private readonly options: ImportOptions,
  ) {
    const pieces = [...repository.getData().pieces.values()];
    this.pieceIdsByKey = new Map(pieces.map((piece) => [getPieceKey(piece), piece.id]));
  }

  resolveAreaId(session: LoggedSession): string {
    const { label, metadata } = session;
    const id =
      this.areaIdsByLabel.get(label) ?? this.findMappedAreaId(label) ?? this.draftArea(session);
    this.areaIdsByLabel.set(label, id);

    // Areas can share a name, and only the exported id tells them apart.
    const { byId } = this.repository.getData().areas;
    const exportedArea = metadata && byId.get(metadata.areaId);
    return exportedArea && exportedArea.name === byId.get(id)?.name ? metadata.areaId : id;
  }

  resolvePieceId({ piece, metadata }: LoggedSession): string | null {
    const { pieces } = this.repository.getData();
    const exportedId = metadata?.pieceId ?? null;
    if (!piece || (exportedId !== null && pieces.has(exportedId))) {
      return exportedId;
    }
    const key = getPieceKey(piece);
    const id = this.pieceIdsByKey.get(key) ?? this.getNewPieceId(key, exportedId);
    if (!pieces.has(id) && !this.pieceDrafts.has(id)) {
      this.pieceKeysByDraftId.set(id, key);
      this.pieceDrafts.set(id, {
        id,
        kind: 'piece',
        status: 'learning',
        targetBpm: null,
        createdAt: toTimestamp(this.repository.clock.getTime()),
        ...this.repository.findRecord('piece', id),
        ...piece,
        deleted: false,
      });
    }
    return id;
  }

  private getNewPieceId(key: string, exportedId: string | null): string {
    if (exportedId === null) {
      return deriveRecordId(key);
    }
    // A title that was edited in a spreadsheet still has the exported id of the original piece.
    const isTaken = (this.pieceKeysByDraftId.get(exportedId) ?? key) !== key;
    return isTaken ? deriveRecordId(`${key}\n${exportedId}`) : exportedId;
  }

  private findMappedAreaId(label: string | null): string | null {
    const id = this.options.getAreaId(label);
    const area = id === null ? undefined : this.repository.findRecord('area', id);
    // Another device may have deleted the area while the preview was open.
    if (area?.deleted) {
      this.areaDrafts.set(area.id, createRestoredDraft(area));
    }
    return id;
  }

  private draftArea({ label, metadata }: LoggedSession): string {
    if (label === null) {
      throw new Error(
        'getAreaId(null) must return an area id: there is no label to name a new area',
      );
    }
    const { byId } = this.repository.getData().areas;
    const name = toAreaName(label);
    const canKeepId =
      metadata && !byId.has(metadata.areaId) && !this.areaDrafts.has(metadata.areaId);
    const preferredId = canKeepId ? metadata.areaId : deriveAreaId(label);
    const id = byId.has(preferredId) ? this.repository.random.createUuid() : preferredId;
    if (!this.areaDrafts.has(id)) {
      const colour = this.options.getAreaColour(byId.size + this.areaDrafts.size);
      this.areaDrafts.set(
        id,
        createAreaDraft(this.repository, id, { name, colour, dailyGoalMinutes: 0 }),
      );
    }
    return id;
  }
}
