import type { StoreApi } from 'zustand/vanilla';

import { toTimestamp, toWallTime } from '../dates';
import { MAX_NOTES_LENGTH } from '../records';
import { type Repository, type SaveResult, saveSessions } from '../repository';
import { type DocumentDependencies, DocumentStore } from '../storage';
import {
  type ActiveTimer,
  activeTimerSchema,
  finishTimer,
  hasReachedLimit,
  pauseTimer,
  resumeTimer,
} from './active-timer';
import { createReviewedSession, type Review } from './review';

type TimerEdits = Partial<Pick<ActiveTimer, 'areaId' | 'notesDraft' | 'minutesDraft'>>;

/** Leaves room to shorten overlong notes, but keeps the value below Android's 2 MB read limit. */
const MAX_DRAFT_LENGTH = 10 * MAX_NOTES_LENGTH;

function truncateDraft(text: string): string {
  return Array.from(text).slice(0, MAX_DRAFT_LENGTH).join('');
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
  start(areaId: string, notesDraft = ''): Promise<void> {
    const { clock, random } = this.repository;
    const now = clock.getTime();
    return this.document.update(
      (timer) =>
        timer ?? {
          sessionId: random.createUuid(),
          areaId,
          startedAt: toTimestamp(now),
          localDate: toWallTime(now, clock.getTimeZone()).date,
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
    return this.applyTransition(resumeTimer);
  }

  finish(): Promise<void> {
    return this.applyTransition(finishTimer);
  }

  finishIfAtLimit(): Promise<void> {
    return this.applyTransition((timer, now) =>
      hasReachedLimit(timer, now) ? finishTimer(timer, now) : timer,
    );
  }

  edit(edits: TimerEdits): Promise<void> {
    return this.applyTransition((timer) => {
      const { notesDraft, minutesDraft, ...fields } = { ...timer, ...edits };
      return {
        ...fields,
        notesDraft: truncateDraft(notesDraft),
        minutesDraft: minutesDraft === null ? null : truncateDraft(minutesDraft),
      };
    });
  }

  discard(): Promise<void> {
    return this.document.update(() => null);
  }

  async save(review: Review): Promise<SaveResult> {
    const timer = this.document.getValue();
    if (!timer) {
      return { milestone: undefined };
    }
    const session = createReviewedSession(timer, review, this.repository.clock.getTime());
    const result = await saveSessions(this.repository, [session]);
    await this.clearSavedTimer(session.id);
    return result;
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
