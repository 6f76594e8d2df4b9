import type { DeviceLocale } from '@upbow/shared/device';
import { getCalendars, getLocales } from 'expo-localization';

export function getLocale(): DeviceLocale {
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}

/** On iOS, Hermes rejects an alias such as US/Pacific until Intl has resolved it as the default. */
export function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
