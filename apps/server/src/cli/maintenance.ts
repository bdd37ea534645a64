// Commands that work on a server's data. The embedded database admits one process, so while a
// server has it open they run inside that server, reached through the data folder's socket.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { writeBackup } from '@fleet/server/operations';
import {
  createLifecycle,
  createLog,
  isFolderInUse,
  openStorage,
  OperatorError,
  readConfig,
  withSocketPath,
  type Config,
} from '@fleet/server/platform';
import { z } from 'zod';
import { assemble, type Features } from './assemble';
import { withProgress } from './progress';

type Say = (line: string) => void;

const tasks = {
  async backup({ platform }: Features, path: string, say: Say) {
    const total = await withProgress(say, (onProgress) => writeBackup(platform, path, onProgress));
    say(`Backed up ${total} to ${path}`);
  },
  async resetPassword({ accounts }: Features, email: string, say: Say) {
    say(
      `Open this link to choose a new password. It works once:\n${await accounts.resetUrl(email)}`,
    );
  },
};

const requestSchema = z.object({ task: z.enum(['backup', 'resetPassword']), argument: z.string() });
const replySchema = z.object({ line: z.string(), end: z.literal(['done', 'failed']).optional() });

export function acceptMaintenance(features: Features): void {
  features.platform.controlSocket?.on('request', async (request, response) => {
    const reply = (message: z.infer<typeof replySchema>) =>
      void response.write(`${JSON.stringify(message)}\n`);
    try {
      const { task, argument } = requestSchema.parse(
        Object.fromEntries(new URLSearchParams(request.url?.slice(1))),
      );
      await tasks[task](features, argument, (line) => reply({ line }));
      reply({ line: '', end: 'done' });
    } catch (error) {
      reply({ line: error instanceof Error ? error.message : String(error), end: 'failed' });
    }
    response.end();
  });
}

async function askRunningServer(
  dataDir: string,
  request: z.infer<typeof requestSchema>,
): Promise<void> {
  const [response] = (await withSocketPath(dataDir, (socketPath) =>
    once(get({ socketPath, path: `/?${new URLSearchParams(request)}`, agent: false }), 'response'),
  )) as [IncomingMessage];
  for await (const text of createInterface(response)) {
    const { line, end } = replySchema.parse(JSON.parse(text));
    if (end === 'failed') throw new OperatorError(line);
    if (end) return;
    console.log(line);
  }
  throw new OperatorError('The server stopped before it had finished.');
}

/** With other settings than the server's, a backup would look fine and lack the rows or the files. */
async function requireData(config: Config): Promise<void> {
  const { dataDir, databaseUrl, s3 } = config;
  const hasFolder = databaseUrl ? s3 || existsSync(dataDir) : existsSync(join(dataDir, 'database'));
  if (!hasFolder) {
    throw new OperatorError(
      `There is no data in ${dataDir}. Set FLEET_DATA_DIR to the server's folder.`,
    );
  }
  if (!databaseUrl) return;
  const log = createLog(config.logLevel);
  const lifecycle = createLifecycle(log);
  const { rowCount } = await openStorage(config, lifecycle, log)
    .then(({ database }) => database.query(`select where to_regclass('migrations') is not null`))
    .finally(lifecycle.stop);
  if (!rowCount) {
    throw new OperatorError(
      'There is no data in the database. Set FLEET_DATABASE_URL as the server has it, or unset it for the embedded one.',
    );
  }
}

export async function runMaintenance(task: keyof typeof tasks, argument: string): Promise<void> {
  const config = readConfig(process.env);
  await requireData(config);
  if (!config.databaseUrl && (await isFolderInUse(config.dataDir)))
    return askRunningServer(config.dataDir, { task, argument });
  const features = await assemble(config, { serve: false });
  await tasks[task](features, argument, console.log).finally(features.platform.lifecycle.stop);
}
