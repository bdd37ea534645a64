// Signing in and out.
import { authRoutes, meRoutes } from '@fleet/core/accounts';
import type { Href } from 'expo-router';
import { callApi } from './api';
import { restartAt } from './navigation';
import { endSession, holdLink, saveSession, takeHeldLink, useSession } from './session';

export async function enterWith(token: string, destination?: Href) {
  const account = await callApi(meRoutes.read, {}, { token });
  const before = useSession.getState();
  await saveSession(token, account);
  // An invite or a reset link can be opened while someone else is signed in.
  if (before.token && before.account?.id !== account.id) {
    callApi(authRoutes.logout, {}, { token: before.token }).catch(() => {});
  }
  if (!account.org) return restartAt('/create-org');
  const held = takeHeldLink();
  restartAt(destination ?? held);
}

/** This device forgets the session at once, even when the server cannot be told. */
export async function signOut() {
  callApi(authRoutes.logout).catch(() => {});
  // Whoever signs in next starts on the map, not on this user's last screen.
  holdLink('/map');
  await endSession();
}
