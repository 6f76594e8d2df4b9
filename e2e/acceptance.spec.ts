import { logDays, logMinutes } from '@upbow/shared/test';

import { expect, test } from './support/test';

test('acceptance check 1: empty start', async ({ app }) => {
  await app.launchFresh();
  await app.pressButtons('Get started');

  await app.expectStreak('0 days');
  await expect(app.getText('No practice yet today')).toBeVisible();
  await expect(app.getText('0/15 min')).toHaveCount(4);
  await app.pressButtons('Calendar');
  await expect(app.getText(/Nothing this month/)).toBeVisible();
  await expect(app.getButton(/practised/)).toHaveCount(0);
});

test('acceptance check 2: timer save', async ({ app, page }) => {
  await app.launchFresh();
  await app.pressButtons('Get started');
  await app.startTimer('Scales');
  await page.clock.fastForward('02:00');
  await app.pressButtons('Finish', 'Save');

  await expect(app.getAreaTile('Scales')).toContainText('2/15 min');
  await app.expectStreak('1 day');
  await page.reload();
  await app.pressButtons('Calendar');
  await expect(app.getButton(/11 March 2026, Today, practised 2 min/)).toBeVisible();
});

test('acceptance check 3: short session', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await page.clock.fastForward('00:30');
  await app.pressButtons('Finish');

  await expect(app.getButton('Save')).toBeDisabled();
  await app.pressButtons('Discard');
  await expect(app.getText('No practice yet today')).toBeVisible();
});

test('acceptance check 4: manual future date', async ({ app }) => {
  await app.launch();
  await app.pressButtons('Log a session', /^Date:/, / 12 March 2026/, 'Save');

  await expect(app.getText('The date can’t be in the future.')).toBeVisible();
  await app.pressButtons('Back', 'Calendar');
  await expect(app.getText(/Nothing this month/)).toBeVisible();
});

test('acceptance check 5: streak and milestone', async ({ app }) => {
  await app.launch({ seed: ({ repository }) => logDays(repository, '2026-03-05', 6) });
  await app.pressButtons('Log a session', 'Save');

  await expect(app.getText('7-day streak!')).toBeVisible();
  await app.pressButtons('Keep going');
  await app.expectStreak('7 days');
  await app.pressButtons('Log a session', 'Save');
  await expect(app.getText('Session saved')).toBeVisible();
  await expect(app.getText('7-day streak!')).toBeHidden();
});

test('acceptance check 6: grace period', async ({ app }) => {
  await app.launch({ seed: ({ repository }) => logDays(repository, '2026-03-09', 2) });

  await app.expectStreak('2 days');
  await expect(app.getText('No practice yet today')).toBeVisible();
});

test('acceptance check 7: delete recompute', async ({ app }) => {
  await app.launch({ seed: ({ repository }) => logDays(repository, '2026-03-11') });
  await app.expectStreak('1 day');
  await app.pressButtons('Calendar', /^Scales 15 min/, 'Delete');
  await app.pressInDialog('Delete');

  await expect(app.getButton(/11 March 2026, Today$/)).toBeVisible();
  await app.pressButtons('Today');
  await app.expectStreak('0 days');
});

test('acceptance check 8: insights trend', async ({ app }) => {
  await app.launch({
    seed: ({ repository }) => logMinutes(repository, { '2026-03-03': 60, '2026-03-10': 90 }),
  });
  await app.pressButtons('Insights');

  await expect(app.getText('1 h 30 min')).toBeVisible();
  await expect(app.getText('Up 50%')).toBeVisible();
  await expect(app.getText('Compared with 1 h for 2 Mar – 4 Mar 2026')).toBeVisible();
});

test('acceptance check 11: custom area', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.pressButtons(/^Areas and goals/, 'Add area');
  await app.getField('Name').fill('Vibrato');
  await app.getOption('10 min').click();
  await app.pressButtons('Save', 'Add area');
  await app.getField('Name').fill('vibrato');
  await app.pressButtons('Save');

  await expect(app.getText('You already have an area with this name.')).toBeVisible();
  await app.pressButtons('Close', 'Discard', 'Back', 'Today');
  await expect(app.getAreaTile('Vibrato')).toContainText('0/10 min');
});

test('acceptance check 12: language', async ({ app, page }) => {
  // Headless Chromium has no notification centre, so the browser API is recorded instead.
  await page.addInitScript(() => {
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
    ServiceWorkerRegistration.prototype.showNotification = async (title) => {
      window.lastNotificationTitle = title;
    };
  });
  await app.launch({ path: '/settings' });
  await app.pressButtons(/^Reminders/, 'Add reminder', 'Save', 'Back');
  await app.getOption('日本語').click();
  await app.pressButtons('今日');

  await expect(app.getText('音階')).toBeVisible();
  await app.waitForServiceWorker();
  await page.clock.fastForward('08:01:00');
  await expect.poll(() => page.evaluate(() => window.lastNotificationTitle)).toBe('練習の時間です');
});
