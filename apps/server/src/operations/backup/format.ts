// A backup is a tar file: the manifest, then rows, then files, then a checksum of all of those.
import { z } from 'zod';

export const FORMAT_VERSION = 1;
export const MANIFEST = 'manifest.json';
/** `rows/<table>/<n>.json.gz`: a JSON array of rows in PostgreSQL's own text form. */
export const ROWS = 'rows/';
export const FILES = 'files/';
/** The SHA-256 of every earlier entry's name and content, in order. */
export const CHECKSUM = 'checksum.txt';

export const manifestSchema = z.object({
  formatVersion: z.number(),
  createdAt: z.string(),
  migrations: z.array(z.string()),
  partitions: z.array(z.object({ name: z.string(), parent: z.string(), bounds: z.string() })),
  sequences: z.array(z.object({ name: z.string(), value: z.string() })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Progress {
  rows: number;
  files: number;
  bytes: number;
}
export type OnProgress = (progress: Progress) => void;

/** Ordinary and partitioned tables; a partition's rows are read through its parent. */
export const LIST_TABLES = `
  select relname as name from pg_class
  where relnamespace = current_schema()::regnamespace and relkind in ('r', 'p') and not relispartition
  order by 1`;
