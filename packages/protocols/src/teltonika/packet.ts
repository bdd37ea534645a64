// Teltonika's TCP stream: the IMEI handshake, keep-alives, and CRC-checked packets of records.
import crc16 from 'crc/calculators/crc16';
import { decodeRecords, encodeRecord, isRecordCodec, type AvlRecord, type Codec } from './record';

export type Message =
  | { kind: 'handshake'; imei: string }
  /** `count` is what the device expects to hear back, however many records were readable. */
  | { kind: 'records'; count: number; records: AvlRecord[] };

/** Devices send up to 1,280 bytes; this leaves room for 255 well-filled records. */
const maxPacketBytes = 64 * 1024;

const headBytes = 8;
const crcBytes = 4;
const imeiLengths = { min: 8, max: 20 };
/** Text commands and serial data share the envelope, hold no position and get no answer. */
const isTextCodec = (codec: number) => codec >= 0x0c && codec <= 0x0f;

/** Cuts a byte stream into messages. After damage it looks for the next packet's head. */
export class PacketReader {
  /** Damaged packets dropped so far. */
  damaged = 0;
  #rest: Buffer = Buffer.alloc(0);
  #awaitsHandshake = true;

  /** Decodes lazily, so finish with one chunk before passing the next. */
  *read(chunk: Buffer): Generator<Message> {
    const bytes = this.#rest.length ? Buffer.concat([this.#rest, chunk]) : chunk;
    let at = 0;
    while (at < bytes.length) {
      const step = this.#step(bytes, at);
      if (step === 'wait') break;
      const [length, message] = step;
      at += length;
      if (message) yield message;
    }
    this.#rest = Buffer.from(bytes.subarray(at));
  }

  #step(bytes: Buffer, at: number): 'wait' | [length: number, message?: Message] {
    // Every message starts with zero, but for the keep-alive 0xFF, which needs no answer.
    if (bytes[at] !== 0) return [1];
    const available = bytes.length - at;
    if (available < 2) return 'wait';

    const imeiLength = bytes[at + 1]!;
    if (imeiLength !== 0) {
      const plausible = imeiLength >= imeiLengths.min && imeiLength <= imeiLengths.max;
      if (!plausible || !this.#awaitsHandshake) return [1];
      if (available < 2 + imeiLength) return 'wait';
      this.#awaitsHandshake = false;
      const imei = bytes.toString('latin1', at + 2, at + 2 + imeiLength);
      return [2 + imeiLength, { kind: 'handshake', imei }];
    }

    if (available <= headBytes) return 'wait';
    const length = bytes.readUInt32BE(at + 4);
    const codec = bytes[at + headBytes]!;
    const isHead =
      bytes.readUInt32BE(at) === 0 &&
      length >= 3 &&
      length <= maxPacketBytes &&
      (isRecordCodec(codec) || isTextCodec(codec));
    if (!isHead) return [1];
    const total = headBytes + length + crcBytes;
    if (available < total) return 'wait';

    const data = bytes.subarray(at + headBytes, at + headBytes + length);
    if (crc16(data) !== bytes.readUInt16BE(at + total - 2)) {
      this.damaged++;
      // Equal record counts at both ends show that the length is sound. Otherwise the packet was
      // cut short, and the next one starts somewhere inside it.
      return [data[1] === data.at(-1) ? total : headBytes];
    }
    if (!isRecordCodec(codec)) return [total];
    const count = data[1]!;
    return [
      total,
      { kind: 'records', count, records: decodeRecords(codec, count, data.subarray(2, -1)) },
    ];
  }
}

export function encodeHandshake(imei: string): Buffer {
  return Buffer.concat([Buffer.of(0, imei.length), Buffer.from(imei, 'latin1')]);
}

export const encodeHandshakeReply = (accepted: boolean) => Buffer.of(accepted ? 1 : 0);

export const encodeAcknowledgement = (count: number) => Buffer.of(0, 0, 0, count);

/** Wraps a codec byte and what follows it. */
export function encodeEnvelope(data: Buffer): Buffer {
  const packet = Buffer.concat([Buffer.alloc(headBytes), data, Buffer.alloc(crcBytes)]);
  packet.writeUInt32BE(data.length, 4);
  packet.writeUInt16BE(crc16(data), packet.length - 2);
  return packet;
}

export const encodePacket = (codec: Codec, records: AvlRecord[]) =>
  encodeEnvelope(
    Buffer.concat([
      Buffer.of(codec, records.length),
      ...records.map((record) => encodeRecord(codec, record)),
      Buffer.of(records.length),
    ]),
  );
