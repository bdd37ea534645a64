// Inviting a user, changing one, and handing over a one-use link.
import { inviteForm, userRoutes, type User } from '@fleet/core/accounts';
import { useWatch } from 'react-hook-form';
import { emailField } from '@/components/auth/fields';
import {
  Banner,
  Button,
  confirm,
  CopyBox,
  FormSheet,
  Row,
  SegmentedField,
  Sheet,
  Text,
  TextField,
} from '@/components/ui';
import { messageOf, useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { roleOptions, roleWords } from '@/lib/roles';
import { useMe } from '@/lib/session';

function LinkSheet({ user, url, onClose }: { user: User; url: string; onClose: () => void }) {
  const label = user.invited ? 'Invite link' : 'Password reset link';
  return (
    <Sheet
      title={user.invited ? 'Invite ready' : 'Reset link ready'}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text color="muted">
        Send this link to {user.email} and nobody else. It works once, and it expires.
      </Text>
      <CopyBox label={label} text={url} />
    </Sheet>
  );
}

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const form = useZodForm(inviteForm, { email: '', role: 'manager' });
  const role = useWatch({ control: form.control, name: 'role' });
  const invite = useApiMutation(userRoutes.invite);
  if (invite.data)
    return <LinkSheet user={invite.data} url={invite.data.inviteUrl} onClose={onClose} />;
  return (
    <FormSheet
      title="Invite a user"
      {...{ form, onClose }}
      staysOpen
      submitLabel="Create invite"
      onSubmit={(body) => invite.mutateAsync({ body })}
    >
      <TextField form={form} {...emailField} autoComplete="off" />
      <SegmentedField
        form={form}
        name="role"
        label="Role"
        options={roleOptions}
        hint={roleWords[role].detail}
      />
    </FormSheet>
  );
}

export function EditUserSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const params = { id: user.id };
  const isMe = useMe().id === user.id;
  const form = useZodForm(userRoutes.update.body, { role: user.role });
  const role = useWatch({ control: form.control, name: 'role' });
  const update = useApiMutation(userRoutes.update);
  const remove = useApiMutation(userRoutes.remove);
  const newLink = useApiMutation(userRoutes.newLink);
  const failure = remove.error ?? newLink.error;
  const shownHere = { onError() {} };
  const askToRemove = async () => {
    const yes = await confirm({
      title: `Remove ${user.name || user.email}?`,
      message: `${isMe ? 'You' : 'They'} will be signed out everywhere at once.`,
      action: 'Remove',
      destructive: true,
    });
    if (yes) remove.mutate({ params }, { ...shownHere, onSuccess: onClose });
  };
  if (newLink.data) return <LinkSheet user={user} url={newLink.data.url} onClose={onClose} />;
  return (
    <FormSheet
      title={user.name || user.email}
      {...{ form, onClose }}
      onSubmit={(body) => update.mutateAsync({ params, body })}
    >
      <SegmentedField
        form={form}
        name="role"
        label="Role"
        options={roleOptions}
        hint={roleWords[role].detail}
      />
      <Row wrap>
        <Button
          kind="secondary"
          icon="link"
          label={user.invited ? 'New invite link' : 'Password reset link'}
          busy={newLink.isPending}
          onPress={() => newLink.mutate({ params }, shownHere)}
        />
        <Button
          kind="danger"
          icon="person-remove-outline"
          label="Remove user"
          busy={remove.isPending}
          onPress={() => void askToRemove()}
        />
      </Row>
      {failure && <Banner tone="critical" text={messageOf(failure)} />}
    </FormSheet>
  );
}
