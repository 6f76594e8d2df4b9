import * as z from 'zod';

import { EPOCH_TIMESTAMP, timestampSchema } from '../records';
import type { DocumentDefinition } from '../storage';
import type { Pairing } from './credentials';

const progressSchema = z.object({
  pairingId: z.string(),
  serverUrl: z.string(),
  /** The server's head at the last completed pull. */
  cursor: timestampSchema,
  /** Records stamped after this were not all applied, so the next launch pulls them again. */
  refetchSince: timestampSchema.nullable(),
  unreadableIds: z.array(z.string()),
  /** The local page faults that the last completed pull accounted for. */
  pageFaultSignature: z.string(),
  lastSyncedAt: timestampSchema.nullable(),
});

const syncDocumentSchema = z.object({
  customServerUrl: z.string().nullable(),
  /** Sync is off because the token was refused or lost, and not by the player's choice. */
  isUnauthorized: z.boolean(),
  progress: progressSchema.nullable(),
});

export type SyncProgress = z.infer<typeof progressSchema>;
export type SyncDocument = z.infer<typeof syncDocumentSchema>;

export const SYNC_DOCUMENT: DocumentDefinition<SyncDocument> = {
  key: 'sync',
  schema: syncDocumentSchema,
  defaultValue: { customServerUrl: null, isUnauthorized: false, progress: null },
};

/** Progress belongs to one pairing. Any other pairing starts at the epoch. */
export function getProgress({ progress }: SyncDocument, pairing: Pairing): SyncProgress {
  if (progress?.pairingId === pairing.id) {
    return progress;
  }
  return {
    pairingId: pairing.id,
    serverUrl: pairing.serverUrl,
    cursor: EPOCH_TIMESTAMP,
    refetchSince: null,
    unreadableIds: [],
    pageFaultSignature: '',
    lastSyncedAt: null,
  };
}
