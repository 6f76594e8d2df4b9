import { logDays } from '@upbow/shared/test';

import { expect, test } from './support/test';

const seedSession = ({ repository }) => logDays(repository, '2026-03-11');

test('Back asks before it discards an edit', async ({ app, page }) => {
  await app.launch({ seed: seedSession });
  await app.pressButtons(/^Scales 15 min/, 'Edit');
  await app.getField('Notes').pressSequentially('Slow');
  await page.goBack({ timeout: 1000 }).catch(() => undefined);
  await app.pressButtons('Cancel');

  await expect(app.getField('Notes')).toHaveValue('Slow');
});

test('a reload asks before it discards a note', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.getField('Notes').pressSequentially('Slow');
  const dialogType = page
    .waitForEvent('dialog')
    .then((dialog) => dialog.accept().then(() => dialog.type()));
  await page.reload();

  expect(await dialogType).toBe('beforeunload');
});

test('Back to the first page keeps the calendar’s month', async ({ app, page }) => {
  await app.launch({ path: '/calendar' });
  await app.pressButtons('Previous month', 'Journal');
  await page.waitForURL('**/journal');
  await page.goBack();

  await expect(app.getText('February 2026')).toBeVisible();
});

test('a pairing link on a new device leads back to onboarding', async ({ app, page }) => {
  await page.goto('/join#AAAA-AAAA-AAAA-AAAA');
  await app.pressButtons('Back');

  await expect(app.getButton('I already use Upbow')).toBeVisible();
});
