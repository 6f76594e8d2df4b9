/** Runs asynchronous tasks one at a time, in order. A rejected task does not block the next. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }
}
