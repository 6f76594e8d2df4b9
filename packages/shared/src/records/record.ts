import * as z from 'zod';

import { areaSchema } from './area';
import { metadataSchema, type RecordMetadata } from './metadata';
import { pieceSchema } from './piece';
import { restDaySchema } from './rest-day';
import { sessionSchema } from './session';
import { settingSchema } from './settings';

const SCHEMAS_BY_KIND = {
  area: areaSchema,
  piece: pieceSchema,
  'rest-day': restDaySchema,
  session: sessionSchema,
  setting: settingSchema,
};

export type RecordKind = keyof typeof SCHEMAS_BY_KIND;

export type RecordOfKind<Kind extends RecordKind> = z.infer<(typeof SCHEMAS_BY_KIND)[Kind]>;

/** A record of any kind, including kinds that only a newer release knows. */
export type StoredRecord = RecordMetadata;

/** A record before it is given a revision. */
export type RecordDraft = {
  [Kind in RecordKind]: Omit<RecordOfKind<Kind>, 'updatedAt' | 'rev' | 'syncedAt'>;
}[RecordKind];

const SCHEMA_LOOKUP = new Map<unknown, z.ZodType>(Object.entries(SCHEMAS_BY_KIND));

/**
 * Validates `value` in place instead of returning zod's copy, which would strip the fields that a
 * newer release added.
 */
export function isValidRecord(value: unknown): value is StoredRecord {
  if (typeof value !== 'object' || value === null || !('kind' in value)) {
    return false;
  }
  return z.validate(SCHEMA_LOOKUP.get(value.kind) ?? metadataSchema, value);
}

export function hasKind<Kind extends RecordKind>(
  record: StoredRecord | undefined,
  kind: Kind,
): record is RecordOfKind<Kind> {
  return record?.kind === kind;
}

/** Returns the records of `kind` that are not tombstones. */
export function filterLiveRecords<Kind extends RecordKind>(
  records: readonly StoredRecord[],
  kind: Kind,
): RecordOfKind<Kind>[] {
  return records.filter(
    (record): record is RecordOfKind<Kind> => record.kind === kind && !record.deleted,
  );
}
