// Doing one thing to many checks at once, and saying which were left out.
import {
  bulkForm,
  complianceRoutes,
  type BulkForm,
  type BulkResult,
  type CheckLine,
} from '@fleet/core/compliance';
import { PickerField } from '@/components/fleet/Pickers';
import { Banner, DateField, Fact, FormSheet, Sheet, Text, TextField } from '@/components/ui';
import { useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { countOf, useFormat } from '@/lib/format';
import { toast } from '@/lib/toast';
import { DocumentsField, useUploads } from '../check/Documents';

export type BulkAction = BulkForm['action'];

export const bulkLabels: Record<BulkAction, string> = {
  complete: 'Complete',
  schedule: 'Set due date',
  assign: 'Assign',
  exempt: 'Exempt',
};

interface Props {
  action: BulkAction;
  checks: readonly CheckLine[];
  onClose: () => void;
  onDone?: (result: BulkResult) => void;
}

const summaryOf = ({ changed }: BulkResult) => `${countOf(changed, 'item')} changed`;

export function SkippedSheet({ result, onClose }: { result: BulkResult; onClose: () => void }) {
  return (
    <Sheet title="Some were left out" onClose={onClose}>
      <Banner
        tone="warning"
        text={`${summaryOf(result)}, ${result.skipped.length} left as before.`}
      />
      {result.skipped.map(({ label, reason }, index) => (
        <Fact key={index} label={label}>
          {reason}
        </Fact>
      ))}
    </Sheet>
  );
}

export function BulkSheet({ action, checks, onClose, onDone }: Props) {
  const today = useFormat().today();
  const bulk = useApiMutation(complianceRoutes.bulk);
  const uploads = useUploads();
  const form = useZodForm(bulkForm, {
    action,
    checks: checks.map(({ subjectId, key }) => ({ subjectId, key })),
    ownerId: null,
    completedOn: today,
  });

  async function save(values: BulkForm) {
    const documentIds = await uploads.ids();
    const result = await bulk.mutateAsync({
      body: values.action === 'complete' ? { ...values, documentIds } : values,
    });
    const [refusal] = result.skipped;
    // With nothing changed the form stays open, so that it can be put right.
    if (refusal && result.changed === 0) throw new Error(`${refusal.label}: ${refusal.reason}`);
    if (!refusal) toast(summaryOf(result));
    onDone?.(result);
  }

  return (
    <FormSheet {...{ form, onClose }} title={bulkLabels[action]} onSubmit={save}>
      {checks.length > 1 && <Text color="muted">{countOf(checks.length, 'item')} selected</Text>}
      {action === 'assign' && (
        <PickerField of="user" form={form} name="ownerId" label="Owner" noneLabel="No owner" />
      )}
      {action === 'schedule' && <DateField form={form} name="dueDate" label="Due date" />}
      {action === 'exempt' && (
        <TextField
          form={form}
          name="reason"
          label="Reason"
          hint="Stays in the history and prints in the audit pack"
          multiline
        />
      )}
      {action === 'complete' && (
        <>
          <DateField form={form} name="completedOn" label="Done on" />
          <DateField
            form={form}
            name="nextDueDate"
            label="Next due date"
            hint="Leave empty to follow each rule. Documents with a printed expiry need it."
            optional
          />
          <DocumentsField
            form={form}
            name="documentIds"
            label="Shared documents"
            uploads={uploads}
          />
          <TextField form={form} name="note" label="Note" multiline />
        </>
      )}
    </FormSheet>
  );
}
