// Background work: each job is a row with a due time, run under a lease by one server at a time.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './database/database';
import type { Lifecycle } from './lifecycle';

const SWEEP_MS = 1000;
const RETRY_MS = 10_000;
const LEASE = `now() + interval '8 seconds'`;

interface Job {
  everyMs: number;
  run: () => Promise<unknown>;
}

interface JobParts {
  database: Database;
  clock: Clock;
  lifecycle: Lifecycle;
  log: Logger;
  serverId: string;
}

export function createJobs({ database, clock, lifecycle, log, serverId }: JobParts) {
  const jobs = new Map<string, Job>();
  const running = new Map<string, Promise<void>>();
  const woken = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  let failing = false;
  let sweeping: Promise<void> | undefined;

  const register = (names: string[]) =>
    database.query(
      'insert into jobs (name, due_at) select unnest($1::text[]), $2 order by 1 on conflict do nothing',
      [names, clock.iso()],
    );

  /** A lease that ran out means that its server died mid-run, so the job is due again. */
  async function claim(names: string[], evenIfNotDue = false): Promise<string[]> {
    const nextDue = names.map((name) => clock.iso(jobs.get(name)?.everyMs));
    const { rows } = await database.query<{ name: string }>(
      `update jobs set due_at = next.due_at, leased_by = $3, leased_until = ${LEASE}
       from unnest($1::text[], $2::timestamptz[]) next (name, due_at)
       where jobs.name = next.name
         and (leased_until < now() or (leased_until is null and ($5 or jobs.due_at <= $4)))
       returning jobs.name`,
      [names, nextDue, serverId, clock.iso(), evenIfNotDue],
    );
    return rows.map((row) => row.name);
  }

  function runLeased<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    const lease = (change: string, ...values: unknown[]) =>
      database
        .query(`update jobs set ${change} where name = $1 and leased_by = $2`, [
          name,
          serverId,
          ...values,
        ])
        .catch((error: unknown) => log.warn({ err: error, job: name }, 'Could not update a lease'));
    const renewal = setInterval(() => void lease(`leased_until = ${LEASE}`), 2000);
    let retryAt: string | null = null;
    const result = work()
      .catch((error: unknown) => {
        retryAt = clock.iso(RETRY_MS);
        throw error;
      })
      .finally(async () => {
        clearInterval(renewal);
        await lease('leased_by = null, leased_until = null, due_at = least(due_at, $3)', retryAt);
        running.delete(name);
        if (woken.has(name)) sweep();
      });
    running.set(name, result.then(noop, noop));
    return result;
  }

  async function runDue() {
    const idle = [...jobs.keys()].filter((name) => !running.has(name));
    const wake = idle.filter((name) => woken.delete(name));
    if (wake.length > 0) {
      await database.query('update jobs set due_at = $2 where name = any($1)', [wake, clock.iso()]);
    }
    for (const name of await claim(idle)) {
      runLeased(name, async () => jobs.get(name)?.run()).catch((error: unknown) =>
        log.error({ err: error, job: name }, 'A job failed and will be tried again'),
      );
    }
  }

  function sweep() {
    if (!timer || lifecycle.stopping.aborted) return;
    sweeping ??= runDue()
      .then(
        () => void (failing = false),
        (error: unknown) => {
          if (!failing) log.warn({ err: error }, 'Background jobs wait for the database');
          failing = true;
        },
      )
      .finally(() => {
        sweeping = undefined;
        if ([...woken].some((name) => !running.has(name))) setTimeout(sweep, 20).unref();
      });
  }

  /** Waits for the job's lease and holds it during `work`, which keeps the job from running. */
  async function instead<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    await register([name]);
    while (running.has(name) || (await claim([name], true)).length === 0) await sleep(20);
    return runLeased(name, work);
  }

  function jobNamed(name: string): Job {
    const job = jobs.get(name);
    if (!job) throw new Error(`No job is named ${name}`);
    return job;
  }

  return {
    /** `run` must be safe to repeat, and should end early once `lifecycle.stopping` aborts. */
    every: (name: string, everyMs: number, run: Job['run']) =>
      void jobs.set(name, { everyMs, run }),
    /** Makes a job due as soon as the current transaction commits. */
    wake(name: string) {
      jobNamed(name);
      database.afterCommit(() => {
        woken.add(name);
        sweep();
      });
    },
    runNow: (name: string) => instead(name, async () => jobNamed(name).run()),
    instead,
    async start() {
      await register([...jobs.keys()]);
      if (database.engine === 'embedded') {
        await database.query('update jobs set leased_until = now() where leased_until is not null');
      }
      timer = setInterval(sweep, SWEEP_MS);
      sweep();
    },
    async stop() {
      clearInterval(timer);
      await sweeping;
      await Promise.all(running.values());
    },
  };
}
export type Jobs = ReturnType<typeof createJobs>;

function noop() {}
