// ffmpeg as a camera, and as an independent judge of what a stream's URL plays.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** `options` are split at spaces; `rest` is passed as it is. */
export const ffmpeg = (options: string, ...rest: string[]) =>
  promisify(execFile)('ffmpeg', ['-v', 'error', '-nostdin', ...options.split(' '), ...rest], {
    encoding: 'buffer',
    maxBuffer: 2 ** 28,
    timeout: 30_000,
    killSignal: 'SIGKILL',
  });

/** Decodes the first `count` frames: each one's time from the first, and a checksum of its picture. */
export async function decodeFrames(source: string, count: number) {
  const output = `-frames:v ${count} -fps_mode passthrough -enc_time_base 1/1000 -f framecrc -`;
  const input = source.endsWith('.m3u8') ? '-live_start_index 0 -i' : '-i';
  const { stdout, stderr } = await ffmpeg(
    `-threads 1 -analyzeduration 1 -fpsprobesize 0 ${input}`,
    source,
    ...output.split(' '),
  );
  const lines = stdout.toString().trim().split('\n');
  const rows = lines.filter((line) => line.startsWith('0,')).map((line) => line.split(/,\s*/));
  return {
    timesMs: rows.map((row) => Number(row[2]) - Number(rows[0]?.[2])),
    pictures: rows.map((row) => row[5]),
    tracks: lines.flatMap((line) => /^#media_type \d+: (\w+)/.exec(line)?.[1] ?? []),
    errors: stderr.toString(),
  };
}
