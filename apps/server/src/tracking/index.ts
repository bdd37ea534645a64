// Positions, and all that follows from them: markers, trips, totals and visits.
import { SECOND } from '@fleet/core/common';
import type { Fleet } from '@fleet/server/fleet';
import type { Platform } from '@fleet/server/platform';
import { baseMapMigrations, createBaseMap } from './basemap';
import { createDeriver } from './derive/deriver';
import { serveHistory } from './history/routes';
import { readRoute, trackOf } from './history/stored';
import { createTotals } from './history/totals';
import { createPipeline } from './ingest/pipeline';
import { deliverWaiting } from './ingest/waiting';
import { serveLatest } from './latest';
import { servePlaces } from './places/routes';
import { reportingVehicleIds } from './reporting';
import { positionMigrations } from './schema';
import { PACK_EVERY_MS, packDueBatches } from './store/closing';
import { createRetention } from './store/retention';

export const trackingMigrations = { ...positionMigrations, ...baseMapMigrations };

const WAITING_JOB = 'deliver-waiting-positions';
const PACK_JOB = 'pack-positions';

export function createTracking({ platform, fleet }: { platform: Platform; fleet: Fleet }) {
  const { database, jobs } = platform;
  const pipeline = createPipeline(platform, fleet);
  const latest = serveLatest(platform);
  const { deriveAll } = createDeriver({ platform, fleet });
  const totals = createTotals(platform);
  serveHistory({ platform, fleet }, latest, totals);
  createBaseMap({ platform });
  servePlaces(platform);
  jobs.every(WAITING_JOB, 2 * SECOND, () => deliverWaiting(platform, pipeline));
  jobs.every(PACK_JOB, PACK_EVERY_MS, () => packDueBatches(platform));

  return {
    ingest: pipeline.ingest,
    isBusy: pipeline.isBusy,
    ...latest,
    reportingVehicleIds: (orgId: number) =>
      reportingVehicleIds(database.forOrg(orgId), platform.clock.now()),
    ...totals,
    ...createRetention(platform),

    /** The believed fixes between two times, both included, each with a speed and a heading. */
    async fixes(orgId: number, vehicleId: string, from: number, to: number) {
      const vehicle = await trackOf(database.forOrg(orgId), vehicleId);
      return (await readRoute(database, vehicle, { from, to })).route;
    },

    /** Does now what the jobs would do within seconds, so that trips and totals are up to date. */
    async catchUp() {
      await jobs.runNow(WAITING_JOB);
      await deriveAll();
    },

    /** Packs every closed day now. */
    pack: () => jobs.instead(PACK_JOB, () => packDueBatches(platform, { isEager: true })),
  };
}
export type Tracking = ReturnType<typeof createTracking>;
