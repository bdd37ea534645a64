// New vehicle ids: UUIDs that count up in their first part and share the rest, so that lists of
// them compress. Wholly random ones were half of a map poll's bytes. An id is no secret.
import { randomUUID } from 'node:crypto';

/** Each organization starts from a new random UUID in each process, so no id ever comes twice. */
export function createIdSource() {
  const lastIds = new Map<number, string>();
  return function nextId(orgId: number): string {
    const last = lastIds.get(orgId) ?? randomUUID();
    const count = (parseInt(last.slice(0, 8), 16) + 1) % 2 ** 32;
    const id = count.toString(16).padStart(8, '0') + last.slice(8);
    lastIds.set(orgId, id);
    return id;
  };
}
