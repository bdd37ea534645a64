import { orgRoutes, userRoutes } from '@fleet/core/accounts';
import { driverRoutes, vehicleRoutes } from '@fleet/core/fleet';
import { personalDataRoutes } from '@fleet/core/operations';
import { uniqueEmail } from '@fleet/server/testing';
import { serverForFile } from '@fleet/server/testing/shared-server';
import { expect, test } from 'vitest';
import { addOneOfEach } from '../../system/testing/one-of-each';

const server = await serverForFile();
const entriesOf = async ({ admin }) => (await admin.call(orgRoutes.auditLog)).items;

test('it says who changed whom, and forgets the name of an erased driver', async () => {
  const org = await server.newOrg();
  const { id } = await org.addDriver({ name: 'Private Name' });
  await org.admin.attempt(vehicleRoutes.create, { body: { plate: '', type: 'van' } });
  expect(await entriesOf(org)).toMatchObject([
    { userName: 'Test Admin', action: 'Add a driver', targetId: id, targetName: 'Private Name' },
  ]);
  await org.admin.call(driverRoutes.remove, { params: { id } });
  await org.admin.call(personalDataRoutes.erase, { params: { id } });
  expect(JSON.stringify(await entriesOf(org))).not.toContain('Private Name');
});

test('it keeps each role that a user was given, also after their removal', async () => {
  const org = await server.newOrg();
  const email = uniqueEmail();
  const { id } = await org.admin.call(userRoutes.invite, { body: { email, role: 'manager' } });
  await org.admin.call(userRoutes.update, { params: { id }, body: { role: 'admin' } });
  await org.admin.call(userRoutes.remove, { params: { id } });
  expect(await entriesOf(org)).toMatchObject(
    [null, 'admin', 'manager'].map((role) => ({ targetName: email, role })),
  );
});

test('it names each kind of record that has a name', async () => {
  const org = await server.newOrg();
  await addOneOfEach(org);
  const named = (await entriesOf(org)).filter(({ targetName }) => targetName);
  expect(new Set(named.map(({ collection }) => collection))).toEqual(
    new Set(['users', 'vehicles', 'devices', 'drivers', 'places', 'requirements']),
  );
});
