// SQL and checks that vehicles, devices and drivers share.
import { invalid, isAnyOf, notFound, type Db } from '@fleet/server/platform';
import { sql } from 'kysely';

/** The name, or the plate, of the row joined as `vehicles`. */
export const vehicleLabelSql = <Label extends string | null = string>() =>
  sql<Label>`coalesce(vehicles.name, vehicles.plate)`;

/** Whether the row of a table with `from` and `to` touches a time span; a null end is open. */
export const overlaps = (table: string, from: string, to: string | null) =>
  sql<boolean>`${sql.ref(`${table}.from`)} < ${to ?? 'infinity'} and coalesce(${sql.ref(`${table}.to`)}, 'infinity') > ${from}`;

/** Whether the row joined as `assignments` is in force at a time. */
export const assignedAt = (at: string) =>
  sql<boolean>`assignments."from" <= ${at} and coalesce(assignments."to", 'infinity') > ${at}`;

export function checkSpan({ from, to }: { from: string; to?: string | null }): void {
  if (to && to <= from) throw invalid({ to: 'The end must come after the start' });
}

/** A 404 unless the rows are this organization's and not archived. */
export async function requireListed(db: Db, table: 'vehicles' | 'drivers', ...ids: string[]) {
  const rows = await db
    .selectFrom(table)
    .select('id')
    .where(isAnyOf('id', ids))
    .where('archivedAt', 'is', null)
    .execute();
  if (rows.length < new Set(ids).size) throw notFound(table === 'vehicles' ? 'Vehicle' : 'Driver');
}
