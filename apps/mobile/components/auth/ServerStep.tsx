// A phone's first question: which server it belongs to.
import { authRoutes } from '@fleet/core/accounts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SubmitButton, TextField } from '@/components/ui';
import { ApiError, callApi } from '@/lib/api';
import { submitWith, useZodForm } from '@/lib/form';
import { entryPathOf, originOf, serverForm } from '@/lib/serverAddress';
import { rememberServer, useSession } from '@/lib/session';
import { AuthFrame } from './AuthFrame';
import { addressField } from './fields';

/** Joins the server of an address or a link, and follows the link. */
export async function joinServer({ address }: { address: string }) {
  const server = originOf(address) ?? '';
  await callApi(authRoutes.options, {}, { server }).catch(() => {
    const message = `No Fleet server answers at ${server}`;
    throw new ApiError(0, 'unreachable', message, { address: message });
  });
  await rememberServer(server);
  const path = entryPathOf(address);
  if (path) router.push(path);
}

function AskForServer() {
  const form = useZodForm(serverForm, { address: '' });
  return (
    <AuthFrame
      title="Find your fleet"
      intro="Enter the address that you open in a browser, or paste your invite link."
    >
      <TextField
        form={form}
        {...addressField}
        label="Server address"
        placeholder="fleet.example.com"
        onSubmitEditing={submitWith(form, joinServer)}
      />
      <SubmitButton form={form} onSubmit={joinServer} submitLabel="Continue" />
    </AuthFrame>
  );
}

export function ServerStep({ children }: { children: ReactNode }) {
  return useSession((session) => session.server) ? children : <AskForServer />;
}
