describe('without the Intl APIs that Hermes lacks', () => {
  beforeAll(() => {
    delete Intl.PluralRules;
    delete Intl.Locale;
  });

  test.each([
    ['en', 1, '1 session'],
    ['en', 2, '2 sessions'],
    ['fr', 0, '0 séance'],
    ['de', 0, '0 Einheiten'],
    ['ja', 1, '1回'],
  ])('%s with a count of %d reads "%s"', (language, count, expected) => {
    const { createTranslator } = require('./translations');

    expect(createTranslator(language).t('units.sessions', { count })).toBe(expected);
  });
});
