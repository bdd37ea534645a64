// An organization with one record of every kind, made through the API.
import { toIso } from '@fleet/core/common';
import type { ApiClient, TestOrg } from '@fleet/server/testing';
import { footageMp4 } from '@fleet/simulator/footage';

interface Made {
  id: string;
  eventId: string;
  clips: [{ id: string }];
  url: string;
  linkId: string;
}

export async function addOneOfEach(org: TestOrg) {
  async function make(
    path: string,
    body?: unknown,
    client: ApiClient = org.admin,
    method = 'POST',
  ) {
    const response = await client.send(method, `/api${path}`, body);
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    return JSON.parse((await response.text()) || '{}') as Made;
  }
  const { vehicle, device } = await org.addPairedVehicle(
    { name: 'Unit 7', group: 'North' },
    { cameras: ['road'] },
  );
  const driver = await org.addDriver({ name: 'Дмитрий "O\'Neil" \\ (Δ),\t=1' });
  const now = Date.now();
  const pair = { driverId: driver.id, vehicleId: vehicle.id };
  const assignment = await make('/assignments', { ...pair, from: toIso(now - 3_600_000) });

  const positions = Array.from({ length: 120 }, (_, step) => ({
    ts: toIso(now - (120 - step) * 1000),
    lat: 48 + step / 10_000,
    lon: 9,
    speedKmh: step < 119 ? 40 : 0,
    ignition: step < 119,
  }));
  await make('/ingest/positions', { positions }, device.api);
  const alarm = {
    ...positions[60],
    id: 'alarm',
    type: 'pedestrian',
    sensorData: { nothing: null },
  };
  const { eventId, clips } = await make('/ingest/events', alarm, device.api);
  await make(
    `/ingest/clips/${clips[0].id}`,
    await footageMp4('road', { durationS: 2 }),
    device.api,
    'PUT',
  );
  await make(`/events/${eventId}/notes`, { text: 'First line\nSecond line' });
  const clip = await make(`/clips/${clips[0].id}`, undefined, org.admin, 'GET');
  await (await fetch(clip.url)).arrayBuffer();
  await make('/base-map/sketch', { type: 'FeatureCollection', features: [] }, org.admin, 'PUT');

  const rule = { subject: 'driver', kind: 'license', renewal: 'printed' };
  const waived = await make('/requirements', { ...rule, title: 'Waived' });
  const made = {
    vehicle,
    device,
    driver,
    assignment,
    clip,
    event: { id: eventId },
    clipLink: { id: clip.linkId },
    spareVehicle: await org.addVehicle(),
    user: (await org.addUser('safety')).user,
    downtime: await make('/downtime', { vehicleId: vehicle.id, from: toIso(now), reason: 'Tires' }),
    place: await make('/places', {
      name: 'Depot',
      shape: { kind: 'circle', lat: 48, lon: 9, radiusM: 80 },
    }),
    stream: await make(`/devices/${device.id}/stream`, { camera: 'road' }),
    alertRule: await make('/alert-rules', { type: 'lane_departure' }),
    requirement: await make('/requirements', { ...rule, title: 'Medical' }),
    exemption: await make('/compliance/exemptions', {
      subjectId: driver.id,
      requirementId: waived.id,
      reason: 'None',
    }),
    document: await make('/compliance/documents?name=scan.pdf', '%PDF-1.4\n%%EOF\n'),
    item: await make('/compliance', {
      subject: 'vehicle',
      subjectId: vehicle.id,
      kind: 'service',
      dueDate: '2099-01-01',
    }),
  };
  const ids = Object.fromEntries(Object.entries(made).map(([name, { id }]) => [name, id]));
  return { ids: ids as Record<keyof typeof made, string>, device };
}
