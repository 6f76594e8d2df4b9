export function waitMilliseconds(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

/** Lets pending input and rendering run in the middle of a long job. */
export function yieldToEventLoop(): Promise<void> {
  return waitMilliseconds(0);
}
