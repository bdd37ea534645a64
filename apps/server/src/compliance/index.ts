// Compliance: requirements, items and their evidence, reminders, fitness to drive and audits.
import { serveAuditPack } from './audit/pack';
import { importDueDates, type DueDateRow } from './items/due-dates';
import { serveItems } from './items/routes';
import { noteEditedConsents, serveConsent } from './records/consent';
import { serveDocuments } from './records/documents';
import { serveHistory } from './records/history';
import { eraseDriver, exportDriver } from './records/personal-data';
import { serveRules } from './rules/routes';
import { scopeOf, takeTurn, type Actor, type Parts, type Scope } from './scope';
import { reconcile } from './standing/reconcile';
import { serveViews } from './views/routes';
import { keepRounds } from './watch/rounds';
import { noteUnfitTrips } from './watch/trips';

export { LICENSE_ID } from './rules/requirements';
export { complianceMigrations } from './schema';
export { ROUND_JOB } from './watch/rounds';

export function createCompliance({ platform, accounts, notices, fleet, tracking }: Parts) {
  const parts = { platform, accounts, notices, fleet, tracking };
  const { effects, live } = platform;
  const scopeFor = async (orgId: number) => scopeOf(parts, { org: await accounts.org(orgId) });

  serveRules(parts);
  serveItems(parts);
  serveViews(parts);
  serveConsent(parts);
  serveAuditPack(parts);
  serveDocuments(platform);
  serveHistory(platform);
  keepRounds(parts);

  async function followSaved(scope: Scope, ids: string[]) {
    await reconcile(scope, ids);
    live.changed(scope.org.id, ['compliance']);
  }
  effects.on('vehicleSaved', async ({ orgId, ids }) => followSaved(await scopeFor(orgId), ids));
  effects.on('driverSaved', async ({ orgId, ids, edit }) => {
    const scope = { ...(await scopeFor(orgId)), user: edit?.by };
    await followSaved(scope, ids);
    if (edit) await noteEditedConsents(scope, edit.changedConsents);
  });
  effects.on('tripsStarted', async ({ orgId, trips }) =>
    noteUnfitTrips(await scopeFor(orgId), trips),
  );
  effects.on('userRemoved', async ({ orgId, userId }) => {
    const scope = await scopeFor(orgId);
    await takeTurn(scope);
    for (const table of ['complianceItems', 'complianceChecks'] as const) {
      await scope.db
        .updateTable(table)
        .set({ ownerId: null })
        .where('ownerId', '=', userId)
        .execute();
    }
    live.changed(orgId, ['compliance']);
  });

  return {
    importDueDates: (actor: Actor, rows: readonly DueDateRow[], { dryRun }: { dryRun: boolean }) =>
      importDueDates(scopeOf(parts, actor), rows, dryRun),
    exportDriver: async (orgId: number, driverId: string) =>
      exportDriver(await scopeFor(orgId), driverId),
    /** Archive the driver first. */
    eraseDriver: async (orgId: number, driverId: string) =>
      eraseDriver(await scopeFor(orgId), driverId),
  };
}
export type Compliance = ReturnType<typeof createCompliance>;
