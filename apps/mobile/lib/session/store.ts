// Who is signed in, and to which server. Kept on the device so that the app opens offline.
import { meRoutes } from '@fleet/core/accounts';
import type { RouteOutput } from '@fleet/core/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { secrets } from './secrets';

export type Account = RouteOutput<typeof meRoutes.read>;

interface Session {
  restored: boolean;
  /** The origin, such as `https://fleet.example.com`. Null until a phone has been told. */
  server: string | null;
  token: string | null;
  account: Account | null;
}

const CACHE_PREFIX = 'cache.';

/** An AsyncStorage key whose value is erased at sign-out. */
export const cacheKey = (name: string) => CACHE_PREFIX + name;

const keys = { token: 'session.token', server: 'session.server', account: cacheKey('account') };

export const useSession = create<Session>(() => ({
  restored: false,
  server: null,
  token: null,
  account: null,
}));

export async function restoreSession() {
  const [token, savedServer, savedAccount] = await Promise.all([
    secrets.read(keys.token),
    AsyncStorage.getItem(keys.server),
    AsyncStorage.getItem(keys.account),
  ]);
  const server = Platform.OS === 'web' ? location.origin : savedServer;
  const account = meRoutes.read.response.safeParse(JSON.parse(savedAccount ?? 'null')).data ?? null;
  // The iOS keychain outlives the app, so a token alone is not a session.
  const whole = server && token && account;
  useSession.setState({ restored: true, server, ...(whole && { token, account }) });
}

export async function rememberServer(server: string) {
  useSession.setState({ server });
  await AsyncStorage.setItem(keys.server, server);
}

async function eraseCache() {
  const stored = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(stored.filter((key) => key.startsWith(CACHE_PREFIX)));
}

/** Calls back when a user signs out, or someone else signs in over them. */
export const onUserLeft = (forget: () => void) =>
  useSession.subscribe(({ account }, before) => {
    if (before.account && account?.id !== before.account.id) forget();
  });

export async function saveSession(token: string, account: Account) {
  const before = useSession.getState().account;
  if (before && before.id !== account.id) await eraseCache();
  await secrets.write(keys.token, token);
  await AsyncStorage.setItem(keys.account, JSON.stringify(account));
  useSession.setState({ token, account });
}

export async function updateAccount(account: Account) {
  useSession.setState({ account });
  await AsyncStorage.setItem(keys.account, JSON.stringify(account));
}

export async function endSession() {
  useSession.setState({ token: null, account: null });
  await secrets.erase(keys.token);
  await eraseCache();
}
