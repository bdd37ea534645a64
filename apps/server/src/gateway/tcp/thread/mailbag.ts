// What passes between a port's thread and its sessions: many small notes, sent as one message.
import type { MessagePort } from 'node:worker_threads';

/** Every `chunk` and `closed` is answered with `done` or `failed`. */
export const Note = {
  chunk: 0,
  closed: 1,
  write: 2,
  identified: 3,
  close: 4,
  done: 5,
  failed: 6,
} as const;

export interface Mailbag {
  /** Three for each note: its kind, its connection's slot, and how many of `bytes` are its own. */
  words: Int32Array;
  bytes: Uint8Array;
}

/** A full bag leaves at once, so that the other thread can start on it. */
const full = { notes: 64, bytes: 256 * 1024 };
const noBytes = Buffer.alloc(0);

/** Gives the function that posts a note. Notes leave in order, once this turn's work is done. */
export function mailTo(port: Pick<MessagePort, 'postMessage'>) {
  let words: number[] = [];
  let parts: Buffer[] = [];
  let length = 0;

  function send() {
    if (words.length === 0) return;
    const bag = { words: new Int32Array(words), bytes: new Uint8Array(length) };
    let at = 0;
    for (const part of parts) {
      bag.bytes.set(part, at);
      at += part.length;
    }
    [words, parts, length] = [[], [], 0];
    port.postMessage(bag, [bag.words.buffer, bag.bytes.buffer]);
  }

  return (note: number, slot: number, bytes?: Buffer) => {
    if (words.length === 0) setImmediate(send);
    words.push(note, slot, bytes?.length ?? 0);
    if (bytes) parts.push(bytes);
    length += bytes?.length ?? 0;
    if (length >= full.bytes || words.length >= full.notes * 3) send();
  };
}

/** The notes share the bag's memory: whoever keeps some of their bytes must copy them. */
export function readMailbag(
  { words, bytes: { buffer } }: Mailbag,
  read: (note: number, slot: number, bytes: Buffer) => void,
) {
  for (let word = 0, at = 0; word < words.length; word += 3) {
    const length = words[word + 2]!;
    read(words[word]!, words[word + 1]!, length ? Buffer.from(buffer, at, length) : noBytes);
    at += length;
  }
}
