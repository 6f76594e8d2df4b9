/** Releases resources that are acquired across `await`s, even one that arrives after `close`. */
export class CleanupScope {
  isClosed = false;
  private readonly cleanups: (() => void)[] = [];

  addCleanup(cleanup: () => void): void {
    if (this.isClosed) {
      cleanup();
    } else {
      this.cleanups.unshift(cleanup);
    }
  }

  close(): void {
    this.isClosed = true;
    this.cleanups.splice(0).forEach((cleanup) => cleanup());
  }
}
