export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 } as const;

export const RADIUS = { chip: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const SIZE = { touchTarget: 44, control: 48, largeControl: 56 } as const;

export const LAYOUT = {
  gutter: SPACE.xl,
  /** From this window width on, tabs become a side rail and screens use two columns. */
  wideBreakpoint: 740,
  columnMaxWidth: 560,
  pageMaxWidth: 1080,
} as const;

export const SHADOW = {
  control: '0px 1px 2px rgba(0, 0, 0, 0.05)',
  card: '0px 4px 12px rgba(0, 0, 0, 0.06)',
  floating: '0px 8px 20px rgba(0, 0, 0, 0.1)',
} as const;

export const MOTION = {
  baseMs: 200,
  slowMs: 400,
  pressedScale: 0.97,
} as const;

export const OPACITY = { pressed: 0.6, disabled: 0.4 } as const;
