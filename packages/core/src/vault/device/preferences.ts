import { z } from 'zod';

import type { Account } from '../../session/account';

const KEY = 'vault/preferences';

export const Preferences = z.object({
  fetchAutomatically: z.boolean().default(true),
  /** Names the vault key in the keystore, which cannot be read without a prompt. Null when off. */
  biometricKeyNonce: z.string().nullable().default(null),
  /** Connector accounts that this device has seen disconnected. */
  revoked: z.array(z.string()).default([]),
});
export type Preferences = z.infer<typeof Preferences>;

export async function readPreferences({ storage }: Account): Promise<Preferences> {
  return Preferences.parse(JSON.parse((await storage.get(KEY)) ?? '{}'));
}

export function changePreferences(
  account: Account,
  change: (current: Preferences) => Partial<Preferences>
): Promise<Preferences> {
  return account.platform.exclusive('vault:preferences', async () => {
    const current = await readPreferences(account);
    const next = { ...current, ...change(current) };
    if (JSON.stringify(next) !== JSON.stringify(current))
      await account.storage.set(KEY, JSON.stringify(next));
    return next;
  });
}
