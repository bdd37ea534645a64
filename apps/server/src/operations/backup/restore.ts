// Restores a backup into an empty database of either kind, all or nothing.
import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import {
  errorCode,
  migrate,
  OperatorError,
  refuseNewerData,
  type Database,
  type FileStore,
  type Migrations,
} from '@fleet/server/platform';
import pg from 'pg';
import tar from 'tar-stream';
import {
  CHECKSUM,
  FILES,
  FORMAT_VERSION,
  LIST_TABLES,
  MANIFEST,
  manifestSchema,
  ROWS,
  type Manifest,
  type OnProgress,
} from './format';

function entriesOf(path: string) {
  const archive = tar.extract();
  // A failure of either stream reaches whoever reads the entries.
  pipeline(createReadStream(path), archive, () => {});
  return archive;
}

/** Reads the whole file first, so that a damaged one changes nothing. */
export async function checkBackup(path: string, migrations: Migrations): Promise<Manifest> {
  const hash = createHash('sha256');
  let manifest: Manifest | undefined;
  let checksum: string | undefined;
  const damaged = new OperatorError(
    `${path} is not a whole backup: it is cut short, damaged or another kind of file.`,
  );
  try {
    for await (const entry of entriesOf(path)) {
      const { name } = entry.header;
      if (name === CHECKSUM) checksum = await text(entry);
      else if (name === MANIFEST) {
        const bytes = await buffer(entry);
        hash.update(name).update(bytes);
        manifest = manifestSchema.parse(JSON.parse(bytes.toString()));
      } else {
        hash.update(name);
        for await (const bytes of entry) hash.update(bytes as Buffer);
      }
    }
  } catch (error) {
    throw errorCode(error)?.match(/^E[A-Z]+$/)
      ? new OperatorError(`Cannot read ${path} (${errorCode(error)}).`)
      : damaged;
  }
  if (!manifest || checksum !== hash.digest('hex')) throw damaged;
  if (manifest.formatVersion > FORMAT_VERSION) {
    throw new OperatorError(
      'This backup was written by a newer version of the program. Upgrade the program.',
    );
  }
  refuseNewerData(manifest.migrations, migrations);
  return manifest;
}

/** Rows then load in any order; gives the way to put the keys back, which checks them all. */
async function suspendForeignKeys(database: Database) {
  const { rows } = await database.query<{ drop: string; add: string }>(
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
       format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
     from pg_constraint
     where contype = 'f' and conparentid = 0 and connamespace = current_schema()::regnamespace`,
  );
  for (const { drop } of rows) await database.query(drop);
  return async () => {
    for (const { add } of rows) await database.query(add);
  };
}

async function insertRows(database: Database, table: string, rows: string[]) {
  const name = pg.escapeIdentifier(table);
  const written = await database.query<{ column: string }>(
    `select quote_ident(attname) as column from pg_attribute
     where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
    [name],
  );
  const columns = written.rows.map(({ column }) => column).join();
  await database.query(
    `insert into ${name} (${columns}) overriding system value select ${columns} from unnest($1::text[]::${name}[])`,
    [rows],
  );
}

interface Target {
  database: Database;
  files: FileStore;
  migrations: Migrations;
}

export async function restoreBackup(
  path: string,
  manifest: Manifest,
  target: Target,
  onProgress: OnProgress,
) {
  const { database, files, migrations } = target;
  const progress = { rows: 0, files: 0, bytes: 0 };
  await database.transaction(async () => {
    if ((await database.query(LIST_TABLES)).rowCount) {
      throw new OperatorError(
        'The database already holds data, and a restore never overwrites. Point FLEET_DATA_DIR at a new folder, or FLEET_DATABASE_URL at an empty database.',
      );
    }
    // The rows fit the schema of their own time; later migrations then bring them up to date.
    const ofItsTime = Object.entries(migrations).filter(([name]) =>
      manifest.migrations.includes(name),
    );
    await migrate(database, Object.fromEntries(ofItsTime));
    for (const { name, parent, bounds } of manifest.partitions) {
      await database.query(
        `create table if not exists ${pg.escapeIdentifier(name)} partition of ${parent} ${bounds}`,
      );
    }
    const restoreForeignKeys = await suspendForeignKeys(database);

    for await (const entry of entriesOf(path)) {
      const { name, size = 0 } = entry.header;
      if (name.startsWith(FILES)) {
        await files.put(name.slice(FILES.length), entry as AsyncIterable<Buffer>);
        progress.files += 1;
      } else if (name.startsWith(ROWS)) {
        const rows = JSON.parse(gunzipSync(await buffer(entry)).toString()) as string[];
        await insertRows(database, name.split('/')[1] ?? '', rows);
        progress.rows += rows.length;
      } else entry.resume();
      progress.bytes += size;
      onProgress(progress);
    }

    await restoreForeignKeys();
    for (const { name, value } of manifest.sequences)
      await database.query('select setval($1, $2)', [name, value]);
    await migrate(database, migrations);
  });
  await database.query('analyze');
}
