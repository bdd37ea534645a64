// Live video and the cameras that give it. Devices reach it through the gateway.
import { cameras } from '@fleet/core/devices';
import type { Accounts } from '@fleet/server/accounts';
import type { Fleet, KnownDevice } from '@fleet/server/fleet';
import type { Notices } from '@fleet/server/notices';
import { conflict, found, type Platform } from '@fleet/server/platform';
import type { Tracking } from '@fleet/server/tracking';
import type { Video } from '@fleet/server/video';
import { serveCameraList } from './camera-list';
import { createCameraReports } from './camera-reports';
import { serveMedia } from './media-route';
import { createMediaSource } from './media-source';
import { createReceiver } from './receiver';
import { serveStreams } from './stream-routes';
import { streamById } from './stream-rows';
import { sweepStreams } from './sweep';
import { createUplinks } from './uplinks';

export type { UplinkSink } from './connection';
export { streamingMigrations } from './schema';

export function createStreaming(deps: {
  platform: Platform;
  accounts: Accounts;
  notices: Notices;
  fleet: Fleet;
  tracking: Tracking;
  video: Video;
}) {
  const { platform, fleet } = deps;
  const uplinks = createUplinks(platform, fleet);
  const receiver = createReceiver(platform, uplinks);
  const mediaOf = createMediaSource(platform, receiver);
  serveCameraList(deps);
  serveStreams({ ...deps, uplinks, mediaOf });
  serveMedia(platform, mediaOf);
  sweepStreams(deps, uplinks);

  return {
    cameras: createCameraReports(deps),

    /** For a device that has shown its key. Throws unless it was asked for this stream. */
    async receiveStream(device: KnownDevice, streamId: string, hangUp: () => void) {
      const stream = await streamById(platform.database.forOrg(device.orgId), streamId);
      const { camera, uplinkId } = found(stream?.deviceId === device.id ? stream : null, 'Stream');
      const uplink = await uplinks.openFor(device, camera);
      const sink =
        uplink?.id === uplinkId &&
        (await receiver.accept(uplink, { isAuthenticated: true, hangUp }));
      if (!sink) throw conflict('This stream has ended', 'stream_ended');
      return sink;
    },

    /** For JT/T 1078, which proves nothing. Null unless this channel is being waited for. */
    async receiveChannel(device: KnownDevice, channel: number, hangUp: () => void) {
      for (const camera of cameras.filter((name) => device.channels[name] === channel)) {
        const uplink = await uplinks.openFor(device, camera);
        const sink = uplink && (await receiver.accept(uplink, { isAuthenticated: false, hangUp }));
        if (sink) return sink;
      }
      return null;
    },
  };
}
export type Streaming = ReturnType<typeof createStreaming>;
