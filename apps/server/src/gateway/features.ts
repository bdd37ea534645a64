// The features that device listeners hand their records to.
import type { Fleet } from '@fleet/server/fleet';
import type { Platform } from '@fleet/server/platform';
import type { Safety } from '@fleet/server/safety';
import type { Streaming } from '@fleet/server/streaming';
import type { Tracking } from '@fleet/server/tracking';
import type { Video } from '@fleet/server/video';

export interface GatewayFeatures {
  platform: Platform;
  fleet: Fleet;
  tracking: Tracking;
  video: Video;
  streaming: Streaming;
  safety: Safety;
}
