import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

/** Writes `samples` to `path`, and returns the arguments that make Chromium loop it as its microphone. */
export function createMicrophoneArgs(path: string, samples: Float32Array): string[] {
  const wave = new WaveFile();
  wave.fromScratch(1, 44_100, '32f', samples);
  wave.toBitDepth('16');
  writeFileSync(path, wave.toBuffer());
  return [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-audio-capture=${path}`,
  ];
}
