// Reading and clearing a vehicle's camera block.
import { cameraBlockRoutes } from '@fleet/core/video';
import type { Fleet } from '@fleet/server/fleet';
import { conflict, invalid, type Platform } from '@fleet/server/platform';
import type { Blocks } from './blocks';
import type { ViewLog } from './view-log';

interface Deps {
  platform: Platform;
  fleet: Fleet;
  blocks: Blocks;
  viewLog: ViewLog;
}

export function serveCameraBlocks({
  platform: { http, clock },
  fleet,
  blocks,
  viewLog,
}: Deps): void {
  http.route(cameraBlockRoutes.read, async ({ org, params, query }) => {
    const { id } = await fleet.vehicles.get(org.id, params.id);
    const from = query.from ? Date.parse(query.from) : clock.now();
    const to = query.to ? Date.parse(query.to) : from;
    if (to < from) throw invalid({ to: 'The end must come after the start' });
    const reason = await blocks.blockOf(org, id, { from, to });
    return { blocked: reason !== null, reason };
  });

  http.route(cameraBlockRoutes.clear, async ({ org, user, params, body }) => {
    const { id: vehicleId } = await fleet.vehicles.get(org.id, params.id);
    const now = clock.now();
    const reason = await blocks.blockOf(org, vehicleId, { from: now, to: now });
    if (!reason) throw conflict("This vehicle's cameras are not blocked");
    if (reason === 'no_consent') {
      throw conflict("Record the driver's consent, or end their assignment, first");
    }
    // The log entry is the clearing itself, so there can be none that is not logged.
    await viewLog.record(org.id, { action: 'block_cleared', userId: user.id, vehicleId, ...body });
    return { blocked: false, reason: null };
  });
}
