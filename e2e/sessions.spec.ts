import { logDays } from '@upbow/shared/test';

import { expect, test } from './support/test';

test('a usual entry takes three taps and ends now', async ({ app }) => {
  await app.launch();
  await app.pressButtons('Log a session');
  await app.getOption('45 min').click();
  await app.pressButtons('Save');

  await expect(app.getButton(/^Scales 45 min 0?9:15/)).toBeVisible();
});

test('invalid minutes show a message and stay as typed', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.getField('Minutes').fill('601');
  await app.pressButtons('Save');

  await expect(app.getText('Enter whole minutes from 1 to 600.')).toBeVisible();
  await expect(app.getField('Minutes')).toHaveValue('601');
});

test('a start time later than now is refused', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.pressButtons(/^Start time:/);
  await app.getOption('18').click();
  await app.pressButtons('Done', 'Save');

  await expect(app.getText('The start time can’t be later than now.')).toBeVisible();
});

test('notes are shown exactly as typed', async ({ app, page }) => {
  const notes = '<b>音階</b> 🎻\n=1+1';
  await app.launch({ path: '/log' });
  await app.getField('Notes').fill(notes);
  await app.pressButtons('Save', /^Scales 15 min/);

  await expect(page.getByRole('heading', { name: 'Session', exact: true })).toBeVisible();
  expect(await app.getText(/^<b>/).innerText()).toBe(notes);
});

test('leaving a form with typed notes asks first', async ({ app }) => {
  await app.launch();
  await app.pressButtons('Log a session');
  await app.getField('Notes').fill('Keep me');
  await app.pressButtons('Back', 'Cancel');

  await expect(app.getField('Notes')).toHaveValue('Keep me');
});

test('an edit shows on Today', async ({ app }) => {
  await app.launch({ seed: ({ repository }) => logDays(repository, '2026-03-11') });
  await app.pressButtons(/^Scales 15 min/, 'Edit');
  await app.getField('Minutes').fill('３０');
  await app.pressButtons('Save');
  await expect(app.getButton('Edit')).toBeVisible();
  await app.pressButtons('Back');

  await expect(app.getAreaTile('Scales')).toContainText('30/15 min');
});

test('a deletion can be undone', async ({ app }) => {
  await app.launch({ seed: ({ repository }) => logDays(repository, '2026-03-11') });
  await app.pressButtons(/^Scales 15 min/, 'Delete');
  await app.pressInDialog('Delete');
  await app.expectStreak('0 days');
  await app.pressButtons('Undo');

  await app.expectStreak('1 day');
});

test('Today rolls over at midnight without a touch', async ({ app, page }) => {
  await app.launch({
    now: '2026-03-11T23:59:00+01:00',
    seed: ({ repository }) => logDays(repository, '2026-03-08', 4),
  });
  await expect(app.getAreaTile('Scales')).toContainText('15/15 min');
  await page.clock.fastForward('01:00');

  await expect(app.getAreaTile('Scales')).toContainText('0/15 min');
  await app.expectStreak('4 days');
});

test('Save scrolls to a field that failed', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 420 });
  await app.launch({ path: '/log' });
  await app.getField('Notes').fill('x'.repeat(2001));
  await app.getOption('Scales').click();
  await app.pressButtons('Save');

  await expect(app.getText('Notes can have up to 2,000 characters.')).toBeInViewport();
});

test('Save names a picker that failed', async ({ app }) => {
  await app.launch({ path: '/log?date=2026-03-12' });
  await app.pressButtons('Save');

  await expect(app.getText('Not saved. Check the date and start time.')).toBeInViewport();
});

test('a double click on Save presses nothing on the screen beneath', async ({ app, page }) => {
  await app.launch({ seed: ({ repository }) => logDays(repository, '2026-03-11') });
  await app.pressButtons(/^Scales 15 min/, 'Edit');
  await app.getButton('Save').dblclick({ delay: 150 });
  await app.pressButtons('Back');

  await expect(page).toHaveURL('/');
});

test('Japanese composition may pass the length limit before it is committed', async ({
  app,
  page,
  context,
}) => {
  const notes = 'あ'.repeat(1998);
  await app.launch({ path: '/log' });
  await app.getField('Notes').fill(notes);
  const devTools = await context.newCDPSession(page);
  for (const text of ['おん', 'おんかい']) {
    await devTools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await devTools.send('Input.insertText', { text: '音階' });

  await expect(app.getField('Notes')).toHaveValue(`${notes}音階`);
});
