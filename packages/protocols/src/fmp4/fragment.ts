// One fragment (`moof` and `mdat`): writing samples into it, and reading the same ones back.
import { box, TICKS_PER_MS } from './box';

export interface FragmentSample {
  key: boolean;
  data: Buffer;
  decodeMs: number;
  timeMs: number;
}

const KEY_FLAGS = 0x0200_0000;
const DELTA_FLAGS = 0x0101_0000;
const VERSION_1 = 0x0100_0000;
const BASE_IS_MOOF = 0x02_0000;
/** A data offset, then for each sample its duration, size, flags and presentation offset. */
const RUN_FIELDS = 0x0f01;
const ENTRY_BYTES = 16;

// Where fields fall in what `writeFragment` writes.
const START_TIME_AT = 60;
const SAMPLE_COUNT_AT = 80;
const ENTRIES_AT = 88;
const MDAT_HEADER_BYTES = 8;

const ticks = (ms: number) => Math.round(ms * TICKS_PER_MS);

/** Each sample lasts until the next is decoded, and the last until `endMs`. */
export function writeFragment(sequence: number, samples: FragmentSample[], endMs: number): Buffer {
  const header = box('mfhd', 0, sequence);
  const [first] = samples;
  if (!first) return Buffer.concat([box('moof', header), box('mdat')]);

  const entries = Buffer.allocUnsafe(samples.length * ENTRY_BYTES);
  let size = MDAT_HEADER_BYTES;
  samples.forEach(({ key, data, decodeMs, timeMs }, index) => {
    const duration = ticks(samples[index + 1]?.decodeMs ?? endMs) - ticks(decodeMs);
    let at = entries.writeUInt32BE(duration, index * ENTRY_BYTES);
    at = entries.writeUInt32BE(data.length, at);
    at = entries.writeUInt32BE(key ? KEY_FLAGS : DELTA_FLAGS, at);
    entries.writeInt32BE(ticks(timeMs) - ticks(decodeMs), at);
    size += data.length;
  });
  const start = ticks(first.decodeMs);
  const dataOffset = ENTRIES_AT + entries.length + MDAT_HEADER_BYTES;
  const track = box(
    'traf',
    box('tfhd', BASE_IS_MOOF, 1),
    box('tfdt', VERSION_1, Math.floor(start / 2 ** 32), start),
    box('trun', VERSION_1 | RUN_FIELDS, samples.length, dataOffset, entries),
  );
  const mdat = box('mdat');
  mdat.writeUInt32BE(size);
  return Buffer.concat([box('moof', header, track), mdat, ...samples.map(({ data }) => data)]);
}

/** Reads only what `writeFragment` wrote. */
export function* readFragment(fragment: Buffer): Generator<FragmentSample> {
  if (fragment.length < ENTRIES_AT) return;
  let decodeTicks = Number(fragment.readBigUInt64BE(START_TIME_AT));
  const entriesEnd = ENTRIES_AT + fragment.readUInt32BE(SAMPLE_COUNT_AT) * ENTRY_BYTES;
  let offset = entriesEnd + MDAT_HEADER_BYTES;
  for (let at = ENTRIES_AT; at < entriesEnd; at += ENTRY_BYTES) {
    const data = fragment.subarray(offset, offset + fragment.readUInt32BE(at + 4));
    yield {
      key: fragment.readUInt32BE(at + 8) === KEY_FLAGS,
      data,
      decodeMs: decodeTicks / TICKS_PER_MS,
      timeMs: (decodeTicks + fragment.readInt32BE(at + 12)) / TICKS_PER_MS,
    };
    decodeTicks += fragment.readUInt32BE(at);
    offset += data.length;
  }
}
