// Walks a table's rows by field name, and collects why some cannot be used.
import type { z } from 'zod';
import {
  importFields,
  type ColumnMap,
  type DateOrder,
  type ImportField,
  type ImportKind,
  type ImportResult,
} from '@fleet/core/imports';
import { AmbiguousDate, provenOrder, readDate } from './dates';
import { FileProblem, RowProblem } from './problems';
import { filled, type Table } from './table';
import { isBlank } from './values';

export interface Source {
  table: Table;
  columns: ColumnMap;
  dateOrder?: DateOrder | undefined;
}

export interface Row<Field> {
  number: number;
  /** One cell alone is filled in a table of several columns, as in a heading or a footnote. */
  isLoneCell: boolean;
  /** Undefined when the cell is blank or the file has no such column. */
  get<Value = string>(field: Field, read?: (text: string) => Value): Value | undefined;
  date(field: Field): string | undefined;
}

export interface Layout<Kind extends ImportKind> {
  kind: Kind;
  /** The file needs one column from each of these sets. */
  needs: readonly (readonly ImportField<Kind>[])[];
  dates: readonly ImportField<Kind>[];
}

export type Findings = Pick<ImportResult, 'errors' | 'ambiguousDate'>;

const labelOf = (kind: ImportKind, field: PropertyKey | undefined) =>
  new Map<unknown, string>(Object.entries(importFields[kind])).get(field) ?? 'Value';

function checkColumns<Kind extends ImportKind>({ kind, needs }: Layout<Kind>, source: Source) {
  for (const [field, index = 0] of Object.entries(source.columns)) {
    if (!Object.hasOwn(importFields[kind], field) || index >= source.table.headers.length) {
      throw new FileProblem(`The column choice ${field}:${index} does not fit this file.`);
    }
  }
  const missing = needs.find((set) => set.every((field) => source.columns[field] === undefined));
  if (!missing) return;
  const contested = missing.find((field) => source.table.contested.includes(field));
  const name = labelOf(kind, contested ?? missing[0]).toLowerCase();
  throw new FileProblem(
    contested
      ? `More than one column could be the ${name}. Say which one holds it.`
      : `The file has no ${name} column. Add one, or say which column holds it.`,
  );
}

export const headerOf = ({ table, columns }: Source, field: string) =>
  table.headers[columns[field] ?? -1] ?? '';

export const columnOf = ({ table, columns }: Source, field: string) =>
  table.rows.map(({ cells }) => cells[columns[field] ?? -1] ?? '');

/** `readRow` returns what a row stands for, or throws a RowProblem. */
export function readRows<Kind extends ImportKind, Item>(
  layout: Layout<Kind>,
  source: Source,
  readRow: (row: Row<ImportField<Kind>>) => Item,
): Findings & { items: Item[] } {
  checkColumns(layout, source);
  const { table, columns } = source;
  const order =
    source.dateOrder ?? provenOrder(layout.dates.flatMap((field) => columnOf(source, field)));

  const items: Item[] = [];
  const findings: Findings = { errors: [], ambiguousDate: null };
  for (const { number, cells } of table.rows) {
    const get = <Value>(field: string, read?: (text: string) => Value) => {
      const text = cells[columns[field] ?? -1] ?? '';
      return isBlank(text) ? undefined : ((read ? read(text) : text) as Value);
    };
    try {
      if (cells.slice(table.headers.length).some(Boolean)) {
        throw new RowProblem('The row has more cells than the header. Quote values with commas.');
      }
      const isLoneCell = table.headers.length > 1 && filled(cells) === 1;
      const date = (field: string) => get(field, (text) => readDate(text, order));
      items.push(readRow({ number, isLoneCell, get, date }));
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      if (error instanceof AmbiguousDate) findings.ambiguousDate ??= error.text;
      findings.errors.push({ row: number, message: error.message });
    }
  }
  return { items, ...findings };
}

/** Holds a row to the same rules as the app's form. */
export function passForm<Form>(kind: ImportKind, form: z.ZodType<Form>, values: object): Form {
  const { data, error } = form.safeParse(values);
  if (!error) return data;
  const [issue] = error.issues;
  const field = issue?.path[0] === 'odometerKm' ? 'odometer' : issue?.path[0];
  throw new RowProblem(`${labelOf(kind, field)}: ${issue?.message}.`);
}

export function required<Value>(value: Value | undefined, what: string): Value {
  if (value === undefined) throw new RowProblem(`The ${what} is blank.`);
  return value;
}

/** Makes a check that refuses a key which an earlier row has already used. */
export function repeatGuard() {
  const firstRows = new Map<string, number>();
  return (key: string, row: number, what: string) => {
    const first = firstRows.get(key);
    if (first !== undefined) throw new RowProblem(`${what} is repeated from row ${first}.`);
    firstRows.set(key, row);
  };
}
