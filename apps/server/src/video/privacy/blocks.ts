// Applies the consent block: gathers who drove and who had consented, and asks the rule.
import { dayBounds, dayOf, lookupBy, toIso } from '@fleet/core/common';
import type { Camera } from '@fleet/core/devices';
import type { Span } from '@fleet/core/fleet';
import {
  blockExplanations,
  cameraBlockDuring,
  isInward,
  type BlockReason,
  type DriverHistory,
} from '@fleet/core/video';
import type { Accounts } from '@fleet/server/accounts';
import { forbidden, isAnyOf, type Db, type Platform } from '@fleet/server/platform';

export interface Zoned {
  id: number;
  timeZone: string;
}

type Footage = Span & { vehicleId: string };

const byVehicle = <Row extends { vehicleId: string }>(rows: Row[]) =>
  lookupBy(rows, ({ vehicleId }) => vehicleId);

/** Those that touch the span, and each vehicle's last one before it. */
const assignmentsUpTo = (db: Db, vehicleIds: string[], { from, to }: Span) =>
  db
    .selectFrom('assignments')
    .select(['vehicleId', 'driverId', 'from', 'to'])
    .where(isAnyOf('vehicleId', vehicleIds))
    .where('from', '<=', toIso(to))
    .where((is) =>
      is.not(
        is.exists(
          is
            .selectFrom('assignments as later')
            .select('later.id')
            .whereRef('later.vehicleId', '=', 'assignments.vehicleId')
            .whereRef('later.from', '>', 'assignments.from')
            .where('later.from', '<=', toIso(from)),
        ),
      ),
    )
    .execute();

async function consentReader(db: Db, driverIds: string[], timeZone: string) {
  const consents = await db
    .selectFrom('drivers')
    .leftJoin('pastConsents', 'pastConsents.driverId', 'drivers.id')
    .select(['drivers.id', 'consentAt', 'grantedOn', 'withdrawnOn'])
    .where(isAnyOf('drivers.id', driverIds))
    .execute();
  const consentsOf = lookupBy(consents, ({ id }) => id);

  function hasConsent(driverId: string, at: number) {
    const day = dayOf(at, timeZone);
    return consentsOf(driverId).some(
      ({ consentAt, grantedOn, withdrawnOn }) =>
        (consentAt && consentAt <= day) ||
        (grantedOn && withdrawnOn && grantedOn <= day && day < withdrawnOn),
    );
  }

  /** The moments of a span at which a time without consent began: its start, or a withdrawal. */
  function lapsesDuring(driverId: string, { from, to }: Span) {
    const withdrawals = consentsOf(driverId)
      .flatMap(({ withdrawnOn }) => (withdrawnOn ? dayBounds(withdrawnOn, timeZone).from : []))
      .filter((at) => from < at && at < to);
    return [from, ...withdrawals].filter((at) => !hasConsent(driverId, at));
  }

  return { hasConsent, lapsesDuring };
}

export function createBlocks({ database, clock, effects }: Platform, accounts: Accounts) {
  // Judged at once, because erasing a driver removes their consents along with their assignments.
  effects.on('assignmentRemoved', async ({ orgId, vehicleId, driverId, from, to }) => {
    const db = database.forOrg(orgId);
    const { timeZone } = await accounts.org(orgId);
    const { lapsesDuring } = await consentReader(db, [driverId], timeZone);
    const stint = { from: Date.parse(from), to: to ? Date.parse(to) : Infinity };
    for (const at of lapsesDuring(driverId, stint).filter((lapse) => lapse <= clock.now())) {
      await db
        .insertInto('removedAssignments')
        .values({ vehicleId, driverId, from: toIso(at) })
        .execute();
    }
  });

  async function histories(org: Zoned, vehicleIds: string[], span: Span) {
    const db = database.forOrg(org.id);
    const ofVehicles = isAnyOf('vehicleId', vehicleIds);
    const [assigned, removed, cleared] = await Promise.all([
      assignmentsUpTo(db, vehicleIds, span),
      db.selectFrom('removedAssignments').selectAll().where(ofVehicles).execute(),
      db
        .selectFrom('viewLog')
        .select(['vehicleId', 'at'])
        .where(ofVehicles)
        .where('action', '=', 'block_cleared')
        .execute(),
    ]);
    const driverIds = [...assigned, ...removed].map(({ driverId }) => driverId);
    const { hasConsent } = await consentReader(db, driverIds, org.timeZone);
    const [assignedTo, removedFrom] = [byVehicle(assigned), byVehicle(removed)];
    const clearedOn = byVehicle(cleared);

    return (vehicleId: string): DriverHistory => {
      const stints = assignedTo(vehicleId).map(({ driverId, from, to }) => ({
        driverId,
        from: Date.parse(from),
        to: to ? Date.parse(to) : Infinity,
      }));
      // A removed assignment counts as one that ended at once, unless another took its place.
      const remnants = removedFrom(vehicleId)
        .map(({ driverId, from }) => ({
          driverId,
          from: Date.parse(from),
          to: Date.parse(from) + 1,
        }))
        .filter(({ driverId, from }) => !hasConsent(driverId, from))
        .filter(({ from }) => !stints.some((stint) => stint.from <= from && from < stint.to));
      return {
        assignments: [...stints, ...remnants].sort((a, b) => a.from - b.from),
        clearings: clearedOn(vehicleId).map(({ at }) => Date.parse(at)),
        hasConsent,
      };
    };
  }

  /** For each piece of footage in turn, why the inward cameras are blocked, or null. */
  async function blocksDuring(org: Zoned, footage: Footage[]): Promise<(BlockReason | null)[]> {
    if (footage.length === 0) return [];
    const historyOf = await histories(org, [...new Set(footage.map((piece) => piece.vehicleId))], {
      from: Math.min(...footage.map(({ from }) => from)),
      to: Math.max(...footage.map(({ to }) => to)),
    });
    return footage.map((piece) => cameraBlockDuring(historyOf(piece.vehicleId), piece));
  }

  const blockOf = async (org: Zoned, vehicleId: string, { from, to }: Span) =>
    (await blocksDuring(org, [{ vehicleId, from, to }]))[0] ?? null;

  return {
    blocksDuring,
    blockOf,
    /** Holds only the vehicles that are blocked at that moment. */
    async blocksOf(org: Zoned, vehicleIds: string[], at: number) {
      const footage = vehicleIds.map((vehicleId) => ({ vehicleId, from: at, to: at }));
      const reasons = await blocksDuring(org, footage);
      return new Map(
        vehicleIds.flatMap((id, index) => (reasons[index] ? [[id, reasons[index]] as const] : [])),
      );
    },
    /** A 403 that says why, if the camera may not be seen during the span. */
    async assertVisible(org: Zoned, vehicleId: string, camera: Camera, span: Span) {
      const reason = isInward(camera) && (await blockOf(org, vehicleId, span));
      if (reason) throw forbidden(blockExplanations[reason], 'camera_blocked');
    },
  };
}
export type Blocks = ReturnType<typeof createBlocks>;
