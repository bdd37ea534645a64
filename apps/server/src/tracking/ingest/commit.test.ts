// Two writers on one database, each with its own copy of the markers, as two servers have.
import { HOUR, SECOND, toIso } from '@fleet/core/common';
import { serverForFile } from '@fleet/server/testing/shared-server';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { trackOf } from '../history/stored';
import { StoredReport } from '../store/packing';
import { addTracked } from '../testing/tracked';
import { createCommitter } from './commit';

const server = await serverForFile();
const [first, second] = [await server.newOrg(), await server.newOrg()];
const orgs = [first, first, second];
const seconds = fc.array(fc.nat(12), { maxLength: 2 });
const commits = fc.array(
  fc.record({
    writer: fc.nat(1),
    isAfterPause: fc.boolean(),
    sent: fc.tuple(...orgs.map(() => seconds)),
  }),
  { minLength: 12, maxLength: 20 },
);

test('whatever each has missed, a report is stored once and the marker is at the newest', () =>
  fc.assert(
    fc.asyncProperty(commits, async (commits) => {
      const writers = [createCommitter(server.platform), createCommitter(server.platform)];
      const from = server.clock.now() - HOUR;
      const vans = await Promise.all(
        orgs.map(async (org) => {
          const van = await addTracked(server, org);
          const { track } = await trackOf(server.platform.database.forOrg(org.orgId), van.id);
          const { key } = await server.fleet.devices.byId(van.device.id);
          const reportAt = (at) =>
            new StoredReport(from + at * SECOND, 48 + at / 1e4, 11, 40, 0, true, key);
          return { ...van, orgId: org.orgId, track, reportAt, known: new Set() };
        }),
      );

      for (const { writer, isAfterPause, sent } of commits) {
        if (isAfterPause) server.clock.advance(2 * SECOND);
        const deliveries = vans.map(({ orgId, track, reportAt }, index) => {
          const reports = sent[index].map(reportAt);
          return { orgId, track, reports, arrivedAt: from, stored: 0, duplicates: 0 };
        });
        await writers[writer](deliveries, () => {});

        for (const [index, { known, marker }] of vans.entries()) {
          const before = known.size;
          for (const at of sent[index]) known.add(at);
          const stored = known.size - before;
          expect(deliveries[index]).toMatchObject({
            stored,
            duplicates: sent[index].length - stored,
          });
          const newest = known.size ? toIso(from + Math.max(...known) * SECOND) : null;
          expect((await marker()).ts).toBe(newest);
        }
      }
      for (const { known, positions } of vans) expect(await positions()).toHaveLength(known.size);
    }),
    { seed: 808, numRuns: 8 },
  ));
