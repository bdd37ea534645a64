// A vehicle with three cameras, and the steps that tests of recorded video share.
import { createHash, randomUUID } from 'node:crypto';
import { routeUrl, toIso } from '@fleet/core/common';
import { cameras, type Camera, type EventType } from '@fleet/core/devices';
import type { DeviceForm } from '@fleet/core/fleet';
import { eventRoutes } from '@fleet/core/safety';
import { clipRoutes } from '@fleet/core/video';
import type { TestOrg, TestServer } from '@fleet/server/testing';
import { footageMp4 } from '@fleet/simulator/footage';

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
export const bytesOf = async (response: Response) => Buffer.from(await response.arrayBuffer());
export const shortMp4 = (camera: Camera = 'road') => footageMp4(camera, { durationS: 2 });

export async function addCameraVehicle(
  server: { clock: { now(): number } },
  org: TestOrg,
  form: Partial<DeviceForm> = {},
  name?: string,
) {
  const { vehicle, device } = await org.addPairedVehicle(
    { name },
    { cameras: [...cameras], ...form },
  );

  const put = (id: string, bytes: Uint8Array, query: object = {}, range?: string) =>
    device.api.send('PUT', routeUrl(clipRoutes.upload, { params: { id }, query }), bytes, {
      'content-type': 'video/mp4',
      ...(range && { 'content-range': range }),
    });

  /** `ids` holds the clips that the server asked for, by camera. */
  async function raise(ts = server.clock.now(), type: EventType = 'fatigue', more: object = {}) {
    const { eventId, clips } = await device.api.call(eventRoutes.report, {
      body: { id: randomUUID(), ts: toIso(ts), type, lat: 50, lon: 8, speedKmh: 60, ...more },
    });
    const ids = Object.fromEntries(clips.map(({ camera, id }) => [camera, id]));
    return { eventId, clips, ts, ids: ids as Record<Camera, string> };
  }

  return {
    vehicle,
    device,
    put,
    raise,
    clip: (id: string) => org.admin.call(clipRoutes.read, { params: { id } }),
    /** An event whose clips have all arrived. */
    async record(ts?: number, type?: EventType) {
      const event = await raise(ts, type);
      for (const { id, camera } of event.clips) await put(id, await shortMp4(camera));
      return event;
    },
    async request(chosen: Camera[], from: number, seconds: number) {
      const span = { from: toIso(from), to: toIso(from + seconds * 1000) };
      const body = { vehicleId: vehicle.id, cameras: chosen, ...span };
      return (await org.admin.call(clipRoutes.request, { body })).items;
    },
  };
}

/** The keys in an organization's part of the file store, once the trash is emptied. */
export async function storedKeys({ platform }: TestServer, { orgId }: TestOrg) {
  await platform.jobs.runNow('clip-trash');
  const keys = [];
  for await (const { key } of platform.files.list(`${orgId}/`)) keys.push(key);
  return keys;
}
