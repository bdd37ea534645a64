// A day's totals, then its trips, stops, idling, gaps and events in order.
import { MINUTE } from '@fleet/core/common';
import { eventTypeLabels, type SafetyEvent } from '@fleet/core/safety';
import type { DayHistory, TimelineEntry } from '@fleet/core/tracking';
import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner, Column, Icon, Row, Separator, Text, Touchable } from '@/components/ui';
import { colors, radius, severityLooks, size, space } from '@/constants';
import { serverNow } from '@/lib/clock';
import { formatDuration, useFormat } from '@/lib/format';
import { Figures } from '../map/PositionFacts';
import { entryLooks, entryTitle } from './entryLooks';
import { useKeptInView } from './useKeptInView';

function Marker({ entry }: { entry: TimelineEntry }) {
  const { icon, color } = entryLooks[entry.kind];
  const isStop = entry.kind === 'stop';
  return (
    <View style={styles.rail}>
      <View style={[styles.line, entry.kind === 'trip' && styles.driven]} />
      <View style={[styles.node, isStop && styles.stop]}>
        {isStop ? (
          <Text variant="pill" color="onFill">
            {entry.stopNumber}
          </Text>
        ) : (
          <Icon name={icon} color={color} size={size.iconSmall} />
        )}
      </View>
    </View>
  );
}

const isAbout = (a: string | null, b: string | null) =>
  a && b ? Math.abs(Date.parse(a) - Date.parse(b)) < MINUTE : a === b;

/** Each spell of idling that fills a stop, with that stop: the two share a row. */
function stopsByIdling(timeline: readonly TimelineEntry[]) {
  const stops = timeline.filter(({ kind }) => kind === 'stop');
  const filled = new Map<TimelineEntry, TimelineEntry>();
  for (const idling of timeline.filter(({ kind }) => kind === 'idle')) {
    const stop = stops.find(({ from, to }) => isAbout(from, idling.from) && isAbout(to, idling.to));
    if (stop) filled.set(idling, stop);
  }
  return filled;
}

interface RowProps {
  entry: TimelineEntry;
  idledThroughout: boolean;
  day: string;
  isCurrent: boolean;
  onOpen: (entry: TimelineEntry) => void;
}

const EntryRow = memo(function EntryRow(props: RowProps) {
  const { entry, idledThroughout, day, isCurrent, onOpen } = props;
  const format = useFormat();
  const { kind, from, to, distanceKm, maxSpeedKmh, idleMin, driverName } = entry;
  const moment = (at: string) => (format.dayOf(at) === day ? format.time(at) : format.dateTime(at));
  const details = {
    trip: [
      `Top ${format.speed(maxSpeedKmh)}`,
      idleMin >= 1 && `idle ${formatDuration(idleMin * MINUTE)}`,
      driverName,
    ],
    gap: [distanceKm >= 0.1 && `Next seen ${format.distance(distanceKm)} away`],
    stop: [idledThroughout && 'Idling throughout'],
    idle: [],
  }[kind].filter(Boolean);
  return (
    <Touchable
      aria-current={isCurrent}
      onPress={() => onOpen(entry)}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Marker entry={entry} />
      <Column grow gap="none" style={styles.words}>
        <Row justify="space-between" align="flex-start">
          <Text variant="strong" numberOfLines={2}>
            {entryTitle(entry)}
            {kind === 'trip' && ` · ${format.distance(distanceKm)}`}
          </Text>
          <Text variant="label" style={styles.duration}>
            {formatDuration(Math.max(0, (to ? Date.parse(to) : serverNow()) - Date.parse(from)))}
          </Text>
        </Row>
        <Text variant="row" color="muted">
          {to ? `${moment(from)} – ${moment(to)}` : `Since ${moment(from)}`}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="muted">
            {details.join(' · ')}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

function EventLine({ event }: { event: SafetyEvent }) {
  const format = useFormat();
  const { icon, color } = severityLooks[event.severity];
  return (
    <Touchable href={`/incidents/${event.id}`} style={styles.row}>
      <View style={styles.rail}>
        <View style={styles.line} />
        <View style={styles.node}>
          <Icon name={icon} color={color} size={size.iconSmall} />
        </View>
      </View>
      <Text variant="row" color={color} style={styles.event}>
        {eventTypeLabels[event.type]} · {format.time(event.ts)}
      </Text>
      <Icon name="chevron-forward" size={size.iconSmall} />
    </Touchable>
  );
}

interface Props extends Pick<RowProps, 'onOpen'> {
  history: DayHistory;
  events: readonly SafetyEvent[];
  current?: TimelineEntry;
}

export const Timeline = memo(function Timeline({ history, events, current, onOpen }: Props) {
  const format = useFormat();
  const { totals, day } = history;
  const filled = useMemo(() => stopsByIdling(history.timeline), [history.timeline]);
  const idledStops = new Set(filled.values());
  const marked = current && (filled.get(current) ?? current);
  const entries = history.timeline.filter((entry) => !filled.has(entry));
  const { scroller, track, place } = useKeptInView(marked && marked.kind + marked.from);
  const rows = [
    ...entries.map((entry) => ({
      at: entry.from,
      row: (
        <EntryRow
          key={entry.kind + entry.from}
          {...{ entry, day, onOpen }}
          idledThroughout={idledStops.has(entry)}
          isCurrent={entry === marked}
        />
      ),
    })),
    ...events.map((event) => ({ at: event.ts, row: <EventLine key={event.id} event={event} /> })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return (
    <ScrollView ref={scroller} {...track}>
      <Column role="region" aria-label="Day totals" style={styles.totals}>
        <Figures
          figures={{
            Distance: format.distance(totals.distanceKm),
            Driving: formatDuration(totals.drivingMin * MINUTE),
            Idling: formatDuration(totals.idleMin * MINUTE),
            Trips: String(totals.trips),
          }}
        />
        {history.purged && (
          <Banner text="This day's positions have been deleted under the retention period." />
        )}
      </Column>
      <Separator />
      {rows.map(({ row }) => (
        <View key={row.key} onLayout={place(row.key)}>
          {row}
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  totals: { paddingHorizontal: space.lg, paddingVertical: space.gap },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
  },
  current: { backgroundColor: colors.raised },
  rail: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: size.edge,
    backgroundColor: colors.pressed,
  },
  driven: { backgroundColor: colors.good },
  node: {
    width: size.marker,
    height: size.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.pressed,
  },
  stop: { backgroundColor: colors.text },
  words: { paddingVertical: space.sm },
  duration: { flexShrink: 0 },
  event: { flex: 1 },
});
