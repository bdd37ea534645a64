// What an authenticated JT/T 808 device says, and how each message is answered.
import { MINUTE } from '@fleet/core/common';
import {
  attachmentMessageIds,
  decodeFileNotice,
  encodeFileEndReply,
} from '@fleet/protocols/attachments';
import * as jt808 from '@fleet/protocols/jt808';
import type { KnownDevice } from '@fleet/server/fleet';
import { positionsPerStore } from '../intake/intake';
import { noReadings, type Readings } from '../intake/readings';
import { Courier, type Line } from './courier';
import type { Jt808Gateway } from './gateway';
import { PositionReader } from './readings';
import type { SignedIn } from './sign-in';

const { messageIds, replyResults } = jt808;

/** By then a device has sent its backlog and is at leisure to say what firmware it runs. */
const askFirmwareAfterMs = MINUTE;

export class Conversation {
  readonly terminal: jt808.Terminal;
  readonly #gateway: Jt808Gateway;
  readonly #outbox: Line['outbox'];
  readonly #code: string;
  readonly #courier: Courier;
  readonly #positions: PositionReader;
  #joiner: jt808.PartJoiner | undefined;
  /** Unset between chunks: what waits for a device's next report ends up in the old heap. */
  #readings: Readings | undefined;
  #askFirmwareAt: number;

  constructor(gateway: Jt808Gateway, { device, code, ...line }: SignedIn & Line) {
    this.terminal = line.terminal;
    this.#gateway = gateway;
    this.#outbox = line.outbox;
    this.#code = code;
    this.#courier = new Courier(gateway, device, line);
    this.#positions = new PositionReader(line.attachment.onsets);
    // The 2019 edition tells it when authenticating.
    const hasToAsk = line.terminal.version === null && !device.firmware;
    this.#askFirmwareAt = hasToAsk ? gateway.platform.clock.now() + askFirmwareAfterMs : Infinity;
  }

  get isFull() {
    return (this.#readings?.positions.length ?? 0) >= positionsPerStore;
  }

  /** Queues the frame's answer. Positions and alarms wait for `store`. */
  hear(frame: jt808.Frame, device: KnownDevice): Promise<unknown> | void {
    if (!frame.part) return this.#act(frame, device);
    const joined = (this.#joiner ??= new jt808.PartJoiner()).add(
      frame,
      this.#gateway.platform.clock.now(),
    );
    if (!joined) return this.#outbox.reply(frame, replyResults.malformed);
    if (joined.complete) return this.#act({ ...frame, body: joined.body }, device);
    this.#outbox.reply(frame);
    if (frame.messageId !== messageIds.mediaUpload || frame.part.number !== frame.part.count)
      return;
    const upload = jt808.decodeMediaUpload(joined.firstPart() ?? Buffer.of());
    if (upload)
      this.#outbox.send(
        frame,
        messageIds.mediaReply,
        jt808.encodeMediaReply(upload.mediaId, joined.missing()),
      );
  }

  /** Stores what was heard. Its answers may go once this has resolved. */
  store(device: KnownDevice) {
    const { intake, platform } = this.#gateway;
    const readings = this.#readings ?? noReadings();
    this.#readings = undefined;
    this.#courier.heardAt = platform.clock.now();
    if (this.#courier.heardAt >= this.#askFirmwareAt) {
      this.#askFirmwareAt = Infinity;
      this.#outbox.send(this.terminal, messageIds.attributesRequest, Buffer.of());
    }
    return intake.store(device, readings);
  }

  end() {
    return this.#courier.stop();
  }

  #act(frame: jt808.Frame, device: KnownDevice): Promise<unknown> | void {
    const { platform, fleet } = this.#gateway;
    const { body } = frame;
    const outbox = this.#outbox;
    const read = (position: jt808.Position | null) => {
      if (position)
        this.#positions.read(
          position,
          device,
          platform.clock.now(),
          (this.#readings ??= noReadings()),
        );
      return position ? replyResults.ok : replyResults.malformed;
    };

    switch (frame.messageId) {
      case messageIds.position:
        return outbox.reply(frame, read(jt808.decodePosition(body, device.utcOffsetMin)));
      case messageIds.batch:
        // An undated report says nothing of the present when it comes from a backlog.
        for (const position of jt808.decodeBatch(body, device.utcOffsetMin))
          if (position.ts !== null) read(position);
        return outbox.reply(frame);
      case messageIds.positionAnswer:
        return void read(jt808.decodePosition(body.subarray(2), device.utcOffsetMin));
      case messageIds.register: {
        const accepted = jt808.encodeRegisterReply(
          frame.sequence,
          jt808.registerResults.accepted,
          this.#code,
        );
        return void outbox.send(frame, messageIds.registerReply, accepted);
      }
      case messageIds.authenticate: {
        const isGenuine = jt808.decodeAuthentication(frame).code === this.#code;
        return outbox.reply(frame, isGenuine ? replyResults.ok : replyResults.failed);
      }
      case messageIds.timeRequest:
        return void outbox.send(
          frame,
          messageIds.timeReply,
          jt808.writeTime(platform.clock.now(), 0),
        );
      case messageIds.deviceReply: {
        const reply = jt808.decodeReply(body);
        return reply
          ? this.#courier.answered(device, reply.sequence, reply.result === replyResults.ok)
          : undefined;
      }
      case messageIds.recordingList: {
        outbox.reply(frame);
        const list = jt808.decodeRecordingList(body, device.utcOffsetMin);
        return list
          ? this.#courier.answered(device, list.sequence, list.recordings.length > 0)
          : undefined;
      }
      case messageIds.attributes:
        return fleet.devices.noteFirmware(device, jt808.decodeFirmware(frame) ?? '');
      case messageIds.mediaUpload:
        return this.#takeMedia(frame, device);
      case attachmentMessageIds.fileEnd: {
        // Alarm files are taken on their own port. This lets a device that tries here move on.
        const file = decodeFileNotice(body);
        if (!file) return outbox.reply(frame, replyResults.malformed);
        return void outbox.send(
          frame,
          attachmentMessageIds.fileEndReply,
          encodeFileEndReply(file, []),
        );
      }
      case messageIds.parameters:
      case messageIds.videoAttributes:
        return frame.part && outbox.reply(frame);
      default:
        if (jt808.vendorPositionIds.includes(frame.messageId)) {
          const id = frame.messageId.toString(16).padStart(4, '0');
          fleet.devices.noteTrouble(
            device,
            `It sent positions in its maker's own message 0x${id}, which is not stored. Set it to standard reports.`,
          );
        }
        return outbox.reply(frame);
    }
  }

  async #takeMedia(frame: jt808.Frame, device: KnownDevice) {
    const upload = jt808.decodeMediaUpload(frame.body);
    if (!upload) return this.#outbox.reply(frame, replyResults.malformed);
    // Pictures from the inward cameras are not kept: nobody asked for them, or checked consent.
    const isOfRoad =
      upload.channel === device.channels.road || upload.channel === jt808.safetySources.adas;
    if (upload.jpeg && isOfRoad)
      await this.#gateway.streaming.cameras.saveStill(device, upload.jpeg);
    if (frame.part) this.#outbox.reply(frame);
    this.#outbox.send(frame, messageIds.mediaReply, jt808.encodeMediaReply(upload.mediaId));
  }
}
