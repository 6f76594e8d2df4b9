import * as z from 'zod';

import { recordIdSchema, sessionSchema } from '../records';

export const METADATA_HEADER = 'Upbow data';

const METADATA_VERSION = 'v1';
const METADATA_SEPARATOR = '/';
const METADATA_FIELDS = [
  'id',
  'areaId',
  'pieceId',
  'source',
  'createdAt',
  'startedAt',
  'localDate',
  'time',
] as const;

const metadataSchema = sessionSchema
  .pick({ id: true, areaId: true, source: true, createdAt: true, startedAt: true, localDate: true })
  .extend({
    pieceId: recordIdSchema.nullable(),
    /** With `localDate`, it shows whether the row's date or time was edited after the export. */
    time: z.iso.time({ precision: -1 }),
  });

/** The fields of a session that the readable columns do not hold exactly. */
export type ExportMetadata = z.infer<typeof metadataSchema>;

/** Cells that get a leading apostrophe. An apostrophe is escaped too, so that it is reversible. */
export const FORMULA_PATTERN = /^(?:['\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}

export function formatMetadata(metadata: ExportMetadata): string {
  return [METADATA_VERSION, ...METADATA_FIELDS.map((field) => metadata[field] ?? '')].join(
    METADATA_SEPARATOR,
  );
}

export function parseMetadata(cell: string): ExportMetadata | null {
  const [version, ...values] = cell.split(METADATA_SEPARATOR);
  if (version !== METADATA_VERSION) {
    return null;
  }
  const entries = METADATA_FIELDS.map((field, index) => [field, values[index] || null]);
  return metadataSchema.safeParse(Object.fromEntries(entries)).data ?? null;
}
