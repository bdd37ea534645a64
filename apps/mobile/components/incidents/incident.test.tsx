// Incident Detail on the phone: its review, and its clip in the native player.
import { readFileSync } from 'node:fs';
import { eventRoutes } from '@fleet/core/safety';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { StillFrame } from '@/components/video/still-frame';
import { queryClient } from '@/lib/api';
import { newOrg, openApp, press } from '@/testing';
import { hiddenPlayers } from '@/testing/video';
import { eventBody, staffedVehicle } from '../../../server/src/safety/testing/scenes';

const stateIs = (state) =>
  waitFor(() => expect(screen.getByTestId('incident-state')).toHaveTextContent(state));

test('Check 5: acknowledge, assign and close in order; a manager cannot reopen', async () => {
  const org = await newOrg();
  const event = await (await staffedVehicle(org)).report();
  const manager = await org.addUser('manager');
  await openApp(`/incidents/${event.id}`, manager);
  await stateIs(/Open/);
  await press('Acknowledge');
  await stateIs(/Acknowledged/);
  await press('Assign');
  await screen.findByText('Assign incident');
  fireEvent.press(screen.getAllByRole('button', { name: 'Assign' }).at(-1));
  await stateIs(/Assigned/);
  await press('Close incident');
  await stateIs(/Closed/);
  expect(screen.queryByRole('button', { name: 'Reopen' })).toBeNull();
  expect((await manager.attempt(eventRoutes.reopen, { params: event })).status).toBe(403);
});

test('Check 6: a false positive takes the score from 97.5 to 100', async () => {
  const org = await newOrg();
  const { drive, report } = await staffedVehicle(org);
  await drive(200);
  const event = await report();
  await openApp('/drivers', org.admin);
  await screen.findByText('97.5');
  act(() => router.push(`/incidents/${event.id}`));
  await press('Mark false positive');
  await stateIs(/False positive/);
  await press('Back');
  await screen.findByText('100');
});

test('Check 9: a distraction event of a driver without consent has no driver', async () => {
  const org = await newOrg();
  const { report } = await staffedVehicle(org, { consentAt: null });
  expect((await report({ type: 'distraction' })).driverId).toBeNull();
  await openApp('/alerts', org.admin);
  expect(await screen.findByTestId('event-row')).toHaveTextContent(
    /Distraction.*Van 12 · No driver/,
  );
});

test('Check 7: a pending clip turns into a player that the controls steer', async () => {
  const org = await newOrg();
  const { device } = await org.addPairedVehicle({}, { cameras: ['road'] });
  const body = eventBody();
  const { eventId, clips } = await device.api.call(eventRoutes.report, { body });
  await openApp(`/incidents/${eventId}`, org.admin);
  await screen.findByText('Clip not yet available');

  const startTs = new Date(Date.parse(body.ts) - 2000).toISOString();
  const footage = readFileSync('../../assets/footage/road.h264');
  await device.api.send(
    'PUT',
    `/api/ingest/clips/${clips[0].id}?startTs=${startTs}`,
    new Uint8Array(footage),
  );
  const { player } = (await screen.findByTestId('video')).props;
  await waitFor(() => expect(player.playing).toBe(true));
  expect((await fetch(player.source)).headers.get('content-type')).toBe('video/mp4');

  await press('Go to the event');
  expect(player).toMatchObject({ playing: false, currentTime: 2 });
  await screen.findByText('The event');
});

test('a list of clip pictures holds one decoder at a time, and outlasts a broken clip', async () => {
  render(
    <QueryClientProvider client={queryClient}>
      <StillFrame url="broken" />
      <StillFrame url="whole" />
    </QueryClientProvider>,
  );
  async function onlyPlayerOf(source) {
    await waitFor(() => expect([...hiddenPlayers]).toMatchObject([{ source }]));
    return [...hiddenPlayers][0];
  }
  (await onlyPlayerOf('broken')).emit('statusChange', { error: { message: 'No decoder' } });
  (await onlyPlayerOf('whole')).emit('sourceLoad');
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'whole' }),
  );
  expect(hiddenPlayers.size).toBe(0);
});
