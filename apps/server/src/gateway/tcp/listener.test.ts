// The device listener's limits, over real sockets.
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { listenForDevices, type DeviceConnection, type ListenerOptions } from '.';
import { listenOnThread } from './thread/listen';

/** Echoes, and takes a peer that says `hello` as identified. */
const echo: ListenerOptions['open'] = (connection) => ({
  receive(chunk) {
    if (chunk.includes('hello')) connection.identified();
    if (chunk.includes('fail')) throw new Error('handler failed');
    connection.write(chunk);
  },
});

async function startWith(listen: typeof listenForDevices, options: Partial<ListenerOptions>) {
  const errors: unknown[] = [];
  const onError = (error: unknown) => errors.push(error);
  const listener = await listen({
    host: '127.0.0.1',
    port: 0,
    open: echo,
    onError,
    ...options,
  });
  onTestFinished(listener.close);
  async function dial(greeting: string) {
    const socket = connect(listener.port, '127.0.0.1').on('error', () => {});
    const closed = new Promise((resolve) => socket.on('close', resolve));
    const say = async (text: string) => String(await once((socket.write(text), socket), 'data'));
    onTestFinished(() => void socket.destroy());
    await say(greeting);
    return { socket, closed, say };
  }
  return { dial, errors, port: listener.port };
}

describe.each([listenForDevices, listenOnThread].map((listen) => [listen.name, listen]))(
  '%s',
  (_, listen) => {
    const start = (options) => startWith(listen, options);

    test('a peer that does not identify itself in time is dropped, and one that does stays', async () => {
      const { dial } = await start({ limits: { identifyWithinMs: 2000 } });
      const device = await dial('hello');
      await (
        await dial('hi')
      ).closed;
      expect(await device.say('still here')).toBe('still here');
    });

    test('a stranger may send only so much', async () => {
      const { dial } = await start({ limits: { unidentifiedBytes: 100 } });
      const stranger = await dial('hi');
      stranger.socket.write('x'.repeat(200));
      await expect(stranger.closed).resolves.toBeDefined();
    });

    test('the longest-waiting stranger makes way for a newcomer', async () => {
      const { dial } = await start({ limits: { unidentifiedConnections: 2 } });
      const [device, oldest, second] = [await dial('hello'), await dial('hi'), await dial('hi')];
      await dial('hello');
      await oldest.closed;
      expect([await device.say('a'), await second.say('b')]).toEqual(['a', 'b']);
    });

    test('a silent device is dropped', async () => {
      const { dial } = await start({ limits: { idleMs: 2000 } });
      await expect((await dial('hello')).closed).resolves.toBeDefined();
    });

    test('a device that never reads its answers is dropped', async () => {
      const { dial } = await start({});
      const { socket, closed } = await dial('hello');
      socket.pause().write(Buffer.alloc(64 << 20));
      await expect(closed).resolves.toBeDefined();
    });

    test('a failing handler costs one connection', async () => {
      const { dial, errors } = await start({});
      const [bad, good] = [await dial('hello'), await dial('hello')];
      bad.socket.write('fail');
      await bad.closed;
      expect(errors).toEqual([new Error('handler failed')]);
      expect(await good.say('ok')).toBe('ok');
    });

    test('nothing is read while the session is busy, and a half-closed peer still gets its answers', async () => {
      let release = () => {};
      const stalled = new Promise<void>((resolve) => (release = resolve));
      let received = 0;
      const { dial } = await start({
        open: (connection) => ({
          async receive(chunk) {
            connection.identified();
            if (chunk.includes('hello')) return connection.write(chunk);
            received += chunk.length;
            await stalled;
            if (received === 32 << 20)
              await sleep(50).then(() => connection.write(Buffer.from('all')));
          },
        }),
      });
      const { socket } = await dial('hello');
      socket.end(Buffer.alloc(32 << 20));
      await expect.poll(() => received).toBeGreaterThan(0);
      await sleep(100);
      expect(received).toBeLessThanOrEqual(128 * 1024);
      release();
      expect(String(await once(socket, 'data'))).toBe('all');
    });

    test('a device past its rate waits, while others do not', async () => {
      const { dial } = await start({ limits: { bytesPerSecond: 100 } });
      const noisy = await dial(`hello${'x'.repeat(1100)}`);
      const quiet = await dial('hello');
      const answers = [noisy.say('noisy'), sleep(50).then(() => quiet.say('quiet'))];
      expect(await Promise.race(answers)).toBe('quiet');
      expect(await answers[0]).toBe('noisy');
    });

    test('what a closed session writes reaches no later connection, and a busy port is refused', async () => {
      const closed: DeviceConnection[] = [];
      const { dial, port } = await start({
        open: (connection) => ({ ...echo(connection), closed: () => void closed.push(connection) }),
      });
      (await dial('hello')).socket.destroy();
      await expect.poll(() => closed).toHaveLength(1);
      const later = await dial('hello');
      closed[0].write(Buffer.from('secret'));
      closed[0].close();
      expect([await later.say('a'), await later.say('b')]).toEqual(['a', 'b']);
      await expect(start({ port })).rejects.toMatchObject({ code: 'EADDRINUSE' });
    });
  },
);
