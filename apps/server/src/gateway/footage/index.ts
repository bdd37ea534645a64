// The two JT/T 808 ports that take recorded footage: alarm files on N+1, playback on N+3.
import { SECOND } from '@fleet/core/common';
import type { GatewayFeatures } from '../features';
import { serveDevicePort } from '../tcp';
import { AlarmFilesSession } from './alarm-files';
import { PlaybackSession } from './playback';

export function serveFootagePorts(features: GatewayFeatures): void {
  const { platform } = features;
  const { jt808Port } = platform.config;
  if (!jt808Port) return;
  const setting = 'FLEET_JT808_PORT';
  serveDevicePort(platform, {
    setting,
    port: jt808Port + 1,
    limits: { idleMs: 120 * SECOND },
    open: (connection) => new AlarmFilesSession(features, connection),
  });
  serveDevicePort(platform, {
    setting,
    port: jt808Port + 3,
    // Silence is one of the ways in which a playback ends.
    limits: { idleMs: 15 * SECOND },
    open: (connection) => new PlaybackSession(features, connection),
  });
}
