// How clips and their replay look.
import type { ClipStatus } from '@fleet/core/video';
import type { StatusLook } from './status';

export const replaySize = {
  pictureRatio: 16 / 9,
  /** A picture narrower than this has room for a few words only. */
  smallPicture: 240,
  rail: 4,
  thumb: 14,
  mark: 18,
  thumbnail: 88,
  deskThumbnail: 128,
} as const;

export const clipStatusLooks = {
  pending: { label: 'Waiting', color: 'neutral', icon: 'hourglass-outline' },
  uploading: { label: 'Uploading', color: 'info', icon: 'cloud-upload-outline' },
  ready: { label: 'Ready', color: 'good', icon: 'checkmark-circle' },
  failed: { label: 'Lost', color: 'critical', icon: 'alert-circle' },
} as const satisfies Record<ClipStatus, StatusLook>;

export const blockedLook = {
  label: 'Blocked',
  color: 'neutral',
  icon: 'eye-off-outline',
} as const satisfies StatusLook;

export const heldLook = {
  label: 'On hold',
  color: 'info',
  icon: 'lock-closed',
} as const satisfies StatusLook;
