import type * as z from 'zod';

import type { Clock, HttpRequest, HttpResponse, SyncAdapters } from '../device';
import {
  claimResponseSchema,
  devicesResponseSchema,
  type PairedDevice,
  type PullResponse,
  pullResponseSchema,
  type PushResponse,
  pushResponseSchema,
  type SealedRecord,
} from '../protocol';
import type { ServerAccess } from './credentials';
import { hasHttpStatus, SyncError, type SyncFault } from './fault';
import { requireServerUrl } from './server-url';

const DEFAULT_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 60_000;

const FAULTS_BY_STATUS: Record<number, SyncFault> = { 401: 'unauthorized', 429: 'rateLimited' };

interface ApiRequest {
  method: HttpRequest['method'];
  path: string;
  body?: object;
  timeoutMs?: number;
}

/** `header` is a number of seconds or an HTTP date. */
function parseRetryAfter(header: string, now: number): number | undefined {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return delayMs > 0 ? delayMs : undefined;
}

/** Calls one server with the token that is bound to it. Every failure is a `SyncError`. */
export class ApiClient {
  private isClosed = false;

  constructor(
    private readonly access: ServerAccess,
    private readonly adapters: SyncAdapters,
    private readonly clock: Clock,
  ) {}

  async registerStore(): Promise<void> {
    const body = { platform: this.adapters.platform };
    await this.sendRequest({ method: 'POST', path: '/sync/register', body }, 204);
  }

  async deleteStore(): Promise<void> {
    await this.sendRequest({ method: 'DELETE', path: '/sync/all' }, 204);
  }

  pushRecords(records: readonly SealedRecord[]): Promise<PushResponse> {
    return this.fetchJson(
      { method: 'POST', path: '/sync/push', body: { records }, timeoutMs: TRANSFER_TIMEOUT_MS },
      pushResponseSchema,
    );
  }

  pullRecords(since: string, seen: string): Promise<PullResponse> {
    const path = `/sync/pull?since=${encodeURIComponent(since)}&seen=${encodeURIComponent(seen)}`;
    return this.fetchJson(
      { method: 'GET', path, timeoutMs: TRANSFER_TIMEOUT_MS },
      pullResponseSchema,
    );
  }

  async createOffer(lookup: string, wrappedDataKey: string): Promise<void> {
    const body = { lookup, wrappedDataKey };
    await this.sendRequest({ method: 'POST', path: '/pair/offer', body }, 204);
  }

  async claimOffer(lookup: string): Promise<{ wrappedDataKey: string }> {
    const body = { lookup, platform: this.adapters.platform };
    try {
      return await this.fetchJson(
        { method: 'POST', path: '/pair/claim', body },
        claimResponseSchema,
      );
    } catch (error) {
      throw hasHttpStatus(error, 404)
        ? new SyncError('invalidCode', 'The pairing code is unknown, used or expired')
        : error;
    }
  }

  async listDevices(): Promise<PairedDevice[]> {
    const response = await this.fetchJson(
      { method: 'GET', path: '/devices' },
      devicesResponseSchema,
    );
    return response.devices;
  }

  /** Also succeeds if the device was already removed. */
  async removeDevice(id: string): Promise<void> {
    try {
      await this.sendRequest({ method: 'DELETE', path: `/devices/${encodeURIComponent(id)}` }, 204);
    } catch (error) {
      if (!hasHttpStatus(error, 404)) {
        throw error;
      }
    }
  }

  /** Makes every later request reject, which ends a cycle that is in progress. */
  close(): void {
    this.isClosed = true;
  }

  assertOpen(): void {
    if (this.isClosed) {
      throw new SyncError('unauthorized', 'The pairing of this client has ended');
    }
  }

  assertOnline(): void {
    if (!this.adapters.network.isOnline()) {
      throw new SyncError('offline', 'The device has no network connection');
    }
  }

  private async fetchJson<Body>(request: ApiRequest, schema: z.ZodType<Body>): Promise<Body> {
    const { body } = await this.sendRequest(request, 200);
    try {
      return schema.parse(JSON.parse(body));
    } catch (cause) {
      throw new SyncError('server', `Invalid response body from ${request.path}`, { cause });
    }
  }

  private async sendRequest(
    { method, path, body, timeoutMs = DEFAULT_TIMEOUT_MS }: ApiRequest,
    expectedStatus: number,
  ): Promise<HttpResponse> {
    const { network, allowsPlainHttp } = this.adapters;
    const url = requireServerUrl(this.access.serverUrl, allowsPlainHttp) + path;
    const headers = {
      Authorization: `Bearer ${this.access.token}`,
      ...(body && { 'Content-Type': 'application/json' }),
    };
    this.assertOpen();
    this.assertOnline();
    const response = await network
      .sendRequest({ method, url, headers, body: body && JSON.stringify(body), timeoutMs })
      .catch((cause: unknown) => {
        this.assertOnline();
        throw new SyncError('unreachable', `No response to ${method} ${path}`, { cause });
      });

    const { status, retryAfter } = response;
    if (status !== expectedStatus) {
      throw new SyncError(
        FAULTS_BY_STATUS[status] ?? 'server',
        `${method} ${path} returned ${status}`,
        {
          status,
          retryAfterMs: parseRetryAfter(retryAfter ?? '', this.clock.getTime()),
        },
      );
    }
    return response;
  }
}
