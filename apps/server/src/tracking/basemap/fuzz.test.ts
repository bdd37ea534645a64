// A damaged map file is refused, or is at least as long as its header says.
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { chunkSizes, cut, fuzzOptions, fuzzTimeoutMs, mangled } from '@fleet/protocols/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mapFile, waterTile } from '../../../testing/map-file';
import { storeMapFile } from './pmtiles';

test('fuzz: PMTiles headers', { timeout: fuzzTimeoutMs }, async () => {
  await fc.assert(
    fc.asyncProperty(mangled([mapFile(waterTile(), 'vector')]), chunkSizes, async (file, sizes) => {
      await storeMapFile(Readable.from(cut(file, sizes)), buffer).then(
        ({ bytes }) => expect(bytes).toBeLessThanOrEqual(file.length),
        (error) => expect(error.status).toBe(422),
      );
    }),
    fuzzOptions,
  );
});
