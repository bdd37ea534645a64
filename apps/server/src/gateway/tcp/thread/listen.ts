// A device listener with its sockets on another thread, while its sessions run on this one.
// For a tracker, reading and writing the socket costs more than all that is done with the report.
import { once } from 'node:events';
import { join } from 'node:path';
import type { SecureContextOptions } from 'node:tls';
import { Worker } from 'node:worker_threads';
import { type Certificate, packageRoot } from '@fleet/server/platform';
import type { DeviceConnection, Session } from '../connection';
import type { DeviceListener, ListenerOptions } from '../listener';
import { mailTo, Note, readMailbag } from './mailbag';
import type { FromThread, ThreadSettings, ToThread } from './worker';

/** The built one, also when the rest runs from source. */
const workerFile = join(packageRoot, 'dist/server/socket-worker.js');

interface Owner extends Pick<ListenerOptions, 'open' | 'onError'> {
  post: ReturnType<typeof mailTo>;
}

class RemoteConnection implements DeviceConnection {
  readonly #owner: Owner;
  readonly #slot: number;
  readonly #session: Session;
  /** Its slot may then be another connection's. */
  #isGone = false;

  constructor(owner: Owner, slot: number) {
    this.#owner = owner;
    this.#slot = slot;
    this.#session = owner.open(this);
  }

  write(bytes: Buffer) {
    this.#post(Note.write, bytes);
  }

  identified() {
    this.#post(Note.identified);
  }

  close() {
    this.#post(Note.close);
  }

  read(note: number, bytes: Buffer) {
    this.#isGone = note === Note.closed;
    try {
      const work = this.#isGone ? this.#session.closed?.() : this.#session.receive(bytes);
      if (work) work.then(this.#done, this.#failed);
      else this.#done();
    } catch (error) {
      this.#failed(error);
    }
  }

  #post(note: number, bytes?: Buffer) {
    if (!this.#isGone) this.#owner.post(note, this.#slot, bytes);
  }

  readonly #done = () => this.#owner.post(Note.done, this.#slot);

  readonly #failed = (error: unknown) => {
    this.#owner.onError(error);
    this.#owner.post(Note.failed, this.#slot);
  };
}

export async function listenOnThread(
  { open, onError, ...settings }: Omit<ListenerOptions, 'secureContext'>,
  certificate?: Pick<Certificate, 'options' | 'keepFresh'>,
): Promise<DeviceListener> {
  const workerData: ThreadSettings = { ...settings, tls: certificate?.options() };
  const worker = new Worker(workerFile, {
    workerData,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 24 },
  });
  const tell = (message: ToThread) => worker.postMessage(message);
  certificate?.keepFresh({ setSecureContext: (tls: SecureContextOptions) => tell({ tls }) });

  const owner = { open, onError, post: mailTo(worker) };
  const connections: (RemoteConnection | undefined)[] = [];
  function read(note: number, slot: number, bytes: Buffer) {
    (connections[slot] ??= new RemoteConnection(owner, slot)).read(note, bytes);
    if (note === Note.closed) connections[slot] = undefined;
  }
  worker.on('message', (message: FromThread) => {
    if ('words' in message) readMailbag(message, read);
    else if ('error' in message) onError(message.error);
  });

  const [{ port }] = (await once(worker, 'message')) as [{ port: number }];
  return {
    port,
    async close() {
      tell('stop');
      await once(worker, 'exit');
    },
  };
}
