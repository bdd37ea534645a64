// Crashlytics hears of failures, never of people, and only in a build that has Firebase's files.
import { createServer } from 'node:http';
import { once } from 'node:events';
import { driverRoutes } from '@fleet/core/fleet';

const PERSONAL = /Maria|Okafor|maria@example|secret-token|driver-42|127\.0\.0\.1/;

function startApp(hasFirebaseFiles) {
  jest.resetModules();
  const sent = [];
  const firebase = {
    getCrashlytics() {
      ErrorUtils.setGlobalHandler((error) => sent.push(error));
      return {};
    },
    recordError: (_crashlytics, error) => sent.push(error),
  };
  const load = jest.fn(() => firebase);
  const crashReports = { ios: hasFirebaseFiles, android: hasFirebaseFiles };
  jest.doMock('@react-native-firebase/crashlytics', load);
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { crashReports } } }));
  let handler;
  jest.replaceProperty(globalThis, 'ErrorUtils', {
    getGlobalHandler: () => handler,
    setGlobalHandler: (next) => (handler = next),
  });
  jest.replaceProperty(globalThis, '__DEV__', false);
  return { ...jest.requireActual('.'), ...jest.requireActual('../api/client'), sent, load };
}

const everythingIn = (errors) =>
  JSON.stringify(
    errors.map((error) => Object.getOwnPropertyNames(error).map((name) => error[name])),
  );

afterEach(() => jest.restoreAllMocks());

test('a build without the files never loads Firebase', () => {
  const { reportCrash, load } = startApp(false);
  reportCrash(new Error('anything'));
  expect(load).not.toHaveBeenCalled();
});

test('an uncaught error is reported by its kind and stack, without its words', () => {
  const { sent, reportCrash } = startApp(true);
  const error = Object.assign(
    new TypeError('No licence for Maria Okafor\n   at maria@example.com'),
    { token: 'secret-token' },
  );
  ErrorUtils.getGlobalHandler()(error, true);
  ErrorUtils.getGlobalHandler()('Maria Okafor', true);
  reportCrash(error);
  expect(sent).toHaveLength(3);
  expect(sent[0].stack).toMatch(/^TypeError\n.*crash\.test/);
  expect(everythingIn(sent)).not.toMatch(PERSONAL);
});

test('a failed request is reported by its route and status alone', async () => {
  const broken = createServer((_request, response) => {
    response.writeHead(500, { 'content-type': 'application/json', connection: 'close' });
    response.end(
      JSON.stringify({ error: { code: 'internal', message: 'Failed for Maria Okafor' } }),
    );
  });
  await once(broken.listen(0, '127.0.0.1'), 'listening');
  const { sent, callApi } = startApp(true);
  const input = { params: { id: 'driver-42' }, body: { name: 'Maria Okafor' } };
  const options = {
    server: `http://127.0.0.1:${broken.address().port}`,
    token: 'secret-token',
    adapter: 'http',
    proxy: false,
  };
  await expect(callApi(driverRoutes.update, input, options)).rejects.toMatchObject({ status: 500 });
  broken.close();
  expect(sent.map(({ message }) => message)).toEqual(['PATCH /drivers/:id failed with 500']);
  expect(everythingIn(sent)).not.toMatch(PERSONAL);
});
