/** `name` is both the tab's icon and its key under `tabs` in the locale files. */
export const TABS = [
  { routeName: 'index', name: 'today' },
  { routeName: 'calendar', name: 'calendar' },
  { routeName: 'insights', name: 'insights' },
  { routeName: 'settings', name: 'settings' },
] as const;

export type Tab = (typeof TABS)[number];
