// The screens that a one-use link opens: first account, invite and password reset.
import {
  acceptInviteForm,
  authRoutes,
  registerForm,
  resetPasswordForm,
} from '@fleet/core/accounts';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import type { z } from 'zod';
import {
  Banner,
  Button,
  PasswordField,
  QueryState,
  SubmitButton,
  TextField,
} from '@/components/ui';
import { callApi, statusOf, useApiQuery } from '@/lib/api';
import { submitWith, useZodForm } from '@/lib/form';
import { restartAt } from '@/lib/navigation';
import { roleWords } from '@/lib/roles';
import { enterWith } from '@/lib/signing';
import { AuthFrame } from './AuthFrame';
import { emailField, nameField, newPasswordField } from './fields';
import { ServerStep } from './ServerStep';

const toSignIn = (
  <Button kind="plain" label="Go to sign in" onPress={() => restartAt('/sign-in')} />
);

function DeadLink() {
  return (
    <AuthFrame title="This link no longer works" links={toSignIn}>
      <Banner
        tone="warning"
        text="It has been used, has expired or is incomplete. Ask an admin for a new one."
      />
    </AuthFrame>
  );
}

function Register() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  const form = useZodForm(registerForm, { name: '', email: '', password: '', setupCode: code });
  const register = async (body: z.output<typeof registerForm>) =>
    enterWith((await callApi(authRoutes.register, { body })).token);
  return (
    <AuthFrame
      title="Create your account"
      intro="You will be the admin of a new organization."
      links={toSignIn}
    >
      <TextField form={form} {...nameField} />
      <TextField form={form} {...emailField} />
      <PasswordField
        form={form}
        {...newPasswordField}
        label="Password"
        onSubmitEditing={submitWith(form, register)}
      />
      <SubmitButton form={form} onSubmit={register} submitLabel="Create account" />
    </AuthFrame>
  );
}

function AcceptInvite({ token }: { token: string }) {
  const invite = useApiQuery(authRoutes.previewInvite, { body: { token } }, { poll: false });
  const form = useZodForm(acceptInviteForm, { token, name: '', password: '' });
  const accept = async (body: z.output<typeof acceptInviteForm>) =>
    enterWith((await callApi(authRoutes.acceptInvite, { body })).token);
  const { data } = invite;
  if (!data && [404, 422].includes(statusOf(invite.error) ?? 0)) return <DeadLink />;
  return (
    <AuthFrame
      title={data ? `Join ${data.orgName}` : 'Your invite'}
      intro={data && `${data.email} · ${roleWords[data.role].label}`}
      links={toSignIn}
    >
      <QueryState query={{ ...invite, error: data ? null : invite.error }}>
        {() => (
          <>
            <TextField form={form} {...nameField} />
            <PasswordField
              form={form}
              {...newPasswordField}
              label="Password"
              onSubmitEditing={submitWith(form, accept)}
            />
            <SubmitButton form={form} onSubmit={accept} submitLabel="Join" />
          </>
        )}
      </QueryState>
    </AuthFrame>
  );
}

function ChoosePassword({ token }: { token: string }) {
  const form = useZodForm(resetPasswordForm, { token, password: '' });
  const reset = async (body: z.output<typeof resetPasswordForm>) =>
    enterWith((await callApi(authRoutes.resetPassword, { body })).token);
  return (
    <AuthFrame
      title="Choose a new password"
      intro="This signs you out everywhere else."
      links={toSignIn}
    >
      <PasswordField
        form={form}
        {...newPasswordField}
        label="New password"
        onSubmitEditing={submitWith(form, reset)}
      />
      <SubmitButton form={form} onSubmit={reset} submitLabel="Save and sign in" />
    </AuthFrame>
  );
}

function TokenLink({ opens: Opened }: { opens: ComponentType<{ token: string }> }) {
  const { token } = useLocalSearchParams<{ token?: string }>();
  return <ServerStep>{token ? <Opened key={token} token={token} /> : <DeadLink />}</ServerStep>;
}

export const InviteScreen = () => <TokenLink opens={AcceptInvite} />;

export const ResetScreen = () => <TokenLink opens={ChoosePassword} />;

export const SetupScreen = () => (
  <ServerStep>
    <Register />
  </ServerStep>
);
