// The fields of an item, for adding one and for editing one.
import { roundTo } from '@fleet/core/common';
import {
  complianceRoutes,
  itemChanges,
  itemKindLabels,
  type ComplianceItem,
  type ItemChanges,
  type SubjectType,
} from '@fleet/core/compliance';
import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import { PickerField } from '@/components/fleet/Pickers';
import {
  DateField,
  FormSheet,
  NumberField,
  SegmentedField,
  SwitchField,
  TextField,
} from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { optionsOf } from '../wording';

export const kindOptions = optionsOf(itemKindLabels);

interface Props {
  subject: SubjectType;
  /** A requirement sets the title, the kind and whether a lapse grounds the subject. */
  ruled: boolean;
}

export function ItemFields({ subject, ruled }: Props) {
  const form = useFormContext<ItemChanges>();
  const { unit } = useFormat();
  const kind = useWatch({ control: form.control, name: 'kind' });
  return (
    <>
      {!ruled && <TextField form={form} name="title" label="Title" />}
      {!ruled && <SegmentedField form={form} name="kind" label="Kind" options={kindOptions} />}
      <DateField form={form} name="dueDate" label="Due date" />
      {subject === 'vehicle' && kind === 'service' && (
        <>
          <NumberField form={form} name="dueKm" label="Or at odometer" unit={unit} empty={null} />
          <NumberField
            form={form}
            name="dueHours"
            label="Or at engine hours"
            unit="h"
            empty={null}
            hint="Whichever comes first"
          />
        </>
      )}
      <PickerField of="user" form={form} name="ownerId" label="Owner" noneLabel="No owner" />
      {!ruled && (
        <SwitchField form={form} name="blocksDriving" label="Unfit to drive if overdue or failed" />
      )}
    </>
  );
}

export function EditItemSheet({ item, onClose }: { item: ComplianceItem; onClose: () => void }) {
  const format = useFormat();
  const update = useApiMutation(complianceRoutes.update);
  const { title, kind, dueDate, dueHours, ownerId, blocksDriving } = item;
  const shownKm = item.dueKm && roundTo(format.fromKm(item.dueKm), 0);
  const form = useZodForm(itemChanges, {
    ...{ title, kind, dueDate, dueHours, ownerId, blocksDriving },
    dueKm: shownKm,
  });
  // An untouched limit keeps its exact value through a trip into miles and back.
  const save = ({ dueKm, ...changes }: ItemChanges) =>
    update.mutateAsync({
      params: { id: item.id },
      body: { ...changes, dueKm: dueKm === shownKm ? undefined : dueKm && format.toKm(dueKm) },
    });
  return (
    <FormSheet {...{ form, onClose }} title="Edit item" onSubmit={save}>
      <FormProvider {...form}>
        <ItemFields subject={item.subject} ruled={item.requirementId !== null} />
      </FormProvider>
    </FormSheet>
  );
}
