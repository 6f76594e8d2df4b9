import { createHarmonicTone } from '@upbow/shared/test';

import { createMicrophoneTest } from './support/microphone';
import { expect } from './support/test';

const test = createMicrophoneTest(
  createHarmonicTone((time) => 447 + Math.sin(Math.PI * time), { seconds: 20 }),
);

/** Returns the nearest ARIA role around each DOM change. */
async function listChangedRoles(page) {
  await page.waitForTimeout(2000);
  return page.evaluate(async () => {
    const changes = new Set();
    new MutationObserver((mutations) => {
      for (const { target } of mutations) {
        const element = target instanceof Element ? target : target.parentElement;
        changes.add(element.closest('[role]')?.role);
      }
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    await new Promise((resolve) => setTimeout(resolve, 2500));
    return [...changes];
  });
}

test('an idle screen changes nothing', async ({ app, page }) => {
  await app.launch();
  await app.expectStreak('0 days');

  expect(await listChangedRoles(page)).toEqual([]);
});

test('a running timer changes only its clock', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();

  expect(await listChangedRoles(page)).toEqual(['timer']);
});

test('a moving pitch changes none of the tuner’s controls', async ({ app, page }) => {
  await app.launch();
  await app.pressButtons('Tune');
  await expect(app.getText('Loosen')).toBeVisible();

  expect(await listChangedRoles(page)).toEqual(['dialog']);
});
