// Sign in with email and password.
import { authRoutes, loginForm } from '@fleet/core/accounts';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { z } from 'zod';
import { Banner, Button, PasswordField, SubmitButton, TextField } from '@/components/ui';
import { callApi, useApiQuery } from '@/lib/api';
import { submitWith, useZodForm } from '@/lib/form';
import { useSession } from '@/lib/session';
import { enterWith } from '@/lib/signing';
import { AuthFrame } from './AuthFrame';
import { emailField } from './fields';
import { ServerStep } from './ServerStep';
import { ForgotPasswordSheet, PasteLinkSheet } from './SignInHelp';

async function signIn(body: z.output<typeof loginForm>) {
  await enterWith((await callApi(authRoutes.login, { body })).token);
}

function Credentials() {
  const server = useSession((session) => session.server);
  const { data: options } = useApiQuery(authRoutes.options, {}, { poll: false });
  const form = useZodForm(loginForm, { email: '', password: '' });
  const [help, setHelp] = useState<'password' | 'invite'>();
  const closeHelp = () => setHelp(undefined);
  const onPhone = Platform.OS !== 'web';
  return (
    <AuthFrame
      title="Sign in"
      intro={
        onPhone
          ? `to ${server?.replace('https://', '')}`
          : 'Your vehicles, cameras and compliance in one place.'
      }
      links={
        <>
          <Button kind="plain" label="Forgot your password?" onPress={() => setHelp('password')} />
          <Button kind="plain" label="I have an invite link" onPress={() => setHelp('invite')} />
          {options?.signup === 'open' && (
            <Button kind="plain" label="Create an account" href="/setup" />
          )}
          {onPhone && (
            <Button
              kind="plain"
              label="Use another server"
              onPress={() => useSession.setState({ server: null })}
            />
          )}
        </>
      }
    >
      {options?.needsSetup && options.signup === 'invite' && (
        <Banner text="This server has no accounts yet. Open the setup link that it printed when it started." />
      )}
      <TextField
        form={form}
        {...emailField}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitWith(form, signIn)}
      />
      <SubmitButton form={form} onSubmit={signIn} submitLabel="Sign in" />
      {help === 'invite' && <PasteLinkSheet onClose={closeHelp} />}
      {help === 'password' && (
        <ForgotPasswordSheet
          canSendMail={options?.canSendMail ?? false}
          email={form.getValues('email')}
          onClose={closeHelp}
        />
      )}
    </AuthFrame>
  );
}

export function SignInScreen() {
  const [cameSignedIn] = useState(() => useSession.getState().token !== null);
  if (cameSignedIn) return <Redirect href="/map" />;
  return (
    <ServerStep>
      <Credentials />
    </ServerStep>
  );
}
