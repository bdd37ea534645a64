// Changing one's own name and password.
import { changePasswordForm, meRoutes, registerForm } from '@fleet/core/accounts';
import { nameField, newPasswordField } from '@/components/auth/fields';
import { FormSheet, PasswordField, TextField } from '@/components/ui';
import { callApi, useApiMutation } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useMe } from '@/lib/session';
import { toast } from '@/lib/toast';

const nameForm = registerForm.pick({ name: true });

export function NameSheet({ onClose }: { onClose: () => void }) {
  const form = useZodForm(nameForm, { name: useMe().name });
  const update = useApiMutation(meRoutes.update);
  return (
    <FormSheet
      title="Change name"
      {...{ form, onClose }}
      onSubmit={(body) => update.mutateAsync({ body })}
    >
      <TextField form={form} {...nameField} />
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const form = useZodForm(changePasswordForm, { currentPassword: '', password: '' });
  return (
    <FormSheet
      title="Change password"
      {...{ form, onClose }}
      onSubmit={async (body) => {
        await callApi(meRoutes.changePassword, { body });
        toast('Password changed. You are signed out everywhere else.');
      }}
    >
      <PasswordField
        form={form}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <PasswordField form={form} {...newPasswordField} label="New password" />
    </FormSheet>
  );
}
