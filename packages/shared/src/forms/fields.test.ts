import { describe, expect, it } from 'vitest';

import { createNumberField, minutesField, notesField } from './fields';

describe('minutesField', () => {
  it.each(['30', '３０', ' 30 ', '30 min', '30 mn', '３０分', '30分間'])(
    'parses %j as 30',
    (text) => {
      expect(minutesField.parse(text)).toBe(30);
    },
  );

  it.each([1, 600])('accepts the bound %i', (minutes) => {
    expect(minutesField.parse(String(minutes))).toBe(minutes);
  });

  it.each(['0', '601', 'abc', '', '-5', '1.5', '1e2', '0x10', '1,000', '3 0'])(
    'rejects %j',
    (text) => {
      expect(minutesField.safeParse(text).error?.issues).toMatchObject([
        { message: 'minutesRange' },
      ]);
    },
  );
});

describe('createNumberField', () => {
  it.each(['442,5', '442.5', '４４２．５ Hz'])('parses %j as 442.5 with allowDecimals', (text) => {
    const field = createNumberField({
      min: 430,
      max: 450,
      allowDecimals: true,
      unitPattern: /hz$/i,
      error: 'minutesRange',
    });

    expect(field.parse(text)).toBe(442.5);
  });
});

describe('notesField', () => {
  it.each(['👩‍👩‍👧 🎻', '音階', ' one\n\ntwo\n', '<b>', '=1+1', 'ＡＢＣ'])(
    'keeps %j as typed',
    (notes) => {
      expect(notesField.parse(notes)).toBe(notes);
    },
  );

  it.each(['a', '🎻'])('accepts 2,000 of %s', (character) => {
    expect(notesField.safeParse(character.repeat(2000)).success).toBe(true);
  });

  it.each(['a', '🎻'])('rejects 2,001 of %s instead of truncating', (character) => {
    expect(notesField.safeParse(character.repeat(2001)).error?.issues).toMatchObject([
      { message: 'notesTooLong' },
    ]);
  });
});
