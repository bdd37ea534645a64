// For each kind of file: how its rows are planned, and how a slice of them is saved.
import type { ImportKind } from '@fleet/core/imports';
import { LICENSE_ID, type Compliance } from '@fleet/server/compliance';
import type { Fleet } from '@fleet/server/fleet';
import type { Member } from '@fleet/server/platform';
import type { Change } from './plans/change';
import { planDrivers } from './plans/drivers';
import { planDueDates } from './plans/due-dates';
import { planVehicles } from './plans/vehicles';
import type { Findings, Source } from './reading/rows';

export type Outcome = 'created' | 'updated' | 'unchanged' | { error: string };

export interface Plan extends Findings {
  /** The numbers of the rows that can be used. */
  rows: number[];
  /** Saves those from `start` up to `end`, or with `dryRun` only says what that would do. */
  apply(start: number, end: number, dryRun: boolean): Promise<Outcome[]>;
}

function planOf<Item extends { row: number }>(
  { items, ...findings }: Findings & { items: Item[] },
  apply: (items: Item[], dryRun: boolean) => Promise<Outcome[]>,
): Plan {
  return {
    ...findings,
    rows: items.map(({ row }) => row),
    apply: (start, end, dryRun) => apply(items.slice(start, end), dryRun),
  };
}

function outcomeOf(change: Change<object>): Outcome {
  if (!change.id) return 'created';
  return Object.keys(change).length > 1 ? 'updated' : 'unchanged';
}

const savedBy =
  <Form extends object>(save: (changes: Change<Form>[]) => Promise<unknown>) =>
  async (items: { change: Change<Form> }[], dryRun: boolean) => {
    const changes = items.map(({ change }) => change);
    if (!dryRun) await save(changes.filter((change) => outcomeOf(change) !== 'unchanged'));
    return changes.map(outcomeOf);
  };

export function createImporters({ fleet, compliance }: { fleet: Fleet; compliance: Compliance }) {
  const vehiclesOf = ({ db }: Member) =>
    fleet.vehicles.select(db).where('vehicles.archivedAt', 'is', null).execute();
  const driversOf = ({ db }: Member) =>
    fleet.drivers
      .select(db)
      .select((driver) => [
        driver
          .selectFrom('pastConsents')
          .select(({ fn }) => fn.max('withdrawnOn').as('day'))
          .whereRef('pastConsents.driverId', '=', 'drivers.id')
          .as('withdrawnOn'),
        driver
          .selectFrom('complianceItems')
          .select(({ fn }) => fn.max('dueDate').as('day'))
          .whereRef('complianceItems.subjectId', '=', 'drivers.id')
          .where('requirementId', '=', LICENSE_ID)
          .where('completedOn', 'is not', null)
          .as('renewedExpiry'),
      ])
      .where('drivers.archivedAt', 'is', null)
      .execute();

  return {
    vehicles: async (member, source) =>
      planOf(
        planVehicles(source, await vehiclesOf(member), member.org.unit),
        savedBy((changes) => fleet.vehicles.save(member.org.id, changes)),
      ),
    drivers: async (member, source) =>
      planOf(
        planDrivers(source, await driversOf(member), await vehiclesOf(member)),
        savedBy((changes) => fleet.drivers.save(member.org.id, changes, member.user)),
      ),
    compliance: async (member, source) =>
      planOf(
        planDueDates(source, {
          vehicles: await vehiclesOf(member),
          drivers: await driversOf(member),
        }),
        (rows, dryRun) => compliance.importDueDates(member, rows, { dryRun }),
      ),
  } satisfies Record<ImportKind, (member: Member, source: Source) => Promise<Plan>>;
}
