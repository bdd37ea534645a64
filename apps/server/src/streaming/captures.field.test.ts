// Real JT/T 1078 captures, pushed at their own pace and played from the URL by ffmpeg and Chromium.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  FrameAssembler,
  headerSize,
  MediaPacketReader,
  MediaPacketWriter,
} from '@fleet/protocols/jt1078';
import { startTestServer, type TestServer } from '@fleet/server/testing';
import { paced } from '@fleet/simulator/footage';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dialLivePort, onlineVehicle, playlistAt } from './testing';
import { openBrowserPlayer } from './testing/browser-player';
import { decodeFrames } from './testing/ffmpeg';

const captures = [
  {
    name: 'mdvr-ch1-40s',
    serial: '012345678999',
    simWidth: 6,
    frames: 270,
    playable: 270,
    spanMs: 39_600,
    sha256: '9715689b2bdca652',
    width: 352,
  },
  {
    name: 'sim10-g711a-4s',
    serial: '20232609559',
    simWidth: 10,
    frames: 41,
    playable: 40,
    spanMs: 3950,
    sha256: '4610875504eea5bc',
    width: 640,
  },
] as const;

let server: TestServer;
let player: Awaited<ReturnType<typeof openBrowserPlayer>>;
beforeAll(async () => {
  [server, player] = await Promise.all([
    startTestServer({ devicePorts: true }),
    openBrowserPlayer(),
  ]);
});
afterAll(() => Promise.all([server.close(), player.close()]));

/** Each packet's own bytes with its time, and the video frames that they make. */
function readCapture({ name, simWidth }) {
  const bytes = readFileSync(join(process.env.FLEET_FIELD_DATA, 'captures', `${name}.jt1078.bin`));
  const packets = [...new MediaPacketReader(simWidth).push(bytes)];
  const assembler = new FrameAssembler();
  let [offset, timeMs] = [0, packets.find(({ dataType }) => dataType < 3).timeMs];
  const pieces = packets.map((packet) => ({
    timeMs: (timeMs = packet.dataType < 3 ? packet.timeMs : timeMs),
    bytes: bytes.subarray(
      offset,
      (offset += headerSize(simWidth, packet.dataType) + packet.payload.length),
    ),
  }));
  expect(offset).toBe(bytes.length);
  return { pieces, frames: packets.flatMap((packet) => assembler.push(packet) ?? []) };
}

test.each(captures)('$name is joined into the frames that its notes give', (capture) => {
  const { frames } = readCapture(capture);
  const sha256 = createHash('sha256')
    .update(Buffer.concat(frames.map(({ data }) => data)))
    .digest('hex');
  expect([frames.length, sha256.slice(0, 16)]).toEqual([capture.frames, capture.sha256]);
  expect(Math.abs(frames.at(-1).timeMs - frames[0].timeMs - capture.spanMs)).toBeLessThan(120);
});

test.each(captures)(
  '$name plays from the URL at its true speed',
  { timeout: 120_000 },
  async (capture) => {
    const { pieces, frames } = readCapture(capture);
    const van = await onlineVehicle(await server.newOrg(), {
      protocol: 'jt808',
      serial: capture.serial,
    });
    const [stream, play] = await Promise.all([van.watch(), player.prepare()]);
    const inBrowser = play(stream.url, capture.spanMs + 500);
    const { socket } = await dialLivePort(server);
    for await (const { bytes } of paced(pieces)) socket.write(bytes);
    socket.end();

    const { frames: shown, errors, width } = await inBrowser;
    expect([errors, width]).toEqual([[], capture.width]);
    expect(shown.length).toBeGreaterThan(0.6 * capture.playable);
    const [first, last] = [shown[0], shown.at(-1)];
    expect(((last.mediaS - first.mediaS) * 1000) / (last.at - first.at)).toBeCloseTo(1, 0.7);

    await playlistAt(stream.url);
    const times = frames.slice(-capture.playable).map(({ timeMs }) => timeMs);
    expect(await decodeFrames(stream.url, capture.playable - 2)).toMatchObject({
      timesMs: times.slice(0, -2).map((time) => time - times[0]),
      tracks: ['video'],
      errors: '',
    });
  },
);

test.each([
  { stamps: 'all 0', serial: '012345678001', stampAt: () => 0 },
  { stamps: 'whole seconds', serial: '012345678002', stampAt: (ms) => ms - (ms % 1000) },
])(
  'a capture whose timestamps are made $stamps plays at about its true speed',
  { timeout: 120_000 },
  async ({ serial, stampAt }) => {
    const frames = readCapture(captures[0]).frames.slice(0, 135);
    const spanMs = frames.at(-1).timeMs - frames[0].timeMs;
    const van = await onlineVehicle(await server.newOrg(), { protocol: 'jt808', serial });
    const [stream, play] = await Promise.all([van.watch(), player.prepare()]);
    const inBrowser = play(stream.url, spanMs + 500);
    const writer = new MediaPacketWriter({ sim: serial, channel: 1 });
    const { socket } = await dialLivePort(server);
    for await (const frame of paced(frames)) {
      socket.write(writer.write({ ...frame, timeMs: stampAt(frame.timeMs) }));
    }
    socket.end();

    const { frames: shown, errors } = await inBrowser;
    expect(errors).toEqual([]);
    expect(shown.length).toBeGreaterThan(0.6 * frames.length);
    const decoded = await decodeFrames(stream.url, frames.length - 2);
    expect(decoded.errors).toBe('');
    expect(decoded.timesMs.at(-1) / spanMs).toBeCloseTo(1, 0.6);
  },
);
