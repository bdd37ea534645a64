// Compliance on a phone: the license item, and an inspection photographed with the camera.
import { meRoutes } from '@fleet/core/accounts';
import { dayOf, shiftDay } from '@fleet/core/common';
import {
  complianceRecordRoutes,
  complianceViewRoutes,
  MAX_BULK,
  requirementRoutes,
} from '@fleet/core/compliance';
import { render, screen } from '@testing-library/react-native';
import { MemberContext, type Member } from '@/lib/session';
import { answerNextAlert, fill, newOrg, openApp, press } from '@/testing';
import { disk } from '@/testing/files';
import { BulkBar } from './overview/BulkBar';

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({
    assets: [{ uri: 'file:///photo' }],
  }),
}));

test('Check 10: a license that expires in 20 days is due soon, in the list and the calendar', async () => {
  const org = await newOrg();
  await org.addDriver({
    name: 'Dana Reyes',
    licenseExpiry: shiftDay(dayOf(Date.now(), 'UTC'), 20),
  });
  await openApp('/compliance', org.admin);
  const [, license] = await screen.findAllByTestId('check-row');
  expect(license).toHaveTextContent(/Dana Reyes.*Driving license.*Due soon.*Due in 20 days/);
  await press('Calendar', 'radio');
  expect(await screen.findByText('Nothing due on this day')).toBeTruthy();
});

test('a failed inspection with a photo grounds the truck until it is undone', async () => {
  const org = await newOrg();
  const truck = await org.addVehicle({ name: 'Truck 7', type: 'truck' });
  await org.admin.call(requirementRoutes.adopt, { body: { set: 'us' } });
  await openApp(`/compliance/${truck.id}`, org.admin);
  await press(/Periodic inspection/);
  await press('Add record');
  await press('Failed', 'radio');
  disk.set('file:///photo', Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex'));
  await press('Take photo');
  await screen.findByText('photo.jpg');
  await press('Save failure');
  await screen.findByText('Truck 7 is unfit to drive until this is put right.');
  const history = await org.admin.call(complianceRecordRoutes.history, {
    query: { subjectId: truck.id },
  });
  expect(history.items).toMatchObject([
    { action: 'failed', documents: [{ mediaType: 'image/jpeg' }] },
  ]);

  answerNextAlert('Undo record');
  await press('Undo');
  expect(await screen.findByText('No record')).toBeTruthy();
});

test('removing a requirement asks once, even with unsaved edits', async () => {
  const { admin } = await newOrg();
  await admin.call(requirementRoutes.adopt, { body: { set: 'us' } });
  const rules = async () => (await admin.call(requirementRoutes.list)).items;
  const rule = (await rules()).find(({ builtIn }) => !builtIn)!;
  await openApp(`/requirements/${rule.id}`, admin);
  await fill('Title', 'Half typed');
  answerNextAlert('Remove');
  await press('Remove requirement');
  await screen.findByText('Driving license');
  expect(screen.queryByLabelText('Title')).toBeNull();
  expect((await rules()).map(({ id }) => id)).not.toContain(rule.id);
});

test('ticking more lines than a bulk action takes says so', async () => {
  const org = await newOrg();
  await org.addDriver();
  const { items } = await org.admin.call(complianceViewRoutes.worklist, { query: {} });
  const member = (await org.admin.call(meRoutes.read)) as Member;
  const barFor = (length: number) => (
    <MemberContext value={member}>
      <BulkBar checks={Array.from({ length }, () => items[0]!)} clear={jest.fn()} />
    </MemberContext>
  );
  render(barFor(MAX_BULK));
  expect(await screen.findByRole('button', { name: 'Set due date' })).toBeEnabled();
  screen.rerender(barFor(MAX_BULK + 1));
  expect(screen.getByText('201 selected; at most 200 at a time')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Set due date' })).toBeDisabled();
});
