// Finds clips, and gives them the API's shape.
import { dayBounds, MINUTE, routeUrl, toIso } from '@fleet/core/common';
import { cameras, eventTypeSchema } from '@fleet/core/devices';
import { OFFLINE_AFTER_MS } from '@fleet/core/tracking';
import {
  CLIP_LOST_AFTER,
  clipKinds,
  clipRoutes,
  clipSpan,
  isInward,
  type Clip,
  type ClipFilter,
  type ClipKind,
  type ClipStatus,
} from '@fleet/core/video';
import { vehicleLabelSql } from '@fleet/server/fleet';
import { found, isAnyOf, type Platform } from '@fleet/server/platform';
import { sql, type InferResult } from 'kysely';
import type { Blocks, Zoned } from '../privacy/blocks';
import { hasTriesLeft } from '../requests/shortfall';

export const POSTER_PURPOSE = 'clip-poster';
/** A poster's address stays the same this long, so that it can be cached. */
export const POSTER_PERIOD_MS = 5 * MINUTE;

const isHeld = sql<boolean>`(clips.held or held_events.event_id is not null)`;
const byKindAndCamera = (a: Pick<Clip, 'kind' | 'camera'>, b: typeof a) =>
  clipKinds.indexOf(a.kind) - clipKinds.indexOf(b.kind) ||
  cameras.indexOf(a.camera) - cameras.indexOf(b.camera);

export function createCatalog({ database, clock, signer, publicUrl }: Platform, blocks: Blocks) {
  /** Worked out on reading, so a clip is lost on the minute and no job has to say so. */
  const status = () => sql<ClipStatus>`case
    when received_at is not null then 'ready'
    when requested_at <= ${clock.iso(-CLIP_LOST_AFTER)} then 'failed'
    when progress > 0 then 'uploading'
    else 'pending' end`;

  const select = (orgId: number) =>
    database
      .forOrg(orgId)
      .selectFrom('clips')
      .innerJoin('vehicles', 'vehicles.id', 'clips.vehicleId')
      .leftJoin('drivers', 'drivers.id', 'clips.driverId')
      .leftJoin('heldEvents', 'heldEvents.eventId', 'clips.eventId')
      .leftJoin('devices', 'devices.id', 'clips.deviceId')
      .leftJoin('deviceStatus', 'deviceStatus.deviceId', 'clips.deviceId')
      .selectAll('clips')
      .select([
        vehicleLabelSql().as('vehicleLabel'),
        'drivers.name as driverName',
        status().as('status'),
        isHeld.as('onHold'),
        sql<boolean | null>`last_seen_at > ${clock.iso(-OFFLINE_AFTER_MS)}
          and (protocol <> 'jt808' or connected_at is not null)`.as('inReach'),
      ]);
  type Row = InferResult<ReturnType<typeof select>>[number];

  function posterUrl(orgId: number, id: string): string {
    const token = signer.signForCaching(POSTER_PURPOSE, { orgId, id }, POSTER_PERIOD_MS);
    return publicUrl() + routeUrl(clipRoutes.poster, { params: { id }, query: { token } });
  }

  async function present(org: Zoned, rows: Row[]) {
    const inward = rows.filter((row) => isInward(row.camera));
    const footage = inward.map((row) => ({ vehicleId: row.vehicleId, ...clipSpan(row) }));
    const reasons = await blocks.blocksDuring(org, footage);
    const blocked = new Set(inward.filter((_, index) => reasons[index]));
    return rows.map((row) => ({
      ...row,
      held: row.onHold,
      blocked: blocked.has(row),
      waitingForVehicle: row.status !== 'ready' && !row.inReach,
      fetchingAgain: hasTriesLeft(row) && row.askAt !== null && !row.onHold,
      posterUrl: row.posterKey && posterUrl(org.id, row.id),
    }));
  }

  async function where(org: Zoned, column: 'id' | 'eventId' | 'batchId', value: string) {
    const rows = await select(org.id).where(`clips.${column}`, '=', value).execute();
    return present(org, rows.sort(byKindAndCamera));
  }

  /** Few are held, so they are found from their holds and not by testing every clip. */
  function heldIds(orgId: number) {
    const ids = database.forOrg(orgId).selectFrom('clips').select('clips.id');
    return ids
      .where('held', '=', true)
      .unionAll(ids.innerJoin('heldEvents', 'heldEvents.eventId', 'clips.eventId'));
  }

  function filtered(org: Zoned, filter: ClipFilter) {
    const { type, from, to } = filter;
    let clips = select(org.id);
    for (const column of ['vehicleId', 'driverId', 'eventId', 'camera'] as const) {
      if (filter[column]) clips = clips.where(`clips.${column}`, '=', filter[column]);
    }
    const eventType = eventTypeSchema.safeParse(type).data;
    if (eventType) clips = clips.where('eventType', '=', eventType);
    else if (type) clips = clips.where('kind', '=', type as ClipKind);
    if (filter.status) clips = clips.where(status(), '=', filter.status);
    if (filter.held) clips = clips.where('clips.id', 'in', heldIds(org.id));
    if (filter.held === false) clips = clips.where(isHeld, '=', false);
    if (from) clips = clips.where('startTs', '>=', toIso(dayBounds(from, org.timeZone).from));
    if (to) clips = clips.where('startTs', '<', toIso(dayBounds(to, org.timeZone).to));
    return clips;
  }

  return {
    present,
    filtered,
    get: async (org: Zoned, id: string) => found((await where(org, 'id', id))[0], 'Clip'),
    ofEvent: (org: Zoned, eventId: string) => where(org, 'eventId', eventId),
    ofBatch: (org: Zoned, batchId: string) => where(org, 'batchId', batchId),

    /** The bare row, for the device that was asked for it. */
    async askedOf(device: { id: string; orgId: number }, id: string) {
      const clip = await database
        .forOrg(device.orgId)
        .selectFrom('clips')
        .selectAll()
        .select(status().as('status'))
        .where('id', '=', id)
        .where('deviceId', '=', device.id)
        .executeTakeFirst();
      return found(clip, 'Clip');
    },

    async ofEvents(orgId: number, eventIds: string[]) {
      const clips = await database
        .forOrg(orgId)
        .selectFrom('clips')
        .select(['id', 'eventId', 'camera', 'kind', status().as('status')])
        .where(isAnyOf('eventId', eventIds))
        .execute();
      const byEvent = new Map(eventIds.map((id) => [id, [] as typeof clips]));
      for (const clip of clips.sort(byKindAndCamera)) byEvent.get(clip.eventId ?? '')?.push(clip);
      return byEvent;
    },

    /** Each vehicle's newest road clip, as an MP4 of one frame. */
    async latestPosters(orgId: number, vehicleIds: string[]) {
      const newest = await database
        .forOrg(orgId)
        .selectFrom('vehicles')
        .innerJoinLateral(
          (within) =>
            within
              .selectFrom('clips')
              .select(['clips.id', 'vehicleId', 'startTs'])
              .whereRef('vehicleId', '=', 'vehicles.id')
              .where('posterKey', 'is not', null)
              .orderBy('startTs', 'desc')
              .limit(1)
              .as('newest'),
          (join) => join.onTrue(),
        )
        .selectAll('newest')
        .where(isAnyOf('vehicles.id', vehicleIds))
        .execute();
      return new Map(
        newest.map(({ id, vehicleId, startTs: ts }) => [
          vehicleId,
          { url: posterUrl(orgId, id), ts },
        ]),
      );
    },
  };
}
export type Catalog = ReturnType<typeof createCatalog>;
export type StoredClip = Awaited<ReturnType<Catalog['get']>>;
