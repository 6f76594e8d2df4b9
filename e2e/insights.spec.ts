import { logMinutes } from '@upbow/shared/test';

import { expect, test } from './support/test';

const seedHistory = ({ repository }) =>
  logMinutes(repository, { '2026-03-03': 25, '2026-03-10': 40 });

test('no sessions shows the empty state', async ({ app }) => {
  await app.launch({ path: '/insights' });

  await expect(app.getText('Log sessions to see insights')).toBeVisible();
});

test('the player can step back to an earlier week', async ({ app }) => {
  await app.launch({ path: '/insights', seed: seedHistory });
  await app.pressButtons('Previous period');

  await expect(app.getStat('Average')).toContainText('25 min');
});

test('a tapped bar shows its figure', async ({ app, page }) => {
  await app.launch({ path: '/insights', seed: seedHistory });
  await expect(app.getText('Tue')).toBeVisible();
  const chart = page.getByRole('slider');
  const { width, height } = await chart.boundingBox();
  const tuesdayCentre = { x: (1.5 * width) / 7, y: height / 2 };
  await chart.click({ position: tuesdayCentre });

  await expect(app.getText(/10 March · 40 min/)).toBeVisible();
});

test('the arrow keys move between a chart’s bars', async ({ app, page }) => {
  await app.launch({ path: '/insights', seed: seedHistory });
  await page.getByRole('slider').press('ArrowLeft');

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /10 March · 40 min/);
});
