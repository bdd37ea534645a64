// Statements that read or write the rows of many tracks at once.
import type { Database } from '@fleet/server/platform';

type Value = number | string | boolean | null | Buffer;
type Column<Item> = readonly [type: string, value: (item: Item) => Value];

/** An array in the wire format of `bytea[]`, which spares both sides the trip through hex. */
function byteaArray(values: readonly (Buffer | null)[]): Buffer {
  const BYTEA = 17;
  const header = [1, 1, BYTEA, values.length, 1];
  const size = values.reduce((sum, value) => sum + 4 + (value?.length ?? 0), header.length * 4);
  const array = Buffer.allocUnsafe(size);
  let at = header.reduce((offset, word) => array.writeInt32BE(word, offset), 0);
  for (const value of values) {
    at = array.writeInt32BE(value?.length ?? -1, at);
    if (value) array.set(value, at);
    at += value?.length ?? 0;
  }
  return array;
}

function parameter(type: string, values: Value[]) {
  if (type === 'bytea') return byteaArray(values as (Buffer | null)[]);
  // Only text needs the driver's quoting, which is slow.
  return type === 'text' || type === 'json' ? values : `{${values.map(String).join()}}`;
}

/**
 * Runs `statement` with the items as a table named `given`, which has `org_id`, `track` and
 * `columns`. Rows come back under the names that the statement gives them.
 */
export async function forEachTrack<
  Row extends object,
  Item extends { orgId: number; track: number },
>(
  database: Database,
  items: readonly Item[],
  columns: Record<string, Column<NoInfer<Item>>>,
  statement: string,
): Promise<Row[]> {
  if (items.length === 0) return [];
  const all = Object.entries<Column<Item>>({
    org_id: ['int', (item) => item.orgId],
    track: ['int', (item) => item.track],
    ...columns,
  });
  const arrays = all.map(([, [type]], index) => `$${index + 1}::${type}[]`);
  const { rows } = await database.query<Row>(
    `with given (${all.map(([name]) => name).join()}) as (select * from unnest(${arrays.join()}))
     ${statement}`,
    all.map(([, [type, value]]) => parameter(type, items.map(value))),
  );
  return rows;
}

/** The condition that joins a table to `given`. */
export const ofGiven = (table: string) =>
  `${table}.org_id = given.org_id and ${table}.track = given.track`;

export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
