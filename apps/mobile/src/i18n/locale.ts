import type { DeviceLocale } from '@upbow/shared/device';
import { type Language, LANGUAGES } from '@upbow/shared/records';

/** Each language is listed in its own words, so that a player can always find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
  ja: '日本語',
};

/** Matches language and region only. An extension could select a non-Gregorian calendar. */
const BASE_TAG_PATTERN = /^([a-z]{2,3})(-[A-Z]{2}|-\d{3})?/;

export function resolveLanguage(setting: Language | null, deviceLocale: DeviceLocale): Language {
  const deviceLanguages = deviceLocale.languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === BASE_TAG_PATTERN.exec(tag)?.[1]),
  );
  return setting ?? deviceLanguages[0] ?? 'en';
}

/** Returns the device's regional variant of `language`, such as `en-GB`, if it has one. */
export function resolveLocaleTag(language: Language, deviceLocale: DeviceLocale): string {
  const matches = deviceLocale.languageTags.map((tag) => BASE_TAG_PATTERN.exec(tag));
  return matches.find((match) => match?.[1] === language)?.[0] ?? language;
}
