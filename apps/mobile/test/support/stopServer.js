const { once } = require('node:events');
const { rm } = require('node:fs/promises');

module.exports = async () => {
  const { server, dataDir } = globalThis.testServer;
  if (server.kill('SIGKILL')) await once(server, 'exit');
  await rm(dataDir, { recursive: true, force: true });
};
