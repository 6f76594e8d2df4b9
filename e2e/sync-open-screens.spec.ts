import { logDays } from '@upbow/shared/test';

import { seedPiece } from './support/screens';
import { pairDevices, test, waitForSync } from './support/sync';
import { expect } from './support/test';

const seedSession = ({ repository }) => logDays(repository, '2026-03-11');

/** The open form covers the screen that shows `text`. */
function waitForCoveredText(app, text) {
  return waitForSync(app, app.page.locator('body', { hasText: text }));
}

test('an open session form keeps a note that arrives from another device', async ({ devices }) => {
  const { phone, computer } = devices;
  await pairDevices(devices, seedSession);
  await computer.pressButtons(/^Scales 15 min/, 'Edit');
  await phone.pressButtons(/^Scales 15 min/, 'Edit');
  await phone.getField('Notes').fill('Fingered octaves');
  await phone.pressButtons('Save');
  await waitForCoveredText(computer, 'Fingered octaves');
  await computer.getOption('60 min').click();
  await computer.pressButtons('Save');

  await expect(computer.getText('1 h')).toBeVisible();
  await expect(computer.getText('Fingered octaves')).toBeVisible();
});

test('an open piece form keeps a composer that arrives from another device', async ({
  devices,
}) => {
  const { phone, computer } = devices;
  await pairDevices(devices, seedPiece);
  await computer.pressButtons(/^Pieces/, /^Concerto/, 'Edit piece');
  await phone.pressButtons(/^Pieces/, /^Concerto/, 'Edit piece');
  await phone.getField('Composer').fill('Sibelius');
  await phone.pressButtons('Save');
  await waitForCoveredText(computer, 'Sibelius');
  await computer.getField('Title').fill('Concerto in D minor');
  await computer.pressButtons('Save');

  await expect(computer.getText('Concerto in D minor')).toBeVisible();
  await expect(computer.getText('Sibelius')).toBeVisible();
});

test('an open area form keeps a goal that arrives from another device', async ({ devices }) => {
  const { phone, computer } = devices;
  await pairDevices(devices);
  await computer.pressButtons('Settings', /^Areas and goals/, /^Scales/);
  await phone.pressButtons('Settings', /^Areas and goals/, /^Scales/);
  await phone.getOption('30 min').click();
  await phone.pressButtons('Save');
  await waitForCoveredText(computer, '0/30 min');
  await computer.getField('Name').fill('Arpeggios');
  await computer.pressButtons('Save');

  await expect(computer.getButton(/^Arpeggios/)).toContainText('30 min');
});

test('an open session says so when another device deletes it', async ({ devices }) => {
  const { phone, computer } = devices;
  await pairDevices(devices, seedSession);
  await computer.pressButtons(/^Scales 15 min/);
  await phone.pressButtons(/^Scales 15 min/, 'Delete');
  await phone.pressInDialog('Delete');
  await waitForSync(computer, computer.getText('This session was deleted on another device.'));

  await expect(computer.getButton('Edit')).toBeHidden();
});

test('"Add a device" keeps its position when the device list loads', async ({
  devices: { phone },
}) => {
  const pendingRoutes = [];
  await phone.launch({ path: '/sync' });
  await phone.page.context().route('**/devices', (route) => pendingRoutes.push(route));
  await phone.pressButtons('Turn on sync');
  await expect(phone.getText(/^Last synced/)).toBeVisible();
  const expected = await phone.getButton('Add a device').boundingBox();
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await pendingRoutes[0].continue();
  await expect(phone.getText('This device')).toBeVisible();

  expect(await phone.getButton('Add a device').boundingBox()).toEqual(expected);
});
