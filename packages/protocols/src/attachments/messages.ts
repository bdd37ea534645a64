// Bodies of the attachment messages 0x1210, 0x1211, 0x1212 and 0x9212, and the names of files.
import { maxBodyBytes, readText, u32, u8, withLength, writeText } from '../jt808';

export const attachmentMessageIds = {
  fileList: 0x1210,
  fileStart: 0x1211,
  fileEnd: 0x1212,
  fileEndReply: 0x9212,
} as const;

export const attachmentTypes = { image: 0, audio: 1, video: 2, text: 3, other: 4 } as const;

export interface ListedFile {
  name: string;
  size: number;
}

export interface FileList {
  /** The alarm number that the server chose in 0x9208. */
  ticket: string;
  resumed: boolean;
  files: ListedFile[];
}

export interface FileNotice extends ListedFile {
  type: number;
}

export interface Gap {
  offset: number;
  length: number;
}

const ticketBytes = 32;
/** Where the alarm number starts: Jiangsu, Guangdong, Sichuan 2019. */
const ticketOffsets = [23, 70, 69];

// Latin-1 keeps any bytes intact, so a reply names the file exactly as the device did.
const encodeName = (name: string) => withLength(Buffer.from(name, 'latin1'));

function readName(body: Buffer, at: number, bytesAfter: number) {
  const end = at + 1 + (body[at] ?? Infinity);
  if (end + bytesAfter > body.length) return null;
  return { name: body.toString('latin1', at + 1, end).replace(/\0+$/, ''), end };
}

function fileListAt(body: Buffer, ticketAt: number): FileList | null {
  const flagAt = ticketAt + ticketBytes;
  if (body.length < flagAt + 2 || body[flagAt]! > 1) return null;
  const files: ListedFile[] = [];
  let at = flagAt + 2;
  for (let left = body[flagAt + 1]!; left > 0; left--) {
    const named = readName(body, at, 4);
    if (!named) return null;
    files.push({ name: named.name, size: body.readUInt32BE(named.end) });
    at = named.end + 4;
  }
  if (at !== body.length) return null;
  return { ticket: readText(body.subarray(ticketAt, flagAt)), resumed: body[flagAt] === 1, files };
}

/** No field names the regional layout, so the one whose list ends with the body is taken. */
export const decodeFileList = (body: Buffer) =>
  ticketOffsets.map((at) => fileListAt(body, at)).find((list) => list !== null) ?? null;

/** The layout follows from the alarm identification, which starts with the terminal id. */
export function encodeFileList(identification: Buffer, { ticket, resumed, files }: FileList) {
  return Buffer.concat([
    identification.subarray(0, identification.length === 16 ? 7 : 30),
    identification,
    writeText(ticket, ticketBytes),
    u8(Number(resumed), files.length),
    ...files.flatMap(({ name, size }) => [encodeName(name), u32(size)]),
  ]);
}

/** The body of 0x1211 or 0x1212. */
export function decodeFileNotice(body: Buffer): FileNotice | null {
  const named = readName(body, 0, 5);
  return (
    named && { name: named.name, type: body[named.end]!, size: body.readUInt32BE(named.end + 1) }
  );
}

export const encodeFileNotice = ({ name, type, size }: FileNotice) =>
  Buffer.concat([encodeName(name), u8(type), u32(size)]);

/** Gaps that do not fit one frame are left for the next round. */
export function encodeFileEndReply({ name, type }: FileNotice, gaps: Gap[]): Buffer {
  const asked = gaps.slice(0, Math.floor((maxBodyBytes - name.length - 4) / 8));
  return Buffer.concat([
    encodeName(name),
    u8(type, Number(asked.length > 0), asked.length),
    ...asked.flatMap(({ offset, length }) => [u32(offset), u32(length)]),
  ]);
}

/** The gaps that a 0x9212 asks for; none when the file is complete. */
export function decodeFileEndReply(body: Buffer): Gap[] | null {
  const named = readName(body, 0, 3);
  if (!named) return null;
  const gapsAt = named.end + 3;
  const length = body[gapsAt - 1]!;
  if (gapsAt + length * 8 > body.length) return null;
  return Array.from({ length }, (_, index) => ({
    offset: body.readUInt32BE(gapsAt + index * 8),
    length: body.readUInt32BE(gapsAt + index * 8 + 4),
  }));
}

/** The numbers that file names give the safety cameras, beside ordinary channels. */
export const safetyChannels = { road: 64, dms: 65 } as const;

/** Reads `<type>_<channel>_<alarm>_<index>_<alarm number>.<extension>`. */
export function parseFileName(name: string) {
  const [, type, channel] = /^(\d{1,2})_(\d{1,3})_/.exec(name) ?? [];
  return type && channel ? { type: Number(type), channel: Number(channel) } : null;
}
