import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp } from './support/app';
import { routeFiles } from './support/routes';
import { follow, prepareTour } from './support/tour';

describe.skipIf(!hasBrowser)('every screen', () => {
  test.each([
    { colorScheme: 'light', locale: 'en-GB' },
    { colorScheme: 'dark', locale: 'fr-FR' },
  ] as const)('shows its data and passes axe: $colorScheme, $locale', async (look) => {
    const server = await startApp();
    const phone = await openPhone(server, look);
    const visited: string[] = [];
    async function inspect(routeFile: string, landmark: string) {
      await phone.see(landmark);
      await phone.expectAccessible();
      visited.push(routeFile);
    }

    await inspect('auth/welcome', phone.text.auth.email.title);
    await phone.signIn();
    for (const [routeFile, link, landmark] of await prepareTour(server, phone)) {
      await follow(phone, link);
      await inspect(routeFile, landmark);
    }
    // This screen shows only while the vault is locked, as it is after a reload.
    await phone.go('/connectors/unlock');
    await inspect('connectors/unlock', phone.text.connectors.unlock.reason);

    expect(visited.sort()).toEqual((await routeFiles()).sort());
  });
});
