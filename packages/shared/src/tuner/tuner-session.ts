import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Microphone, MicrophoneFault } from '../device';
import { PitchDetector } from '../pitch';
import { findNearestString, getNoteFrequency, type Note, OPEN_STRINGS } from './notes';
import { PitchTracker, type TrackedPitch } from './pitch-tracker';
import {
  createFifthReading,
  createReading,
  type TunerReading,
  type TunerSettings,
} from './reading';
import { StringChecklist } from './string-checklist';

export interface TunerState {
  fault: MicrophoneFault | null;
  reading: TunerReading | null;
  /** The string that the player tapped, or `null` to follow the nearest one. */
  lockedString: Note | null;
  tunedStrings: readonly Note[];
  /** The cents of the last few seconds, oldest first, with `null` for silence. */
  trace: readonly (number | null)[];
}

/** About 21 updates a second. The needle animates between them. */
const FRAMES_PER_UPDATE = 4;
const EMPTY_TRACE = Array.from({ length: 100 }, () => null);
const RETRY_DELAY_MS = 2000;

/** Runs microphone, detector and tracker for one opening of the tuner. No audio is kept. */
export class TunerSession {
  readonly state: StoreApi<TunerState> = createStore<TunerState>(() => ({
    fault: null,
    reading: null,
    lockedString: null,
    tunedStrings: [],
    trace: EMPTY_TRACE,
  }));
  private tracker = new PitchTracker();
  private checklist = new StringChecklist();
  private input: { sampleRate: number; detector: PitchDetector } | undefined;
  private hasPrompted = false;
  private stopCapture: (() => void) | undefined;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly microphone: Microphone,
    private settings: TunerSettings,
  ) {}

  /** Prompts only the first time: on Android the prompt itself backgrounds and resumes the app. */
  start({ canPrompt } = { canPrompt: !this.hasPrompted }): void {
    this.stop();
    this.hasPrompted = true;
    this.stopCapture = this.microphone.startCapture({
      canPrompt,
      onSamples: (samples, sampleRate) => this.handleSamples(samples, sampleRate),
      onFault: (fault) => this.handleFault(fault),
    });
  }

  stop(): void {
    clearTimeout(this.retryTimeout);
    this.stopCapture?.();
    this.stopCapture = undefined;
    this.input = undefined;
    this.tracker = new PitchTracker();
    this.state.setState({ reading: null, trace: EMPTY_TRACE });
  }

  /** Resets `tunedStrings`, which was measured against the previous targets. */
  changeSettings(settings: TunerSettings): void {
    this.settings = settings;
    this.input = undefined;
    this.checklist = new StringChecklist();
    this.state.setState({ tunedStrings: [] });
  }

  lockString(lockedString: Note | null): void {
    this.state.setState({ lockedString });
  }

  private handleFault(fault: MicrophoneFault): void {
    this.state.setState({ fault, reading: null });
    if (fault !== 'denied') {
      this.retryTimeout = setTimeout(() => this.start(), RETRY_DELAY_MS);
    }
  }

  private handleSamples(samples: Float32Array, sampleRate: number): void {
    if (this.input?.sampleRate !== sampleRate) {
      this.input = { sampleRate, detector: this.createDetector(sampleRate) };
      this.state.setState({ fault: null });
    }
    this.input.detector.pushSamples(samples);
  }

  private createDetector(sampleRate: number): PitchDetector {
    let frameCount = 0;
    const detector = new PitchDetector(sampleRate, (frequency) => {
      this.tracker.addFrame(frequency, detector.frameSeconds);
      frameCount += 1;
      if (frameCount % FRAMES_PER_UPDATE === 0) {
        this.publishReading(FRAMES_PER_UPDATE * detector.frameSeconds);
      }
    });
    detector.listenForFifths(OPEN_STRINGS.map((note) => getNoteFrequency(note, this.settings)));
    return detector;
  }

  private createNoteReading({ frequency, onsetFrequency }: TrackedPitch): TunerReading {
    // The string is chosen at the onset. Reading a rising A as a flat E would invite a broken string.
    const openString =
      this.state.getState().lockedString ?? findNearestString(onsetFrequency, this.settings);
    return createReading(frequency, openString, this.settings);
  }

  private publishReading(elapsedSeconds: number): void {
    const { trace, reading: previousReading } = this.state.getState();
    const pitch = this.tracker.getPitch();
    const fifth = this.input?.detector.fifth;
    const reading = fifth ? createFifthReading(fifth) : pitch && this.createNoteReading(pitch);
    if (!reading && !previousReading && trace.every((cents) => cents === null)) {
      return;
    }
    const liveReading = !fifth && pitch?.isHeld ? null : reading;
    if (liveReading) {
      this.checklist.addReading(liveReading, elapsedSeconds);
    }
    this.state.setState({
      reading,
      tunedStrings: this.checklist.tunedStrings,
      trace: [...trace.slice(1), liveReading?.cents ?? null],
    });
  }
}
