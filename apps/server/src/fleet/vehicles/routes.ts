// The vehicle routes.
import { plateKey, vehicleRoutes } from '@fleet/core/fleet';
import { containsText, paginate, type Platform } from '@fleet/server/platform';
import type { Devices } from '../devices/devices';
import type { Assignments } from '../drivers/assignments';
import { requireListed } from '../expressions';
import type { Vehicles, VehicleSave } from './vehicles';

export function serveVehicles(
  { http }: Platform,
  {
    vehicles,
    devices,
    assignments,
  }: { vehicles: Vehicles; devices: Devices; assignments: Assignments },
): void {
  http.route(vehicleRoutes.list, ({ db, query }) => {
    const { search, type, group, status, archived } = query;
    let listed = vehicles.select(db).where('vehicles.archivedAt', archived ? 'is not' : 'is', null);
    if (type) listed = listed.where('type', '=', type);
    if (group) listed = listed.where('group', '=', group);
    if (status) listed = listed.where('status', '=', status);
    if (search) {
      listed = listed.where(({ or }) =>
        or([
          containsText(['vehicles.name', 'plate', 'drivers.name'], search),
          containsText(['plateKey'], plateKey(search) || search),
        ]),
      );
    }
    return paginate(listed, query, { sortKey: 'sortKey', 'vehicles.id': 'id' });
  });

  http.route(vehicleRoutes.groups, async ({ db }) => ({
    items: await db
      .selectFrom('vehicles')
      .select(({ ref, fn }) => [
        ref('group').$notNull().as('name'),
        fn.countAll<number>().as('vehicles'),
      ])
      .where('group', 'is not', null)
      .where('archivedAt', 'is', null)
      .groupBy('group')
      .orderBy('group')
      .execute(),
  }));

  http.route(vehicleRoutes.read, ({ org, params }) => vehicles.get(org.id, params.id));

  async function save(orgId: number, form: VehicleSave, deviceId?: string | null) {
    const [id = ''] = await vehicles.save(orgId, [form]);
    const saved = await vehicles.get(orgId, id);
    if (deviceId === undefined || deviceId === saved.deviceId) return saved;
    if (saved.deviceId) await devices.change(orgId, saved.deviceId, { vehicleId: null });
    if (deviceId) await devices.change(orgId, deviceId, { vehicleId: id });
    return { ...saved, deviceId };
  }

  http.route(vehicleRoutes.create, ({ org, body }) => save(org.id, body, body.deviceId));
  http.route(vehicleRoutes.update, ({ org, params: { id }, body }) =>
    save(org.id, { ...body, id }, body.deviceId),
  );

  http.route(vehicleRoutes.remove, async ({ db, org, params: { id } }) => {
    await requireListed(db, 'vehicles', id);
    const { deviceId } = await vehicles.get(org.id, id);
    if (deviceId) await devices.change(org.id, deviceId, { vehicleId: null });
    await assignments.endNow(org.id, 'vehicleId', id);
    await vehicles.archive(org.id, id);
  });
}
