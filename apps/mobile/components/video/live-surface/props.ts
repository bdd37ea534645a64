// What the phone's live player and the browser's have in common.
import type { Stream } from '@fleet/core/streaming';

export interface LiveSurfaceProps {
  stream: Pick<Stream, 'url' | 'plainUrl' | 'codec'>;
  label: string;
  /** True only while the picture is moving. */
  onPlaying: (playing: boolean) => void;
  /** The player has given up. Mounting it again is a new try. */
  onFailure: (cause: 'codec' | 'playback') => void;
}
