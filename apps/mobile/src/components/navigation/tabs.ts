/** `name` is both the tab's icon and its key under `tabs` in the locale files. */
export const TABS = [
  { routeName: 'index', name: 'today' },
  { routeName: 'calendar', name: 'calendar' },
] as const;

export type Tab = (typeof TABS)[number];
