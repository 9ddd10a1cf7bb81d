import { z } from 'zod';

import type { Account } from '../../session/account';
import type { Credentials } from '../contract/types';

const KEY = 'vault/preferences';

export const Preferences = z.object({
  fetchAutomatically: z.boolean().default(true),
  /** Names the vault key in the keystore, which cannot be read without a prompt. Null when off. */
  biometricKeyNonce: z.string().nullable().default(null),
  /** When each connector account was last disconnected. The first release listed only their ids. */
  revoked: z
    .union([
      z.record(z.string(), z.number()),
      z.array(z.string()).transform((ids) => Object.fromEntries(ids.map((id) => [id, 0]))),
    ])
    .default({}),
});
export type Preferences = z.infer<typeof Preferences>;

/** Whether credentials date from before a disconnection that this device knows of. */
export const isRevoked = (
  { revoked }: Preferences,
  id: string,
  { since = -1 }: Credentials
): boolean => since < (revoked[id] ?? -1);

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
