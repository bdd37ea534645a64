// Stops the server after the last test.
module.exports = async () => globalThis.serverProcess.disconnect();
