// What a logbook says so far: the segments still open, and the totals that count until more comes.
import { CLEARLY_DRIVING_KMH } from './ignition';
import { endDriveInSilence, endIdling, type Logbook, SILENCE_MS, stopSegments } from './logbook';
import type { Segment } from './segments';
import type { Tally } from './tally';

/** `lasts`: it is still going on, and `to` is only as far as it is known. */
export type OpenSegment = Segment & { lasts: boolean };

/** The logbook as it would stand if the device never reported again. */
function silenced(book: Logbook) {
  const copyOf = (tallies: Tally[]) => tallies.map((tally) => ({ ...tally }));
  const copy: Logbook = {
    ...book,
    stop: book.stop && { ...book.stop },
    drive: book.drive && { ...book.drive, untilHalt: copyOf(book.drive.untilHalt) },
    tallies: copyOf(book.tallies),
  };
  const closed: Segment[] = [];
  endDriveInSilence(copy, copy.follower, closed);
  endIdling(copy, copy.ts, closed);
  return { copy, closed };
}

export const talliesSoFar = (book: Logbook) => silenced(book).copy.tallies;

/** Its fixes ended at speed, with no sign that it then parked. */
const isLost = ({ follower, ignition, stop }: Logbook) =>
  follower.speedKmh > CLEARLY_DRIVING_KMH && ignition !== false && stop?.start.ts === follower.ts;

export function openSegments(book: Logbook, now: number): OpenSegment[] {
  const { copy, closed } = silenced(book);
  const heard = now - book.ts <= SILENCE_MS;
  const seen = now - book.follower.ts <= SILENCE_MS;
  const onTrip = closed.some((segment) => segment.kind === 'trip');
  const underWay = seen && onTrip;
  const lost = !seen && (onTrip || book.ts > book.follower.ts) && isLost(copy);
  const lasts = { trip: underWay, idle: heard, stop: false, gap: false };
  const last = copy.stop && !underWay ? stopSegments(copy.stop, Math.max(now, book.ts + 1)) : [];
  return [
    ...closed.map((segment) => ({ ...segment, lasts: lasts[segment.kind] })),
    ...last.map((segment) => ({
      ...segment,
      kind: lost ? 'gap' : segment.kind,
      lasts: segment.kind === 'stop',
    })),
  ];
}

/** Removes and returns the tallies that no later report can change. */
export function takeFinishedTallies(book: Logbook): Tally[] {
  const horizon = Math.min(book.ts - SILENCE_MS, book.drive?.start.ts ?? Infinity);
  const firstOpen = book.tallies.findLastIndex((tally) => tally.from <= horizon);
  return book.tallies.splice(0, Math.max(0, firstOpen));
}
