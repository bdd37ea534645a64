// Plays a live stream in a browser through hls.js, which loads only when video is first opened.
import type Hls from 'hls.js';
import type { VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef } from 'react';
import { VideoSurface } from '../VideoSurface';
import { hlsSettings } from './hls-settings';
import type { LiveSurfaceProps } from './props';

export function LiveSurface({ stream, label, onPlaying, onFailure }: LiveSurfaceProps) {
  const { url, plainUrl, codec } = stream;
  const view = useRef<VideoView>(null);
  const tell = useEffectEvent(onPlaying);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const video: HTMLVideoElement = view.current?.nativeRef.current;
    if (codec && !video.canPlayType(`video/mp4; codecs="${codec}"`)) fail('codec');
  }, [codec]);

  useEffect(() => {
    const video: HTMLVideoElement = view.current?.nativeRef.current;
    const mounted = new AbortController();
    const { signal } = mounted;
    let hls: Hls | undefined;
    video.addEventListener('playing', () => tell(true), { signal });
    video.addEventListener('waiting', () => tell(false), { signal });
    video.addEventListener('error', () => fail('playback'), { signal });
    video.autoplay = true;
    import('hls.js/light').then(
      ({ default: Player }) => {
        if (signal.aborted) return;
        // Older iPhones have no Media Source Extensions, and play HLS by themselves.
        if (!Player.isSupported()) return void (video.src = plainUrl);
        hls = new Player(hlsSettings);
        hls.on(Player.Events.ERROR, (_, { fatal }) => fatal && fail('playback'));
        hls.loadSource(url);
        hls.attachMedia(video);
      },
      () => fail('playback'),
    );
    return () => {
      mounted.abort();
      hls?.destroy();
    };
  }, [url, plainUrl]);

  return <VideoSurface source={null} label={label} viewRef={view} />;
}
