import * as z from 'zod';

/** Keeps the encoded credentials under the 2,048 bytes that some iOS keychains accept. */
const MAX_REVOCATION_COUNT = 3;

const hexKeySchema = z.string().regex(/^[0-9a-f]{64}$/);
const accessSchema = z.object({ serverUrl: z.string(), token: hexKeySchema });
const attemptSchema = z.object({ serverUrl: z.string(), method: z.enum(['register', 'claim']) });
const pairingSchema = accessSchema.extend({ id: z.string(), dataKey: hexKeySchema });
const revocationSchema = accessSchema.extend({ deleteStore: z.boolean() });

export const credentialsSchema = z.object({
  /** The token of the next pairing. */
  nextToken: hexKeySchema,
  /** The request that `nextToken` was sent with. It may have succeeded with its response lost. */
  attempt: attemptSchema.nullable(),
  pairing: pairingSchema.nullable(),
  /** Old tokens, kept only to leave or delete their stores. Newest first. */
  revocations: z.array(revocationSchema),
});

export type ServerAccess = z.infer<typeof accessSchema>;
export type PairingAttempt = z.infer<typeof attemptSchema>;
export type Pairing = z.infer<typeof pairingSchema>;
type Revocation = z.infer<typeof revocationSchema>;
export type Credentials = z.infer<typeof credentialsSchema>;

/** Over the limit, a store deletion takes priority over leaving a store. */
function addRevocation(credentials: Credentials, revocation: Revocation): Credentials {
  const candidates = [revocation, ...credentials.revocations];
  const revocations = [
    ...candidates.filter(({ deleteStore }) => deleteStore),
    ...candidates.filter(({ deleteStore }) => !deleteStore),
  ].slice(0, MAX_REVOCATION_COUNT);
  return { ...credentials, revocations };
}

export function revokePairing(credentials: Credentials, deleteStore: boolean): Credentials {
  if (!credentials.pairing) {
    return credentials;
  }
  const { serverUrl, token } = credentials.pairing;
  return addRevocation({ ...credentials, pairing: null }, { serverUrl, token, deleteStore });
}

export function revokeAttempt(credentials: Credentials, freshToken: string): Credentials {
  const { attempt, nextToken } = credentials;
  if (!attempt) {
    return credentials;
  }
  return addRevocation(
    { ...credentials, attempt: null, nextToken: freshToken },
    { serverUrl: attempt.serverUrl, token: nextToken, deleteStore: false },
  );
}

/**
 * Only a retry keeps `nextToken`. Another server must not receive it, and registering it after an
 * unconfirmed claim would put a second data key into the claimed store.
 */
export function beginAttempt(
  credentials: Credentials,
  attempt: PairingAttempt,
  freshToken: string,
): Credentials {
  const previous = credentials.attempt;
  const isRetry = previous?.serverUrl === attempt.serverUrl && previous.method === attempt.method;
  return isRetry ? credentials : { ...revokeAttempt(credentials, freshToken), attempt };
}

export function completeAttempt(
  credentials: Credentials,
  pairing: Pairing,
  freshToken: string,
): Credentials {
  return { ...revokePairing(credentials, false), pairing, attempt: null, nextToken: freshToken };
}
