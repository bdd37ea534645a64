// A TCP relay on loopback that a test can unplug, to take a service away and bring it back.
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export async function cableTo(port: number) {
  const sockets = new Set<Socket>();
  let plugged = true;
  const relay = createServer((socket) => {
    if (!plugged) return void socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(port, '127.0.0.1'), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    port: (relay.address() as AddressInfo).port,
    unplug() {
      plugged = false;
      for (const socket of sockets) socket.destroy();
    },
    plugIn: () => void (plugged = true),
  };
}
