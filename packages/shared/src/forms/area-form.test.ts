import { expect, test } from 'vitest';

import { createAreaFormSchema } from './area-form';

function parseArea(values) {
  return createAreaFormSchema(['Vibrato']).safeParse({
    name: 'Études',
    dailyGoalMinutes: '10',
    colour: '#112233',
    ...values,
  });
}

test.each(['vibrato', ' vibrato ', 'ＶＩＢＲＡＴＯ'])('"%s" is refused as a duplicate', (name) => {
  expect(parseArea({ name }).error.issues[0].message).toBe('areaNameTaken');
});

test.each(['', '   ', 'x'.repeat(41)])('"%s" is refused for its length', (name) => {
  expect(parseArea({ name }).error.issues[0].message).toBe('areaNameLength');
});

test('a goal of 0 is accepted', () => {
  expect(parseArea({ dailyGoalMinutes: '0' }).data.dailyGoalMinutes).toBe(0);
});
