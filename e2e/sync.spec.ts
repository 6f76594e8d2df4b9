import { createArea } from '@upbow/shared/repository';
import { logDays } from '@upbow/shared/test';
import { Client } from 'pg';

import { createPairingCode, logSession, pairDevices, test, waitForSync } from './support/sync';
import { expect } from './support/test';

const seedTwoDays = ({ repository }) => logDays(repository, '2026-03-09', 2);

async function connectToDatabase({ databaseUrl }) {
  const client = new Client(databaseUrl);
  await client.connect();
  return client;
}

/** Returns every value of every table, both as stored and decoded from base64. */
async function dumpDatabase(server) {
  const client = await connectToDatabase(server);
  const tables = await client.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const values = [];
  for (const { tablename } of tables.rows) {
    const { rows } = await client.query(`SELECT * FROM ${client.escapeIdentifier(tablename)}`);
    values.push(...rows.flatMap(Object.values));
  }
  await client.end();
  return values
    .flatMap((value) => [
      value,
      Buffer.isBuffer(value) && value.toString('hex'),
      Buffer.from(String(value), 'base64'),
    ])
    .join('\n');
}

test('two browsers pair, edit offline, reconnect and agree', async ({ devices }) => {
  const { phone, computer } = devices;
  const setOffline = (isOffline) =>
    Promise.all([phone, computer].map((app) => app.page.context().setOffline(isOffline)));
  await pairDevices(devices, ({ repository }) => logDays(repository, '2026-03-10'));
  await Promise.all([phone.waitForServiceWorker(), computer.waitForServiceWorker()]);
  await setOffline(true);
  await logSession(phone, 'Scales');
  await logSession(computer, 'Technique');
  await setOffline(false);

  await waitForSync(phone, phone.getButton(/^Technique, 15\/15/));
  await waitForSync(computer, computer.getButton(/^Scales, 15\/15/));
  await computer.expectStreak('2 days');
});

test('Settings counts the changes that wait while offline', async ({ devices }) => {
  const { phone } = devices;
  await pairDevices(devices);
  await phone.waitForServiceWorker();
  await phone.page.context().setOffline(true);
  await logSession(phone, 'Scales');
  await phone.pressButtons('Settings');

  await expect(phone.getText('Offline · 1 change waiting')).toBeVisible();
});

test('a pairing link fills in the code without sending it or joining', async ({ devices }) => {
  const { phone, computer } = devices;
  await phone.launch();
  const code = await createPairingCode(phone);
  const requestedPaths = [];
  computer.page.on('request', (request) => requestedPaths.push(request.url().split('#')[0]));
  await computer.page.goto(`/join#${code}`);

  await expect(computer.getField('Pairing code')).toHaveValue(code);
  expect([...requestedPaths, computer.page.url().split('#')[0]].join()).not.toMatch(
    new RegExp(`${code}|/pair/`),
  );
});

test('a pairing link can be passed on to the phone app', async ({ devices: { phone } }) => {
  await phone.launch({ path: '/join#AAAA-BBBB-CCCC-DDDD' });
  const destinations = await phone.page.evaluateHandle(() => {
    const urls = [];
    navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      urls.push(event.destination.url);
    });
    return urls;
  });
  await phone.pressButtons('Open in the app');

  await expect.poll(() => destinations.jsonValue()).toContain('upbow://join#AAAA-BBBB-CCCC-DDDD');
});

test('a wrong code is explained', async ({ devices: { phone } }) => {
  await phone.launch({ path: '/join#AAAA-BBBB-CCCC-DDDD' });
  await phone.pressButtons('Join', 'Merge');

  await expect(phone.getText(/wrong, already used or expired/)).toBeVisible();
});

test('a removed device shows "Sync off" and keeps its data', async ({ devices }) => {
  const { phone, computer } = devices;
  await pairDevices(devices, seedTwoDays);
  await computer.expectStreak('2 days');
  await phone.pressButtons('Settings', /^Sync/, 'Remove Browser', 'Remove');
  await computer.pressButtons('Settings');

  await waitForSync(computer, computer.getText('Sync off'));
  await computer.pressButtons('Today');
  await computer.expectStreak('2 days');
});

test('a server killed in the middle of a push loses nothing', async ({ devices, server }) => {
  const { phone, computer } = devices;
  await pairDevices(devices);
  // The lock holds the push inside its transaction until the server is dead.
  const client = await connectToDatabase(server);
  await client.query('BEGIN; LOCK TABLE records IN EXCLUSIVE MODE');
  await logSession(phone, 'Repertoire');
  const blockedQueries = "FROM pg_locks WHERE NOT granted AND relation = 'records'::regclass";
  await expect
    .poll(async () => (await client.query(`SELECT pid ${blockedQueries}`)).rowCount)
    .toBe(1);
  await server.kill();
  await client.query(`SELECT pg_terminate_backend(pid) ${blockedQueries}`);
  await client.end();
  await server.restart();

  await phone.pressButtons('Settings');
  await waitForSync(phone, phone.getText(/^Last synced/));
  await waitForSync(computer, computer.getButton(/^Repertoire, 15\/15/));
});

test('the database holds no note, area name or secret', async ({ devices, server }) => {
  const { phone, computer } = devices;
  const registration = phone.page.waitForRequest('**/sync/register', { timeout: 60_000 });
  await pairDevices(devices, ({ repository }) =>
    createArea(repository, 'custom', { name: 'Ricochet', dailyGoalMinutes: 5, colour: '#112233' }),
  );
  await logSession(phone, 'Ricochet', 'A private remark');
  await waitForSync(computer, computer.getText(/A private remark/));
  const secret = (await registration).headers().authorization.replace('Bearer ', '');

  const dump = await dumpDatabase(server);
  expect(dump).toContain('session');
  expect(dump).not.toMatch(new RegExp(`Ricochet|private remark|${secret}`));
});

test('deleting all data removes the synced copy', async ({ devices, server }) => {
  const { phone, computer } = devices;
  await pairDevices(devices, seedTwoDays);
  await computer.expectStreak('2 days');
  await phone.pressButtons('Settings', 'Delete all data');
  await phone.getField('Type DELETE to confirm').fill('DELETE');
  await phone.pressButtons('Delete');

  await expect.poll(() => dumpDatabase(server)).not.toContain('session');
});
