// Long work on the server's thread, cut up so that devices and users get their answers meanwhile.
import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 2;

export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  work: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const item of items) {
    if (performance.now() > turnEnds)
      turnEnds = await nextTurn().then(() => performance.now() + TURN_MS);
    results.push(work(item, results.length));
  }
  return results;
}
