// An event moves through its states in order, and only an admin can reopen it.
import { eventRoutes } from '@fleet/core/safety';
import { staffedVehicle } from '../../apps/server/src/safety/testing/scenes';
import { button, expect, field, photograph, test } from '../support';

test('Check 5: acknowledge, assign and close in order; a manager cannot reopen', async ({
  page,
  org,
  open,
}) => {
  const event = await (await staffedVehicle(org)).report();
  const manager = await org.addUser('manager', 'Mia Berg');
  const state = page.getByTestId('incident-state');
  await open(`/incidents/${event.id}`, manager);

  await expect(state).toContainText('Open');
  await expect(button(page, /^(Assign|Close incident)$/)).toHaveCount(0);
  await button(page, 'Acknowledge').click();
  await expect(state).toContainText('Acknowledged');
  await button(page, 'Assign').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Assign', exact: true }).click();
  await expect(state).toContainText('Assigned');
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Called the driver, who has stopped for a break.');
  await button(page, 'Save note').click();
  await expect(page.getByTestId('log-entry').last()).toContainText(
    /Mia Berg added a note.*\d:\d\d/,
  );
  await photograph(page, 'incident-review');
  await button(page, 'Close incident').click();
  await expect(state).toContainText('Closed');
  await expect(page.getByTestId('log-entry')).toContainText([
    'Mia Berg acknowledged it',
    'Mia Berg assigned it to Mia Berg',
    'Called the driver',
    'Mia Berg closed it',
  ]);

  await expect(page.getByText('Only an admin can reopen this incident.')).toBeVisible();
  await expect(button(page, 'Reopen')).toHaveCount(0);
  expect((await manager.attempt(eventRoutes.reopen, { params: event })).status).toBe(403);

  await open(`/incidents/${event.id}`);
  await button(page, 'Reopen').click();
  await expect(state).toContainText('Open');
});
