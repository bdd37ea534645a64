// The report's period and group.
import { shiftDay } from '@fleet/core/common';
import { useState } from 'react';
import { Column, DateInput, Grid, Segmented, Select, Text } from '@/components/ui';
import { size } from '@/constants';
import { useFormat } from '@/lib/format';
import { useVehicleGroups } from '@/lib/hooks/vehicles';

export interface ReportChoice {
  from: string;
  to: string;
  group?: string;
}

export const lastDays = (days: number, today: string) => ({
  from: shiftDay(today, 1 - days),
  to: today,
});

const CUSTOM = 0;
const periods = [
  ...[7, 30, 90].map((days) => ({ value: days, label: `${days} days` })),
  { value: CUSTOM, label: 'Dates' },
];

interface Props {
  choice: ReportChoice;
  initialDays: number;
  onChange: (choice: ReportChoice) => void;
}

export function ReportFilters({ choice, initialDays, onChange }: Props) {
  const { today } = useFormat();
  const groups = useVehicleGroups().data?.items ?? [];
  const [days, setDays] = useState(initialDays);

  // Moving one end past the other takes the other along.
  const setFrom = (from: string) =>
    onChange({ ...choice, from, to: from > choice.to ? from : choice.to });
  const setTo = (to: string) =>
    onChange({ ...choice, to, from: to < choice.from ? to : choice.from });
  const end = (label: string, value: string, set: (day: string) => void) => (
    <Column gap="xxs">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <DateInput mode="day" label={label} value={value} onChange={(day) => day && set(day)} />
    </Column>
  );

  return (
    <Column>
      <Grid minWidth={size.dialog}>
        <Segmented
          label="Period"
          options={periods}
          value={days}
          onChange={(picked) => {
            setDays(picked);
            if (picked !== CUSTOM) onChange({ ...choice, ...lastDays(picked, today()) });
          }}
        />
        <Select
          label="Group"
          noneLabel="All vehicles"
          options={groups.map(({ name }) => ({ value: name, label: name }))}
          value={choice.group}
          onChange={(group) => onChange({ ...choice, group: group ?? undefined })}
        />
      </Grid>
      {days === CUSTOM && (
        <Grid minWidth={size.dialog}>
          {end('From', choice.from, setFrom)}
          {end('To', choice.to, setTo)}
        </Grid>
      )}
    </Column>
  );
}
