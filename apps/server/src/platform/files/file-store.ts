// Where clips and documents are kept. Keys look like `<orgId>/clips/<id>.mp4`.
import type { Readable } from 'node:stream';

export type FileContent = Uint8Array | AsyncIterable<Uint8Array>;

/** Both ends inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileStore {
  /** Resolves once the whole file is durable; a failure leaves no file, or the earlier one. */
  put(key: string, content: FileContent): Promise<{ size: number }>;
  /** Rejects with a 404 if there is no such file. */
  get(key: string, range?: ByteRange): Promise<Readable>;
  size(key: string): Promise<number | undefined>;
  /** Removing a missing file is fine. */
  remove(key: string): Promise<void>;
  /** Files below a folder such as `7/clips/`, or all of them for `''`, in no set order. */
  list(folder: string): AsyncIterable<{ key: string; size: number }>;
}

export function checkedKey(key: string): string {
  if (!/^\w[\w.-]*(\/\w[\w.-]*)*$/.test(key)) throw new Error(`Not a file key: ${key}`);
  return key;
}
