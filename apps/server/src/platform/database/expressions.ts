// Small pieces of SQL that many queries need.
import { sql, type RawBuilder } from 'kysely';

/** `column = any(...)`: one parameter however long the list, and fine when it is empty. */
export const isAnyOf = (column: string, values: readonly (string | number)[]) =>
  sql<boolean>`${sql.ref(column)} = any(${values})`;

/** Whether one of the columns contains the text, taken literally and in any case. */
export const containsText = (columns: string[], text: string) =>
  sql<boolean>`strpos(lower(concat_ws(' ', ${sql.join(columns.map(sql.ref))})), lower(${text.trim()})) > 0`;

/** For `doUpdateSet`: these columns take the values that were being inserted. */
export const excluded = <Column extends string>(...columns: Column[]) =>
  Object.fromEntries(columns.map((column) => [column, sql.ref(`excluded.${column}`)])) as Record<
    Column,
    RawBuilder<never>
  >;
