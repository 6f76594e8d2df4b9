import './plural-rules';

import type { Language } from '@upbow/shared/records';
import { createInstance, type i18n } from 'i18next';

import de from '@/locales/de.json';
import en from '@/locales/en.json';
import es from '@/locales/es.json';
import fr from '@/locales/fr.json';
import ja from '@/locales/ja.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS = { en, fr, es, de, ja };

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React renders strings as text, so HTML escaping would show up literally.
    interpolation: { escapeValue: false },
  });
  return translator;
}
