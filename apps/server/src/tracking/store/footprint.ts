// Where a trip went, as 32 by 32 bits, so that the database can rule it out without its path.
// The grid repeats over the globe, and its cells are the smallest with which it spans the trip.
import { type Box, boxAround, type Point, pointBetween } from '@fleet/core/tracking';
import type { PathPoint } from '@fleet/core/trips';

const SIDE = 32;
/** At level 0 the grid spans the globe; each level halves it, down to cells of about 40 m. */
const FINEST_LEVEL = 15;

const cellDegrees = (level: number) => 360 / (SIDE << level);
const extentOf = (box: Box) => Math.max(box.north - box.south, box.east - box.west);

function mark(rows: Int32Array, box: Box, level: number) {
  const size = cellDegrees(level);
  const west = Math.floor(box.west / size);
  const south = Math.floor(box.south / size);
  const east = Math.min(Math.floor(box.east / size), west + SIDE);
  const north = Math.min(Math.floor(box.north / size), south + SIDE);
  let columns = 0;
  for (let column = west; column <= east; column++) columns |= 1 << (column & (SIDE - 1));
  for (let row = south; row <= north; row++) {
    rows[row & (SIDE - 1)] = columns | (rows[row & (SIDE - 1)] ?? 0);
  }
}

/** As PostgreSQL reads a bit string. */
const toBits = (rows: Int32Array) => `x${Buffer.from(rows.buffer).toString('hex')}`;

export function footprintOf(path: readonly PathPoint[]) {
  const fitting = Math.floor(Math.log2(360 / extentOf(boxAround(path))));
  const level = Math.max(0, Math.min(FINEST_LEVEL, fitting));
  const rows = new Int32Array(SIDE);
  path.forEach((end, index) => {
    const start = (end.afterGap ? undefined : path[index - 1]) ?? end;
    const pieces = Math.ceil(extentOf(boxAround([start, end])) / cellDegrees(level)) || 1;
    let from: Point = start;
    for (let piece = 1; piece <= pieces; piece++) {
      const to = pointBetween(start, end, piece / pieces);
      mark(rows, boxAround([from, to]), level);
      from = to;
    }
  });
  return { level, cells: toBits(rows) };
}

/** The cells that a box touches, at each level from 0. */
export const cellsTouchedBy = (box: Box) =>
  Array.from({ length: FINEST_LEVEL + 1 }, (_, level) => {
    const rows = new Int32Array(SIDE);
    mark(rows, box, level);
    return toBits(rows);
  });
