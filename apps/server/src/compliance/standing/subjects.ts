// Vehicles and drivers in one shape.
import type { SubjectType } from '@fleet/core/compliance';
import type { VehicleType } from '@fleet/core/fleet';
import { vehicleLabelSql } from '@fleet/server/fleet';
import { found, isAnyOf, type Db } from '@fleet/server/platform';
import { sql } from 'kysely';
import { takeTurn, type Scope } from '../scope';

export function selectSubjects(db: Db) {
  const vehicles = db
    .selectFrom('vehicles')
    .select(['id', 'createdAt', 'archivedAt', 'group'])
    .select([
      sql<SubjectType>`'vehicle'`.as('subject'),
      vehicleLabelSql().as('label'),
      'sortKey',
      sql<string>`concat_ws(' · ', case when name is not null then plate end, initcap(type), "group")`.as(
        'detail',
      ),
      sql<VehicleType | null>`type`.as('type'),
      sql<boolean>`archived_at is null and status <> 'retired'`.as('active'),
      sql<string | null>`null::date`.as('licenseExpiry'),
      sql<string | null>`null::date`.as('consentAt'),
    ]);
  const drivers = db
    .selectFrom('drivers')
    .select(['id', 'createdAt', 'archivedAt'])
    .select([
      sql<string | null>`null::text`.as('group'),
      sql<SubjectType>`'driver'`.as('subject'),
      'name as label',
      sql<string>`lower(name)`.as('sortKey'),
      sql<string>`'License ' || license_no`.as('detail'),
      sql<VehicleType | null>`null::text`.as('type'),
      sql<boolean>`archived_at is null`.as('active'),
      sql<string | null>`license_expiry`.as('licenseExpiry'),
      'consentAt',
    ]);
  return db.selectFrom(vehicles.unionAll(drivers).as('subjects'));
}

export const loadSubjects = (db: Db, ids: readonly string[]) =>
  selectSubjects(db).selectAll().where(isAnyOf('id', ids)).orderBy('sortKey').execute();

export type Subject = Awaited<ReturnType<typeof loadSubjects>>[number];

/** Archived ones are found, since their records stay. */
export const subjectById = async (db: Db, id: string) =>
  found((await loadSubjects(db, [id]))[0], 'Vehicle or driver');

/** Takes locks in the order that saving a vehicle or driver does, so the two cannot deadlock. */
export async function lockSubjects(scope: Scope, ids: readonly string[]) {
  for (const table of ['vehicles', 'drivers'] as const) {
    await scope.db
      .selectFrom(table)
      .select('id')
      .where(isAnyOf('id', ids))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
  }
  await takeTurn(scope);
}
