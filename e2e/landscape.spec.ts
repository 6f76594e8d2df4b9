import { logDays } from '@upbow/shared/test';

import { expect, test } from './support/test';

test.use({ viewport: { width: 640, height: 360 } });

test('a calendar day is a full touch target', async ({ app }) => {
  await app.launch({ path: '/calendar' });
  const { width } = await app.getButton(/ 11 March 2026/).boundingBox();

  expect(width).toBeGreaterThanOrEqual(44);
});

test('the milestone’s button is in view', async ({ app, page }) => {
  await app.launch({ seed: ({ repository }) => logDays(repository, '2026-03-09', 2) });
  await app.pressButtons('Log a session', 'Save');

  await expect(page.getByRole('dialog').getByRole('button')).toBeInViewport({ ratio: 1 });
});

test('an empty state’s action is in view', async ({ app }) => {
  await app.launch({ path: '/insights' });

  await expect(app.getButton('Log a session')).toBeInViewport({ ratio: 1 });
});
