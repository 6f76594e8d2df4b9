import type { StoreApi } from 'zustand/vanilla';

import { toTimestamp, toWallTime } from '../dates';
import { MAX_NOTES_LENGTH } from '../records';
import { type Repository, type SaveResult, saveSessions } from '../repository';
import { type DocumentDependencies, DocumentStore } from '../storage';
import { type ActiveTimer, activeTimerSchema, hasReachedLimit, pauseTimer } from './active-timer';
import { resumePractice } from './resume';
import { createReviewedSession, type StretchReview } from './review';
import {
  finishTimer,
  listStretches,
  type PracticeTarget,
  type StretchStart,
  switchTarget,
} from './stretches';

type Drafts = Pick<ActiveTimer, 'notesDraft' | 'minutesDraft' | 'tempoDraft'>;

export type TimerEdits = Partial<PracticeTarget & Drafts>;

/** Leaves room to shorten overlong notes, but keeps the value below Android's 2 MB read limit. */
const MAX_DRAFT_LENGTH = 10 * MAX_NOTES_LENGTH;

function truncateDraft(text: string): string {
  return Array.from(text).slice(0, MAX_DRAFT_LENGTH).join('');
}

function applyEdits<Target extends Drafts>(target: Target, edits: TimerEdits): Target {
  const edited = { ...target, ...edits };
  return {
    ...edited,
    notesDraft: truncateDraft(edited.notesDraft),
    tempoDraft: truncateDraft(edited.tempoDraft),
    minutesDraft: edited.minutesDraft === null ? null : truncateDraft(edited.minutesDraft),
  };
}

/** The device's one timer. Every transition is stored, so it survives the app being killed. */
export class PracticeTimer {
  readonly state: StoreApi<{ value: ActiveTimer | null }>;
  private readonly document: DocumentStore<ActiveTimer | null>;

  constructor(
    private readonly repository: Repository,
    dependencies: DocumentDependencies,
  ) {
    this.document = new DocumentStore(
      { key: 'timer', schema: activeTimerSchema.nullable(), defaultValue: null },
      dependencies,
    );
    this.state = this.document.state;
  }

  /** Call after the repository has loaded. */
  async load(): Promise<void> {
    await this.document.load();
    const timer = this.document.getValue();
    if (!timer) {
      return;
    }
    const { partialHistoryStart } = this.repository.getData();
    if (partialHistoryStart !== null && timer.localDate < partialHistoryStart) {
      await this.repository.waitForHistory();
    }
    if (this.repository.findRecord('session', timer.sessionId)) {
      await this.clearSavedTimer(timer.sessionId);
    }
  }

  /** Does nothing if a timer exists: a running or unreviewed timer is never replaced. */
  start(areaId: string, notesDraft = '', pieceId: string | null = null): Promise<void> {
    const stretchStart = this.createStretchStart();
    return this.document.update(
      (timer) =>
        timer ?? {
          ...stretchStart,
          areaId,
          pieceId,
          tempoDraft: '',
          switchedAt: null,
          earlierStretches: [],
          pausedAt: null,
          accumulatedPauseSeconds: 0,
          notesDraft: truncateDraft(notesDraft),
          state: 'running',
          minutesDraft: null,
        },
    );
  }

  pause(): Promise<void> {
    return this.applyTransition(pauseTimer);
  }

  resume(): Promise<void> {
    const stretchStart = this.createStretchStart();
    return this.applyTransition((timer) => resumePractice(timer, stretchStart));
  }

  finish(): Promise<void> {
    return this.applyTransition(finishTimer);
  }

  finishIfAtLimit(): Promise<void> {
    return this.applyTransition((timer, now) =>
      hasReachedLimit(timer, now) ? finishTimer(timer, now) : timer,
    );
  }

  /** Moves to another area or piece without stopping. The time so far stays with the old one. */
  switchTo(changes: Partial<PracticeTarget>): Promise<void> {
    const stretchStart = this.createStretchStart();
    return this.applyTransition((timer) => switchTarget(timer, changes, stretchStart));
  }

  /** Edits the stretch that `sessionId` names, or else the current one. */
  edit(edits: TimerEdits, sessionId?: string): Promise<void> {
    return this.applyTransition((timer) => {
      if (sessionId === undefined || sessionId === timer.sessionId) {
        return applyEdits(timer, edits);
      }
      const earlierStretches = timer.earlierStretches.map((stretch) =>
        stretch.sessionId === sessionId ? applyEdits(stretch, edits) : stretch,
      );
      return { ...timer, earlierStretches };
    });
  }

  discard(): Promise<void> {
    return this.document.update(() => null);
  }

  /** `reviews` has one entry per stretch, in order. */
  async save(reviews: readonly StretchReview[]): Promise<SaveResult> {
    const timer = this.document.getValue();
    if (!timer) {
      return { milestone: undefined };
    }
    const sessions = listStretches(timer, this.repository.clock.getTime()).map((stretch, index) => {
      const review = reviews[index];
      if (!review) {
        throw new Error(`reviews has no entry for the stretch at index ${index}`);
      }
      return createReviewedSession(stretch, review);
    });
    const result = await saveSessions(this.repository, sessions);
    await this.clearSavedTimer(timer.sessionId);
    return result;
  }

  private createStretchStart(): StretchStart {
    const { clock, random } = this.repository;
    const now = clock.getTime();
    return {
      sessionId: random.createUuid(),
      startedAt: toTimestamp(now),
      localDate: toWallTime(now, clock.getTimeZone()).date,
    };
  }

  /** The session is stored, so a failed write is harmless: the next `load` clears it again. */
  private clearSavedTimer(sessionId: string): Promise<void> {
    return this.document
      .update((timer) => (timer?.sessionId === sessionId ? null : timer))
      .catch(() => this.state.setState({ value: null }));
  }

  private applyTransition(
    transition: (timer: ActiveTimer, now: number) => ActiveTimer,
  ): Promise<void> {
    const now = this.repository.clock.getTime();
    return this.document.update((timer) => timer && transition(timer, now));
  }
}
