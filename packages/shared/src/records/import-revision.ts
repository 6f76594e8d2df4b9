import type { RecordMetadata } from './metadata';

/** Sorts below the hexadecimal `rev` of any other revision. */
const IMPORT_REV_PREFIX = '-';

/** An imported record is dated just after the epoch, unless a player has edited or deleted it. */
const IMPORT_YEAR = '1970';

/**
 * Returns the `rev` that all records of one import share, and that its undo keeps. An earlier import
 * has the greater `rev`, so it owns the records when two devices import the same rows.
 */
export function createImportRev(importTime: number, uuid: string): string {
  return `${IMPORT_REV_PREFIX}${Number.MAX_SAFE_INTEGER - importTime}-${uuid.slice(-12)}`;
}

export function isImportRev(rev: string): boolean {
  return rev.startsWith(IMPORT_REV_PREFIX);
}

/** Whether `local` is an imported record, and `incoming` a later import of it or another import's undo. */
export function outranksOtherImport(local: RecordMetadata, incoming: RecordMetadata): boolean {
  if (local.deleted || !local.updatedAt.startsWith(IMPORT_YEAR) || !isImportRev(incoming.rev)) {
    return false;
  }
  return incoming.deleted ? local.rev !== incoming.rev : local.rev > incoming.rev;
}
