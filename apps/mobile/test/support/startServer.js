const { spawn } = require('node:child_process');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** One real server for the whole run, at `process.env.TEST_SERVER_URL`. Each test signs up anew. */
module.exports = async () => {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'docvault-'));
  const command = path.join(__dirname, '../../../server/src/commands/docvault.ts');
  const server = spawn(process.execPath, ['--import', 'tsx', command, 'serve'], {
    env: { PATH: process.env.PATH, DOCVAULT_DATA_DIR: dataDir, DOCVAULT_PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.testServer = { server, dataDir };
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('exit', () => reject(new Error('The test server did not start')));
    server.stdout.on('data', (printed) => {
      const port = /http:\/\/[\w.]+:(\d+)/.exec(printed)?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    });
  });
};
