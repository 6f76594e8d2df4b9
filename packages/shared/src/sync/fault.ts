export type SyncFault =
  | 'offline'
  | 'unreachable'
  | 'server'
  | 'rateLimited'
  | 'unauthorized'
  | 'invalidCode'
  | 'noServer'
  | 'insecureServer'
  | 'storage'
  | 'secretStore';

interface SyncErrorDetails {
  cause?: unknown;
  /** The HTTP status, if the server responded. */
  status?: number;
  retryAfterMs?: number;
}

export class SyncError extends Error {
  constructor(
    readonly fault: SyncFault,
    message: string,
    readonly details: SyncErrorDetails = {},
  ) {
    super(message, { cause: details.cause });
  }
}

/** Network and secret store failures are always a `SyncError`, so any other error is local. */
export function getSyncFault(error: unknown): SyncFault {
  return error instanceof SyncError ? error.fault : 'storage';
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  return error instanceof SyncError && error.details.status === status;
}
