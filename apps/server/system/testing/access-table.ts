// Who may call each route, written from the product's rules and not from the route definitions.
// `{name}` in a query or body stands for the id of the organization's own record of that name.

type Request = string | [route: string, extras: { query?: string; body?: unknown }];

const DAY = '2025-01-01';
const span = { from: `${DAY}T10:00:00Z`, to: `${DAY}T10:00:30Z` };
const query = (route: string, text: string): Request => [route, { query: text }];
const body = (route: string, content: unknown = {}): Request => [route, { body: content }];
const reads = (paths: string) =>
  paths
    .trim()
    .split(/\s+/)
    .map((path) => `GET ${path}`);
const requirement = {
  title: 'Permit',
  subject: 'driver',
  kind: 'license',
  renewal: 'printed',
  driverIds: ['{driver}'],
};

const everyRole: Request[] = [
  ...reads(`
    /users /users/{id} /notices /notices/feed /vehicles /vehicle-groups /vehicles/{id} /devices
    /devices/{id} /device-endpoints /drivers /drivers/{id} /assignments /assignments/{id} /downtime
    /downtime/{id} /positions/latest /positions/feed /vehicles/{id}/positions /vehicles/{id}/trips
    /vehicles/{id}/history /vehicles/{id}/trail /vehicles/{id}/driving-days /vehicles/{id}/summary
    /vehicles/{id}/history.gpx /vehicles/{id}/history.csv /base-map /base-map/sketch /places
    /places/{id} /places/{id}/visits /clips /clips/{id} /clips/{id}/replay /clips/{id}/download
    /vehicles/{id}/camera-block /cameras /vehicles/{id}/cameras /streams/{id} /events
    /events/open-count /events/{id} /events/{id}/history /events/{id}/notes /events/{id}/evidence
    /events/{id}/export /drivers/{id}/notes /drivers/{id}/scorecard /driver-scores /alert-rules
    /alert-rules/{id} /requirements /requirements/{id} /compliance /compliance/{id}
    /compliance/summary /compliance/worklist /compliance/grid /compliance/fitness
    /compliance/subjects /compliance/subjects/{id} /compliance/worklist/export
    /compliance/grid/export /compliance/completed/export /compliance/audit-pack
    /compliance/documents/{id} /drivers/{id}/consent /drivers/{id}/consent/notice /reports /reports.csv`),
  query('GET /who-was-here', 'lat=48&lon=9&radiusM=500'),
  query('GET /compliance/calendar', 'month=2099-01'),
  query('GET /compliance/history', 'subjectId={driver}'),
  query('GET /imports/progress', 'runId=00000000-0000-4000-8000-000000000000'),
  query('GET /imports/template', 'kind=vehicles'),
  body('POST /notices/read', { seq: 1 }),
  body('POST /footage-requests', { vehicleId: '{vehicle}', cameras: ['road'], ...span }),
  'POST /clip-links/{id}/renew',
  'POST /clips/{id}/retry',
  'POST /clips/{id}/hold',
  'POST /clips/{id}/release',
  body('POST /devices/{id}/stream', { camera: 'road' }),
  'POST /streams/{id}/extend',
  'POST /streams/{id}/save',
  'DELETE /streams/{id}',
  'POST /events/{id}/ack',
  body('POST /events/{id}/assign', { assigneeId: '{user}' }),
  'POST /events/{id}/close',
  'POST /events/{id}/false-positive',
  'POST /events/{id}/clip-request',
  'POST /events/{id}/hold',
  'POST /events/{id}/release',
  body('POST /events/{id}/notes', { text: 'Seen' }),
  body('POST /drivers/{id}/notes', { text: 'Coached' }),
  body('POST /compliance', {
    subject: 'vehicle',
    subjectId: '{vehicle}',
    kind: 'service',
    dueDate: DAY,
  }),
  body('PATCH /compliance/{id}', { ownerId: '{user}' }),
  body('POST /compliance/{id}/complete'),
  body('POST /compliance/{id}/documents', { documentIds: ['{document}'] }),
  body('POST /compliance/{id}/undo'),
  body('POST /compliance/records', {
    subjectId: '{driver}',
    requirementId: '{requirement}',
    nextDueDate: '2099-01-01',
  }),
  body('POST /compliance/bulk', {
    action: 'assign',
    ownerId: '{user}',
    checks: [{ subjectId: '{driver}', key: '{requirement}' }],
  }),
  'DELETE /compliance/{id}',
  ['POST /compliance/documents', { query: 'name=a.pdf', body: '%PDF-1.4\n%%EOF\n' }],
  ['POST /imports/layout', { query: 'kind=vehicles', body: 'plate\nA' }],
  body('POST /imports/compliance', `plate,kind,dueDate\nNONE,service,${DAY}`),
];

