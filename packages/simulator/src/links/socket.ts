// A tracker's connection to a device port: made on demand, and again whenever it breaks.
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { type LinkOptions, RefusedError } from './link';
import { untilAcknowledged } from './retry';

const answerWithinMs = 30_000;

/** One open connection, with the requests that await an answer on it. */
export class Wire<Answer> {
  readonly #waiting = new Map<
    number,
    { resolve(answer: Answer): void; reject(error: Error): void }
  >();

  constructor(readonly socket: Socket) {
    socket.on('error', () => {});
    socket.on('close', () => {
      for (const { reject } of this.#waiting.values()) reject(new Error('The connection closed'));
    });
  }

  /** Sends `bytes`, and waits for `answer` to be called with the same ticket. */
  async ask(ticket: number, bytes: Buffer): Promise<Answer> {
    if (this.socket.destroyed) throw new Error('The connection closed');
    const silence = setTimeout(() => this.socket.destroy(), answerWithinMs);
    try {
      return await new Promise<Answer>((resolve, reject) => {
        this.#waiting.set(ticket, { resolve, reject });
        this.socket.write(bytes);
      });
    } finally {
      clearTimeout(silence);
      this.#waiting.delete(ticket);
    }
  }

  answer(ticket: number, answer: Answer) {
    this.#waiting.get(ticket)?.resolve(answer);
  }
}

export function dial({ url, port, tls }: LinkOptions, signal?: AbortSignal) {
  if (port === undefined) throw new RefusedError('The server has no port open for this protocol');
  const address = { host: new URL(url).hostname.replace(/^\[|\]$/g, ''), port };
  const socket = tls ? connectTls(address) : connect(address);
  return { socket, connected: once(socket, tls ? 'secureConnect' : 'connect', { signal }) };
}

/** `introduce` runs on each new connection before anything else is sent on it. */
export function reconnecting<Answer>(
  options: LinkOptions,
  introduce: (wire: Wire<Answer>) => Promise<void>,
) {
  const life = new AbortController();
  let wire: Wire<Answer> | undefined;
  let turn: Promise<unknown> = Promise.resolve();

  async function open() {
    const { socket, connected } = dial(options, life.signal);
    const fresh = new Wire<Answer>(socket);
    wire = fresh;
    try {
      await connected;
      await introduce(fresh);
      return fresh;
    } catch (error) {
      socket.destroy();
      throw error;
    }
  }

  return {
    /** Runs exchanges one at a time, each until it succeeds. */
    async exchange(run: (wire: Wire<Answer>) => Promise<unknown>): Promise<void> {
      const attempt = async () => run(wire && !wire.socket.destroyed ? wire : await open());
      const done = turn.then(() => untilAcknowledged(life.signal, attempt));
      turn = done.catch(() => {});
      await done;
    },
    close() {
      life.abort();
      wire?.socket.destroy();
    },
  };
}
