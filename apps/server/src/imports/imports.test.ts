// Importing through the real server.
import { randomUUID } from 'node:crypto';
import { complianceRoutes, consentRoutes, requirementRoutes } from '@fleet/core/compliance';
import { driverRoutes, vehicleRoutes } from '@fleet/core/fleet';
import { importKinds, importRoutes } from '@fleet/core/imports';
import { startTestServer, type OrgOptions } from '@fleet/server/testing';
import { afterAll, describe, expect, it } from 'vitest';
import { sendImport } from './testing/send';

const server = await startTestServer();
afterAll(() => server.close());

async function scene(options?: OrgOptions) {
  const org = await server.newOrg(options);
  const { admin } = org;
  const all = { query: { limit: 1000 } };
  return {
    org,
    admin,
    send: sendImport.bind(null, admin),
    vehicles: async () => (await admin.call(vehicleRoutes.list, all)).items,
    items: async () => (await admin.call(complianceRoutes.list, all)).items,
    drivers: async () => (await admin.call(driverRoutes.list, all)).items,
  };
}

describe('vehicles', () => {
  const file =
    'plate,type,name,group\nAB-1,Lorry,=1+1,North\n,van,,\nab 1,van,,\nCD-2,,,\nEF-3,rocket,,\nGH-4,van,a,b,c\n';
  const errors = [
    { row: 3, message: 'The plate is blank.' },
    { row: 4, message: 'Plate "ab 1" is repeated from row 2.' },
    { row: 6, message: expect.stringContaining('"rocket" is not a vehicle type') },
    { row: 7, message: expect.stringContaining('more cells than the header') },
  ];

  it('previews, imports the good rows, and adds nothing the second time', async () => {
    const { send, vehicles } = await scene();
    expect(await send('vehicles', file, { dryRun: true })).toMatchObject({
      created: 2,
      updated: 0,
      errors,
    });
    expect(await vehicles()).toEqual([]);
    expect(await send('vehicles', file)).toMatchObject({ created: 2, updated: 0, errors });
    expect(await send('vehicles', file)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
      errors,
    });
    expect((await vehicles()).sort((a, b) => a.plate.localeCompare(b.plate))).toMatchObject([
      { plate: 'AB-1', type: 'truck', name: '=1+1', group: 'North' },
      { plate: 'CD-2', type: 'other', name: null },
    ]);
  });

  it('changes only what the file fills in, and never turns an odometer back', async () => {
    const { org, send, vehicles } = await scene({ unit: 'mi' });
    await org.addVehicle({
      plate: 'AB-1',
      type: 'bus',
      name: 'Old',
      group: 'North',
      odometerKm: 2000,
    });
    expect(await send('vehicles', 'Reg;Name;Depot;Mileage\nab1;New;;1000')).toMatchObject({
      updated: 1,
    });
    expect(await vehicles()).toMatchObject([
      { plate: 'AB-1', type: 'bus', name: 'New', group: 'North', odometerKm: 2000 },
    ]);
    await send('vehicles', 'Reg;Mileage\nab1;2000');
    expect((await vehicles())[0]!.odometerKm).toBe(3218.688);
    await send('vehicles', 'plate,odometerKm\nab1,4000');
    expect((await vehicles())[0]!.odometerKm).toBe(4000);
  });

  it("reads an office's own list, and makes no vehicles of its notes", async () => {
    const { org, send, vehicles } = await scene();
    await org.addVehicle({ plate: 'A0', type: 'car', group: 'North' });
    const { errors } = await send(
      'vehicles',
      [
        'Lic. Plate #,Type of Vehicle,Depot Name,Current Status',
        'Heavy goods',
        'A1,Dump Truck 6x4,NORTH,In Service',
        'A2,Van trailer,South,Out of Service',
        'A3,Car-derived van,south,Written off',
        'NO TAG,Mower,,',
        '2027-03-01,Sedan,,',
        'Total vehicles: 5',
        'Page 1 of 1',
      ].join('\n'),
    );
    expect(errors).toEqual([
      { row: 2, message: expect.stringContaining('"Heavy goods" looks like a note') },
      { row: 6, message: 'The plate is blank.' },
      { row: 7, message: expect.stringContaining('is a date') },
      { row: 9, message: expect.stringContaining('looks like a note') },
    ]);
    expect(await vehicles()).toMatchObject([
      { plate: 'A0' },
      { plate: 'A1', type: 'truck', group: 'North', status: 'active' },
      { plate: 'A2', type: 'other', group: 'South', status: 'in_service' },
      { plate: 'A3', type: 'van', group: 'South', status: 'retired' },
    ]);
    expect((await send('vehicles', 'plate,status\nA1,In service\nA2,Sold')).errors).toEqual([
      { row: 2, message: expect.stringContaining('ambiguous') },
    ]);
  });

  it('refuses a file without a plate column, until the caller names one', async () => {
    const { admin, send } = await scene();
    const unknown = 'Our list\n\nKind of thing,Mark\nvan,AB-1\n';
    await expect(send('vehicles', unknown)).rejects.toThrow(/422.*no plate column/);
    await expect(send('vehicles', unknown, { columns: 'plate:2' })).rejects.toThrow(/422/);
    const layout = await admin.send('POST', '/api/imports/layout?kind=vehicles', unknown);
    expect(await layout.json()).toMatchObject({
      rows: 1,
      headers: [{}, { name: 'Mark', example: 'AB-1' }],
    });
    expect(await send('vehicles', unknown, { columns: 'plate:1,type:0' })).toMatchObject({
      created: 1,
    });
  });

  it('refuses a file over the size limit', async () => {
    const { send } = await scene();
    await expect(send('vehicles', 'x'.repeat(11 * 2 ** 20))).rejects.toThrow(/413/);
  });
});

