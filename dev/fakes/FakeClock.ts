import type { Clock } from '@/services/clock';

/** Runs at the real rate from the instant that it was last set to. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(instant: Date) {
    this.setTime(instant);
  }

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setTime(instant: Date): void {
    this.offsetMs = instant.getTime() - Date.now();
  }
}
