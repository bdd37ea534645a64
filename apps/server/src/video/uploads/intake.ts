// What the device gateway uses to hand in footage, whichever protocol carried it.
import type { VideoFrame } from '@fleet/protocols/h26x';
import type { Fleet, KnownDevice } from '@fleet/server/fleet';
import { isAnyOf, type Platform } from '@fleet/server/platform';
import type { Catalog } from '../clips/catalog';
import { ANSWER_WITHIN_MS, type Dispatcher } from '../requests/dispatcher';
import type { ClipRow } from '../schema';
import { PartWriter } from './part-writer';
import type { Parts, Upload } from './parts';
import type { Receiver } from './receiver';

interface Deps {
  platform: Platform;
  fleet: Fleet;
  catalog: Catalog;
  parts: Parts;
  receiver: Receiver;
  dispatcher: Dispatcher;
}

export function createIntake({ platform, fleet, catalog, parts, receiver, dispatcher }: Deps) {
  const { database, clock } = platform;

  /** Starts, or carries on with, a file that comes in parts. */
  async function resume(clip: ClipRow, stated: Upload, { centered = false } = {}) {
    const { size, ...claims } = await parts.begin(clip, stated);
    const writer = new PartWriter(parts, clip, size);
    return {
      write: (offset: number, data: Buffer) => writer.write(offset, data),
      flush: () => writer.flush(),
      /** Gives the missing ranges. With none left it makes the clip ready, or throws why not. */
      async settle() {
        await writer.flush();
        const gaps = await parts.gaps(clip, size);
        if (gaps.length === 0)
          await receiver.fromFile(clip, parts.read(clip, size), { ...claims, centered });
        return gaps;
      },
    };
  }

  /** Playback has no password. Only a device that can have heard the command is believed. */
  async function canHaveHeard(device: KnownDevice, clip: ClipRow) {
    const pending = await fleet.commands.pending(device);
    if (!pending.some(({ command }) => 'clipId' in command && command.clipId === clip.id))
      return true;
    await fleet.devices.flush();
    return (await fleet.devices.get(device.orgId, device.id)).connectedAt !== null;
  }

  return {
    askedOf: catalog.askedOf,
    assertFetchable: receiver.assertFetchable,
    whole: receiver.fromFile,
    noteProgress: parts.noteProgress,
    resume,

    /** The clips that an alarm's attachments were asked for. */
    ofTicket: (device: KnownDevice, ticket: string) =>
      database
        .forOrg(device.orgId)
        .selectFrom('clips')
        .selectAll()
        .where('ticket', '=', ticket)
        .where('deviceId', '=', device.id)
        .execute(),

    /** For a camera that an alarm's attachments leave out, or whose file was refused. */
    async askByPlayback(device: KnownDevice, id: string) {
      const clip = await catalog.askedOf(device, id);
      if (clip.turn === 'attachments') await dispatcher.release(clip, 'now');
    },

    /** The clip whose turn it is on a channel. Only one connection gets it. */
    async claimPlayback(device: KnownDevice, channel: number) {
      const camera = device.cameras.find((each) => device.channels[each] === channel);
      if (!camera) return undefined;
      const db = database.forOrg(device.orgId);
      const isAsked = isAnyOf('turn', ['queued', 'sent']);
      const asked = await db
        .selectFrom('clips')
        .selectAll()
        .where('deviceId', '=', device.id)
        .where('askAt', 'is not', null)
        .where('camera', '=', camera)
        .where(isAsked)
        .executeTakeFirst();
      if (!asked || !(await canHaveHeard(device, asked))) return undefined;
      return database.transaction(async () => {
        await database.lock(`clip-requests:${device.id}`);
        await fleet.commands.cancel(device, { clipId: asked.id });
        return db
          .updateTable('clips')
          .set({ turn: 'playing', askAt: clock.iso(ANSWER_WITHIN_MS) })
          .where('id', '=', asked.id)
          .where(isAsked)
          .returningAll()
          .executeTakeFirst();
      });
    },

    /** Stores a claimed clip from its frames, then gives the channel to the next in line. */
    async playback(clip: ClipRow, frames: AsyncIterable<VideoFrame>) {
      try {
        await receiver.fromPlayback(clip, frames);
      } finally {
        await dispatcher.release(clip, 'later');
      }
    },
  };
}
export type Intake = ReturnType<typeof createIntake>;
export type PartialFile = Awaited<ReturnType<Intake['resume']>>;
