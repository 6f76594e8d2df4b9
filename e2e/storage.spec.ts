import { logDays } from '@upbow/shared/test';

import { AppPage } from './support/app-page';
import { expect, test } from './support/test';

test('a damaged value is reported and the rest opens', async ({ app }) => {
  await app.launch({
    seed: ({ repository }) => logDays(repository, '2026-03-10', 2),
    values: { 'records/2025-12/0': '{"version":1,"da' },
  });

  await expect(app.getText(/Some of your data couldn’t be read/)).toBeVisible();
  await app.expectStreak('2 days');
});

test('data from a newer format asks for an update', async ({ app }) => {
  await app.launch({ values: { 'records/general/0': '{"version":99,"data":[]}' } });

  await expect(app.getText('Please update Upbow')).toBeVisible();
});

test('a failed write is reported and keeps the form', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.getField('Notes').fill('Keep me');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Disk full', 'QuotaExceededError');
    };
  });
  await app.pressButtons('Save');

  await expect(app.getText(/^Couldn’t save/)).toBeVisible();
  await expect(app.getField('Notes')).toHaveValue('Keep me');
});

test('two tabs take turns and lose no write', async ({ app, context }) => {
  await app.launch();
  await app.pressButtons('Log a session', 'Save');
  const secondTab = new AppPage(await context.newPage());
  await secondTab.page.goto('/');
  await secondTab.pressButtons('Use here', 'Log a session', 'Save');
  await expect(secondTab.getText('Session saved')).toBeVisible();
  await app.pressButtons('Use here');

  await expect(app.getAreaTile('Scales')).toContainText('30/15 min');
});

test('the backup screen says that damaged data is left out', async ({ app }) => {
  await app.launch({ path: '/backup', values: { 'records/2025-12/0': '{"version":1,"da' } });

  await expect(app.getText(/will be missing from a backup/)).toBeVisible();
});
