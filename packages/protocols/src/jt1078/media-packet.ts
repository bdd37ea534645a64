// The layout of one media packet (JT/T 1078-2016, table 19).
export const PACKET_MARKER = Buffer.from('01cd', 'latin1');

/** The 2016 standard has 6 bytes of SIM number. Some 2019 devices send 10, and no flag says so. */
export const simWidths = [6, 10] as const;
export type SimWidth = (typeof simWidths)[number];

export const dataTypes = { keyFrame: 0, pFrame: 1, bFrame: 2, audio: 3, passThrough: 4 } as const;
export const partFlags = { whole: 0, first: 1, last: 2, middle: 3 } as const;
export const videoPayloadCodes = { avc: 98, hevc: 99 } as const;

export const SIM_OFFSET = 8;

export interface MediaSource {
  /** The device's JT/T 808 phone field in hex, with its leading zeros. */
  sim: string;
  channel: number;
}

export interface MediaPacket extends MediaSource {
  payloadCode: number;
  dataType: number;
  part: number;
  /** Zero on pass-through data, which has no timestamp. */
  timeMs: number;
  payload: Buffer;
}

/** The bytes are not media packets. Nothing marks a way back in, so the connection must close. */
export class MediaFramingError extends Error {}

export function headerSize(simWidth: SimWidth, dataType: number): number {
  const timing = dataType === dataTypes.passThrough ? 0 : dataType === dataTypes.audio ? 8 : 12;
  return SIM_OFFSET + simWidth + 2 + timing + 2;
}

export const readSource = (bytes: Buffer, simWidth: SimWidth): MediaSource => ({
  sim: bytes.toString('hex', SIM_OFFSET, SIM_OFFSET + simWidth),
  channel: bytes.readUInt8(SIM_OFFSET + simWidth),
});

/** A connection's first bytes must be this many before `possibleSources` can read them. */
export const SOURCE_BYTES = SIM_OFFSET + 10 + 2;

/** Who may be sending, once per SIM width that fits. Keep the one that a request matches. */
export function possibleSources(firstBytes: Buffer): (MediaSource & { simWidth: SimWidth })[] {
  if (!firstBytes.subarray(0, PACKET_MARKER.length).equals(PACKET_MARKER)) return [];
  return simWidths
    .filter((width) => firstBytes.readUInt8(SIM_OFFSET + width + 1) >> 4 <= dataTypes.passThrough)
    .map((simWidth) => ({ ...readSource(firstBytes, simWidth), simWidth }));
}
