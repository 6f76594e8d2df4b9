import { TaskQueue } from '../async';
import type { AppLifecycle, SyncAdapters } from '../device';
import { SyncError } from './fault';

export const CHANGE_DELAY_MS = 300;
export const POLL_INTERVAL_MS = 10_000;
export const MIN_BACKOFF_MS = 2000;
export const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 60 * 60_000;

interface SchedulerOptions {
  adapters: SyncAdapters;
  lifecycle: AppLifecycle;
  /** A rejection schedules a retry. */
  runTask(): Promise<void>;
  shouldPoll(): boolean;
}

/** Decides when a network task runs. Runs never overlap, and only `runNow` works before `start`. */
export class Scheduler {
  private readonly queue = new TaskQueue();
  private queuedRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;
  private isRunning = false;
  private needsRerun = false;
  /** `true` until a `Retry-After` delay ends. No automatic trigger shortens it. */
  private isThrottled = false;
  private failureCount = 0;

  constructor(private readonly options: SchedulerOptions) {}

  /** Runs now, on foreground and when connectivity changes. Returns a stop function. */
  start(): () => void {
    const { lifecycle, adapters } = this.options;
    const getConditions = (): string =>
      [lifecycle.isForeground(), adapters.network.isOnline()].join();
    let conditions = getConditions();
    const handleChange = (): void => {
      const previousConditions = conditions;
      conditions = getConditions();
      if (conditions !== previousConditions && lifecycle.isForeground() && !this.isThrottled) {
        this.failureCount = 0;
        this.requestRun(0);
      }
    };
    const unsubscribeFunctions = [lifecycle, adapters.network].map((source) =>
      source.subscribe(handleChange),
    );
    this.isStarted = true;
    void this.runNow();
    return () => {
      this.isStarted = false;
      clearTimeout(this.timer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Runs after `delayMs`, or after the run in progress. Does nothing while a retry is due. */
  requestRun(delayMs: number): void {
    this.needsRerun = this.isRunning;
    if (!this.isStarted || this.isRunning || this.failureCount > 0) {
      return;
    }
    if (delayMs === 0) {
      // Android does not fire timers in the background.
      void this.runNow();
    } else {
      this.setTimer(delayMs, () => void this.runNow());
    }
  }

  /** Resolves after a run that started no earlier than this call. Never rejects. */
  runNow(): Promise<void> {
    this.queuedRun ??= this.queue.enqueue(() => this.executeRun());
    return this.queuedRun;
  }

  private async executeRun(): Promise<void> {
    clearTimeout(this.timer);
    this.queuedRun = null;
    this.isRunning = true;
    this.needsRerun = false;
    this.isThrottled = false;
    try {
      await this.options.runTask();
      this.failureCount = 0;
      if (this.needsRerun) {
        this.setTimer(CHANGE_DELAY_MS, () => void this.runNow());
      } else if (this.options.shouldPoll()) {
        this.scheduleForegroundRun(POLL_INTERVAL_MS);
      }
    } catch (error) {
      this.scheduleRetry(error instanceof SyncError ? error.details.retryAfterMs : undefined);
    } finally {
      this.isRunning = false;
    }
  }

  /** Waits for `retryAfterMs`, plus 50 to 100% of an exponential backoff. */
  private scheduleRetry(retryAfterMs = 0): void {
    const backoffMs = Math.min(MIN_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    const [randomByte = 0] = this.options.adapters.cryptography.getRandomBytes(1);
    const jitteredMs = Math.round((backoffMs * (1 + randomByte / 255)) / 2);
    this.failureCount += 1;
    this.isThrottled = retryAfterMs > 0;
    this.scheduleForegroundRun(Math.min(retryAfterMs, MAX_RETRY_AFTER_MS) + jitteredMs);
  }

  private scheduleForegroundRun(delayMs: number): void {
    this.setTimer(delayMs, () => {
      this.isThrottled = false;
      if (this.options.lifecycle.isForeground()) {
        void this.runNow();
      }
    });
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    if (this.isStarted) {
      this.timer = setTimeout(callback, delayMs);
    }
  }
}
