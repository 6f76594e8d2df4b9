import { describe, expect, it } from 'vitest';

import { createPcm16Decoder } from './pcm16-decoder';

const encodeBytes = (...bytes) => Buffer.from(bytes).toString('base64');

describe('createPcm16Decoder', () => {
  it('scales little-endian signed samples to -1..1', () => {
    const samples = createPcm16Decoder()(encodeBytes(0, 0, 0, 0x40, 0, 0x80, 0xff, 0x7f));

    expect([...samples]).toEqual([0, 0.5, -1, 32767 / 32768]);
  });

  it('returns no stale samples after a longer chunk', () => {
    const decodeChunk = createPcm16Decoder();
    decodeChunk(encodeBytes(1, 2, 3, 4));

    expect([...decodeChunk(encodeBytes(0, 0x40))]).toEqual([0.5]);
  });

  it('grows its buffer for a longer chunk', () => {
    const decodeChunk = createPcm16Decoder();
    decodeChunk(encodeBytes(1, 2));

    expect([...decodeChunk(encodeBytes(0, 0x40, 0, 0xc0))]).toEqual([0.5, -0.5]);
  });

  it('ignores a trailing half sample', () => {
    expect([...createPcm16Decoder()(encodeBytes(0, 0x40, 7))]).toEqual([0.5]);
  });

  it('decodes an empty chunk', () => {
    expect(createPcm16Decoder()('')).toHaveLength(0);
  });
});