describe('drivers', () => {
  it('never lets an old list bring back a consent that was withdrawn since', async () => {
    const { admin, send, drivers } = await scene();
    const list = (day) => `name,license no,expiry,consent\nAna,L1,2099-01-01,${day}`;
    await send('drivers', list('2024-01-15'));
    await admin.call(consentRoutes.withdraw, {
      params: (await drivers())[0],
      body: { day: '2025-03-01' },
    });
    expect(await send('drivers', list('2024-01-15'))).toMatchObject({ unchanged: 1, errors: [] });
    expect(await drivers()).toMatchObject([{ consentAt: null }]);
    await send('drivers', list('2025-04-01'));
    expect(await drivers()).toMatchObject([{ consentAt: '2025-04-01' }]);
  });

  it('never lets an old list undo a license renewal', async () => {
    const { admin, send, drivers } = await scene();
    const list = (day: string) => `name,license no,expiry\nAna,L1,${day}`;
    await send('drivers', list('2024-01-15'));
    await admin.call(complianceRoutes.complete, {
      params: (await admin.call(complianceRoutes.list)).items[0],
      body: { nextDueDate: '2099-01-15' },
    });
    expect(await send('drivers', list('2024-01-15'))).toMatchObject({ unchanged: 1, errors: [] });
    expect(await drivers()).toMatchObject([{ licenseExpiry: '2099-01-15' }]);
    await send('drivers', list('2098-01-15'));
    expect(await drivers()).toMatchObject([{ licenseExpiry: '2098-01-15' }]);
  });

  it.each([
    ['Name,Surname', 'Lina,Li'],
    ['Name,First name', 'Li,Lina'],
    ['Full name,First,Last', 'Lina Li,Lina,Li'],
    ['Employee,First name,Last name', '1042,Lina,Li'],
  ])('gets the whole name from %s', async (headers, cells) => {
    const { send, drivers } = await scene();
    await send('drivers', `${headers},DL #,DL Exp. Date\n${cells},L1,2099-01-01`);
    expect(await drivers()).toMatchObject([{ name: 'Lina Li' }]);
  });

  it.each(['Expiry,License no,Expiry', 'Expiry (medical),License no,Expiry (license)'])(
    'asks which column is the expiry among %s',
    async (headers) => {
      const { send, drivers } = await scene();
      const file = `Name,${headers}\nAna,2098-01-01,L1,2099-01-01`;
      await expect(send('drivers', file)).rejects.toThrow(/More than one .* license expiry/);
      await send('drivers', file, { columns: 'name:0,licenseNo:2,licenseExpiry:3' });
      expect(await drivers()).toMatchObject([{ licenseExpiry: '2099-01-01' }]);
    },
  );

  it('adds nobody twice after a spreadsheet has dropped leading zeros', async () => {
    const { send } = await scene();
    const list = (licenseNo: string) => `name,license no,expiry\nAna,${licenseNo},2099-01-01`;
    await send('drivers', list('0048812'));
    expect(await send('drivers', list('48812'))).toMatchObject({
      created: 0,
      errors: [{ row: 2, message: expect.stringContaining('leading zeros') }],
    });
  });

  it('asks about ambiguous dates, and reads them as answered', async () => {
    const { org, send, drivers } = await scene();
    const vehicle = await org.addVehicle({ name: 'Van 7' });
    const file =
      'First Name,Last Name,Driver License Number,Expiration Date,Vehicle\nAna,Ruiz,007,03/04/2030,van 7';
    expect(await send('drivers', file)).toMatchObject({
      created: 0,
      ambiguousDate: '03/04/2030',
      errors: [{ row: 2 }],
    });
    await send('drivers', file, { dateOrder: 'dmy' });
    expect(await drivers()).toMatchObject([
      {
        name: 'Ana Ruiz',
        licenseNo: '007',
        licenseExpiry: '2030-04-03',
        currentVehicleId: vehicle.id,
        consentAt: null,
      },
    ]);
    expect(await send('drivers', `${file}\nBo,Li,008,12/25/2030,`)).toMatchObject({
      created: 1,
      updated: 1,
    });
    expect((await drivers())[0]!.licenseExpiry).toBe('2030-03-04');
  });

  it('adds each driver once when a file is sent twice at once, and reports progress', async () => {
    const { admin, send, drivers } = await scene();
    const rows = Array.from({ length: 450 }, (_, n) => `Driver ${n},L${n},2030-01-01`);
    const file = ['name,licenseNo,licenseExpiry', ...rows].join('\n');
    const runId = randomUUID();
    const results = await Promise.all([send('drivers', file, { runId }), send('drivers', file)]);
    expect(results.map(({ created }) => created).sort()).toEqual([0, 450]);
    expect(await drivers()).toHaveLength(450);
    expect(await admin.call(importRoutes.progress, { query: { runId } })).toEqual({
      done: 450,
      total: 450,
    });
  });
});

