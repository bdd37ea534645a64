// `fleet simulate`: drives seeded vehicles, or replays a track, through the real device protocols.
import { randomInt } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import { SECOND } from '@fleet/core/common';
import { cameras, type PositionReport } from '@fleet/core/devices';
import { type DeviceProtocol, deviceProtocols, type VehicleForm } from '@fleet/core/fleet';
import { OperatorError } from '@fleet/server/platform';
import { readTrack, shiftTrack, simulatedFleet } from '@fleet/simulator';
import { openDashcam } from '@fleet/simulator/dashcam';
import {
  type DeviceLink,
  dial,
  type LinkOptions,
  openLink,
  RefusedError,
} from '@fleet/simulator/links';
import { liveReports, reportOnTime, signIn } from '@fleet/simulator/running';
import { Command, InvalidArgumentError, Option } from 'commander';

interface Options {
  url: string;
  protocol: DeviceProtocol;
  email?: string;
  password?: string;
  key?: string;
  serial?: string;
  port?: number;
  tls?: boolean;
  vehicles?: number;
  seed: number;
  every: number;
  instant?: boolean;
  duration?: number;
}

interface Run {
  /** Tells its device from the organization's other simulated ones. */
  number: number;
  vehicle: VehicleForm;
  reports: (now: number) => Iterable<PositionReport>;
}

const MOST_VEHICLES = 10_000;
const DEFAULT_VEHICLES = 10;
const hasCameras = (protocol: DeviceProtocol) => protocol === 'http' || protocol === 'jt808';
const usesPort = (protocol: DeviceProtocol) => protocol === 'jt808' || protocol === 'teltonika';

const wholeNumber = (least: number, most: number) => (text: string) => {
  if (/^\d+$/.test(text) && +text >= least && +text <= most) return +text;
  throw new InvalidArgumentError(`Use a whole number from ${least} to ${most}.`);
};

function digits(text: string) {
  if (/^\d{1,20}$/.test(text)) return text;
  throw new InvalidArgumentError('Use up to 20 digits.');
}

async function replayOf(file: string, { instant }: Options): Promise<Run> {
  const track = await readFile(file)
    .then(readTrack)
    .catch((error: Error) => {
      throw new OperatorError(`Cannot replay ${file}. ${error.message}`);
    });
  const minutes = Math.round((track.at(-1)!.ts - track[0]!.ts) / (60 * SECOND));
  console.log(`The track holds ${track.length} positions over ${minutes} min.`);
  // Each replay gets its own vehicle, or its fixes would mix with those of the last one.
  const number = randomInt(1_000_000, 10_000_000);
  return {
    number,
    vehicle: { plate: `TRACK-${number}`, name: parse(file).name.slice(0, 100), type: 'car' },
    reports: (now) => shiftTrack(track, instant ? 'end' : 'start', now),
  };
}

function drivesOf({ vehicles, email, seed, every: everyS }: Options): Run[] {
  const fleet = simulatedFleet(vehicles ?? (email ? DEFAULT_VEHICLES : 1), { seed });
  return fleet.map((vehicle, index) => ({
    number: index + 1,
    vehicle: { plate: vehicle.plate, name: vehicle.name, type: vehicle.type, group: vehicle.group },
    reports(from) {
      // Three in four skip ahead to a drive, so that there is something to watch at once.
      const aheadMs = index % 4 === 3 ? 0 : vehicle.nextDriving(from) - from;
      return liveReports(vehicle, { from, everyS, aheadMs });
    },
  }));
}

function ownDevice({ url, protocol, key, serial, port, tls }: Options, runs: Run[]): LinkOptions[] {
  if (runs.length > 1) throw new OperatorError('Several vehicles need --email and --password.');
  if (serial && !key && !usesPort(protocol)) {
    throw new OperatorError('With --serial, pass --protocol jt808 or --protocol teltonika.');
  }
  if (usesPort(protocol) ? !serial || !port : !key) {
    const needed = usesPort(protocol) ? '--serial and --port' : '--key';
    throw new OperatorError(
      `Pass ${needed} for one device, or --email and --password to add some.`,
    );
  }
  // OsmAnd needs an identifier beside the key, and any will do.
  return [{ url, key: key ?? '', serial: serial ?? 'simulator', port, tls }];
}

