import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';

const { resolve } = createRequire(import.meta.url);
const binary = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
}[`${process.platform}-${process.arch}`];

export const hasHermes = binary !== undefined;
if (!hasHermes) console.warn('Hermes is not built for this processor. What needs it is skipped.');

/** One script, with no syntax that Hermes lacks. */
export async function compileForHermes(entry: string) {
  const { outputFiles } = await build({ entryPoints: [entry], bundle: true, write: false });
  const { code } = await transformAsync(outputFiles[0].text, {
    filename: 'native.js',
    configFile: false,
    compact: true,
    presets: [['module:@react-native/babel-preset', { enableBabelRuntime: false }]],
  });
  return code;
}

/** The prompt reads ASCII only. */
const literal = (value: unknown) =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (sign) => `\\u${sign.charCodeAt(0).toString(16).padStart(4, '0')}`
  );

/** Hermes at its prompt. `native/host.ts` is the other end of the messages. */
export function startHermes(services: Record<string, (...args: any[]) => unknown>) {
  const vm = spawn(resolve(`hermes-engine-cli/${binary}`), ['-Xmicrotask-queue', '-w']);
  const closed = once(vm, 'close');
  const answers = new Map<number, (answer: { value?: unknown; error?: string }) => void>();
  const type = (line: string) => vm.killed || vm.stdin.write(`void ${line}\n`);
  const send = (message: object) => type(`fromNode(${literal(message)})`);

  vm.stdin.on('error', (error) => vm.killed || services.fault(String(error)));
  vm.stderr.on('data', (text) => services.fault(String(text)));
  createInterface(vm.stdout).on('line', async (line) => {
    if (line.includes('Uncaught') && !line.startsWith('@')) services.fault(line);
    // A kill may cut the last line short.
    if (!line.startsWith('@') || vm.killed) return;
    const { id, name, args, ...answer } = JSON.parse(line.slice(1));
    if (!name) return answers.get(id)(answer);
    try {
      send({ id, value: await services[name](...args) });
    } catch (error) {
      send({ id, error: String(error) });
    }
  });

  return {
    evaluate: (script: string) => type(`(0, eval)(${literal(script)})`),
    call: (name: string, ...args: unknown[]) =>
      new Promise<any>((resolve, reject) => {
        const id = answers.size;
        answers.set(id, ({ value, error }) => (error ? reject(new Error(error)) : resolve(value)));
        send({ id, name, args });
      }),
    async kill() {
      vm.kill('SIGKILL');
      await closed;
    },
  };
}
