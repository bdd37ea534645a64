// Positions posted as JSON by devices and scripts.
import type { PositionReport } from '@fleet/core/devices';
import { MAX_POSITIONS_PER_POST, positionRoutes } from '@fleet/core/tracking';
import { tooFast, tooLarge } from '@fleet/server/platform';
import { z } from 'zod';
import type { GatewayFeatures } from '../features';

const postedPosition = z.object({
  ts: z.iso.datetime({ offset: true }),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  speedKmh: z.number().nullish(),
  heading: z.number().nullish(),
  ignition: z.boolean().nullish(),
});

export function servePositionIngest({ platform, fleet, tracking }: GatewayFeatures): void {
  platform.http.route(
    positionRoutes.ingest,
    async ({ device, body: { positions }, reply }) => {
      if (positions.length > MAX_POSITIONS_PER_POST) {
        throw tooLarge(
          `Send at most ${MAX_POSITIONS_PER_POST.toLocaleString('en')} positions at a time`,
        );
      }
      if (tracking.isBusy(device, positions.length)) {
        reply.header('retry-after', 1);
        throw tooFast('Too many positions are waiting to be stored; send these again shortly');
      }
      const reports: PositionReport[] = [];
      let fault: z.core.$ZodIssue | undefined;
      for (const position of positions) {
        const { data, error } = postedPosition.safeParse(position);
        fault ??= error?.issues[0];
        if (!data) continue;
        const { lat, lon, speedKmh = null, heading = null, ignition = null } = data;
        reports.push({ ts: Date.parse(data.ts), lat, lon, speedKmh, heading, ignition });
      }
      if (fault) {
        const field = fault.path.join('.') || 'position';
        fleet.devices.noteTrouble(
          device,
          `A position was discarded for its "${field}": ${fault.message}.`,
        );
      }
      const result = await tracking.ingest(device, reports);
      return { ...result, discarded: result.discarded + positions.length - reports.length };
    },
    { transaction: false },
  );
}
