// Commands to a device: JT/T 1078 live video and playback, alarm files, and text for the driver.
import { readText, readTime, u16, u8, withLength, writeText, writeTime } from './fields';
import type { Frame } from './frame';
import { messageIds } from './messages';

interface Address {
  host: string;
  port: number;
}

export type Command =
  | ({ kind: 'liveStart'; channel: number } & Address)
  | { kind: 'liveStop'; channel: number }
  | ({ kind: 'playback'; channel: number; from: number; to: number } & Address)
  | ({ kind: 'attachments'; identification: Buffer; alarmNumber: string } & Address)
  | { kind: 'text'; text: string };

type Message = Pick<Frame, 'messageId' | 'body'>;
/** What a command's bytes depend on besides the command. */
type Device = Pick<Frame, 'version'> & { utcOffsetMin: number };

const live = { videoOnly: 1, subStream: 1, stop: 0 };
const playback = { videoOnly: 2, anyStream: 0, anyStorage: 0, normalMode: 0, normalSpeed: 0 };
const text = { showAndSpeak: 0b1100, notice: 1, maxCharacters: 500 };
const alarmNumberBytes = 32;
const reservedBytes = 16;

const encodeAddress = ({ host, port }: Address) => {
  const noUdpPort = u16(0);
  return Buffer.concat([withLength(writeText(host)), u16(port), noUdpPort]);
};

export function encodeCommand(command: Command, { version, utcOffsetMin }: Device): Message {
  const message = (messageId: number, ...fields: Buffer[]) => ({
    messageId,
    body: Buffer.concat(fields),
  });
  switch (command.kind) {
    case 'liveStart':
      return message(
        messageIds.liveStart,
        encodeAddress(command),
        u8(command.channel, live.videoOnly, live.subStream),
      );
    case 'liveStop':
      return message(messageIds.liveControl, u8(command.channel, live.stop, 0, 0));
    case 'playback':
      return message(
        messageIds.playbackStart,
        encodeAddress(command),
        u8(command.channel, playback.videoOnly, playback.anyStream, playback.anyStorage),
        u8(playback.normalMode, playback.normalSpeed),
        writeTime(command.from, utcOffsetMin),
        // The wire has whole seconds, so the end is rounded up to keep the span covered.
        writeTime(command.to + 999, utcOffsetMin),
      );
    case 'attachments':
      return message(
        messageIds.attachmentRequest,
        encodeAddress(command),
        command.identification,
        writeText(command.alarmNumber, alarmNumberBytes),
        Buffer.alloc(reservedBytes),
      );
    case 'text':
      return message(
        messageIds.text,
        version === null ? u8(text.showAndSpeak) : u8(text.showAndSpeak, text.notice),
        writeText(command.text.slice(0, text.maxCharacters)),
      );
  }
}

/** Null for another message, or a malformed one. */
export function decodeCommand({ messageId, body }: Message, device: Device): Command | null {
  if (messageId === messageIds.text) {
    return { kind: 'text', text: readText(body.subarray(device.version === null ? 1 : 2)) };
  }
  if (messageId === messageIds.liveControl) {
    return body[1] === live.stop ? { kind: 'liveStop', channel: body[0]! } : null;
  }

  const hostEnd = 1 + (body[0] ?? 0);
  const rest = body.subarray(hostEnd + 4);
  const channel = rest[0];
  if (channel === undefined) return null;
  const address = { host: readText(body.subarray(1, hostEnd)), port: body.readUInt16BE(hostEnd) };
  if (messageId === messageIds.liveStart) return { kind: 'liveStart', ...address, channel };
  if (messageId === messageIds.playbackStart) {
    const from = readTime(rest, 6, device.utcOffsetMin);
    const to = readTime(rest, 12, device.utcOffsetMin);
    return from === null || to === null
      ? null
      : { kind: 'playback', ...address, channel, from, to };
  }
  const numberAt = rest.length - alarmNumberBytes - reservedBytes;
  if (messageId !== messageIds.attachmentRequest || numberAt <= 0) return null;
  return {
    kind: 'attachments',
    ...address,
    identification: rest.subarray(0, numberAt),
    alarmNumber: readText(rest.subarray(numberAt, -reservedBytes)),
  };
}
