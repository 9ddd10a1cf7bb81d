import { runCommand } from './commandLine';

try {
  await runCommand(process.argv.slice(2));
} catch (error) {
  // An error with a code is ours or the system's, and its message is enough. Any other is a bug.
  console.error(error instanceof Error && 'code' in error ? error.message || error.code : error);
  process.exitCode = 1;
}
