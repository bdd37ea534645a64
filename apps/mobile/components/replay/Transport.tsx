// Play and pause, frame step, slow motion, and the moment shown.
import { SECOND } from '@fleet/core/common';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { radius, size, space } from '@/constants';
import { useFormat } from '@/lib/format';
import type { Replay } from '@/lib/replay/replay';
import { useReplayTime, useReplayValue } from '@/lib/replay/useReplay';

const speeds = [1, 0.5, 0.25, 2];
const CLOCK_STEP_MS = 100;

function Clock({ replay, markAt }: Props) {
  const format = useFormat();
  const at = useReplayTime(replay, CLOCK_STEP_MS, markAt);
  const offsetS = markAt === undefined ? undefined : (at - markAt) / SECOND;
  return (
    <Column grow gap="none" align="flex-end">
      <Text tight variant="label" numberOfLines={1} style={styles.digits}>
        {format.timeWithSeconds(at)}
      </Text>
      {offsetS !== undefined && (
        <Text tight variant="caption" color="muted" numberOfLines={1} style={styles.digits}>
          {offsetS
            ? `${Math.abs(offsetS).toFixed(1)} s ${offsetS < 0 ? 'before' : 'after'}`
            : 'The event'}
        </Text>
      )}
    </Column>
  );
}

interface Props {
  replay: Replay;
  markAt?: number;
}

export function Transport({ replay, markAt }: Props) {
  const playing = useReplayValue(replay, (state) => state.playing);
  const speed = useReplayValue(replay, (state) => state.speed);
  const nextSpeed = speeds[(speeds.indexOf(speed) + 1) % speeds.length] ?? 1;
  return (
    <Row gap="none" wrap>
      <IconButton
        active
        icon={playing ? 'pause' : 'play'}
        label={playing ? 'Pause' : 'Play'}
        onPress={() => replay.toggle()}
      />
      <IconButton
        icon="play-skip-back-outline"
        label="Previous frame"
        onPress={() => replay.stepFrame(-1)}
      />
      <IconButton
        icon="play-skip-forward-outline"
        label="Next frame"
        onPress={() => replay.stepFrame(1)}
      />
      <Touchable
        aria-label={`Playback speed ${speed}×. Change to ${nextSpeed}×`}
        onPress={() => replay.setSpeed(nextSpeed)}
        style={styles.speed}
      >
        <Text tight variant="strong" color="accent">
          {speed}×
        </Text>
      </Touchable>
      {markAt !== undefined && (
        <IconButton
          icon="flag-outline"
          label="Go to the event"
          onPress={() => replay.pauseAt(markAt)}
        />
      )}
      <Row grow style={styles.clock}>
        <Clock {...{ replay, markAt }} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  clock: { minWidth: size.textArea },
  speed: {
    minWidth: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.round,
  },
});
