import * as z from 'zod';

import { waitMilliseconds } from '../../src/async';
import { toTimestamp } from '../../src/dates';
import type { Clock, HttpRequest, HttpResponse } from '../../src/device';
import {
  claimRequestSchema,
  MAX_BATCH_SIZE,
  MAX_REQUEST_BYTES,
  offerRequestSchema,
  type PairedDevice,
  PAIRING_LIFETIME_MS,
  pushRequestSchema,
  registerRequestSchema,
  TOMBSTONE_RETENTION_DAYS,
} from '../../src/protocol';
import { EPOCH_TIMESTAMP } from '../../src/records';
import { SeededRandom } from '../fakes/seeded-random';
import { MemorySyncStore } from './memory-sync-store';

interface DeviceRow extends Omit<PairedDevice, 'isCurrent'> {
  storeId: string;
}

interface OfferRow {
  storeId: string;
  lookup: string;
  wrappedDataKey: string;
  expiresAt: number;
  claimedBy: string | null;
}

/** Devices are keyed by token; stores and offers by store id. Rows are immutable. */
interface Database {
  stores: Map<string, MemorySyncStore>;
  devices: Map<string, DeviceRow>;
  offers: Map<string, OfferRow>;
}

const stampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => toTimestamp(Date.parse(text)));

function createResponse(status: number, body?: unknown): HttpResponse {
  return { status, retryAfter: null, body: body === undefined ? '' : JSON.stringify(body) };
}

function createError(status: number, error: string): HttpResponse {
  return createResponse(status, { error, message: `Request failed with status ${status}` });
}

function copyDatabase({ stores, devices, offers }: Database): Database {
  return {
    stores: new Map([...stores].map(([id, store]) => [id, store.createCopy()])),
    devices: new Map(devices),
    offers: new Map(offers),
  };
}

/** The sync API in memory, with injectable faults. It has no rate limits of its own. */
export class MemorySyncServer {
  database: Database = { stores: new Map(), devices: new Map(), offers: new Map() };
  /** Every request that reached the server, in order. */
  readonly requests: HttpRequest[] = [];
  delayMs = 0;
  /** While `true`, every request rejects as a connection failure does. */
  isDown = false;
  /** When set, every request gets this status, such as 401, 429 or 503. */
  forcedError: { status: number; retryAfter?: string } | null = null;
  pageSize = MAX_BATCH_SIZE;
  maxRecordCount = Infinity;
  private readonly random = new SeededRandom(3);

  constructor(private readonly clock: Pick<Clock, 'getTime'> = { getTime: () => Date.now() }) {}

  async sendRequest(request: HttpRequest): Promise<HttpResponse> {
    if (this.delayMs > 0) {
      await waitMilliseconds(Math.min(this.delayMs, request.timeoutMs));
    }
    if (this.isDown || this.delayMs >= request.timeoutMs) {
      throw new Error(`No response to ${request.method} ${request.url}`);
    }
    this.requests.push(request);
    if (this.forcedError) {
      return { ...createError(this.forcedError.status, 'forced'), ...this.forcedError };
    }
    if ((request.body?.length ?? 0) > MAX_REQUEST_BYTES) {
      return createError(413, 'too-large');
    }
    try {
      return this.routeRequest(request);
    } catch (error) {
      if (error instanceof z.ZodError || error instanceof SyntaxError) {
        return createError(400, 'invalid-request');
      }
      throw error;
    }
  }

  purgeTombstones() {
    const cutoff = toTimestamp(this.clock.getTime() - TOMBSTONE_RETENTION_DAYS * 86_400_000);
    this.database.stores.forEach((store) => store.purgeTombstones(cutoff));
  }

  createBackup() {
    return copyDatabase(this.database);
  }

  restoreBackup(backup: Database) {
    this.database = copyDatabase(backup);
  }

