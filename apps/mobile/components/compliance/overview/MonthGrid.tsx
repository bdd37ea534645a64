// A month of days, each with how much falls due on it.
import { shiftDay } from '@fleet/core/common';
import { addInterval } from '@fleet/core/compliance';
import { getCalendars } from 'expo-localization';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { colors, radius, size, space, tint } from '@/constants';
import { checkLooks, complianceSize } from '@/constants/compliance';
import { messageOf } from '@/lib/api';
import { countOf, formatDay, formatNumber } from '@/lib/format';
import { useComplianceMonth } from '@/lib/hooks/compliance';
import { useIsDesk } from '@/lib/layout';

const named = (day: string, options: Intl.DateTimeFormatOptions) =>
  new Date(day).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });

/** Whole weeks that cover the month, starting on the device's first day of the week. */
function weeksOf(month: string): string[][] {
  const first = `${month}-01`;
  const weekStart = (getCalendars()[0]?.firstWeekday ?? 2) - 1;
  const start = shiftDay(first, -((new Date(first).getUTCDay() - weekStart + 7) % 7));
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => shiftDay(start, week * 7 + day)),
  ).filter((week) => week.some((day) => day.startsWith(month)));
}

interface Props {
  day: string;
  today: string;
  onChange: (day: string) => void;
}

export function MonthGrid({ day: chosen, today, onChange }: Props) {
  const month = chosen.slice(0, 7);
  const { data, error } = useComplianceMonth(month);
  const isDesk = useIsDesk();
  const weeks = weeksOf(month);
  const turn = (count: number) => onChange(addInterval(`${month}-01`, { count, unit: 'month' }));
  const minHeight = isDesk ? complianceSize.calendarDayDesk : complianceSize.calendarDay;

  function cell(day: string) {
    if (!day.startsWith(month)) return <View key={day} style={styles.day} />;
    const load = data?.days.find((each) => each.day === day);
    const look = load && checkLooks[load.status];
    return (
      <Touchable
        key={day}
        aria-label={`${formatDay(day)}: ${countOf(load?.count ?? 0, 'item')} due`}
        aria-pressed={day === chosen}
        onPress={() => onChange(day)}
        style={[
          styles.day,
          { minHeight, backgroundColor: colors.bar },
          look && { backgroundColor: tint(look.color) },
          day === chosen && styles.chosen,
        ]}
      >
        <Text variant={day === today ? 'label' : 'row'} color={day === today ? 'accent' : 'text'}>
          {Number(day.slice(8))}
        </Text>
        {load && look && (
          <Row wrap gap="none" justify="center" style={styles.load}>
            <Icon name={look.icon} color={look.color} size={size.iconSmall} />
            <Text variant="pill" color={look.color}>
              {formatNumber(load.count)}
            </Text>
          </Row>
        )}
      </Touchable>
    );
  }

  return (
    <Card
      flush
      title={named(chosen, { month: 'long', year: 'numeric' })}
      action={
        <Row gap="none">
          {chosen !== today && (
            <Button kind="plain" label="Today" onPress={() => onChange(today)} />
          )}
          <IconButton icon="chevron-back" label="Previous month" onPress={() => turn(-1)} />
          <IconButton icon="chevron-forward" label="Next month" onPress={() => turn(1)} />
        </Row>
      }
    >
      <Column gap="xxs" style={styles.month}>
        {error && !data && <Banner tone="critical" text={messageOf(error)} />}
        <Row gap="xxs" aria-hidden>
          {weeks[0]?.map((day) => (
            <View key={day} style={styles.day}>
              <Text variant="overline" color="muted">
                {named(day, { weekday: 'short' })}
              </Text>
            </View>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} gap="xxs" align="stretch">
            {week.map(cell)}
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  month: { padding: space.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    borderWidth: size.edge,
    borderColor: colors.clear,
  },
  chosen: { borderColor: colors.accent },
  load: { columnGap: size.edge },
});
