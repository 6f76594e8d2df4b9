import { randomBytes, randomUUID } from 'node:crypto';

import type { HttpRequest, HttpResponse, Network } from '@upbow/shared/device';
import {
  devicesResponseSchema,
  pullResponseSchema,
  pushResponseSchema,
  type SealedRecord,
} from '@upbow/shared/protocol';

export const WRAPPED_DATA_KEY = btoa('a wrapped data key');

export interface Endpoint extends Pick<Network, 'sendRequest'> {
  url: string;
}

export function createSecret() {
  return randomBytes(32).toString('hex');
}

export function createRecord(overrides: Partial<SealedRecord> = {}): SealedRecord {
  return {
    id: randomUUID(),
    kind: 'session',
    updatedAt: '2026-03-01T10:00:00.000Z',
    rev: 'a',
    deleted: false,
    body: btoa('some ciphertext'),
    ...overrides,
  };
}

export function createRecords(recordCount: number) {
  return Array.from({ length: recordCount }, () => createRecord());
}

export function createHttpEndpoint(url: string): Endpoint {
  return {
    url,
    async sendRequest(request): Promise<HttpResponse> {
      const response = await fetch(request.url, request);
      const retryAfter = response.headers.get('retry-after');
      return { status: response.status, retryAfter, body: await response.text() };
    },
  };
}

/** One device's calls to the sync API. */
export class ApiClient {
  constructor(
    private readonly endpoint: Endpoint,
    readonly token = createSecret(),
    private readonly headers: Record<string, string> = {},
  ) {}

  sendText(method: HttpRequest['method'], path: string, body?: string) {
    const headers = {
      Authorization: `Bearer ${this.token}`,
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
      ...this.headers,
    };
    const url = `${this.endpoint.url}${path}`;
    return this.endpoint.sendRequest({ method, url, headers, body, timeoutMs: 30_000 });
  }

  sendJson(method: HttpRequest['method'], path: string, body?: unknown) {
    return this.sendText(method, path, JSON.stringify(body));
  }

  registerDevice() {
    return this.sendJson('POST', '/sync/register', { platform: 'ios' });
  }

  async pushRecords(records: unknown[]) {
    const { body } = await this.sendJson('POST', '/sync/push', { records });
    return pushResponseSchema.parse(JSON.parse(body));
  }

  async pullPage(query: Record<string, string> = {}) {
    const { body } = await this.sendJson('GET', `/sync/pull?${new URLSearchParams(query)}`);
    return pullResponseSchema.parse(JSON.parse(body));
  }

  async getPullStatus() {
    return (await this.sendJson('GET', '/sync/pull')).status;
  }

  sendOffer(lookup: string) {
    return this.sendJson('POST', '/pair/offer', { lookup, wrappedDataKey: WRAPPED_DATA_KEY });
  }

  /** Returns the new offer's lookup. */
  async createOffer() {
    const lookup = createSecret();
    await this.sendOffer(lookup);
    return lookup;
  }

  claimOffer(lookup: string) {
    return this.sendJson('POST', '/pair/claim', { lookup, platform: 'web' });
  }

  async listDevices() {
    const { body } = await this.sendJson('GET', '/devices');
    return devicesResponseSchema.parse(JSON.parse(body)).devices;
  }

  async removeDevice(target: ApiClient) {
    const device = (await target.listDevices()).find(({ isCurrent }) => isCurrent);
    return this.sendJson('DELETE', `/devices/${device?.id}`);
  }
}

export async function createRegisteredClient(endpoint: Endpoint) {
  const client = new ApiClient(endpoint);
  await client.registerDevice();
  return client;
}
