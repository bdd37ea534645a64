// The replay's scrubber: a chart of speed over a band of trips and stops, with a cursor to drag.
import { MINUTE } from '@fleet/core/common';
import type { Span } from '@fleet/core/fleet';
import type { SafetyEvent } from '@fleet/core/safety';
import type { DayHistory, RoutePoint } from '@fleet/core/tracking';
import { memo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import { colors, fontFamily, radius, severityLooks, size, space, typeScale } from '@/constants';
import { mapOpacity, mapSize } from '@/constants/map';
import { useFormat } from '@/lib/format';
import { useIsDesk } from '@/lib/layout';
import { routePointAt } from '../map/route';
import { entryLooks } from './entryLooks';
import { spanOf } from './replay';

interface ChartProps {
  history: DayHistory;
  events: readonly SafetyEvent[];
  span: Span;
  width: number;
  height: number;
}

const BAND = size.dot;
const COLUMN = 3;
const LEAST_TOP_KMH = 30;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  PageDown: -10,
  PageUp: 10,
};

/** The highest speed in each of `count` equal parts of the span, so that no peak is lost. */
function peakSpeeds(route: readonly RoutePoint[], { from, to }: Span, count: number) {
  const step = (to - from) / count;
  const peaks = Array.from({ length: count + 1 }, (_, column) => {
    const point = routePointAt(route, from + column * step);
    return point && !point.afterGap ? point.speedKmh : 0;
  });
  for (const { ts, speedKmh } of route) {
    const column = Math.round((ts - from) / step);
    if (column >= 0 && column <= count) peaks[column] = Math.max(peaks[column]!, speedKmh);
  }
  return peaks;
}

/** The route is thinned for the screen, and may have lost a trip's very fastest fix. */
const tripTopSpeeds = (history: DayHistory, span: Span) =>
  history.timeline
    .filter((entry) => Date.parse(entry.from) >= span.from)
    .filter((entry) => (entry.to ? Date.parse(entry.to) : spanOf(entry, history).to) <= span.to)
    .map(({ maxSpeedKmh }) => maxSpeedKmh);

const Chart = memo(function Chart({ history, events, span, width, height }: ChartProps) {
  const format = useFormat();
  const x = (ts: number) => ((ts - span.from) / (span.to - span.from)) * width;
  const floor = height - BAND - space.xxs;
  const count = Math.ceil(width / COLUMN);
  const peaks = peakSpeeds(history.route, span, count);
  const top = Math.max(LEAST_TOP_KMH, ...peaks);
  const outline = peaks
    .map(
      (kmh, column) =>
        `${(column * width) / count} ${floor - (kmh / top) * (floor - typeScale.pill.lineHeight)}`,
    )
    .join('L');
  return (
    <Svg width={width} height={height}>
      <Path
        d={`M0 ${floor}L${outline}V${floor}Z`}
        fill={colors.good}
        fillOpacity={mapOpacity.chart}
      />
      <Path d={`M${outline}`} fill="none" stroke={colors.good} strokeLinejoin="round" />
      {history.timeline.map((entry, index) => {
        const { from, to } = spanOf(entry, history);
        const fill = colors[entryLooks[entry.kind].color];
        return (
          <Rect
            key={index}
            x={x(from)}
            y={height - BAND}
            width={x(to) - x(from)}
            height={BAND}
            fill={fill}
          />
        );
      })}
      {events.map(({ id, ts, severity }) => (
        <Circle
          key={id}
          cx={x(Date.parse(ts))}
          cy={floor}
          r={space.xxs}
          stroke={colors.card}
          fill={colors[severityLooks[severity].color]}
        />
      ))}
      <SvgText
        x={width}
        y={typeScale.pill.fontSize}
        textAnchor="end"
        fill={colors.text}
        fontFamily={fontFamily}
        fontSize={typeScale.pill.fontSize}
      >
        {`Top ${format.speed(Math.max(...peaks, ...tripTopSpeeds(history, span)))}`}
      </SvgText>
    </Svg>
  );
});

interface Props extends Omit<ChartProps, 'width' | 'height'> {
  cursor: number;
  onSeek: (ts: number) => void;
}

export function SpeedScrubber({ cursor, onSeek, ...chart }: Props) {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const height = useIsDesk() ? mapSize.deskSpeedChart : mapSize.speedChart;
  const { from, to } = chart.span;
  const length = Math.max(1, to - from);
  const drag = ({ nativeEvent }: GestureResponderEvent) =>
    onSeek(from + (nativeEvent.locationX / width) * length);
  const step = (steps = 0) => onSeek(cursor + steps * Math.min(MINUTE, length / 100));
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label="Replay time, over a chart of speed"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((100 * (cursor - from)) / length)}
      aria-valuetext={format.timeWithSeconds(cursor)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        step(nativeEvent.actionName === 'increment' ? 10 : -10)
      }
      {...{ onKeyDown: ({ key }: { key: string }) => step(KEY_STEPS[key]) }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={drag}
      onResponderMove={drag}
      style={[styles.track, { height }]}
    >
      <View style={styles.drawing}>
        {width > 0 && to > from && <Chart {...chart} {...{ width, height }} />}
        <View style={[styles.cursor, { left: ((cursor - from) / length) * width - size.edge / 2 }]}>
          <View style={styles.thumb} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { cursor: 'pointer', userSelect: 'none' },
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: -space.xxs,
    width: size.edge,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.accent,
  },
  thumb: {
    width: size.iconSmall,
    height: size.iconSmall,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
