// Live video from ffmpeg and from an RTSP camera, judged by ffmpeg.
import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { streamRoutes } from '@fleet/core/streaming';
import { clipRoutes } from '@fleet/core/video';
import { TransportStreamWriter } from '@fleet/protocols/mpegts';
import { packageRoot } from '@fleet/server/platform';
import { endProcess, startTestServer, type TestOrg, type TestServer } from '@fleet/server/testing';
import { footageFrames, footagePath, paced } from '@fleet/simulator/footage';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { onlineVehicle, playlistAt } from './testing';
import { decodeFrames, ffmpeg } from './testing/ffmpeg';
import { startMediaMtx } from './testing/mediamtx';

const folder = mkdtempSync(join(tmpdir(), 'live-'));
let server: TestServer;
let org: TestOrg;
beforeAll(async () => {
  server = await startTestServer();
  org = await server.newOrg();
});
afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const sendTo = (van, { id }) => [
  '-headers',
  `Authorization: Bearer ${van.device.key}\r\n`,
  ...'-f mpegts -method PUT'.split(' '),
  `${server.url}/api/ingest/streams/${id}`,
];

test.each([
  ['H.264 with B frames and sound', '-c:v libx264 -g 25', 25, 'avc1'],
  ['H.264 with 7 s between key frames', '-c:v libx264 -g 70 -sc_threshold 0', 10, 'avc1'],
  ['H.264 at 2 frames a second', '-c:v libx264 -g 4 -bf 0', 2, 'avc1'],
  ['H.265', '-c:v libx265 -x265-params keyint=25:open-gop=0:log-level=none', 25, 'hvc1'],
])(
  '%s plays from the URL and as a saved clip, picture for picture and silent',
  async (_, encoder, fps, tag) => {
    const file = join(folder, `${tag}-${fps}.mp4`);
    const count = 9 * fps;
    await ffmpeg(`-f lavfi -i testsrc2=s=322x182:r=${fps} -f lavfi -i sine -t 9 ${encoder}`, file);
    const van = await onlineVehicle(org);
    const stream = await van.watch();
    await ffmpeg('-i', file, '-c', 'copy', ...sendTo(van, stream));
    const read = () => org.admin.call(streamRoutes.read, { params: { id: stream.id } });
    await expect
      .poll(read)
      .toMatchObject({ state: 'reconnecting', codec: expect.stringContaining(tag) });
    await playlistAt(stream.url);

    const expected = { ...(await decodeFrames(file, count)), tracks: ['video'] };
    // The last few are left out because ffmpeg holds them back until more video follows.
    const most = count - 6;
    expect(await decodeFrames(stream.url, most)).toEqual({
      ...expected,
      timesMs: expected.timesMs.slice(0, most),
      pictures: expected.pictures.slice(0, most),
    });

    const { id } = await org.admin.call(streamRoutes.save, { params: { id: stream.id } });
    const { url } = await org.admin.call(clipRoutes.read, { params: { id } });
    writeFileSync(file, Buffer.from(await (await fetch(url)).arrayBuffer()));
    expect(await decodeFrames(file, count)).toEqual(expected);
  },
);

test('an ffmpeg that sends without end is cut off when the viewer leaves', async () => {
  const van = await onlineVehicle(org);
  const stream = await van.watch();
  const sending = ffmpeg(
    '-re -f lavfi -i testsrc2=s=64x64 -c:v libx264 -g 25 -tune zerolatency',
    ...sendTo(van, stream),
  ).catch((error) => error);
  await playlistAt(stream.plainUrl);
  await org.admin.call(streamRoutes.stop, { params: { id: stream.id } });
  expect(await sending).toMatchObject({
    killed: false,
    message: expect.stringMatching(/Broken pipe|reset/),
  });
});

test('the example bridge relays an RTSP camera on request', async () => {
  const camera = await startMediaMtx('rtsp', 1);
  onTestFinished(() => camera.stop());
  const socket = await camera.publish(0);
  void (async () => {
    const writer = new TransportStreamWriter();
    for await (const frame of paced(footageFrames('road'))) {
      if (socket.destroyed) return;
      socket.write(writer.write(frame));
    }
  })();

  const van = await onlineVehicle(org);
  const env = {
    ...process.env,
    FLEET_URL: server.url,
    FLEET_DEVICE_KEY: van.device.key,
    RTSP_ROAD: camera.urlOf(0),
  };
  const bridge = spawn(process.execPath, ['--import', 'tsx', 'examples/rtsp-bridge/bridge.ts'], {
    cwd: packageRoot,
    env,
  });
  onTestFinished(() => endProcess(bridge));
  let printed = '';
  bridge.stdout.on('data', (chunk) => (printed += chunk));

  const { pictures, errors } = await decodeFrames((await van.watch()).url, 20);
  const loop = (await decodeFrames(footagePath('road', 'h264'), 120)).pictures;
  expect([errors, pictures.length]).toEqual(['', 20]);
  expect([...loop, ...loop].join()).toContain(pictures.join());
  expect(printed).toContain('The office is watching the road camera live.');
});
