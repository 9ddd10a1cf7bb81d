import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const shared = {
  // Loading the server again for each file would take a fifth of the time.
  isolate: false,
  restoreMocks: true,
  testTimeout: 120_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 15_000, interval: 20 } },
};
const serverSuites = 'apps/server/test/**/*.test.ts';
const severalNodes = 'apps/server/test/nodes/**';

export default defineConfig({
  test: {
    // The default spares one core, which is half of a small machine.
    maxWorkers: Math.min(availableParallelism(), 6),
    projects: [
      { test: { ...shared, name: 'server', include: [serverSuites], exclude: [severalNodes] } },
      {
        test: {
          ...shared,
          name: 'postgres',
          include: [serverSuites],
          // These are about SQLite and the local folder, or use no store at all.
          exclude: [
            'apps/server/test/{operations,reading,website,woob}/**',
            '**/{issuerMatch,publicAddress,s3}.test.ts',
          ],
          globalSetup: 'apps/server/test/support/sharedStores.setup.ts',
        },
      },
      { test: { ...shared, name: 'core', include: ['packages/*/test/**/*.test.ts'] } },
      {
        test: {
          ...shared,
          name: 'e2e',
          include: ['e2e/**/*.test.ts'],
          // A story has up to a hundred steps, and each step has a limit of its own.
          testTimeout: 300_000,
          expect: { poll: { ...shared.expect.poll, timeout: 60_000 } },
          isolate: true,
        },
      },
    ],
  },
});
