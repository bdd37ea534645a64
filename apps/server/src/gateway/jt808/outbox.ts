// Frames on their way to one JT/T 808 device, numbered and in order.
import {
  encodeFrame,
  encodeReply,
  messageIds,
  type Frame,
  type Terminal,
} from '@fleet/protocols/jt808';
import type { DeviceConnection } from '../tcp';

export class Outbox {
  /** While set, frames wait for `flush`: no answer may leave before what it answers is stored. */
  isHeld = false;
  #sequence = 0;
  #frames: Buffer[] | undefined;

  constructor(readonly connection: DeviceConnection) {}

  /** Gives the frame's sequence number. */
  send({ phone, version }: Terminal, messageId: number, body: Buffer): number {
    const sequence = this.#sequence;
    this.#sequence = (sequence + 1) & 0xffff;
    (this.#frames ??= []).push(encodeFrame({ phone, version, messageId, sequence, body }));
    if (!this.isHeld) this.flush();
    return sequence;
  }

  reply(frame: Frame, result?: number) {
    this.send(frame, messageIds.serverReply, encodeReply(frame, result));
  }

  flush() {
    const frames = this.#frames;
    if (!frames) return;
    this.#frames = undefined;
    this.connection.write(frames.length === 1 ? frames[0]! : Buffer.concat(frames));
  }
}