describe('due dates', () => {
  it('takes a list with a column for each requirement, one column at a time', async () => {
    const { org, admin, send, items } = await scene();
    await org.addVehicle({ plate: 'AB-1', type: 'van' });
    await admin.call(requirementRoutes.adopt, { body: { set: 'gb' } });
    const file = 'Reg,MOT expiry date,Next service due\nAB-1,2098-03-25,2099-04-26';
    await expect(send('compliance', file)).rejects.toThrow(/no due date column/);
    await expect(send('compliance', 'Reg,dueDate\nAB-1,2098-03-25')).rejects.toThrow(/no title/);
    await send('compliance', file, { columns: 'vehicle:0,dueDate:1' });
    await send('compliance', file, { columns: 'vehicle:0,dueDate:2' });
    expect(await items()).toMatchObject([
      { title: 'MOT', dueDate: '2098-03-25', requirementId: expect.any(String) },
      { title: 'Service', dueDate: '2099-04-26', kind: 'service' },
    ]);
  });

  it('takes neither a permit for the driving license, nor finished work for overdue', async () => {
    const { org, send, items } = await scene();
    await org.addDriver({ name: 'Ana', licenseExpiry: '2099-01-01' });
    const file = 'Name,Type,Expires,Status\nAna,Permit,2098-01-01,Valid\nAna,Test,2020-01-01,Done';
    expect((await send('compliance', file)).errors).toEqual([
      { row: 3, message: expect.stringContaining('already done') },
    ]);
    expect(await items()).toMatchObject([
      { title: 'Permit', kind: 'license', dueDate: '2098-01-01' },
      { title: 'Driving license', dueDate: '2099-01-01' },
    ]);
  });

  it('reads back an exported worklist with its gaps filled in', async () => {
    const { org, admin, send, items } = await scene();
    await org.addVehicle({ name: '=1+1', type: 'truck' });
    await admin.call(requirementRoutes.adopt, { body: { set: 'us' } });
    const exported = await (await admin.send('GET', '/api/compliance/worklist/export')).text();
    await send('compliance', exported.replace('Missing,', 'Missing,2099-01-01'));
    expect(await items()).toMatchObject([
      { subjectLabel: '=1+1', title: 'Periodic inspection', dueDate: '2099-01-01' },
    ]);
  });

  it('makes no due date of the day on which an exported item fell due by use', async () => {
    const { org, admin, send, items } = await scene();
    const { id: subjectId } = await org.addVehicle({ odometerKm: 6500 });
    await admin.call(complianceRoutes.create, {
      body: { subject: 'vehicle', subjectId, kind: 'service', dueDate: '2099-01-01', dueKm: 6000 },
    });
    const exported = await (await admin.send('GET', '/api/compliance/worklist/export')).text();
    expect(exported).toContain(`Overdue,2099-01-01,No,,${(await items())[0]!.limitPassedOn}`);
    expect(await send('compliance', exported)).toMatchObject({ updated: 0, unchanged: 1 });
  });

  it('never lets an old list bring back a date that a later record has met', async () => {
    const { org, admin, send } = await scene();
    const { id: subjectId } = await org.addVehicle({ plate: 'AB-1' });
    const { id: requirementId } = await admin.call(requirementRoutes.create, {
      body: { title: 'Permit', subject: 'vehicle', kind: 'license', renewal: 'printed' },
    });
    await admin.call(complianceRoutes.record, {
      body: { subjectId, requirementId, completedOn: '2024-02-01', nextDueDate: '2099-01-01' },
    });
    const list = (day: string) => send('compliance', `Reg,Title,Due\nAB-1,Permit,${day}`);
    expect(await list('2024-01-15')).toMatchObject({ updated: 0, unchanged: 1 });
    expect(await list('2098-01-01')).toMatchObject({ updated: 1 });
  });

  it.each(['José O’Neil', "JOSE O'NEIL", '"O\'Neil, José"'])(
    'finds the driver %s, and a title with a curly apostrophe',
    async (name) => {
      const { org, send, drivers } = await scene();
      await org.addDriver({ name: "José O'Neil" });
      await send(
        'compliance',
        `Driver,Title,Kind,Due\n${name},Driver’s license,license,2098-01-01`,
      );
      expect(await drivers()).toMatchObject([{ licenseExpiry: '2098-01-01' }]);
    },
  );

  it('finds each subject, moves dates on a later import, and explains the rest', async () => {
    const { org, admin, send } = await scene();
    const vehicle = await org.addVehicle({ plate: 'AB-1' });
    const driver = await org.addDriver({ name: 'Ana', licenseNo: 'L1' });
    await org.addDriver({ name: 'Ana' });
    const file = (due: string) =>
      `Vehicle,Driver,Title,Kind,Due\nab1,,Brake test,inspection,${due}\n,L1,Medical,license,2030-06-01\n` +
      ',Ana,Medical,license,2030-06-01\nZZ-9,,Brake test,inspection,2030-06-01\n';
    expect(await send('compliance', file('2030-05-01'))).toMatchObject({
      created: 2,
      errors: [
        { row: 4, message: 'More than one driver matches "Ana".' },
        { row: 5, message: expect.stringContaining('No vehicle matches "ZZ-9"') },
      ],
    });
    expect(await send('compliance', file('2030-05-02'))).toMatchObject({
      created: 0,
      updated: 1,
      unchanged: 1,
    });

    const own = `subject,subjectId,kind,dueDate\ndriver,${driver.id},coaching,2030-01-01\nvehicle,AB-1,service,2030-01-01`;
    expect(await send('compliance', own)).toMatchObject({ created: 2, errors: [] });
    expect(await send('compliance', own)).toMatchObject({ created: 0, updated: 0 });
    const { items } = await admin.call(complianceRoutes.list, { query: { subjectId: vehicle.id } });
    expect(items).toMatchObject([
      { kind: 'service' },
      { title: 'Brake test', dueDate: '2030-05-02' },
    ]);
  });
});

it('recognizes every column of its own templates', async () => {
  const { admin } = await scene();
  for (const kind of importKinds) {
    for (const format of ['csv', 'xlsx']) {
      const template = await admin.send(
        'GET',
        `/api/imports/template?kind=${kind}&format=${format}`,
      );
      const bytes = new Uint8Array(await template.arrayBuffer());
      const answer = await admin.send('POST', `/api/imports/layout?kind=${kind}`, bytes);
      const { columns } = (await answer.json()) as { columns: object };
      expect(Object.values(columns).sort(), `${kind}.${format}`).toEqual([0, 1, 2, 3, 4]);
    }
  }
});
