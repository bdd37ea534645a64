// Packs reports into bytes and back, without loss: a column per field, each as small differences.
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import type { PositionReport } from '@fleet/core/devices';

/** A class, since V8 keeps reshaping object literals whose numbers are only sometimes whole. */
export class StoredReport implements PositionReport {
  constructor(
    readonly ts: number,
    readonly lat: number | null,
    readonly lon: number | null,
    readonly speedKmh: number | null,
    readonly heading: number | null,
    readonly ignition: boolean | null,
    /** The device's key. */
    readonly device: number,
  ) {}
}

/** Steps per degree, and per km/h or degree of heading. Reports are rounded to these on arrival. */
export const COORDINATE_STEPS = 1e7;
export const MOTION_STEPS = 100;

const PLAIN = 0;
const DEFLATED = 1;
const DEFLATE_FROM = 32;

const FIX = 1;
const SPEED = 2;
const HEADING = 4;
const IGNITION = 8;
const IGNITION_ON = 16;
const FLAG_VALUES = 32;
/** Device and flags, time, latitude, longitude, speed, heading. */
const COLUMNS = 6;
/** The coordinates change at a steady rate, so they store the change of the change. */
const isSmooth = (column: number) => column === 2 || column === 3;
const LONGEST_NUMBER = 8;

const flagsOf = (report: StoredReport) =>
  (report.lat === null ? 0 : FIX) +
  (report.speedKmh === null ? 0 : SPEED) +
  (report.heading === null ? 0 : HEADING) +
  (report.ignition === null ? 0 : IGNITION) +
  (report.ignition ? IGNITION_ON : 0);

/** Time first, and then an order in which only true repeats tie. */
export const compareReports = (a: StoredReport, b: StoredReport) =>
  a.ts - b.ts ||
  // Within one second, a switch to off is taken to come last.
  Number(a.ignition === false) - Number(b.ignition === false) ||
  flagsOf(a) - flagsOf(b) ||
  (a.lat ?? 0) - (b.lat ?? 0) ||
  (a.lon ?? 0) - (b.lon ?? 0) ||
  (a.speedKmh ?? 0) - (b.speedKmh ?? 0) ||
  (a.heading ?? 0) - (b.heading ?? 0);

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** Numbers go seven bits to a byte. Times need more than 32 bits, hence no bit shifts. */
class Bytes {
  at = 0;
  constructor(readonly buffer: Buffer) {}

  write(signed: number) {
    let rest = signed < 0 ? -2 * signed - 1 : 2 * signed;
    for (; rest >= 128; rest = Math.floor(rest / 128)) this.buffer[this.at++] = (rest & 127) | 128;
    this.buffer[this.at++] = rest;
  }

  read(): number {
    let value = 0;
    for (let weight = 1; ; weight *= 128) {
      const byte = this.buffer[this.at++];
      if (byte === undefined) throw new Error('A block of positions is cut short');
      value += (byte & 127) * weight;
      if (byte < 128) return value & 1 ? -(value + 1) / 2 : value / 2;
    }
  }

  /** A length, or a count of reports: they all differ, so each takes at least a byte. */
  readSize(): number {
    const size = this.read();
    if (size >= 1 && size <= this.buffer.length) return size;
    throw new Error('A block of positions is damaged');
  }

  writeColumn(cells: Float64Array, column: number, count: number) {
    const end = count * COLUMNS;
    const first = cells[column]!;
    this.write(first);
    if (count < 2) return;
    let unit = 0;
    for (let at = column + COLUMNS; at < end && unit !== 1; at += COLUMNS) {
      unit = gcd(Math.abs(cells[at]! - first), unit);
    }
    this.write(unit);
    for (let at = column + COLUMNS, expected = 0; unit > 0 && at < end; at += COLUMNS) {
      const change = (cells[at]! - cells[at - COLUMNS]!) / unit;
      this.write(change - expected);
      if (isSmooth(column)) expected = change;
    }
  }

