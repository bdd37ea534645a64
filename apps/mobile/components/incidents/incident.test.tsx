// Incident Detail on the phone: the native player is given the clip, and the controls steer it.
import { readFileSync } from 'node:fs';
import { eventRoutes } from '@fleet/core/safety';
import { screen, waitFor } from '@testing-library/react-native';
import { newOrg, openApp, press } from '@/testing';
import { eventBody } from '../../../server/src/safety/testing/scenes';

test('a pending clip turns into a player that the controls steer', async () => {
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
  const { player } = (await screen.findByTestId('video', {}, { timeout: 20_000 })).props;
  await waitFor(() => expect(player.playing).toBe(true));
  expect((await fetch(player.source)).headers.get('content-type')).toBe('video/mp4');

  await press('Go to the event');
  expect(player).toMatchObject({ playing: false, currentTime: 2 });
  await screen.findByText('The event');
});
