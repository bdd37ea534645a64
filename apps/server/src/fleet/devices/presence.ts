// What is known of each device's health. Reports touch memory only; the database follows in batches.
import { SECOND, slicesOf, toIso } from '@fleet/core/common';
import type { Platform } from '@fleet/server/platform';

const ROUTINE_FLUSH_MS = 30 * SECOND;
const PROMPT_FLUSH_MS = 100;
const MAX_UNKNOWN_CODES = 50;
const DEVICES_AT_ONCE = 500;
const troubleIsPast = `"seenAt" > trouble_at + interval '1 day'`;

interface DeviceRef {
  id: string;
  orgId: number;
}

interface News {
  orgId: number;
  seenAt?: number;
  skewMs?: number;
  connectedAt?: string;
  /** The `connectedAt` of the connection that ended; a newer one elsewhere stays. */
  closed?: string;
  trouble?: string;
  troubleAt?: string;
  codes?: string[];
}

export function createPresence({ database, clock, lifecycle, live, log }: Platform) {
  let pending = new Map<string, News>();
  let heardLately = new Set<string>();
  const orgsToTell = new Set<number>();
  let promptFlush: NodeJS.Timeout | undefined;
  let lastWrite = Promise.resolve();

  function newsOf({ id, orgId }: DeviceRef): News {
    const news = pending.get(id) ?? { orgId };
    pending.set(id, news);
    return news;
  }

  function promptNewsOf(device: DeviceRef): News {
    orgsToTell.add(device.orgId);
    promptFlush ??= database.detached(() => setTimeout(() => void flush(), PROMPT_FLUSH_MS));
    return newsOf(device);
  }

  async function writeSlice(slice: [string, News][]) {
    const rows = slice.map(([id, news]) => ({
      ...news,
      id,
      seenAt: news.seenAt && toIso(news.seenAt),
    }));
    await database.query(
      `update device_status status set
         last_seen_at = greatest(last_seen_at, "seenAt"),
         clock_skew_s = coalesce(round("skewMs" / 1000), clock_skew_s),
         connected_at = nullif(coalesce("connectedAt", connected_at), closed),
         trouble = coalesce(news.trouble, case when ${troubleIsPast} then null else status.trouble end),
         trouble_at = coalesce("troubleAt", case when ${troubleIsPast} then null else trouble_at end),
         unknown_alarm_codes = case when codes is null then unknown_alarm_codes else
           array(select distinct unnest(unknown_alarm_codes || codes) order by 1 limit ${MAX_UNKNOWN_CODES}) end
       from json_to_recordset($1) as news ("orgId" int, id uuid, "seenAt" timestamptz, "skewMs" float8,
         "connectedAt" timestamptz, closed timestamptz, trouble text, "troubleAt" timestamptz, codes text[])
       where status.org_id = "orgId" and status.device_id = news.id`,
      [JSON.stringify(rows)],
    );
  }

  async function write() {
    clearTimeout(promptFlush);
    promptFlush = undefined;
    const all = [...pending];
    const orgIds = [...orgsToTell];
    pending = new Map();
    orgsToTell.clear();
    for (const slice of slicesOf(all, DEVICES_AT_ONCE)) await writeSlice(slice);
    for (const orgId of orgIds) live.changed(orgId, ['devices']);
  }

  /** Call it outside a transaction. */
  const flush = () =>
    (lastWrite = lastWrite
      .then(write)
      .catch((error: unknown) => log.warn({ err: error }, 'Could not record device status')));

  const routine = setInterval(() => {
    heardLately = new Set(pending.keys());
    void flush();
  }, ROUTINE_FLUSH_MS);
  lifecycle.onStop(() => {
    clearInterval(routine);
    return flush();
  });

  return {
    flush,
    /** On any message. Pass the device's time of a live report, to show clock trouble. */
    seen(device: DeviceRef, deviceTime?: number) {
      let news = pending.get(device.id);
      if (!news?.seenAt) {
        news = heardLately.has(device.id) ? newsOf(device) : promptNewsOf(device);
        heardLately.add(device.id);
      }
      news.seenAt = clock.now();
      if (deviceTime !== undefined) news.skewMs = deviceTime - news.seenAt;
    },
    /** Gives the function to call when the connection ends. */
    connected(device: DeviceRef) {
      const connectedAt = clock.iso();
      Object.assign(promptNewsOf(device), { connectedAt, closed: undefined, seenAt: clock.now() });
      return () => {
        const news = promptNewsOf(device);
        if ((news.connectedAt ?? connectedAt) === connectedAt) news.closed = connectedAt;
      };
    },
    /** `trouble` is a sentence for the device's page. */
    noteTrouble(device: DeviceRef, trouble: string) {
      Object.assign(newsOf(device), { trouble: printable(trouble), troubleAt: clock.iso() });
    },
    noteUnknownCode(device: DeviceRef, code: string) {
      const news = newsOf(device);
      news.codes = [...new Set(news.codes).add(code)].slice(0, MAX_UNKNOWN_CODES);
    },
  };
}
export type Presence = ReturnType<typeof createPresence>;

/** Devices send any bytes, and one that the database refuses would sink a whole batch. */
export const printable = (text: string) => text.replace(/\p{C}/gu, '').slice(0, 300);
