// Vehicle lists as a city published them.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { vehicleRoutes } from '@fleet/core/fleet';
import { startTestServer } from '@fleet/server/testing';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { afterAll, expect, it } from 'vitest';
import { sendImport } from './testing/send';

const roster = (name: string) =>
  readFileSync(join(process.env.FLEET_FIELD_DATA!, 'rosters', name), 'utf8');
const active = roster('seattle-active-fleet.csv');
const records: string[][] = parse(active);
const plates = records.map((record) => record[1]!.trim());

const server = await startTestServer();
afterAll(() => server.close());

it.each([
  ['as published', active, 0],
  ['with semicolons', stringify(records, { delimiter: ';' }), 0],
  [
    'with a byte-order mark and CRLF',
    stringify(records, { bom: true, record_delimiter: 'windows' }),
    0,
  ],
  ['with upper-case headers', active.replace(/.*/, (header) => header.toUpperCase()), 0],
  ['with empty rows', active.replace('\n', '\n\n,,,\n'), 2],
  ['with a title row', `Active fleet, 2015\n${active}`, 1],
])('imports the active fleet %s', async (_, file, rowsAdded) => {
  const { admin } = await server.newOrg();
  const { created, errors } = await sendImport(admin, 'vehicles', file);
  const reported = (reason: RegExp) =>
    errors.filter(({ message }) => reason.test(message)).map(({ row }) => row);
  const rowsWhere = (test: (plate: string, index: number) => boolean) =>
    plates.flatMap((plate, index) => (test(plate, index) ? [index + 1 + rowsAdded] : []));

  expect([created, reported(/blank/).length, reported(/repeated/).length, errors.length]).toEqual([
    172, 17, 10, 27,
  ]);
  expect(reported(/blank/)).toEqual(rowsWhere((plate) => !plate));
  expect(reported(/repeated/)).toEqual(
    rowsWhere((plate, index) => !!plate && plates.indexOf(plate) < index),
  );

  const [unit, plate] = records[1]!;
  const { items } = await admin.call(vehicleRoutes.list, { query: { search: plate } });
  expect(items).toMatchObject([{ name: unit, group: records[1]![6], type: 'other' }]);
  expect(await sendImport(admin, 'vehicles', file)).toMatchObject({ created: 0, updated: 0 });
});

it.each(['seattle-surplus-auction-list.csv', 'geotab-import-devices-template.csv'])(
  'refuses %s for having no plate column',
  async (name) => {
    const { admin } = await server.newOrg();
    await expect(sendImport(admin, 'vehicles', roster(name))).rejects.toThrow(
      /422.*no plate column/,
    );
  },
);
