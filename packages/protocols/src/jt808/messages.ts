// JT/T 808 message ids, and the general reply that answers most of them.
import type { Frame } from './frame';

export const messageIds = {
  deviceReply: 0x0001,
  heartbeat: 0x0002,
  timeRequest: 0x0004,
  register: 0x0100,
  authenticate: 0x0102,
  parameters: 0x0104,
  attributes: 0x0107,
  position: 0x0200,
  positionAnswer: 0x0201,
  batch: 0x0704,
  mediaUpload: 0x0801,
  videoAttributes: 0x1003,
  recordingList: 0x1205,
  serverReply: 0x8001,
  timeReply: 0x8004,
  registerReply: 0x8100,
  attributesRequest: 0x8107,
  text: 0x8300,
  mediaReply: 0x8800,
  liveStart: 0x9101,
  liveControl: 0x9102,
  playbackStart: 0x9201,
  attachmentRequest: 0x9208,
} as const;

/** Some makers report positions in these, each in a layout of their own that no standard gives. */
export const vendorPositionIds: readonly number[] = [0x0210, 0x5501, 0x5502];

export const replyResults = { ok: 0, failed: 1, malformed: 2, unsupported: 3 } as const;

/** The body of 0x8001 or 0x0001. */
export function encodeReply(
  answered: Pick<Frame, 'sequence' | 'messageId'>,
  result: number = replyResults.ok,
): Buffer {
  const body = Buffer.allocUnsafe(5);
  body.writeUInt16BE(answered.sequence, 0);
  body.writeUInt16BE(answered.messageId, 2);
  body[4] = result;
  return body;
}

export function decodeReply(body: Buffer) {
  if (body.length < 5) return null;
  return { sequence: body.readUInt16BE(0), messageId: body.readUInt16BE(2), result: body[4]! };
}
