import { advanceTime, expectText, pressButtons, renderApp } from '../../../test/render-app';

test('the calendar returns to today on the next day', async () => {
  await renderApp({ path: '/calendar', now: '2026-03-11T23:59:00+01:00' });
  await pressButtons('Previous month');
  await advanceTime(2 * 60_000);

  expectText('March 2026');
});
