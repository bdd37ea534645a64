// Who drove what and when. A vehicle has one driver at a time, and a driver one vehicle.
import { toIso } from '@fleet/core/common';
import type { AssignmentForm, Span } from '@fleet/core/fleet';
import { found, isAnyOf, type Db, type Platform } from '@fleet/server/platform';
import { assignedAt, checkSpan, overlaps, requireListed, vehicleLabelSql } from '../expressions';

interface Stint {
  driverId: string;
  vehicleId: string;
  from: string;
  to: string | null;
}

type Pair = Pick<Stint, 'driverId' | 'vehicleId'>;
const isSamePair = (a: Pair, b: Pair) => a.driverId === b.driverId && a.vehicleId === b.vehicleId;

/** The parts of `stint` that lie outside `taken`. */
function outside(stint: Stint, taken: Pick<Stint, 'from' | 'to'>): Stint[] {
  const before = stint.from < taken.from ? [{ ...stint, to: taken.from }] : [];
  const after =
    taken.to && (!stint.to || stint.to > taken.to) ? [{ ...stint, from: taken.to }] : [];
  return [...before, ...after];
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

  async function cutOut(
    db: Db,
    rivals: (Stint & { id: string })[],
    taken: Pick<Stint, 'from' | 'to'>,
  ) {
    if (rivals.length === 0) return;
    await db
      .deleteFrom('assignments')
      .where(
        isAnyOf(
          'id',
          rivals.map(({ id }) => id),
        ),
      )
      .execute();
    const kept = rivals.flatMap(({ id, ...stint }) =>
      outside(stint, taken).map((part, index) => (index === 0 ? { ...part, id } : part)),
    );
    if (kept.length > 0) await db.insertInto('assignments').values(kept).execute();
  }

  /** With no end given, it runs until the next assignment begins, so later history is kept. */
  async function place(orgId: number, db: Db, form: AssignmentForm, id?: string) {
    const { driverId, vehicleId, from } = form;
    checkSpan(form);
    const touching = await db
      .selectFrom('assignments')
      .selectAll()
      .where((is) => is.or([is('vehicleId', '=', vehicleId), is('driverId', '=', driverId)]))
      .where(overlaps('assignments', from, form.to ?? null))
      .orderBy('from')
      .execute();
    const next = touching.find((other) => other.from > from && !isSamePair(other, form));
    const stint = { driverId, vehicleId, from, to: form.to ?? next?.from ?? null };
    const rivals = touching.filter((other) => !stint.to || other.from < stint.to);
    await cutOut(db, rivals, stint);
    const placed = await db
      .insertInto('assignments')
      .values({ ...stint, id })
      .returning('id')
      .executeTakeFirstOrThrow();
    await announce(orgId, [stint, ...rivals], stint);
    return placed.id;
  }

  async function take(orgId: number, db: Db, id: string) {
    const stint = await get(orgId, id);
    await db.deleteFrom('assignments').where('id', '=', id).execute();
    return stint;
  }

  return {
    select,
    get,
    add: (orgId: number, form: AssignmentForm) =>
      exclusively(orgId, async (db) => {
        await requireListed(db, 'vehicles', form.vehicleId);
        await requireListed(db, 'drivers', form.driverId);
        return place(orgId, db, form);
      }),
    correct: (orgId: number, id: string, form: Partial<AssignmentForm>) =>
      exclusively(orgId, async (db) => {
        const before = await take(orgId, db, id);
        const after = { ...before, ...form };
        await place(orgId, db, after, id);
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
        await cutOut(db, ended, rest);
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
