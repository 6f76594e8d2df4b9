import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.launch({ path: '/calendar' }));

test('a swipe turns the month', async ({ app, page }) => {
  await app.getButton(/ 10 March/).hover();
  await page.mouse.down();
  const { y, height } = await app.getButton(/ 10 March/).boundingBox();
  await page.mouse.move(340, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(app.getText('February 2026')).toBeVisible();
});

test('the buttons turn the month', async ({ app }) => {
  await app.pressButtons('Next month');

  await expect(app.getText('April 2026')).toBeVisible();
});

test('the arrow keys move focus across a month boundary', async ({ app, page }) => {
  await app.pressButtons(/ 2 March/);
  await page.keyboard.press('ArrowUp');

  await expect(app.getButton(/23 February 2026/)).toBeFocused();
});

test('a day logs a session on its own date', async ({ app }) => {
  await app.pressButtons(/ 3 March/, 'Log a session', 'Save');

  await expect(app.getButton(/ 3 March 2026, practised 15 min/)).toBeVisible();
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the week starts on Monday', async ({ app }) => {
    await expect(app.getText(/^(Mon|Sun)$/)).toHaveText(['Mon', 'Sun']);
  });
});

test('a tap on a switch’s label toggles it', async ({ app, page }) => {
  await app.launch({ path: '/calendar' });
  await app.getText('Rest day').click();

  await expect(page.getByRole('switch', { name: 'Rest day' })).toBeChecked();
});
