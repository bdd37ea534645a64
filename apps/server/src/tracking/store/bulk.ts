// Statements that read or write the rows of many tracks at once.
import type { Database } from '@fleet/server/platform';

type Value = number | string | boolean | null | Buffer;
type Column<Item> = readonly [type: string, value: (item: Item) => Value];

/** PostgreSQL's ids of the types that go in its binary form, which neither side has to parse. */
const binaryTypes: Record<string, { id: number; bytes: number }> = {
  int: { id: 23, bytes: 4 },
  int8: { id: 20, bytes: 8 },
  bytea: { id: 17, bytes: 0 },
  json: { id: 114, bytes: 0 },
};

function parameter(type: string, values: Value[]) {
  const binary = binaryTypes[type];
  // The other types hold no text of users', so they need none of the driver's slow quoting.
  if (!binary) return `{${values.map(String).join()}}`;
  const header = [1, 1, binary.id, values.length, 1];
  let size = (header.length + values.length) * 4;
  for (const value of values) {
    if (value !== null) size += typeof value === 'object' ? value.length : binary.bytes;
  }
  const array = Buffer.allocUnsafe(size);
  const words = new DataView(array.buffer, array.byteOffset, size);
  let at = 0;
  const writeWord = (word: number) => words.setInt32((at += 4) - 4, word);
  header.forEach(writeWord);
  for (const value of values) {
    if (value === null) writeWord(-1);
    else if (typeof value === 'object') {
      writeWord(value.length);
      array.set(value, at);
      at += value.length;
    } else {
      writeWord(binary.bytes);
      if (binary.bytes === 8) writeWord(Math.floor(Number(value) / 2 ** 32));
      writeWord(Number(value));
    }
  }
  return array;
}

/**
 * Runs `statement` with the items as a table named `given`, which has `org_id`, `track` and
 * `columns`. Rows come back under the names that the statement gives them. Prepare it only if one plan
 * suits tables of every size.
 */
export async function forEachTrack<
  Row extends object,
  Item extends { orgId: number; track: number },
>(
  database: Database,
  items: readonly Item[],
  columns: Record<string, Column<NoInfer<Item>>>,
  statement: string,
  preparedAs?: string,
): Promise<Row[]> {
  if (items.length === 0) return [];
  const all = Object.entries<Column<Item>>({
    org_id: ['int', (item) => item.orgId],
    track: ['int', (item) => item.track],
    ...columns,
  });
  const arrays = all.map(([, [type]], index) => `$${index + 1}::${type}[]`);
  const { rows } = await database.query<Row>(
    {
      name: preparedAs,
      text: `with given (${all.map(([name]) => name).join()}) as (select * from unnest(${arrays.join()}))
        ${statement}`,
    },
    all.map(([, [type, value]]) => parameter(type, items.map(value))),
  );
  return rows;
}

export const jsonBytes = (value: object) => Buffer.from(JSON.stringify(value));

/** The condition that joins a table to `given`. */
export const ofGiven = (table: string) =>
  `${table}.org_id = given.org_id and ${table}.track = given.track`;
