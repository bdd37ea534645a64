// What the socket protocols share: finding a device, and storing what it reports.
import { MINUTE } from '@fleet/core/common';
import type { DeviceProtocol } from '@fleet/core/fleet';
import type { KnownDevice } from '@fleet/server/fleet';
import type { GatewayFeatures } from '../features';
import { createAttachments } from './attachments';
import { Gate } from './gate';
import type { Readings } from './readings';

/** The rate allows thousands of reports a second, far above what any tracker sends. */
export const trackerPort = { limits: { bytesPerSecond: 512 * 1024 }, hasOwnThread: true };

/** A session stores what it has read once it holds this many positions. */
export const positionsPerStore = 100;

const backlogPositionsUnderWay = 5_000;
const introductionsUnderWay = 4;
const liveWithinMs = 2 * MINUTE;

const protocolNames = { jt808: 'JT/T 808', teltonika: 'Teltonika' } satisfies Partial<
  Record<DeviceProtocol, string>
>;

export function createIntake(features: GatewayFeatures, protocol: keyof typeof protocolNames) {
  const { platform, fleet, tracking, safety, streaming } = features;
  // When a whole fleet reconnects, neither its sign-ins nor its backlogs may hold up the live map.
  const introductions = new Gate(introductionsUnderWay);
  const backlogs = new Gate(backlogPositionsUnderWay);

  async function writeWithAlarms(device: KnownDevice, readings: Readings) {
    await tracking.ingest(device, readings.positions);
    for (const alarm of readings.alarms) await safety.record(device, alarm);
    if (readings.cameras) await streaming.cameras.report(device, readings.cameras);
  }

  /** Most readings hold positions alone, and on that path every promise counts. */
  const write = (device: KnownDevice, readings: Readings): Promise<unknown> =>
    readings.alarms.length > 0 || readings.cameras
      ? writeWithAlarms(device, readings)
      : tracking.ingest(device, readings.positions);

  return {
    introductions,
    attach: createAttachments(features),

    /**
     * The first of these serials that is set up for this protocol. A serial is no secret, so it
     * must not open a device that was set up to use a key.
     */
    async find(serials: string[]): Promise<KnownDevice | undefined> {
      for (const serial of serials) {
        const device = await introductions.pass(() => fleet.devices.bySerial(serial));
        if (device?.protocol === protocol) return device;
        if (!device) continue;
        const name = protocolNames[protocol];
        fleet.devices.noteTrouble(
          device,
          `It connected over ${name}. To accept it, set its protocol to ${name}.`,
        );
      }
      return undefined;
    },

    /** Resolves once everything is on disk, and may then be acknowledged. */
    store(device: KnownDevice, readings: Readings): Promise<unknown> | void {
      const { positions, unknownCodes, trouble } = readings;
      if (trouble) fleet.devices.noteTrouble(device, trouble);
      for (const code of unknownCodes) fleet.devices.noteUnknownCode(device, code);
      if (positions.length === 0) return fleet.devices.seen(device);
      const isLive =
        positions.length === 1 || Math.abs(platform.clock.now() - positions[0]!.ts) < liveWithinMs;
      return isLive
        ? write(device, readings)
        : backlogs.pass(() => write(device, readings), positions.length);
    },
  };
}
export type Intake = ReturnType<typeof createIntake>;
