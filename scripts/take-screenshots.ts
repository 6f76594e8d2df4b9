import { mkdirSync } from 'node:fs';

import { type Browser, chromium, type Page } from '@playwright/test';
import { FakeClock, MemoryStorage } from '@upbow/shared/test';
import sharp from 'sharp';

import { writeSampleHistory } from '../apps/mobile/dev/sample-history';
import { getLaunchOptions, writeBrowserStorage } from './chromium';
import { serveProductionBuild } from './serve-build';

interface Scene {
  name: string;
  path: string;
  colorScheme: 'light' | 'dark';
  prepare?: (page: Page) => Promise<void>;
}

const OUTPUT_DIRECTORY = 'docs/screenshots';
const CLOCK = new FakeClock('2026-10-31T18:30:00+01:00');

/** At a scale of 3 this is 1290 × 2796, a size that the App Store accepts for large iPhones. */
const VIEWPORT = { width: 430, height: 932 };
const OVERVIEW_GAP = 24;

const SCENES: Scene[] = [
  { name: 'today', path: '/', colorScheme: 'light' },
  {
    name: 'timer',
    path: '/',
    colorScheme: 'dark',
    async prepare(page) {
      await page.getByRole('button', { name: /^Repertoire, / }).click();
      await page.getByRole('timer').waitFor();
      await page.clock.fastForward('11:37');
    },
  },
  { name: 'calendar', path: '/calendar', colorScheme: 'light' },
];

async function captureScene(browser: Browser, baseURL: string, scene: Scene): Promise<Buffer> {
  const page = await browser.newPage({
    baseURL,
    viewport: VIEWPORT,
    deviceScaleFactor: 3,
    locale: 'en-GB',
    timezoneId: CLOCK.getTimeZone(),
    colorScheme: scene.colorScheme,
  });
  const storage = new MemoryStorage();
  await writeSampleHistory(storage, CLOCK, { dayCount: 420 });
  await writeBrowserStorage(page, storage.values);
  await page.clock.install({ time: CLOCK.getTime() });
  await page.goto(scene.path);
  await scene.prepare?.(page);
  await page.waitForTimeout(4000);
  const image = await page.screenshot();
  await page.close();
  return image;
}

async function writeOverview(images: Buffer[]): Promise<void> {
  const stride = VIEWPORT.width + OVERVIEW_GAP;
  const tiles = await Promise.all(images.map((image) => sharp(image).resize(VIEWPORT).toBuffer()));
  const width = stride * tiles.length + OVERVIEW_GAP;
  const height = VIEWPORT.height + 2 * OVERVIEW_GAP;
  await sharp({ create: { width, height, channels: 3, background: '#F5A623' } })
    .composite(
      tiles.map((input, index) => ({
        input,
        left: OVERVIEW_GAP + index * stride,
        top: OVERVIEW_GAP,
      })),
    )
    .png({ palette: true })
    .toFile(`${OUTPUT_DIRECTORY}/overview.png`);
}

async function takeScreenshots(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const server = await serveProductionBuild();
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const images = [];
    for (const scene of SCENES) {
      const image = await captureScene(browser, server.url, scene);
      await sharp(image)
        .png({ compressionLevel: 9 })
        .toFile(`${OUTPUT_DIRECTORY}/${scene.name}.png`);
      images.push(image);
    }
    await writeOverview(images);
  } finally {
    await browser.close();
    await server.close();
  }
}

void takeScreenshots();
