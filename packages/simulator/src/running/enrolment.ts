// Adds simulated vehicles and their devices to an organization, through the API as an admin would.
import { authRoutes } from '@fleet/core/accounts';
import { baseMapRoutes } from '@fleet/core/basemap';
import {
  can,
  errorSchema,
  type RouteDefinition,
  type RouteInput,
  type RouteOutput,
  routeUrl,
} from '@fleet/core/common';
import { type DeviceForm, deviceRoutes, type VehicleForm, vehicleRoutes } from '@fleet/core/fleet';
import { RefusedError } from '../links';
import { townSketch } from '../town';

export function apiCaller(url: string, token?: string) {
  return async <Route extends RouteDefinition>(route: Route, input: RouteInput<Route>) => {
    const parts = input as { params?: object; query?: object; body?: unknown };
    const response = await fetch(url + routeUrl(route, parts), {
      method: route.method,
      body: route.method === 'GET' ? undefined : JSON.stringify(parts.body ?? {}),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const answer: unknown = await response.json().catch(() => undefined);
    if (response.ok) return answer as RouteOutput<Route>;
    const reason = errorSchema.safeParse(answer).data?.error.message ?? response.statusText;
    throw new RefusedError(`${route.summary}: ${reason}`);
  };
}

export async function signIn(url: string, account: { email: string; password: string }) {
  const { token, user } = await apiCaller(url)(authRoutes.login, { body: account });
  const call = apiCaller(url, token);
  return {
    endpoints: await call(deviceRoutes.endpoints, {}),
    signOut: () => call(authRoutes.logout, {}),

    async drawTown() {
      if (can(user.role, 'manageOrg')) await call(baseMapRoutes.saveSketch, { body: townSketch() });
    },

    /** Enrolling the same `number` again reuses its vehicle and device, with a new key. */
    async enrol(number: number, vehicle: VehicleForm, device: Omit<DeviceForm, 'serial'>) {
      // Fifteen digits suit every protocol, and no real IMEI starts with 97.
      const serial = `97${user.orgId?.padStart(6, '0')}${String(number).padStart(7, '0')}`;
      const [known] = (await call(deviceRoutes.list, { query: { search: serial } })).items;
      const vehicleId =
        known?.vehicleId ?? (await call(vehicleRoutes.create, { body: vehicle })).id;
      const body = { ...device, serial, vehicleId, utcOffsetMin: 0 };
      if (!known) return call(deviceRoutes.create, { body });
      await call(deviceRoutes.update, { params: known, body });
      return call(deviceRoutes.rotateKey, { params: known });
    },
  };
}
