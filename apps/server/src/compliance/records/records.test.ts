// Documents, consent, audit packs, exports and a driver's personal data.
import { createHash } from 'node:crypto';
import { DAY, routeUrl } from '@fleet/core/common';
import {
  complianceRecordRoutes as records,
  complianceRoutes,
  complianceViewRoutes as views,
  consentRoutes,
  MAX_DOCUMENT_MB,
} from '@fleet/core/compliance';
import { driverRoutes, vehicleRoutes } from '@fleet/core/fleet';
import { startTestServer } from '@fleet/server/testing';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { newClerk, samplePdf } from '../testing/clerk';
import { pdfText } from '../testing/read-pdf';
import { DISCARD_JOB, documentKey, safeName } from './documents';

let server;
let clerk;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set('2027-03-10T12:00:00Z');
  clerk = await newClerk(server);
});

const get = (route, input) => clerk.admin.send('GET', routeUrl(route, input));
const bytesOf = async (route, input) =>
  new Uint8Array(await (await get(route, input)).arrayBuffer());
const report = async (query) =>
  pdfText(await bytesOf(records.auditPack, { query: { ...query, format: 'pdf' } }));
const isStored = async ({ id }) =>
  (await server.platform.files.size(documentKey(clerk.orgId, id))) !== undefined;
const medical = () =>
  clerk.require({ title: 'Medical', subject: 'driver', kind: 'license', renewal: 'printed' });

describe('documents', () => {
  test('are judged by content and size, whatever they claim to be', async () => {
    const status = async (content) =>
      (await clerk.sendUpload('scan.pdf', Buffer.from(content))).status;
    expect(await status('<!doctype html><p>Not a PDF</p>')).toBe(422);
    expect(await status('<svg xmlns="http://www.w3.org/2000/svg"/>')).toBe(422);
    expect(await status('')).toBe(422);
    expect(await status(samplePdf('x'.repeat(MAX_DOCUMENT_MB * 2 ** 20)))).toBe(413);
    const jpeg = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
    expect(await clerk.upload('photo.html', jpeg)).toMatchObject({
      name: 'photo.jpg',
      mediaType: 'image/jpeg',
    });
  });

  test('come back byte for byte, as a download that cannot run', async () => {
    const response = await get(records.download, { params: await clerk.upload('Справка.pdf') });
    expect(Buffer.from(await response.arrayBuffer())).toEqual(samplePdf());
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-disposition': expect.stringMatching(/^attachment/),
      'content-security-policy': expect.stringContaining('sandbox'),
      'x-content-type-options': 'nosniff',
    });
  });

  test('are thrown away after a day unless attached', async () => {
    const [kept, stray] = [await clerk.upload(), await clerk.upload()];
    const item = await clerk.addItem((await clerk.addVehicle()).id, clerk.day());
    await clerk.call(complianceRoutes.attach, { params: item, body: { documentIds: [kept.id] } });
    server.clock.advance(DAY + 1000);
    await server.platform.jobs.runNow(DISCARD_JOB);
    expect([await isStored(kept), await isStored(stray)]).toEqual([true, false]);
  });

  test('any name becomes one plain path segment', () => {
    const tricky = fc.string({
      unit: fc.constantFrom('.', '/', '\\', ':', ' ', '\n', '\0', 'é', '😀', 'a'),
      maxLength: 90,
    });
    fc.assert(
      fc.property(tricky, (name) =>
        /^[^\s./\\:\p{C}][^/\\:\p{C}]*\.pdf$/u.test(safeName(name, 'pdf')),
      ),
      { seed: 5 },
    );
  });
});

