// What to tell a viewer in place of the picture, for each thing that can stand in its way.
import type { CameraStatus, StreamEndReason } from '@fleet/core/streaming';
import type { IconName } from '@/constants';
import { blockedLook } from '@/constants/clips';
import { messageOf } from '@/lib/api';
import type { Watch } from '@/lib/hooks/streams';

export interface Notice {
  /** Without one, a spinner shows. */
  icon?: IconName;
  title: string;
  text?: string;
}

export const blockedNotice: Notice = {
  icon: blockedLook.icon,
  title: 'Camera blocked',
  text: "It needs the driver's consent to monitoring.",
};

const endings: Record<StreamEndReason, Notice> = {
  time_limit: {
    icon: 'timer-outline',
    title: 'Stream ended',
    text: 'Live video stops after 5 minutes unless you extend it.',
  },
  stopped: { icon: 'stop-circle-outline', title: 'Stream ended' },
  unwatched: {
    icon: 'stop-circle-outline',
    title: 'Stream ended',
    text: 'It was not being played.',
  },
  removed: {
    icon: 'videocam-off-outline',
    title: 'Stream ended',
    text: 'The camera is no longer in this vehicle.',
  },
  blocked: blockedNotice,
};

interface Player {
  isPlaying: boolean;
  lacksCodec: boolean;
}

/** Null while there is nothing but the picture to show. */
export function noticeFor(
  { stream, error }: Watch,
  status: CameraStatus,
  player: Player,
): Notice | null {
  if (error)
    return { icon: 'alert-circle-outline', title: 'Could not start', text: messageOf(error) };
  if (stream?.endReason) return endings[stream.endReason];
  if (player.lacksCodec) {
    const isHevc = stream?.codec?.startsWith('hvc1');
    const text = isHevc
      ? 'The camera sends H.265, which this player lacks. Set the camera to H.264, or try another browser or the phone app.'
      : 'This player lacks H.264. Try another browser or the phone app.';
    return { icon: 'videocam-off-outline', title: 'Cannot play this video', text };
  }
  if (stream?.problem)
    return { icon: 'videocam-off-outline', title: 'Unusable video', text: stream.problem };
  if (stream?.state === 'no_answer') {
    const cause =
      status === 'signal_lost'
        ? 'The device has lost its signal.'
        : 'The vehicle may have poor coverage.';
    return {
      icon: 'videocam-off-outline',
      title: 'The camera does not answer',
      text: `${cause} Still trying.`,
    };
  }
  if (stream?.state === 'reconnecting') return { title: 'Reconnecting…' };
  if (player.isPlaying) return null;
  return { title: stream?.state === 'live' ? 'Loading…' : 'Connecting…' };
}
