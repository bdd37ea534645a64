// The device routes.
import { deviceRoutes } from '@fleet/core/fleet';
import { containsText, paginate, type Platform } from '@fleet/server/platform';
import type { Devices } from './devices';
import type { Presence } from './presence';

export function serveDevices(
  { http, config, publicUrl }: Platform,
  devices: Devices,
  presence: Presence,
): void {
  http.route(deviceRoutes.list, async ({ db, query }) => {
    await presence.flush();
    const { search, vehicleId } = query;
    let listed = devices.select(db);
    if (vehicleId) listed = listed.where('devices.vehicleId', '=', vehicleId);
    if (search) listed = listed.where(containsText(['serial', 'plate', 'vehicles.name'], search));
    return paginate(listed, query, { serial: 'serial' });
  });

  http.route(deviceRoutes.read, async ({ org, params }) => {
    await presence.flush();
    return devices.get(org.id, params.id);
  });

  for (const route of [deviceRoutes.update, deviceRoutes.mapAlarmCodes]) {
    http.route(route, async ({ org, params, body }) => {
      await devices.change(org.id, params.id, body);
      return devices.get(org.id, params.id);
    });
  }
  http.route(deviceRoutes.create, ({ org, body }) => devices.add(org.id, body));
  http.route(deviceRoutes.rotateKey, ({ org, params }) => devices.rotateKey(org.id, params.id));
  http.route(deviceRoutes.remove, ({ org, params }) => devices.remove(org.id, params.id));

  http.route(deviceRoutes.endpoints, async () => ({
    url: publicUrl(),
    host: new URL(publicUrl()).hostname,
    jt808Port: config.jt808Port ?? null,
    teltonikaPort: config.teltonikaPort ?? null,
    tls: config.deviceTls,
  }));
}
