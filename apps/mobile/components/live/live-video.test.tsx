// Live Video on a phone: the native player's source, its fallback, and going offline.
import { streamRoutes } from '@fleet/core/streaming';
import { positionRoutes } from '@fleet/core/tracking';
import { act, screen, waitFor } from '@testing-library/react-native';
import { newOrg, openApp, press, setAirplaneMode } from '@/testing';

const player = () => screen.getByTestId('video').props.player;

test('a tap starts low-latency HLS, an error falls back to plain, and airplane mode stops it', async () => {
  const org = await newOrg();
  const { device } = await org.addPairedVehicle({ name: 'Van 12' }, { cameras: ['road', 'cabin'] });
  const position = { ts: new Date().toISOString(), lat: 52.1, lon: 5.1, speedKmh: 62 };
  await device.api.call(positionRoutes.ingest, { body: { positions: [position] } });
  await openApp('/cameras', org.admin);
  await press(/^Van 12: Road Online, Cabin Online/);

  await screen.findByTestId('video');
  const { items } = await (await device.api.send('GET', '/api/ingest/commands')).json();
  const stream = await org.admin.call(streamRoutes.read, { params: { id: items[0].streamId } });
  expect(player()).toMatchObject({
    source: { uri: stream.url, contentType: 'hls' },
    muted: true,
    playing: true,
  });
  expect(screen.queryByText('LIVE')).toBeNull();
  act(() => player().emit('playingChange', { isPlaying: true }));
  expect(screen.getByText('LIVE')).toBeOnTheScreen();

  act(() => player().emit('statusChange', { status: 'error', error: { message: 'Low latency' } }));
  await waitFor(() =>
    expect(player()).toMatchObject({ source: { uri: stream.plainUrl }, playing: true }),
  );
  expect(screen.queryByText('LIVE')).toBeNull();
  act(() => player().emit('statusChange', { status: 'error', error: { message: 'No decoder' } }));
  await screen.findByText('Cannot play this video');

  setAirplaneMode(true);
  await screen.findByText('Live video is disabled while you are offline');
  expect(screen.queryByTestId('video')).toBeNull();
  setAirplaneMode(false);
});
