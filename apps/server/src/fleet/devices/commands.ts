// Commands wait as rows until the server that holds the device delivers them, or they expire.
import { EventEmitter } from 'node:events';
import { HOUR, SECOND } from '@fleet/core/common';
import type { DeviceCommand } from '@fleet/core/devices';
import { isAnyOf, type Platform } from '@fleet/server/platform';
import { sql } from 'kysely';

/** How soon a command is noticed when its bus message was lost. */
const RECHECK_MS = 15 * SECOND;

interface DeviceRef {
  id: string;
  orgId: number;
}

export function createCommands({ database, clock, bus, jobs, lifecycle, log }: Platform) {
  const waiting = new EventEmitter().setMaxListeners(0);
  bus.subscribe('commandQueued', ({ deviceId }) => waiting.emit(deviceId));

  async function wakeThoseWithCommands() {
    const devices = await database.unscoped
      .selectFrom('deviceCommands')
      .select('deviceId')
      .distinct()
      .where('expiresAt', '>', clock.iso())
      .execute();
    for (const { deviceId } of devices) waiting.emit(deviceId);
  }
  bus.onResync(wakeThoseWithCommands);
  const recheck = setInterval(() => {
    wakeThoseWithCommands().catch((error: unknown) =>
      log.warn({ err: error }, 'Could not look for commands'),
    );
  }, RECHECK_MS);
  lifecycle.onStop(() => clearInterval(recheck));
  jobs.every('command-expiry', HOUR, () =>
    database.unscoped.deleteFrom('deviceCommands').where('expiresAt', '<', clock.iso()).execute(),
  );

  return {
    async send({ id: deviceId, orgId }: DeviceRef, command: DeviceCommand, lifeMs: number) {
      await database
        .forOrg(orgId)
        .insertInto('deviceCommands')
        .values({ deviceId, command, expiresAt: clock.iso(lifeMs) })
        .execute();
      bus.publish('commandQueued', { deviceId });
    },
    /** Oldest first. They stay pending until marked delivered. */
    pending: ({ id, orgId }: DeviceRef) =>
      database
        .forOrg(orgId)
        .selectFrom('deviceCommands')
        .select(['id', 'command'])
        .where('deviceId', '=', id)
        .where('expiresAt', '>', clock.iso())
        .orderBy('seq')
        .limit(100)
        .execute(),
    markDelivered: ({ orgId }: DeviceRef, ids: string[]) =>
      database.forOrg(orgId).deleteFrom('deviceCommands').where(isAnyOf('id', ids)).execute(),
    /** Withdraws the undelivered commands that have these fields, such as `{ streamId }`. */
    cancel: ({ id, orgId }: DeviceRef, fields: Record<string, string>) =>
      database
        .forOrg(orgId)
        .deleteFrom('deviceCommands')
        .where('deviceId', '=', id)
        .where(sql<boolean>`command @> ${fields}`)
        .execute(),
    /** Calls `wake` whenever the device may have pending commands; gives the way to stop. */
    listen({ id }: DeviceRef, wake: () => void) {
      waiting.on(id, wake);
      return () => void waiting.off(id, wake);
    },
  };
}
