import { PAIRING_LIFETIME_MS } from '@upbow/shared/protocol';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  ApiClient,
  createRecord,
  createRegisteredClient,
  createSecret,
  WRAPPED_DATA_KEY,
} from './api-client';
import { clock, CONTRACT_SERVERS } from './contract-servers';

describe.each(CONTRACT_SERVERS)('$name', ({ startServer }) => {
  const record = createRecord();
  let server;
  let phone;
  let laptop;
  let lookup;

  beforeAll(async () => {
    server = await startServer();
    return server.close;
  });

  beforeEach(async () => {
    phone = await createRegisteredClient(server);
    await phone.pushRecords([record]);
    clock.advanceSeconds(1);
    lookup = await phone.createOffer();
    laptop = new ApiClient(server);
  });

  describe('authentication', () => {
    it.each([
      ['POST', '/sync/push', { records: [] }],
      ['GET', '/sync/pull', undefined],
      ['DELETE', '/sync/all', undefined],
      ['POST', '/pair/offer', { lookup: createSecret(), wrappedDataKey: WRAPPED_DATA_KEY }],
      ['GET', '/devices', undefined],
      ['DELETE', '/devices/1', undefined],
    ])('answers %s %s with 401 for an unknown token', async (method, path, body) => {
      expect((await laptop.sendJson(method, path, body)).status).toBe(401);
    });

    it('does not register a token shorter than 32 characters', async () => {
      expect((await new ApiClient(server, 'a'.repeat(31)).registerDevice()).status).toBe(401);
    });
  });

  describe('claim', () => {
    it('returns the wrapped key and joins the store', async () => {
      const response = await laptop.claimOffer(lookup);
      expect(JSON.parse(response.body)).toEqual({ wrappedDataKey: WRAPPED_DATA_KEY });
      expect((await laptop.pullPage()).records).toMatchObject([record]);
    });

    it('can be retried by the same token', async () => {
      await laptop.claimOffer(lookup);
      expect((await laptop.claimOffer(lookup)).status).toBe(200);
      expect(await phone.listDevices()).toHaveLength(2);
    });

    it.each([
      ['used', () => new ApiClient(server).claimOffer(lookup)],
      ['expired', () => clock.advanceSeconds(PAIRING_LIFETIME_MS / 1000)],
      ['replaced', () => phone.createOffer()],
    ])('gives the 404 of a wrong code once the code is %s', async (_title, invalidateOffer) => {
      await invalidateOffer();
      const response = await laptop.claimOffer(lookup);
      expect(response.status).toBe(404);
      expect(response).toEqual(await laptop.claimOffer(createSecret()));
    });

    it('moves a token out of its previous store', async () => {
      const tablet = await createRegisteredClient(server);
      await laptop.claimOffer(await tablet.createOffer());
      await laptop.claimOffer(lookup);
      expect(await tablet.listDevices()).toHaveLength(1);
      expect((await laptop.pullPage()).records).toMatchObject([record]);
    });

    it('leaves a token in its store when it fails', async () => {
      await phone.claimOffer(createSecret());
      expect((await phone.pullPage()).records).toMatchObject([record]);
    });
  });

  describe('paired devices', () => {
    beforeEach(async () => {
      await laptop.claimOffer(lookup);
    });

    it('are listed in pairing order', async () => {
      expect(await laptop.listDevices()).toMatchObject([
        { platform: 'ios', isCurrent: false },
        { platform: 'web', isCurrent: true, pairedAt: new Date(clock.getTime()).toISOString() },
      ]);
    });

    it('lose access when removed', async () => {
      expect((await phone.removeDevice(laptop)).status).toBe(204);
      expect([await laptop.getPullStatus(), await phone.getPullStatus()]).toEqual([401, 200]);
    });

    it('can remove themselves', async () => {
      expect((await phone.removeDevice(phone)).status).toBe(204);
      expect([await phone.getPullStatus(), await laptop.getPullStatus()]).toEqual([401, 200]);
    });

    it('cannot rejoin after removal by retrying their claim', async () => {
      await phone.removeDevice(laptop);
      expect((await laptop.claimOffer(lookup)).status).toBe(404);
    });

    it('cannot rejoin after removal through an offer of their own', async () => {
      const ownLookup = await laptop.createOffer();
      await phone.removeDevice(laptop);
      expect((await laptop.claimOffer(ownLookup)).status).toBe(404);
    });

    it('all lose access when the store is deleted', async () => {
      expect((await phone.sendJson('DELETE', '/sync/all')).status).toBe(204);
      expect([await phone.getPullStatus(), await laptop.getPullStatus()]).toEqual([401, 401]);
    });
  });

  describe('a token of another store', () => {
    beforeEach(async () => {
      await laptop.registerDevice();
    });

    it('cannot read the records', async () => {
      expect((await laptop.pullPage()).records).toEqual([]);
    });

    it('cannot overwrite a record by its id', async () => {
      await laptop.pushRecords([{ ...record, rev: 'z', deleted: true }]);
      expect((await phone.pullPage()).records).toMatchObject([record]);
    });

    it('cannot obtain a record by pushing an older revision of it', async () => {
      const olderRevision = { ...record, rev: '0', body: 'AAAA' };
      await laptop.pushRecords([olderRevision]);
      expect((await laptop.pullPage()).records).toMatchObject([olderRevision]);
    });

    it('cannot remove a device', async () => {
      expect((await laptop.removeDevice(phone)).status).toBe(404);
      expect(await phone.getPullStatus()).toBe(200);
    });

    it('deletes only its own store', async () => {
      await laptop.sendJson('DELETE', '/sync/all');
      expect((await phone.pullPage()).records).toMatchObject([record]);
    });
  });
});
