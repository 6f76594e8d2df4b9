import { createFakeDevice } from '../../../test/fake-device';
import {
  createOnboardedDevice,
  expectText,
  pressButtons,
  renderApp,
} from '../../../test/render-app';

test('onboarding starts in the first supported device language', async () => {
  const device = createFakeDevice();
  device.getLocale = () => ({ languageTags: ['it-CH', 'de-CH'], uses24HourClock: true });
  await renderApp({ device });

  expectText('Willkommen bei Upbow');
});

test('unavailable storage offers a retry instead of onboarding', async () => {
  const device = await createOnboardedDevice();
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp({ device });
  await pressButtons('Try again');

  expectText('No practice yet today');
});

test('a render error offers a way back to Today', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = await renderApp();
  jest.spyOn(device.random, 'createUuid').mockImplementation(() => {
    throw new Error('Random source failed');
  });
  await pressButtons('Log a session', 'Back to Today');
  consoleError.mockRestore();

  expectText('No practice yet today');
});
