// A month's calendar that shows how far the vehicle drove on each day.
import { daysBetween, shiftDay } from '@fleet/core/common';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Row, Sheet, Text, Touchable } from '@/components/ui';
import { colors, radius, size, space } from '@/constants';
import { formatDay, formatNumber, useFormat } from '@/lib/format';
import { useDrivingDays } from '@/lib/hooks/history';

const named = (options: Intl.DateTimeFormatOptions) => (day: string) =>
  new Date(day).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
const monthName = named({ month: 'long', year: 'numeric' });
export const weekdayName = named({ weekday: 'short' });

const firstOfMonth = (day: string) => `${day.slice(0, 7)}-01`;

interface Props {
  vehicleId: string;
  day: string;
  onChange: (day: string) => void;
  onClose: () => void;
}

export function MonthSheet({ vehicleId, day, onChange, onClose }: Props) {
  const format = useFormat();
  const [first, setFirst] = useState(firstOfMonth(day));
  const next = firstOfMonth(shiftDay(first, 31));
  const driven = useDrivingDays(vehicleId, first, shiftDay(next, -1)).data?.items;
  const weekStart = (getCalendars()[0]?.firstWeekday ?? 2) - 1;
  const blanks = (new Date(first).getUTCDay() - weekStart + 7) % 7;
  const cells = Array.from({ length: blanks + daysBetween(first, next) }, (_, cell) =>
    shiftDay(first, cell - blanks),
  );

  function dayCell(cell: string) {
    if (cell < first) return <View key={cell} style={styles.cell} />;
    const km = driven?.find((item) => item.day === cell)?.distanceKm;
    const isChosen = cell === day;
    return (
      <Touchable
        key={cell}
        aria-label={`${formatDay(cell)}, ${km ? format.distance(km) : 'no driving'}`}
        disabled={cell > format.today()}
        pressedColor={isChosen ? 'accentPressed' : 'pressed'}
        style={[styles.cell, styles.day, isChosen && styles.chosen]}
        onPress={() => {
          onClose();
          onChange(cell);
        }}
      >
        <Text variant={km ? 'strong' : 'body'} color={isChosen ? 'onFill' : km ? 'text' : 'muted'}>
          {Number(cell.slice(8))}
        </Text>
        <Text variant="pill" color={isChosen ? 'onFill' : 'good'}>
          {km ? formatNumber(Math.ceil(format.fromKm(km))) : ' '}
        </Text>
      </Touchable>
    );
  }

  return (
    <Sheet title="Choose a day" onClose={onClose}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setFirst(firstOfMonth(shiftDay(first, -1)))}
        />
        <Text variant="header">{monthName(first)}</Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={next > format.today()}
          onPress={() => setFirst(next)}
        />
      </Row>
      <Row wrap gap="none" style={styles.grid}>
        {cells.slice(0, 7).map((cell) => (
          <Text key={`name ${cell}`} variant="overline" color="muted" center style={styles.cell}>
            {weekdayName(cell)}
          </Text>
        ))}
        {cells.map(dayCell)}
      </Row>
      <Text variant="caption" color="muted" center>
        Days with driving show the distance in {format.unit}.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.xxs, marginHorizontal: -space.md },
  cell: { width: '14.28%' },
  day: {
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  chosen: { backgroundColor: colors.accent },
});
