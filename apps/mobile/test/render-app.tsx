import { createSeededStorage } from '@upbow/shared/test';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { Dimensions, Modal } from 'react-native';

import { AppShell } from '@/components/shell/AppShell';

import { createFakeDevice } from './fake-device';

/** A Wednesday. */
const NOW = '2026-03-11T10:00:00+01:00';

/** React Native's Jest preset would report a tablet's width and text at 200%. */
const PHONE_WINDOW = { width: 390, height: 844, scale: 3 };

/** Runs timers and settles the promises that they start. */
export function advanceTime(milliseconds = 50) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function createOnboardedDevice(seed?) {
  jest.useRealTimers();
  return createFakeDevice(await createSeededStorage(NOW, seed));
}

/** Renders the real routes. Without `device`, the player has finished onboarding and run `seed`. */
export async function renderApp({
  device = undefined,
  seed = undefined,
  now = NOW,
  path = '/',
  fontScale = 1,
} = {}) {
  const window = { ...PHONE_WINDOW, fontScale };
  Dimensions.set({ window, screen: window });
  const activeDevice = device ?? (await createOnboardedDevice(seed));
  jest.useFakeTimers({ now: new Date(now) });
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <AppShell device={activeDevice}>{children}</AppShell>,
  });
  await advanceTime();
  // On Android the router waits for the launch URL before it renders.
  await advanceTime(200);
  return activeDevice;
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** An open dialog covers the screen, as it does for a player. */
export async function pressButtons(...names) {
  for (const name of names) {
    const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
    const scope = dialog ? within(dialog) : screen;
    fireEvent.press(scope.getAllByRole(/button|radio|checkbox/, { name }).at(-1));
    await advanceTime();
  }
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function expectStreak(text) {
  expect(screen.getByLabelText(new RegExp(`^Current streak: ${text},`))).toBeOnTheScreen();
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}
