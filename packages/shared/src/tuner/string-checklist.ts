import { type Note, OPEN_STRINGS } from './notes';
import type { TunerReading } from './reading';

const SETTLE_SECONDS = 0.5;

/** Tracks which open strings have held in tune. A string that then holds out of tune is removed. */
export class StringChecklist {
  tunedStrings: readonly Note[] = [];
  private candidate = { note: 0, isInTune: false, seconds: 0 };

  addReading({ targetNote, detectedNote, verdict, fifth }: TunerReading, seconds: number): void {
    // A fifth measures one string against the other, so it counts only once the other is in tune.
    const otherString = fifth?.lowerNote === targetNote ? fifth.upperNote : fifth?.lowerNote;
    if (otherString !== undefined && !this.tunedStrings.includes(otherString)) {
      return;
    }
    const isInTune = verdict === 'inTune';
    if (this.candidate.note !== detectedNote || this.candidate.isInTune !== isInTune) {
      this.candidate = { note: detectedNote, isInTune, seconds: 0 };
    }
    this.candidate.seconds += seconds;

    // A higher note is taken as stopped on the string, and a lower one as a peg that slipped.
    const isOpenString = detectedNote <= targetNote && OPEN_STRINGS.includes(targetNote);
    const hasSettled = this.candidate.seconds >= SETTLE_SECONDS;
    if (isOpenString && hasSettled && isInTune !== this.tunedStrings.includes(targetNote)) {
      this.tunedStrings = isInTune
        ? [...this.tunedStrings, targetNote]
        : this.tunedStrings.filter((note) => note !== targetNote);
    }
  }
}
