// Adds simulated vehicles and their devices to an organization, through the API as an admin would.
import { authRoutes } from '@fleet/core/accounts';
import { baseMapRoutes } from '@fleet/core/basemap';
import { can } from '@fleet/core/common';
import { type DeviceForm, deviceRoutes, type VehicleForm, vehicleRoutes } from '@fleet/core/fleet';
import { apiClient } from '../api';
import { townSketch } from '../town';

export async function signIn(url: string, account: { email: string; password: string }) {
  const { token, user } = await apiClient(url).call(authRoutes.login, { body: account });
  const { call } = apiClient(url, token);
  return {
    endpoints: await call(deviceRoutes.endpoints),
    signOut: () => call(authRoutes.logout),

    async drawTown() {
      if (can(user.role, 'manageOrg')) await call(baseMapRoutes.saveSketch, { body: townSketch() });
    },

    /** Enrolling the same `number` again reuses its vehicle and device, with a new key. */
    async enroll(number: number, vehicle: VehicleForm, device: Omit<DeviceForm, 'serial'>) {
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
