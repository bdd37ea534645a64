// The gate that meters backlogs.
import { expect, test } from 'vitest';
import { Gate } from './gate';

test('work waits its turn while the gate is full, and a failure frees its room', async () => {
  const gate = new Gate(10);
  const finish: (() => void)[] = [];
  const started: string[] = [];
  const pass = (name: string, size: number) =>
    gate
      .pass(() => new Promise((_, fail) => (started.push(name), finish.push(fail))), size)
      .catch(() => {});

  const all = [pass('a', 8), pass('b', 50), pass('c', 1), pass('d', 1)];
  finish[0]!();
  await all[0];
  expect(started).toEqual(['a', 'b']);
  finish[1]!();
  await all[1];
  expect(started).toEqual(['a', 'b', 'c', 'd']);
});
