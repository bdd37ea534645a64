// Deletes old positions for good, and measures what is kept. Trips and totals stay.
import { DAY, dayBounds } from '@fleet/core/common';
import type { Db, Organization, Platform } from '@fleet/server/platform';
import { sql } from 'kysely';
import type { TrackId } from '../schema';
import { forEachTrack, ofGiven } from './bulk';
import { utcDayOf } from './reading';
import { inSlices } from './slices';

const TRACKS_PER_SLICE = 10;

/** Reports before this time are hidden, refused on arrival, and deleted or about to be. */
export const sealedBefore = async (db: Db) =>
  (await db.selectFrom('trackHeads').select('sealedBefore').executeTakeFirst())?.sealedBefore ?? 0;

export function createRetention(platform: Platform) {
  const { database, live } = platform;

  const purgeTracks = (tracks: readonly TrackId[], keptFrom: number) =>
    forEachTrack<{ positions: number }, TrackId>(
      database,
      tracks,
      {},
      // A track whose old reports have yet to be derived waits for the next purge.
      `, ready as (
         select org_id, track from given left join track_progress progress using (org_id, track)
         where track < 0 or not (
           exists (select from track_changes changes where ${ofGiven('changes')} and from_ts < ${keptFrom})
           or exists (select from position_batches batches where ${ofGiven('batches')}
             and batches.seq > coalesce(progress.seq, 0) and first_ts < ${keptFrom}))
       ), days as (
         delete from position_days days using ready given
         where ${ofGiven('days')} and day < ${keptFrom / DAY} returning count
       ), batches as (
         delete from position_batches batches using ready given
         where ${ofGiven('batches')} and last_ts < ${keptFrom} returning count
       ), checkpoints as (
         delete from track_checkpoints checkpoints using ready given
         where ${ofGiven('checkpoints')} and ts < (
           select max(ts) from track_checkpoints last where ${ofGiven('last')} and ts < ${keptFrom})
       ), progress as (
         update track_progress progress set kept_from = greatest(kept_from, ${keptFrom})
         from ready given where ${ofGiven('progress')}
       )
       select coalesce(sum(count), 0) as positions from (table days union all table batches) gone`,
    );

  return {
    /** Seals the organization's days before `firstKeptDay`; gives the number of positions deleted. */
    async purge(org: Pick<Organization, 'id' | 'timeZone'>, firstKeptDay: string): Promise<number> {
      const seal = Math.max(0, dayBounds(firstKeptDay, org.timeZone).from);
      // Whole UTC days go. The one that the seal cuts is needed to rebuild the first kept day.
      const keptFrom = utcDayOf(seal) * DAY;
      await database.query(
        `insert into track_heads (org_id, seq, sealed_before) values ($1, 1, $2)
         on conflict (org_id) do update set sealed_before = $2, seq = track_heads.seq + 1
         where track_heads.sealed_before < $2`,
        [org.id, seal],
      );
      const { rows: tracks } = await database.query<TrackId>(
        `select org_id as "orgId", track from tracks left join track_progress using (org_id, track)
         where org_id = $1 and tracks.seq > 0 and coalesce(kept_from, 0) < $2`,
        [org.id, keptFrom],
      );
      let deleted = 0;
      await inSlices(platform, tracks, TRACKS_PER_SLICE, async (slice) => {
        deleted += (await purgeTracks(slice, keptFrom))[0]?.positions ?? 0;
      });
      if (deleted > 0) live.changed(org.id, ['trips']);
      return deleted;
    },

    async storage(orgId: number) {
      const db = database.forOrg(orgId);
      const measures = [
        sql<number>`coalesce(sum(count), 0)`.as('positions'),
        sql<number>`coalesce(sum(octet_length(data)), 0)`.as('bytes'),
      ];
      const parts = await db
        .selectFrom('positionDays')
        .select([...measures, sql<number | null>`min(day)::int8 * ${DAY}`.as('oldestTs')])
        .unionAll(
          db
            .selectFrom('positionBatches')
            .select([...measures, sql<number | null>`min(first_ts)`.as('oldestTs')]),
        )
        .execute();
      const oldest = parts.flatMap((part) => part.oldestTs ?? []);
      return {
        positions: parts.reduce((sum, part) => sum + part.positions, 0),
        bytes: parts.reduce((sum, part) => sum + part.bytes, 0),
        oldestTs: oldest.length > 0 ? Math.min(...oldest) : null,
      };
    },
  };
}
