// The app's side of the live connection.
import { once } from 'node:events';
import { LIVE_PATH, type LiveMessage, type Resource } from '@fleet/core/common';
import { WebSocket, type ClientOptions } from 'ws';

/** Resolves once the server has admitted or refused the token. */
export async function openLiveConnection(origin: string, token: string, options?: ClientOptions) {
  const socket = new WebSocket(origin.replace('http', 'ws') + LIVE_PATH, options);
  const changed = new Set<Resource>();
  socket.on('message', (data) => {
    const message = JSON.parse(data.toString()) as LiveMessage;
    if (message.type === 'changed') message.resources.forEach((resource) => changed.add(resource));
  });
  const closed = once(socket, 'close').then(([code]) => code as number);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, changed, closed };
}
