// Redraws assets/footage: `npx tsx scripts/footage/render.ts`. Needs ffmpeg with librsvg and x264.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { cameras } from '@fleet/core/devices';
import { FOOTAGE_FPS, footagePath } from '@fleet/simulator/footage';
import { cabin } from './cabin';
import { driver } from './driver';
import { road } from './road';
import { framed } from './svg';

const FRAMES = 8 * FOOTAGE_FPS;
const scenes = { road, cabin, dms: driver };

// As a dashcam's sub stream: no B frames, and parameter sets with each second's key frame.
const encoding = `-c:v libx264 -preset slow -crf 29 -profile:v main -pix_fmt yuv420p -bf 0
  -g ${FOOTAGE_FPS} -sc_threshold 0 -bsf:v filter_units=remove_types=6`.split(/\s+/);

for (const camera of cameras) {
  const folder = mkdtempSync(join(tmpdir(), 'footage-'));
  for (let frame = 0; frame < FRAMES; frame++) {
    writeFileSync(join(folder, `${frame}.svg`), framed(scenes[camera](frame / FRAMES)));
  }
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-y', '-framerate', `${FOOTAGE_FPS}`, '-i', join(folder, '%d.svg')],
    ...[...encoding, footagePath(camera, 'h264')],
    ...['-frames:v', '1', '-q:v', '5', footagePath(camera, 'jpg')],
  ]);
  rmSync(folder, { recursive: true });
}
