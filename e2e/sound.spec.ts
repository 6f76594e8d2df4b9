import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { expect, test } from './support/test';

async function loadOfflineAudio(page) {
  const entryPoints = [join(__dirname, 'support/offline-audio.ts')];
  const { outputFiles } = buildSync({
    entryPoints,
    bundle: true,
    write: false,
    globalName: 'offlineAudio',
  });
  await page.addScriptTag({ content: outputFiles[0].text });
}

test('ten minutes at 208 BPM in semiquavers has every click within 1 ms', async ({
  app: { page },
}) => {
  await loadOfflineAudio(page);
  const onsets = await page.evaluate(() =>
    window.offlineAudio.renderClickOnsets({ bpm: 208, clicksPerBeat: 4 }, 600),
  );

  const interval = 60 / 208 / 4;
  expect(onsets).toHaveLength(Math.ceil(599.9 / interval));
  expect(
    Math.max(...onsets.map((time, index) => Math.abs(time - 0.1 - index * interval))),
  ).toBeLessThan(0.001);
});

for (const frequency of [65.41, 195.56, 442, 987.77]) {
  test(`a drone of ${frequency} Hz is within 0.1 cent`, async ({ app: { page } }) => {
    await loadOfflineAudio(page);
    const tone = await page.evaluate((target) => window.offlineAudio.renderTone(target), frequency);

    expect(Math.abs(1200 * Math.log2(tone.frequency / frequency))).toBeLessThan(0.1);
  });
}

test('a drone fades in and out instead of clicking', async ({ app: { page } }) => {
  await loadOfflineAudio(page);
  const { edgeLevel } = await page.evaluate(() => window.offlineAudio.renderTone(442));

  expect(edgeLevel).toBeLessThan(0.05);
});

test('a 200 ms stall of the JavaScript thread drops no click', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    window.clickTimes = [];
    AudioBufferSourceNode.prototype.start = function (time, ...rest) {
      window.clickTimes.push(Math.max(time, this.context.currentTime));
      start.call(this, time, ...rest);
    };
  });
  await page.goto('/');
  await app.pressButtons('Get started', 'Practise', 'Metronome');
  await app.getOption('6').click();
  await app.pressButtons('Play');
  await page.waitForFunction(() => window.clickTimes.length > 12);
  for (let stall = 0; stall < 5; stall += 1) {
    await page.evaluate(() => {
      const endTime = performance.now() + 200;
      while (performance.now() < endTime) {
        // Blocks the thread.
      }
    });
    await page.waitForTimeout(120);
  }

  const times = await page.evaluate(() => window.clickTimes.slice(6));
  const intervals = times.slice(1).map((time, index) => (time - times[index]).toFixed(3));
  expect(new Set(intervals)).toEqual(new Set(['0.125']));
});
