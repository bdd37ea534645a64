// The black stage: one camera large, and the others beside or below it.
import { cameraLabels, type Camera } from '@fleet/core/devices';
import type { RoutePoint } from '@fleet/core/tracking';
import { clipStatusLabels, type LinkedClip } from '@fleet/core/video';
import { useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { ProgressBar, Text, Touchable } from '@/components/ui';
import { colors, radius, size, space } from '@/constants';
import { clipStatusLooks, replaySize } from '@/constants/clips';
import { useFormat } from '@/lib/format';
import type { Replay } from '@/lib/replay/replay';
import { useReplayValue } from '@/lib/replay/useReplay';
import { progressOf } from '../clips/clipText';
import { ClipPicture } from './ClipPicture';
import { PaneNotice } from './PaneNotice';
import { speedAt } from './speedAt';

/** Each pane's left, top, width and height in percent, and the stage's height in pictures. */
type Layout = { panes: number[][]; height: number };

const third = 100 / 3;
const alone = { panes: [[0, 0, 100, 100]], height: 1 };
// prettier-ignore
const layouts: Record<'wide' | 'narrow', Layout[]> = {
  wide: [
    alone,
    { panes: [[0, 0, 50, 100], [50, 0, 50, 100]], height: 1 / 2 },
    { panes: [[0, 0, 2 * third, 100], [2 * third, 0, third, 50], [2 * third, 50, third, 50]], height: 2 / 3 },
  ],
  narrow: [
    alone,
    { panes: [[0, 0, 100, 50], [0, 50, 100, 50]], height: 2 },
    { panes: [[0, 0, 100, 2 * third], [0, 2 * third, 50, third], [50, 2 * third, 50, third]], height: 3 / 2 },
  ],
};

const boxOf = ([left = 0, top = 0, width = 0, height = 0]: number[]): ViewStyle => ({
  left: `${left}%`,
  top: `${top}%`,
  width: `${width}%`,
  height: `${height}%`,
});

function Awaited({ clip, small }: { clip: LinkedClip; small: boolean }) {
  const { icon, color } = clipStatusLooks[clip.status];
  return (
    <PaneNotice
      {...{ icon, color, small }}
      title={clipStatusLabels[clip.status]}
      text={progressOf(clip)}
    >
      {clip.status === 'uploading' && (
        <ProgressBar fraction={clip.progress} label={`${cameraLabels[clip.camera]} upload`} />
      )}
    </PaneNotice>
  );
}

/** On a phone the speed trace is out of sight while the video is in it. */
function SpeedTag({ replay, track }: Pick<Props, 'replay' | 'track'>) {
  const format = useFormat();
  const speed = useReplayValue(replay, ({ at }) => {
    const kmh = speedAt(track, at);
    return kmh === null ? null : format.speed(kmh);
  });
  return (
    speed && (
      <Text tight aria-hidden variant="pill" style={[styles.tag, styles.speed]}>
        {speed}
      </Text>
    )
  );
}

interface Props {
  clips: readonly LinkedClip[];
  replay: Replay;
  track: readonly RoutePoint[];
  main: Camera | undefined;
  onEnlarge: (camera: Camera) => void;
}

export function Stage({ clips, replay, track, main, onEnlarge }: Props) {
  const [width, setWidth] = useState(0);
  const { panes, height } =
    layouts[width > size.dialog ? 'wide' : 'narrow'][clips.length - 1] ?? alone;
  const order = [...clips].sort((a, b) => Number(b.camera === main) - Number(a.camera === main));
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.stage, { aspectRatio: replaySize.pictureRatio / height }]}
    >
      {/* Panes move by style alone: one that changed place in the tree would reload its video. */}
      {clips.map((clip) => {
        const box = panes[order.indexOf(clip)] ?? [];
        const isLesser = (box[2] ?? 0) < (panes[0]?.[2] ?? 0);
        const small = isLesser || (width * (box[2] ?? 0)) / 100 < replaySize.smallPicture;
        const name = cameraLabels[clip.camera];
        return (
          <View key={clip.id} testID={`pane-${clip.camera}`} style={[styles.pane, boxOf(box)]}>
            {clip.status === 'ready' ? (
              <ClipPicture {...{ clip, replay, small }} label={`${name} camera`} />
            ) : (
              <Awaited {...{ clip, small }} />
            )}
            <Text tight variant="pill" style={[styles.tag, styles.name]}>
              {name}
            </Text>
            {clip === order[0] && clip.status === 'ready' && <SpeedTag {...{ replay, track }} />}
            {isLesser && (
              <Touchable
                aria-label={`Enlarge the ${name.toLowerCase()} camera`}
                pressedColor="separator"
                onPress={() => onEnlarge(clip.camera)}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { width: '100%', backgroundColor: colors.stage },
  pane: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: size.hairline,
    borderColor: colors.stage,
  },
  name: { left: space.xs },
  speed: { right: space.xs, fontVariant: ['tabular-nums'] },
  tag: {
    position: 'absolute',
    top: space.xs,
    overflow: 'hidden',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.badge,
    backgroundColor: colors.scrim,
  },
});