  readColumn(cells: Float64Array, column: number, count: number) {
    let value = (cells[column] = this.read());
    const unit = count < 2 ? 0 : this.read();
    for (let at = column + COLUMNS, change = 0; at < count * COLUMNS; at += COLUMNS) {
      if (unit > 0) change = this.read() + (isSmooth(column) ? change : 0);
      cells[at] = value += change * unit;
    }
  }
}

// Most blocks hold a single report, and would cost more to make room for than to pack.
const smallTable = new Float64Array(256 * COLUMNS);
/** Room for a block's numbers, a row for each report. It is good until the next call. */
const tableFor = (count: number) =>
  count * COLUMNS <= smallTable.length ? smallTable : new Float64Array(count * COLUMNS);

export function packReports(reports: readonly StoredReport[]): Buffer {
  const cells = tableFor(reports.length);
  let at = 0;
  function put(value: number | null, steps: number) {
    // A missing value repeats the one before, which costs next to nothing.
    cells[at] =
      value !== null ? Math.round(value * steps) : at < COLUMNS ? 0 : cells[at - COLUMNS]!;
    at++;
  }
  for (const report of reports) {
    put(report.device * FLAG_VALUES + flagsOf(report), 1);
    put(report.ts, 1);
    put(report.lat, COORDINATE_STEPS);
    put(report.lon, COORDINATE_STEPS);
    put(report.speedKmh, MOTION_STEPS);
    put(report.heading, MOTION_STEPS);
  }
  const bytes = new Bytes(Buffer.allocUnsafe((reports.length + 2) * COLUMNS * LONGEST_NUMBER));
  bytes.buffer[bytes.at++] = PLAIN;
  bytes.write(reports.length);
  for (let column = 0; column < COLUMNS; column++) bytes.writeColumn(cells, column, reports.length);
  return bytes.buffer.subarray(0, bytes.at);
}

/** For blocks that are kept. */
export function packTightly(reports: readonly StoredReport[]): Buffer {
  const plain = packReports(reports);
  if (reports.length < DEFLATE_FROM) return plain;
  const deflated = deflateRawSync(plain.subarray(1));
  const header = new Bytes(Buffer.alloc(1 + LONGEST_NUMBER));
  header.buffer[header.at++] = DEFLATED;
  header.write(deflated.length);
  return Buffer.concat([header.buffer.subarray(0, header.at), deflated]);
}

function readBlock(bytes: Bytes, into: StoredReport[]) {
  const count = bytes.readSize();
  const cells = tableFor(count);
  for (let column = 0; column < COLUMNS; column++) bytes.readColumn(cells, column, count);
  for (let at = 0; at < count * COLUMNS; at += COLUMNS) {
    const mark = cells[at]!;
    into.push(
      new StoredReport(
        cells[at + 1]!,
        mark & FIX ? cells[at + 2]! / COORDINATE_STEPS : null,
        mark & FIX ? cells[at + 3]! / COORDINATE_STEPS : null,
        mark & SPEED ? cells[at + 4]! / MOTION_STEPS : null,
        mark & HEADING ? cells[at + 5]! / MOTION_STEPS : null,
        mark & IGNITION ? (mark & IGNITION_ON) > 0 : null,
        Math.floor(mark / FLAG_VALUES),
      ),
    );
  }
}

/** Reads any number of blocks laid end to end. */
export function unpackReports(data: Buffer): StoredReport[] {
  const reports: StoredReport[] = [];
  const bytes = new Bytes(data);
  while (bytes.at < data.length) {
    if (data[bytes.at++] === PLAIN) {
      readBlock(bytes, reports);
    } else {
      const length = bytes.readSize();
      const deflated = data.subarray(bytes.at, (bytes.at += length));
      readBlock(new Bytes(inflateRawSync(deflated)), reports);
    }
  }
  return reports;
}
