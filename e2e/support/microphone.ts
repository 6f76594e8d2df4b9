import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { getLaunchOptions } from '../../scripts/chromium';
import { test } from './test';

/** Returns a `test` whose browser loops `samples` through its real microphone path. */
export function createMicrophoneTest(samples: Float32Array) {
  return test.extend({
    launchOptions: [
      async ({ launchOptions }, use, { project, workerIndex }) => {
        const wave = new WaveFile();
        wave.fromScratch(1, 44_100, '32f', samples);
        wave.toBitDepth('16');
        const path = join(project.outputDir, `microphone-${workerIndex}.wav`);
        mkdirSync(project.outputDir, { recursive: true });
        writeFileSync(path, wave.toBuffer());
        const args = [
          '--use-fake-device-for-media-stream',
          '--use-fake-ui-for-media-stream',
          `--use-file-for-fake-audio-capture=${path}`,
        ];
        await use({ ...launchOptions, ...getLaunchOptions(args) });
      },
      { scope: 'worker' },
    ],
  });
}
