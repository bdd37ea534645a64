#!/usr/bin/env node
// The `fleet` command.
import { existsSync } from 'node:fs';
import { OperatorError } from '@fleet/server/platform';
import { Command } from 'commander';
import { serve } from './serve';

if (existsSync('.env')) process.loadEnvFile();

const program = new Command('fleet').description('A self-hosted fleet telematics platform');
program.command('serve').description('run the server').action(serve);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
