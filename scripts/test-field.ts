// Checks the product against real frames, streams, traces and fleet lists in a folder.
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { runVitest } from './run';

const [given] = process.argv.slice(2);
const folder = given && resolve(process.env.INIT_CWD ?? '.', given);
if (!folder || !existsSync(folder)) {
  console.error('Name the folder that holds the field data: npm run test:field -- DIR');
  process.exit(1);
}
await runVitest(['--project', 'field'], { FLEET_FIELD_DATA: folder });
