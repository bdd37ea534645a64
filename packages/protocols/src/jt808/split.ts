// JT/T 808 messages too long for one frame: cutting them up and joining them again.
import { maxBodyBytes, type Frame } from './frame';

export function splitBody(body: Buffer): Pick<Frame, 'part' | 'body'>[] {
  const count = Math.ceil(body.length / maxBodyBytes);
  if (count <= 1) return [{ body }];
  return Array.from({ length: count }, (_, index) => ({
    part: { count, number: index + 1 },
    body: body.subarray(index * maxBodyBytes, (index + 1) * maxBodyBytes),
  }));
}

/** About 2 MB: room for a photograph. */
export const maxParts = 2048;
const maxGroups = 8;
const expiryMs = 5 * 60_000;

interface Group {
  messageId: number;
  count: number;
  firstSequence: number;
  newest: { sequence: number; number: number; at: number };
  /** Bodies as Latin-1 text, since a kept Buffer would pin the whole chunk that it came in. */
  parts: Map<number, string>;
}

export type Joined =
  | { complete: true; body: Buffer }
  | { complete: false; firstPart: () => Buffer | null; missing: () => number[] };

/** Joins one connection's split messages. The oldest unfinished one makes way when it is full. */
export class PartJoiner {
  #groups: Group[] = [];

  /** Null for a part whose numbers are impossible or beyond the limit. */
  add(frame: Frame, now: number): Joined | null {
    const { count, number } = frame.part ?? { count: 1, number: 1 };
    if (count <= 1) return { complete: true, body: frame.body };
    if (number < 1 || number > count || count > maxParts) return null;

    const group = this.#groupOf(frame, count, number, now);
    group.parts.set(number, frame.body.toString('latin1'));
    group.newest = { sequence: frame.sequence, number, at: now };
    const numbers = () => Array.from({ length: count }, (_, index) => index + 1);
    this.#groups = this.#groups.filter((other) => other !== group);
    if (group.parts.size === count) {
      const text = numbers().map((part) => group.parts.get(part));
      return { complete: true, body: Buffer.from(text.join(''), 'latin1') };
    }

    this.#groups.push(group);
    const held = () => this.#groups.reduce((sum, { parts }) => sum + parts.size, 0);
    while (this.#groups.length > maxGroups || held() > maxParts) this.#groups.shift();
    return {
      complete: false,
      firstPart: () => (group.parts.has(1) ? Buffer.from(group.parts.get(1)!, 'latin1') : null),
      missing: () => numbers().filter((part) => !group.parts.has(part)),
    };
  }

  #groupOf({ messageId, sequence }: Frame, count: number, number: number, now: number): Group {
    this.#groups = this.#groups.filter(({ newest }) => now - newest.at < expiryMs);
    const firstSequence = (sequence - number + 1) & 0xffff;
    const alike = this.#groups.filter(
      (group) => group.messageId === messageId && group.count === count,
    );
    // Some devices give all parts one sequence number, or spend one on a heartbeat between parts.
    const continues = ({ newest }: Group) =>
      newest.number === number - 1 && ((sequence - newest.sequence) & 0xffff) <= 2;
    return (
      alike.find((group) => group.firstSequence === firstSequence) ??
      alike.find(continues) ?? {
        messageId,
        count,
        firstSequence,
        newest: { sequence, number, at: now },
        parts: new Map(),
      }
    );
  }
}
