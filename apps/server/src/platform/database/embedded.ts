// The embedded database, dressed as a socket so that the PostgreSQL driver can use it.
import { once } from 'node:events';
import { join } from 'node:path';
import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';
import type { Logger } from 'pino';
import { ApiError } from '../errors';
import { packageRoot } from '../package-root';
import { createPool } from './pool';

/** First bytes of the messages that expect an answer: start-up, Query and Sync. */
const REQUEST_ENDS = new Set([0x00, 0x51, 0x53]);

/** The built one, also when the rest runs from source. */
const workerFile = join(packageRoot, 'dist/server/embedded-worker.js');

class WorkerSocket extends Duplex {
  private request: Buffer[] = [];
  private worker?: Worker;
  private readonly receive = (answer: Uint8Array) =>
    this.push(Buffer.from(answer.buffer, answer.byteOffset, answer.byteLength));
  private readonly hangUp = () => this.destroy();

  constructor(private readonly runningWorker: () => Promise<Worker>) {
    super();
  }

  setNoDelay() {}
  ref() {}
  unref() {}
  connect() {
    this.runningWorker().then(
      (worker) => {
        this.worker = worker.on('message', this.receive).on('exit', this.hangUp);
        this.emit('connect');
      },
      (error: Error) => this.destroy(error),
    );
  }

  override _read() {}
  override _write(message: Buffer, _encoding: string, done: () => void) {
    this.request.push(message);
    if (REQUEST_ENDS.has(message.readUInt8(0))) {
      // A copy of its own, since a pooled Buffer would take its whole pool along.
      const bytes = new Uint8Array(Buffer.concat(this.request.splice(0)));
      this.worker?.postMessage(bytes, [bytes.buffer]);
    }
    done();
  }
  override _final() {
    this.destroy();
  }
  override _destroy(error: Error | null, done: (error: Error | null) => void) {
    this.worker?.off('message', this.receive).off('exit', this.hangUp);
    done(error);
  }
}

/** Without a folder the data lives in memory. */
export async function openEmbedded(folder: string | undefined, log: Logger) {
  let running: Promise<Worker> | undefined;

  /** After a crash, the next query starts the engine again, which recovers from its log. */
  const runningWorker = () =>
    (running ??= new Promise((resolve, reject) => {
      const worker = new Worker(workerFile, { workerData: { folder }, execArgv: [] });
      worker.once('message', () => resolve(worker));
      worker.on('error', (error) => log.error({ err: error }, 'The embedded database failed'));
      worker.once('exit', () => {
        running = undefined;
        reject(
          new ApiError(503, 'unavailable', 'The embedded database cannot start. Is its disk full?'),
        );
      });
    }));

  await runningWorker();
  const pool = createPool(
    {
      user: 'postgres',
      database: 'postgres',
      ssl: false,
      max: 1,
      idleTimeoutMillis: 0,
      stream: () => new WorkerSocket(runningWorker),
    },
    log,
  );
  return {
    pool,
    async close() {
      await pool.end();
      const worker = await running;
      if (!worker) return;
      worker.postMessage('close');
      await once(worker, 'exit');
    },
  };
}
