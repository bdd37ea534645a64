// Delivers a JT/T 808 device's pending commands. One that it has not answered when the connection
// ends stays pending, and goes again on the next.
import { SECOND } from '@fleet/core/common';
import type { DeviceCommand } from '@fleet/core/devices';
import { encodeCommand, type Command, type Terminal } from '@fleet/protocols/jt808';
import type { KnownDevice } from '@fleet/server/fleet';
import type { Attachment } from '../intake/attachments';
import type { Jt808Gateway } from './gateway';
import type { Outbox } from './outbox';

export interface Line {
  attachment: Attachment;
  terminal: Terminal;
  outbox: Outbox;
}

/** A device that is still talking this long after a command has got it, and will not answer. */
const answerWithinMs = 30 * SECOND;

const refusals: Partial<Record<DeviceCommand['type'], string>> = {
  'stream.start': "It refused to start live video. Check its cameras' channel numbers.",
  'clip.upload': 'It had no recording of the time that was asked for.',
  'attachments.upload': "It refused to send an alarm's files.",
  notice: 'It could not show the notice of a live view in the cab.',
};

function onTheWire(
  command: DeviceCommand,
  { channels }: KnownDevice,
  { platform, port }: Jt808Gateway,
): Command {
  const host = new URL(platform.publicUrl()).hostname.replace(/^\[|\]$/g, '');
  switch (command.type) {
    case 'attachments.upload': {
      const identification = Buffer.from(command.attachmentRef, 'hex');
      return {
        kind: 'attachments',
        host,
        port: port + 1,
        identification,
        alarmNumber: command.ticket,
      };
    }
    case 'stream.start':
      return { kind: 'liveStart', host, port: port + 2, channel: channels[command.camera] };
    case 'stream.stop':
      return { kind: 'liveStop', channel: channels[command.camera] };
    case 'clip.upload': {
      const span = { from: Date.parse(command.from), to: Date.parse(command.to) };
      return { kind: 'playback', host, port: port + 3, channel: channels[command.camera], ...span };
    }
    case 'notice':
      return { kind: 'text', text: command.text };
  }
}

export class Courier {
  /** When the device last sent anything. */
  heardAt = 0;
  #sent: { id: string; type: DeviceCommand['type']; sequence: number; at: number }[] = [];
  #round: Promise<void> = Promise.resolve();
  #isStopped = false;
  readonly #stopListening: () => void;

  constructor(
    readonly gateway: Jt808Gateway,
    device: KnownDevice,
    readonly line: Line,
  ) {
    const deliver = () => this.#deliver();
    this.#stopListening = gateway.fleet.commands.listen(device, () => this.#inTurn(deliver));
    this.#inTurn(() => gateway.intake.introductions.pass(deliver));
  }

  async answered(device: KnownDevice, sequence: number, isAccepted: boolean) {
    const sent = this.#sent.find((command) => command.sequence === sequence);
    if (!sent) return;
    const { devices, commands } = this.gateway.fleet;
    const refusal = !isAccepted && refusals[sent.type];
    if (refusal) devices.noteTrouble(device, refusal);
    await commands.markDelivered(device, [sent.id]);
  }

  stop() {
    this.#isStopped = true;
    this.#stopListening();
    return this.#round;
  }

  /** A failed round is made up for: pending commands wake their device again every few seconds. */
  #inTurn(round: () => Promise<void>) {
    this.#round = this.#round
      .then(round)
      .catch((error: unknown) =>
        this.gateway.platform.log.warn({ err: error }, 'Could not deliver commands'),
      );
  }

  async #deliver() {
    const { fleet, platform } = this.gateway;
    const { attachment, terminal, outbox } = this.line;
    await attachment.reloading;
    const { device } = attachment;
    if (!device || this.#isStopped) return;
    const pending = await fleet.commands.pending(device);

    this.#sent = this.#sent.filter((sent) => pending.some(({ id }) => id === sent.id));
    for (const { id, command } of pending) {
      if (this.#sent.some((sent) => sent.id === id)) continue;
      const wire = onTheWire(command, device, this.gateway);
      const { messageId, body } = encodeCommand(wire, {
        ...terminal,
        utcOffsetMin: device.utcOffsetMin,
      });
      const sequence = outbox.send(terminal, messageId, body);
      this.#sent.push({ id, type: command.type, sequence, at: platform.clock.now() });
    }

    const unanswered = this.#sent
      .filter(({ at }) => this.heardAt > at + answerWithinMs)
      .map(({ id }) => id);
    if (unanswered.length > 0) await fleet.commands.markDelivered(device, unanswered);
  }
}
