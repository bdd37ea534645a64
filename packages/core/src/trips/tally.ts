// Distance and time, added up per period: a stretch with one day and one driver.
export interface Period {
  from: number;
  to: number;
  day: string;
  driverId: string | null;
}

export type PeriodAt = (ts: number) => Period;

export interface Tally {
  /** The period's start. */
  from: number;
  day: string;
  driverId: string | null;
  meters: number;
  /** The same distance by the device's own speed, while a trip has yet to choose between them. */
  metersBySpeed: number;
  drivingMs: number;
  engineMs: number;
  maxSpeedKmh: number;
  trips: number;
}

/** The list's tally for a period, added in time order if it has none. */
export function tallyFor(tallies: Tally[], period: Pick<Period, 'from' | 'day' | 'driverId'>) {
  let index = tallies.length;
  for (let tally; (tally = tallies[index - 1]) && tally.from >= period.from; index--) {
    if (tally.from === period.from) return tally;
  }
  const { from, day, driverId } = period;
  const tally: Tally = {
    from,
    day,
    driverId,
    meters: 0,
    metersBySpeed: 0,
    drivingMs: 0,
    engineMs: 0,
    maxSpeedKmh: 0,
    trips: 0,
  };
  tallies.splice(index, 0, tally);
  return tally;
}

/** Calls `add` for each period that a span touches, with the share of the span that lies in it. */
export function spread(
  tallies: Tally[],
  periodAt: PeriodAt,
  from: number,
  to: number,
  add: (tally: Tally, share: number) => void,
) {
  let at = from;
  do {
    const period = periodAt(at);
    const end = Math.min(period.to, to);
    add(tallyFor(tallies, period), to > from ? (end - at) / (to - from) : 1);
    at = end;
  } while (at < to);
}

export function addTallies(into: Tally[], tallies: readonly Tally[]) {
  for (const tally of tallies) {
    const sum = tallyFor(into, tally);
    sum.meters += tally.meters;
    sum.metersBySpeed += tally.metersBySpeed;
    sum.drivingMs += tally.drivingMs;
    sum.engineMs += tally.engineMs;
    sum.maxSpeedKmh = Math.max(sum.maxSpeedKmh, tally.maxSpeedKmh);
    sum.trips += tally.trips;
  }
}

export const sumOf = (tallies: readonly Tally[], field: 'meters' | 'metersBySpeed' | 'drivingMs') =>
  tallies.reduce((sum, tally) => sum + tally[field], 0);
