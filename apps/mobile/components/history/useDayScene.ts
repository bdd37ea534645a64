// What route history draws: the route by speed, numbered stops and events.
import type { Span } from '@fleet/core/fleet';
import { eventTypeLabels, type SafetyEvent } from '@fleet/core/safety';
import { type DayHistory, metersBetween, type TimelineEntry } from '@fleet/core/tracking';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { colors } from '@/constants';
import { useFormat } from '@/lib/format';
import { routeLines, speedColor } from '../map/route';
import type { MapLine, MapPin } from '../map/surface/scene';

/** Stops nearer than this share a pin, which would otherwise hide the earlier ones. */
const SAME_STOP_M = 60;

export const routeWithin = ({ route }: DayHistory, { from, to }: Span) =>
  route.filter(({ ts }) => ts >= from && ts <= to);

export function useDayScene(
  history: DayHistory,
  events: readonly SafetyEvent[],
  /** The trip that stands out, while the rest of the day fades. */
  tripSpan: Span | undefined,
  onOpen: (entry: TimelineEntry) => void,
) {
  const format = useFormat();
  const lines = useMemo((): MapLine[] => {
    const shown = tripSpan ? routeWithin(history, tripSpan) : history.route;
    const faded = routeLines(tripSpan ? history.route : [], () => colors.outline);
    return [
      ...faded.map((line): MapLine => ({ style: 'thin', ...line })),
      ...routeLines(shown, ({ speedKmh }) => speedColor(speedKmh, format.unit)),
    ];
  }, [history, tripSpan, format]);

  const pins = useMemo(() => {
    const spots: TimelineEntry[][] = [];
    for (const stop of history.timeline.filter(({ kind }) => kind === 'stop')) {
      const spot = spots.find(([first]) => metersBetween(first!, stop) < SAME_STOP_M);
      if (spot) spot.push(stop);
      else spots.push([stop]);
    }
    const stopPins = spots.map((stops): MapPin => {
      const first = stops[0]!;
      const numbers = stops.map((stop) => stop.stopNumber).join(', ');
      // The numbers come first, since a long caption is cut at its end.
      const caption = [stops.length > 1 && numbers, first.placeName].filter(Boolean).join(' · ');
      return {
        id: `stop ${first.from}`,
        lat: first.lat,
        lon: first.lon,
        look: { kind: 'stop', number: first.stopNumber ?? 0 },
        label: [`Stop ${numbers}`, first.placeName].filter(Boolean).join(', '),
        caption: caption || undefined,
        onPress: () => onOpen(first),
      };
    });
    const eventPins = events.flatMap(({ id, lat, lon, severity, type, ts }): MapPin[] => {
      if (lat === null || lon === null) return [];
      const label = `${eventTypeLabels[type]} at ${format.time(ts)}`;
      const onPress = () => router.push(`/incidents/${id}`);
      return [{ id, lat, lon, look: { kind: 'event', severity }, label, onPress }];
    });
    return [...stopPins, ...eventPins];
  }, [history, events, format, onOpen]);

  return { lines, pins };
}
