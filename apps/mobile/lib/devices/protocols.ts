// The kinds of device, and how each is pointed at this server.
import type { RouteOutput } from '@fleet/core/common';
import type { Device, DeviceProtocol, deviceRoutes } from '@fleet/core/fleet';
import type { IconName } from '@/constants';

interface ProtocolWords {
  label: string;
  detail: string;
  icon: IconName;
  serialHint: string;
  hasCameras: boolean;
  usesKey: boolean;
}

export const protocolWords: Record<DeviceProtocol, ProtocolWords> = {
  http: {
    label: 'HTTP',
    detail: 'Your own device or bridge, using the device API',
    icon: 'code-slash',
    serialHint: 'Any unique text without spaces.',
    hasCameras: true,
    usesKey: true,
  },
  osmand: {
    label: 'Phone',
    detail: 'Traccar Client or OsmAnd on any phone',
    icon: 'phone-portrait-outline',
    serialHint: 'Any unique text without spaces, such as the phone number.',
    hasCameras: false,
    usesKey: true,
  },
  jt808: {
    label: 'JT/T 808',
    detail: 'Dashcams and trackers, with live video over JT/T 1078',
    icon: 'videocam-outline',
    serialHint: 'The terminal number set in the device, up to 20 digits.',
    hasCameras: true,
    usesKey: false,
  },
  teltonika: {
    label: 'Teltonika',
    detail: 'Trackers that send Codec 8, 8 Extended or 16',
    icon: 'hardware-chip-outline',
    serialHint: 'The 15-digit IMEI on its label.',
    hasCameras: false,
    usesKey: false,
  },
};

export interface ConnectionGuide {
  intro: string;
  copies: { label: string; text: string }[];
  warning?: string;
}

export const isLoopback = (host: string) => /^(localhost$|127\.|\[?::1\]?$)/.test(host);

const portOff = (setting: string): ConnectionGuide => ({
  intro: 'The address to enter in the device shows here once the port is on.',
  copies: [],
  warning: `This server is not listening for such devices. Set ${setting} and restart it.`,
});

export function connectionGuide(
  device: Device,
  { url, host, jt808Port, teltonikaPort, tls }: RouteOutput<typeof deviceRoutes.endpoints>,
  key = 'DEVICE_KEY',
): ConnectionGuide {
  const transport = tls ? 'TCP with TLS' : 'TCP';
  switch (device.protocol) {
    case 'http': {
      const position = `{"ts":"'$(date -u +%FT%TZ)'","lat":52.52,"lon":13.405,"speedKmh":40,"ignition":true}`;
      const command = [
        `curl ${url}/api/ingest/positions`,
        `-H 'Authorization: Bearer ${key}'`,
        `-H 'Content-Type: application/json'`,
        `-d '{"positions":[${position}]}'`,
      ];
      return {
        intro:
          'Post positions with its key. This command sends one example position from a terminal.',
        copies: [{ label: 'Command', text: command.join(' \\\n  ') }],
      };
    }
    case 'osmand':
      return {
        intro:
          'In Traccar Client, paste this as the server URL, allow location all the time, and switch tracking on.',
        copies: [{ label: 'Server URL', text: `${url}/api/osmand/${key}` }],
      };
    case 'jt808':
      if (!jt808Port) return portOff('FLEET_JT808_PORT');
      return {
        intro: `Enter these in the device's platform settings, over ${transport}. Video uses ports ${jt808Port + 1} to ${jt808Port + 3}.`,
        copies: [
          { label: 'Server address', text: host },
          { label: 'Port', text: String(jt808Port) },
          { label: 'Terminal number', text: device.serial },
        ],
      };
    case 'teltonika':
      if (!teltonikaPort) return portOff('FLEET_TELTONIKA_PORT');
      return {
        intro: `Set ${host}, port ${teltonikaPort} and ${transport} in the Configurator. Or text this to the tracker, with its two leading spaces, if it has no SMS login.`,
        copies: [
          { label: 'SMS command', text: `  setparam 2004:${host};2005:${teltonikaPort};2006:0` },
        ],
      };
  }
}
