// Safety events from devices that speak HTTP.
import { eventRoutes } from '@fleet/core/safety';
import type { GatewayFeatures } from '../features';

export function serveEventIngest({ platform, safety }: GatewayFeatures): void {
  platform.http.route(eventRoutes.report, async ({ device, body }) => {
    const { id, ts, type, lat = null, lon = null, speedKmh = null, sensorData } = body;
    const recorded = await safety.record(
      device,
      {
        key: String(id),
        ts: Date.parse(ts),
        type,
        lat,
        lon,
        speedKmh,
        sensorData: sensorData ?? {},
      },
      { deviceIsTold: true },
    );
    if (recorded.eventId === null) throw recorded.refusal;
    return recorded;
  });
}
