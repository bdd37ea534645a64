// One line over time, with an optional cursor that can be dragged and one marked moment.
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { LineChart as KitChart, type LineChartProps } from 'react-native-chart-kit/v2';
import { colors, fontFamily, size, space, typeScale, type ColorName } from '@/constants';

/** In rising order of `x`. A null `y` breaks the line. */
export type ChartPoint = { x: number; y: number | null };

interface Props {
  /** What a screen reader says in place of the picture. */
  label: string;
  points: readonly ChartPoint[];
  formatX: (x: number) => string;
  formatY?: (y: number) => string;
  /** From zero to the highest value unless given. */
  yRange?: [number, number];
  color?: ColorName;
  height?: number;
  cursorX?: number;
  markX?: number;
  onScrub?: (x: number) => void;
}

type Drawn = ChartPoint & { mark: number | null };

const theme = {
  background: colors.clear,
  plotBackground: colors.clear,
  grid: colors.separator,
  axis: colors.separator,
  text: colors.text,
  mutedText: colors.muted,
  typography: { fontFamily, axisLabelSize: typeScale.pill.fontSize },
};
const fromZero = { includeZero: true, nice: true };
const crosshair = { color: colors.text };

function nearestIndex(points: readonly ChartPoint[], x: number) {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(distances.reduce((a, b) => Math.min(a, b), Infinity));
}

export function LineChart(props: Props) {
  const {
    label,
    points,
    formatX,
    formatY,
    color = 'accent',
    height = size.chart,
    cursorX,
    markX,
    onScrub,
  } = props;
  const [width, setWidth] = useState(0);
  const [low, high] = props.yRange ?? [];
  // Kept apart from the cursor, so that moving it does not lay the chart out again.
  const drawing = useMemo((): Omit<LineChartProps<Drawn>, 'width' | 'height'> => {
    const marked = markX === undefined ? -1 : nearestIndex(points, markX);
    return {
      data: points.map((point, index) => ({ ...point, mark: index === marked ? point.y : null })),
      xKey: 'x',
      series: [
        {
          yKey: 'y',
          color: colors[color],
          strokeWidth: size.edge,
          area: true,
          dot: points.length === 1,
        },
        { yKey: 'mark', color: colors.critical, dot: { radius: space.xs, fill: colors.critical } },
      ],
      yDomain: low === undefined || high === undefined ? fromZero : [low, high],
      formatXLabel: (x) => formatX(Number(x)),
    };
  }, [points, markX, color, low, high, formatX]);
  return (
    <View
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && points.length > 0 && (
        <View aria-hidden style={{ position: 'absolute' }}>
          <KitChart<Drawn>
            {...drawing}
            {...{ width, height, theme, crosshair }}
            legend={false}
            showHorizontalGridLines
            labelStrategy="skip"
            labelMinGap={space.xl}
            formatYLabel={formatY}
            selectedIndex={cursorX === undefined ? undefined : nearestIndex(points, cursorX)}
            interaction={onScrub && { mode: 'scrub', onSelect: ({ x }) => onScrub(Number(x)) }}
          />
        </View>
      )}
    </View>
  );
}
