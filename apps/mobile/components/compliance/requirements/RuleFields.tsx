// The fields of a requirement: whom it applies to, and how it recurs.
import { vehicleTypes } from '@fleet/core/fleet';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { DriverPicker } from '@/components/fleet/Pickers';
import {
  Chip,
  ChipsField,
  Column,
  Field,
  NumberField,
  Row,
  SegmentedField,
  SelectField,
} from '@/components/ui';
import { vehicleTypeLooks } from '@/constants';
import { useDriver } from '@/lib/hooks/drivers';
import { useOrg } from '@/lib/session';
import { useGroupOptions } from '../overview/Filters';
import { optionsOf } from '../wording';
import type { RuleDraft, RuleEntries } from './draft';

type Props = { form: UseFormReturn<RuleEntries, unknown, RuleDraft> };

const typeOptions = vehicleTypes.map((value) => ({ value, ...vehicleTypeLooks[value] }));
const unitOptions = optionsOf({ day: 'Days', week: 'Weeks', month: 'Months', year: 'Years' });
const renewalOptions = optionsOf({
  completion: 'From the day it was done',
  due_date: 'From the previous due date',
  printed: 'On the expiry printed on the document',
  once: 'Never: it is needed once',
});

function DriverChip({ id, onRemove }: { id: string; onRemove: () => void }) {
  return (
    <Chip selected icon="close" label={useDriver(id).data?.name ?? 'Driver'} onPress={onRemove} />
  );
}

export function ScopeFields({ form }: Props) {
  const known = useGroupOptions().map(({ value }) => value);
  const subject = useWatch({ control: form.control, name: 'subject' });
  // A group stays on offer after its last vehicle has left it.
  const groups = [...new Set([...known, ...(form.formState.defaultValues?.groups ?? [])])].flatMap(
    (value) => (value ? [{ value, label: value }] : []),
  );
  if (subject === 'driver') {
    return (
      <Field
        form={form}
        name="driverIds"
        label="Drivers"
        hint="Choose none for all drivers, present and future"
      >
        {({ value, onChange }) => {
          const ids: string[] = value;
          const without = (id: string) => ids.filter((other) => other !== id);
          return (
            <Row wrap>
              {ids.map((id) => (
                <DriverChip key={id} id={id} onRemove={() => onChange(without(id))} />
              ))}
              <DriverPicker
                chip
                label={ids.length > 0 ? 'Add driver' : 'All drivers'}
                value={null}
                onChange={(id) => id && onChange([...without(id), id])}
              />
            </Row>
          );
        }}
      </Field>
    );
  }
  return (
    <>
      <ChipsField
        form={form}
        name="vehicleTypes"
        label="Vehicle types"
        hint="Choose none for all types"
        options={typeOptions}
      />
      {groups.length > 0 && (
        <ChipsField
          form={form}
          name="groups"
          label="Groups"
          hint="Choose none for all groups"
          options={groups}
        />
      )}
    </>
  );
}

export function RecurrenceFields({ form }: Props) {
  const { unit } = useOrg();
  const [subject, renewal] = useWatch({ control: form.control, name: ['subject', 'renewal'] });
  const isPrinted = renewal === 'printed';
  return (
    <>
      <SelectField form={form} name="renewal" label="Falls due again" options={renewalOptions} />
      {renewal !== 'once' && (
        <Column gap="sm">
          <NumberField
            form={form}
            name="every.count"
            label={isPrinted ? 'Valid for at most' : 'Every'}
            placeholder={isPrinted ? 'No limit' : undefined}
            empty={null}
          />
          <SegmentedField form={form} name="every.unit" label="Unit" options={unitOptions} />
        </Column>
      )}
      {subject === 'vehicle' && renewal !== 'once' && !isPrinted && (
        <>
          <NumberField
            form={form}
            name="everyKm"
            label="Or after driving"
            unit={unit}
            empty={null}
          />
          <NumberField
            form={form}
            name="everyHours"
            label="Or after engine hours"
            unit="h"
            empty={null}
            hint="Whichever comes first"
          />
        </>
      )}
    </>
  );
}
