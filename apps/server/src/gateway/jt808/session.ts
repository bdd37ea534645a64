// One JT/T 808 connection: frames in order, answered only once what they carry is stored.
import { serialKey } from '@fleet/core/fleet';
import * as jt808 from '@fleet/protocols/jt808';
import type { KnownDevice } from '@fleet/server/fleet';
import type { Attachment } from '../intake/attachments';
import type { DeviceConnection, Session } from '../tcp';
import { Conversation } from './conversation';
import type { Jt808Gateway } from './gateway';
import { Outbox } from './outbox';
import { signIn } from './sign-in';

/** Each costs a look-up, so a stranger gets only a few. */
const framesBeforeSignIn = 10;

export class Jt808Session implements Session {
  readonly #reader = new jt808.FrameReader();
  readonly #outbox: Outbox;
  #framesUnsigned = 0;
  #attachment: Attachment | undefined;
  #conversation: Conversation | undefined;

  constructor(
    readonly gateway: Jt808Gateway,
    readonly connection: DeviceConnection,
  ) {
    this.#outbox = new Outbox(connection);
  }

  async receive(chunk: Buffer) {
    const damagedBefore = this.#reader.damaged;
    if (this.#attachment?.reloading) await this.#attachment.reloading;
    let device = this.#attachment?.device;
    if (this.#attachment && !device) return;
    this.#outbox.isHeld = true;

    for (const frame of this.#reader.read(chunk)) {
      if (!device || !this.#conversation) {
        device = await this.#signIn(frame);
        this.#outbox.flush();
        if (!device && ++this.#framesUnsigned >= framesBeforeSignIn) return this.connection.close();
      } else if (isFrom(device, frame, this.#conversation.terminal)) {
        const slowWork = this.#conversation.hear(frame, device);
        if (slowWork) await slowWork;
        if (!this.#conversation.isFull) continue;
        await this.#conversation.store(device);
        this.#outbox.flush();
      } else {
        this.#outbox.reply(frame, jt808.replyResults.failed);
      }
    }

    if (device && this.#reader.damaged > damagedBefore) {
      this.gateway.fleet.devices.noteTrouble(device, 'A message arrived damaged, and was skipped.');
    }
    if (device) await this.#conversation?.store(device);
    this.#outbox.isHeld = false;
    this.#outbox.flush();
  }

  closed() {
    this.#attachment?.detach();
    return this.#conversation?.end();
  }

  async #signIn(frame: jt808.Frame) {
    const signedIn = await signIn(this.gateway, frame, this.#outbox);
    if (!signedIn) return undefined;
    const attachment = (this.#attachment = this.gateway.intake.attach(
      signedIn.device,
      this.connection,
    ));
    const terminal = { phone: frame.phone, version: frame.version };
    this.#conversation = new Conversation(this.gateway, {
      ...signedIn,
      attachment,
      terminal,
      outbox: this.#outbox,
    });
    return signedIn.device;
  }
}

/** A device may change header form from one frame to the next, but not its identity. */
const isFrom = (device: KnownDevice, { phone }: jt808.Frame, signedInAs: jt808.Terminal) =>
  phone === signedInAs.phone ||
  jt808.serialsOf(phone).map(serialKey).includes(serialKey(device.serial));
