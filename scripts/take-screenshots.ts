import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

import { type Browser, type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import {
  createHarmonicTone,
  FakeClock,
  launchApp,
  MemoryStorage,
  SCALES,
  SeededRandom,
} from '@upbow/shared/test';
import sharp from 'sharp';

import { writeSampleHistory } from '../apps/mobile/dev/sample-history';
import { getLaunchOptions, writeBrowserStorage } from './chromium';
import { createMicrophoneArgs } from './microphone-file';
import { serveProductionBuild } from './serve-build';

const OUTPUT_DIRECTORY = 'store-screenshots';
const OVERVIEW_PATH = 'docs/overview.png';
const DEFAULT_LOCALE = 'en-GB';
const OVERVIEW_GAP = 24;
const TIMER_SECONDS = 11 * 60 + 37;

const DEVICES = {
  iphone: { viewport: { width: 430, height: 932 }, deviceScaleFactor: 3 },
  ipad: { viewport: { width: 1032, height: 1376 }, deviceScaleFactor: 2 },
  android: { viewport: { width: 405, height: 810 }, deviceScaleFactor: 3 },
};

const SCENES = [
  { name: 'today', path: '/', colorScheme: 'light' },
  { name: 'timer', path: '/timer', colorScheme: 'dark' },
  { name: 'tuner', path: '/tuner', colorScheme: 'light' },
  { name: 'calendar', path: '/calendar', colorScheme: 'dark' },
  { name: 'insights', path: '/insights', colorScheme: 'light' },
] as const;

async function openScene(page: Page, path: string): Promise<void> {
  const storage = new MemoryStorage();
  const clock = new FakeClock('2026-10-31T18:30:00+01:00');
  await writeSampleHistory(storage, clock, { dayCount: 420 });
  if (path === '/timer') {
    const { repository, timer } = await launchApp({ storage, clock, random: new SeededRandom(99) });
    const repertoire = repository
      .getData()
      .areas.active.find(({ nameKey }) => nameKey === 'repertoire');
    await timer.start((repertoire ?? SCALES).id, '', 'piece-0');
    clock.advanceSeconds(TIMER_SECONDS);
  }
  await writeBrowserStorage(page, storage.values);
  await page.clock.install({ time: clock.getTime() });
  await page.goto(path);
  // Lets the tuner's trace fill.
  await page.waitForTimeout(6000);
}

function captureScenes(
  browser: Browser,
  options: BrowserContextOptions,
  prefix: string,
): Promise<Buffer[]> {
  return Promise.all(
    SCENES.map(async ({ name, path, colorScheme }) => {
      const page = await browser.newPage({ ...options, colorScheme, timezoneId: 'Europe/Berlin' });
      await openScene(page, path);
      const image = await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${prefix}-${name}.png` });
      await page.close();
      return image;
    }),
  );
}

async function writeOverview(images: Buffer[]): Promise<void> {
  const { viewport } = DEVICES.iphone;
  const stride = viewport.width + OVERVIEW_GAP;
  const tiles = await Promise.all(images.map((image) => sharp(image).resize(viewport).toBuffer()));
  const width = stride * tiles.length + OVERVIEW_GAP;
  const height = viewport.height + 2 * OVERVIEW_GAP;
  await sharp({ create: { width, height, channels: 3, background: '#F5A623' } })
    .composite(
      tiles.map((input, index) => ({
        input,
        left: OVERVIEW_GAP + index * stride,
        top: OVERVIEW_GAP,
      })),
    )
    .png({ compressionLevel: 9 })
    .toFile(OVERVIEW_PATH);
}

async function takeScreenshots(locale: string): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const pegTurn = createHarmonicTone((time) => 440 - 9 * Math.exp(-1.2 * time), { seconds: 20 });
  const microphoneArgs = createMicrophoneArgs(resolve(OUTPUT_DIRECTORY, 'tone.wav'), pegTurn);
  const server = await serveProductionBuild();
  const browser = await chromium.launch(getLaunchOptions(microphoneArgs));
  try {
    for (const [name, device] of Object.entries(DEVICES)) {
      const images = await captureScenes(
        browser,
        { ...device, locale, baseURL: server.url },
        `${locale}/${name}`,
      );
      if (device === DEVICES.iphone && locale === DEFAULT_LOCALE) {
        await writeOverview(images);
      }
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

void takeScreenshots(process.argv[2] ?? DEFAULT_LOCALE);
