// A damaged map file is refused, or is at least as long as its header says.
import { chunkSizes, cut, fuzzOptions, fuzzTimeoutMs, mangled } from '@fleet/protocols/testing';
import fc from 'fast-check';
import { test } from 'vitest';
import { mapFile, waterTile } from '../../../testing/map-file';
import { storeMapFile } from './pmtiles';

// Plain generators, since streams would take most of the time.
async function* upload(chunks: Buffer[]) {
  yield* chunks;
}

test('fuzz: PMTiles headers', { timeout: fuzzTimeoutMs }, async () => {
  await fc.assert(
    fc.asyncProperty(mangled([mapFile(waterTile(), 'vector')]), chunkSizes, (file, sizes) => {
      let stored = 0;
      return storeMapFile(upload(cut(file, sizes)), async (content) => {
        for await (const chunk of content) stored += chunk.length;
      }).then(
        ({ bytes }) => stored === file.length && bytes <= stored,
        (error) => error.status === 422,
      );
    }),
    fuzzOptions,
  );
});
