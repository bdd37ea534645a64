// Making an assignment, or correcting one.
import { toIso } from '@fleet/core/common';
import {
  assignmentForm,
  assignmentRoutes,
  type Assignment,
  type AssignmentForm,
} from '@fleet/core/fleet';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { UnfitFlag } from '@/components/compliance/UnfitFlag';
import { Banner, Button, confirm, DateField, FormSheet } from '@/components/ui';
import { messageOf, useApiMutation } from '@/lib/api';
import { serverNow } from '@/lib/clock';
import { editedOf, useZodForm } from '@/lib/form';
import { PickerField } from './Pickers';

export type AssignmentSubject = Partial<Pick<Assignment, 'vehicleId' | 'driverId'>>;

interface Props {
  subject: AssignmentSubject;
  assignment?: Assignment;
  onClose: () => void;
}

export function AssignmentSheet({ subject, assignment, onClose }: Props) {
  const [from] = useState(() => toIso(serverNow()));
  const form = useZodForm(
    assignmentForm,
    assignment ?? { driverId: '', vehicleId: '', ...subject, from },
  );
  const chosen = useWatch({ control: form.control, name: ['driverId', 'vehicleId'] });
  const create = useApiMutation(assignmentRoutes.create);
  const update = useApiMutation(assignmentRoutes.update);
  const remove = useApiMutation(assignmentRoutes.remove);

  const save = (body: AssignmentForm) =>
    assignment
      ? update.mutateAsync({ params: { id: assignment.id }, body: editedOf(form, body) })
      : create.mutateAsync({ body });

  async function askToRemove(id: string) {
    const message = 'Its trips and events will have no driver.';
    if (
      await confirm({
        title: 'Remove this assignment?',
        message,
        action: 'Remove',
        destructive: true,
      })
    ) {
      remove.mutate({ params: { id } }, { onSuccess: onClose, onError() {} });
    }
  }

  return (
    <FormSheet
      title={assignment ? 'Correct assignment' : 'New assignment'}
      {...{ form, onClose }}
      onSubmit={save}
    >
      {subject.driverId ? (
        <PickerField of="vehicle" form={form} name="vehicleId" label="Vehicle" />
      ) : (
        <PickerField of="driver" form={form} name="driverId" label="Driver" />
      )}
      {chosen.map((id, index) => (
        <UnfitFlag key={index} subjectId={id} />
      ))}
      <DateField form={form} name="from" label="From" mode="instant" />
      <DateField
        form={form}
        name="to"
        label="Until"
        mode="instant"
        optional
        hint="Leave it empty while it lasts. Trips and events in this span go to this driver."
      />
      {assignment && (
        <Button
          kind="danger"
          icon="trash-outline"
          label="Remove assignment"
          busy={remove.isPending}
          onPress={() => void askToRemove(assignment.id)}
        />
      )}
      {remove.error && <Banner tone="critical" text={messageOf(remove.error)} />}
    </FormSheet>
  );
}
