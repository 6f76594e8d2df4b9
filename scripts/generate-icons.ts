import path from 'node:path';

import sharp from 'sharp';

interface IconVariant {
  fileName: string;
  /** Width and height in pixels. */
  size: number;
  /** CSS rules for the `#background` and `#glyph` elements of `mark.svg`. */
  styles: string[];
  isOpaque?: boolean;
}

const ASSET_DIRECTORY = path.join(__dirname, '../apps/mobile/assets');

const NO_BACKGROUND = '#background { display: none }';
const ROUND_BACKGROUND = '#background { clip-path: url(#rounded-corners) }';
const WHITE_GLYPH = '#glyph { stroke: #FFFFFF }';

/** Scales about the centre of the 100-unit view box. */
function scaleGlyph(factor: number): string {
  const offset = 50 * (1 - factor);
  return `#glyph { transform: translate(${offset}px, ${offset}px) scale(${factor}) }`;
}

/** Android shows the central 72 dp of a 108 dp adaptive icon layer. */
const ADAPTIVE_LAYER = [NO_BACKGROUND, scaleGlyph(72 / 108)];

const VARIANTS: IconVariant[] = [
  // The App Store rejects an icon that has an alpha channel.
  { fileName: 'icon.png', size: 1024, styles: [], isOpaque: true },
  { fileName: 'adaptive-icon.png', size: 1024, styles: ADAPTIVE_LAYER },
  { fileName: 'monochrome-icon.png', size: 1024, styles: [...ADAPTIVE_LAYER, WHITE_GLYPH] },
  { fileName: 'splash-icon.png', size: 1024, styles: [ROUND_BACKGROUND] },
  {
    fileName: 'notification-icon.png',
    size: 96,
    styles: [NO_BACKGROUND, WHITE_GLYPH, scaleGlyph(1.35)],
  },
  { fileName: '../public/icon-192.png', size: 192, styles: [ROUND_BACKGROUND] },
  { fileName: '../public/icon-512.png', size: 512, styles: [ROUND_BACKGROUND] },
  { fileName: '../public/icon-maskable.png', size: 512, styles: [], isOpaque: true },
  { fileName: 'favicon.png', size: 48, styles: [ROUND_BACKGROUND, scaleGlyph(1.15)] },
];

async function renderIcon({ fileName, size, styles, isOpaque }: IconVariant): Promise<void> {
  const image = sharp(path.join(ASSET_DIRECTORY, 'mark.svg'), {
    svg: { stylesheet: styles.join('\n') || undefined },
  }).resize(size, size);
  await (isOpaque ? image.removeAlpha() : image).toFile(path.join(ASSET_DIRECTORY, fileName));
}

// An unhandled rejection ends the process with a non-zero exit code.
void Promise.all(VARIANTS.map(renderIcon));
