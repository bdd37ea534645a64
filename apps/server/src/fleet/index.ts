// Vehicles, devices and drivers, and what joins them over time.
import type { Platform } from '@fleet/server/platform';
import { createCommands } from './devices/commands';
import { createDevices } from './devices/devices';
import { createDirectory } from './devices/directory';
import { createPresence } from './devices/presence';
import { serveDevices } from './devices/routes';
import { createAssignments } from './drivers/assignments';
import { createDrivers } from './drivers/drivers';
import { serveDrivers } from './drivers/routes';
import { createDowntime } from './vehicles/downtime';
import { serveVehicles } from './vehicles/routes';
import { createVehicles } from './vehicles/vehicles';

export { oneForEachDevice, pairingAt, type KnownDevice } from './devices/directory';
export { assignedAt, overlaps, vehicleLabelSql } from './expressions';
export { fleetMigrations } from './schema';

export function createFleet({ platform }: { platform: Platform }) {
  const vehicles = createVehicles(platform);
  const devices = createDevices(platform);
  const directory = createDirectory(platform);
  const presence = createPresence(platform);
  const assignments = createAssignments(platform);
  const drivers = createDrivers(platform, assignments);

  platform.http.authenticate.device = async (key) => {
    const device = await directory.byKey(key);
    if (device) presence.seen(device);
    return device;
  };
  serveVehicles(platform, { vehicles, devices, assignments });
  serveDevices(platform, devices, presence);
  serveDrivers(platform, drivers, assignments);

  return {
    vehicles,
    devices: { ...devices, ...directory, ...presence },
    commands: createCommands(platform),
    drivers,
    assignments,
    downtime: createDowntime(platform),
  };
}
export type Fleet = ReturnType<typeof createFleet>;
