// A compliance clerk's day, on a phone and at a desk, from an empty organization to an audit.
import { MINUTE, shiftDay } from '@fleet/core/common';
import { driverRoutes } from '@fleet/core/fleet';
import { Journey } from '@fleet/core/testing';
import { unzipSync } from 'fflate';
import { extractText } from 'unpdf';
import { samplePdf } from '../../apps/server/src/compliance/testing/clerk';
import {
  backToTabs,
  button,
  choose,
  chooseFile,
  openTab,
  savedBy,
  expect,
  expectAccessible,
  field,
  photograph,
  shown,
  test,
  viewports,
} from '../support';

for (const size of ['phone', 'desk'] as const) {
  test(`a clerk's day, at ${size} size`, async ({ page, server, org, open }) => {
    const day = (days: number) => shiftDay(server.clock.today(org.timeZone), days);
    const rows = page.getByTestId('check-row').filter({ visible: true });
    const { device } = await org.addPairedVehicle({ name: 'Truck 7', type: 'truck' });
    await page.setViewportSize(viewports[size]);

    await test.step('adopt the US set', async () => {
      await open('/compliance');
      await photograph(page, 'empty');
      await button(page, 'Choose a preset').click();
      await button(page, 'United States').click();
      await expect(shown(page, /not legal advice/)).toBeVisible();
      await expectAccessible(page);
      await photograph(page, 'presets');
      await button(page, 'Adopt 7 requirements').click();
      await expect(rows).toHaveText([/Truck 7.*Periodic inspection.*No record/]);
    });

    await test.step('import drivers', async () => {
      await page.goto('/import?kind=drivers');
      const list = `Name;License number;License expiry\nДарья Орлова;A1;${day(400)}\nSam Okafor;B2;${day(9)}\n`;
      await chooseFile(page, 'drivers.csv', 'text/csv', list);
      await button(page, 'Import 2 rows').click();
      await expect(shown(page, 'Imported drivers.csv.')).toBeVisible();
      await backToTabs(page);
    });

    await test.step('find who lacks a medical certificate, and record one with its PDF', async () => {
      await openTab(page, 'Compliance');
      await button(page, /^Missing \d+$/).click();
      if (size === 'phone') await button(page, 'Filters').click();
      await choose(page, 'Requirement', 'Medical certificate');
      await expect(rows).toHaveText([/Sam Okafor/, /Дарья Орлова/]);
      await button(page, 'Record Medical certificate for Дарья Орлова').click();
      await field(page, 'New expiry date').fill(day(700));
      await button(page, 'Save record').click();
      await expect(page.getByRole('alert')).toHaveText('Attach the document');
      await chooseFile(page, 'medical.pdf', 'application/pdf', samplePdf('medical'));
      await expect(shown(page, 'medical.pdf')).toBeVisible();
      await expectAccessible(page);
      await photograph(page, 'complete');
      await button(page, 'Save record').click();
      await expect(rows).toHaveText([/Sam Okafor/]);
    });

    await test.step("renew this month's license", async () => {
      await button(page, 'Medical certificate').click();
      await button(page, 'Any requirement').click();
      await button(page, /^Due soon 1$/).click();
      await expect(rows).toHaveText([/Sam Okafor.*Driving license.*Due in 9 days/]);
      await button(page, /^Complete Driving license for Sam Okafor/).click();
      await field(page, 'New expiry date').fill(day(1800));
      await button(page, 'Save record').click();
      await expect(rows).toHaveCount(0);
      const { items } = await org.admin.call(driverRoutes.list, { query: { search: 'B2' } });
      expect(items).toMatchObject([{ licenseExpiry: day(1800) }]);
    });

    await test.step('fail an inspection', async () => {
      await button(page, /^Missing \d+$/).click();
      await button(page, 'Record Periodic inspection for Truck 7').click();
      await page.getByRole('radio', { name: 'Failed' }).click();
      await field(page, 'Note').fill('Brake lining worn through');
      await button(page, 'Save failure').click();
      await button(page, /^Failed 1$/).click();
      await expect(rows).toHaveText([/Truck 7.*Unfit/]);
    });

    await test.step('see that truck flagged when it moves', async () => {
      await openTab(page, 'Map');
      const { positions } = new Journey(Date.now() - MINUTE, { everyS: 5 }).drive(1, 50);
      await device.api.send('POST', '/api/ingest/positions', { positions });
      await page.getByLabel('Truck 7, Moving, unfit to drive').click();
      await expect(
        shown(page, 'Truck 7 is unfit to drive: Periodic inspection failed'),
      ).toBeVisible();
      await photograph(page, 'map-unfit');
      await page.goto('/notices');
      await expect(
        shown(page, 'Truck 7 started a trip while unfit to drive').first(),
      ).toBeVisible();
      await backToTabs(page);
    });

    await test.step("give an auditor ten files, a leaver's among them", async () => {
      const others = Array.from({ length: 9 }, (_, index) => `Audited ${index + 1}`);
      for (const name of [...others, 'Not asked for']) await org.addDriver({ name });
      const [leaver] = (await org.admin.call(driverRoutes.list, { query: { search: 'A1' } })).items;
      await org.admin.call(driverRoutes.remove, { params: { id: leaver?.id ?? '' } });
      await openTab(page, 'Compliance');
      await button(page, 'Audit pack').click();
      await page.getByRole('radio', { name: 'Chosen files' }).click();
      await expect(page.getByRole('radio', { name: 'A group' })).toHaveCount(0);
      for (const name of [...others, 'Дарья Орлова']) await choose(page, 'Vehicle or driver', name);
      await expectAccessible(page);
      await photograph(page, 'audit-pack');
      const files = Object.entries(unzipSync((await savedBy(button(page, 'Download ZIP'))).bytes));
      expect(files.map(([name]) => name)).toEqual([
        'report.pdf',
        expect.stringMatching(/^drivers\/Дарья Орлова .* medical\.pdf$/),
        'SHA256SUMS',
      ]);
      expect(Buffer.from(files[1]?.[1] ?? [])).toEqual(samplePdf('medical'));
      const { text } = await extractText(files[0][1], { mergePages: true });
      for (const name of [...others, 'Дарья Орлова']) expect(text).toContain(name);
      expect(text).not.toContain('Not asked for');
    });
  });
}
