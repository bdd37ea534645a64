import { setTimeout as sleep } from 'node:timers/promises';
import { startPostgres } from '@fleet/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { restartableServer } from './testing/restartable';
import { faultRounds, seededDelays, startTraffic } from './testing/traffic';

test(
  'PostgreSQL crashing under load loses nothing, and service returns by itself',
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.stop);
    const server = await restartableServer(postgres.url);
    onTestFinished(server.close);
    const org = await server.newOrg();
    const traffic = await startTraffic(org);
    for (const delay of seededDelays(faultRounds(2), 300)) {
      await traffic.flowing();
      await sleep(delay);
      await postgres.crash();
      const health = await org.admin.send('GET', '/api/health');
      expect([health.status, (await health.json()).error.code]).toEqual([503, 'unavailable']);
      await postgres.restart();
    }
    await traffic.flowing();
    await traffic.stopAndCheck();
  },
  faultRounds(120_000),
);
