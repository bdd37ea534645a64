// Adding an item: a due date for one of the subject's gaps, or a one-off.
import { checkLink, complianceRoutes, itemForm, itemKindSchema } from '@fleet/core/compliance';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { Field, FormScreen, SelectField } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useSubjectFile } from '@/lib/hooks/compliance';
import { SubjectPicker } from '../SubjectPicker';
import { ItemFields, useHasLimits } from './ItemFields';

const newItemForm = itemForm.omit({ subject: true });

export function NewItemScreen() {
  const params = useLocalSearchParams<{ subjectId?: string; kind?: string }>();
  const format = useFormat();
  const create = useApiMutation(complianceRoutes.create);
  const form = useZodForm(newItemForm, {
    subjectId: params.subjectId ?? '',
    kind: itemKindSchema.safeParse(params.kind).data ?? 'inspection',
    title: '',
  });
  const [subjectId, chosen, kind] = useWatch({
    control: form.control,
    name: ['subjectId', 'requirementId', 'kind'],
  });
  const isInspection = kind === 'inspection';
  useEffect(() => {
    // Until the user decides, the switch shows the server's default for the kind.
    if (!form.getFieldState('blocksDriving').isDirty) {
      form.resetField('blocksDriving', { defaultValue: isInspection });
    }
  }, [form, isInspection]);
  const file = useSubjectFile(subjectId).data;
  const subject = file?.subject ?? 'vehicle';
  const gaps = (file?.checks ?? []).flatMap(({ status, requirementId, title }) =>
    status === 'missing' && requirementId ? [{ value: requirementId, label: title }] : [],
  );
  const requirementId = gaps.find(({ value }) => value === chosen)?.value;
  const hasLimits = useHasLimits({ subject, requirementId }, kind);

  async function save({ dueKm, dueHours, ...values }: z.output<typeof newItemForm>) {
    const limits = { dueKm: dueKm && format.toKm(dueKm), dueHours };
    const body = { ...values, ...(hasLimits && limits), subject, requirementId };
    router.replace(checkLink(await create.mutateAsync({ body })));
  }

  return (
    <FormScreen title="Add item" backTo="/compliance" form={form} onSubmit={save}>
      <Field form={form} name="subjectId" label="Vehicle or driver">
        {({ ref, ...field }) => <SubjectPicker {...field} />}
      </Field>
      {gaps.length > 0 && (
        <SelectField
          form={form}
          name="requirementId"
          label="Requirement"
          options={gaps}
          noneLabel="None: a one-off item"
        />
      )}
      <FormProvider {...form}>
        <ItemFields {...{ subject, requirementId }} />
      </FormProvider>
    </FormScreen>
  );
}
