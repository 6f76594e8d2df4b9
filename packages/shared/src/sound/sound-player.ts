import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SoundOutput, Speaker } from '../device';
import { type DocumentDependencies, DocumentStore } from '../storage';
import { A4, getNoteFrequency, type Note, PURE_FIFTH_RATIO, type Tuning } from '../tuner';
import { type Beat, createFirstBeat } from './click-sequence';
import { runMetronome } from './metronome';
import { DEFAULT_SOUND_SETTINGS, type SoundSettings, soundSettingsSchema } from './sound-settings';

export interface SoundState {
  /** The latest beat, or `null` while the metronome is stopped. */
  beat: Beat | null;
  /** The drone, the open string that sounds as a reference, or `null`. */
  tone: 'drone' | Note | null;
  /** Stays set until a tone or the chime has died away, so that the tuner does not hear it. */
  isPitchAudible: boolean;
}

interface SoundDependencies extends DocumentDependencies {
  speaker: Speaker;
  getTuning(): Tuning;
}

const REFERENCE_TONE_MS = 4000;
const CHIME_SECONDS = 1.2;
const CHIME_NOTE = A4 + 12;

/** Covers a tone's fade-out and a room's reverberation. */
const DECAY_MS = 500;

/** The metronome, drone and reference tones. The audio output is open only while one sounds. */
export class SoundPlayer {
  readonly state: StoreApi<SoundState> = createStore<SoundState>(() => ({
    beat: null,
    tone: null,
    isPitchAudible: false,
  }));
  readonly settings: DocumentStore<SoundSettings>;
  private output: SoundOutput | undefined;
  private stopClicks: (() => void) | undefined;
  private fadeOutTone: (() => void) | undefined;
  private toneTimeout: ReturnType<typeof setTimeout> | undefined;
  private decayTimeout: ReturnType<typeof setTimeout> | undefined;
  private audibleChimeCount = 0;

  constructor(private readonly dependencies: SoundDependencies) {
    this.settings = new DocumentStore(
      { key: 'sound', schema: soundSettingsSchema, defaultValue: DEFAULT_SOUND_SETTINGS },
      dependencies,
    );
  }

  async changeSettings(changes: Partial<SoundSettings>): Promise<void> {
    const previousBpm = this.settings.getValue().bpm;
    // Turning the trainer off keeps the tempo that it has reached.
    const reachedBpm = changes.isTrainerOn === false ? this.state.getState().beat?.bpm : undefined;
    await this.settings.update((settings) => ({
      ...settings,
      bpm: reachedBpm ?? settings.bpm,
      ...changes,
    }));
    const { beat } = this.state.getState();
    if (beat && changes.bpm !== undefined && changes.bpm !== beat.bpm) {
      this.state.setState({ beat: { ...beat, bpm: changes.bpm } });
      // The running metronome sees no change when the player returns to the trainer's start tempo.
      if (changes.bpm === previousBpm) {
        this.startMetronome();
      }
    }
    if ('droneNote' in changes || 'droneHasFifth' in changes) {
      this.retuneDrone();
    }
  }

  startMetronome(): void {
    this.stopClicks?.();
    const getSettings = (): SoundSettings => this.settings.getValue();
    this.state.setState({ beat: createFirstBeat(0, getSettings()) });
    this.stopClicks = runMetronome(this.openOutput(), getSettings, (beat) =>
      this.state.setState({ beat }),
    );
  }

  stopMetronome(): void {
    this.stopClicks?.();
    this.stopClicks = undefined;
    this.state.setState({ beat: null });
    this.releaseAfterDecay();
  }

  startDrone(): void {
    const { droneNote, droneHasFifth } = this.settings.getValue();
    const frequency = getNoteFrequency(droneNote, this.dependencies.getTuning());
    this.startTone(
      'drone',
      droneHasFifth ? [frequency, frequency * PURE_FIFTH_RATIO] : [frequency],
    );
  }

  /** Call when the tuning changes. */
  retuneDrone(): void {
    if (this.state.getState().tone === 'drone') {
      this.startDrone();
    }
  }

  playReferenceTone(note: Note): void {
    this.startTone(note, [getNoteFrequency(note, this.dependencies.getTuning())]);
    this.toneTimeout = setTimeout(() => this.stopTone(), REFERENCE_TONE_MS);
  }

  stopTone(): void {
    this.fadeOutTone?.();
    this.fadeOutTone = undefined;
    this.state.setState({ tone: null });
    this.releaseAfterDecay();
  }

  stopAll(): void {
    this.stopMetronome();
    this.stopTone();
  }

  /** Has an output of its own, which does not pause a recording that the player accompanies. */
  playChime(): void {
    const output = this.dependencies.speaker.openOutput();
    output.playChime(getNoteFrequency(CHIME_NOTE, this.dependencies.getTuning()), CHIME_SECONDS);
    this.audibleChimeCount += 1;
    this.state.setState({ isPitchAudible: true });
    setTimeout(
      () => {
        output.close();
        this.audibleChimeCount -= 1;
        this.releaseAfterDecay();
      },
      CHIME_SECONDS * 1000 + DECAY_MS,
    );
  }

  private startTone(tone: SoundState['tone'], frequencies: number[]): void {
    clearTimeout(this.toneTimeout);
    this.fadeOutTone?.();
    this.fadeOutTone = this.openOutput().startTone(frequencies);
    this.state.setState({ tone, isPitchAudible: true });
  }

  private openOutput(): SoundOutput {
    this.output ??= this.dependencies.speaker.openOutput(() => this.stopAll());
    return this.output;
  }

  private releaseAfterDecay(): void {
    clearTimeout(this.decayTimeout);
    this.decayTimeout = setTimeout(() => {
      const { beat, tone } = this.state.getState();
      this.state.setState({ isPitchAudible: tone !== null || this.audibleChimeCount > 0 });
      if (beat === null && tone === null) {
        this.output?.close();
        this.output = undefined;
      }
    }, DECAY_MS);
  }
}
