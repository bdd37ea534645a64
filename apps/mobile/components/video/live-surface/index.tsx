// Plays a live stream in the phone's own player: low-latency HLS first, and plain after an error.
import { useState } from 'react';
import { VideoSurface } from '../VideoSurface';
import type { LiveSurfaceProps } from './props';

export function LiveSurface({ stream, label, onPlaying, onFailure }: LiveSurfaceProps) {
  const [isPlain, setIsPlain] = useState(false);
  return (
    <VideoSurface
      key={String(isPlain)}
      source={{ uri: isPlain ? stream.plainUrl : stream.url, contentType: 'hls' }}
      label={label}
      onPlayer={(player) => {
        const listener = player.addListener('playingChange', (now) => onPlaying(now.isPlaying));
        player.play();
        return () => listener.remove();
      }}
      onError={(message) => {
        onPlaying(false);
        if (isPlain) onFailure(/codec|decod/i.test(message) ? 'codec' : 'playback');
        else setIsPlain(true);
      }}
    />
  );
}
