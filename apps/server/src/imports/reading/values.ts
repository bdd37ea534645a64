// Reads the cells that are neither plain text nor dates.
import { toKm, type DistanceUnit } from '@fleet/core/common';
import { wordKey } from './headers';
import { quoted, RowProblem } from './problems';

/** What people type, and spreadsheets leave, in a cell that has no value. */
export const isBlank = (text: string) =>
  /^([^\p{L}\p{N}]*|#?n\/a|none|null|unknown|unassigned|tb[acd]|#(ref|value|div\/0)!|#name\?)$/iu.test(
    text,
  );

/** A plate or license number. Spreadsheets round long ones, and the lost digits never return. */
export function readCode(text: string): string {
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) {
    throw new RowProblem(`${quoted(text)} was rounded by a spreadsheet. Format it as text.`);
  }
  return text;
}

/** Makes a reader for one of a fixed set of values, each with its other usual names. */
export function choiceReader<Value extends string>(what: string, names: Record<Value, string>) {
  const values = Object.keys(names) as Value[];
  const byKey = new Map(
    values.flatMap((value) =>
      [value, ...names[value].split(', ')].map((name) => [wordKey(name), value] as const),
    ),
  );
  const find = (text: string) => byKey.get(wordKey(text));
  const read = (text: string): Value => {
    const value = find(text);
    if (value) return value;
    throw new RowProblem(`${quoted(text)} is not a ${what}. Use ${values.join(', ')}.`);
  };
  return { find, read };
}

export function unitNamedIn(text: string): DistanceUnit | undefined {
  const words = text.normalize('NFKC').replace(/\P{L}+/gu, ' ');
  if (/(kms?|kilomet(er|re)s)\b/i.test(words)) return 'km';
  return /(mi|miles)\b/i.test(words) ? 'mi' : undefined;
}

/** Kilometers, from a reading in `unit` or with a unit of its own. */
export function readDistance(text: string, unit: DistanceUnit): number {
  const digits = text
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace(/(km|mi|miles)$/i, '');
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits)) {
    throw new RowProblem(`${quoted(text)} is ambiguous. Write it without a thousands point.`);
  }
  const grouped = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(digits);
  const plain = grouped
    ? `${grouped[1]?.replace(/[.,]/g, '')}.${grouped[3] ?? 0}`
    : digits.replace(',', '.');
  if (!/^\d+(\.\d+)?(e\+?\d+)?$/i.test(plain)) {
    throw new RowProblem(`${quoted(text)} is not a distance.`);
  }
  return toKm(Number(plain), unitNamedIn(text) ?? unit);
}
