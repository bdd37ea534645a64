// Starts the server once for all of Jest's test files.
const { fork } = require('node:child_process');

module.exports = async () => {
  const child = fork(require.resolve('./server.mts'), { execArgv: ['--import', 'tsx'] });
  globalThis.serverProcess = child;
  process.env.FLEET_TEST_SERVER = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The test server did not start')));
  });
};
