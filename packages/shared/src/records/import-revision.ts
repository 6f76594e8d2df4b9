import type { RecordMetadata } from './metadata';

/** Sorts below the hexadecimal `rev` of any other revision. */
const IMPORT_ID_PREFIX = '-';
const REV_SEPARATOR = '_';

/** An imported record is dated just after the epoch, unless a player has edited or deleted it. */
const IMPORT_YEAR = '1970';

/** An earlier import has the greater id, so it wins when two devices import the same rows. */
export function createImportId(importTime: number, uuid: string): string {
  return `${IMPORT_ID_PREFIX}${Number.MAX_SAFE_INTEGER - importTime}-${uuid.slice(-12)}`;
}

/** Marks `revision` as written by an import, or by its undo. */
export function addImportId(revision: RecordMetadata, importId: string): RecordMetadata {
  return { ...revision, rev: importId + REV_SEPARATOR + revision.rev };
}

export function getImportId({ rev }: RecordMetadata): string | undefined {
  return rev.startsWith(IMPORT_ID_PREFIX) ? rev.split(REV_SEPARATOR)[0] : undefined;
}

/** Whether `local` is an imported record, and `incoming` a later import of it or another import's undo. */
export function outranksOtherImport(local: RecordMetadata, incoming: RecordMetadata): boolean {
  const incomingImportId = getImportId(incoming);
  const isOtherImport = incomingImportId !== undefined && incomingImportId !== getImportId(local);
  const isLiveImport = !local.deleted && local.updatedAt.startsWith(IMPORT_YEAR);
  return isLiveImport && isOtherImport && (incoming.deleted || local.rev > incoming.rev);
}