const adminAndManager: Request[] = [
  body('POST /vehicles', { plate: 'NEW', type: 'car' }),
  body('PATCH /vehicles/{id}', { name: 'Renamed' }),
  body('POST /devices', { serial: 'new-{vehicle}', vehicleId: '{spareVehicle}' }),
  body('PATCH /devices/{id}', { firmware: '2' }),
  'POST /devices/{id}/rotate-key',
  body('POST /assignments', { driverId: '{driver}', vehicleId: '{vehicle}', ...span }),
  body('PATCH /assignments/{id}', { driverId: '{driver}' }),
  body('POST /downtime', { vehicleId: '{vehicle}', ...span, reason: 'Tires' }),
  body('PATCH /downtime/{id}', { reason: 'Brakes' }),
  body('POST /places', { name: 'Yard', shape: { kind: 'circle', lat: 48, lon: 9, radiusM: 100 } }),
  body('PATCH /places/{id}', { name: 'Gate' }),
  body('POST /imports/vehicles', 'plate\nIMPORTED'),
  ...['assignments', 'downtime', 'places', 'devices', 'vehicles'].map(
    (many) => `DELETE /${many}/{id}`,
  ),
];

const adminOnly: Request[] = [
  ...reads('/audit-log /view-log /retention /drivers/{id}/export'),
  body('PATCH /org', { unit: 'mi' }),
  body('PATCH /retention', { video: 90 }),
  body('PUT /base-map', { kind: 'none' }),
  body('PUT /base-map/file', 'not tiles'),
  body('PUT /base-map/sketch', { type: 'FeatureCollection', features: [] }),
  body('POST /users', { email: 'new-{vehicle}@example.com', role: 'safety' }),
  body('PATCH /users/{id}', { role: 'manager' }),
  'POST /users/{id}/link',
  body('PUT /devices/{id}/alarm-codes', { alarmCodes: {} }),
  body('POST /drivers', {
    name: 'New',
    licenseNo: '1',
    licenseExpiry: DAY,
    currentVehicleId: '{spareVehicle}',
  }),
  body('PATCH /drivers/{id}', { name: 'Renamed' }),
  body('POST /drivers/{id}/consent', { day: '2025-01-01' }),
  body('POST /drivers/{id}/consent/withdraw', { day: '2025-06-01' }),
  body('POST /vehicles/{id}/camera-block/clear', { note: 'Checked' }),
  body('POST /imports/drivers', `name,licenseNo,licenseExpiry\nImported,2,${DAY}`),
  'POST /events/{id}/reopen',
  body('POST /alert-rules', { type: 'fatigue' }),
  body('PATCH /alert-rules/{id}', { enabled: false }),
  body('POST /requirements', requirement),
  body('POST /requirements/preview', requirement),
  body('POST /requirements/presets', { set: 'general' }),
  body('POST /requirements/{id}/preview', { title: 'Renamed' }),
  body('PATCH /requirements/{id}', { title: 'Renamed' }),
  body('POST /compliance/exemptions', {
    subjectId: '{driver}',
    requirementId: '{requirement}',
    reason: 'Yard only',
  }),
  ...['compliance/exemptions', 'requirements', 'alert-rules', 'users', 'drivers'].map(
    (many) => `DELETE /${many}/{id}`,
  ),
  'POST /drivers/{id}/erase',
];

const withRoles = (roles: string[]) => (request: Request) => {
  const [route, extras] = typeof request === 'string' ? [request, {}] : request;
  return { route, roles, ...extras };
};

export const memberRoutes = [
  ...everyRole.map(withRoles(['admin', 'manager', 'safety'])),
  ...adminAndManager.map(withRoles(['admin', 'manager'])),
  ...adminOnly.map(withRoles(['admin'])),
];

/** For any signed-in user, and about that user alone. */
export const ownAccountRoutes = [
  'GET /me',
  'PATCH /me',
  'POST /me/password',
  'POST /orgs',
  'POST /auth/logout',
];

export const deviceKeyRoutes = [
  'POST /ingest/positions',
  'POST /ingest/events',
  'POST /ingest/cameras',
  'GET /ingest/commands',
  'PUT /ingest/clips/{id}',
  'PUT /ingest/streams/{id}',
  'PUT /ingest/still',
  'GET /osmand/{key}',
  'POST /osmand/{key}',
];

/** Open to a signed link or a secret of their own, and to nobody's sign-in. */
export const signedRoutes = reads(`
  /metrics /base-map/tiles.pmtiles /clip-media/{id}/clip.mp4 /clip-media/{id}/poster.mp4
  /camera-stills/{token} /stream-media/{token}/{file}`);

export const publicRoutes = [
  ...reads('/health /openapi.json /auth/options'),
  ...[
    'register',
    'login',
    'invite/preview',
    'invite/accept',
    'password/forgot',
    'password/reset',
  ].map((path) => `POST /auth/${path}`),
];
