// One organization's records do not exist for another.
import { expect, shown, test } from '../support';

test("Check 12: another organization's vehicle is a 404", async ({ page, server, open }) => {
  const theirs = await (await server.newOrg()).addVehicle({ plate: 'THEIRS 1' });
  for (const path of [`/vehicles/${theirs.id}`, `/vehicles/${theirs.id}/edit`]) {
    const answer = page.waitForResponse(`**/api/vehicles/${theirs.id}`);
    await open(path);
    expect((await answer).status()).toBe(404);
    await expect(shown(page, 'Not found')).toBeVisible();
    await expect(page.getByText('THEIRS 1')).toHaveCount(0);
  }
});
