import { expect, test } from './support/test';

test('a reload keeps the elapsed time and the draft note', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await app.getField('Notes').fill('Slow bows');
  await page.clock.fastForward('10:00');
  await app.pressButtons('Pause');
  await page.clock.fastForward('05:00');
  await app.pressButtons('Resume');
  await expect(app.getButton('Pause')).toBeVisible();
  await page.clock.fastForward('25:00');
  await page.reload();

  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Practising, 35 minutes,/);
  await expect(app.getField('Notes')).toHaveValue('Slow bows');
});

test('a reload on the review step keeps its minutes and notes', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await page.clock.fastForward('10:00');
  await app.pressButtons('Finish');
  await app.getField('Minutes').fill('12');
  await app.getField('Notes').fill('音階 🎻');
  await app.getOption('Technique').click();
  await expect(app.getOption('Technique')).toBeChecked();
  await page.reload();

  await expect(app.getField('Minutes')).toHaveValue('12');
  await expect(app.getField('Notes')).toHaveValue('音階 🎻');
});

test('launching 14 hours later opens the review at 600 minutes', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await page.clock.setSystemTime('2026-03-12T00:00:00+01:00');
  await page.goto('/');

  await expect(app.getField('Minutes')).toHaveValue('600');
  await expect(app.getText(/stopped by itself after 10 hours/)).toBeVisible();
});

test('the review corrects the minutes after the clock is set back', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await page.clock.setSystemTime('2026-03-11T09:20:00+01:00');
  await app.pressButtons('Finish');
  await expect(app.getField('Minutes')).toHaveValue('0');
  await app.getField('Minutes').fill('20');
  await app.pressButtons('Save');

  await expect(app.getAreaTile('Scales')).toContainText('20/15 min');
});

test('another area’s ring opens the running timer instead of replacing it', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.startTimer('Scales');
  await page.clock.fastForward('03:00');
  await app.pressButtons('Back');
  await app.startTimer('Technique');

  await expect(app.getOption('Scales')).toBeChecked();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Practising, 3 minutes,/);
});

test('the pill on another screen leads back to the timer', async ({ app }) => {
  await app.launch();
  await app.startTimer();
  await app.pressButtons('Back', 'Calendar', /^Open the timer: Scales/);

  await expect(app.getButton('Pause')).toBeVisible();
});

test('discarding real practice asks first', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await page.clock.fastForward('05:00');
  await app.pressButtons('Discard', 'Cancel');

  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Practising, 5 minutes,/);
});

test('a double click on Save stores one session', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await page.clock.fastForward('05:00');
  await app.pressButtons('Finish');
  await app.getButton('Save').dblclick();
  await app.pressButtons('Today');

  await expect(app.getAreaTile('Scales')).toContainText(/\D5\/15 min/);
});

test('Space pauses the timer', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await page.keyboard.press('Space');

  await expect(app.getButton('Resume')).toBeVisible();
});

test('Escape leaves the timer running', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await page.keyboard.press('Escape');

  await expect(app.getButton(/^Open the timer: Scales/)).toBeVisible();
});

test('leaving with notes typed before the start asks first', async ({ app }) => {
  await app.launch();
  await app.pressButtons('Start session');
  await app.getField('Notes').fill('Keep me');
  await app.pressButtons('Back', 'Cancel');

  await expect(app.getField('Notes')).toHaveValue('Keep me');
});
