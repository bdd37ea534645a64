// The phone's radio: real requests and sockets, with an airplane mode that cuts both.
import { Agent } from 'node:http';
import { runInThisContext } from 'node:vm';
import axios, { AxiosError, getAdapter } from 'axios';
import NodeSocket from 'ws';

let isConnected = true;
const listeners = new Set<(state: { isConnected: boolean }) => void>();
const sockets = new Set<NodeSocket>();

export const expoNetwork = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export function switchRadio(on: boolean) {
  isConnected = on;
  if (!on) sockets.forEach((socket) => socket.terminate());
  listeners.forEach((listener) => listener({ isConnected }));
}

class PhoneSocket extends NodeSocket {
  constructor(url: string) {
    super(url);
    sockets.add(this);
    this.on('error', () => {}).on('close', () => sockets.delete(this));
    if (!isConnected) this.terminate();
  }
}

export function installRadio() {
  const send = getAdapter('http');
  axios.defaults.proxy = false;
  // No connection is kept: compiling the app holds this thread for so long that the server drops it.
  axios.defaults.httpAgent = new Agent({ keepAlive: false });
  axios.defaults.adapter = (config) =>
    isConnected
      ? send(config)
      : Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));
  // Expo's fetch needs its native half, so the tests' own calls use Node's.
  const nodeFetch = runInThisContext('fetch');
  Object.defineProperty(globalThis, 'fetch', {
    value: (url, init: RequestInit = {}) =>
      nodeFetch(url, { ...init, headers: { ...init.headers, connection: 'close' } }),
  });
  Object.assign(globalThis, { WebSocket: PhoneSocket });
}
