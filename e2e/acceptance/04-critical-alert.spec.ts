// A critical event reaches a manager at once, and a lesser one waits in the inbox.
import { meRoutes } from '@fleet/core/accounts';
import { staffedVehicle } from '../../apps/server/src/safety/testing/scenes';
import { expect, test } from '../support';
import { watchNotifications } from '../support/notifications';

test('Check 4: a fatigue event is pushed, and shows in the inbox as critical and open', async ({
  page,
  org,
  open,
}) => {
  const { report } = await staffedVehicle(org);
  const manager = await org.addUser('manager');
  await manager.call(meRoutes.update, { body: { notifyMin: 'critical' } });
  const pushed = await watchNotifications(page, 'granted');
  await open('/alerts', manager);
  await expect(page.getByText('No open alerts')).toBeVisible();
  await expect.poll(async () => (await manager.call(meRoutes.read)).pushToken).toMatch(/^live:/);

  await pushed.ready();
  await report({ type: 'harsh_brake' });
  const { id } = await report({ type: 'fatigue' });
  await expect.poll(pushed.titles).toEqual(['Fatigue: Van 12']);
  await expect(page.getByTestId('event-row')).toHaveText([
    /Fatigue.*Van 12 · Ana Ruiz.*Critical.*Open/,
    /Harsh braking.*Warning.*Open/,
  ]);

  await pushed.clickLast();
  await expect(page).toHaveURL(`/incidents/${id}`);
});
