import { orders } from '@docvault/core/drive';
import { z } from 'zod';
import { create } from 'zustand';

import { deviceStorage } from '~/services/deviceStorage';

const KEY = 'preferences';

const Preferences = z.object({
  language: z.enum(['system', 'en', 'fr']).catch('system'),
  driveOrder: z.enum(orders).catch('name'),
  appLock: z.boolean().catch(false),
});
export type Preferences = z.infer<typeof Preferences>;

/** Choices that belong to this device, whoever is signed in. */
export const usePreferences = create<Preferences>(() => Preferences.parse({}));

export async function loadPreferences(): Promise<void> {
  usePreferences.setState(Preferences.parse(JSON.parse((await deviceStorage.get(KEY)) ?? '{}')));
}

export async function savePreferences(change: Partial<Preferences>): Promise<void> {
  await deviceStorage.set(KEY, JSON.stringify({ ...usePreferences.getState(), ...change }));
  usePreferences.setState(change);
}
