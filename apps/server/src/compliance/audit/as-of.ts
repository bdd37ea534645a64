// A subject's file as it stood at the end of a past day.
import { dayOf, lookupBy } from '@fleet/core/common';
import { checkSubject, makesUnfit, statusOn } from '@fleet/core/compliance';
import { isAnyOf } from '@fleet/server/platform';
import { consentPeriods } from '../records/consent';
import { historyOf, type FullEntry } from '../records/history';
import type { DatedRequirement } from '../rules/requirements';
import type { Item } from '../schema';
import type { Scope } from '../scope';
import { loadSubjects } from '../standing/subjects';

const by = (day: string, happenedOn: string | null) =>
  happenedOn && happenedOn <= day ? happenedOn : null;

/** Records count from the day they took effect; edits from the day they were made. */
function itemOn(day: string, item: Item, history: FullEntry[]): Item[] {
  if (by(day, item.removedOn)) return [];
  const entries = history.filter(({ itemId, undone }) => itemId === item.id && !undone);
  const laterMove = entries.find((entry) => entry.action === 'rescheduled' && entry.day > day);
  const laterLimit = entries.find(
    (entry) => entry.action === 'edited' && entry.day > day && by(day, entry.previousDueDate),
  );
  const failure = entries.findLast((entry) => entry.action === 'failed' && entry.day <= day);
  if (item.openedOn > day && !failure && !by(day, item.completedOn)) return [];
  return [
    {
      ...item,
      dueDate: laterMove?.previousDueDate ?? item.dueDate,
      completedOn: by(day, item.completedOn),
      failedOn: failure?.day ?? null,
      limitPassedOn: laterLimit?.previousDueDate ?? by(day, item.limitPassedOn),
      forecastOn: null,
    },
  ];
}

async function loadRecords({ db }: Scope, ids: readonly string[]) {
  const ofSubject = isAnyOf('subjectId', ids);
  const items = await db
    .selectFrom('complianceItems')
    .selectAll()
    .where(ofSubject)
    .orderBy('completedOn')
    .execute();
  const exemptions = await db.selectFrom('exemptions').selectAll().where(ofSubject).execute();
  const retirements = await db
    .selectFrom('statusSpans')
    .select(['vehicleId', 'from', 'to'])
    .where(isAnyOf('vehicleId', ids))
    .where('status', '=', 'retired')
    .orderBy('from')
    .execute();
  return {
    itemsOf: lookupBy(items, ({ subjectId }) => subjectId),
    exemptionsOf: lookupBy(exemptions, ({ subjectId }) => subjectId),
    retirementsOf: lookupBy(retirements, ({ vehicleId }) => vehicleId),
    entriesOf: lookupBy(await historyOf(db, ids), ({ subjectId }) => subjectId),
    consentsOf: lookupBy(await consentPeriods(db, ids), ({ driverId }) => driverId),
  };
}

export async function filesAsOf(
  scope: Scope,
  ids: readonly string[],
  rules: DatedRequirement[],
  asOf: string,
) {
  const records = await loadRecords(scope, ids);
  const local = (at: string | null) => (at ? dayOf(Date.parse(at), scope.org.timeZone) : null);

  return (await loadSubjects(scope.db, ids)).map((who) => {
    const retired = records
      .retirementsOf(who.id)
      .find(({ from, to }) => by(asOf, local(from)) && !by(asOf, local(to)));
    const leftOn = local(retired?.from ?? null) ?? by(asOf, local(who.archivedAt));
    // A leaver is judged on their last day: what ran out afterwards was no breach.
    const day = leftOn ?? asOf;
    const history = records.entriesOf(who.id);
    const consents = records.consentsOf(who.id).filter(({ givenOn }) => givenOn <= asOf);
    const exemptions = records
      .exemptionsOf(who.id)
      .filter(({ since, endedOn }) => since <= day && !by(day, endedOn));
    const file = {
      who: {
        ...who,
        hasConsent: consents.some(
          ({ givenOn, withdrawnOn }) => givenOn <= day && !by(day, withdrawnOn),
        ),
      },
      items: records.itemsOf(who.id).flatMap((item) => itemOn(day, item, history)),
      exemptFrom: exemptions.map(({ requirementId }) => requirementId),
    };
    // Before a requirement was set up, only a record of it says that it applied.
    const inForce = rules.filter(
      (rule) =>
        !by(day, rule.removedOn) &&
        (rule.createdOn <= day || file.items.some(({ key }) => key === rule.id)),
    );
    const checks = checkSubject(inForce, file).map((check) => {
      const status = statusOn(day, check);
      const reason = exemptions.find(({ requirementId }) => requirementId === check.key)?.reason;
      const isPastLimit = file.items.some(
        (item) => item.id === check.itemId && !item.completedOn && item.limitPassedOn,
      );
      return {
        ...check,
        status,
        reason,
        isPastLimit,
        unfit: makesUnfit(status, check.blocksDriving),
      };
    });
    return {
      who,
      leftOn,
      checks,
      consents: consents.map(({ givenOn, withdrawnOn }) => ({
        givenOn,
        withdrawnOn: by(asOf, withdrawnOn),
      })),
      history: history
        .filter((entry) => entry.day <= asOf)
        .map((entry) => ({ ...entry, enteredOn: local(entry.at) })),
      wasKnown: Boolean(by(asOf, local(who.createdAt))) || file.items.length > 0,
    };
  });
}

export type AuditFile = Awaited<ReturnType<typeof filesAsOf>>[number];