test("an edit of a driver's record shows in their history under the editor's name", async () => {
  const { id } = await clerk.addDriver({ consentAt: null });
  const edit = (body) => clerk.call(driverRoutes.update, { params: { id }, body });
  await edit({ licenseExpiry: '2031-05-05' });
  await edit({ consentAt: '2027-03-02' });
  await edit({ name: 'Renamed', consentAt: '2027-03-02' });
  await edit({ consentAt: null });
  const userName = 'Test Admin';
  expect(await clerk.history(id)).toMatchObject([
    { userName, action: 'edited', note: 'The consent date was cleared' },
    { userName, action: 'consented', day: '2027-03-02' },
    { userName, action: 'rescheduled', dueDate: '2031-05-05' },
    { userName, action: 'opened' },
  ]);
});

test('consent is a gap until it is signed, and again once it is withdrawn', async () => {
  const params = await clerk.addDriver({ name: 'Ζωή Παπαδοπούλου' });
  const change = (route, day, rest) => clerk.attempt(route, { params, body: { day, ...rest } });
  const gaps = () => clerk.worklist({ key: 'consent', status: 'missing' });
  expect(await gaps()).toHaveLength(1);
  expect(await pdfText(await bytesOf(consentRoutes.notice, { params }))).toContain(
    'For Ζωή Παπαδοπούλου',
  );
  expect((await change(consentRoutes.withdraw, clerk.day())).status).toBe(409);
  expect((await change(consentRoutes.give, clerk.day(1))).status).toBe(422);

  await change(consentRoutes.give, '2027-03-01', {
    documentIds: [(await clerk.upload('signed.pdf')).id],
  });
  await change(consentRoutes.give, '2027-03-03');
  expect(await gaps()).toEqual([]);
  expect((await change(consentRoutes.withdraw, '2027-03-05')).body).toMatchObject({
    inForce: false,
    periods: [{ givenOn: '2027-03-01', withdrawnOn: '2027-03-05' }],
  });
  expect(await gaps()).toHaveLength(1);
  expect((await change(consentRoutes.give, '2027-03-04')).status).toBe(422);
  expect((await clerk.history(params.id, 'consent')).at(-1).documents).toMatchObject([
    { name: 'signed.pdf' },
  ]);
  const manager = await clerk.addUser('manager');
  expect(
    (await manager.attempt(consentRoutes.give, { params, body: { day: clerk.day() } })).status,
  ).toBe(403);
});

