// The speed trace, with a cursor that follows the replay and can lead it.
import { SECOND } from '@fleet/core/common';
import type { RoutePoint } from '@fleet/core/tracking';
import type { Span } from '@fleet/core/fleet';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text } from '@/components/ui';
import { LineChart } from '@/components/ui/LineChart';
import { space } from '@/constants';
import { formatNumber, useFormat } from '@/lib/format';
import type { Replay } from '@/lib/replay/replay';
import { useReplayTime } from '@/lib/replay/useReplay';
import { speedAt } from './speedAt';

const MAX_POINTS = 300;
const FINEST_STEP_MS = 200;

interface Props {
  replay: Replay;
  track: readonly RoutePoint[];
  bounds: Span;
  markAt?: number;
}

export function SpeedCard({ replay, track, bounds: { from, to }, markAt }: Props) {
  const format = useFormat();
  const origin = markAt ?? from;
  const stepMs = Math.ceil((to - from) / MAX_POINTS / FINEST_STEP_MS) * FINEST_STEP_MS;
  const at = useReplayTime(replay, stepMs, origin);
  const points = useMemo(() => {
    const first = Math.ceil((from - origin) / stepMs);
    return Array.from({ length: Math.floor((to - origin) / stepMs) - first + 1 }, (_, index) => {
      const x = origin + (first + index) * stepMs;
      const kmh = speedAt(track, x);
      return { x, y: kmh === null ? null : format.fromKm(kmh) };
    });
  }, [track, from, to, origin, stepMs, format]);
  const formatX = useCallback(
    (x: number) => {
      if (markAt === undefined) return format.timeWithSeconds(x);
      const seconds = Math.round((x - markAt) / SECOND);
      return `${seconds < 0 ? '−' : seconds > 0 ? '+' : ''}${Math.abs(seconds)} s`;
    },
    [markAt, format],
  );

  const speeds = points.flatMap((point) => point.y ?? []);
  const range = [Math.min(...speeds), Math.max(...speeds)].map((speed) => formatNumber(speed));
  const kmh = speedAt(track, at);
  const figure = kmh !== null && (
    <Text variant="figure" testID="replay-speed" style={styles.figure}>
      {format.speed(kmh)}
    </Text>
  );
  return (
    <Card title="Speed" icon="speedometer-outline" action={figure}>
      {speeds.length > 1 ? (
        <LineChart
          label={`Speed trace, between ${range.join(' and ')} ${format.speedUnit}`}
          {...{ points, formatX }}
          formatY={formatNumber}
          cursorX={at}
          markX={markAt}
          onScrub={(x) => replay.seek(x)}
        />
      ) : (
        <Text color="muted">Too few positions were reported to draw a trace.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { paddingRight: space.sm } });
