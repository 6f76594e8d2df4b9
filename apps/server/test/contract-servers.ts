import { FakeClock, MemorySyncServer } from '@upbow/shared/test';

import { startInProcessServer } from './in-process-server';

export const MAX_STORE_RECORDS = 600;

export const clock = new FakeClock('2026-03-02T09:00:00.000Z');

export const CONTRACT_SERVERS = [
  {
    name: 'PostgreSQL server',
    startServer: () =>
      startInProcessServer({
        env: { MAX_STORE_RECORDS: String(MAX_STORE_RECORDS) },
        getNow: () => clock.getTime(),
      }),
  },
  {
    name: 'MemorySyncServer',
    startServer: () => {
      const server = new MemorySyncServer(clock);
      server.maxRecordCount = MAX_STORE_RECORDS;
      return {
        url: 'http://localhost',
        sendRequest: (request) => server.sendRequest(request),
        purgeTombstones: () => server.purgeTombstones(),
      };
    },
  },
];
