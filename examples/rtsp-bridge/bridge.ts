// Makes RTSP cameras a Fleet dashcam: polls for commands, and relays a camera while it is watched.
import { spawn, type ChildProcess } from 'node:child_process';
import http from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

type Command =
  | { type: 'stream.start' | 'stream.stop'; streamId: string; camera: string }
  | { type: 'notice'; text: string }
  | { type: 'clip.upload' };

const { FLEET_URL, FLEET_DEVICE_KEY } = process.env;
if (!FLEET_URL || !FLEET_DEVICE_KEY) {
  console.error('Set FLEET_URL, FLEET_DEVICE_KEY, and RTSP_ROAD, RTSP_CABIN or RTSP_DMS.');
  process.exit(1);
}
const ingestUrl = (path: string) => new URL(`/api/ingest/${path}`, FLEET_URL);
const headers = { authorization: `Bearer ${FLEET_DEVICE_KEY}` };
const relays = new Map<string, ChildProcess>();

function relay(camera: string, streamId: string) {
  const source = process.env[`RTSP_${camera.toUpperCase()}`];
  if (!source) return console.error(`RTSP_${camera.toUpperCase()} is not set`);
  const input = ['-rtsp_transport', 'tcp', '-analyzeduration', '500000', '-i', source];
  // Video only and not re-encoded, with the decoder's set-up in front of every key frame.
  const output = '-map 0:v:0 -c copy -bsf:v dump_extra -flush_packets 1 -f mpegts -'.split(' ');
  const ffmpeg = spawn('ffmpeg', ['-v', 'error', ...input, ...output], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  relays.set(camera, ffmpeg);

  const url = ingestUrl(`streams/${streamId}`);
  const upload = (url.protocol === 'https:' ? https : http).request(url, {
    method: 'PUT',
    headers,
  });
  upload.on('response', () => upload.destroy());
  // If the relay breaks while someone is still watching, the server asks again.
  pipeline(ffmpeg.stdout, upload, () => ffmpeg.kill('SIGKILL'));
}

function obey(command: Command) {
  if (command.type === 'notice') return console.log(command.text);
  if (command.type !== 'stream.start' && command.type !== 'stream.stop') return;
  relays.get(command.camera)?.kill('SIGKILL');
  if (command.type === 'stream.start') relay(command.camera, command.streamId);
}

process.on('SIGTERM', () => process.exit());
process.on('exit', () => relays.forEach((ffmpeg) => ffmpeg.kill('SIGKILL')));

// The server repeats a command until a later poll names it, so a lost answer loses nothing.
let ack = 'none';
for (;;) {
  try {
    const signal = AbortSignal.timeout(40_000);
    const response = await fetch(ingestUrl(`commands?wait=25&ack=${ack}`), { headers, signal });
    if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
    const { items } = (await response.json()) as { items: (Command & { id: string })[] };
    ack = items.map(({ id }) => id).join() || 'none';
    items.forEach(obey);
  } catch (error) {
    console.error(`Could not get commands: ${String(error)}`);
    await sleep(3000);
  }
}
