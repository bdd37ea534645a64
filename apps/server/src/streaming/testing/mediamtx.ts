// MediaMTX on loopback: the RTSP camera in tests, and the baseline in benchmarks.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { endProcess, eventually, freePorts, requireProgram } from '@fleet/server/testing';

/** Serves paths `0`, `1` and so on by one protocol. Each takes MPEG-TS on a socket of its own. */
export async function startMediaMtx(protocol: 'hls' | 'rtsp', paths: number) {
  requireProgram('mediamtx', 'micromamba install -c conda-forge mediamtx');
  const folder = await mkdtemp(join(tmpdir(), 'mediamtx-'));
  const port = await freePorts();
  const socketOf = (path: number) => join(folder, `${path}.sock`);
  const settings = {
    ...{ logLevel: 'error', hls: false, rtsp: false, rtmp: false, webrtc: false, srt: false },
    ...{ [protocol]: true, [`${protocol}Address`]: `127.0.0.1:${port}` },
    ...{ rtspTransports: ['tcp'], hlsAlwaysRemux: true, readTimeout: '10m' },
    paths: Object.fromEntries(
      Array.from({ length: paths }, (_, path) => [
        path,
        { source: `unix+mpegts://${socketOf(path)}` },
      ]),
    ),
  };
  await writeFile(join(folder, 'mediamtx.yml'), JSON.stringify(settings));
  const child = spawn('mediamtx', ['mediamtx.yml'], { cwd: folder, stdio: 'ignore' });
  await eventually(async () => {
    const probe = connect(port, '127.0.0.1');
    await once(probe, 'connect');
    probe.destroy();
  }, 10_000);
  return {
    child,
    urlOf: (path: number) =>
      protocol === 'hls'
        ? `http://127.0.0.1:${port}/${path}/index.m3u8`
        : `rtsp://127.0.0.1:${port}/${path}`,
    publish: (path: number) =>
      eventually(async () => {
        const socket = connect(socketOf(path));
        await once(socket, 'connect');
        return socket.on('error', () => {});
      }, 10_000),
    async stop() {
      await endProcess(child, 'SIGKILL');
      await rm(folder, { recursive: true });
    },
  };
}
