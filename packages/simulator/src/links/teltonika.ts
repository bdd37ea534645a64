// A Teltonika tracker that speaks Codec 8 Extended.
import { slicesOf } from '@fleet/core/common';
import type { EventType, PositionReport } from '@fleet/core/devices';
import * as teltonika from '@fleet/protocols/teltonika';
import { RefusedError, type DeviceLink, type LinkOptions } from './link';
import { reconnecting } from './socket';

const { elementIds } = teltonika;
const recordsPerPacket = 25;
/** Answers carry no number, so there is one question at a time, and one ticket. */
const ticket = 0;

const recordOf = (report: PositionReport): teltonika.AvlRecord => ({
  ts: report.ts,
  lat: report.lat ?? 0,
  lon: report.lon ?? 0,
  heading: report.heading ?? 0,
  satellites: report.lat === null ? 0 : 12,
  speedKmh: report.speedKmh ?? 0,
  eventId: 0,
  elements: new Map(
    report.ignition === null ? [] : [[elementIds.ignition, Number(report.ignition)]],
  ),
});

function elementFor(type: EventType, speedKmh: number): { id: number; value: number } {
  if (type === 'overspeed') return { id: elementIds.overspeed, value: Math.round(speedKmh) };
  if (type === 'harsh_brake')
    return { id: elementIds.greenDriving, value: teltonika.harshBrakeValue };
  return teltonika.cameraElements.find((element) => element.type === type)!;
}

export function openTeltonikaLink(options: LinkOptions): DeviceLink {
  let heading: number | null = null;

  const connection = reconnecting<number>(options, async (wire) => {
    let answerBytes = 1;
    wire.socket.on('readable', () => {
      for (let answer; (answer = wire.socket.read(answerBytes) as Buffer | null); answerBytes = 4) {
        wire.answer(ticket, answer.at(-1)!);
      }
    });
    if ((await wire.ask(ticket, teltonika.encodeHandshake(options.serial))) !== 1) {
      throw new RefusedError(`The server does not know the IMEI ${options.serial}`);
    }
  });

  const send = (records: teltonika.AvlRecord[]) =>
    connection.exchange(async (wire) => {
      const count = await wire.ask(
        ticket,
        teltonika.encodePacket(teltonika.codecs.codec8e, records),
      );
      if (count !== records.length)
        throw new Error(`The server took ${count} of ${records.length} records`);
    });

  return {
    async report(reports) {
      heading = reports.at(-1)?.heading ?? heading;
      for (const slice of slicesOf(reports, recordsPerPacket)) await send(slice.map(recordOf));
    },
    raise(alarm) {
      const record = recordOf({ ...alarm, heading, ignition: true });
      const { id, value } = elementFor(alarm.type, record.speedKmh);
      return send([{ ...record, eventId: id, elements: record.elements.set(id, value) }]);
    },
    close: connection.close,
  };
}
