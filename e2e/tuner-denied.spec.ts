import { getLaunchOptions } from '../scripts/chromium';
import { expect, test } from './support/test';

test.use({
  launchOptions: getLaunchOptions([
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream=deny',
  ]),
});

test('acceptance check 10: permission denied', async ({ app }) => {
  await app.launch();
  await app.pressButtons('Tune', 'Try again');

  await expect(app.getText('The tuner needs the microphone')).toBeVisible();
  await expect(app.getText(/left of the address bar/)).toBeVisible();
});
