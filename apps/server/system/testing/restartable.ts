// A server process that comes back at the same address.
import { createTestStorage, freePorts, startServerProcess } from '@fleet/server/testing';

export async function restartableServer(postgresUrl?: string) {
  const storage = await createTestStorage(postgresUrl);
  const env = { FLEET_PORT: String(await freePorts()) };
  let current = await startServerProcess({ storage, env });
  return {
    storage,
    newOrg: current.newOrg,
    async killAndRestart() {
      await current.kill('SIGKILL');
      current = await startServerProcess({ storage, env });
    },
    async close() {
      await current.kill();
      await storage.remove();
    },
  };
}
