// Teltonika AVL records in Codec 8, 8 Extended and 16.

export const codecs = { codec8: 0x08, codec8e: 0x8e, codec16: 0x10 } as const;
export type Codec = (typeof codecs)[keyof typeof codecs];

export interface AvlRecord {
  ts: number;
  /** As sent: with no satellites these are zero or stale. */
  lat: number;
  lon: number;
  heading: number;
  satellites: number;
  speedKmh: number;
  /** The element that caused the record, or 0 for a periodic one. */
  eventId: number;
  /** Elements of up to four bytes, by id. Longer ones are skipped. */
  elements: Map<number, number>;
}

/** Field widths in bytes. */
const layouts = {
  [codecs.codec8]: { id: 1, count: 1, generation: 0, hasVariableGroup: false },
  [codecs.codec8e]: { id: 2, count: 2, generation: 0, hasVariableGroup: true },
  [codecs.codec16]: { id: 2, count: 1, generation: 1, hasVariableGroup: false },
};
export const isRecordCodec = (codec: number): codec is Codec => codec in layouts;

const fixedBytes = 24;
const valueWidths = [1, 2, 4, 8];

/** Reads up to `count` records. One whose elements overrun the bytes is the last. */
export function decodeRecords(codec: Codec, count: number, bytes: Buffer): AvlRecord[] {
  const layout = layouts[codec];
  const records: AvlRecord[] = [];
  let at = 0;
  const take = (width: number) =>
    (at += width) > bytes.length ? 0 : bytes.readUIntBE(at - width, width);

  while (records.length < count && at + fixedBytes <= bytes.length) {
    const record: AvlRecord = {
      ts: bytes.readUInt32BE(at) * 2 ** 32 + bytes.readUInt32BE(at + 4),
      lon: bytes.readInt32BE(at + 9) / 1e7,
      lat: bytes.readInt32BE(at + 13) / 1e7,
      heading: bytes.readUInt16BE(at + 19),
      satellites: bytes[at + 21]!,
      speedKmh: bytes.readUInt16BE(at + 22),
      eventId: 0,
      elements: new Map(),
    };
    records.push(record);
    at += fixedBytes;
    record.eventId = take(layout.id);
    at += layout.generation + layout.count;
    for (const width of valueWidths) {
      for (let left = take(layout.count); left > 0 && at < bytes.length; left--) {
        const id = take(layout.id);
        if (width > 4) at += width;
        else record.elements.set(id, take(width));
      }
    }
    for (let left = layout.hasVariableGroup ? take(2) : 0; left > 0 && at < bytes.length; left--) {
      at += 2;
      const length = take(2);
      at += length;
    }
    // The elements of a record that overran were probably read out of step.
    if (at > bytes.length) record.elements.clear();
  }
  return records;
}

export function encodeRecord(codec: Codec, record: AvlRecord): Buffer {
  const layout = layouts[codec];
  const bytes = Buffer.alloc(fixedBytes + 16 + record.elements.size * 6);
  bytes.writeBigUInt64BE(BigInt(Math.round(record.ts)), 0);
  bytes.writeInt32BE(Math.round(record.lon * 1e7), 9);
  bytes.writeInt32BE(Math.round(record.lat * 1e7), 13);
  bytes.writeUInt16BE(Math.round(record.heading), 19);
  bytes[21] = record.satellites;
  bytes.writeUInt16BE(Math.round(record.speedKmh), 22);

  let at = fixedBytes;
  const put = (value: number, width: number) => (at = bytes.writeUIntBE(value, at, width));
  const widthOf = (value: number) => valueWidths.find((width) => value < 256 ** width);
  put(record.eventId, layout.id);
  at += layout.generation;
  put(record.elements.size, layout.count);
  for (const width of valueWidths) {
    const group = [...record.elements].filter(([, value]) => widthOf(value) === width);
    put(group.length, layout.count);
    for (const [id, value] of group) {
      put(id, layout.id);
      put(value, width);
    }
  }
  if (layout.hasVariableGroup) put(0, 2);
  return bytes.subarray(0, at);
}
