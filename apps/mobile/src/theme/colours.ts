import { DEFAULT_ACCENT } from '@upbow/shared/records';
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

export type ColourScheme = 'light' | 'dark';

export interface Swatch {
  name: 'amber' | 'red' | 'green' | 'teal' | 'blue' | 'indigo' | 'violet' | 'pink';
  colour: string;
}

export const ACCENTS: readonly Swatch[] = [
  { name: 'amber', colour: DEFAULT_ACCENT },
  { name: 'red', colour: '#BE123C' },
  { name: 'green', colour: '#34D399' },
  { name: 'blue', colour: '#2563EB' },
  { name: 'violet', colour: '#7C3AED' },
  { name: 'pink', colour: '#F472B6' },
];

/** The first four are the colours of the default areas. */
export const AREA_SWATCHES: readonly Swatch[] = [
  { name: 'amber', colour: '#D97706' },
  { name: 'teal', colour: '#0D9488' },
  { name: 'red', colour: '#E11D48' },
  { name: 'indigo', colour: '#6366F1' },
  { name: 'green', colour: '#65A30D' },
  { name: 'blue', colour: '#0284C7' },
  { name: 'violet', colour: '#A855F7' },
  { name: 'pink', colour: '#EC4899' },
];

/** Returns a colour for the area at `index`, cycling through the swatches. */
export function getAreaColour(index: number): string {
  return AREA_SWATCHES[index % AREA_SWATCHES.length]?.colour ?? DEFAULT_ACCENT;
}

export const BRAND = { amber: DEFAULT_ACCENT, ink: '#18181B', white: '#FFFFFF' } as const;

const NEUTRALS = {
  light: {
    page: '#FAFAFA',
    card: BRAND.white,
    track: '#F4F4F5',
    border: '#E4E4E7',
    fieldBorder: '#8E8E96',
    text: BRAND.ink,
    secondaryText: '#63636B',
    inverse: BRAND.ink,
    onInverse: '#FAFAFA',
    scrim: 'rgba(9, 9, 11, 0.4)',
  },
  dark: {
    page: '#09090B',
    card: BRAND.ink,
    track: '#27272A',
    border: '#303036',
    fieldBorder: '#71717A',
    text: '#FAFAFA',
    secondaryText: '#ADADB5',
    inverse: '#3F3F46',
    onInverse: '#FAFAFA',
    scrim: 'rgba(0, 0, 0, 0.64)',
  },
};

/** The shades derived from one hue. */
export interface Palette {
  fill: string;
  pressed: string;
  tint: string;
  border: string;
  /** Readable on the page, a card, a track and `tint`. */
  text: string;
  onFill: string;
}

export type PaletteName = 'accent' | 'success' | 'warning' | 'danger';

export type Colours = (typeof NEUTRALS)[ColourScheme] & Record<PaletteName, Palette>;

/** WCAG AA for normal text. */
const MIN_TEXT_CONTRAST = 4.5;

export function mixColours(base: string, overlay: string, overlayRatio: number): string {
  return colord(base).mix(overlay, overlayRatio).toHex();
}

/** Black or white reaches 4.5:1 on every background. */
export function getTextColourOn(background: string): string {
  const isReadable = (text: string): boolean =>
    colord(text).contrast(background) >= MIN_TEXT_CONTRAST;
  return [BRAND.white, BRAND.ink].find(isReadable) ?? '#000000';
}

function createPalette(fill: string, scheme: ColourScheme): Palette {
  const neutrals = NEUTRALS[scheme];
  const tint = mixColours(neutrals.card, fill, 0.12);
  const backgrounds = [neutrals.page, neutrals.card, neutrals.track, tint];
  let text = fill;
  while (backgrounds.some((background) => colord(text).contrast(background) < MIN_TEXT_CONTRAST)) {
    text = mixColours(text, neutrals.text, 0.05);
  }
  return {
    fill,
    pressed: mixColours(fill, BRAND.ink, 0.1),
    tint,
    border: mixColours(neutrals.card, fill, 0.35),
    text,
    onFill: getTextColourOn(fill),
  };
}

export function createColours(scheme: ColourScheme, accent: string): Colours {
  return {
    ...NEUTRALS[scheme],
    accent: createPalette(accent, scheme),
    success: createPalette('#059669', scheme),
    warning: createPalette('#F59E0B', scheme),
    danger: createPalette('#E11D48', scheme),
  };
}
