import { createHarmonicTone } from '@upbow/shared/test';

import { createMicrophoneTest } from './support/microphone';
import { expect } from './support/test';

const test = createMicrophoneTest(createHarmonicTone(445, { seconds: 10 }));

async function getDominantChannel(locator) {
  const colour = await locator.evaluate((element) => getComputedStyle(element).color);
  const channels = colour.match(/\d+/g).map(Number);
  return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}

test('acceptance check 9: tuner', async ({ app }) => {
  await app.launch();
  await app.pressButtons('Tune');

  await expect(app.getText('445.0 Hz · +20 cents')).toBeVisible();
  await expect(app.getText('Loosen')).toBeVisible();
  expect(await getDominantChannel(app.getText('A4').first())).toBe('red');
});

test('a reference pitch of 445 Hz turns the reading green and ticks the string', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.pressButtons('Tune');
  for (const frequency of [441, 442, 443, 444, 445]) {
    await app.pressButtons('Raise the reference pitch');
    await expect(app.getText(`Reference ${frequency} Hz`)).toBeVisible();
  }

  await expect(page.getByRole('checkbox', { name: 'A4 string, tuned' })).toBeVisible();
  expect(await getDominantChannel(app.getText('In tune'))).toBe('green');
});

test('the timer keeps running under the sheet', async ({ app, page }) => {
  await app.launch();
  await app.startTimer();
  await app.pressButtons('Tune');
  await expect(app.getText('Loosen')).toBeVisible();
  await page.clock.fastForward('03:00');
  await app.pressButtons('Close');

  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Practising, 3 minutes,/);
});

test('Escape closes the sheet and releases the microphone', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      return (window.lastStream = await getUserMedia.call(this, constraints));
    };
  });
  await app.launch();
  await app.pressButtons('Tune');
  await expect(app.getText('Loosen')).toBeVisible();
  await page.keyboard.press('Escape');

  await expect.poll(() => page.evaluate(() => window.lastStream.active)).toBe(false);
});
