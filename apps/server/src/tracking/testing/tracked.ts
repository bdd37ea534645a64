// A paired vehicle on a test server, with short ways to feed it and read it back.
import type { PositionReport } from '@fleet/core/devices';
import { type VehicleForm, vehicleRoutes } from '@fleet/core/fleet';
import { historyRoutes, type Position, positionRoutes } from '@fleet/core/tracking';
import type { ApiClient, TestOrg, TestServer } from '@fleet/server/testing';

export const postReports = (device: ApiClient, reports: readonly Partial<PositionReport>[]) =>
  device.call(positionRoutes.ingest, {
    body: { positions: reports.map((report) => ({ ...report, ts: new Date(report.ts ?? 0) })) },
  });

export async function addTracked(server: TestServer, org: TestOrg, form?: Partial<VehicleForm>) {
  const { vehicle, device } = await org.addPairedVehicle(form);
  const params = { id: vehicle.id };
  const { call } = org.admin;
  const derived =
    <Input extends unknown[], Answer>(read: (...input: Input) => Promise<Answer>) =>
    async (...input: Input) => {
      await server.tracking.catchUp();
      return read(...input);
    };
  return {
    id: vehicle.id,
    params,
    device,
    post: (reports: readonly Partial<PositionReport>[]) => postReports(device.api, reports),
    marker: async () =>
      (await call(positionRoutes.latest)).items.find((item) => item.vehicleId === vehicle.id),
    trips: derived(
      async (day: string) => (await call(historyRoutes.trips, { params, query: { day } })).items,
    ),
    history: derived((day: string) => call(historyRoutes.day, { params, query: { day } })),
    vehicle: derived(() => call(vehicleRoutes.read, { params })),
    async positions(limit = 1000) {
      const all: Position[] = [];
      for (let cursor: string | null = ''; cursor !== null;) {
        const query: { limit: number; cursor: string } = { limit, cursor };
        const page = await call(positionRoutes.list, { params, query });
        all.push(...page.items);
        cursor = page.next;
      }
      return all;
    },
  };
}

/** Trips without what names their vehicle, to compare those of two vehicles. */
export const anonymous = <Item extends { id: string; vehicleId: string }>(trips: Item[]) =>
  trips.map(({ id: _id, vehicleId: _vehicleId, ...trip }) => trip);
