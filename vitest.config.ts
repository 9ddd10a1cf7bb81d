import { defineConfig } from 'vitest/config';

const timeouts = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 15_000, interval: 20 } },
};

export default defineConfig({
  test: {
    projects: [
      { test: { ...timeouts, name: 'server', include: ['apps/server/test/**/*.test.ts'] } },
      { test: { ...timeouts, name: 'core', include: ['packages/*/test/**/*.test.ts'] } },
      { test: { ...timeouts, name: 'e2e', include: ['e2e/**/*.test.ts'], testTimeout: 120_000 } },
    ],
  },
});
