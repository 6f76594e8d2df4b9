import { describe, expect, it } from 'vitest';

import { StabilityGate } from './stability-gate';

const repeatEstimate = (estimate, frameCount) => Array(frameCount).fill(estimate);

function filterEstimates(estimates) {
  const gate = new StabilityGate(512 / 44100);
  return estimates.map((estimate) => gate.filterEstimate(estimate));
}

describe('StabilityGate', () => {
  it('passes a note after six stable cycles', () => {
    expect(filterEstimates([440, 441, 440, 441])).toEqual([0, 0, 440, 441]);
  });

  it('rejects a pitch that moves like speech', () => {
    expect(filterEstimates([220, 215, 210, 205, 200, 195])).toEqual(repeatEstimate(0, 6));
  });

  it('resumes at once after a short gap', () => {
    expect(filterEstimates([...repeatEstimate(440, 20), 0, 0, 441]).slice(-3)).toEqual([0, 0, 441]);
  });

  it('confirms the note again after a long gap', () => {
    expect(
      filterEstimates([...repeatEstimate(440, 20), ...repeatEstimate(0, 20), 440]).at(-1),
    ).toBe(0);
  });

  it.each([880, 1320, 220])('corrects a brief estimate of %d Hz within 440 Hz', (estimate) => {
    expect(filterEstimates([...repeatEstimate(440, 20), estimate]).at(-1)).toBe(440);
  });

  it('follows an octave leap that lasts', () => {
    expect(filterEstimates([...repeatEstimate(440, 20), ...repeatEstimate(880, 8)]).at(-1)).toBe(
      880,
    );
  });

  it('does not prolong an octave error at the onset', () => {
    expect(filterEstimates([880, 880, 440, 440, 440]).slice(-3)).toEqual([0, 0, 440]);
  });
});
