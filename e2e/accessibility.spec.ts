import { createHarmonicTone } from '@upbow/shared/test';

import { createMicrophoneTest } from './support/microphone';
import { findClippedText, findSeriousViolations } from './support/page-audits';
import { SCREEN_PATHS, seedScreens } from './support/screens';
import { expect } from './support/test';

const test = createMicrophoneTest(createHarmonicTone(445, { seconds: 10 }));

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: 400_000 });

/** Runs `findFaults` on onboarding and on every other screen, and labels each fault with its path. */
async function collectFaults(app, findFaults) {
  const faults = [];
  async function inspectScreen(path) {
    await app.page.getByRole('heading').first().waitFor();
    await app.page.waitForTimeout(500);
    faults.push(...(await findFaults(app.page)).map((fault) => `${path}: ${fault}`));
  }

  await app.page.goto('/');
  await inspectScreen('/onboarding');
  await app.launch({ seed: seedScreens });
  for (const path of SCREEN_PATHS) {
    await app.page.goto(path);
    await inspectScreen(path);
  }
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious fault on any screen in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });

    expect(await collectFaults(app, findSeriousViolations)).toEqual([]);
  });
}

for (const locale of ['de-DE', 'fr-FR', 'es-ES']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });

    test('no text is clipped at 320 px', async ({ app }) => {
      expect(await collectFaults(app, findClippedText)).toEqual([]);
    });
  });
}

test('a switch is a full touch target', async ({ app, page }) => {
  await app.launch({ path: '/report' });
  const { height } = await page.getByRole('switch').boundingBox();

  expect(height).toBeGreaterThanOrEqual(44);
});

test('a calendar day is a full touch target at 320 px', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launch({ path: '/calendar' });
  const { width } = await app.getButton(/ 11 March 2026/).boundingBox();

  expect(width).toBeGreaterThanOrEqual(44);
});
