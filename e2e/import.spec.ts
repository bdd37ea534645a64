// Importing a spreadsheet in the browser.
import { driverRoutes, vehicleRoutes } from '@fleet/core/fleet';
import {
  button,
  choose,
  chooseFile,
  expect,
  expectAccessible,
  photograph,
  savedBy,
  shown,
  test,
} from './support';

test('a vehicle list is mapped, previewed and imported without its bad rows', async ({
  page,
  org,
  open,
}) => {
  const plates = async () =>
    (await org.admin.call(vehicleRoutes.list)).items.map(({ plate }) => plate);
  await open('/import');
  expect((await savedBy(button(page, 'Excel template'))).name).toBe('vehicles.xlsx');
  await photograph(page, 'import-start');

  await chooseFile(page, 'empty.csv', 'text/csv', '');
  await expect(page.getByRole('alert')).toHaveText(/empty.csv: The file is empty/);
  await chooseFile(
    page,
    'fleet.csv',
    'text/csv',
    'Our fleet\n\nMark;Unit;Depot\nAB-1;Van 1;North\n;Van 2;North\nCD-2;Van 3;South\nab 1;Van 4;South\n',
  );
  await expect(page.getByRole('alert')).toContainText('no plate column');
  await choose(page, 'Plate', 'Mark');
  await expect(page.getByTestId('import-error')).toHaveText([
    'Row 5The plate is blank.',
    'Row 7Plate "ab 1" is repeated from row 4.',
  ]);
  await photograph(page, 'import-preview');
  await expectAccessible(page);
  expect(await plates()).toEqual([]);

  await button(page, 'Import 2 rows').click();
  await expect(shown(page, 'Imported fleet.csv.')).toBeVisible();
  await photograph(page, 'import-done');
  expect(await plates()).toEqual(['AB-1', 'CD-2']);
});

test('an ambiguous date is asked about, and a long import shows its progress', async ({
  page,
  org,
  open,
}) => {
  const rows = Array.from({ length: 600 }, (_, n) => `Driver ${n},L${n},03/04/2031`);
  const file = ['Name,Licence No,Expires', ...rows].join('\r\n');
  await open('/import?kind=drivers');
  await chooseFile(page, 'drivers.csv', 'text/csv', file);
  await expect(page.getByText(/such as 03\/04\/2031 can be read both ways/)).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
  await photograph(page, 'import-question');
  await page.getByRole('radio', { name: 'Month first' }).click();

  // The answer is held back until the page has shown the server's progress.
  await button(page, 'Import 600 rows').waitFor();
  await page.route('**/api/imports/drivers?*', async (route) => {
    const response = await route.fetch({ postData: file });
    await expect(shown(page, '600 of 600 rows')).toBeVisible();
    await route.fulfill({ response });
  });
  await button(page, 'Import 600 rows').click();
  await expect(shown(page, 'Imported drivers.csv.')).toBeVisible();
  const { items } = await org.admin.call(driverRoutes.list, { query: { limit: 1 } });
  expect(items).toMatchObject([{ licenseExpiry: '2031-03-04' }]);
});
