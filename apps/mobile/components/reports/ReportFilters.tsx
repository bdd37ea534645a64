// The report's period and group.
import { shiftDay } from '@fleet/core/common';
import { periodErrors } from '@fleet/core/reports';
import { useState } from 'react';
import { Column, DateInput, FieldFrame, Grid, Segmented, Select } from '@/components/ui';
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

  // A date passes through others while it is typed, so one end must never move the other.
  const errors = periodErrors(choice.from, choice.to);
  const end = (label: string, name: 'from' | 'to') => (
    <FieldFrame label={label} error={errors?.[name]}>
      <DateInput
        label={label}
        value={choice[name]}
        invalid={Boolean(errors?.[name])}
        onChange={(day) => day && onChange({ ...choice, [name]: day })}
      />
    </FieldFrame>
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
          {end('From', 'from')}
          {end('To', 'to')}
        </Grid>
      )}
    </Column>
  );
}
