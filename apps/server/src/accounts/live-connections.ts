// The WebSocket on which open apps hear that something changed.
import {
  LIVE_PATH,
  LIVE_SIGNED_OUT,
  liveHelloSchema,
  SECOND,
  type LiveMessage,
  type Resource,
} from '@fleet/core/common';
import type { Platform } from '@fleet/server/platform';
import type { WebSocket } from 'ws';
import type { Sessions } from './sessions';

const HELLO_WITHIN_MS = 10 * SECOND;
const CHECK_EVERY_MS = 25 * SECOND;
/** The first change goes out at once; those that follow within this time go out together. */
const COALESCE_MS = 200;
const MAX_PER_USER = 50;
const MAX_UNSENT_BYTES = 64 * 1024;
const TRY_LATER = 1013;

interface Viewer {
  socket: WebSocket;
  token: string;
  userId: string;
  answeredPing: boolean;
}

interface Audience {
  viewers: Set<Viewer>;
  /** Set while changes are being gathered. */
  waiting?: Set<Resource>;
}

function send({ socket }: Viewer, message: LiveMessage): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

function announce(audience: Audience, resources: readonly Resource[]): void {
  const { waiting } = audience;
  if (waiting) return resources.forEach((resource) => waiting.add(resource));
  for (const viewer of audience.viewers)
    send(viewer, { type: 'changed', resources: [...resources] });
  const gathered = (audience.waiting = new Set<Resource>());
  setTimeout(() => {
    audience.waiting = undefined;
    if (gathered.size > 0) announce(audience, [...gathered]);
  }, COALESCE_MS).unref();
}

export function serveLiveConnections({ http, bus, lifecycle }: Platform, sessions: Sessions): void {
  const audiences = new Map<number, Audience>();
  const everyone = () => [...audiences.values()].flatMap((audience) => [...audience.viewers]);

  async function admit(socket: WebSocket, hello: string) {
    const { token } = liveHelloSchema.parse(JSON.parse(hello));
    const session = await sessions.find(token);
    if (!session) return socket.close(LIVE_SIGNED_OUT);
    const { org, user } = session;
    if (!org || socket.readyState !== socket.OPEN) return socket.close(TRY_LATER);
    const audience = audiences.get(org.id) ?? { viewers: new Set() };
    const own = [...audience.viewers].filter(({ userId }) => userId === user.id);
    if (own.length >= MAX_PER_USER) return socket.close(TRY_LATER);

    const viewer = { socket, token, userId: user.id, answeredPing: true };
    audiences.set(org.id, audience);
    audience.viewers.add(viewer);
    socket.on('pong', () => (viewer.answeredPing = true));
    socket.once('close', () => {
      audience.viewers.delete(viewer);
      if (audience.viewers.size === 0) audiences.delete(org.id);
    });
    send(viewer, { type: 'ready' });
  }

  async function recheck({ socket, token }: Viewer) {
    try {
      if (!(await sessions.find(token))) socket.close(LIVE_SIGNED_OUT);
    } catch {
      socket.close(TRY_LATER);
    }
  }

  http.app.get(LIVE_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    const deadline = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS).unref();
    socket.once('message', (hello) => {
      clearTimeout(deadline);
      admit(socket, hello.toString()).catch(() => socket.close(TRY_LATER));
    });
  });

  bus.subscribe('changed', ({ orgId, resources }) => {
    const audience = audiences.get(orgId);
    if (audience) announce(audience, resources);
  });
  bus.subscribe('sessionsChanged', ({ userId }) =>
    Promise.all(
      everyone()
        .filter((viewer) => viewer.userId === userId)
        .map(recheck),
    ),
  );
  // Apps refetch everything when they reconnect, which makes up for the hints that were lost.
  bus.onResync(() => everyone().forEach(({ socket }) => socket.close(TRY_LATER)));

  const checks = setInterval(() => {
    for (const viewer of everyone()) {
      if (!viewer.answeredPing) viewer.socket.terminate();
      viewer.answeredPing = false;
      viewer.socket.ping();
      void recheck(viewer);
    }
  }, CHECK_EVERY_MS);
  lifecycle.onStop(() => clearInterval(checks));
}
