import { LANGUAGES } from '@upbow/shared/records';

import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

const englishMessages = new Map(listEntries(TRANSLATIONS.en));

describe.each(LANGUAGES)('the %s locale', (language) => {
  const messages = new Map(listEntries(TRANSLATIONS[language]));

  test('has every key, with the plural forms of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of the English text', () => {
    for (const [key, text] of messages) {
      const englishText = englishMessages.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect([key, listPlaceholders(text)]).toEqual([key, listPlaceholders(englishText)]);
    }
  });
});
