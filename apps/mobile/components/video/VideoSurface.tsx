// A silent picture with no controls of its own, filling its parent. The caller drives the player.
import { useEventListener } from 'expo';
import {
  useVideoPlayer,
  VideoView,
  type VideoContentFit,
  type VideoPlayer,
  type VideoSource,
} from 'expo-video';
import { useEffect, useEffectEvent, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  /** A new source makes a new player. To keep the player, call its `replaceAsync` instead. */
  source: VideoSource;
  /** What a screen reader calls the picture; none hides it from one. */
  label?: string;
  fit?: VideoContentFit;
  /** Called once the player is mounted, so `play()` works on web too. May return a clean-up. */
  onPlayer?: (player: VideoPlayer) => void | (() => void);
  onFirstFrame?: () => void;
  onError?: (message: string) => void;
  viewRef?: Ref<VideoView>;
}

export function VideoSurface({ source, label, fit = 'contain', viewRef, ...events }: Props) {
  const player = useVideoPlayer(source, (created) => {
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
  });
  const handOver = useEffectEvent((mounted: VideoPlayer) => events.onPlayer?.(mounted));
  useEffect(() => handOver(player), [player]);
  useEventListener(player, 'statusChange', ({ error }) => {
    if (error) events.onError?.(error.message);
  });
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={styles.frame}
    >
      <VideoView
        ref={viewRef}
        player={player}
        contentFit={fit}
        nativeControls={false}
        playsInline
        // Android's default surface ignores rounded corners and whatever is laid over it.
        surfaceType="textureView"
        onFirstFrameRender={events.onFirstFrame}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
