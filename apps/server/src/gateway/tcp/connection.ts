// One device's socket: feeds its session a chunk at a time, within limits on time, rate and memory.
import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface DeviceConnection {
  write(bytes: Buffer): void;
  /** Call once the peer has shown who it is; until then the tighter limits apply. */
  identified(): void;
  /** Sends what has been written, then hangs up. The session receives nothing more. */
  close(): void;
}

export interface Session {
  /** No chunk follows while a returned promise is pending. An error drops the connection. */
  receive(chunk: Buffer): Promise<void> | void;
  /** Called once, after the last `receive` has settled. */
  closed?(): Promise<void> | void;
}

export interface ConnectionLimits {
  identifyWithinMs: number;
  unidentifiedBytes: number;
  idleMs: number;
  /** Bytes written to a peer that does not read them. */
  unreadBytes: number;
  /** A faster peer is read more slowly, and loses nothing. */
  bytesPerSecond: number;
}

interface Owner {
  limits: ConnectionLimits;
  connections: Set<Connection>;
  unidentified: Set<Connection>;
  open(connection: DeviceConnection): Session;
  onError(error: unknown): void;
}

/** A peer may run this far ahead of its rate before it is slowed. */
const burstMs = 10_000;
/** The socket is not read while this much is waiting for the session. */
const earlyBytes = 2048;
const hangUpMs = 5_000;
const ignore = () => {};

export class Connection implements DeviceConnection {
  readonly #socket: Socket;
  readonly #owner: Owner;
  readonly #session: Session;
  #deadline: NodeJS.Timeout | undefined;
  #receiving: Promise<void> | undefined;
  /** What came meanwhile, joined: a server that falls behind then does less work for each frame. */
  #early: Buffer | undefined;
  #finishing: Promise<void> | undefined;
  #unidentifiedBytes = 0;
  /** When the bytes so far would have arrived at the permitted rate. */
  #paidUntil = performance.now();

  constructor(socket: Socket, owner: Owner) {
    this.#socket = socket;
    this.#owner = owner;
    owner.connections.add(this);
    owner.unidentified.add(this);
    this.#deadline = setTimeout(() => this.destroy(), owner.limits.identifyWithinMs);
    this.#session = owner.open(this);
    // Resets and failed handshakes are everyday events on mobile networks; 'close' follows.
    socket.on('error', ignore);
    socket.on('data', (chunk: Buffer) => this.#onData(chunk));
    socket.on('end', () => void Promise.resolve(this.#receiving).then(() => this.close()));
    socket.on('close', () => void this.shutDown());
  }

  write(bytes: Buffer) {
    if (!this.#socket.writable) return;
    if (this.#socket.writableLength > this.#owner.limits.unreadBytes) this.destroy();
    else this.#socket.write(bytes);
  }

  identified() {
    if (!this.#owner.unidentified.delete(this) || this.#socket.writableEnded) return;
    clearTimeout(this.#deadline);
    this.#deadline = undefined;
  }

  close() {
    if (this.#socket.destroyed || this.#socket.writableEnded) return;
    clearTimeout(this.#deadline);
    this.#deadline = setTimeout(() => this.destroy(), hangUpMs);
    this.#socket.end();
  }

  destroy() {
    this.#owner.unidentified.delete(this);
    this.#socket.destroy();
  }

  dropIfIdle(now: number) {
    if (now - this.#paidUntil > this.#owner.limits.idleMs) this.destroy();
  }

  shutDown(): Promise<void> {
    this.destroy();
    clearTimeout(this.#deadline);
    return (this.#finishing ??= Promise.resolve(this.#receiving)
      .then(() => this.#session.closed?.())
      .catch(this.#owner.onError)
      .finally(() => this.#owner.connections.delete(this)));
  }

  get #isOpen() {
    return !this.#socket.writableEnded && !this.#socket.destroyed;
  }

  #onData(chunk: Buffer) {
    if (!this.#isOpen) return;
    if (!this.#receiving) return void (this.#receiving = this.#receive(chunk));
    this.#early = this.#early ? Buffer.concat([this.#early, chunk]) : chunk;
    if (this.#early.length >= earlyBytes) this.#socket.pause();
  }

  async #receive(first: Buffer) {
    const { limits, unidentified, onError } = this.#owner;
    for (let chunk: Buffer | undefined = first; chunk && this.#isOpen;) {
      try {
        await this.#session.receive(chunk);
      } catch (error) {
        onError(error);
        return this.destroy();
      }
      if (unidentified.has(this)) {
        this.#unidentifiedBytes += chunk.length;
        if (this.#unidentifiedBytes > limits.unidentifiedBytes) return this.destroy();
      }
      const now = performance.now();
      this.#paidUntil =
        Math.max(this.#paidUntil, now) + (chunk.length * 1000) / limits.bytesPerSecond;
      if (this.#paidUntil - now > burstMs) await sleep(this.#paidUntil - now - burstMs);
      chunk = this.#early;
      this.#early = undefined;
      if (this.#socket.isPaused()) this.#socket.resume();
    }
    this.#receiving = undefined;
  }
}
