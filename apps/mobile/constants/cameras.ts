// How cameras and their pictures look.
import type { Camera } from '@fleet/core/devices';
import { cameraStatusLabels as labels, type CameraStatus } from '@fleet/core/streaming';
import { replaySize } from './clips';
import type { IconName, StatusLook } from './status';

export const cameraIcons: Record<Camera, IconName> = {
  road: 'car-outline',
  cabin: 'people-outline',
  dms: 'eye-outline',
};

export const cameraStatusLooks: Record<CameraStatus, StatusLook> = {
  online: { label: labels.online, color: 'good', icon: 'videocam' },
  offline: { label: labels.offline, color: 'neutral', icon: 'ban' },
  signal_lost: { label: labels.signal_lost, color: 'critical', icon: 'videocam-off' },
  lens_blocked: { label: labels.lens_blocked, color: 'warning', icon: 'hand-left' },
};

export const pictureShape = { tile: 4 / 3, video: replaySize.pictureRatio } as const;

export const pictureSize = {
  /** The narrowest tile, once there is room for more than two columns. */
  tile: 230,
  /** A picture narrower than this has room for a glyph and a few words only. */
  compact: 280,
  insetMap: { width: 220, height: 140 },
} as const;
