import type { Clock } from '../../src/device';

export class FakeClock implements Clock {
  private time: number;

  constructor(
    timestamp: string,
    public timeZone = 'Europe/Berlin',
  ) {
    this.time = Date.parse(timestamp);
  }

  getTime() {
    return this.time;
  }

  getTimeZone() {
    return this.timeZone;
  }

  setTime(timestamp: string) {
    this.time = Date.parse(timestamp);
  }

  advanceSeconds(seconds: number) {
    this.time += seconds * 1000;
  }
}
