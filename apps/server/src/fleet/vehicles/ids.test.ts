// Vehicle ids are valid, never repeat, and compress.
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createIdSource } from './ids';

const draw = (nextId, orgId) => Array.from({ length: 500 }, () => nextId(orgId));

test('ids are UUIDs that differ across organizations and restarts', () => {
  const nextId = createIdSource();
  const ids = [...draw(nextId, 1), ...draw(nextId, 2), ...draw(createIdSource(), 1)];
  expect(new Set(z.array(z.uuid()).parse(ids)).size).toBe(1500);
  expect(new Set(ids.map((id) => id.slice(8))).size).toBe(3);
});

test("a list of one organization's ids takes under 4 bytes each", () => {
  expect(gzipSync(draw(createIdSource(), 1).join()).length).toBeLessThan(4 * 500);
});
