// Nobody can crowd another out of a commit.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FairQueue } from './queue';

test('a noisy device and a noisy organization each get only their turn', () => {
  const queue = new FairQueue();
  for (let n = 0; n < 5000; n++) queue.push({ orgId: 1, deviceId: 'noisy', size: 1 });
  queue.push({ orgId: 1, deviceId: 'neighbour', size: 1 });
  for (let n = 0; n < 5000; n++) queue.push({ orgId: 2, deviceId: `crowd ${n}`, size: 360 });
  queue.push({ orgId: 3, deviceId: 'small', size: 1 });
  const served = queue.take({ reports: 1000, turns: 100 }).map((parcel) => parcel.deviceId);
  expect(served).toEqual(expect.arrayContaining(['neighbour', 'small']));
  expect(served.length).toBeLessThan(500);
});

test("every parcel comes out once, in its device's order", () => {
  const parcel = fc.record({
    orgId: fc.nat(3),
    device: fc.nat(3),
    size: fc.integer({ min: 1, max: 300 }),
  });
  fc.assert(
    fc.property(fc.array(parcel, { maxLength: 60, size: 'max' }), (parcels) => {
      const queue = new FairQueue();
      const sent = parcels.map((item, n) => ({
        ...item,
        n,
        deviceId: `${item.orgId}${item.device}`,
      }));
      const taken = [];
      for (const item of sent) {
        queue.push(item);
        if (item.n % 7 === 6) taken.push(...queue.take({ reports: 400, turns: 3 }));
      }
      while (queue.size > 0) taken.push(...queue.take({ reports: 400, turns: 3 }));
      const byDevice = (a, b) => a.deviceId.localeCompare(b.deviceId);
      expect(taken.sort(byDevice)).toEqual(sent.sort(byDevice));
    }),
    { seed: 7 },
  );
});
