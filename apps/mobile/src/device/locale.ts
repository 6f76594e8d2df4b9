import type { DeviceLocale } from '@upbow/shared/device';
import { getCalendars, getLocales } from 'expo-localization';

export function getLocale(): DeviceLocale {
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}

let cachedZone = { second: NaN, name: 'UTC' };

/** Asks Intl at most once a second, because every row of a list needs the zone. */
export function getTimeZone(): string {
  const second = Math.floor(Date.now() / 1000);
  if (cachedZone.second !== second) {
    // On iOS, Hermes rejects an alias such as US/Pacific until Intl has resolved it as the default.
    cachedZone = { second, name: new Intl.DateTimeFormat().resolvedOptions().timeZone };
  }
  return cachedZone.name;
}
