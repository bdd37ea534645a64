// Keeps a signed-in app in step with the server: its account, and the live connection.
import { meRoutes } from '@fleet/core/accounts';
import { useEffect } from 'react';
import { connectLive, queryClient, useApiQuery } from '@/lib/api';
import { onReconnect, useOnline } from '@/lib/online';
import { updateAccount, useSession } from '@/lib/session';

export function SessionSync() {
  const { server, token } = useSession();
  // While offline, this is also what finds out that the server is back.
  const { data: account } = useApiQuery(
    meRoutes.read,
    {},
    { poll: useOnline() ? 'lists' : 'waiting' },
  );
  useEffect(() => {
    if (account) void updateAccount(account);
  }, [account]);
  useEffect(() => (server && token ? connectLive(server, token) : undefined), [server, token]);
  useEffect(() => onReconnect(() => void queryClient.invalidateQueries()), []);
  return null;
}
