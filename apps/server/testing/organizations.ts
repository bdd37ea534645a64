// Sets up an organization and its fleet through the API.
import { randomInt, randomUUID } from 'node:crypto';
import { authRoutes, orgRoutes, userRoutes } from '@fleet/core/accounts';
import type { DistanceUnit, Role } from '@fleet/core/common';
import {
  deviceRoutes,
  driverRoutes,
  vehicleRoutes,
  type DeviceForm,
  type DriverForm,
  type VehicleForm,
} from '@fleet/core/fleet';
import { apiClient } from '@fleet/simulator/api';

export const TEST_PASSWORD = 'correct horse battery';
export const uniqueEmail = () => `${randomUUID()}@example.com`;
/** Twelve digits, which every protocol can carry. */
export const uniqueSerial = () => String(randomInt(1e11, 1e12));

export interface OrgOptions {
  name?: string;
  timeZone?: string;
  unit?: DistanceUnit;
}

/** The server must have `FLEET_SIGNUP=open`. */
export async function createTestOrg(origin: string, options: OrgOptions = {}) {
  const visitor = apiClient(origin);
  const registered = await visitor.call(authRoutes.register, {
    body: { email: uniqueEmail(), password: TEST_PASSWORD, name: 'Test Admin' },
  });
  const { org, token } = await apiClient(origin, registered.token).call(orgRoutes.create, {
    body: { name: 'Test Haulage', timeZone: 'UTC', unit: 'km', ...options },
  });
  const admin = { ...apiClient(origin, token), token, user: { ...registered.user, orgId: org.id } };
  let vehicleCount = 0;

  const addVehicle = (form: Partial<VehicleForm> = {}) =>
    admin.call(vehicleRoutes.create, {
      body: { plate: `TEST-${++vehicleCount}`, type: 'van', ...form },
    });

  async function addDevice(form: Partial<DeviceForm> = {}) {
    const device = await admin.call(deviceRoutes.create, {
      body: { serial: uniqueSerial(), ...form },
    });
    return { ...device, api: apiClient(origin, device.key) };
  }

  return {
    ...org,
    /** As the server's own code has it. */
    orgId: Number(org.id),
    admin,
    addVehicle,
    addDevice,
    async addPairedVehicle(
      vehicleForm: Partial<VehicleForm> = {},
      deviceForm: Partial<DeviceForm> = {},
    ) {
      const vehicle = await addVehicle(vehicleForm);
      return { vehicle, device: await addDevice({ vehicleId: vehicle.id, ...deviceForm }) };
    },
    addDriver: (form: Partial<DriverForm> = {}) =>
      admin.call(driverRoutes.create, {
        body: {
          name: 'Test Driver',
          licenseNo: uniqueSerial(),
          licenseExpiry: '2099-01-01',
          ...form,
        },
      }),
    async addUser(role: Role, name = `Test ${role}`) {
      const { inviteToken } = await admin.call(userRoutes.invite, {
        body: { email: uniqueEmail(), role },
      });
      const joined = await visitor.call(authRoutes.acceptInvite, {
        body: { token: inviteToken, password: TEST_PASSWORD, name },
      });
      return { ...apiClient(origin, joined.token), ...joined };
    },
  };
}
export type TestOrg = Awaited<ReturnType<typeof createTestOrg>>;
