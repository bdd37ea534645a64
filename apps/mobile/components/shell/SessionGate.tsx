// Decides who may see a screen, and holds a link until its visitor has signed in.
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { use, useEffect, type ReactNode } from 'react';
import { MemberContext, useSession } from '@/lib/session';

const OPEN_TO_ALL = ['index', 'sign-in', 'setup', 'invite', 'reset', 'create-org'];

let heldLink: string | undefined;

/** Where a user goes after signing in: the link that brought them, or the map. */
export function takeHeldLink() {
  const link = heldLink ?? '/map';
  heldLink = undefined;
  return link;
}

// A link is held only for the visitor who came by it, never for whoever signs in next.
let hasBeenMember = false;

function SendToSignIn() {
  const href = useUnstableGlobalHref();
  const hasAccount = useSession((session) => session.account !== null);
  useEffect(() => {
    if (!hasBeenMember && href !== '/') heldLink ??= href;
  }, [href]);
  return <Redirect href={hasAccount ? '/create-org' : '/sign-in'} />;
}

export function SessionGate({ route, children }: { route: string; children: ReactNode }) {
  const isMember = use(MemberContext) !== null;
  useEffect(() => {
    hasBeenMember ||= isMember;
  }, [isMember]);
  return isMember || OPEN_TO_ALL.includes(route) ? children : <SendToSignIn />;
}
