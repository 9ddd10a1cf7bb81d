import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** A bundled `docvault serve`, as a child process. `command` ends with the bundle. */
export async function startServerProcess(command: string[], env: Record<string, string>) {
  const child = spawn(command[0], [...command.slice(1), 'serve'], {
    env: { ...process.env, DOCVAULT_PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const ended = once(child, 'close');
  let output = '';
  const port = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        const ready = /(?:localhost|127\.0\.0\.1):(\d+)\D/.exec(output);
        if (ready) resolve(ready[1]);
      });
    }
    ended.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });
  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await ended;
    },
  };
}
