import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

// The build copies this folder beside the bundled command.
const BRIDGE_FOLDER = fileURLToPath(new URL('bridge', import.meta.url));

export interface Bridge {
  send(message: object): void;
  /** Undefined once the process has ended. */
  receive(): Promise<unknown>;
  /** Ends the process and removes whatever it wrote. Resolves to whether it had exited cleanly. */
  close(): Promise<boolean>;
  exited: Promise<unknown>;
}

/** Starts a script of the bridge with a home of its own and none of the server's environment. */
export async function startBridge(
  python: string,
  script: 'fetch.py' | 'survey.py',
  { args = [], signal }: { args?: string[]; signal?: AbortSignal }
): Promise<Bridge> {
  const home = await mkdtemp(path.join(tmpdir(), 'docvault-run-'));
  const child = spawn(python, [path.join(BRIDGE_FOLDER, script), ...args], {
    cwd: home,
    env: {
      HOME: home,
      TMPDIR: home,
      USERPROFILE: home,
      PATH: '/usr/bin:/bin',
      // Windows has no sockets without it.
      SYSTEMROOT: process.env.SYSTEMROOT,
      PYTHONUTF8: '1',
      PYTHONDONTWRITEBYTECODE: '1',
    },
    // Tracebacks and modules' logs may quote the credentials.
    stdio: ['pipe', 'pipe', 'ignore'],
    signal,
    killSignal: 'SIGKILL',
  });
  // However the process fails, its output ends early, and the reader sees that.
  const exited = once(child, 'close').catch(() => undefined);
  child.stdin.on('error', () => undefined);
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  return {
    exited,
    send: (message) => child.stdin.write(`${JSON.stringify(message)}\n`),
    async receive() {
      const line = await lines.next();
      return line.done
        ? undefined
        : JSON.parse(line.value, (_name, value: unknown) => value ?? undefined);
    },
    async close() {
      child.kill('SIGKILL');
      child.stdout.destroy();
      await exited;
      await rm(home, { recursive: true, force: true });
      return child.exitCode === 0;
    },
  };
}
