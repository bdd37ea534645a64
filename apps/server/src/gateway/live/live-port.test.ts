// JT/T 1078 live video over real sockets, and the simulated dashcam on both device paths.
import { streamRoutes } from '@fleet/core/streaming';
import { testFrames } from '@fleet/protocols/h26x/testing';
import { MediaPacketWriter } from '@fleet/protocols/jt1078';
import { cut, hex } from '@fleet/protocols/testing';
import { dialLivePort, onlineVehicle, playlistAt, videoAt } from '@fleet/server/streaming/testing';
import { startTestServer, type TestOrg, type TestServer } from '@fleet/server/testing';
import { openDashcam } from '@fleet/simulator/dashcam';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

let server: TestServer;
let org: TestOrg;
beforeAll(async () => {
  server = await startTestServer({ devicePorts: true });
  org = await server.newOrg();
});
afterAll(() => server.close());

const read = ({ id }) => org.admin.call(streamRoutes.read, { params: { id } });
function packets(sim, channel, frames = testFrames(26), width?) {
  const writer = new MediaPacketWriter({ sim, channel }, width);
  return frames.map((frame) => writer.write(frame));
}

test.each([6, 10])(
  'fault 15: a %i-byte SIM that starts with zeros is matched, in bytes cut anywhere',
  async (width) => {
    const van = await onlineVehicle(org, {
      protocol: 'jt808',
      serial: `7654${width}`,
      channels: { road: 4 },
    });
    const stream = await van.watch();
    const { socket } = await dialLivePort(server);
    socket.setNoDelay();
    for (const chunk of cut(
      Buffer.concat(packets(van.device.serial, 4, testFrames(26), width)),
      [1, 7, 3, 90],
    )) {
      await new Promise((resolve) => socket.write(chunk, () => setImmediate(resolve)));
    }
    expect((await videoAt(stream)).includes('frame at 960;')).toBe(true);
  },
);

test('faults 16 to 18: H.265 that opens mid-group, with audio, is served from its key frame as silent hvc1', async () => {
  const van = await onlineVehicle(org, { protocol: 'jt808' });
  const stream = await van.watch();
  const audio = Buffer.concat([
    hex(`30316364 8186 0000 ${van.device.serial} 01 30 0000000000000000 0005`),
    Buffer.from('sound'),
  ]);
  const video = packets(van.device.serial, 1, testFrames(51, { codec: 'hevc' }).slice(20));
  (await dialLivePort(server)).socket.write(
    Buffer.concat(video.flatMap((frame) => [audio, frame])),
  );
  const mp4 = await videoAt(stream);
  const holds = ['hvc1', 'frame at 1000;', 'frame at 960;', 'soun'].map((text) =>
    mp4.includes(text),
  );
  expect(holds).toEqual([true, true, false, false]);
});

test('video whose timestamps are all 0 is served', async () => {
  const van = await onlineVehicle(org, { protocol: 'jt808' });
  const stream = await van.watch();
  const frames = testFrames(126).map((frame) => ({ ...frame, timeMs: 0 }));
  (await dialLivePort(server)).socket.write(Buffer.concat(packets(van.device.serial, 1, frames)));
  expect((await playlistAt(stream.plainUrl)).segments[0].duration).toBeGreaterThan(0.7);
  expect((await videoAt(stream)).includes('frame at 960;')).toBe(true);
});

test('one connection carries two cameras, and loses only the one that is stopped', async () => {
  const van = await onlineVehicle(org, { protocol: 'jt808' });
  const [road, cabin] = [await van.watch('road'), await van.watch('cabin')];
  const { socket, closed } = await dialLivePort(server);
  const send = (channel, fromMs) =>
    socket.write(Buffer.concat(packets(van.device.serial, channel, testFrames(26, { fromMs }))));
  send(1, 0);
  send(2, 5000);
  send(3, 9000);
  expect((await videoAt(road)).includes('frame at 40;')).toBe(true);
  expect((await videoAt(cabin)).includes('frame at 5040;')).toBe(true);
  await org.admin.call(streamRoutes.stop, { params: { id: cabin.id } });
  await server.platform.jobs.runNow('live-streams');
  send(1, 1040);
  await expect.poll(async () => (await playlistAt(road.plainUrl)).segments).toHaveLength(2);
  await org.admin.call(streamRoutes.stop, { params: { id: road.id } });
  await closed;
});

test('media that nobody asked for is refused, and cannot displace a camera that is sending', async () => {
  const [van, httpVan] = [
    await onlineVehicle(org, { protocol: 'jt808' }),
    await onlineVehicle(org),
  ];
  const [stream, httpStream] = [await van.watch(), await httpVan.watch()];
  (await dialLivePort(server)).socket.write(Buffer.concat(packets(van.device.serial, 1)));
  const genuine = await videoAt(stream);
  const unasked = [
    packets(van.device.serial, 1),
    packets(van.device.serial, 2),
    packets(httpVan.device.serial, 1),
    packets('999999999999', 1),
    [Buffer.from('GET / HTTP/1.1\r\nHost: fleet\r\n\r\n')],
  ];
  for (const bytes of unasked) {
    const { socket, closed } = await dialLivePort(server);
    socket.write(Buffer.concat(bytes));
    await closed;
  }
  expect(await videoAt(stream)).toEqual(genuine);
  expect([(await read(stream)).state, (await read(httpStream)).state]).toEqual([
    'live',
    'connecting',
  ]);
});

test('a camera that sends another codec is hung up on, and the viewer is told why', async () => {
  const van = await onlineVehicle(org, { protocol: 'jt808' });
  const stream = await van.watch();
  const { socket, closed } = await dialLivePort(server);
  socket.write(packets(van.device.serial, 1)[0].fill(101, 5, 6));
  await closed;
  await expect
    .poll(async () => (await read(stream)).problem)
    .toBe('Video format 101 is neither H.264 nor H.265.');
});

test.each(['http', 'jt808'] as const)(
  'a simulated %s dashcam is commanded, seen live and stopped',
  async (protocol) => {
    const van = await onlineVehicle(org, { protocol });
    const commands = [];
    const dashcam = openDashcam(protocol, {
      ...van.device,
      url: server.url,
      port: server.jt808Port,
      onCommand: (command) => commands.push([command.type, command.camera]),
    });
    onTestFinished(() => dashcam.close());
    const stream = await van.watch('dms');
    expect((await playlistAt(stream.plainUrl)).segments[0].duration).toBe(1);
    await org.admin.call(streamRoutes.stop, { params: { id: stream.id } });
    await expect
      .poll(() => commands)
      .toEqual([
        ['stream.start', 'dms'],
        ['notice', undefined],
        ['stream.stop', 'dms'],
      ]);
  },
);
