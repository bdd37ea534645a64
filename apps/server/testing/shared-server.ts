// One server for all the tests in a Vitest file.
import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server';

export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}