async function enrolDevices(options: Options, runs: Run[], inTown: boolean) {
  const { url, protocol, email = '', password } = options;
  if (!password) throw new OperatorError('Pass --password, or set FLEET_SIMULATE_PASSWORD.');
  const account = await signIn(url, { email, password });
  const { jt808Port, teltonikaPort, tls } = account.endpoints;
  const port = options.port ?? (protocol === 'jt808' ? jt808Port : teltonikaPort) ?? undefined;
  if (usesPort(protocol) && !port) {
    throw new OperatorError(`Start the server with FLEET_${protocol.toUpperCase()}_PORT first.`);
  }
  if (inTown) await account.drawTown();
  const form = { protocol, cameras: hasCameras(protocol) ? [...cameras] : [] };
  const devices: LinkOptions[] = [];
  for (const { number, vehicle } of runs) {
    const { serial, key, utcOffsetMin } = await account.enroll(number, vehicle, form);
    devices.push({ url, serial, key, utcOffsetMin, port, tls });
  }
  await account.signOut();
  return devices;
}

/** A tracker retries in silence forever, which would hide a wrong port. */
async function checkPort(device: LinkOptions) {
  const { socket, connected } = dial(device);
  await connected.catch((error: Error) => {
    throw new OperatorError(`Cannot reach the device port ${device.port}. ${error.message}`);
  });
  socket.destroy();
}

async function simulate(file: string | undefined, options: Options) {
  const { url, protocol, email, duration } = options;
  const runs = file ? [await replayOf(file, options)] : drivesOf(options);
  const isUp = await fetch(`${url}/api/health`).then(
    ({ ok }) => ok,
    () => false,
  );
  if (!isUp) throw new OperatorError(`No server answers at ${url}. Start one, or pass --url.`);
  const devices = email ? await enrolDevices(options, runs, !file) : ownDevice(options, runs);
  if (usesPort(protocol)) await checkPort(devices[0]!);

  const stopper = new AbortController();
  const stop = () => stopper.abort();
  setMaxListeners(0, stopper.signal);
  process.once('SIGINT', stop);
  if (duration) setTimeout(stop, duration * SECOND).unref();
  console.log(`Reporting over ${protocol}. Watch at ${url}/map, and stop with Ctrl+C.`);

  async function drive(run: Run, device: LinkOptions) {
    const dashcam = hasCameras(protocol) ? openDashcam(protocol, device) : undefined;
    const link: DeviceLink = dashcam ?? openLink(protocol, device);
    stopper.signal.addEventListener('abort', () => link.close());
    const now = Math.floor(Date.now() / SECOND) * SECOND;
    await Promise.all([
      email && dashcam?.sendStill(),
      reportOnTime(link, run.reports(now), stopper.signal),
    ]);
  }
  try {
    await Promise.all(runs.map((run, index) => drive(run, devices[index]!)));
    if (file && !stopper.signal.aborted) console.log('The track has ended.');
  } finally {
    process.off('SIGINT', stop);
    stop();
  }
}

export const simulateCommand = () =>
  new Command('simulate')
    .description('drive simulated vehicles, or replay a CSV or GPX track')
    .argument('[track]', 'a CSV or GPX file to replay, with its times shifted to now')
    .option(
      '--url <address>',
      'the server',
      (text) => text.replace(/\/+$/, ''),
      process.env.FLEET_PUBLIC_URL || `http://127.0.0.1:${process.env.FLEET_PORT || 8080}`,
    )
    .option('--email <address>', 'sign in as this admin or manager, and add the vehicles')
    .addOption(new Option('--password <text>', 'their password').env('FLEET_SIMULATE_PASSWORD'))
    .option('--key <key>', 'or report as one device of yours, over http or osmand')
    .option('--serial <digits>', 'or as one device of yours, over jt808 or teltonika', digits)
    .option('--port <number>', "that protocol's port", wholeNumber(1, 65_535))
    .option('--tls', 'that port takes TLS')
    .addOption(
      new Option('--protocol <name>', 'what the devices speak')
        .choices(deviceProtocols)
        .default('http'),
    )
    .option(
      '-n, --vehicles <count>',
      `how many (default: ${DEFAULT_VEHICLES})`,
      wholeNumber(1, MOST_VEHICLES),
    )
    .option('--seed <number>', 'the same seed gives the same fleet', wholeNumber(0, 2 ** 31), 1)
    .option('--every <seconds>', 'time between reports while driving', wholeNumber(1, 600), 2)
    .option('--instant', 'send the whole track at once, ending now')
    .option('--duration <seconds>', 'stop after this long', wholeNumber(1, 2_000_000))
    .action((file: string | undefined, options: Options) =>
      simulate(file, options).catch((error: unknown) => {
        throw error instanceof RefusedError ? new OperatorError(error.message) : error;
      }),
    );
