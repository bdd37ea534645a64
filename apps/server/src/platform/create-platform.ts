// Puts together what every feature stands on.
import { randomUUID } from 'node:crypto';
import { isIPv6, type AddressInfo } from 'node:net';
import { SECOND, type Resource } from '@fleet/core/common';
import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import { createBus } from './bus';
import { watchCertificate } from './certificate';
import type { Clock } from './clock';
import type { Config } from './config';
import { migrate, type Migrations } from './database/migrate';
import { keepEmbeddedTidy } from './database/upkeep';
import { createEffects } from './effects';
import { withBackupHold } from './files/backup-hold';
import { explainListenFailure } from './http/failures';
import { createIdempotency } from './http/idempotency';
import { createRouter } from './http/router';
import { createHttpServer } from './http/server';
import { serveWebApp } from './http/web-app';
import { createJobs } from './jobs';
import { lanAddress } from './lan-address';
import type { Lifecycle } from './lifecycle';
import { createMail } from './mail';
import { openStorage } from './open-storage';
import { createSigner } from './signer';

interface PlatformParts {
  config: Config;
  clock: Clock;
  log: Logger;
  lifecycle: Lifecycle;
  migrations: Migrations;
  /** Keeps the embedded database in memory. */
  inMemory?: boolean;
}

export async function createPlatform(parts: PlatformParts) {
  const { config, clock, log, lifecycle, migrations } = parts;
  const serverId = randomUUID();
  const certificate = config.tls && watchCertificate(config.tls, lifecycle, log);

  const storage = await openStorage(config, lifecycle, log, parts.inMemory);
  const { database, connection, controlSocket, scratchDir } = storage;
  await migrate(database, migrations, log);
  const db = database.unscoped;

  const bus = await createBus({ database, lifecycle, log, serverId, connection });
  const jobs = createJobs({ database, clock, lifecycle, log, serverId });
  if (database.engine === 'embedded') {
    jobs.every('database-upkeep', 5 * SECOND, () => keepEmbeddedTidy(database));
  }
  const { files, holdFiles } = withBackupHold(storage.files, database, jobs);
  const signer = await createSigner(db, clock);

  const { app, close } = await createHttpServer(config, log, certificate);
  // Apps judge "offline" by the server's time, which they take from this header.
  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('date', new Date(clock.now()).toUTCString());
    done(null, payload);
  });
  const once = createIdempotency({ db, clock, signer, jobs });
  await serveWebApp(app);

  function ownUrl(): string {
    const host = ['0.0.0.0', '::'].includes(config.host) ? lanAddress() : config.host;
    const port = (app.server.address() as AddressInfo | null)?.port ?? config.port;
    return `${certificate ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  }

  return {
    config,
    clock,
    log,
    lifecycle,
    serverId,
    certificate,
    database,
    migrations,
    controlSocket,
    /** This process's temporary files; emptied when it stops. */
    scratchDir,
    files,
    holdFiles,
    readSnapshot: storage.readSnapshot,
    bus,
    jobs,
    signer,
    effects: createEffects(),
    mail: createMail({ config, db, clock, jobs, log }),
    metrics: new Registry(),
    http: { app, ...createRouter({ app, database, bus, once }) },
    live: {
      /** Has the organization's open apps refetch, once the current transaction commits. */
      changed: (orgId: number, resources: readonly Resource[]) =>
        bus.publish('changed', { orgId, resources }),
    },
    /** The address that apps and devices use, with no trailing slash. */
    publicUrl: () => config.publicUrl ?? ownUrl(),
    /** The address at which the other servers reach this one. */
    peerUrl: () => config.peerUrl ?? ownUrl(),

    async serve() {
      await lifecycle.start();
      lifecycle.onStop(jobs.stop);
      lifecycle.onStop(close);
      await app
        .listen({ host: config.host, port: config.port })
        .catch(explainListenFailure('FLEET_PORT', config.port));
      await jobs.start();
    },
  };
}
export type Platform = Awaited<ReturnType<typeof createPlatform>>;
