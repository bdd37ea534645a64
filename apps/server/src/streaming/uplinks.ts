// Asks a camera for live video, asks again while it is silent, and tells it to stop.
import { MINUTE, SECOND } from '@fleet/core/common';
import { cameraLabels, type Camera } from '@fleet/core/devices';
import { STREAM_LIMIT } from '@fleet/core/streaming';
import type { Fleet } from '@fleet/server/fleet';
import type { Platform, Tables } from '@fleet/server/platform';
import type { Selectable } from 'kysely';

export type Uplink = Selectable<Tables['uplinks']>;
type UplinkRef = Pick<Uplink, 'orgId' | 'id' | 'deviceId' | 'camera'>;

export const ASK_EVERY_MS = 10 * SECOND;
/** Long enough for a device that polls slowly; each new request replaces the last. */
const COMMAND_LIFE_MS = 2 * MINUTE;

export function createUplinks({ database, clock, bus }: Platform, fleet: Fleet) {
  const deviceOf = ({ orgId, deviceId }: UplinkRef) => ({ orgId, id: deviceId });
  const withdrawRequests = (uplink: UplinkRef) =>
    fleet.commands.cancel(deviceOf(uplink), { streamId: uplink.id });
  const change = ({ orgId, id }: Pick<Uplink, 'orgId' | 'id'>) =>
    database
      .forOrg(orgId)
      .updateTable('uplinks')
      .where('id', '=', id)
      .where('state', '!=', 'ended');
  /** Keeps a viewer from joining an uplink at the moment that it ends. */
  const lock = (deviceId: string) => database.lock(`uplinks:${deviceId}`);

  async function command(uplink: UplinkRef, type: 'stream.start' | 'stream.stop') {
    await withdrawRequests(uplink);
    const { id: streamId, camera } = uplink;
    await fleet.commands.send(deviceOf(uplink), { type, streamId, camera }, COMMAND_LIFE_MS);
  }

  const cabNotice = ({ camera }: UplinkRef) => ({
    type: 'notice' as const,
    text: `The office is watching the ${cameraLabels[camera].toLowerCase()} camera live.`,
  });
  const tellCab = (uplink: UplinkRef) =>
    fleet.commands.send(deviceOf(uplink), cabNotice(uplink), STREAM_LIMIT);

  const openFor = (device: { orgId: number; id: string }, camera: Camera) =>
    database
      .forOrg(device.orgId)
      .selectFrom('uplinks')
      .selectAll()
      .where('deviceId', '=', device.id)
      .where('camera', '=', camera)
      .where('state', '!=', 'ended')
      .executeTakeFirst();

  async function end(uplink: UplinkRef) {
    await change(uplink).set({ state: 'ended' }).execute();
    await command(uplink, 'stream.stop');
    bus.publish('uplinkChanged', { uplinkId: uplink.id, ownerId: null });
  }

  return {
    change,
    withdrawRequests,
    openFor,
    tellCab,

    /** The camera's uplink, opened if there is none. Call it inside a transaction. */
    async join(device: { orgId: number; id: string }, vehicleId: string, camera: Camera) {
      await lock(device.id);
      const open = await openFor(device, camera);
      if (open?.vehicleId === vehicleId) return { uplink: open, isNew: false };
      // The device has just moved, and what it sent so far shows another vehicle.
      if (open) await end(open);
      const uplink = await database
        .forOrg(device.orgId)
        .insertInto('uplinks')
        .values({
          deviceId: device.id,
          vehicleId,
          camera,
          state: 'connecting',
          createdAt: clock.iso(),
          waitingSince: clock.iso(),
          askAgainAt: clock.iso(ASK_EVERY_MS),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      await command(uplink, 'stream.start');
      return { uplink, isNew: true };
    },

    askAgain: (uplink: UplinkRef) =>
      database.transaction(async () => {
        const stillOpen = await change(uplink)
          .set({ askAgainAt: clock.iso(ASK_EVERY_MS) })
          .returning('state')
          .executeTakeFirst();
        if (!stillOpen) return;
        await command(uplink, 'stream.start');
        // A poll's answer that was lost took the notice with it, and nobody is watched untold.
        const device = await fleet.devices.byId(uplink.deviceId);
        if (device?.protocol !== 'http' || stillOpen.state === 'reconnecting') return;
        await fleet.commands.cancel(deviceOf(uplink), cabNotice(uplink));
        await tellCab(uplink);
      }),

    endIfUnwatched: (uplink: UplinkRef) =>
      database.transaction(async () => {
        await lock(uplink.deviceId);
        const viewer = await database
          .forOrg(uplink.orgId)
          .selectFrom('streams')
          .select('id')
          .where('uplinkId', '=', uplink.id)
          .where('endReason', 'is', null)
          .executeTakeFirst();
        if (!viewer) await end(uplink);
      }),
  };
}
export type Uplinks = ReturnType<typeof createUplinks>;
