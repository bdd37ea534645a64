// Runs the server's tests again on PostgreSQL, then those that need outside programs.
import { startPostgres } from '@fleet/server/testing';
import { runVitest } from './run';

const EMBEDDED_ONLY = '**/{demo,embedded}.test.ts';

// Killing a server process cannot undo a commit, so these tests lose nothing by skipping syncs.
const postgres = await startPostgres(['fsync=off']);
try {
  const env = { FLEET_TEST_DATABASE_URL: postgres.url };
  await runVitest(['--project', 'default', '--exclude', EMBEDDED_ONLY, 'apps/server'], env);
  await runVitest(['--project', 'services'], env);
} finally {
  await postgres.stop();
}
