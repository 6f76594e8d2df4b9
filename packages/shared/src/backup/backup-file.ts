import * as z from 'zod';

import { mapInTimeSlices, type OnProgress } from '../async';
import { toTimestamp } from '../dates';
import { assertFileSize, decodeText, FileError, MAX_BACKUP_BYTES, readSignature } from '../files';
import { INITIAL_METADATA, isValidRecord, type StoredRecord, timestampSchema } from '../records';
import { MAX_REMINDER_COUNT, reminderSchema } from '../reminders';
import type { Repository } from '../repository';
import { soundSettingsSchema } from '../sound';

const BACKUP_FORMAT = 'upbow-backup';
const BACKUP_VERSION = 1;
const SIGNATURE_BYTE_COUNT = 64;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

const deviceSettingsSchema = z.object({
  reminders: z.array(reminderSchema.omit({ scheduledIds: true })).max(MAX_REMINDER_COUNT),
  sound: soundSettingsSchema,
});

const bodySchema = deviceSettingsSchema.extend({
  createdAt: timestampSchema,
  records: z.array(z.unknown()),
});

const entrySchema = z.looseObject({ updatedAt: timestampSchema });

/** The settings that do not sync, and so are not records. */
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;

export interface Backup extends DeviceSettings {
  createdAt: string;
  records: StoredRecord[];
}

/** Rejects with `tooLarge` instead of writing a file that `readBackup` would refuse. */
export async function createBackup(
  repository: Repository,
  deviceSettings: DeviceSettings,
): Promise<string> {
  await repository.waitForHistory();
  const liveRecords = repository.records.listAllRecords().filter((record) => !record.deleted);
  const text = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: toTimestamp(repository.clock.getTime()),
    ...deviceSettingsSchema.parse(deviceSettings),
    records: await mapInTimeSlices(liveRecords, ({ rev, syncedAt, deleted, ...entry }) => entry),
  });
  assertFileSize(text, MAX_BACKUP_BYTES);
  return text;
}

function parseDocument(bytes: Uint8Array): { version: number } {
  try {
    return headerSchema.loose().parse(JSON.parse(decodeText(bytes)));
  } catch {
    // `format` is written first, so a truncated backup still starts with it.
    const hasSignature = readSignature(bytes, SIGNATURE_BYTE_COUNT).includes(`"${BACKUP_FORMAT}"`);
    throw new FileError(hasSignature ? 'damagedBackup' : 'notBackup');
  }
}

function parseRecord(entry: unknown): StoredRecord {
  const fields = entrySchema.safeParse(entry).data;
  const record = { ...fields, ...INITIAL_METADATA, updatedAt: fields?.updatedAt };
  if (!isValidRecord(record)) {
    throw new FileError('damagedBackup');
  }
  return record;
}

/** Validates the whole file, and rejects with a `FileError` if any part is invalid. */
export async function readBackup(bytes: Uint8Array, onProgress?: OnProgress): Promise<Backup> {
  assertFileSize(bytes, MAX_BACKUP_BYTES);
  const document = parseDocument(bytes);
  if (document.version > BACKUP_VERSION) {
    throw new FileError('newerBackup');
  }
  const body = bodySchema.safeParse(document).data;
  if (!body) {
    throw new FileError('damagedBackup');
  }
  const records = await mapInTimeSlices(body.records, parseRecord, onProgress);
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new FileError('damagedBackup');
  }
  return { ...body, records };
}