  private routeRequest({ method, url, headers, body }: HttpRequest) {
    const { pathname, searchParams } = new URL(url);
    const route = `${method} ${pathname}`;
    const authorization = headers.Authorization ?? headers.authorization ?? '';
    const token = /^Bearer ([0-9a-f]{64})$/.exec(authorization)?.[1];
    const parseBody = <Body>(schema: z.ZodType<Body>) => schema.parse(JSON.parse(body ?? '{}'));
    if (token && route === 'POST /sync/register') {
      return this.registerDevice(token, parseBody(registerRequestSchema).platform);
    }
    if (token && route === 'POST /pair/claim') {
      return this.claimOffer(token, parseBody(claimRequestSchema));
    }

    const device = token ? this.database.devices.get(token) : undefined;
    const store = device && this.database.stores.get(device.storeId);
    if (!device || !store) {
      return createError(401, 'unauthorized');
    }
    const { storeId } = device;
    const now = this.clock.getTime();
    switch (route) {
      case 'POST /sync/push': {
        const { records } = parseBody(pushRequestSchema);
        return createResponse(200, store.pushRecords(records, now, this.maxRecordCount));
      }
      case 'GET /sync/pull': {
        const since = stampSchema.parse(searchParams.get('since') ?? EPOCH_TIMESTAMP);
        const seen = stampSchema.parse(searchParams.get('seen') ?? since);
        return createResponse(200, store.pullRecords(since, seen, this.pageSize));
      }
      case 'DELETE /sync/all':
        this.removeDevices(storeId, () => true);
        this.database.stores.delete(storeId);
        return createResponse(204);
      case 'POST /pair/offer':
        this.database.offers.set(storeId, {
          ...parseBody(offerRequestSchema),
          storeId,
          expiresAt: now + PAIRING_LIFETIME_MS,
          claimedBy: null,
        });
        return createResponse(204);
      case 'GET /devices':
        return createResponse(200, { devices: this.listDevices(device) });
      default:
        return this.removeDevices(storeId, ({ id }) => route === `DELETE /devices/${id}`) > 0
          ? createResponse(204)
          : createError(404, 'not-found');
    }
  }

  private registerDevice(token: string, platform: DeviceRow['platform']) {
    if (!this.database.devices.has(token)) {
      const storeId = this.random.createUuid();
      this.database.stores.set(storeId, new MemorySyncStore());
      this.addDevice(token, storeId, platform);
    }
    return createResponse(204);
  }

  private claimOffer(token: string, { lookup, platform }: z.infer<typeof claimRequestSchema>) {
    const { offers, devices } = this.database;
    const offer = [...offers.values()].find((candidate) => candidate.lookup === lookup);
    if (!offer || offer.expiresAt <= this.clock.getTime() || (offer.claimedBy ?? token) !== token) {
      return createError(404, 'not-found');
    }
    offers.set(offer.storeId, { ...offer, claimedBy: token });
    if (devices.get(token)?.storeId !== offer.storeId) {
      this.addDevice(token, offer.storeId, platform);
    }
    return createResponse(200, { wrappedDataKey: offer.wrappedDataKey });
  }

  private addDevice(token: string, storeId: string, platform: DeviceRow['platform']) {
    const pairedAt = toTimestamp(this.clock.getTime());
    this.database.devices.set(token, { id: this.random.createUuid(), storeId, platform, pairedAt });
  }

  private listDevices(current: DeviceRow): PairedDevice[] {
    return [...this.database.devices.values()]
      .filter(({ storeId }) => storeId === current.storeId)
      .map(({ storeId, ...device }) => ({ ...device, isCurrent: device.id === current.id }));
  }

  /** Returns how many devices were removed. Any removal voids the store's offer. */
  private removeDevices(storeId: string, isMatch: (device: DeviceRow) => boolean) {
    const { devices, offers } = this.database;
    const matches = [...devices].filter(([, row]) => row.storeId === storeId && isMatch(row));
    for (const [token] of matches) {
      devices.delete(token);
      offers.delete(storeId);
    }
    return matches.length;
  }
}
