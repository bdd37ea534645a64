// Keeps a copy of the fleet's latest positions up to date from the compact feed.
import { toIso } from '../common';
import type { Feed, LatestPosition } from './positions';
import { vehicleState } from './state';

/** Plain JSON, so that it can be cached. */
export interface FleetPositions {
  /** Pass it as `since` in the next poll. */
  cursor: string;
  serverTime: number;
  /** A position that did not change keeps its identity, and with it the `state` it came with. */
  byKey: Record<string, LatestPosition>;
}

export function applyFeed(previous: FleetPositions | undefined, feed: Feed): FleetPositions {
  const byKey = feed.whole ? {} : { ...previous?.byKey };
  for (const key of feed.removed) delete byKey[key];
  feed.key.forEach((key, row) => {
    const vehicleId = feed.ids[key] ?? byKey[key]?.vehicleId;
    if (vehicleId === undefined) return;
    const reportedAt = feed.serverTime - (feed.reportAge[row] ?? 0);
    const before = (time: number, age?: number | null) => (age == null ? null : toIso(time - age));
    const ignition = feed.ignition[row];
    const position = {
      vehicleId,
      ts: before(reportedAt, feed.fixAge[row]),
      lat: feed.lat[row] ?? null,
      lon: feed.lon[row] ?? null,
      speedKmh: feed.speedKmh[row] ?? null,
      heading: feed.heading[row] ?? null,
      ignition: ignition == null ? null : ignition === 1,
      lastReportAt: before(feed.serverTime, feed.reportAge[row]),
      parkedSince: before(reportedAt, feed.parkedAge[row]),
    };
    byKey[key] = { ...position, state: vehicleState(position, feed.serverTime) };
  });
  return { cursor: feed.cursor, serverTime: feed.serverTime, byKey };
}
