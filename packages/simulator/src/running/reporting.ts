// Sends a simulated vehicle's or a recorded track's positions as time passes.
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@fleet/core/common';
import type { PositionReport } from '@fleet/core/devices';
import type { DeviceLink } from '../links';

/** Resolves early, and quietly, when stopped. */
const waitUntil = (ts: number, signal: AbortSignal) =>
  sleep(Math.max(0, ts - Date.now()), undefined, { signal }).catch(() => {});

/** Reports each position when its time comes; those that are overdue go together, as a backlog. */
export async function reportOnTime(
  link: Pick<DeviceLink, 'report'>,
  reports: Iterable<PositionReport>,
  signal: AbortSignal,
) {
  let due: PositionReport[] = [];
  for (const report of reports) {
    if (report.ts > Date.now()) {
      if (due.length > 0) await link.report(due);
      due = [];
      await waitUntil(report.ts, signal);
    }
    if (signal.aborted) return;
    due.push(report);
  }
  if (due.length > 0) await link.report(due);
}

/** An endless run of reports from `from` on, as `history` gives them but `aheadMs` further along. */
export function* liveReports(
  vehicle: { history(from: number, to: number, everyS: number): Iterable<PositionReport> },
  { from, everyS, aheadMs = 0 }: { from: number; everyS: number; aheadMs?: number },
) {
  const ahead = Math.ceil(aheadMs / SECOND) * SECOND;
  for (const report of vehicle.history(from + ahead, Infinity, everyS)) {
    yield { ...report, ts: report.ts - ahead };
  }
}
