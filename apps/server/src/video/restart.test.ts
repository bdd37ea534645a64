// An upload that one server began is finished by another.
import { createTestStorage, startTestServer } from '@fleet/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { addCameraVehicle, sha256, shortMp4 } from './testing/dashcam';

test('acknowledged parts outlast their server', async () => {
  const storage = await createTestStorage();
  const first = await startTestServer({ storage });
  const van = await addCameraVehicle(first, await first.newOrg());
  const { ids } = await van.raise();
  const mp4 = await shortMp4();
  await van.put(ids.road, mp4.subarray(0, 3000), {}, `bytes 0-2999/${mp4.length}`);
  await first.close();

  const second = await startTestServer({ storage });
  onTestFinished(() => second.close().then(storage.remove));
  const answer = await second
    .api(van.device.key)
    .send('PUT', `/api/ingest/clips/${ids.road}`, mp4.subarray(3000), {
      'content-range': `bytes 3000-${mp4.length - 1}/${mp4.length}`,
    });
  expect(await answer.json()).toMatchObject({ status: 'ready', sha256: sha256(mp4) });
});
