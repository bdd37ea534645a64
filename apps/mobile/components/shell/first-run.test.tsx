// The phone's side of getting started: server address, account, fleet, and signing out.
import { meRoutes, userRoutes } from '@fleet/core/accounts';
import { deviceRoutes, driverRoutes, vehicleRoutes } from '@fleet/core/fleet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getItemAsync } from 'expo-secure-store';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { openScreen } from '@/lib/navigation';
import { cacheKey, useSession } from '@/lib/session';
import {
  answerNextAlert,
  fill,
  newOrg,
  openApp,
  press,
  serverUrl,
  setAirplaneMode,
  TEST_PASSWORD,
  uniqueEmail,
} from '@/testing';

async function joinServer(address = serverUrl) {
  await fill('Server address', address);
  await press('Continue');
}

test('Check 1: a new admin creates an organization and a vehicle that has no position yet', async () => {
  await openApp('/');
  await joinServer();
  await press('Create an account');
  await fill('Your name', 'First Admin');
  await fill('Email', uniqueEmail());
  await fill('Password', TEST_PASSWORD);
  await press('Create account');
  await fill('Organization name', 'Harbour Freight');
  expect(screen.getByText('Europe/Berlin')).toBeOnTheScreen();
  await press('Create organization');
  await screen.findByText('No vehicles yet');
  await press('Add vehicle');
  await fill('Plate', 'HF 1001');
  await press('Save');
  expect(await screen.findAllByText('HF 1001')).toHaveLength(1);
  act(() => openScreen('/map'));
  expect(await screen.findAllByText(/No position yet/)).not.toHaveLength(0);
});

test('Check 8: a second device with the same serial shows an error and is not saved', async () => {
  const org = await newOrg();
  const first = await org.addDevice();
  await openApp('/devices/new', org.admin);
  await fill('Serial number', first.serial);
  await press('Save');
  await screen.findByText('A device with this serial number already exists');
  expect((await org.admin.call(deviceRoutes.list)).items).toHaveLength(1);
});

test("Check 12: another organization's vehicle is a 404", async () => {
  const theirs = await (await newOrg()).addVehicle({ plate: 'THEIRS 1' });
  const { admin } = await newOrg();
  expect((await admin.attempt(vehicleRoutes.read, { params: theirs })).status).toBe(404);
  await openApp(`/vehicles/${theirs.id}`, admin);
  await screen.findByText('Not found');
  expect(screen.queryByText('THEIRS 1')).toBeNull();
});

test('a link waits for sign-in, the address is asked once, and signing out clears the phone', async () => {
  const org = await newOrg();
  await openApp('/settings');
  await joinServer();
  await fill('Email', org.admin.user.email);
  await fill('Password', TEST_PASSWORD);
  await press('Sign in');
  await screen.findByText('Change password');
  const token = await getItemAsync('session.token');
  const plainStorage = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(await plainStorage()).not.toContain(token);

  await press('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect(await plainStorage()).not.toContain(org.admin.user.email));
  expect(await getItemAsync('session.token')).toBeNull();
  await openApp('/');
  await screen.findByRole('button', { name: 'Sign in' });
});

test('a pasted invite link names the server and joins the organization', async () => {
  const org = await newOrg({ name: 'Harbour Freight' });
  const { inviteUrl } = await org.admin.call(userRoutes.invite, {
    body: { email: uniqueEmail(), role: 'safety' },
  });
  await openApp('/');
  await joinServer(inviteUrl);
  await screen.findByText('Join Harbour Freight');
  await fill('Your name', 'New Officer');
  await fill('Password', TEST_PASSWORD);
  await press('Join');
  await waitFor(async () => expect(await getItemAsync('session.token')).not.toBeNull());
  expect((await org.admin.call(userRoutes.list)).items).toContainEqual(
    expect.objectContaining({ name: 'New Officer', invited: false }),
  );
});

test("joining as someone else leaves nothing of the last user's on the phone", async () => {
  const [before, after] = [await newOrg(), await newOrg()];
  const email = uniqueEmail();
  const { inviteUrl } = await after.admin.call(userRoutes.invite, {
    body: { email, role: 'safety' },
  });
  await openApp(inviteUrl.replace(new URL(inviteUrl).origin, ''), before.admin);
  await AsyncStorage.setItem(cacheKey('left-behind'), 'private');
  await fill('Your name', 'New Officer');
  await fill('Password', TEST_PASSWORD);
  await press('Join');
  await waitFor(() => expect(JSON.stringify(useSession.getState().account)).toContain(email));
  expect(await AsyncStorage.getItem(cacheKey('left-behind'))).toBeNull();
  await waitFor(async () => expect((await before.admin.attempt(meRoutes.read)).status).toBe(401));
  await screen.findByText('No vehicles yet');
});

test("the system's date picker gives the same day far from UTC, and a failed save loses nothing", async () => {
  const org = await newOrg({ timeZone: 'Pacific/Auckland' });
  await openApp('/drivers/new', org.admin);
  await fill('Name', 'Night Driver');
  await fill('License number', 'N-1');
  await press('License expiry: Choose');
  const picker = screen.UNSAFE_getAllByType(DateTimePicker).find(({ props }) => props.isVisible);
  fireEvent(picker, 'confirm', new Date(2031, 2, 8, 23, 30));

  setAirplaneMode(true);
  await press('Save');
  await screen.findByText(/Cannot reach the server/);
  const asked = answerNextAlert('Cancel');
  act(() => router.replace('/drivers'));
  expect(asked).toHaveBeenCalledWith('Discard changes?', expect.anything(), expect.anything());
  setAirplaneMode(false);
  await press('Save');
  await screen.findByText('Driver added');
  expect((await org.admin.call(driverRoutes.list)).items).toMatchObject([
    { name: 'Night Driver', licenseExpiry: '2031-03-08' },
  ]);
});

test("a moment is picked on the organization's clocks, wherever the phone is", async () => {
  const org = await newOrg({ timeZone: 'Pacific/Auckland' });
  await openApp('/footage/new?at=2020-01-05T11:30:00Z', org.admin);
  await press(/Jan 6, 2020, 00:\d\d$/);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  expect([picker.props.date.getDate(), picker.props.date.getHours()]).toEqual([6, 0]);
  fireEvent(picker, 'confirm', new Date(2020, 0, 7, 23, 45));
  await screen.findByText('Jan 7, 2020, 23:45');
});

test('every admin screen opens with its data', async () => {
  const org = await newOrg();
  const { vehicle, device } = await org.addPairedVehicle({ plate: 'HF 7' }, { protocol: 'osmand' });
  await openApp('/more', org.admin);
  await screen.findByText('Audit log');
  for (const [path, text] of [
    ['/devices', device.serial],
    [`/devices/${device.id}`, 'Server URL'],
    [`/devices/${device.id}/edit`, 'Remove device'],
    [`/vehicles/${vehicle.id}/edit`, 'Archive vehicle'],
    ['/users', 'Test Admin (you)'],
    ['/organization', 'Distance unit'],
    ['/audit-log', 'Add a vehicle: HF 7'],
  ]) {
    act(() => router.push(path));
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});
