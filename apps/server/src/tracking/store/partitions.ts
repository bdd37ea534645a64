// Gives each recent month of closed days a partition of its own; other days share a default one.
import { DAY } from '@fleet/core/common';
import { type Database, errorCode, type Platform } from '@fleet/server/platform';
import { utcDayOf } from './reading';
import { exclusively } from './slices';

/** Keeps a device with a wandering clock from making a partition for every month since 1970. */
const RECENT_DAYS = 400;

async function attachMissing(database: Database, days: readonly number[], now: number) {
  const recent = days.filter((day) => day > utcDayOf(now) - RECENT_DAYS);
  for (const month of new Set(recent.map((day) => new Date(day * DAY).toISOString().slice(0, 7)))) {
    const name = `position_days_${month.replace('-', '_')}`;
    const start = new Date(month);
    const first = utcDayOf(+start);
    const next = utcDayOf(start.setUTCMonth(start.getUTCMonth() + 1));
    const { rowCount } = await database.query('select where to_regclass($1) is null', [name]);
    if (!rowCount) continue;
    // A restored backup puts its days in the default partition, and that month then stays there.
    const taken = await database.query(
      'select from position_days_other where day >= $1 and day < $2 limit 1',
      [first, next],
    );
    if (taken.rowCount) continue;
    // Unlike `create table ... partition of`, attaching lets reads of the other months go on.
    await database.query(
      `set local lock_timeout = '200ms';
       create table ${name} (like position_days including storage);
       alter table position_days attach partition ${name} for values from (${first}) to (${next})`,
    );
  }
}

const LOCK_NOT_AVAILABLE = '55P03';

/** False while a long read, such as a backup, is in the way: waiting would hold up all others. */
export async function addPartitions(platform: Platform, days: readonly number[]) {
  if (days.length === 0) return true;
  try {
    await exclusively(platform, () => attachMissing(platform.database, days, platform.clock.now()));
    return true;
  } catch (error) {
    if (errorCode(error) === LOCK_NOT_AVAILABLE) return false;
    throw error;
  }
}
