// A damaged video file is refused as such, or plays.
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fuzzOptions, fuzzTimeoutMs, hex, mangled } from '@fleet/protocols/testing';
import { footageFrames, footageMp4 } from '@fleet/simulator/footage';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { walkBoxes } from './boxes';
import { NotVideoError } from './not-video';
import { isWholeFrame, makePlayable } from './playable';

const folder = await mkdtemp(join(tmpdir(), 'fleet-fuzz-'));
afterAll(() => rm(folder, { recursive: true }));
const path = join(folder, 'received');
// Removed first, since some file systems sync a file that is written over.
const receive = (bytes) => rm(path, { force: true }).then(() => writeFile(path, bytes));
const refusedAsSuch = (error) => expect(error).toBeInstanceOf(NotVideoError);

test('fuzz: MP4 boxes', { timeout: fuzzTimeoutMs }, async () => {
  const boxes = '\0\0\0\x08ftyp\0\0\0\x01moov\0\0\0\0\0\0\0\x10\0\0\0\x08moof\0\0\0\0mdat';
  await fc.assert(
    fc.asyncProperty(mangled([Buffer.from(boxes, 'latin1')]), (bytes) =>
      walkBoxes(bytes.length, (header, at) => bytes.copy(header, 0, at)).then(
        (types) => types.includes('moov'),
        (error) => error instanceof NotVideoError,
      ),
    ),
    fuzzOptions,
  );
});

test("fuzz: a frame's lengths", { timeout: fuzzTimeoutMs }, () => {
  const frames = mangled([hex('00000002 6501 00000003 410203 0000'), hex('0002 6501 0001 41')]);
  fc.assert(
    fc.property(
      frames,
      fc.integer({ min: 1, max: 4 }),
      (frame, lengthBytes) =>
        !isWholeFrame(frame, lengthBytes) ||
        (frame.readUIntBE(0, lengthBytes) > 0 &&
          frame.readUIntBE(0, lengthBytes) <= frame.length - lengthBytes),
    ),
    fuzzOptions,
  );
});

// The index's parser is a library's and slow, so this gets a tenth of the inputs.
test('fuzz: an MP4 index, and the start of a bare stream', { timeout: fuzzTimeoutMs }, async () => {
  const mp4 = await footageMp4('road', { durationS: 0.2 });
  const bare = Buffer.concat(
    [...footageFrames('road', { durationS: 0.2 })].map(({ data }) => data),
  );
  const damagedUpTo = (file: Buffer, end: number) =>
    mangled([file.subarray(0, end)]).map((head) => Buffer.concat([head, file.subarray(end)]));
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(damagedUpTo(mp4, mp4.indexOf('mdat')), damagedUpTo(bare, 64)),
      async (bytes) => {
        await receive(bytes);
        await makePlayable(path, folder, 1).then(
          ({ durationS }) => expect(durationS).toBeGreaterThanOrEqual(0),
          refusedAsSuch,
        );
      },
    ),
    { ...fuzzOptions, numRuns: Math.ceil(fuzzOptions.numRuns / 10) },
  );
});
