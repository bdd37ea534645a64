// The database handle: one driver for both engines, with transactions that follow the async call.
import { AsyncLocalStorage } from 'node:async_hooks';
import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Compilable,
  type PostgresPool,
} from 'kysely';
import type pg from 'pg';
import type { Tables } from '../registry';
import { orgScope } from './org-scope';

export type Db = Kysely<Tables>;

interface Transaction {
  client: pg.PoolClient;
  open: boolean;
  /** The last query sent; a connection takes one at a time. */
  tail: Promise<unknown>;
  afterCommit: (() => void)[];
}

export function createDatabase(pool: pg.Pool, engine: 'embedded' | 'postgres') {
  const ambient = new AsyncLocalStorage<Transaction | undefined>();
  const tenantTables = new Set<string>();
  const preparedNames = new Map<string, string>();
  const current = () => {
    const transaction = ambient.getStore();
    return transaction?.open ? transaction : undefined;
  };

  /** Plain SQL with no scope and no name mapping, for hot paths and tools. */
  async function query<Row extends pg.QueryResultRow>(
    statement: string | pg.QueryConfig | pg.QueryArrayConfig,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>> {
    const transaction = current();
    if (transaction) {
      const result = transaction.tail.then(() => transaction.client.query<Row>(statement, values));
      transaction.tail = result.catch(() => {});
      return result;
    }
    const client = await pool.connect();
    return client.query<Row>(statement, values).finally(() => client.release());
  }

  /** Every query made during `work`, on any handle, commits together. Nested calls join. */
  async function transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    if (current()) return work();
    const client = await pool.connect();
    const state: Transaction = { client, open: true, tail: Promise.resolve(), afterCommit: [] };
    const end = async (statement: string) => {
      state.open = false;
      await state.tail;
      return client.query(statement);
    };
    let result: Result;
    try {
      await client.query('begin');
      result = await ambient.run(state, work);
      // PostgreSQL answers "ROLLBACK" to a commit when `work` swallowed a failed query.
      if ((await end('commit')).command !== 'COMMIT')
        throw new Error('A query in the transaction failed');
    } catch (error) {
      await end('rollback').catch(() => {});
      throw error;
    } finally {
      client.release();
    }
    for (const callback of state.afterCommit) callback();
    return result;
  }

  const connection = {
    query(text: string, values: unknown[]) {
      if (text === 'begin') throw new Error('Use database.transaction()');
      const name = preparedNames.get(text);
      return query(name ? { name, text } : text, values);
    },
    release() {},
  };
  const routingPool = { connect: async () => connection, end: async () => {} };
  const unscoped: Db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: routingPool as unknown as PostgresPool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  return {
    engine,
    query,
    transaction,
    /** Sees every organization: for the pipeline, jobs and sign-in. */
    unscoped,
    forOrg: (orgId: number): Db => unscoped.withPlugin(orgScope(orgId, tenantTables)),
    /**
     * Compiles and plans a query once; its values are `$1`, `$2` in raw SQL. Only for lookups by
     * key: one plan must suit every value.
     */
    prepare<Row>(lookup: Compilable<Row>) {
      const compiled = lookup.compile();
      preparedNames.set(compiled.sql, `lookup-${preparedNames.size}`);
      return async (...parameters: unknown[]) =>
        (await unscoped.executeQuery<Row>({ ...compiled, parameters })).rows[0];
    },
    /** Runs once the current transaction has committed, or now if there is none. */
    afterCommit(callback: () => void) {
      const open = current();
      if (open) open.afterCommit.push(callback);
      else callback();
    },
    /** Runs outside the current transaction, for work that will outlive it. */
    detached: <Result>(work: () => Result) => ambient.run(undefined, work),
    /** Holds a named lock until the current transaction ends. */
    async lock(name: string) {
      if (engine === 'postgres')
        await query('select pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
    },
    /** Every table with an `org_id` is scoped, so a new one cannot be forgotten. */
    async findTenantTables() {
      const { rows } = await query<{ relname: string }>(
        `select relname from pg_class join pg_attribute on attrelid = pg_class.oid
         where attname = 'org_id' and relkind in ('r', 'p', 'v') and pg_table_is_visible(pg_class.oid)`,
      );
      for (const { relname } of rows) tenantTables.add(relname);
    },
  };
}
export type Database = ReturnType<typeof createDatabase>;
