import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { createMicrophoneArgs } from '../../scripts/microphone-file';
import { test } from './test';

/** Returns a `test` whose browser loops `samples` through its real microphone path. */
export function createMicrophoneTest(samples: Float32Array) {
  return test.extend({
    launchOptions: [
      async ({ launchOptions }, use, { project, workerIndex }) => {
        mkdirSync(project.outputDir, { recursive: true });
        const path = join(project.outputDir, `microphone-${workerIndex}.wav`);
        await use({ ...launchOptions, args: createMicrophoneArgs(path, samples) });
      },
      { scope: 'worker' },
    ],
  });
}
