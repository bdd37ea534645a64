// JT/T 808 position reports (0x0200) and batches of them (0x0704).
import { readTime, u16, u8, writeTime } from './fields';

export interface Position {
  /** Null if the device's clock has not been set. */
  ts: number | null;
  hasFix: boolean;
  /** As sent: without a fix these are zero, stale or mirrored. */
  lat: number;
  lon: number;
  speedKmh: number;
  heading: number;
  ignition: boolean;
  alarmBits: number;
  /** The undecoded list that follows the fixed fields. */
  extras: Buffer;
}

export const overspeedAlarmBit = 1 << 1;

const fixedBytes = 28;
const status = { ignition: 1, fix: 2, south: 4, west: 8 };

export function decodePosition(body: Buffer, utcOffsetMin: number): Position | null {
  if (body.length < fixedBytes) return null;
  const bits = body.readUInt32BE(4);
  return {
    ts: readTime(body, 22, utcOffsetMin),
    hasFix: (bits & status.fix) !== 0,
    lat: body.readUInt32BE(8) / (bits & status.south ? -1e6 : 1e6),
    lon: body.readUInt32BE(12) / (bits & status.west ? -1e6 : 1e6),
    speedKmh: body.readUInt16BE(18) / 10,
    heading: body.readUInt16BE(20),
    ignition: (bits & status.ignition) !== 0,
    alarmBits: body.readUInt32BE(0),
    extras: body.subarray(fixedBytes),
  };
}

/** Coordinates travel without a sign, in millionths of a degree. */
export const toMicrodegrees = (degrees: number) => Math.round(Math.abs(degrees) * 1e6);

export function encodePosition(position: Position, utcOffsetMin: number): Buffer {
  const body = Buffer.allocUnsafe(fixedBytes + position.extras.length).fill(0);
  body.writeUInt32BE(position.alarmBits, 0);
  body[7] =
    (position.ignition ? status.ignition : 0) |
    (position.hasFix ? status.fix : 0) |
    (position.lat < 0 ? status.south : 0) |
    (position.lon < 0 ? status.west : 0);
  body.writeUInt32BE(toMicrodegrees(position.lat), 8);
  body.writeUInt32BE(toMicrodegrees(position.lon), 12);
  body.writeUInt16BE(Math.round(position.speedKmh * 10), 18);
  body.writeUInt16BE(Math.round(position.heading) % 360, 20);
  body.set(writeTime(position.ts, utcOffsetMin), 22);
  body.set(position.extras, fixedBytes);
  return body;
}

/** Goes by the items' own lengths, since devices miscount. A cut last item keeps its position. */
export function decodeBatch(body: Buffer, utcOffsetMin: number): Position[] {
  const positions: Position[] = [];
  for (let at = 3; at + 2 <= body.length;) {
    const end = at + 2 + body.readUInt16BE(at);
    const position = decodePosition(body.subarray(at + 2, end), utcOffsetMin);
    if (position) positions.push(position);
    at = end;
  }
  return positions;
}

export function encodeBatch(positions: Position[], utcOffsetMin: number): Buffer {
  const backlog = 1;
  const items = positions.map((position) => encodePosition(position, utcOffsetMin));
  return Buffer.concat([
    u16(items.length),
    u8(backlog),
    ...items.flatMap((item) => [u16(item.length), item]),
  ]);
}
