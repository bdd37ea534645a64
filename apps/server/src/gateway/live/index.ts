// The port on which JT/T 1078 dashcams push live video.
import type { GatewayFeatures } from '../features';
import { serveDevicePort } from '../tcp';
import { LiveSession } from './session';

export function serveLivePort(features: GatewayFeatures): void {
  const { platform } = features;
  if (platform.config.jt808Port === undefined) return;
  serveDevicePort(platform, {
    setting: 'FLEET_JT808_PORT',
    port: platform.config.jt808Port + 2,
    open: (connection) => new LiveSession(features, connection),
  });
}
