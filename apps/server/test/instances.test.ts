import { EPOCH_TIMESTAMP } from '@upbow/shared/records';
import { beforeAll, describe, expect, it } from 'vitest';

import { runQuery } from '../dev/local-database';
import {
  ApiClient,
  createHttpEndpoint,
  createRecords,
  createRegisteredClient,
  createSecret,
} from './api-client';
import { createTestDatabase, startServerProcess } from './server-process';

const FAILED_CLAIM_LIMIT = 50;

describe('two instances on one database', () => {
  let database;
  let endpoints;

  /** Consecutive clients use different instances. */
  function createClients(clientCount, token?, headers?) {
    return Array.from(
      { length: clientCount },
      (_, index) => new ApiClient(endpoints[index % 2], token, headers),
    );
  }

  const countStatus = (responses, expected) =>
    responses.filter(({ status }) => status === expected).length;

  beforeAll(async () => {
    database = await createTestDatabase();
    const options = {
      databaseUrl: database.url,
      env: { TRUSTED_PROXIES: 'loopback', RATE_LIMIT_FAILED_CLAIMS: String(FAILED_CLAIM_LIMIT) },
    };
    const servers = await Promise.all([startServerProcess(options), startServerProcess(options)]);
    endpoints = servers.map(({ url }) => createHttpEndpoint(url));
    return async () => {
      await Promise.all(servers.map((server) => server.kill()));
      await database.drop();
    };
  });

  it('deliver every record of concurrent pushes to a concurrent puller', async () => {
    const puller = await createRegisteredClient(endpoints[0]);
    const records = createRecords(400);
    const queue = [...records];
    let isPushing = true;
    const pushes = Promise.all(
      createClients(8, puller.token).map(async (pusher) => {
        while (queue.length > 0) {
          await pusher.pushRecords(queue.splice(0, 2));
        }
      }),
    ).finally(() => {
      isPushing = false;
    });

    const pulledIds = [];
    let since = EPOCH_TIMESTAMP;
    async function pullChanges() {
      const page = await puller.pullPage({ since });
      pulledIds.push(...page.records.map(({ id }) => id));
      since = page.head;
    }
    while (isPushing) {
      await pullChanges();
    }
    await pushes;
    await pullChanges();

    expect(pulledIds.sort()).toEqual(records.map(({ id }) => id).sort());
  });

  it('keep the newest of concurrent revisions', async () => {
    const client = await createRegisteredClient(endpoints[0]);
    const [record] = createRecords(1);
    await Promise.all(
      createClients(10, client.token).map((pusher, index) =>
        pusher.pushRecords([{ ...record, rev: String(9 - index) }]),
      ),
    );
    expect((await client.pullPage()).records).toMatchObject([{ rev: '9' }]);
  });

  it('create one store for concurrent registrations of a token', async () => {
    const countStores = async () => (await runQuery(database.url, 'SELECT FROM stores')).rowCount;
    const initialCount = await countStores();
    const responses = await Promise.all(
      createClients(8, createSecret()).map((client) => client.registerDevice()),
    );
    expect(countStatus(responses, 204)).toBe(8);
    expect(await countStores()).toBe(initialCount + 1);
  });

  it('give an offer to one of several concurrent claimants', async () => {
    const lookup = await (await createRegisteredClient(endpoints[0])).createOffer();
    const responses = await Promise.all(
      createClients(8).map((client) => client.claimOffer(lookup)),
    );
    expect([countStatus(responses, 200), countStatus(responses, 404)]).toEqual([1, 7]);
  });

  it("put two devices that claim each other's offers in one store", async () => {
    const [phone, laptop] = await Promise.all(endpoints.map(createRegisteredClient));
    const [phoneLookup, laptopLookup] = [await phone.createOffer(), await laptop.createOffer()];
    const responses = await Promise.all([
      phone.claimOffer(laptopLookup),
      laptop.claimOffer(phoneLookup),
    ]);
    expect([countStatus(responses, 200), countStatus(responses, 404)]).toEqual([1, 1]);
    expect(await phone.listDevices()).toHaveLength(2);
  });

  it('share one rate limit', async () => {
    const clients = createClients(FAILED_CLAIM_LIMIT + 10, createSecret(), {
      'X-Forwarded-For': '192.0.2.1',
    });
    const responses = await Promise.all(clients.map((client) => client.claimOffer(createSecret())));
    expect([countStatus(responses, 404), countStatus(responses, 429)]).toEqual([
      FAILED_CLAIM_LIMIT,
      10,
    ]);
  });
});
