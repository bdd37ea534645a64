// The real server, in a process of its own that ends when Jest lets go of it.
import { startTestServer } from '@fleet/server/testing';

const server = await startTestServer();
process.on('disconnect', () => void server.close());
process.send?.(server.url);
