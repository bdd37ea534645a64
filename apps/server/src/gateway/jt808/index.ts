// The JT/T 808 signalling port.
import type { GatewayFeatures } from '../features';
import { createIntake, trackerPort } from '../intake/intake';
import { serveDevicePort } from '../tcp';
import { Jt808Session } from './session';

export function serveJt808(features: GatewayFeatures): void {
  const port = features.platform.config.jt808Port;
  if (port === undefined) return;
  const gateway = { ...features, port, intake: createIntake(features, 'jt808') };
  serveDevicePort(features.platform, {
    setting: 'FLEET_JT808_PORT',
    port,
    ...trackerPort,
    open: (connection) => new Jt808Session(gateway, connection),
  });
}
