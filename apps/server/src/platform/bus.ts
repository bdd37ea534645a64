// Tells every server, this one included, that something happened. Messages are hints: they go out
// after the commit and can be lost, so listeners also catch up from the database on `resync`.
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { Lifecycle } from './lifecycle';
import type { Topics } from './registry';

const CHANNEL = 'fleet';
const RESYNC = Symbol('resync');

interface BusParts {
  database: Database;
  lifecycle: Lifecycle;
  log: Logger;
  serverId: string;
  /** Absent with the embedded database, which has no other servers. */
  connection?: pg.ClientConfig;
}

export async function createBus({ database, lifecycle, log, serverId, connection }: BusParts) {
  const local = new EventEmitter({ captureRejections: true }).setMaxListeners(0);
  local.on('error', (error: unknown) => log.error({ err: error }, 'A bus listener failed'));
  const outgoing = new Set<string>();
  let sending: Promise<void> | undefined;

  async function sendOutgoing() {
    while (outgoing.size > 0) {
      const messages = [...outgoing];
      outgoing.clear();
      await database
        .query('select pg_notify($1, message) from unnest($2::text[]) message', [CHANNEL, messages])
        .catch((error: unknown) => log.warn({ err: error }, 'Could not reach the other servers'));
    }
    sending = undefined;
  }

  let listener: pg.Client | undefined;
  async function listen() {
    const client = (listener = new pg.Client(connection));
    client.on('error', () => {});
    client.on('notification', ({ payload = '[]' }) => {
      const [sender, topic, message] = JSON.parse(payload) as [string, string, unknown];
      if (sender !== serverId) local.emit(topic, message);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    client.once('end', () => void reconnect());
  }

  async function reconnect() {
    while (!lifecycle.stopping.aborted) {
      try {
        await listen();
        return void local.emit(RESYNC);
      } catch {
        await sleep(500);
      }
    }
  }

  if (connection) {
    await listen();
    lifecycle.onStop(() => Promise.all([sending, listener?.end()]));
  }

  return {
    publish<Topic extends keyof Topics>(topic: Topic, message: Topics[Topic]) {
      database.afterCommit(() => {
        local.emit(topic, message);
        if (!connection) return;
        outgoing.add(JSON.stringify([serverId, topic, message]));
        sending ??= sendOutgoing();
      });
    },
    subscribe<Topic extends keyof Topics>(
      topic: Topic,
      handle: (message: Topics[Topic]) => unknown,
    ) {
      local.on(topic, handle);
      return () => void local.off(topic, handle);
    },
    onResync: (handle: () => unknown) => void local.on(RESYNC, handle),
  };
}
export type Bus = Awaited<ReturnType<typeof createBus>>;