describe('the audit pack', () => {
  test('shows each day as it stood, in any script, also for a leaver', async () => {
    const rule = await medical();
    const driver = await clerk.addDriver({
      name: 'Пётр Łukasz Ωμέγα',
      licenseExpiry: '2027-03-12',
    });
    server.clock.set('2027-03-20T12:00:00Z');
    await clerk.call(driverRoutes.update, {
      params: driver,
      body: { licenseExpiry: '2027-03-27' },
    });
    await clerk.record(driver.id, rule.id, {
      completedOn: '2027-03-15',
      nextDueDate: '2028-03-01',
    });
    server.clock.set('2027-03-25T12:00:00Z');
    await clerk.call(driverRoutes.remove, { params: driver });
    server.clock.set('2027-03-30T12:00:00Z');

    const on = (asOf) => report({ subjectId: driver.id, asOf });
    expect(await on('2027-03-09')).toContain('Was not yet on record');
    expect(await on('2027-03-12')).toContain('Driving license Due soon 2027-03-12 Medical Missing');
    expect(await on('2027-03-15')).toContain(
      'Driving license Overdue 2027-03-12 Unfit to drive Medical Current 2028-03-01',
    );
    expect(await on('2027-03-14')).not.toContain('Completed');
    const latest = await report({});
    expect(latest).toContain('Пётр Łukasz Ωμέγα');
    expect(latest).toContain('Left the fleet on 2027-03-25');
    expect(latest).toContain('Driving license Due soon 2027-03-27');
    expect((await get(records.auditPack, { query: { asOf: '2027-03-31' } })).status).toBe(422);
  });

  test('counts a failure from its day, also before its item was entered', async () => {
    const van = await clerk.addVehicle();
    const item = await clerk.addItem(van.id, '2028-01-01');
    await clerk.complete(item.id, { passed: false, completedOn: '2027-03-05' });
    const on = (asOf) => report({ subjectId: van.id, asOf });
    expect(await on('2027-03-04')).toContain('Was not yet on record');
    expect(await on('2027-03-05')).toContain('Inspection Failed 2028-01-01 Unfit to drive');
  });

  test('keeps the days past a usage limit after the limit is raised', async () => {
    const van = await clerk.addVehicle({ odometerKm: 5000 });
    const item = await clerk.addItem(van.id, '2028-01-01', { kind: 'service', dueKm: 6000 });
    server.clock.set('2027-03-12T12:00:00Z');
    await clerk.call(vehicleRoutes.update, { params: van, body: { odometerKm: 6500 } });
    server.clock.set('2027-03-15T12:00:00Z');
    await clerk.call(complianceRoutes.update, { params: item, body: { dueKm: 9000 } });

    const on = (asOf) => report({ subjectId: van.id, asOf });
    expect(await on('2027-03-11')).toContain('Service Current 2028-01-01');
    expect(await on('2027-03-14')).toContain('Service Overdue 2027-03-12 Past its usage limit');
    expect(await on('2027-03-15')).toMatch(/Service Current 2028-01-01.*from 6,000 km to 9,000 km/);
  });

  test("a group's ZIP holds its vehicles, their drivers and each standing document", async () => {
    const rule = await medical();
    const van = await clerk.addVehicle({ name: '../Van', group: 'North' });
    await clerk.addVehicle({ name: 'Elsewhere', group: 'South' });
    const driver = await clerk.addDriver({ name: 'Ана', currentVehicleId: van.id });
    const withScan = async (text) => ({
      nextDueDate: '2028-01-01',
      note: 'word '.repeat(400),
      documentIds: [(await clerk.upload('scan.pdf', samplePdf(text))).id],
    });
    await clerk.undo((await clerk.record(driver.id, rule.id, await withScan('wrong person'))).id);
    await clerk.record(driver.id, rule.id, await withScan('medical'));
    await clerk.complete(
      (await clerk.addItem(van.id, clerk.day())).id,
      await withScan('inspection'),
    );

    const zip = unzipSync(await bytesOf(records.auditPack, { query: { group: 'North' } }));
    const { 'report.pdf': pdf, SHA256SUMS: sums, ...documents } = zip;
    expect(Object.keys(documents)).toEqual([
      expect.stringMatching(/^vehicles\/Van \w+\/2027-03-10 \w+ scan.pdf$/),
      expect.stringMatching(/^drivers\/Ана \w+\/2027-03-10 \w+ scan.pdf$/),
    ]);
    expect(Object.values(documents).map(Buffer.from)).toEqual([
      samplePdf('inspection'),
      samplePdf('medical'),
    ]);
    const sumOf = ([path, bytes]) =>
      `${createHash('sha256').update(bytes).digest('hex')}  ${path}\n`;
    expect(strFromU8(sums)).toBe(
      [['report.pdf', pdf], ...Object.entries(documents)].map(sumOf).join(''),
    );
    const text = await pdfText(pdf);
    expect(text).toContain('Completed, later undone');
    expect(text).not.toContain('Elsewhere');
    const chosen = await report({ subjectId: `${van.id},${driver.id}` });
    expect(chosen).toMatch(/Vehicle · .*North.*Driver · License/);
    expect(chosen).not.toContain('Elsewhere');
  });
});

test.each(['exportWorklist', 'exportGrid', 'exportCompleted'])(
  'a name such as =1+1 stays text in %s',
  async (name) => {
    const rule = await clerk.require({ title: '@rule' });
    await clerk.record((await clerk.addVehicle({ name: '=1+1' })).id, rule.id, { note: '-2+3' });
    const cells = parse(Buffer.from(await bytesOf(views[name], { query: { format: 'csv' } })), {
      bom: true,
    }).flat();
    expect(cells).toContain("'=1+1");
    expect(cells.filter((cell) => /^[=+@-]/.test(cell))).toEqual([]);
    const xml = Object.values(unzipSync(await bytesOf(views[name], { query: { format: 'xlsx' } })))
      .map((part) => strFromU8(part))
      .join();
    expect(xml).toContain('>=1+1</t>');
    expect(xml).not.toContain('<f>');
  },
);

