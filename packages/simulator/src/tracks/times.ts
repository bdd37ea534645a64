// Reads a track's times. A replay keeps only the gaps between them, so a missing zone is harmless.
import { DAY, SECOND } from '@fleet/core/common';

const NUMERIC_DATE =
  /^(\d{1,4})[./-](\d{1,2})[./-](\d{1,4})[T, ]+(\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?)(.*)$/i;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** Spreadsheet days, Unix seconds and Unix milliseconds lie far apart for any recent year. */
function fromNumber(value: number): number {
  if (value > 1e11) return value;
  if (value > 1e8) return value * SECOND;
  return value > 25_000 && value < 75_000 ? SPREADSHEET_EPOCH + value * DAY : NaN;
}

function readTime(text: string, dayFirst: boolean): number {
  if (/^\d+([.,]\d+)?$/.test(text)) return Math.round(fromNumber(Number(text.replace(',', '.'))));
  const [, a = '', b = '', c = '', clock, rest = ''] = NUMERIC_DATE.exec(text) ?? [];
  const zoned = (suffix: string) =>
    /Z$|UTC|GMT|:\d\d[^:]*[+-]\d\d/i.test(text) ? suffix : `${suffix} UTC`;
  if (!clock) return /[a-z]{3}.*\d:\d\d/i.test(text) ? Date.parse(zoned(text)) : NaN;
  const [year, month, day] = a.length === 4 ? [a, b, c] : dayFirst ? [c, b, a] : [c, a, b];
  const offset = rest.replace(/([+-]\d\d)$/, '$100');
  return Date.parse(zoned(`${month}/${day}/${year} ${clock.replace(',', '.')} ${offset}`));
}

export function readTimes(rows: { where: string; ts: string }[]): number[] {
  const readings = [true, false].map((dayFirst) => rows.map(({ ts }) => readTime(ts, dayFirst)));
  const [first, second] = readings.filter((times) => times.every(Number.isFinite));
  const refuse = (index: number, problem: string) => {
    const { where, ts } = rows[index]!;
    return new Error(`${where}: the time "${ts}" ${problem}. Write it as 2027-03-08T16:15:00Z.`);
  };
  if (!first) {
    const unread = readings.map((times) => times.findIndex(Number.isNaN));
    throw refuse(Math.max(...unread), 'cannot be read');
  }
  const differs = second?.findIndex((ts, row) => ts - second[0]! !== first[row]! - first[0]!) ?? -1;
  if (differs >= 0) throw refuse(differs, 'could have the day or the month first');
  return first;
}
