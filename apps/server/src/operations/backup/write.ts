// Writes a consistent backup of the database and the files while the server runs.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { errorCode, OperatorError, type Database, type Platform } from '@fleet/server/platform';
import pg from 'pg';
import tar from 'tar-stream';
import {
  CHECKSUM,
  FILES,
  FORMAT_VERSION,
  LIST_TABLES,
  MANIFEST,
  ROWS,
  type Manifest,
  type OnProgress,
} from './format';

const CHUNK_CHARACTERS = 4_000_000;
const FETCH_ROWS = 1000;
const ROW_WITH_FILE = `select from clips where storage_key is not null
  union all select from compliance_documents where discard_at is null limit 1`;

async function describe(snapshot: Database, createdAt: string): Promise<Manifest> {
  const migrations = await snapshot.query<{ name: string }>('select name from migrations');
  const partitions = await snapshot.query<Manifest['partitions'][number]>(
    `select relname as name, inhparent::regclass::text as parent, pg_get_expr(relpartbound, oid) as bounds
     from pg_class join pg_inherits on inhrelid = oid
     where relnamespace = current_schema()::regnamespace and relkind = 'r' and relispartition`,
  );
  const sequences = await snapshot.query<Manifest['sequences'][number]>(
    `select sequencename as name, last_value::text as value from pg_sequences
     where schemaname = current_schema() and last_value is not null`,
  );
  return {
    formatVersion: FORMAT_VERSION,
    createdAt,
    migrations: migrations.rows.map(({ name }) => name),
    partitions: partitions.rows,
    sequences: sequences.rows,
  };
}

async function* chunksOf(snapshot: Database, table: string): AsyncGenerator<string[]> {
  await snapshot.query(
    `declare dump cursor for select whole_row::text as row from ${pg.escapeIdentifier(table)} whole_row`,
  );
  let chunk: string[] = [];
  let characters = 0;
  for (let done = false; !done;) {
    const { rows } = await snapshot.query<{ row: string }>(`fetch ${FETCH_ROWS} from dump`);
    done = rows.length < FETCH_ROWS;
    for (const { row } of rows) {
      chunk.push(row);
      characters += row.length;
      if (characters < CHUNK_CHARACTERS) continue;
      yield chunk;
      [chunk, characters] = [[], 0];
    }
  }
  if (chunk.length > 0) yield chunk;
  await snapshot.query('close dump');
}

type ForEachFile = Parameters<Parameters<Platform['holdFiles']>[0]>[0];

async function fill(
  archive: tar.Pack,
  platform: Platform,
  forEachFile: ForEachFile,
  onProgress: OnProgress,
): Promise<void> {
  const hash = createHash('sha256');
  const progress = { rows: 0, files: 0, bytes: 0 };

  async function add(
    name: string,
    size: number,
    content: Iterable<Buffer> | AsyncIterable<Buffer>,
  ) {
    hash.update(name);
    const entry = archive.entry({ name, size, mode: 0o600 });
    await pipeline(async function* () {
      for await (const bytes of content) {
        hash.update(bytes);
        yield bytes;
      }
    }, entry);
    progress.bytes += size;
    onProgress(progress);
  }
  const addBytes = (name: string, bytes: Buffer) => add(name, bytes.length, [bytes]);

  let needsFiles = false;
  await platform.readSnapshot(async (snapshot) => {
    needsFiles = Boolean((await snapshot.query(ROW_WITH_FILE)).rowCount);
    await addBytes(
      MANIFEST,
      Buffer.from(JSON.stringify(await describe(snapshot, platform.clock.iso()))),
    );
    for (const { name } of (await snapshot.query<{ name: string }>(LIST_TABLES)).rows) {
      if (name === 'migrations') continue;
      for await (const rows of chunksOf(snapshot, name)) {
        progress.rows += rows.length;
        await addBytes(
          `${ROWS}${name}/${progress.rows}.json.gz`,
          await promisify(gzip)(JSON.stringify(rows), { level: 3 }),
        );
      }
    }
  });
  await forEachFile(({ key, size, content }) => {
    progress.files += 1;
    return add(FILES + key, size, content);
  });
  if (needsFiles && progress.files === 0) {
    throw new OperatorError(
      'The database names clips or documents, but there are no files. Set FLEET_DATA_DIR and the FLEET_S3_ settings as the server has them.',
    );
  }
  archive.entry({ name: CHECKSUM }, hash.digest('hex'));
  archive.finalize();
}

/** An earlier backup may be replaced; a mistyped name must not cost another file. */
async function refuseToReplaceOtherFile(path: string): Promise<void> {
  const existing = await stat(path).catch(() => undefined);
  if (!existing) return;
  if (existing.isDirectory()) throw new OperatorError(`${path} is a folder. Name a file in it.`);
  const start =
    existing.isFile() &&
    (await text(createReadStream(path, { end: MANIFEST.length - 1 })).catch(() => undefined));
  if (start !== '' && start !== MANIFEST)
    throw new OperatorError(`${path} exists and is not a backup. Choose another name.`);
}

/** The file appears under its name only once it is whole and on disk. */
async function writeArchive(path: string, addEntries: (archive: tar.Pack) => Promise<void>) {
  const draft = `${path}.partial`;
  await writeFile(draft, '', { mode: 0o600 }).catch((error: unknown) => {
    const cause = errorCode(error) === 'ENOENT' ? 'its folder does not exist' : errorCode(error);
    throw new OperatorError(`Cannot write ${path} (${cause}).`);
  });
  const archive = tar.pack();
  try {
    await Promise.all([
      pipeline(archive, createWriteStream(draft)),
      addEntries(archive).catch((error: Error) => {
        archive.destroy(error);
        throw error;
      }),
    ]);
    const file = await open(draft, 'r+');
    await file.sync().finally(() => file.close());
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Backups take turns from first byte to last, since two to one name would share its draft. */
export async function writeBackup(
  platform: Platform,
  path: string,
  onProgress: OnProgress,
): Promise<void> {
  await refuseToReplaceOtherFile(path);
  await platform.holdFiles((forEachFile) =>
    writeArchive(path, (archive) => fill(archive, platform, forEachFile, onProgress)),
  );
}
