// A dashcam that speaks JT/T 808, with Guangdong or Jiangsu safety alarms.
import { createHash } from 'node:crypto';
import { slicesOf } from '@fleet/core/common';
import { cameras, type DeviceCommand, type PositionReport } from '@fleet/core/devices';
import { defaultChannels } from '@fleet/core/fleet';
import * as jt808 from '@fleet/protocols/jt808';
import { RefusedError, type DeviceLink, type LinkOptions, type SimulatedAlarm } from './link';
import { reconnecting, type Wire } from './socket';

const { messageIds } = jt808;
const positionsPerBatch = 100;
const heartbeatMs = 30_000;
const noBytes = Buffer.alloc(0);

/** Plausible measurements for each alarm, laid out as `sensorValuesOf` reads them. */
const typicalDetail: Partial<Record<SimulatedAlarm['type'], number[]>> = {
  forward_collision: [2, 12, 9, 0, 0, 0],
  lane_departure: [1, 0, 0, 1, 0, 0],
  pedestrian: [2, 0, 14, 0, 0, 0],
  fatigue: [2, 7, 0, 0, 0, 0],
  harsh_brake: [0, 1, 0, 45, 0, 0],
};

const positionOf = (report: PositionReport): jt808.Position => ({
  ts: report.ts,
  hasFix: report.lat !== null,
  lat: report.lat ?? 0,
  lon: report.lon ?? 0,
  speedKmh: report.speedKmh ?? 0,
  heading: report.heading ?? 0,
  ignition: report.ignition ?? true,
  alarmBits: 0,
  extras: noBytes,
});

export function openJt808Link(options: LinkOptions): DeviceLink {
  const { serial, channels = defaultChannels, utcOffsetMin = jt808.standardUtcOffsetMin } = options;
  const terminal = jt808.terminalOf(serial, options.edition);
  // Like a dashcam that came from another server, it already holds a code, which a new device
  // record adopts. Deriving it from the key lets a later run be the same device.
  const code = createHash('sha256').update(`jt808:${options.key}`).digest('hex').slice(0, 20);
  let sequence = 0;
  let heading: number | null = null;

  const nextFrame = (messageId: number, piece: Pick<jt808.Frame, 'part' | 'body'>) =>
    jt808.encodeFrame({
      ...terminal,
      messageId,
      sequence: (sequence = (sequence + 1) & 0xffff),
      ...piece,
    });

  async function ask(wire: Wire<number>, messageId: number, body: Buffer) {
    const answers = jt808.splitBody(body).map((piece) => {
      const frame = nextFrame(messageId, piece);
      return wire.ask(sequence, frame);
    });
    if ((await Promise.all(answers)).some((result) => result !== jt808.replyResults.ok)) {
      throw new RefusedError(
        messageId === messageIds.authenticate
          ? `The server has no JT/T 808 device ${serial}, or another unit has registered as it`
          : `The server refused message 0x${messageId.toString(16)} from ${serial}`,
      );
    }
  }

  function neutral(command: jt808.Command): DeviceCommand | null {
    if (command.kind === 'text') return { type: 'notice', text: command.text };
    if (command.kind === 'attachments') {
      const attachmentRef = command.identification.toString('hex');
      return { type: 'attachments.upload', attachmentRef, ticket: command.alarmNumber };
    }
    const camera = cameras.find((name) => channels[name] === command.channel);
    if (!camera) return null;
    if (command.kind === 'playback') {
      const [from, to] = [new Date(command.from).toISOString(), new Date(command.to).toISOString()];
      return { type: 'clip.upload', clipId: `${camera}-${from}-${to}`, camera, from, to };
    }
    const type = command.kind === 'liveStart' ? 'stream.start' : 'stream.stop';
    return { type, streamId: `channel-${command.channel}`, camera };
  }

  function receive(wire: Wire<number>, frame: jt808.Frame) {
    if (frame.messageId === messageIds.serverReply) {
      const reply = jt808.decodeReply(frame.body);
      return reply && wire.answer(reply.sequence, reply.result);
    }
    const command = jt808.decodeCommand(frame, { ...terminal, utcOffsetMin });
    const understood = command && neutral(command);
    const result = understood ? jt808.replyResults.ok : jt808.replyResults.unsupported;
    wire.socket.write(
      nextFrame(messageIds.deviceReply, { body: jt808.encodeReply(frame, result) }),
    );
    if (!command || !understood) return;
    if (!('host' in command)) return options.onCommand?.(understood, null);
    const { host, port } = command;
    const channel = 'channel' in command ? command.channel : 0;
    options.onCommand?.(understood, {
      via: 'jt808',
      host,
      port,
      tls: !!options.tls,
      terminal,
      channel,
    });
  }

  const connection = reconnecting<number>(options, (wire) => {
    const reader = new jt808.FrameReader();
    wire.socket.on('data', (chunk: Buffer) => {
      for (const frame of reader.read(chunk)) receive(wire, frame);
    });
    const body = jt808.encodeAuthentication(terminal, { code, firmware: 'simulator' });
    return ask(wire, messageIds.authenticate, body);
  });
  const send = (messageId: number, body: Buffer) =>
    connection.exchange((wire) => ask(wire, messageId, body));
  const sendPosition = (position: jt808.Position) =>
    send(messageIds.position, jt808.encodePosition(position, utcOffsetMin));

  // Keeps a parked dashcam reachable. A refusal shows when the caller next reports.
  const beat = () => void send(messageIds.heartbeat, noBytes).catch(() => {});
  const heartbeat = setInterval(beat, heartbeatMs).unref();
  beat();

  function safetyExtra(alarm: SimulatedAlarm, position: jt808.Position) {
    // Jiangsu's form is the common one, but only Guangdong's has a seat-belt code.
    const dialect = alarm.type === 'no_seatbelt' ? 'guangdong' : 'jiangsu';
    const { source, code } = jt808.safetyCodeFor(alarm.type, dialect)!;
    const counter = createHash('sha256').update(alarm.key).digest().readUInt32BE();
    const identification = jt808.encodeAlarmIdentification(
      {
        terminalId: serial.slice(-7),
        ts: alarm.ts,
        index: counter & 0xff,
        attachments: alarm.attachments ?? 0,
      },
      utcOffsetMin,
      dialect === 'guangdong' ? 40 : 16,
    );
    const detail = Buffer.from(typicalDetail[alarm.type] ?? [1, 0, 0, 0, 0, 0]);
    const item = {
      ...position,
      source,
      code,
      counter,
      flag: jt808.safetyFlags.single,
      vehicleState: 1,
    };
    return jt808.encodeExtra(
      source,
      jt808.encodeSafetyItem({ ...item, detail, identification }, utcOffsetMin),
    );
  }

  return {
    async report(reports) {
      heading = reports.at(-1)?.heading ?? heading;
      if (reports.length === 1) return sendPosition(positionOf(reports[0]!));
      for (const slice of slicesOf(reports, positionsPerBatch)) {
        await send(messageIds.batch, jt808.encodeBatch(slice.map(positionOf), utcOffsetMin));
      }
    },
    raise(alarm) {
      const position = positionOf({ ...alarm, heading, ignition: true });
      return sendPosition(
        alarm.type === 'overspeed'
          ? { ...position, alarmBits: jt808.overspeedAlarmBit }
          : { ...position, extras: safetyExtra(alarm, position) },
      );
    },
    close() {
      clearInterval(heartbeat);
      connection.close();
    },
  };
}
