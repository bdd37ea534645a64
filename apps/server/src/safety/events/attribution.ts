// Keeps each event with the driver of its time as assignments and consents are corrected.
import { dayOf } from '@fleet/core/common';
import { monitoringTypes } from '@fleet/core/safety';
import { isAnyOf, type Db } from '@fleet/server/platform';
import { sql, type InferResult } from 'kysely';
import type { SafetyDeps } from '../deps';
import type { Scores } from '../scores/scores';
import { vehicleLock } from './raise';

const withAssignedDriver = (db: Db) =>
  db
    .selectFrom('safetyEvents as event')
    .leftJoin('assignments', (join) =>
      join
        .onRef('assignments.vehicleId', '=', 'event.vehicleId')
        .onRef('assignments.from', '<=', 'event.ts')
        .on(sql<boolean>`coalesce(assignments."to", 'infinity') > event.ts`),
    )
    .select(['event.id', 'ts', 'type', 'event.driverId', 'withheldFrom'])
    .select('assignments.driverId as assignedId');
type Candidate = InferResult<ReturnType<typeof withAssignedDriver>>[number];

export function followCorrections(deps: SafetyDeps, scores: Scores): void {
  const { platform, accounts, fleet, video } = deps;
  const { database, effects, live } = platform;

  /** With `afresh`, the events count as newly arrived; otherwise a later consent can relink them. */
  async function relink(orgId: number, candidates: Candidate[], afresh: boolean) {
    if (candidates.length === 0) return;
    const org = await accounts.org(orgId);
    const consents = new Map<string, boolean>();
    async function mayLink(driverId: string, ts: string) {
      const day = dayOf(Date.parse(ts), org.timeZone);
      const known =
        consents.get(driverId + day) ?? (await fleet.drivers.hasConsent(orgId, driverId, day));
      consents.set(driverId + day, known);
      return known;
    }

    const moves = new Map<
      string,
      { driverId: string | null; withheldFrom: string | null; ids: string[] }
    >();
    const affected = new Set<string>();
    for (const event of candidates) {
      const { assignedId } = event;
      const lacksConsent =
        assignedId !== null &&
        monitoringTypes.includes(event.type) &&
        (assignedId === event.withheldFrom || !(await mayLink(assignedId, event.ts)));
      const driverId = lacksConsent ? null : assignedId;
      const withheldFrom = lacksConsent && afresh ? assignedId : event.withheldFrom;
      if (driverId === event.driverId && withheldFrom === event.withheldFrom) continue;
      const key = `${driverId} ${withheldFrom}`;
      const move = moves.get(key) ?? { driverId, withheldFrom, ids: [] };
      move.ids.push(event.id);
      moves.set(key, move);
      for (const id of [driverId, event.driverId]) if (id) affected.add(id);
    }
    if (moves.size === 0) return;

    await scores.lock(orgId, [...affected]);
    for (const { ids, ...link } of moves.values()) {
      await database
        .forOrg(orgId)
        .updateTable('safetyEvents')
        .set(link)
        .where(isAnyOf('id', ids))
        .execute();
      await video.clips.setEventDriver(orgId, ids, link.driverId);
    }
    await scores.refresh(org, [...affected]);
    live.changed(orgId, ['events']);
  }

  effects.on('assignmentsChanged', async ({ orgId, vehicleIds, from, to }) => {
    for (const vehicleId of vehicleIds.toSorted()) await database.lock(vehicleLock(vehicleId));
    const candidates = await withAssignedDriver(database.forOrg(orgId))
      .where(isAnyOf('event.vehicleId', vehicleIds))
      .where('ts', '>=', from)
      .where('ts', '<', to ?? 'infinity')
      .execute();
    await relink(orgId, candidates, true);
  });

  effects.on('driverSaved', async ({ orgId, ids }) => {
    const candidates = await withAssignedDriver(database.forOrg(orgId))
      .innerJoin('drivers', 'drivers.id', 'assignments.driverId')
      .where(isAnyOf('assignments.driverId', ids))
      .where('type', 'in', monitoringTypes)
      .whereRef('withheldFrom', 'is distinct from', 'assignments.driverId')
      // Linked events well inside the consent stay as they are, whatever the time zone.
      .where(sql<boolean>`(event.driver_id is null or consent_at is null or ts < consent_at + 2)`)
      .execute();
    await relink(orgId, candidates, false);
  });
}
