// Reads dates as people spell them, and never guesses between day and month.
import { daySchema, shiftDay } from '@fleet/core/common';
import type { DateOrder } from '@fleet/core/imports';
import { quoted, RowProblem } from './problems';

const months =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const EXCEL_DAY_ZERO = '1899-12-30';

export class AmbiguousDate extends RowProblem {
  constructor(readonly text: string) {
    super(`${quoted(text)} is ambiguous. Say whether the day or the month comes first.`);
  }
}

function toDay(year = '', month: string | number = '', day = ''): string | undefined {
  if (year.length !== 2 && year.length !== 4) return undefined;
  const century = year.length === 4 ? '' : Number(year) < 70 ? '20' : '19';
  const pad = (part: string | number) => String(part).padStart(2, '0');
  return daySchema.safeParse(`${century}${year}-${pad(month)}-${pad(day)}`).data;
}

/** The day that the text names under each order; the same day twice if the order is plain. */
function readings(text: string): Record<DateOrder, string | undefined> {
  const plain = (day: string | undefined) => ({ dmy: day, mdy: day });
  const date = text
    .slice(0, 60)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[t ]\d{1,2}:\d\d.*$/, '')
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, '');

  // Excel's own day numbers, from 1982 to 2091.
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(date)) return plain(shiftDay(EXCEL_DAY_ZERO, parseInt(date)));

  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1) ?? date.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return plain(undefined);
  const [first = '', second, third] = parts;

  const word = parts.find((part) => /^[a-z]{3}/.test(part));
  if (word) {
    const month = months.findIndex((name) => name.startsWith(word)) + 1;
    const [a = '', b] = parts.filter((part) => part !== word);
    return plain(a.length === 4 ? toDay(a, month, b) : toDay(b, month, a));
  }
  if (first.length === 4) return plain(toDay(first, second, third));
  return { dmy: toDay(third, second, first), mdy: toDay(third, first, second) };
}

/** The order that a file's dates prove: some fit only it, and none fits only the other. */
export function provenOrder(texts: Iterable<string>): DateOrder | undefined {
  const proven = new Set<DateOrder>();
  for (const text of new Set(texts)) {
    const { dmy, mdy } = readings(text);
    if (dmy && !mdy) proven.add('dmy');
    if (mdy && !dmy) proven.add('mdy');
  }
  return proven.size === 1 ? [...proven][0] : undefined;
}

export function readDate(text: string, order: DateOrder | undefined): string {
  const { dmy, mdy } = readings(text);
  if (dmy && mdy && dmy !== mdy) {
    if (!order) throw new AmbiguousDate(text);
    return order === 'dmy' ? dmy : mdy;
  }
  const day = dmy ?? mdy;
  if (!day) throw new RowProblem(`${quoted(text)} is not a date. Write it like 2027-03-08.`);
  return day;
}
