import { DEFAULT_AREA_NAMES, LANGUAGES } from '@upbow/shared/records';

import { TRANSLATIONS } from './translations';

// Area merging and CSV import compare names with DEFAULT_AREA_NAMES, not with the locale files.
test.each(LANGUAGES)('the %s locale has the default area names of @upbow/shared', (language) => {
  const expected = Object.entries(DEFAULT_AREA_NAMES).map(([key, names]) => [key, names[language]]);

  expect(TRANSLATIONS[language].areas.defaults).toEqual(Object.fromEntries(expected));
});
