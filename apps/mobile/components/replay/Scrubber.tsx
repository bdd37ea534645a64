// The replay's timeline: drag it, or use the arrow keys. It marks the footage and the event.
import { SECOND } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { colors, radius, size } from '@/constants';
import { replaySize } from '@/constants/clips';
import { useFormat } from '@/lib/format';
import type { Replay } from '@/lib/replay/replay';
import { useReplayValue } from '@/lib/replay/useReplay';

const jumps: Record<string, number> = {
  ArrowLeft: -SECOND,
  ArrowRight: SECOND,
  Home: -Infinity,
  End: Infinity,
  decrement: -SECOND,
  increment: SECOND,
};
const adjustments = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  replay: Replay;
  bounds: Span;
  footage: Span | null;
  markAt?: number;
}

export function Scrubber({ replay, bounds, footage, markAt }: Props) {
  const format = useFormat();
  const at = useReplayValue(replay, (state) => state.at);
  const [width, setWidth] = useState(1);
  const pageLeft = useRef(0);
  const length = bounds.to - bounds.from;
  const percent = (ms: number) => `${(100 * ms) / length}%` as const;
  const leftOf = (moment: number) => ({ left: percent(moment - bounds.from) });

  const drag = ({ nativeEvent }: GestureResponderEvent) =>
    replay.seek(bounds.from + ((nativeEvent.pageX - pageLeft.current) / width) * length);
  const jump = (name: string) => name in jumps && replay.seek(at + (jumps[name] ?? 0));
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key in jumps || event.key === ' ') event.preventDefault();
    if (event.key === ' ') replay.toggle();
    jump(event.key);
  };

  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label="Timeline"
      aria-valuemin={0}
      aria-valuemax={Math.round(length)}
      aria-valuenow={Math.round(at - bounds.from)}
      aria-valuetext={format.timeWithSeconds(at)}
      accessibilityActions={adjustments}
      onAccessibilityAction={({ nativeEvent }) => jump(nativeEvent.actionName)}
      {...{ onKeyDown }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        pageLeft.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
        drag(event);
      }}
      onResponderMove={drag}
      style={styles.target}
    >
      <View style={styles.rail}>
        {footage && (
          <View
            style={[
              styles.footage,
              leftOf(footage.from),
              { width: percent(footage.to - footage.from) },
            ]}
          />
        )}
        {markAt !== undefined && <View style={[styles.mark, leftOf(markAt)]} />}
        <View style={[styles.thumb, leftOf(at)]} />
      </View>
    </View>
  );
}

const { rail, thumb, mark } = replaySize;
const onRail = { position: 'absolute', borderRadius: radius.round } as const;

const styles = StyleSheet.create({
  target: { height: size.touch, justifyContent: 'center', cursor: 'pointer', userSelect: 'none' },
  rail: {
    height: rail,
    justifyContent: 'center',
    pointerEvents: 'none',
    borderRadius: radius.round,
    backgroundColor: colors.pressed,
  },
  footage: { ...onRail, height: rail, backgroundColor: colors.muted },
  mark: {
    ...onRail,
    width: rail,
    height: mark,
    marginLeft: -rail / 2,
    backgroundColor: colors.critical,
  },
  thumb: {
    ...onRail,
    width: thumb,
    height: thumb,
    marginLeft: -thumb / 2,
    backgroundColor: colors.accent,
  },
});
