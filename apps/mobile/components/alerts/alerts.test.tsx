// The phone's side of alerts: notifications, the swipe, and actions taken offline.
import { authRoutes, meRoutes } from '@fleet/core/accounts';
import { eventRoutes } from '@fleet/core/safety';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { createLocalChannel, usePush } from '@/lib/push';
import { syncQueue } from '@/lib/queue';
import {
  apiClient,
  fill,
  newOrg,
  openApp,
  press,
  serverUrl,
  setAirplaneMode,
  TEST_PASSWORD,
} from '@/testing';
import { staffedVehicle } from '../../../server/src/safety/testing/scenes';

const stored = (key: string) =>
  waitFor(async () => expect(await AsyncStorage.getItem(key)).not.toBeNull());

const queuedKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queued.'));

/** A manager with one open alert on screen. */
async function inboxWithAlert() {
  const org = await newOrg();
  const params = await (await staffedVehicle(org)).report();
  const manager = await org.addUser('manager', 'Mia');
  await openApp('/alerts', manager);
  await screen.findByText('Fatigue');
  const history = async () => (await org.admin.call(eventRoutes.history, { params })).items;
  return { org, manager, params, history };
}

async function addNote(text: string) {
  await press(/^Fatigue/);
  await press('Add note');
  await fill('Note', text);
  await press('Save note');
  await screen.findByText('Mia added a note');
}

afterEach(() => usePush.setState(usePush.getInitialState(), true));

test('Check 4: a fatigue event is pushed, shows as critical and open, and its notification opens it', async () => {
  const org = await newOrg();
  const { report } = await staffedVehicle(org);
  const manager = await org.addUser('manager');
  await manager.call(meRoutes.update, { body: { notifyMin: 'critical' } });
  await openApp('/alerts', manager);
  await stored('cache.notice-cursor');

  await report({ type: 'harsh_brake' });
  await report({ type: 'fatigue' });
  await waitFor(() =>
    expect(screen.getAllByTestId('event-row')[0]).toHaveTextContent(/Fatigue.*Critical.*Open/),
  );
  const shown = jest.mocked(Notifications.scheduleNotificationAsync);
  await waitFor(() => expect(shown).toHaveBeenCalled());
  const [[request], ...others] = shown.mock.calls;
  expect([request.content.title, others]).toEqual(['Fatigue: Van 12', []]);
  await waitFor(async () =>
    expect((await manager.call(meRoutes.read)).pushToken).toMatch(/^live:/),
  );

  const [onTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall;
  act(() => onTap({ notification: { request } }));
  await screen.findByRole('button', { name: 'Mark false positive' });
});

test('a tapped notification that starts the app opens its incident', async () => {
  const org = await newOrg();
  const { id } = await (await staffedVehicle(org)).report();
  const request = { content: { data: { link: `/incidents/${id}` } } };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValueOnce({ notification: { request } });
  await openApp('/', org.admin);
  await screen.findByRole('button', { name: 'Mark false positive' });
});

test('a new Android phone, which calls the permission denied, is still asked for it', async () => {
  const permission = jest.mocked(Notifications.getPermissionsAsync);
  await permission.withImplementation(
    async () => ({ status: 'denied', granted: false, canAskAgain: true }),
    async () => {
      await openApp('/alerts', (await newOrg()).admin);
      await screen.findByRole('button', { name: 'Turn on' });
      jest.mocked(Notifications.requestPermissionsAsync).mockClear();
      await press('Turn on');
      await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
    },
  );
});

test('a denied permission shows the banner, and critical alerts appear in the app', async () => {
  const channel = createLocalChannel('denied');
  usePush.setState({ channel });
  await openApp('/alerts', (await newOrg()).admin);
  await screen.findByText(/critical events appear only in the app/);
  act(channel.sendTest);
  await screen.findByText('Test alert');
});

test('Check 11: an alert swiped in airplane mode is acknowledged on the server after reconnecting', async () => {
  const { org, params, history } = await inboxWithAlert();
  await stored('cache.inbox');
  setAirplaneMode(true);
  fireEvent(screen.getByTestId('event-row'), 'swipeableOpen');
  await screen.findByText('Pending');

  await openApp('/alerts');
  await screen.findByText('Pending');
  expect(await history()).toEqual([]);

  setAirplaneMode(false);
  await screen.findByText('No open alerts');
  expect((await org.admin.call(eventRoutes.read, { params })).state).toBe('acknowledged');
  expect(await history()).toHaveLength(1);
});

test('a late acknowledgement is dropped quietly, and a note is stored once', async () => {
  const { org, params, history } = await inboxWithAlert();
  setAirplaneMode(true);
  await press('Acknowledge Fatigue, Van 12');
  await addNote('From the tunnel');
  const queued = await AsyncStorage.multiGet(await queuedKeys());
  await org.admin.call(eventRoutes.falsePositive, { params });
  setAirplaneMode(false);
  await waitFor(async () => expect(await queuedKeys()).toEqual([]));

  // As if the app had died after sending, before it could forget them.
  await AsyncStorage.multiSet(queued);
  await syncQueue();
  expect(await queuedKeys()).toEqual([]);
  expect(await history()).toMatchObject([{ action: 'falsePositive' }, { text: 'From the tunnel' }]);
  expect(screen.queryByText(/was not saved/)).toBeNull();
});

test('a queued note outlasts a 401, and is sent only as its author', async () => {
  const { org, manager, history } = await inboxWithAlert();
  setAirplaneMode(true);
  await addNote('Mine');
  await manager.call(authRoutes.logout);
  setAirplaneMode(false);
  await screen.findByRole('button', { name: 'Sign in' });

  await openApp('/alerts', org.admin);
  await screen.findByText('Fatigue');
  await syncQueue();
  expect(await history()).toEqual([]);

  const body = { email: manager.user.email, password: TEST_PASSWORD };
  const { token } = await apiClient(serverUrl).call(authRoutes.login, { body });
  await openApp('/alerts', apiClient(serverUrl, token));
  await waitFor(async () =>
    expect(await history()).toMatchObject([{ userName: 'Mia', text: 'Mine' }]),
  );
});
