// A driver's figures, score history and events by type.
import { DAY } from '@fleet/core/common';
import { eventTypeLabels, SCORE_DAYS, type Scorecard } from '@fleet/core/safety';
import { useMemo } from 'react';
import { Card, ListRow, Row, Rows, StatStrip, Text } from '@/components/ui';
import { LineChart } from '@/components/ui/LineChart';
import { eventTypeIcons } from '@/constants/events';
import { formatNumber, formatShortDay, useFormat } from '@/lib/format';
import { Trend } from './Trend';
import { formatRate } from './wording';

interface Props {
  card: Scorecard;
}

export function ScoreFigures({ card }: Props) {
  const format = useFormat();
  const rate = card.eventsPer100Km;
  return (
    <StatStrip
      stats={[
        { label: 'Safety score', value: formatNumber(card.score30d, 1), icon: 'ribbon-outline' },
        {
          label: `In ${SCORE_DAYS} days`,
          value: format.distance(card.km),
          icon: 'navigate-outline',
        },
        {
          label: `Events / 100 ${format.unit}`,
          value: rate === null ? '–' : formatRate(rate, format),
          icon: 'pulse-outline',
        },
      ]}
    />
  );
}

const dayLabel = (day: number) => formatShortDay(day * DAY);

export function ScoreHistory({ card: { history, trend } }: Props) {
  const points = useMemo(
    () => history.map(({ day, score }) => ({ x: Date.parse(day) / DAY, y: score })),
    [history],
  );
  const lowest = Math.min(...points.map(({ y }) => y));
  // In steps of 20, so that the grid lines fall on whole scores.
  const floor = Math.min(80, 20 * Math.floor(lowest / 20));
  return (
    <Card title="Score history" icon="trending-up-outline">
      <LineChart
        label={`The score over ${points.length} days; the lowest was ${lowest}`}
        points={points}
        formatX={dayLabel}
        yRange={[floor, 100]}
      />
      <Row gap="xs">
        <Trend points={trend} />
        <Text variant="caption" color="muted">
          {trend === null
            ? `A trend shows once there is driving in two ${SCORE_DAYS}-day periods.`
            : `compared with ${SCORE_DAYS} days ago`}
        </Text>
      </Row>
    </Card>
  );
}

export function EventCounts({ card: { counts, driverId } }: Props) {
  return (
    <Card title={`Events in ${SCORE_DAYS} days`} icon="notifications-outline" flush>
      <Rows>
        {counts.length === 0 && <ListRow icon="checkmark-done" color="good" title="No events" />}
        {counts.map(({ type, events }) => (
          <ListRow
            key={type}
            icon={eventTypeIcons[type]}
            title={eventTypeLabels[type]}
            trailing={<Text variant="cardTitle">{formatNumber(events)}</Text>}
            href={`/alerts?show=all&driverId=${driverId}&type=${type}`}
          />
        ))}
      </Rows>
    </Card>
  );
}
