// Nearby days as chips, marked where the vehicle drove, and a calendar for the rest.
import { shiftDay } from '@fleet/core/common';
import { useState } from 'react';
import { Chip, ChipRow, Column, IconButton, Row } from '@/components/ui';
import { space } from '@/constants';
import { formatShortDay, useFormat } from '@/lib/format';
import { useDrivingDays } from '@/lib/hooks/history';
import { MonthSheet, weekdayName } from './MonthSheet';

const DAYS = 14;

interface Props {
  vehicleId: string;
  day: string;
  onChange: (day: string) => void;
}

export function DayChips(props: Props) {
  const { vehicleId, day, onChange } = props;
  const today = useFormat().today();
  const [isChoosing, setChoosing] = useState(false);
  // The chosen day stands second, in view and with a step to either side.
  const newest = day < today ? shiftDay(day, 1) : day;
  const days = Array.from({ length: DAYS }, (_, back) => shiftDay(newest, -back));
  const driven = useDrivingDays(vehicleId, days.at(-1)!, newest).data?.items;
  const names = { [today]: 'Today', [shiftDay(today, -1)]: 'Yesterday' };
  return (
    <Row gap="xxs" style={{ paddingVertical: space.sm, paddingLeft: space.sm }}>
      <IconButton icon="calendar-outline" label="Choose a day" onPress={() => setChoosing(true)} />
      <Column grow>
        <ChipRow key={newest} style={{ paddingRight: space.lg }}>
          {days.map((each) => (
            <Chip
              key={each}
              label={names[each] ?? `${weekdayName(each)}, ${formatShortDay(each)}`}
              {...(driven?.some((item) => item.day === each) && {
                icon: 'navigate',
                color: 'good',
              })}
              selected={each === day}
              onPress={() => onChange(each)}
            />
          ))}
        </ChipRow>
      </Column>
      {isChoosing && <MonthSheet {...props} onClose={() => setChoosing(false)} />}
    </Row>
  );
}
