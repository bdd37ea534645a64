// The live connection: hints from the server that something has changed.
import { LIVE_PATH, LIVE_SIGNED_OUT, SECOND, type LiveMessage } from '@fleet/core/common';
import { noteServerAnswers, onReconnect } from '../online';
import { followChange, invalidate, queryClient } from './cache';

const LONGEST_WAIT_MS = 15 * SECOND;

const listeners = new Set<(message: LiveMessage) => void>();

/** `ready` arrives on every connection, including the ones after a drop. */
export function onLiveMessage(listener: (message: LiveMessage) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Stays connected until the result is called. */
export function connectLive(server: string, token: string) {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function receive(message: LiveMessage) {
    if (message.type === 'changed') followChange(message.resources);
    if (message.type === 'ready') {
      noteServerAnswers(true);
      if (failures > 0) void queryClient.invalidateQueries();
      failures = 0;
    }
    listeners.forEach((listener) => listener(message));
  }

  function open() {
    socket = new WebSocket(server.replace(/^http/, 'ws') + LIVE_PATH);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = (event) => receive(JSON.parse(event.data));
    socket.onclose = ({ code }) => {
      // Reading the account again ends the session if it is gone, and learns a new role if not.
      if (code === LIVE_SIGNED_OUT) void invalidate(['users']);
      const wait = Math.min(SECOND * 2 ** failures++, LONGEST_WAIT_MS);
      retry = setTimeout(open, wait * (0.5 + Math.random() / 2));
    };
  }

  function close() {
    clearTimeout(retry);
    socket.onclose = socket.onmessage = null;
    if (socket.readyState === WebSocket.OPEN) socket.close();
    else socket.onopen = socket.close.bind(socket, 1000, '');
  }

  open();
  const stopWatching = onReconnect(() => {
    close();
    open();
  });
  return () => {
    stopWatching();
    close();
  };
}
