// Files as other tools write them become silent, fast-start MP4s, as ffmpeg judges.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { judgeVideo } from '../testing/judge';
import { topLevelBoxes } from './boxes';
import { NotVideoError } from './not-video';
import { makePlayable } from './playable';

const root = mkdtempSync(join(tmpdir(), 'playable-'));
afterAll(() => rmSync(root, { recursive: true }));

function encode(name: string, options: string) {
  const folder = mkdtempSync(join(root, 'case-'));
  const inputs = '-f lavfi -i testsrc=s=160x120:r=20:d=3 -f lavfi -i sine=d=3 -pix_fmt yuv420p';
  const path = join(folder, name);
  execFileSync('ffmpeg', [...`-v error ${inputs} -g 20 ${options}`.split(' '), path]);
  return { folder, path };
}
const h265 = '-c:v libx265 -x265-params log-level=none';

test.each([
  ['sound, B frames and the index last', 'a.mp4', '-c:v libx264', 'h264', true],
  ['fragments', 'a.mp4', '-c:v libx264 -movflags frag_keyframe+empty_moov', 'h264', true],
  ['a QuickTime container', 'a.mov', '-c:v libx264 -an -movflags faststart', 'h264', false],
  ['H.265 tagged hev1', 'a.mp4', `${h265} -an -movflags faststart`, 'hevc', false],
  ['bare H.264 that states its rate', 'a.h264', '-c:v libx264 -bf 0', 'h264', false],
  ['bare H.264 with B frames', 'a.h264', '-c:v libx264 -g 60 -b_strategy 0', 'h264', false],
  ['bare interlaced H.264', 'a.h264', '-c:v libx264 -flags +ildct -b_strategy 0', 'h264', false],
  ['bare H.264 in open groups', 'a.h264', '-x264-params open-gop=1:b-adapt=0', 'h264', false],
  ['bare H.265 with B frames', 'a.hevc', h265, 'hevc', false],
  ['bare H.265 whose order count wraps', 'a.hevc', `${h265}:log2-max-poc-lsb=4`, 'hevc', false],
])('a file with %s', async (_, name, options, codec, hasAudio) => {
  const { folder, path } = encode(name, options);
  const playable = await makePlayable(path, folder, 20);
  expect(playable).toMatchObject({ width: 160, height: 120, hasAudio });
  expect(playable.durationS).toBeCloseTo(3, 1);
  const judged = judgeVideo(playable.path);
  expect(judged).toMatchObject({ codecs: [codec], frames: 60, misplaced: 0, errors: '' });
  expect(judged.tag).toBe(codec === 'hevc' ? 'hvc1' : 'avc1');
  expect(judged.durationS).toBeCloseTo(3, 1);
  expect((await topLevelBoxes(playable.path)).slice(0, 2)).toEqual(['ftyp', 'moov']);
  expect(judgeVideo(playable.posterPath)).toMatchObject({ frames: 1, errors: '' });
});

test.each(['', ' -movflags faststart', ' -an -movflags faststart'])(
  "a camera's own data after the video does not make it damaged, and a cut does (%j)",
  async (options) => {
    const { folder, path } = encode('a.mp4', `-c:v libx264${options}`);
    const whole = readFileSync(path);
    for (const trailer of ['\n', '$GPRMC,161500,A,5230.00,N,00115.00,W']) {
      writeFileSync(path, Buffer.concat([whole, Buffer.from(trailer)]));
      const playable = await makePlayable(path, folder, 3);
      expect(judgeVideo(playable.path)).toMatchObject({ frames: 60, errors: '' });
    }
    writeFileSync(path, whole.subarray(0, -1));
    await expect(makePlayable(path, folder, 3)).rejects.toThrow('cut short');
  },
);

test.each([
  ['an MP4', 'a.mp4', '-c:v libx264 -an'],
  ['an MP4 that starts fast', 'a.mp4', '-c:v libx264 -bf 0 -an -movflags faststart'],
  ['bare H.264', 'a.h264', '-c:v libx264 -bf 0'],
  ['bare H.265 in open groups', 'a.hevc', `${h265}:b-adapt=0:bframes=3`],
])('%s cut between key frames plays from the next one', async (_, name, options) => {
  const { folder, path } = encode(name, `${options} -bsf:v noise=drop=lt(n\\,5)`);
  const playable = await makePlayable(path, folder, 20);
  expect(playable.durationS).toBe(2);
  expect(playable.skippedMs).toBeCloseTo(750);
  expect(judgeVideo(playable.path)).toMatchObject({ frames: 40, durationS: 2, errors: '' });
});

test('a bare stream that states no rate is spread over the span that was asked for', async () => {
  const { folder, path } = encode('a.hevc', `${h265}:vui-timing-info=0`);
  const { path: playPath } = await makePlayable(path, folder, 6);
  expect(judgeVideo(playPath)).toMatchObject({ frames: 60, durationS: 6, errors: '' });
});

test('a file of sound alone, or of an old codec, is refused with the reason', async () => {
  const sound = encode('a.mp4', '-vn');
  await expect(makePlayable(sound.path, sound.folder, 3)).rejects.toThrow('no video track');
  const old = encode('a.mp4', '-c:v mpeg4');
  await expect(makePlayable(old.path, old.folder, 3)).rejects.toThrow('neither H.264 nor H.265');
});

test('a fragmented file that is cut inside a fragment is refused', async () => {
  const { folder, path } = encode('a.mp4', '-c:v libx264 -movflags frag_keyframe+empty_moov');
  const whole = readFileSync(path);
  writeFileSync(path, whole.subarray(0, whole.lastIndexOf('mdat') - 4));
  await expect(makePlayable(path, folder, 3)).rejects.toThrow(NotVideoError);
});
