// Redraws assets/footage: `npx tsx scripts/footage/render.ts`. Needs ffmpeg with librsvg and x264.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FOOTAGE_FPS, footagePath, sceneries } from '@fleet/simulator/footage';
import { cabin } from './cabin';
import { driver } from './driver';
import { roads } from './road';
import { framed } from './svg';

const FRAMES = 8 * FOOTAGE_FPS;
const loops = [
  ...sceneries.map((scenery) => ['road', roads[scenery], scenery] as const),
  ['cabin', cabin, undefined] as const,
  ['dms', driver, undefined] as const,
];

// As a dashcam's sub stream: no B frames, and parameter sets with each second's key frame.
const encoding = `-c:v libx264 -preset slow -crf 29 -profile:v main -pix_fmt yuv420p -bf 0
  -g ${FOOTAGE_FPS} -sc_threshold 0 -bsf:v filter_units=remove_types=6`.split(/\s+/);

for (const [camera, scene, scenery] of loops) {
  const folder = mkdtempSync(join(tmpdir(), 'footage-'));
  for (let frame = 0; frame < FRAMES; frame++) {
    writeFileSync(join(folder, `${frame}.svg`), framed(scene(frame / FRAMES)));
  }
  execFileSync('ffmpeg', [
    ...['-v', 'error', '-y', '-framerate', `${FOOTAGE_FPS}`, '-i', join(folder, '%d.svg')],
    ...[...encoding, footagePath(camera, 'h264', scenery)],
    ...['-frames:v', '1', '-q:v', '5', footagePath(camera, 'jpg', scenery)],
  ]);
  rmSync(folder, { recursive: true });
}
