// JT/T 808 messages by which a device introduces itself.
import { readText, u16, u8, withLength, writeText } from './fields';
import type { Frame, Terminal } from './frame';

type Message = Pick<Frame, 'version' | 'body'>;

export const registerResults = { accepted: 0, alreadyRegistered: 3, unknownTerminal: 4 } as const;

/** The body of 0x8100. */
export const encodeRegisterReply = (sequence: number, result: number, code = '') =>
  Buffer.concat([u16(sequence), u8(result), writeText(code)]);

export function decodeRegisterReply(body: Buffer) {
  if (body.length < 3) return null;
  return { sequence: body.readUInt16BE(0), result: body[2]!, code: readText(body.subarray(3)) };
}

export interface Authentication {
  code: string;
  /** Only the 2019 edition tells it. */
  firmware: string;
}

const imeiBytes = 15;
const firmwareBytes = 20;

// A code may be any bytes, which must stay distinct, so it is not read as GBK.
const readCode = (bytes: Buffer) => bytes.toString('latin1').replaceAll('\0', ' ').trim();

/** The body of 0x0102. Some 2019 devices send a bare code, as in 2013, or leave off the tail. */
export function decodeAuthentication({ version, body }: Message): Authentication {
  const codeEnd = 1 + (body[0] ?? 0);
  if (version === null || codeEnd > body.length) return { code: readCode(body), firmware: '' };
  const firmwareAt = codeEnd + imeiBytes;
  return {
    code: readCode(body.subarray(1, codeEnd)),
    firmware: readText(body.subarray(firmwareAt, firmwareAt + firmwareBytes)),
  };
}

export function encodeAuthentication(
  { version, phone }: Terminal,
  { code, firmware }: Authentication,
) {
  if (version === null) return writeText(code);
  return Buffer.concat([
    withLength(writeText(code)),
    writeText(phone.slice(-imeiBytes), imeiBytes),
    writeText(firmware, firmwareBytes),
  ]);
}

/** The firmware version in 0x0107, whose fixed part has two widths under the 2019 header. */
export function decodeFirmware({ version, body }: Message): string | null {
  const capabilityBytes = 2;
  for (const hardwareAt of version === null ? [44] : [77, 83, 44]) {
    const firmwareAt = hardwareAt + 1 + (body[hardwareAt] ?? 0);
    const end = firmwareAt + 1 + (body[firmwareAt] ?? 0);
    if (end + capabilityBytes === body.length) return readText(body.subarray(firmwareAt + 1, end));
  }
  return null;
}
