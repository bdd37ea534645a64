// Deletes what has outlived its period. Nothing has one until an admin sets it, but for the events
// and clips of archived vehicles.
import { DAY, HOUR, shiftDay } from '@fleet/core/common';
import { retentionRoutes, type Retention } from '@fleet/core/operations';
import type { Db, Organization } from '@fleet/server/platform';
import type { OperationsDeps } from './deps';

const ARCHIVED_VEHICLE_DAYS = 90;
const FOREVER: Retention = { video: null, events: null, positions: null };

const periodsOf = async (db: Db) =>
  (await db
    .selectFrom('retentionDays')
    .select(['video', 'events', 'positions'])
    .executeTakeFirst()) ?? FOREVER;

export function keepRetention({
  platform,
  accounts,
  tracking,
  video,
  streaming,
  safety,
}: OperationsDeps): void {
  const { http, database, clock, jobs, lifecycle } = platform;
  const olderThan = (days: number) => ({ before: clock.iso(-days * DAY) });

  async function purge(org: Organization) {
    const days = await periodsOf(database.forOrg(org.id));
    const archived = { ...olderThan(ARCHIVED_VEHICLE_DAYS), archivedOnly: true };
    await safety.retention.purge(org.id, archived);
    if (days.events) await safety.retention.purge(org.id, olderThan(days.events));
    for (const scope of days.video ? [archived, olderThan(days.video)] : [archived]) {
      await video.retention.purge(org.id, scope);
      await streaming.cameras.purgeStills(org.id, scope);
    }
    if (days.positions)
      await tracking.purge(org, shiftDay(clock.today(org.timeZone), -days.positions));
  }

  jobs.every('retention', HOUR, async () => {
    const failures: unknown[] = [];
    for (const org of await accounts.orgs()) {
      if (lifecycle.stopping.aborted) return;
      // One organization's trouble must not keep the others' data past its time.
      await purge(org).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0 && !lifecycle.stopping.aborted) throw failures[0];
  });

  http.route(retentionRoutes.read, async ({ db, org }) => {
    const [clips, positions] = [
      await video.retention.usage(org.id),
      await tracking.storage(org.id),
    ];
    const events = await db
      .selectFrom('safetyEvents')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    return {
      days: await periodsOf(db),
      used: {
        video: { count: clips.clips, bytes: clips.bytes },
        events: { count: events.count, bytes: null },
        positions: { count: positions.positions, bytes: positions.bytes },
      },
    };
  });

  http.route(retentionRoutes.update, async ({ db, body }) => {
    const days = { ...(await periodsOf(db)), ...body };
    await db
      .insertInto('retentionDays')
      .values(days)
      .onConflict((earlier) => earlier.column('orgId').doUpdateSet(days))
      .execute();
    return days;
  });
}
