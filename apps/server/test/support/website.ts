import { expect, onTestFinished } from 'vitest';

import { connectService } from './connectors';
import { CUSTOMER, openCustomerArea, type Area, type Routes } from './customerArea';
import { startTestServer } from './server';

/** A customer area, connected through `website`. The test fails if its account was changed. */
export async function connectArea(routesOf?: (area: Area) => Routes, bills?: number) {
  const area = await openCustomerArea(routesOf, bills);
  onTestFinished(() => {
    area.close();
    expect(area.hits('/trap')).toEqual([]);
  });
  const server = await startTestServer();
  const user = await server.signIn();
  const credentials = { url: area.origin, ...CUSTOMER };
  const account = await connectService(server, user, 'website', credentials);
  return { area, server, user, account, credentials };
}

export const stuckOn = (obstacle: string, step = 'signingIn') => ({
  state: 'error',
  lastError: 'needsUser',
  dueAt: null,
  progress: { step, obstacle },
});

/** For suites in which a test is several whole runs. */
export const AT_A_PERSONS_PACE = { timeout: 180_000 };
