export interface Clock {
  /** Milliseconds since the Unix epoch. Not monotonic: the user can set it back. */
  getTime(): number;
  /** The current IANA time zone. It can change while the app runs. */
  getTimeZone(): string;
}
