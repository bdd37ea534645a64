// Writing or editing a requirement, with a preview of what it changes.
import {
  requirementDefaults,
  requirementRoutes,
  type Requirement,
  type RequirementRule,
} from '@fleet/core/compliance';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { EditGate } from '@/components/fleet/EditGate';
import { RemoveButton } from '@/components/fleet/RemoveButton';
import {
  FormScreen,
  NumberField,
  SegmentedField,
  Separator,
  SwitchField,
  Text,
  TextField,
} from '@/components/ui';
import { callApi, useApiMutation, useApiQuery } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { goBack } from '@/lib/navigation';
import { useOrg } from '@/lib/session';
import { toast } from '@/lib/toast';
import { kindOptions } from '../check/ItemFields';
import { subjectOptions } from '../wording';
import { draftOf, ruleDraft, ruleOf, type RuleDraft } from './draft';
import { PreviewSheet, type Proposal } from './PreviewSheet';
import { RecurrenceFields, ScopeFields } from './RuleFields';

const blank: RequirementRule = {
  ...requirementDefaults,
  title: '',
  subject: 'vehicle',
  kind: 'inspection',
  renewal: 'completion',
  every: { count: 12, unit: 'month' },
};

function RequirementForm({ existing }: { existing?: Requirement }) {
  const { unit } = useOrg();
  const before = existing ?? blank;
  const create = useApiMutation(requirementRoutes.create);
  const update = useApiMutation(requirementRoutes.update);
  const form = useZodForm(ruleDraft, draftOf(before, unit));
  const [review, setReview] = useState<Proposal & { onDecide: (isAccepted: boolean) => void }>();

  async function isAccepted(body: RequirementRule) {
    const changes = existing
      ? await callApi(requirementRoutes.previewChange, { params: { id: existing.id }, body })
      : await callApi(requirementRoutes.previewNew, { body });
    const decision = new Promise<boolean>((onDecide) =>
      setReview({ rule: body, changes, onDecide }),
    );
    return decision.finally(() => setReview(undefined));
  }

  async function save(values: RuleDraft) {
    const body = ruleOf(values, before, unit);
    // A blank error keeps the form counted as unsaved, so that leaving it still asks first.
    if (!(await isAccepted(body))) return form.setError('root', {});
    if (existing) await update.mutateAsync({ params: { id: existing.id }, body });
    else await create.mutateAsync({ body });
    toast(`${body.title} saved`);
    goBack('/requirements');
  }

  return (
    <FormScreen
      title={existing ? 'Edit requirement' : 'Add requirement'}
      backTo="/requirements"
      needs="manageRules"
      form={form}
      onSubmit={save}
      submitLabel="Review changes"
      after={
        <>
          {review && <PreviewSheet {...review} />}
          {existing && !existing.builtIn && (
            <RemoveButton
              verb="Remove"
              kind="requirement"
              name={existing.title}
              consequence="Its items leave the worklist and send no more reminders. Records and documents stay."
              route={requirementRoutes.remove}
              id={existing.id}
              form={form}
              list="/requirements"
            />
          )}
        </>
      }
    >
      <TextField form={form} name="title" label="Title" />
      {existing?.builtIn ? (
        <Text color="muted">Applies to every driver, and follows their license expiry.</Text>
      ) : (
        <>
          <SegmentedField form={form} name="kind" label="Kind" options={kindOptions} />
          {!existing && (
            <SegmentedField
              form={form}
              name="subject"
              label="Applies to"
              options={subjectOptions}
            />
          )}
          <ScopeFields form={form} />
          <Separator />
          <RecurrenceFields form={form} />
        </>
      )}
      <Separator />
      <NumberField form={form} name="warnDays" label="First reminder" unit="days before" />
      <SwitchField form={form} name="needsDocument" label="A document is required" />
      <SwitchField form={form} name="blocksDriving" label="Unfit to drive if overdue or failed" />
      <TextField
        form={form}
        name="reference"
        label="Basis"
        hint="The regulation or policy behind it"
      />
    </FormScreen>
  );
}

export const NewRequirementScreen = () => <RequirementForm />;

export function EditRequirementScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const rule = useApiQuery(requirementRoutes.read, { params: { id } }, { poll: false });
  return (
    <EditGate title="Edit requirement" query={rule}>
      {(existing) => <RequirementForm existing={existing} />}
    </EditGate>
  );
}
