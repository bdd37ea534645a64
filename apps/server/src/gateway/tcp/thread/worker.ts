// A device port's own thread: it keeps the sockets and their limits, and relays their bytes.
import { createSecureContext, type SecureContextOptions } from 'node:tls';
import { parentPort, workerData } from 'node:worker_threads';
import type { DeviceConnection, Session } from '../connection';
import { listenForDevices, type ListenerOptions } from '../listener';
import { type Mailbag, mailTo, Note, readMailbag } from './mailbag';

export interface ThreadSettings extends Pick<ListenerOptions, 'host' | 'port' | 'limits'> {
  tls: SecureContextOptions | undefined;
}
export type ToThread = Mailbag | { tls: SecureContextOptions } | 'stop';
export type FromThread = Mailbag | { port: number } | { error: unknown };

const sessions = parentPort!;
const tell = (message: FromThread) => sessions.postMessage(message);
const post = mailTo(sessions);
const relays: (Relay | undefined)[] = [];
const freeSlots: number[] = [];

class Relay implements Session {
  readonly #slot = freeSlots.pop() ?? relays.length;
  #resolve = () => {};
  #reject = () => {};

  constructor(readonly connection: DeviceConnection) {
    relays[this.#slot] = this;
  }

  receive(chunk: Buffer) {
    return this.#ask(Note.chunk, chunk);
  }

  async closed() {
    await this.#ask(Note.closed).finally(() => {
      relays[this.#slot] = undefined;
      freeSlots.push(this.#slot);
    });
  }

  read(note: number, bytes: Buffer) {
    if (note === Note.write) this.connection.write(bytes);
    else if (note === Note.identified) this.connection.identified();
    else if (note === Note.close) this.connection.close();
    else if (note === Note.done) this.#resolve();
    else this.#reject();
  }

  #ask(note: number, bytes?: Buffer) {
    post(note, this.#slot, bytes);
    return new Promise<void>((resolve, reject) => {
      this.#resolve = resolve;
      this.#reject = reject;
    });
  }
}

const { tls, ...settings } = workerData as ThreadSettings;
let context = tls && createSecureContext(tls);
const listener = await listenForDevices({
  ...settings,
  secureContext: context && (() => context!),
  open: (connection) => new Relay(connection),
  // A session's failure comes here without an error: the other thread has that already.
  onError: (error) => error && tell({ error }),
});

sessions.on('message', (message: ToThread) => {
  if (message === 'stop') void listener.close().then(() => process.exit());
  else if ('tls' in message) context = createSecureContext(message.tls);
  else readMailbag(message, (note, slot, bytes) => relays[slot]?.read(note, bytes));
});
tell({ port: listener.port });
