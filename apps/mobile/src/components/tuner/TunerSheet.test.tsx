import { act } from 'expo-router/testing-library';

import {
  advanceTime,
  createOnboardedDevice,
  expectText,
  getButton,
  pressButtons,
  renderApp,
} from '../../../test/render-app';

test('the microphone is not requested before the tuner opens', async () => {
  const { microphone } = await renderApp();

  expect(microphone.promptCount).toBe(0);
});

test('the background releases the microphone', async () => {
  const { microphone, lifecycle } = await renderApp({ path: '/tuner' });
  expect(microphone.activeRequest).not.toBeNull();
  act(() => lifecycle.setForeground(false));

  expect(microphone.activeRequest).toBeNull();
});

test('the tuner resumes after a visit to settings, without a second prompt', async () => {
  const device = await createOnboardedDevice();
  const { microphone, lifecycle } = device;
  microphone.fault = 'denied';
  await renderApp({ device, path: '/tuner' });
  act(() => lifecycle.setForeground(false));
  microphone.fault = null;
  act(() => lifecycle.setForeground(true));
  act(() => microphone.playSamples(new Float32Array(1024)));

  expectText('Play a string');
  expect(microphone.promptCount).toBe(1);
});

test('"Start session" opens the timer and releases the microphone', async () => {
  const { microphone } = await renderApp();
  await pressButtons('Tune', 'Start session');

  expect(getButton('Start')).toBeOnTheScreen();
  expect(microphone.activeRequest).toBeNull();
});

test('the tuner pauses for a reference tone and resumes by itself', async () => {
  const { microphone } = await renderApp({ path: '/tuner' });
  await pressButtons('Hear the A string');
  expectText('Upbow is playing a tone');
  expect(microphone.activeRequest).toBeNull();

  await advanceTime(5000);
  expect(microphone.activeRequest).not.toBeNull();
});
