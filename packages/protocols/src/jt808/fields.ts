// JT/T 808 field types: integers, GBK text and BCD times.
import iconv from 'iconv-lite';

export const u8 = (...values: number[]) => Buffer.from(values);
export const u16 = (value: number) => u8(value >>> 8, value);
export const u32 = (value: number) => u8(value >>> 24, value >>> 16, value >>> 8, value);

const isAscii = (bytes: Buffer) => bytes.every((byte) => byte < 0x80);

/** Devices pad with zero bytes or spaces, at either end. */
export function readText(bytes: Buffer): string {
  // The GBK tables take several megabytes, so they load only when a text needs them.
  const text = isAscii(bytes) ? bytes.toString('latin1') : iconv.decode(bytes, 'gbk');
  return text.replaceAll('\0', ' ').trim();
}

/** With a `width`, cut or zero-padded to it. */
export function writeText(text: string, width?: number): Buffer {
  const utf8 = Buffer.from(text);
  const bytes = isAscii(utf8) ? utf8 : iconv.encode(text, 'gbk');
  return Buffer.concat([bytes], width);
}

export const withLength = (bytes: Buffer) => Buffer.concat([u8(bytes.length), bytes]);

/** The standard's clock is GMT+8. */
export const standardUtcOffsetMin = 480;

const fromBcd = (byte = 0xff) => ((byte & 0x0f) > 9 || byte > 0x99 ? NaN : byte - 6 * (byte >> 4));
const toBcd = (value: number) => value + 6 * Math.floor(value / 10);

/** Epoch milliseconds of the six BCD bytes at `at`, or null if they name no real moment. */
export function readTime(bytes: Buffer, at: number, utcOffsetMin: number): number | null {
  const year = 2000 + fromBcd(bytes[at]);
  const month = fromBcd(bytes[at + 1]);
  const day = fromBcd(bytes[at + 2]);
  const hour = fromBcd(bytes[at + 3]);
  const minute = fromBcd(bytes[at + 4]);
  const second = fromBcd(bytes[at + 5]);
  if (!(month >= 1 && month <= 12 && day >= 1 && hour < 24 && minute < 60 && second <= 60)) {
    return null;
  }
  const local = Date.UTC(year, month - 1, day, hour, minute, second);
  if (
    Number.isNaN(local) ||
    (day > 28 && Date.UTC(year, month - 1, day) >= Date.UTC(year, month))
  ) {
    return null;
  }
  return local - utcOffsetMin * 60_000;
}

/** Null writes all zeros, which commands read as "no limit". */
export function writeTime(ts: number | null, utcOffsetMin: number): Buffer {
  if (ts === null) return Buffer.alloc(6);
  const local = new Date(ts + utcOffsetMin * 60_000);
  return u8(
    toBcd(local.getUTCFullYear() % 100),
    toBcd(local.getUTCMonth() + 1),
    toBcd(local.getUTCDate()),
    toBcd(local.getUTCHours()),
    toBcd(local.getUTCMinutes()),
    toBcd(local.getUTCSeconds()),
  );
}
