// Watches the embedded database's system calls, since only a power cut would show a missing sync.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { toIso } from '@fleet/core/common';
import { createTestStorage, startServerProcess } from '@fleet/server/testing';
import { expect, onTestFinished, test } from 'vitest';

test('the log is synced between each report and its acknowledgement', async () => {
  const storage = await createTestStorage('');
  onTestFinished(storage.remove);
  const trace = join(storage.env.FLEET_DATA_DIR, 'trace');
  // -D keeps the server as the direct child, so that signals reach it.
  const wrapper = [
    'strace',
    '-D',
    '-f',
    '--seccomp-bpf',
    '-y',
    '-s',
    '2000',
    '-e',
    'trace=read,writev,write,fsync',
    '-o',
    trace,
  ];
  const server = await startServerProcess({ storage, wrapper });
  onTestFinished(() => server.kill());
  const { device } = await (await server.newOrg()).addPairedVehicle();
  for (let step = 0; step < 20; step++) {
    const positions = [{ ts: toIso(Date.now() - 60_000 + step * 1000), lat: 48, lon: 9 }];
    await (await device.api.send('POST', '/api/ingest/positions', { positions })).json();
  }
  await server.kill();
  await server.ended;

  const marks = {
    R: /"POST \/api\/ingest\/positions/,
    S: /fsync\(\d+<.*pg_wal\//,
    A: /\\"stored\\":1/,
  };
  const story = readFileSync(trace, 'utf8')
    .split('\n')
    .flatMap((line) => Object.keys(marks).find((mark) => marks[mark].test(line)) ?? []);
  expect(story.join('')).toMatch(/^S*(RS+AS*){20}$/);
}, 120_000);
