// The uplinks that this server owns: it takes their video, and says so in the database.
import { SECOND } from '@fleet/core/common';
import { isAnyOf, type Platform, type Tables } from '@fleet/server/platform';
import { sql, type UpdateObject } from 'kysely';
import { Gauge } from 'prom-client';
import { UplinkConnection, type UplinkSink } from './connection';
import { Feed } from './hls/feed';
import { ASK_EVERY_MS, type Uplink, type Uplinks } from './uplinks';

const RENEW_EVERY_MS = 2 * SECOND;
const LEASE = sql<string>`now() + interval '7 seconds'`;
/** Leaves a camera that reconnects by itself the time to do so. */
const ASK_AFTER_DROP_MS = SECOND;

interface Owned {
  uplink: Uplink;
  feed: Feed;
  connection?: UplinkConnection;
  /** Its writes to the database, in the order that things happened. */
  saving: Promise<unknown>;
}

export function createReceiver(platform: Platform, uplinks: Uplinks) {
  const { database, clock, bus, log, serverId, lifecycle } = platform;
  const owned = new Map<string, Owned>();
  const warn = (error: unknown) => log.warn({ err: error }, 'Could not record an uplink');

  function record(entry: Owned, news: UpdateObject<Tables, 'uplinks'>) {
    const update = uplinks.change(entry.uplink).where('ownerId', '=', serverId).set(news);
    entry.saving = entry.saving
      .then(() => update.execute())
      .then(() => platform.live.changed(entry.uplink.orgId, ['streams']), warn);
  }

  function giveUp(uplinkId: string) {
    const entry = owned.get(uplinkId);
    owned.delete(uplinkId);
    entry?.connection?.close();
    entry?.feed.close();
    return entry?.saving;
  }

  /** Also lets go of uplinks that ended or moved while the bus was down. */
  async function renewLeases() {
    const entries = [...owned.values()];
    if (entries.length === 0) return;
    const idsOf = (some: Owned[]) => some.map(({ uplink }) => uplink.id);
    const connected = entries.filter(({ connection }) => !connection?.isClosed);
    const showing = connected.filter(({ connection }) => connection?.hasPicture);
    const kept = await database.unscoped
      .updateTable('uplinks')
      .set({
        connectedUntil: sql`case when ${isAnyOf('id', idsOf(connected))} then ${LEASE} else connected_until end`,
        // A lease can lapse while the database is away.
        state: sql`case when ${isAnyOf('id', idsOf(showing))} and connected_until is not null then 'live' else state end`,
      })
      .where('state', '!=', 'ended')
      .where('ownerId', '=', serverId)
      .returning('id')
      .execute();
    const keptIds = new Set(kept.map(({ id }) => id));
    for (const id of idsOf(entries)) if (!keptIds.has(id)) void giveUp(id);
  }

  const renewal = setInterval(() => void renewLeases().catch(warn), RENEW_EVERY_MS);
  let lastWrites: Promise<unknown> | undefined;
  // At once, so that neither cameras nor waiting players hold the shutdown up.
  lifecycle.stopping.addEventListener('abort', () => {
    clearInterval(renewal);
    lastWrites = Promise.all([...owned.keys()].map(giveUp));
  });
  lifecycle.onStop(() => lastWrites);
  bus.subscribe('uplinkChanged', ({ uplinkId, ownerId }) => {
    if (ownerId !== undefined && ownerId !== serverId) void giveUp(uplinkId);
  });
  // A new key or channel must not leave the old connection running.
  bus.subscribe('deviceChanged', ({ deviceId }) => {
    for (const { uplink, connection } of owned.values()) {
      if (uplink.deviceId === deviceId) connection?.close();
    }
  });
  new Gauge({
    name: 'fleet_live_uplinks',
    help: 'Live cameras whose video this server holds',
    registers: [platform.metrics],
    collect() {
      this.set(owned.size);
    },
  });

  function connect(entry: Owned, hangUp: () => void) {
    const connection: UplinkConnection = new UplinkConnection(entry.feed, {
      onPicture: () => record(entry, { state: 'live', codec: entry.feed.codec, problem: null }),
      onClosed(problem) {
        hangUp();
        const { hasPicture } = connection;
        record(entry, {
          connectedUntil: null,
          problem: problem ?? null,
          askAgainAt: clock.iso(hasPicture && !problem ? ASK_AFTER_DROP_MS : ASK_EVERY_MS),
          ...(hasPicture && { state: 'reconnecting', waitingSince: clock.iso() }),
        });
      },
    });
    return (entry.connection = connection);
  }

  return {
    feedOf: (uplinkId: string) => owned.get(uplinkId)?.feed,

    /**
     * Null if the uplink has ended. A sender that has not proved who it is cannot displace one
     * that is connected. `hangUp` is called once no more video is wanted on this connection.
     */
    async accept(
      uplink: Uplink,
      { isAuthenticated, hangUp }: { isAuthenticated: boolean; hangUp: () => void },
    ): Promise<UplinkSink | null> {
      if (isAuthenticated) owned.get(uplink.id)?.connection?.close();
      await owned.get(uplink.id)?.saving;
      const claimed = await uplinks
        .change(uplink)
        .$if(!isAuthenticated, (claim) =>
          claim.where(sql<boolean>`(connected_until > now()) is not true`),
        )
        .set({ ownerId: serverId, ownerUrl: platform.peerUrl(), connectedUntil: LEASE })
        .returning('id')
        .executeTakeFirst();
      if (!claimed || lifecycle.stopping.aborted) return null;

      const ageMs = Math.max(0, clock.now() - Date.parse(uplink.createdAt));
      const entry = owned.get(uplink.id) ?? {
        uplink,
        feed: new Feed({ spoolFolder: platform.scratchDir, ageMs, now: clock.now }),
        saving: Promise.resolve(),
      };
      owned.set(uplink.id, entry);
      entry.connection?.close();
      entry.saving = entry.saving.then(() => uplinks.withdrawRequests(uplink)).catch(warn);
      bus.publish('uplinkChanged', { uplinkId: uplink.id, ownerId: serverId });
      return connect(entry, hangUp);
    },
  };
}
export type Receiver = ReturnType<typeof createReceiver>;
