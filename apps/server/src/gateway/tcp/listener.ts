// The TCP or TLS listener behind every device port. It bounds what one connection can cost.
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { TLSSocket, type SecureContext } from 'node:tls';
import {
  Connection,
  type ConnectionLimits,
  type DeviceConnection,
  type Session,
} from './connection';

export interface ListenerLimits extends ConnectionLimits {
  connections: number;
  /** Beyond this many, the connection that has waited longest makes way for the newest. */
  unidentifiedConnections: number;
}

export const defaultLimits: ListenerLimits = {
  connections: 100_000,
  unidentifiedConnections: 20_000,
  identifyWithinMs: 60_000,
  unidentifiedBytes: 64 * 1024,
  idleMs: 15 * 60_000,
  unreadBytes: 256 * 1024,
  bytesPerSecond: Infinity,
};

export interface ListenerOptions {
  host: string;
  port: number;
  /** Turns TLS on. Asked for each connection, so a renewed certificate applies at once. */
  secureContext?: (() => SecureContext) | undefined;
  limits?: Partial<ListenerLimits>;
  open(connection: DeviceConnection): Session;
  onError(error: unknown): void;
}

export interface DeviceListener {
  port: number;
  /** Stops accepting, drops every connection and waits for their sessions to finish. */
  close(): Promise<void>;
}

/** Room in the kernel's queue for a fleet that reconnects at once. */
const acceptBacklog = 16_384;
const idleChecks = 10;

export async function listenForDevices(options: ListenerOptions): Promise<DeviceListener> {
  const limits = { ...defaultLimits, ...options.limits };
  const connections = new Set<Connection>();
  const unidentified = new Set<Connection>();
  const owner = { limits, connections, unidentified, open: options.open, onError: options.onError };

  const accept = (plain: Socket) => {
    if (unidentified.size >= limits.unidentifiedConnections) {
      unidentified.values().next().value?.destroy();
    }
    const secureContext = options.secureContext?.();
    new Connection(
      secureContext ? new TLSSocket(plain, { isServer: true, secureContext }) : plain,
      owner,
    );
  };

  const server = createServer(
    { allowHalfOpen: true, noDelay: true, keepAlive: true, keepAliveInitialDelay: 120_000 },
    accept,
  );
  server.maxConnections = limits.connections;
  server.listen({ host: options.host, port: options.port, backlog: acceptBacklog });
  await once(server, 'listening');
  server.on('error', options.onError);
  // One timer for all: a socket's own would be set anew on every read and write.
  const idleCheck = setInterval(() => {
    const now = performance.now();
    for (const connection of connections) connection.dropIfIdle(now);
  }, limits.idleMs / idleChecks);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      clearInterval(idleCheck);
      server.close();
      await Promise.all([...connections].map((connection) => connection.shutDown()));
    },
  };
}
