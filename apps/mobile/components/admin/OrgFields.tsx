// An organization's name, time zone and unit.
import type { orgForm } from '@fleet/core/accounts';
import zoneNames from '@vvo/tzdb/time-zones-names.json';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { SegmentedField, SelectField, TextField } from '@/components/ui';

const units = [
  { value: 'km', label: 'Kilometers' },
  { value: 'mi', label: 'Miles' },
];

export function OrgFields({ form }: { form: UseFormReturn<z.infer<typeof orgForm>> }) {
  // A device may know its zone by an older name than the list does.
  const zones = [
    ...new Set([form.formState.defaultValues?.timeZone ?? 'UTC', 'UTC', ...zoneNames]),
  ];
  return (
    <>
      <TextField form={form} name="name" label="Organization name" autoComplete="organization" />
      <SelectField
        form={form}
        name="timeZone"
        label="Time zone"
        hint="Days, due dates and reports follow it."
        options={zones.map((value) => ({ value, label: value.replaceAll('_', ' ') }))}
      />
      <SegmentedField form={form} name="unit" label="Distance unit" options={units} />
    </>
  );
}
