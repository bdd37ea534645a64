// The sheets beside signing in: a forgotten password, and a pasted invite link.
import { authRoutes } from '@fleet/core/accounts';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { FormSheet, Sheet, Text, TextField } from '@/components/ui';
import { callApi } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { entryPathOf, pastedLinkForm } from '@/lib/serverAddress';
import { toast } from '@/lib/toast';
import { addressField, emailField } from './fields';
import { joinServer } from './ServerStep';

export function ForgotPasswordSheet({
  canSendMail,
  email,
  onClose,
}: {
  canSendMail: boolean;
  email: string;
  onClose: () => void;
}) {
  const form = useZodForm(authRoutes.forgotPassword.body, { email });
  const title = 'Forgot your password?';
  if (!canSendMail) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Text>Ask an admin for a reset link. They make one under More, Users.</Text>
        <Text color="muted">
          If you are the only admin, run <Text variant="code">fleet reset-password EMAIL</Text> on
          the server.
        </Text>
      </Sheet>
    );
  }
  return (
    <FormSheet
      {...{ title, form, onClose }}
      submitLabel="Send reset link"
      onSubmit={async (body) => {
        await callApi(authRoutes.forgotPassword, { body });
        toast('If that address has an account, a reset link is on its way.');
      }}
    >
      <TextField form={form} {...emailField} />
    </FormSheet>
  );
}

export function PasteLinkSheet({ onClose }: { onClose: () => void }) {
  const form = useZodForm(pastedLinkForm, { address: '' });
  const follow = async ({ address }: { address: string }) =>
    router.push(entryPathOf(address) ?? '/');
  return (
    <FormSheet
      title="Use an invite link"
      {...{ form, onClose }}
      submitLabel="Continue"
      onSubmit={Platform.OS === 'web' ? follow : joinServer}
    >
      <TextField form={form} {...addressField} label="Invite link" />
    </FormSheet>
  );
}
