// Adding, changing and reading vehicles. Saving takes many at once, for imports.
import { plateKey, type VehicleForm, type VehicleStatus } from '@fleet/core/fleet';
import {
  excluded,
  found,
  isAnyOf,
  whenTaken,
  type Db,
  type Platform,
} from '@fleet/server/platform';
import { sql } from 'kysely';
import { assignedAt } from '../expressions';
import { createIdSource } from './ids';

/** A whole form adds a vehicle; an id with some fields changes one. */
export type VehicleSave =
  (VehicleForm & { id?: undefined }) | (Partial<VehicleForm> & { id: string });

/** Sorts "van 9" before "Van 10". */
const sortKey = (label: string) =>
  label.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));

export function createVehicles({ database, clock, effects }: Platform) {
  const nextId = createIdSource();

  /** Vehicles in the API's shape, archived ones included. */
  const select = (db: Db) =>
    db
      .selectFrom('vehicles')
      .leftJoin('vehicleUsage', 'vehicleUsage.vehicleId', 'vehicles.id')
      .leftJoin('devices', 'devices.vehicleId', 'vehicles.id')
      .leftJoin('assignments', (join) =>
        join.onRef('assignments.vehicleId', '=', 'vehicles.id').on(assignedAt(clock.iso())),
      )
      .leftJoin('drivers', 'drivers.id', 'assignments.driverId')
      .select([
        'vehicles.id',
        'vehicles.orgId',
        'vehicles.key',
        'plate',
        'sortKey',
        'vehicles.name',
        'type',
        'group',
        'status',
        'vehicles.archivedAt',
        'devices.id as deviceId',
        'drivers.id as driverId',
        'drivers.name as driverName',
        sql<number>`round((reading_km + coalesce(km_since_reading, 0))::numeric, 3)`.as(
          'odometerKm',
        ),
        sql<number>`coalesce(engine_hours, 0)`.as('engineHours'),
      ]);

  async function dateStatuses(db: Db, changes: { id: string; status: VehicleStatus }[]) {
    if (changes.length === 0) return;
    const now = clock.iso();
    await db
      .updateTable('statusSpans')
      .set({ to: now })
      .where(
        isAnyOf(
          'vehicleId',
          changes.map(({ id }) => id),
        ),
      )
      .where('to', 'is', null)
      .execute();
    const spans = changes
      .filter(({ status }) => status !== 'active')
      .map(({ id, status }) => ({ vehicleId: id, status, from: now }));
    if (spans.length > 0) await db.insertInto('statusSpans').values(spans).execute();
  }

  /** Up to 1,000 at a time; gives their ids in order. */
  async function save(orgId: number, saves: VehicleSave[]): Promise<string[]> {
    if (saves.length === 0) return [];
    const db = database.forOrg(orgId);
    const now = clock.iso();
    return database.transaction(async () => {
      const stored = await db
        .selectFrom('vehicles')
        .select(['id', 'plate', 'name', 'type', 'group', 'status', 'readingKm', 'readingAt'])
        .where(
          isAnyOf(
            'id',
            saves.flatMap(({ id }) => id ?? []),
          ),
        )
        .where('archivedAt', 'is', null)
        .forNoKeyUpdate()
        .execute();
      const before = new Map(stored.map((row) => [row.id, row]));
      const rows = saves.map((form) => {
        const base =
          form.id === undefined
            ? {
                ...form,
                id: nextId(orgId),
                status: 'active' as const,
                readingKm: 0,
                readingAt: null,
              }
            : found(before.get(form.id), 'Vehicle');
        const { plate = base.plate, type = base.type, status = base.status, odometerKm } = form;
        const { name = base.name, group = base.group } = form;
        const readingKm = odometerKm ?? base.readingKm;
        const readingAt = odometerKm === undefined ? base.readingAt : now;
        return {
          id: base.id,
          plate,
          plateKey: plateKey(plate),
          sortKey: sortKey(name ?? plate),
          name,
          type,
          group,
          status,
          readingKm,
          readingAt,
        };
      });
      await db
        .insertInto('vehicles')
        .values(rows.map((row) => ({ ...row, createdAt: now })))
        .onConflict((same) =>
          same
            .columns(['orgId', 'id'])
            .doUpdateSet(
              excluded(
                'plate',
                'plateKey',
                'sortKey',
                'name',
                'type',
                'group',
                'status',
                'readingKm',
                'readingAt',
              ),
            ),
        )
        .execute()
        .catch(whenTaken('vehicles_plate', { plate: 'Another vehicle already has this plate' }));

      const reread = saves.flatMap(({ id, odometerKm }) =>
        id && odometerKm !== undefined ? [id] : [],
      );
      if (reread.length > 0) {
        await db
          .updateTable('vehicleUsage')
          .set({ kmSinceReading: 0 })
          .where(isAnyOf('vehicleId', reread))
          .execute();
      }
      await dateStatuses(
        db,
        rows.filter(({ id, status }) => status !== (before.get(id)?.status ?? 'active')),
      );
      const ids = rows.map(({ id }) => id);
      await effects.emit('vehicleSaved', { orgId, ids });
      return ids;
    });
  }

  return {
    select,
    save,
    /** A 404 unless it is this organization's. Archived ones are found, since their records stay. */
    get: async (orgId: number, id: string) =>
      found(
        await select(database.forOrg(orgId)).where('vehicles.id', '=', id).executeTakeFirst(),
        'Vehicle',
      ),

    async archive(orgId: number, id: string) {
      const db = database.forOrg(orgId);
      await db
        .updateTable('vehicles')
        .set({ archivedAt: clock.iso() })
        .where('id', '=', id)
        .execute();
      await dateStatuses(db, [{ id, status: 'retired' }]);
      await effects.emit('vehicleSaved', { orgId, ids: [id] });
    },

    /** Tracking's figures: distance since `vehicles.readingAt`, and all engine hours. */
    async setUsage(
      rows: { orgId: number; vehicleId: string; kmSinceReading: number; engineHours: number }[],
    ) {
      await database.query(
        `insert into vehicle_usage
         select * from json_to_recordset($1) as usage ("orgId" int, "vehicleId" uuid, "kmSinceReading" float8, "engineHours" float8)
         order by 1, 2
         on conflict (org_id, vehicle_id) do update
           set km_since_reading = excluded.km_since_reading, engine_hours = excluded.engine_hours`,
        [JSON.stringify(rows)],
      );
    },
  };
}
export type Vehicles = ReturnType<typeof createVehicles>;
