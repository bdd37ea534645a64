// The one source of the time of day, so that tests can move it.
import { dayOf, toIso } from '@fleet/core/common';

export function createClock(now: () => number = Date.now) {
  return {
    now,
    iso: (offsetMs = 0) => toIso(now() + offsetMs),
    today: (timeZone: string) => dayOf(now(), timeZone),
  };
}
export type Clock = ReturnType<typeof createClock>;
