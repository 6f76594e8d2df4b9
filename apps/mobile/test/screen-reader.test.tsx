import { createHarmonicTone, logMinutes } from '@upbow/shared/test';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressButtons, renderApp } from './render-app';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

function playTone(microphone, frequency) {
  act(() => microphone.playSamples(createHarmonicTone(frequency, { seconds: 1 })));
}

test('a stepper announces its new value', async () => {
  await renderApp({ path: '/calendar' });
  await pressButtons('Previous month');

  expect(announce.mock.calls).toEqual([['February 2026']]);
});

test('the tuner announces the string with its verdict', async () => {
  const { microphone } = await renderApp({ path: '/tuner' });
  playTone(microphone, 445);
  await advanceTime(500);

  expect(announce.mock.calls).toEqual([['A, Loosen']]);
});

test('the tuner does not announce a verdict that lasts only a moment', async () => {
  const { microphone } = await renderApp({ path: '/tuner' });
  playTone(microphone, 445);
  await advanceTime(100);
  playTone(microphone, 435);
  await advanceTime(500);

  expect(announce.mock.calls).toEqual([['A, Tighten']]);
});

test('a chart moves between its bars with the adjust gesture', async () => {
  await renderApp({
    path: '/insights',
    seed: ({ repository }) => logMinutes(repository, { '2026-03-10': 40 }),
  });
  const chart = screen.getByRole('adjustable');
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(chart).toHaveAccessibilityValue({ text: /Tuesday.* 40 min/ });
});

test('a switch has a native accessibility label', async () => {
  await renderApp({ path: '/report' });

  expect(screen.getByLabelText('Include my notes')).toHaveProp('accessibilityLabel');
});

test('the timer’s label includes the progress towards the goal', async () => {
  await renderApp({ path: '/timer' });

  expect(screen.getByRole('timer')).toHaveAccessibleName(/0\/15 min/);
});

test('the adjust gesture starts at the first bar of a chart with no selection', async () => {
  await renderApp({
    path: '/report',
    seed: ({ repository }) => logMinutes(repository, { '2026-03-10': 40 }),
  });
  const chart = screen.getByRole('adjustable');
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(chart).toHaveAccessibilityValue({ text: /^Monday/ });
});
