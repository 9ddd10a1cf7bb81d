import spawn from 'cross-spawn';
import type { SpawnSyncOptions } from 'node:child_process';
import { availableParallelism } from 'node:os';

export const EXPO_EXPORT = ['expo', 'export', '--max-workers', String(availableParallelism())];
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command in the open, and ends this script if it fails. */
export function run(command: string, args: string[], options: SpawnSyncOptions = {}): void {
  // On Windows npx is a batch file, which Node's own spawn cannot start.
  const { status, error } = spawn.sync(command, args, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  if (status === 0) return;
  console.error(`Failed: ${command} ${args.join(' ')}`, error?.message ?? '');
  process.exit(1);
}
