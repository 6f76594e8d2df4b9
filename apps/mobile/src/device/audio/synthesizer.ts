import type { ClickLevel, SoundOutput } from '@upbow/shared/device';
import { createClickSamples } from '@upbow/shared/sound';
import type { AudioBuffer, AudioNode, BaseAudioContext, GainNode } from 'react-native-audio-api';

/** Sine amplitudes, starting with the constant term. A phone's speaker needs the upper partials. */
const TONE_PARTIALS = Float32Array.of(0, 1, 0.55, 0.35, 0.18, 0.1, 0.05);

/** Clicks and a tone together stay below full scale. */
const CLICK_GAIN = 0.65;
const TONE_GAIN = 0.3;
const CHIME_GAIN = 0.12;

const FADE_SECONDS = 0.12;

/** A ramp that starts in the past begins with a jump, which is heard as a click. */
const LEAD_SECONDS = 0.05;

/** Builds Upbow's sounds from Web Audio nodes, the same way on every platform. */
export function createSynthesizer(context: BaseAudioContext): Omit<SoundOutput, 'close'> {
  const clickBuffers = new Map<ClickLevel, AudioBuffer>();
  let clickBus: GainNode | undefined;

  function createGain(gain: number, destination: AudioNode = context.destination): GainNode {
    const node = context.createGain();
    node.gain.value = gain;
    node.connect(destination);
    return node;
  }

  /** Returns the time at which the fade ends. */
  function fadeGain(node: GainNode, from: number, to: number, seconds = FADE_SECONDS): number {
    const startTime = context.currentTime + LEAD_SECONDS;
    node.gain.setValueAtTime(from, startTime);
    node.gain.linearRampToValueAtTime(to, startTime + seconds);
    return startTime + seconds;
  }

  function createClickBuffer(level: ClickLevel): AudioBuffer {
    const samples = createClickSamples(level, context.sampleRate);
    const buffer = context.createBuffer(1, samples.length, context.sampleRate);
    buffer.copyToChannel(samples, 0);
    clickBuffers.set(level, buffer);
    return buffer;
  }

  return {
    getTime: () => context.currentTime,

    scheduleClick(time, level) {
      clickBus ??= createGain(CLICK_GAIN);
      const source = context.createBufferSource();
      source.buffer = clickBuffers.get(level) ?? createClickBuffer(level);
      source.connect(clickBus);
      source.start(time);
    },

    cancelClicks() {
      clickBus?.disconnect();
      clickBus = undefined;
    },

    startTone(frequencies) {
      // With a node for each fade, stopping during the fade-in needs no special case.
      const release = createGain(1);
      const attack = createGain(0, release);
      const wave = context.createPeriodicWave(
        new Float32Array(TONE_PARTIALS.length),
        TONE_PARTIALS,
      );
      const oscillators = frequencies.map((frequency) => {
        const oscillator = context.createOscillator();
        oscillator.setPeriodicWave(wave);
        oscillator.frequency.value = frequency;
        oscillator.connect(attack);
        oscillator.start(context.currentTime);
        return oscillator;
      });
      fadeGain(attack, 0, TONE_GAIN / frequencies.length);

      return () => {
        const endTime = fadeGain(release, 1, 0);
        oscillators.forEach((oscillator) => oscillator.stop(endTime));
      };
    },

    playChime(frequency, seconds) {
      const envelope = createGain(0);
      const endTime = fadeGain(envelope, 0, CHIME_GAIN, 0.01) + seconds;
      envelope.gain.exponentialRampToValueAtTime(0.0001, endTime);
      const oscillator = context.createOscillator();
      oscillator.frequency.value = frequency;
      oscillator.connect(envelope);
      oscillator.start(context.currentTime);
      oscillator.stop(endTime);
    },
  };
}
