// Answers a JT/T 808 device that has not yet shown who it is.
import { randomBytes } from 'node:crypto';
import * as jt808 from '@fleet/protocols/jt808';
import type { KnownDevice } from '@fleet/server/fleet';
import type { Jt808Gateway } from './gateway';
import type { Outbox } from './outbox';

const { messageIds, registerResults, replyResults } = jt808;

const resetAdvice = 'If the unit was reset or replaced, use Reset registration.';

export interface SignedIn {
  device: KnownDevice;
  code: string;
}

/** Gives the device if this frame authenticated it. */
export async function signIn(
  { intake, fleet: { devices } }: Jt808Gateway,
  frame: jt808.Frame,
  outbox: Outbox,
): Promise<SignedIn | undefined> {
  const device = await intake.find(jt808.serialsOf(frame.phone));

  if (frame.messageId === messageIds.register) {
    const answer = (result: number, code?: string) =>
      void outbox.send(
        frame,
        messageIds.registerReply,
        jt808.encodeRegisterReply(frame.sequence, result, code),
      );
    if (!device) return answer(registerResults.unknownTerminal);
    // Sixteen characters: the longest code that devices can keep is not known.
    const code = randomBytes(8).toString('hex');
    if (await intake.introductions.pass(() => devices.register(device, code))) {
      return answer(registerResults.accepted, code);
    }
    devices.noteTrouble(device, `It asked to register again, and was refused. ${resetAdvice}`);
    return answer(registerResults.alreadyRegistered);
  }

  if (device && frame.messageId === messageIds.authenticate) {
    const { code, firmware } = jt808.decodeAuthentication(frame);
    const isGenuine = await intake.introductions.pass(async () => {
      if (!(await devices.authenticate(device, code))) return false;
      await devices.noteFirmware(device, firmware);
      return true;
    });
    if (isGenuine) {
      outbox.reply(frame);
      return { device, code };
    }
    devices.noteTrouble(
      device,
      `It gave the wrong authentication code, and was refused. ${resetAdvice}`,
    );
  } else if (device) {
    devices.noteTrouble(device, 'It sent data without authenticating first, and was refused.');
  }
  return void outbox.reply(frame, replyResults.failed);
}
