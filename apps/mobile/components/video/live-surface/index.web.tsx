// Plays a live stream in a browser through hls.js, which loads only when video is first opened.
import type { VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef } from 'react';
import { VideoSurface } from '../VideoSurface';
import { hlsSettings } from './hls-settings';
import type { LiveSurfaceProps } from './props';

interface Playback {
  url: string;
  plainUrl: string;
  signal: AbortSignal;
  onFatal: () => void;
}

async function play(video: HTMLVideoElement, { url, plainUrl, signal, onFatal }: Playback) {
  const { default: Hls } = await import('hls.js/light');
  if (signal.aborted) return;
  video.autoplay = true;
  // Older iPhones have no Media Source Extensions, and play HLS by themselves.
  if (!Hls.isSupported()) return void (video.src = plainUrl);
  const hls = new Hls(hlsSettings);
  signal.addEventListener('abort', () => hls.destroy());
  hls.on(Hls.Events.ERROR, (_, { fatal }) => fatal && onFatal());
  hls.loadSource(url);
  hls.attachMedia(video);
}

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
    const onFatal = () => fail('playback');
    video.addEventListener('playing', () => tell(true), { signal });
    video.addEventListener('waiting', () => tell(false), { signal });
    video.addEventListener('error', onFatal, { signal });
    play(video, { url, plainUrl, signal, onFatal }).catch(onFatal);
    return () => mounted.abort();
  }, [url, plainUrl]);

  return <VideoSurface source={null} label={label} viewRef={view} />;
}
