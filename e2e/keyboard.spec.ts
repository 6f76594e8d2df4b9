import { expect, test } from './support/test';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('Space pauses the timer after a chip was clicked', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await app.getOption('Technique').click();
  await page.keyboard.press('Space');

  await expect(app.getButton('Resume')).toBeVisible();
});

test('Space pauses the timer after a sheet was closed', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await app.pressButtons('Metronome', '10 BPM faster', 'Close');
  await expect(page).toHaveURL('/timer');
  await page.keyboard.press('Space');

  await expect(app.getButton('Resume')).toBeVisible();
});

test('Space activates a chip that was reached with Tab', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await app.getOption('Technique').click();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');

  await expect(app.getOption('Repertoire')).toBeChecked();
});

test('Escape in a field with unsaved text asks, and the question stays open', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.getField('Notes').fill('Keep me');
  await app.getField('Notes').press('Escape', { delay: 500 });

  await expect(app.getText('Discard your changes?')).toBeVisible();
});

test('a held Escape closes one screen', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await app.pressButtons('Backup and import', /^Import CSV/);
  await expect(app.getButton('Choose a file')).toBeVisible();
  await page.keyboard.down('Escape');
  await page.keyboard.down('Escape');
  await page.keyboard.up('Escape');

  await expect(page).toHaveURL('/backup');
});

test('closing a screen returns the focus to the control that opened it', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await app.getButton('Backup and import').press('Enter');
  await expect(app.getButton('Back')).toBeVisible();
  await page.keyboard.press('Escape');

  await expect(app.getButton('Backup and import')).toBeFocused();
});

test('Enter saves the manual log', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.getField('Minutes').fill('25');
  await app.getField('Minutes').press('Enter');

  await expect(app.getAreaTile('Scales')).toContainText('25/15 min');
});

test('Enter saves a form in a sheet', async ({ app }) => {
  await app.launch({ path: '/areas/new' });
  await app.getField('Name').fill('Vibrato');
  await app.getField('Name').press('Enter');

  await expect(app.getAreaTile('Vibrato')).toBeVisible();
});

test('Tab wraps from the last control of a sheet to the first', async ({ app }) => {
  await app.launch({ path: '/drone' });
  await app.getButton('Play').press('Tab');

  await expect(app.getButton('Close')).toBeFocused();
});

test('Shift+Tab wraps from the first control of a sheet to the last', async ({ app }) => {
  await app.launch({ path: '/drone' });
  await app.getButton('Close').press('Shift+Tab');

  await expect(app.getButton('Play')).toBeFocused();
});

test('an arrow key moves the focus to the next chip', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.getOption('Scales').press('ArrowRight');

  await expect(app.getOption('Technique')).toBeFocused();
});

test('ArrowDown selects the hour in the next row of the time picker', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.pressButtons(/^Start time/);
  await app.getOption('09').press('ArrowDown');

  await expect(app.getOption('15')).toBeChecked();
});

test('the hours of the time picker are one tab stop', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.pressButtons(/^Start time/);
  await app.getOption('09').press('Tab');

  await expect(app.getOption(':45')).toBeFocused();
});
