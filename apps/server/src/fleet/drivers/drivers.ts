// Adding, changing and reading drivers, and their consent to monitoring.
import { randomUUID } from 'node:crypto';
import type { DriverForm } from '@fleet/core/fleet';
import {
  conflict,
  excluded,
  found,
  invalid,
  isAnyOf,
  type Db,
  type Platform,
} from '@fleet/server/platform';
import { sql } from 'kysely';
import { assignedAt, vehicleLabelSql } from '../expressions';
import type { Editor } from '../schema';
import type { Assignments } from './assignments';

/** A whole form adds a driver; an id with some fields changes one. */
export type DriverSave = (DriverForm & { id?: undefined }) | (Partial<DriverForm> & { id: string });

/** The drivers who had a consent in force on a day. */
const consentedOn = (db: Db, day: string) =>
  db
    .selectFrom('drivers')
    .where((is) =>
      is.or([
        is('consentAt', '<=', day),
        is.exists(
          is
            .selectFrom('pastConsents')
            .whereRef('driverId', '=', 'drivers.id')
            .where('grantedOn', '<=', day)
            .where('withdrawnOn', '>', day)
            .select('pastConsents.id'),
        ),
      ]),
    );

/** A consent dated before its own withdrawal, as from a stale form, would undo that. */
async function refuseWithdrawn(db: Db, consents: { id: string; consentAt?: string | null }[]) {
  const given = new Map(
    consents.flatMap(({ id, consentAt }) => (consentAt ? [[id, consentAt]] : [])),
  );
  if (given.size === 0) return;
  const withdrawals = await db
    .selectFrom('pastConsents')
    .select(['driverId', 'withdrawnOn'])
    .where(isAnyOf('driverId', [...given.keys()]))
    .orderBy('withdrawnOn', 'desc')
    .execute();
  const later = withdrawals.find(
    ({ driverId, withdrawnOn }) => withdrawnOn > (given.get(driverId) ?? ''),
  );
  if (!later) return;
  throw invalid({
    consentAt: `Consent was withdrawn on ${later.withdrawnOn}. Use that day or a later one.`,
  });
}

