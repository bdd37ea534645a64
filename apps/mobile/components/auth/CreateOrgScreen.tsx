// A new admin's first step: the organization.
import { orgForm, orgRoutes } from '@fleet/core/accounts';
import { getCalendars, getLocales } from 'expo-localization';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { OrgFields } from '@/components/admin/OrgFields';
import { Button, SubmitButton } from '@/components/ui';
import { callApi } from '@/lib/api';
import { useZodForm } from '@/lib/form';
import { useSession } from '@/lib/session';
import { enterWith, signOut } from '@/lib/signing';
import { AuthFrame } from './AuthFrame';

const REGIONS_IN_MILES = ['US', 'GB', 'LR', 'MM'];

export function CreateOrgScreen() {
  const account = useSession((session) => session.account);
  const [cameAsMember] = useState(Boolean(account?.org));
  const form = useZodForm(orgForm, {
    name: '',
    timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
    unit: REGIONS_IN_MILES.includes(getLocales()[0]?.regionCode ?? '') ? 'mi' : 'km',
  });
  if (!account || cameAsMember) return <Redirect href="/sign-in" />;
  return (
    <AuthFrame
      title="Create Organization"
      intro="You can change all of this later."
      links={<Button kind="plain" label="Sign out" onPress={() => void signOut()} />}
    >
      <OrgFields form={form} />
      <SubmitButton
        form={form}
        submitLabel="Create organization"
        onSubmit={async (body) =>
          enterWith((await callApi(orgRoutes.create, { body })).token, '/vehicles')
        }
      />
    </AuthFrame>
  );
}