test('the exported worklist is in the order of the one on screen', async () => {
  const rule = await clerk.require({ title: 'Permit' });
  for (const [name, nextDueDate] of [
    ['B', '2027-03-20'],
    ['van 10'],
    ['Van 9'],
    ['A', '2028-01-01'],
    ['C', '2027-03-15'],
  ]) {
    const { id } = await clerk.addVehicle({ name });
    if (nextDueDate) await clerk.record(id, rule.id, { nextDueDate });
  }
  const file = Buffer.from(await bytesOf(views.exportWorklist, { query: { format: 'csv' } }));
  const names = parse(file, { bom: true, from: 2 }).map(([, name]) => name);
  expect(names).toEqual(['Van 9', 'van 10', 'C', 'B', 'A']);
  const { items } = await clerk.admin.call(views.worklist);
  expect(items.map(({ subjectLabel }) => subjectLabel)).toEqual(names);
  const grid = await clerk.admin.call(views.grid, { query: { subject: 'vehicle' } });
  expect(grid.items.map(({ label }) => label)).toEqual(['A', 'B', 'C', 'Van 9', 'van 10']);
});

test('importing due dates twice changes nothing, also after one has been met', async () => {
  const rule = await medical();
  const { id: subjectId } = await clerk.addDriver();
  const actor = { org: await server.accounts.org(clerk.orgId) };
  const rows = [
    { subjectId, kind: null, title: 'MEDICAL', dueDate: '2027-04-01' },
    { subjectId, kind: 'license', title: null, dueDate: '2030-01-01' },
    { subjectId, kind: 'coaching', title: 'First aid', dueDate: '2027-05-01' },
    { subjectId, kind: null, title: 'Unheard of', dueDate: '2027-05-01' },
  ];
  const run = (dryRun = false) => server.compliance.importDueDates(actor, rows, { dryRun });
  const refusal = { error: expect.stringContaining('Unheard of') };
  for (const dryRun of [true, false])
    expect(await run(dryRun)).toEqual(['created', 'updated', 'created', refusal]);
  expect((await clerk.call(driverRoutes.read, { params: { id: subjectId } })).licenseExpiry).toBe(
    '2030-01-01',
  );
  expect(await clerk.statuses(subjectId)).toMatchObject({
    Medical: 'due_soon',
    'First aid': 'open',
  });
  await clerk.record(subjectId, rule.id, { nextDueDate: '2028-01-01' });
  expect(await run()).toEqual(['unchanged', 'unchanged', 'unchanged', refusal]);
});

test("erasing a driver removes their records and files, but not a colleague's shared one", async () => {
  const rule = await medical();
  const [leaver, colleague] = [await clerk.addDriver(), await clerk.addDriver()];
  const [own, shared] = [await clerk.upload(), await clerk.upload()];
  const nextDueDate = '2028-01-01';
  await clerk.record(leaver.id, rule.id, {
    nextDueDate,
    note: 'Wears glasses',
    documentIds: [own.id, shared.id],
  });
  await clerk.record(colleague.id, rule.id, { nextDueDate, documentIds: [shared.id] });
  const held = () => server.compliance.exportDriver(clerk.orgId, leaver.id);
  expect(JSON.stringify((await held()).records)).toContain('Wears glasses');
  expect((await held()).files).toHaveLength(2);

  await clerk.call(driverRoutes.remove, { params: leaver });
  await server.compliance.eraseDriver(clerk.orgId, leaver.id);
  await server.platform.jobs.runNow(DISCARD_JOB);
  expect(await held()).toEqual({ records: { items: [], history: [] }, files: [] });
  expect([await isStored(own), await isStored(shared)]).toEqual([false, true]);
});
