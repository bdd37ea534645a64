// Peers that go silent without hanging up. Stalled live viewers and device sockets have their own tests.
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { routeUrl } from '@fleet/core/common';
import { complianceRecordRoutes } from '@fleet/core/compliance';
import { vehicleRoutes } from '@fleet/core/fleet';
import { clipRoutes } from '@fleet/core/video';
import { heldMegabytes, startTestServer } from '@fleet/server/testing';
import { expect, test } from 'vitest';
import { addCameraVehicle, shortMp4 } from '../src/video/testing/dashcam';

const MEGABYTE = 2 ** 20;

test.concurrent(
  'a file store that never answers costs an upload a refusal, and the rest goes on',
  async ({ onTestFinished }) => {
    const store = createServer((socket) => socket.on('error', () => {}).resume());
    await once(store.listen(0, '127.0.0.1').unref(), 'listening');
    const server = await startTestServer({
      env: {
        FLEET_S3_URL: `http://127.0.0.1:${store.address().port}/fleet`,
        FLEET_S3_ACCESS_KEY_ID: 'fleet',
        FLEET_S3_SECRET_ACCESS_KEY: 'fleet',
        FLEET_LOG_LEVEL: 'silent',
      },
    });
    onTestFinished(server.close);
    const org = await server.newOrg();
    const path = routeUrl(complianceRecordRoutes.upload, { query: { name: 'scan.pdf' } });
    const upload = org.admin.send('POST', path, Buffer.from('%PDF-1.4\n%%EOF\n'));
    await org.addVehicle();
    expect((await org.admin.call(vehicleRoutes.list)).items).toHaveLength(1);
    expect((await upload).status).toBe(503);
  },
);

test.concurrent(
  'stalled clip uploads and players hold little memory, and slow nobody',
  async ({ onTestFinished }) => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const van = await addCameraVehicle(server, await server.newOrg());
    // A `free` box makes a large clip of a short one.
    const padding = Buffer.alloc(40 * MEGABYTE);
    padding.writeUInt32BE(padding.length);
    padding.write('free', 4);
    const large = Buffer.concat([await shortMp4(), padding]);
    const { ids } = await van.raise();
    expect((await van.put(ids.road, large)).status).toBe(200);
    const { pathname, search } = new URL((await van.clip(ids.road)).url);

    function dial(request: string, headers = '') {
      const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => {});
      onTestFinished(() => void socket.destroy());
      socket.write(`${request} HTTP/1.1\r\nHost: fleet\r\n${headers}\r\n`);
      return socket;
    }
    const upload = `PUT ${routeUrl(clipRoutes.upload, { params: { id: ids.cabin } })}`;
    const uploadHeaders = `Authorization: Bearer ${van.device.key}\r\nContent-Length: ${large.length}\r\nContent-Type: video/mp4\r\n`;

    const before = await heldMegabytes();
    for (let count = 0; count < 15; count++) {
      await once(dial(`GET ${pathname}${search}`), 'readable');
      await new Promise((sent) =>
        dial(upload, uploadHeaders).write(large.subarray(0, large.length / 2), sent),
      );
    }
    await sleep(1000);
    // Holding the players' files would take 600 MB, and the uploads' 300 MB.
    expect((await heldMegabytes()) - before).toBeLessThan(150);
    expect((await van.put(ids.cabin, await shortMp4('cabin'))).status).toBe(200);
  },
);
