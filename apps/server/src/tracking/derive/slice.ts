// One transaction of deriving: plan, replay, save, and tell the features above.
import { HOUR, toIso, groupBy } from '@fleet/core/common';
import { type DayAt, periodsOf } from '@fleet/core/trips';
import type { Fleet } from '@fleet/server/fleet';
import { type Database, mapInTurns, type Platform } from '@fleet/server/platform';
import { AHEAD_LIMIT_MS } from '../ingest/marker';
import type { TrackId } from '../schema';
import { forEachTrack, jsonBytes } from '../store/bulk';
import { packDueTs } from '../store/closing';
import { readRanges } from '../store/reading';
import { assignmentsOf, planTasks, type Task } from './plan';
import { type Replay, replay } from './replay';
import { saveTimelines } from './save-timeline';
import { saveTotals, type TotalsChange } from './save-totals';

const REPORTS_PER_SLICE = 20_000;

/** Small tasks go first, so that live vehicles never wait behind a rebuild. */
function affordable(tasks: Task[]): Task[] {
  let spent = 0;
  const bySize = tasks.toSorted((a, b) => a.size - b.size);
  const over = bySize.findIndex((task) => (spent += task.size) > REPORTS_PER_SLICE);
  return over < 0 ? bySize : bySize.slice(0, over + 1);
}

const recordUndone = (database: Database, undone: { task: Task; from: number }[]) =>
  forEachTrack(
    database,
    undone.map(({ task, from }) => ({ ...task, from })),
    {
      from_ts: ['int8', (task) => task.from],
      to_ts: ['int8', (task) => task.changedTo],
      fresh_from: ['int8', (task) => task.freshFrom],
    },
    'insert into track_changes (org_id, track, from_ts, to_ts, fresh_from) select * from given',
  );

function saveProgress(
  database: Database,
  tasks: Task[],
  changes: Map<number, TotalsChange>,
  now: number,
) {
  const figures = (task: Task) => changes.get(task.track) ?? task;
  return forEachTrack(
    database,
    tasks,
    {
      seq: ['int8', (task) => task.seq],
      reading_ts: [
        'int8',
        (task) => (changes.has(task.track) ? task.readingTs : task.countedFromTs),
      ],
      meters_since_reading: ['int8', (task) => figures(task).metersSinceReading],
      engine_ms: ['int8', (task) => figures(task).engineMs],
      pack_due_ts: [
        'int8',
        ({ oldestNewTs }) => (oldestNewTs === null ? null : packDueTs(oldestNewTs, now)),
      ],
      loose_batches: ['int', (task) => task.newBatches],
      logbook: ['json', (task) => jsonBytes(task.head)],
    },
    `insert into track_progress as progress (org_id, track, seq, reading_ts, meters_since_reading,
       engine_ms, pack_due_ts, loose_batches, logbook)
     select * from given
     on conflict (org_id, track) do update set seq = excluded.seq, reading_ts = excluded.reading_ts,
       meters_since_reading = excluded.meters_since_reading, engine_ms = excluded.engine_ms,
       pack_due_ts = least(progress.pack_due_ts, excluded.pack_due_ts),
       loose_batches = progress.loose_batches + excluded.loose_batches, logbook = excluded.logbook`,
  );
}

async function announce(
  { effects, live }: Platform,
  replays: Replay[],
  changes: Map<number, TotalsChange>,
) {
  for (const [orgId, own] of groupBy(replays, (done) => done.orgId)) {
    const vehicles = own
      .filter(({ fixes }) => fixes.length > 0)
      .map(({ task, fixes }) => ({ vehicleId: task.vehicleId, fixes }));
    if (vehicles.length > 0) await effects.emit('fixesDerived', { orgId, vehicles });

    const trips = own.flatMap(({ task: { vehicleId }, startedTrips }) =>
      startedTrips.map(({ ts, driverId }) => ({ vehicleId, driverId, startTs: toIso(ts) })),
    );
    if (trips.length > 0) await effects.emit('tripsStarted', { orgId, trips });

    const changed = own.filter(({ track }) => changes.has(track));
    const vehicleIds = changed.map(({ task }) => task.vehicleId);
    const driverIds = [
      ...new Set(changed.flatMap(({ track }) => changes.get(track)?.driverIds ?? [])),
    ];
    if (changed.length > 0) await effects.emit('totalsChanged', { orgId, vehicleIds, driverIds });
    live.changed(orgId, ['trips']);
  }
}

/** Call it in a transaction that holds the tracking lock. Says whether work is left for now. */
export async function deriveSlice(
  { platform, fleet }: { platform: Platform; fleet: Fleet },
  tracks: readonly TrackId[],
  daysOf: (timeZone: string) => DayAt,
): Promise<boolean> {
  const { database, clock } = platform;
  const now = clock.now();
  const horizon = now + AHEAD_LIMIT_MS;
  const tasks = await planTasks(database, tracks, horizon);
  const chosen = affordable(tasks);
  const reports = await readRanges(database, chosen);
  const assignments = groupBy(await assignmentsOf(database, chosen), ({ track }) => track);
  const replays = await mapInTurns(chosen, (task, index) => {
    const spans = assignments.get(task.track) ?? [];
    const periodAt = periodsOf(daysOf(task.timeZone), spans, [task.readingTs]);
    return replay(task, reports[index] ?? [], periodAt, now);
  });

  const settled = await saveTimelines(database, replays);
  const changes = await saveTotals(database, replays);
  for (const { task, book, reachedHead } of replays) if (reachedHead) task.head = book;
  await saveProgress(database, tasks, changes, now);
  const undone = [
    ...tasks
      .filter((task) => !chosen.includes(task))
      .map((task) => ({ task, from: task.changedFrom })),
    ...chosen.flatMap((task) =>
      task.nextTs === null || settled.has(task.track) ? [] : { task, from: task.nextTs },
    ),
  ];
  await recordUndone(database, undone);

  const usage = chosen.flatMap(({ orgId, track, vehicleId }) => {
    const change = changes.get(track);
    if (!change) return [];
    const kmSinceReading = change.metersSinceReading / 1000;
    return { orgId, vehicleId, kmSinceReading, engineHours: change.engineMs / HOUR };
  });
  if (usage.length > 0) await fleet.vehicles.setUsage(usage);
  await announce(platform, replays, changes);
  return undone.some(({ from }) => from <= now);
}
