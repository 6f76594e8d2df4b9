import { logDays } from '@upbow/shared/test';

import { expect, test } from './support/test';

test('the manifest meets Chromium’s rules for installing', async ({ app, page, context }) => {
  await app.launch();
  await app.waitForServiceWorker();
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');

  // Every Playwright context is an incognito profile.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

test('the app opens with no connection', async ({ app, page, context }) => {
  await app.launch({ seed: ({ repository }) => logDays(repository, '2026-03-10', 2) });
  await app.waitForServiceWorker();
  await context.setOffline(true);
  await page.goto('/insights');

  await expect(app.getStat('Sessions')).toContainText('on 2 days');
});

test('the first click asks for persistent storage', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.wasPersistenceRequested = true);
  });
  await app.launchFresh();
  await app.pressButtons('Get started');

  expect(await page.evaluate(() => window.wasPersistenceRequested)).toBe(true);
});

test('an update keeps a running timer', async ({ app, page }) => {
  await app.launch();
  await app.waitForServiceWorker();
  await app.startTimer();
  await page.clock.fastForward('05:00');
  await app.pressButtons('Back');
  // To the browser, a new script address is a new version.
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js?next'));
  await Promise.all([page.waitForEvent('load'), app.pressButtons('Update now')]);

  await expect(app.getButton('Open the timer: Scales, 5 min')).toBeVisible();
});
