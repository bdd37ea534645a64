// Recording that a check was passed or failed, with its evidence.
import {
  completionForm,
  complianceRoutes,
  describeInterval,
  describeRecurrence,
  type CheckLine,
  type Completion,
  type Requirement,
} from '@fleet/core/compliance';
import { useWatch } from 'react-hook-form';
import {
  Banner,
  DateField,
  FormSheet,
  NumberField,
  SegmentedField,
  Text,
  TextField,
} from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useFormat, type Formats } from '@/lib/format';
import { useRequirements } from '@/lib/hooks/compliance';
import { toast } from '@/lib/toast';
import { DocumentsField, useUploads } from './Documents';

export type Completable = Pick<
  CheckLine,
  'subject' | 'subjectId' | 'subjectLabel' | 'requirementId' | 'itemId' | 'title' | 'kind'
>;

const results = [
  { value: true, label: 'Passed', icon: 'checkmark' },
  { value: false, label: 'Failed', icon: 'close' },
] as const;

function nextDateField(rule: Requirement | undefined, { unit }: Formats) {
  if (rule?.renewal === 'printed') {
    const longest = rule.every ? `, at most ${describeInterval(rule.every)} ahead` : '';
    return { label: 'New expiry date', hint: `As printed on the document${longest}` };
  }
  const hint = rule
    ? `Leave empty to follow the rule: ${describeRecurrence(rule, unit).toLowerCase()}`
    : 'Leave empty if it does not come round again';
  return { label: 'Next due date', hint, optional: true };
}

export function CompleteSheet({ check, onClose }: { check: Completable; onClose: () => void }) {
  const { subjectId, requirementId, itemId, title, kind } = check;
  const format = useFormat();
  const rule = useRequirements().data?.items.find(({ id }) => id === requirementId);
  const complete = useApiMutation(complianceRoutes.complete);
  const record = useApiMutation(complianceRoutes.record);
  const uploads = useUploads();
  const form = useZodForm(completionForm, { completedOn: format.today(), passed: true });
  const passed = useWatch({ control: form.control, name: 'passed' });
  const isMetered = check.subject === 'vehicle' && kind !== 'license';

  async function save(values: Completion) {
    const body = {
      ...values,
      nextDueDate: passed ? values.nextDueDate : null,
      odometerKm: values.odometerKm && format.toKm(values.odometerKm),
      documentIds: await uploads.ids(),
    };
    if (itemId) await complete.mutateAsync({ params: { id: itemId }, body });
    else if (requirementId) {
      await record.mutateAsync({ body: { ...body, subjectId, requirementId } });
    }
    toast(passed ? `${title} recorded` : `${title} recorded as failed`);
  }

  return (
    <FormSheet
      {...{ title, form, onClose }}
      onSubmit={save}
      submitLabel={passed ? 'Save record' : 'Save failure'}
    >
      <Text color="muted">{check.subjectLabel}</Text>
      {kind !== 'service' && (
        <SegmentedField form={form} name="passed" label="Result" options={results} />
      )}
      {!passed && (
        <Banner tone="warning" text="A failure renews nothing. It stays open until it is passed." />
      )}
      <DateField
        form={form}
        name="completedOn"
        label={rule?.renewal === 'printed' && passed ? 'Issued on' : 'Done on'}
      />
      {passed && rule?.renewal !== 'once' && (
        <DateField form={form} name="nextDueDate" {...nextDateField(rule, format)} />
      )}
      <DocumentsField
        form={form}
        name="documentIds"
        label={passed && rule?.needsDocument ? 'Documents (required)' : 'Documents'}
        uploads={uploads}
      />
      {isMetered && (
        <NumberField
          form={form}
          name="odometerKm"
          label="Odometer"
          unit={format.unit}
          hint="Leave empty to use the tracked reading"
        />
      )}
      <NumberField form={form} name="cost" label="Cost" />
      <TextField form={form} name="note" label="Note" multiline />
    </FormSheet>
  );
}
