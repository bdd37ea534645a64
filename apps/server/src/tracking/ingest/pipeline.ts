// The way in for every protocol: checks reports, queues them fairly, and commits them in groups.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, sum } from '@fleet/core/common';
import type { PositionReport } from '@fleet/core/devices';
import type { IngestResult } from '@fleet/core/tracking';
import { type Fleet, type KnownDevice, pairingAt } from '@fleet/server/fleet';
import type { Platform } from '@fleet/server/platform';
import { Counter, Gauge } from 'prom-client';
import type { TrackId } from '../schema';
import type { StoredReport } from '../store/packing';
import { admit, troubleIn } from './admit';
import type { Delivery } from './changes';
import { createCommitter } from './commit';
import { FairQueue, type Parcel } from './queue';

interface Waiting extends Parcel {
  deliveries: Delivery[];
  resolve: (result: IngestResult) => void;
  reject: (error: unknown) => void;
}

/** A few reports of the last moments go in a lane of their own, past any backlog. */
const LIVE = { reports: 20, ageMs: 2 * MINUTE };
const COMMIT_LIMITS = {
  live: { reports: 5000, turns: 1000 },
  backlog: { reports: 10_000, turns: 500 },
};
/** Reports waiting, above which senders are held back. */
const BUSY_ABOVE = { device: 10_000, org: 200_000, all: 400_000 };
/** Under load, commits start at least this far apart, which makes each one worth its cost. */
const COMMIT_EVERY_MS = 10;
const WORTH_A_COMMIT = 200;

function resultOf(reports: number, deliveries: Delivery[]): IngestResult {
  const stored = sum(deliveries.map((delivery) => delivery.stored));
  const duplicates = sum(deliveries.map((delivery) => delivery.duplicates));
  return { stored, duplicates, discarded: reports - stored - duplicates };
}

export function createPipeline(platform: Platform, fleet: Fleet) {
  const { database, clock, lifecycle, metrics } = platform;
  const commit = createCommitter(platform);
  const live = new FairQueue<Waiting>();
  const backlog = new FairQueue<Waiting>();
  const waiting = () => live.size + backlog.size;
  let draining: Promise<void> | undefined;

  const storedTotal = new Counter({
    name: 'fleet_positions_stored_total',
    help: 'Positions committed by this server',
    registers: [metrics],
  });
  new Gauge({
    name: 'fleet_positions_waiting',
    help: 'Positions waiting for a commit',
    registers: [metrics],
    collect() {
      this.set(waiting());
    },
  });

  let committed: Waiting[] = [];
  function acknowledge() {
    let stored = 0;
    for (const { resolve, size, deliveries } of committed) {
      const result = resultOf(size, deliveries);
      stored += result.stored;
      resolve(result);
    }
    storedTotal.inc(stored);
    committed = [];
  }

  async function drain() {
    await nextTurn();
    while (waiting() > 0) {
      const startedAt = performance.now();
      const parcels = [...live.take(COMMIT_LIMITS.live), ...backlog.take(COMMIT_LIMITS.backlog)];
      const deliveries: Delivery[] = [];
      for (const parcel of parcels) deliveries.push(...parcel.deliveries);
      try {
        await commit(deliveries, acknowledge);
        committed = parcels;
      } catch (error) {
        for (const { reject } of parcels) reject(error);
      }
      // With plenty waiting, answering is left until the database has its next work.
      if (waiting() >= WORTH_A_COMMIT) continue;
      acknowledge();
      const early = startedAt + COMMIT_EVERY_MS - performance.now();
      if (early >= 1 && waiting() > 0) await sleep(early);
    }
    draining = undefined;
  }
  lifecycle.onStop(() => draining);

  const submit = (lane: FairQueue<Waiting>, parcel: Omit<Waiting, 'resolve' | 'reject'>) =>
    new Promise<IngestResult>((resolve, reject) => {
      const { orgId, deviceId, size, deliveries } = parcel;
      lane.push({ orgId, deviceId, size, deliveries, resolve, reject });
      draining ??= database.detached(drain);
    });

  /** Resolves once the reports are on disk. Call it outside a transaction. */
  function ingest(device: KnownDevice, reports: readonly PositionReport[]): Promise<IngestResult> {
    const { orgId } = device;
    const arrivedAt = clock.now();
    const deliveries: Delivery[] = [];
    let newest = -Infinity;
    for (const raw of reports) {
      const report = admit(raw, device.key, arrivedAt);
      newest = Math.max(newest, report?.ts ?? (raw.ts || -Infinity));
      // What a device records between two pairings belongs to no vehicle.
      const track =
        report && (device.pairings.length ? pairingAt(device, report.ts)?.vehicleKey : -device.key);
      if (!report || !track) continue;
      const delivery = deliveries.find((other) => other.track === track);
      if (delivery) delivery.reports.push(report);
      else
        deliveries.push({ orgId, track, reports: [report], arrivedAt, stored: 0, duplicates: 0 });
    }
    const isFew = reports.length <= LIVE.reports;
    fleet.devices.seen(device, isFew && Number.isFinite(newest) ? newest : undefined);
    const trouble = troubleIn(reports, arrivedAt);
    if (trouble) fleet.devices.noteTrouble(device, trouble);
    if (deliveries.length === 0) return Promise.resolve(resultOf(reports.length, []));
    const lane = isFew && newest >= arrivedAt - LIVE.ageMs ? live : backlog;
    return submit(lane, { orgId, deviceId: device.id, size: reports.length, deliveries });
  }

  return {
    ingest,

    /** Whether to hold back a device's next `reports`. A few pass unless it has too many waiting. */
    isBusy({ orgId, id }: KnownDevice, reports = Infinity): boolean {
      if (waiting() <= BUSY_ABOVE.device) return false;
      const [inLive, inBacklog] = [live.waiting(orgId, id), backlog.waiting(orgId, id)];
      if (inLive.device + inBacklog.device > BUSY_ABOVE.device) return true;
      if (reports <= LIVE.reports) return live.size > BUSY_ABOVE.org;
      return inLive.org + inBacklog.org > BUSY_ABOVE.org || waiting() > BUSY_ABOVE.all;
    },

    /** Commits reports that were admitted before; with none, catches the marker up. */
    redeliver({ orgId, track }: TrackId, reports: StoredReport[]) {
      const deliveries = [
        { orgId, track, reports, arrivedAt: clock.now(), stored: 0, duplicates: 0 },
      ];
      const size = Math.max(1, reports.length);
      return submit(backlog, { orgId, deviceId: String(track), size, deliveries });
    },
  };
}
export type Pipeline = ReturnType<typeof createPipeline>;
