import { DEFAULT_AREAS } from '@upbow/shared/records';
import { updateArea } from '@upbow/shared/repository';
import { logDays } from '@upbow/shared/test';

import {
  advanceTime,
  expectText,
  getButton,
  pressButtons,
  renderApp,
} from '../../../test/render-app';

test('with every goal at 0, logged minutes show and fill the calendar day', async () => {
  await renderApp({
    seed: ({ repository }) =>
      Promise.all(
        DEFAULT_AREAS.map(({ id }) => updateArea(repository, id, { dailyGoalMinutes: 0 })),
      ),
  });
  await pressButtons('Log a session', '10 min', 'Save');

  expect(getButton('Scales, 10 min. Start timer')).toBeOnTheScreen();
  await pressButtons('Calendar');
  expect(getButton(/Today, practised 10 min/)).toBeOnTheScreen();
});

test('start times follow a change of time zone', async () => {
  const { clock } = await renderApp({
    seed: ({ repository }) => logDays(repository, '2026-03-11'),
  });
  clock.getTimeZone = () => 'Asia/Tokyo';
  await advanceTime(60_000);

  expectText('17:00');
});

test('the day’s first session shows as in progress until it is saved', async () => {
  await renderApp();
  await pressButtons(/^Scales, 0/, 'Back');

  expectText('Session in progress');
});
