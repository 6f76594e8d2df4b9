import type { DeviceLocale } from '@upbow/shared/device';
import { getCalendars, getLocales } from 'expo-localization';

export function getLocale(): DeviceLocale {
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}

export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
