// Sends frames recorded from real devices through real sockets, and checks what comes of them.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deviceRoutes } from '@fleet/core/fleet';
import { hex } from '@fleet/protocols/testing';
import { uniqueSerial } from '@fleet/server/testing';
import { serverForFile } from '@fleet/server/testing/shared-server';
import { expect, onTestFinished, test } from 'vitest';
import { addTracker } from './testing/trackers';
import { dialJt808, dialTeltonika } from './testing/wires';

const folder = join(process.env.FLEET_FIELD_DATA!, 'frames');
const samples = readdirSync(folder)
  .filter((name) => name.endsWith('.jsonl'))
  .flatMap((name) => readFileSync(join(folder, name), 'utf8').trim().split('\n'))
  .map((line) => JSON.parse(line));

const server = await serverForFile({ devicePorts: true });
const org = await server.newOrg();

const senders = {
  async jt808({ hex: bytes, expect: wanted }) {
    const terminal = { phone: wanted.phoneField, version: wanted.header === '2019' ? 1 : null };
    const wire = await dialJt808(server.jt808Port, terminal);
    if (!wanted.register && !wanted.auth) expect(await wire.authenticate()).toBe(0);
    await wire.write(hex(bytes));
    const replies = (await wire.finish()).map(({ messageId, phone, body }) => ({
      messageId,
      phone,
      body: body.toString('hex'),
    }));
    expect(replies).toEqual(
      wanted.replies.map(({ messageId, body, bodyStartsWith }) => ({
        messageId: Number(messageId),
        phone: wanted.phoneField,
        body: body ?? expect.stringMatching(`^${bodyStartsWith}`),
      })),
    );
  },
  async teltonika({ hex: bytes, sendFirst = '', expect: wanted }) {
    const wire = await dialTeltonika(server.teltonikaPort);
    await wire.write(hex(sendFirst), hex(bytes));
    expect(Buffer.from(await wire.finish())).toEqual(
      hex(`${sendFirst && '01'}${wanted.ack ?? ''}`),
    );
  },
  async osmand({ request: { url, ...init }, expect: wanted }, key: string) {
    expect((await fetch(`${server.url}/api/osmand/${key}${url}`, init)).status).toBe(
      wanted.httpStatus,
    );
  },
};

const iso = ({ ts }) => new Date(ts.iso).toISOString();
const near = (value: number | null, digits: number) =>
  value === null ? null : expect.closeTo(value, digits);

/** Records of one type within five seconds are one maneuver. */
const withoutRepeats = (events) =>
  events.filter((event, index) =>
    events
      .slice(0, index)
      .every(
        (other) =>
          other.type !== event.type || Date.parse(iso(event)) - Date.parse(iso(other)) > 5000,
      ),
  );

test.each(samples)('$id: $what', async (sample) => {
  const { protocol, expect: wanted } = sample;
  const tracker = await addTracker(server, org, {
    protocol,
    serial: wanted.serial ?? uniqueSerial(),
    cameras: [],
  });
  onTestFinished(() => org.admin.call(deviceRoutes.remove, { params: { id: tracker.id } }));
  await senders[protocol](sample, tracker.key);

  const byTime = (a, b) => a.ts.localeCompare(b.ts);
  const positions = wanted.positions
    .filter(({ valid, lat, lon }) => valid && (lat || lon))
    .map((position) => ({
      ts: iso(position),
      lat: near(position.lat, 5),
      lon: near(position.lon, 5),
      speedKmh: near(position.speedKmh, 1),
      heading: near(position.heading, 1),
      ignition: position.ignition,
    }));
  const distinct = [...new Map(positions.map((position) => [position.ts, position])).values()];
  expect(await tracker.positions()).toMatchObject(distinct.sort(byTime));

  const events = withoutRepeats(wanted.events.filter(({ type }) => type)).map((event) => ({
    type: event.type,
    ts: iso(event),
    speedKmh: near(event.speedKmh, 1),
    ...(event.lat !== undefined && { lat: near(event.lat, 5), lon: near(event.lon, 5) }),
  }));
  expect(await tracker.events()).toMatchObject(events.sort(byTime));
  if (wanted.auth?.software) expect((await tracker.status()).firmware).toBe(wanted.auth.software);
});
