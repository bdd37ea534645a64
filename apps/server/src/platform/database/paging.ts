// Keyset paging: a cursor holds the sort values of the last row.
import type { PageQuery } from '@fleet/core/common';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { invalid } from '../errors';

const cursorValues = z.array(z.union([z.string(), z.number(), z.boolean()]));

export const encodeCursor = (values: unknown[]) =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor(cursor: string, length: number) {
  try {
    return cursorValues
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalid({ cursor: 'Use the "next" value of the previous page' });
  }
}

/**
 * `order` maps each sort column to the selected field that holds its value. Together they must
 * be unique and never null: `{ 'vehicles.plate': 'plate', 'vehicles.id': 'id' }`.
 */
export async function paginate<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { limit, cursor }: PageQuery,
  order: Record<string, keyof NoInfer<Row>>,
  direction: 'asc' | 'desc' = 'asc',
): Promise<{ items: Row[]; next: string | null }> {
  const columns = Object.keys(order).map((column) => sql.ref(column));
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const values = decodeCursor(cursor, columns.length);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(values)})`);
  }
  const rows = (await page.limit(limit + 1).execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next: last ? encodeCursor(Object.values(order).map((field) => last[field])) : null,
  };
}

/** Reads page by page, so that the database is never held for long. */
export async function allRows<Item>(
  limit: number,
  readPage: (page: PageQuery) => Promise<{ items: Item[]; next: string | null }>,
) {
  const pages: Item[][] = [];
  let cursor: string | undefined;
  do {
    const { items, next } = await readPage({ limit, cursor });
    pages.push(items);
    cursor = next ?? undefined;
  } while (cursor);
  return pages.flat();
}
