// Who drove what and when. A vehicle has one driver at a time, and a driver one vehicle.
import { randomUUID } from 'node:crypto';
import { toIso } from '@fleet/core/common';
import type { AssignmentForm, Span } from '@fleet/core/fleet';
import { found, invalid, isAnyOf, type Db, type Platform } from '@fleet/server/platform';
import { assignedAt, checkSpan, overlaps, requireListed, vehicleLabelSql } from '../expressions';
import { fitIn, isSamePair, outside, type Stint } from './stints';

/** Ids are compared as text, in the lower case that the database gives them. */
const stintOf = ({ driverId, vehicleId, from, to = null }: AssignmentForm, id: string): Stint => ({
  id,
  driverId: driverId.toLowerCase(),
  vehicleId: vehicleId.toLowerCase(),
  from,
  to,
});

/** The past of an archived vehicle or driver can be corrected, but not run on into the present. */
async function checkEndsBeforeArchiving(db: Db, { vehicleId, driverId, to }: Stint) {
  for (const [table, kind, id] of [
    ['vehicles', 'Vehicle', vehicleId],
    ['drivers', 'Driver', driverId],
  ] as const) {
    const row = await db
      .selectFrom(table)
      .select('archivedAt')
      .where('id', '=', id)
      .executeTakeFirst();
    const { archivedAt } = found(row, kind);
    if (archivedAt && (!to || to > archivedAt)) {
      throw invalid({ to: `End it no later than when the ${kind.toLowerCase()} was archived` });
    }
  }
}

export function createAssignments({ database, clock, effects }: Platform) {
  const select = (db: Db) =>
    db
      .selectFrom('assignments')
      .innerJoin('drivers', 'drivers.id', 'assignments.driverId')
      .innerJoin('vehicles', 'vehicles.id', 'assignments.vehicleId')
      .selectAll('assignments')
      .select(['drivers.name as driverName', vehicleLabelSql().as('vehicleLabel')]);
  const get = async (orgId: number, id: string) =>
    found(
      await select(database.forOrg(orgId)).where('assignments.id', '=', id).executeTakeFirst(),
      'Assignment',
    );

  const exclusively = <Result>(orgId: number, work: (db: Db) => Promise<Result>) =>
    database.transaction(async () => {
      await database.lock(`assignments:${orgId}`);
      return work(database.forOrg(orgId));
    });

  const announce = (orgId: number, stints: Stint[], { from, to }: Pick<Stint, 'from' | 'to'>) =>
    effects.emit('assignmentsChanged', {
      orgId,
      vehicleIds: [...new Set(stints.map((stint) => stint.vehicleId))],
      driverIds: [...new Set(stints.map((stint) => stint.driverId))],
      from,
      to,
    });

  async function replace(db: Db, gone: Stint[], added: Stint[]) {
    if (gone.length > 0)
      await db
        .deleteFrom('assignments')
        .where(
          isAnyOf(
            'id',
            gone.map(({ id }) => id),
          ),
        )
        .execute();
    if (added.length > 0) await db.insertInto('assignments').values(added).execute();
  }

  /** Each takes its span from those before it, in order. */
  async function place(orgId: number, db: Db, wanted: Stint[]) {
    wanted.forEach(checkSpan);
    const from = wanted.map((stint) => stint.from).sort()[0];
    if (!from) return;
    const before = await db
      .selectFrom('assignments')
      .select(['id', 'driverId', 'vehicleId', 'from', 'to'])
      .where(({ or }) =>
        or(
          (['vehicleId', 'driverId'] as const).map((column) =>
            isAnyOf(
              column,
              wanted.map((stint) => stint[column]),
            ),
          ),
        ),
      )
      .where(overlaps('assignments', from, null))
      .execute();
    const after = wanted.reduce(fitIn, before);
    const [stored, kept] = [new Set(before), new Set(after)];
    const [gone, added] = [
      before.filter((stint) => !kept.has(stint)),
      after.filter((stint) => !stored.has(stint)),
    ];
    await replace(db, gone, added);
    const to = wanted.every((stint) => stint.to)
      ? wanted
          .map((stint) => stint.to)
          .sort()
          .at(-1)
      : null;
    await announce(orgId, [...gone, ...added], { from, to: to ?? null });
  }

  async function take(orgId: number, db: Db, id: string) {
    const stint = await get(orgId, id);
    await db.deleteFrom('assignments').where('id', '=', id).execute();
    return stint;
  }

  return {
    select,
    get,
    /** Up to 1,000 at a time; gives their ids in order. */
    add: (orgId: number, forms: AssignmentForm[]) =>
      exclusively(orgId, async (db) => {
        await requireListed(db, 'vehicles', ...forms.map((form) => form.vehicleId));
        await requireListed(db, 'drivers', ...forms.map((form) => form.driverId));
        const stints = forms.map((form) => stintOf(form, randomUUID()));
        await place(orgId, db, stints);
        return stints.map(({ id }) => id);
      }),
    correct: (orgId: number, id: string, form: Partial<AssignmentForm>) =>
      exclusively(orgId, async (db) => {
        const before = await take(orgId, db, id);
        const after = stintOf({ ...before, ...form }, before.id);
        await checkEndsBeforeArchiving(db, after);
        await place(orgId, db, [after]);
        if (!isSamePair(before, after))
          await effects.emit('assignmentRemoved', { ...before, orgId });
        await announce(orgId, [before], before);
      }),
    remove: (orgId: number, id: string) =>
      exclusively(orgId, async (db) => {
        const before = await take(orgId, db, id);
        await effects.emit('assignmentRemoved', { ...before, orgId });
        await announce(orgId, [before], before);
      }),

    /** Ends what a vehicle or driver has now, and drops what was planned for them. */
    endNow: (orgId: number, column: 'vehicleId' | 'driverId', id: string) =>
      exclusively(orgId, async (db) => {
        const rest = { from: clock.iso(), to: null };
        const ended = await db
          .selectFrom('assignments')
          .selectAll()
          .where(column, '=', id)
          .where(overlaps('assignments', rest.from, rest.to))
          .execute();
        await replace(
          db,
          ended,
          ended.flatMap((stint) => outside(stint, rest)),
        );
        if (ended.length > 0) await announce(orgId, ended, rest);
      }),

    async driverAt(orgId: number, vehicleId: string, ts: number) {
      const assigned = await database
        .forOrg(orgId)
        .selectFrom('assignments')
        .select('driverId')
        .where('vehicleId', '=', vehicleId)
        .where(assignedAt(toIso(ts)))
        .executeTakeFirst();
      return assigned?.driverId ?? null;
    },

    /** The vehicles' assignments that touch a period, oldest first; an open end is Infinity. */
    async spans(orgId: number, vehicleIds: string[], period: Span) {
      const rows = await database
        .forOrg(orgId)
        .selectFrom('assignments')
        .select(['vehicleId', 'driverId', 'from', 'to'])
        .where(isAnyOf('vehicleId', vehicleIds))
        .where(
          overlaps(
            'assignments',
            toIso(period.from),
            period.to === Infinity ? null : toIso(period.to),
          ),
        )
        .orderBy('from')
        .execute();
      return rows.map((row) => ({
        ...row,
        from: Date.parse(row.from),
        to: row.to ? Date.parse(row.to) : Infinity,
      }));
    },
  };
}
export type Assignments = ReturnType<typeof createAssignments>;
