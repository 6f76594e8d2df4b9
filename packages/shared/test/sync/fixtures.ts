import type { Cryptography, HttpRequest, HttpResponse, Network } from '../../src/device';
import type { SessionInput } from '../../src/records';
import { completeOnboarding, saveSessions } from '../../src/repository';
import { getSyncFault, SyncService } from '../../src/sync';
import { FakeClock } from '../fakes/fake-clock';
import { FakeLifecycle } from '../fakes/fake-lifecycle';
import { createFakeSyncAdapters } from '../fakes/fake-sync-adapters';
import { SeededRandom } from '../fakes/seeded-random';
import { createSessionInput, createTestDevice, launchApp, listSessions } from '../fixtures';
import { MemorySyncServer } from './memory-sync-server';

const START_TIME = '2026-03-02T10:00+01:00';

/** Returns the parts of a device that survive a restart. Each device needs its own `seed`. */
export function createSyncDevice(server: Pick<Network, 'sendRequest'>, seed: number) {
  return {
    ...createTestDevice(START_TIME),
    random: new SeededRandom(seed),
    adapters: createFakeSyncAdapters(server, seed),
    lifecycle: new FakeLifecycle(),
  };
}

/** Loads the services without starting their timers. Pass an earlier result to restart it. */
export async function launchSyncApp(device: ReturnType<typeof createSyncDevice>) {
  const app = { ...device, ...(await launchApp(device)) };
  const sync = new SyncService(app.repository, {
    ...device,
    onReadFault: (fault) => app.faults.push(fault),
  });
  await sync.load();
  return { ...app, sync, getStatus: sync.state.getState };
}

export type SyncApp = Awaited<ReturnType<typeof launchSyncApp>>;

export async function syncInOrder(...apps: SyncApp[]) {
  for (const app of apps) {
    await app.sync.syncNow();
  }
}

export async function joinStore(joiner: SyncApp, member: SyncApp) {
  await joiner.sync.join((await member.sync.createPairingCode()).code);
  await joiner.sync.syncNow();
}

/** Returns a server and three devices with no records and sync off. */
export async function createUnpairedApps(seed = 1000, cryptography: Partial<Cryptography> = {}) {
  const serverClock = new FakeClock(START_TIME);
  const server = new MemorySyncServer(serverClock);
  const launchDevice = (index: number) => {
    const device = createSyncDevice(server, 3 * seed + index);
    Object.assign(device.adapters.cryptography, cryptography);
    return launchSyncApp(device);
  };
  const [phone, tablet, laptop] = await Promise.all([
    launchDevice(0),
    launchDevice(1),
    launchDevice(2),
  ]);
  return { server, serverClock, phone, tablet, laptop };
}

/** Returns a server and three onboarded devices that share one store. */
export async function createPairedApps(seed?: number, cryptography?: Partial<Cryptography>) {
  const apps = await createUnpairedApps(seed, cryptography);
  const { phone, tablet, laptop } = apps;
  await Promise.all([phone, tablet, laptop].map((app) => completeOnboarding(app.repository, {})));
  await phone.sync.turnOn();
  await phone.sync.syncNow();
  await joinStore(tablet, phone);
  await joinStore(laptop, phone);
  return apps;
}

/** Creates or replaces the session `id`, and returns the stored record. */
export async function saveSession(app: SyncApp, id: string, fields: Partial<SessionInput> = {}) {
  await saveSessions(app.repository, [createSessionInput('2026-03-02', { ...fields, id })]);
  return app.repository.findRecord('session', id)!;
}

export function listSessionIds(app: SyncApp) {
  return listSessions(app.repository).map(({ id }) => id);
}

export function getOnlyStore(server: MemorySyncServer) {
  return [...server.database.stores.values()][0]!;
}

/** Resolves with the fault that `promise` rejects with, or with `null`. */
export function catchFault(promise: Promise<unknown>) {
  return promise.then(() => null, getSyncFault);
}

/** Handles the device's next request whose URL contains `path`, after `skipCount` such requests. */
export function interceptRequest(
  { adapters: { network } }: SyncApp,
  path: string,
  handleRequest: (forwardRequest: () => Promise<HttpResponse>) => Promise<HttpResponse>,
  skipCount = 0,
) {
  const { server } = network;
  let matchCount = 0;
  network.server = {
    sendRequest(request: HttpRequest) {
      const forwardRequest = () => server.sendRequest(request);
      return request.url.includes(path) && matchCount++ === skipCount
        ? handleRequest(forwardRequest)
        : forwardRequest();
    },
  };
}

/** Runs `action` after the server has handled a request, and before the device has the response. */
export function runBeforeResponse(
  app: SyncApp,
  path: string,
  action: () => unknown,
  skipCount = 0,
) {
  const handleRequest = async (forwardRequest: () => Promise<HttpResponse>) => {
    const response = await forwardRequest();
    await action();
    return response;
  };
  interceptRequest(app, path, handleRequest, skipCount);
}

export function dropResponse(app: SyncApp, path: string, skipCount = 0) {
  runBeforeResponse(app, path, () => Promise.reject(new Error('Connection reset')), skipCount);
}
