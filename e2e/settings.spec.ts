import { logDays } from '@upbow/shared/test';

import { expect, test } from './support/test';

test('an area moves by its buttons', async ({ app }) => {
  await app.launch({ path: '/areas' });
  await app.pressButtons('Move Scales down');

  await expect(app.getButton(/a day$/).first()).toContainText('Technique');
});

test('an area moves by dragging', async ({ app, page }) => {
  await app.launch({ path: '/areas' });
  const { x, y, height } = await app.getButton(/^Scales 15/).boundingBox();
  await page.mouse.move(x, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height * 2.7, { steps: 12 });
  await page.mouse.up();

  await expect(app.getButton(/a day$/).nth(2)).toContainText('Scales');
});

test('restoring an area whose name is taken is refused', async ({ app }) => {
  await app.launch({ path: '/areas' });
  await app.pressButtons(/^Scales 15/, 'Archive', 'Add area');
  await app.getField('Name').fill('scales');
  await app.pressButtons('Save', 'Restore Scales');

  await expect(app.getText(/Another area is already called “Scales”/)).toBeVisible();
});

test('a default area keeps following the language after its goal changes', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.pressButtons(/^Areas and goals/, /^Scales 15/);
  await app.getOption('30 min').click();
  await app.pressButtons('Save', 'Back');
  await app.getOption('Français').click();
  await app.pressButtons('Aujourd’hui');

  await expect(app.getButton(/^Gammes, 0\/30 min/)).toBeVisible();
});

test('the reference pitch accepts a decimal comma', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.pressButtons(/^Reference pitch/);
  await app.getField('A4 in Hz').fill('442,5');
  await app.pressButtons('Save');

  await expect(app.getButton('Reference pitch 442.5 Hz')).toBeVisible();
});

test('deleting all data needs the typed word and returns to onboarding', async ({ app }) => {
  await app.launch({ seed: ({ repository }) => logDays(repository, '2026-03-10', 2) });
  await app.pressButtons('Settings', 'Delete all data');
  await expect(app.getButton('Delete')).toBeDisabled();
  await app.getField('Type DELETE to confirm').fill('DELETE');
  await app.pressButtons('Delete', 'Get started');

  await app.expectStreak('0 days');
});
