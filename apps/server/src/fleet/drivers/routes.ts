// The driver and assignment routes.
import { assignmentRoutes, driverRoutes } from '@fleet/core/fleet';
import { containsText, paginate, type Platform } from '@fleet/server/platform';
import { requireListed } from '../expressions';
import type { Assignments } from './assignments';
import type { Drivers } from './drivers';

export function serveDrivers({ http }: Platform, drivers: Drivers, assignments: Assignments): void {
  http.route(driverRoutes.list, ({ db, query }) => {
    let listed = drivers
      .select(db)
      .where('drivers.archivedAt', query.archived ? 'is not' : 'is', null);
    if (query.search)
      listed = listed.where(containsText(['drivers.name', 'licenseNo'], query.search));
    return paginate(listed, query, { 'drivers.name': 'name', 'drivers.id': 'id' });
  });
  http.route(driverRoutes.read, ({ org, params }) => drivers.get(org.id, params.id));
  http.route(driverRoutes.create, async ({ org, user, body }) => {
    const [id = ''] = await drivers.save(org.id, [body], user);
    return drivers.get(org.id, id);
  });
  http.route(driverRoutes.update, async ({ org, user, params: { id }, body }) => {
    await drivers.save(org.id, [{ ...body, id }], user);
    return drivers.get(org.id, id);
  });
  http.route(driverRoutes.remove, async ({ db, org, params }) => {
    await requireListed(db, 'drivers', params.id);
    await drivers.archive(org.id, params.id);
  });

  http.route(assignmentRoutes.list, ({ db, query }) => {
    let listed = assignments.select(db);
    if (query.driverId) listed = listed.where('driverId', '=', query.driverId);
    if (query.vehicleId) listed = listed.where('vehicleId', '=', query.vehicleId);
    return paginate(listed, query, { from: 'from', 'assignments.id': 'id' }, 'desc');
  });
  http.route(assignmentRoutes.read, ({ org, params }) => assignments.get(org.id, params.id));
  http.route(assignmentRoutes.create, async ({ org, body }) => {
    const [id = ''] = await assignments.add(org.id, [body]);
    return assignments.get(org.id, id);
  });
  http.route(assignmentRoutes.update, async ({ org, params, body }) => {
    await assignments.correct(org.id, params.id, body);
    return assignments.get(org.id, params.id);
  });
  http.route(assignmentRoutes.remove, ({ org, params }) => assignments.remove(org.id, params.id));
}
