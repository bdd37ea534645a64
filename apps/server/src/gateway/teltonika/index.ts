// The Teltonika port: a handshake, then packets of records, each acknowledged once stored.
import {
  encodeAcknowledgement,
  encodeHandshakeReply,
  PacketReader,
} from '@fleet/protocols/teltonika';
import type { GatewayFeatures } from '../features';
import type { Attachment } from '../intake/attachments';
import { createIntake, positionsPerStore, trackerPort } from '../intake/intake';
import { noReadings } from '../intake/readings';
import { serveDevicePort, type DeviceConnection, type Session } from '../tcp';
import { readRecords } from './readings';

export function serveTeltonika(features: GatewayFeatures): void {
  const { platform, fleet } = features;
  const port = platform.config.teltonikaPort;
  if (port === undefined) return;
  const intake = createIntake(features, 'teltonika');

  function open(connection: DeviceConnection): Session {
    const reader = new PacketReader();
    let attachment: Attachment | undefined;

    async function receive(chunk: Buffer) {
      const damagedBefore = reader.damaged;
      if (attachment?.reloading) await attachment.reloading;
      let device = attachment?.device;
      let readings = noReadings();
      const counts: number[] = [];

      async function acknowledge() {
        if (!device) return;
        await intake.store(device, readings);
        readings = noReadings();
        if (counts.length > 0)
          connection.write(Buffer.concat(counts.splice(0).map(encodeAcknowledgement)));
      }

      for (const message of reader.read(chunk)) {
        if (message.kind === 'handshake') {
          device = await intake.find([message.imei]);
          connection.write(encodeHandshakeReply(device !== undefined));
          attachment = device && intake.attach(device, connection);
        }
        if (!device || !attachment) return connection.close();
        if (message.kind !== 'records') continue;
        readRecords(message.records, device, attachment.onsets, readings);
        counts.push(message.count);
        if (readings.positions.length >= positionsPerStore) await acknowledge();
      }
      if (device && reader.damaged > damagedBefore) {
        fleet.devices.noteTrouble(
          device,
          'A packet arrived damaged, and was left for the device to resend.',
        );
      }
      await acknowledge();
    }

    return { receive, closed: () => attachment?.detach() };
  }

  serveDevicePort(platform, { setting: 'FLEET_TELTONIKA_PORT', port, ...trackerPort, open });
}
