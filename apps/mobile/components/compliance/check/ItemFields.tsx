// The fields of an item, for adding one and for editing one.
import { roundTo } from '@fleet/core/common';
import {
  complianceRoutes,
  itemChanges,
  itemKindLabels,
  recursByUse,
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
import { editedOf, useZodForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useRequirements } from '@/lib/hooks/compliance';
import { optionsOf } from '../wording';

export const kindOptions = optionsOf(itemKindLabels);

interface Props {
  subject: SubjectType;
  /** A requirement sets the title, the kind and whether a lapse grounds the subject. */
  requirementId?: string | null;
}

/** A service can fall due by use, and so can any kind whose requirement says so. */
export function useHasLimits({ subject, requirementId }: Props, kind: ItemChanges['kind']) {
  const rule = useRequirements().data?.items.find(({ id }) => id === requirementId);
  return (
    subject === 'vehicle' && ((rule?.kind ?? kind) === 'service' || (!!rule && recursByUse(rule)))
  );
}

export function ItemFields({ subject, requirementId }: Props) {
  const form = useFormContext<ItemChanges>();
  const { unit } = useFormat();
  const kind = useWatch({ control: form.control, name: 'kind' });
  const ruled = Boolean(requirementId);
  const hasLimits = useHasLimits({ subject, requirementId }, kind);
  return (
    <>
      {!ruled && <TextField form={form} name="title" label="Title" />}
      {!ruled && <SegmentedField form={form} name="kind" label="Kind" options={kindOptions} />}
      <DateField form={form} name="dueDate" label="Due date" />
      {hasLimits && (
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
  const { title, kind, dueDate, ownerId, blocksDriving } = item;
  const form = useZodForm(itemChanges, {
    ...{ title, kind, dueDate, ownerId, blocksDriving },
    dueKm: item.dueKm && roundTo(format.fromKm(item.dueKm), 0),
    dueHours: item.dueHours && roundTo(item.dueHours, 0),
  });
  function save(values: ItemChanges) {
    const { dueKm, ...changes } = editedOf(form, values);
    const body = { ...changes, dueKm: dueKm && format.toKm(dueKm) };
    return update.mutateAsync({ params: { id: item.id }, body });
  }
  return (
    <FormSheet {...{ form, onClose }} title="Edit item" onSubmit={save}>
      <FormProvider {...form}>
        <ItemFields subject={item.subject} requirementId={item.requirementId} />
      </FormProvider>
    </FormSheet>
  );
}
