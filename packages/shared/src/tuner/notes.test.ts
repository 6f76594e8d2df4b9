import { expect, test } from 'vitest';

import { DEFAULT_SETTINGS } from '../records';
import { getNoteName } from './note-names';
import { getNoteFrequency, OPEN_STRINGS } from './notes';
import { getVerdict } from './reading';

function listStringFrequencies(settings) {
  return OPEN_STRINGS.map((note) =>
    getNoteFrequency(note, { ...DEFAULT_SETTINGS, ...settings }).toFixed(2),
  );
}

test('the open strings are equal-tempered by default', () => {
  expect(listStringFrequencies({})).toEqual(['196.00', '293.66', '440.00', '659.26']);
});

test('the open strings scale with the reference pitch', () => {
  expect(listStringFrequencies({ referenceA4: 442 })).toEqual([
    '196.89',
    '295.00',
    '442.00',
    '662.25',
  ]);
});

test.each([
  ['fr', 62, 'Ré'],
  ['es', 62, 'Re'],
  ['de', 71, 'H'],
  ['de', 70, 'B'],
  ['ja', 55, 'ソ'],
])('the %s name of note %d is %s', (system, note, expected) => {
  expect(getNoteName(note, system)).toBe(expected);
});

test.each([
  [5, 'inTune'],
  [-5, 'inTune'],
  [6, 'sharp'],
  [-50, 'flat'],
  [51, 'farSharp'],
  [-51, 'farFlat'],
])('%d cents is %s', (cents, expected) => {
  expect(getVerdict(cents)).toBe(expected);
});

test('pure fifths tune G, D and E from the A', () => {
  expect(listStringFrequencies({ pureFifths: true })).toEqual([
    '195.56',
    '293.33',
    '440.00',
    '660.00',
  ]);
});

test('baroque pitch lowers everything by a semitone', () => {
  expect(listStringFrequencies({ baroquePitch: true })).toEqual([
    '185.00',
    '277.18',
    '415.30',
    '622.25',
  ]);
});
