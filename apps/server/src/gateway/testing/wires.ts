// Bare sockets to a test server's device ports, for tests that choose every byte.
import { once } from 'node:events';
import { connect } from 'node:net';
import * as jt808 from '@fleet/protocols/jt808';
import { onTestFinished } from 'vitest';

/** `take` waits for that many of whatever `parse` finds in the server's bytes. */
async function dial<Item>(port: number, parse: (chunk: Buffer) => Iterable<Item>) {
  const socket = connect({ port, host: '127.0.0.1', noDelay: true });
  onTestFinished(() => void socket.destroy());
  const received: Item[] = [];
  let wake = () => {};
  socket.on('error', () => {});
  socket.on('data', (chunk: Buffer) => (received.push(...parse(chunk)), wake()));
  const closed = new Promise<void>((resolve) => socket.on('close', () => (resolve(), wake())));
  await once(socket, 'connect');

  return {
    socket,
    closed,
    received,
    /** Lets each chunk travel before writing the next. */
    async write(...chunks: Buffer[]) {
      for (const chunk of chunks) {
        socket.write(chunk);
        await new Promise(setImmediate);
      }
    },
    async take(count: number) {
      while (received.length < count) {
        if (socket.destroyed)
          throw new Error(`Closed after ${received.length} of ${count} answers`);
        await new Promise<void>((resolve) => (wake = resolve));
      }
      return received.splice(0, count);
    },
    /** Hangs up, and gives whatever the server had still to say. */
    async finish() {
      socket.end();
      await closed;
      return received.splice(0);
    },
  };
}

export const dialTeltonika = (port: number) => dial(port, (chunk) => chunk);

export async function dialJt808(port: number, terminal: jt808.Terminal) {
  const reader = new jt808.FrameReader();
  const wire = await dial(port, (chunk) => reader.read(chunk));
  let sequence = 0;
  /** One frame, or one for each part of a long body. */
  const frames = (messageId: number, body: Buffer = Buffer.of()) =>
    jt808
      .splitBody(body)
      .map((piece) =>
        jt808.encodeFrame({ ...terminal, messageId, sequence: ++sequence, ...piece }),
      );
  const results = async (count: number) => (await wire.take(count)).map(({ body }) => body[4]);

  async function ask(messageId: number, body?: Buffer) {
    await wire.write(...frames(messageId, body));
    return (await wire.take(1))[0]!;
  }
  /** The result in the general reply. */
  const say = async (messageId: number, body?: Buffer) => (await ask(messageId, body)).body[4];
  const authenticate = (code = 'test-code', firmware = '') =>
    say(jt808.messageIds.authenticate, jt808.encodeAuthentication(terminal, { code, firmware }));

  return { ...wire, frames, results, ask, say, authenticate };
}
