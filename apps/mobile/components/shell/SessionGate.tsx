// Sends a visitor who is not yet a member to sign in, from any screen that needs one.
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { use, useEffect, useState, type ReactNode } from 'react';
import { holdLink, MemberContext, useSession } from '@/lib/session';

const OPEN_TO_ALL = ['index', 'sign-in', 'setup', 'invite', 'reset', 'create-org'];

function SendToSignIn() {
  const [wanted] = useState(useUnstableGlobalHref());
  const hasAccount = useSession((session) => session.account !== null);
  useEffect(() => holdLink(wanted), [wanted]);
  return <Redirect href={hasAccount ? '/create-org' : '/sign-in'} />;
}

export function SessionGate({ route, children }: { route: string; children: ReactNode }) {
  return use(MemberContext) || OPEN_TO_ALL.includes(route) ? children : <SendToSignIn />;
}