export function createDrivers({ database, clock, effects }: Platform, assignments: Assignments) {
  /** Drivers in the API's shape, archived ones included. */
  const select = (db: Db) =>
    db
      .selectFrom('drivers')
      .leftJoin('assignments', (join) =>
        join.onRef('assignments.driverId', '=', 'drivers.id').on(assignedAt(clock.iso())),
      )
      .leftJoin('vehicles', 'vehicles.id', 'assignments.vehicleId')
      .selectAll('drivers')
      .select([
        sql<number>`score`.as('score30d'),
        'vehicles.id as currentVehicleId',
        vehicleLabelSql<string | null>().as('vehicleLabel'),
      ]);
  const get = async (orgId: number, id: string) =>
    found(
      await select(database.forOrg(orgId)).where('drivers.id', '=', id).executeTakeFirst(),
      'Driver',
    );

  /** Up to 1,000 at a time; gives their ids in order. */
  async function save(orgId: number, saves: DriverSave[], by?: Editor): Promise<string[]> {
    if (saves.length === 0) return [];
    const db = database.forOrg(orgId);
    return database.transaction(async () => {
      const stored = await select(db)
        .where(
          isAnyOf(
            'drivers.id',
            saves.flatMap(({ id }) => id ?? []),
          ),
        )
        .where('drivers.archivedAt', 'is', null)
        .forNoKeyUpdate('drivers')
        .execute();
      const before = new Map(stored.map((row) => [row.id, row]));
      const rows = saves.map((form) => {
        const base =
          form.id === undefined
            ? { ...form, id: randomUUID() }
            : found(before.get(form.id), 'Driver');
        const { name = base.name, licenseNo = base.licenseNo } = form;
        const { licenseExpiry = base.licenseExpiry, consentAt = base.consentAt } = form;
        return { id: base.id, name, licenseNo, licenseExpiry, consentAt, createdAt: clock.iso() };
      });
      const changedConsents = rows.filter(
        ({ id, consentAt = null }) => consentAt !== (before.get(id)?.consentAt ?? null),
      );
      await refuseWithdrawn(db, changedConsents);
      await db
        .insertInto('drivers')
        .values(rows)
        .onConflict((same) =>
          same
            .columns(['orgId', 'id'])
            .doUpdateSet(excluded('name', 'licenseNo', 'licenseExpiry', 'consentAt')),
        )
        .execute();

      const ids = rows.map(({ id }) => id);
      const from = clock.iso();
      const starting = [];
      for (const [index, driverId] of ids.entries()) {
        const vehicleId = saves[index]?.currentVehicleId;
        if (
          vehicleId === undefined ||
          vehicleId === (before.get(driverId)?.currentVehicleId ?? null)
        )
          continue;
        if (vehicleId) starting.push({ driverId, vehicleId, from });
        else await assignments.endNow(orgId, 'driverId', driverId);
      }
      if (starting.length > 0) await assignments.add(orgId, starting);
      await effects.emit('driverSaved', { orgId, ids, edit: by && { by, changedConsents } });
      return ids;
    });
  }

  return {
    select,
    /** A 404 unless they are this organization's. Archived ones are found. */
    get,
    save,

    archive: (orgId: number, id: string) =>
      database.transaction(async () => {
        await assignments.endNow(orgId, 'driverId', id);
        await database
          .forOrg(orgId)
          .updateTable('drivers')
          .set({ archivedAt: sql`coalesce(archived_at, ${clock.iso()})` })
          .where('id', '=', id)
          .execute();
        await effects.emit('driverSaved', { orgId, ids: [id] });
      }),

    /** For an archived driver. The row stays, blank, so that nothing refers to a missing one. */
    async erase(orgId: number, id: string) {
      const db = database.forOrg(orgId);
      for (const stint of await db
        .selectFrom('assignments')
        .select('id')
        .where('driverId', '=', id)
        .execute()) {
        await assignments.remove(orgId, stint.id);
      }
      await db.deleteFrom('pastConsents').where('driverId', '=', id).execute();
      await db
        .updateTable('drivers')
        .set({
          name: 'Erased driver',
          licenseNo: '',
          licenseExpiry: '1970-01-01',
          consentAt: null,
          score: 100,
        })
        .where('id', '=', id)
        .execute();
    },

    /** `day` is in the organization's zone. */
    async hasConsent(orgId: number, id: string, day: string) {
      return Boolean(
        await consentedOn(database.forOrg(orgId), day)
          .select('id')
          .where('id', '=', id)
          .executeTakeFirst(),
      );
    },

    /** The consent stops holding on that day; the days before stay covered. */
    withdrawConsent: (orgId: number, driverId: string, withdrawnOn: string) =>
      database.transaction(async () => {
        const { consentAt: grantedOn } = await get(orgId, driverId);
        if (!grantedOn) throw conflict('This driver has no consent to withdraw');
        if (withdrawnOn < grantedOn)
          throw invalid({ withdrawnOn: `The consent was given later, on ${grantedOn}` });
        await database
          .forOrg(orgId)
          .insertInto('pastConsents')
          .values({ driverId, grantedOn, withdrawnOn })
          .execute();
        await save(orgId, [{ id: driverId, consentAt: null }]);
      }),

    async setScores(orgId: number, scores: { driverId: string; score: number }[]) {
      await database.query(
        `update drivers set score = fresh.score
         from json_to_recordset($2) as fresh ("driverId" uuid, score float8)
         where org_id = $1 and id = "driverId" and drivers.score <> fresh.score`,
        [orgId, JSON.stringify(scores)],
      );
    },
  };
}
export type Drivers = ReturnType<typeof createDrivers>;
