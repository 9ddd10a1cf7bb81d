import { expect } from 'vitest';

import type { httpClient } from './server';

type Client = ReturnType<typeof httpClient>;

export async function createNote(user: Client, content = '', title = 'Plans') {
  const created = await user.post('/notes', { title, content });
  expect(created.status, created.code).toBe(201);
  return created.body;
}

/** Invites `inviteeEmail`, or with none makes a link, and gives the Share. */
export async function share(
  owner: Client,
  itemType: string,
  { id }: { id: string },
  inviteeEmail?: string,
  role = 'viewer'
) {
  const created = await owner.post('/shares', { itemType, itemId: id, role, inviteeEmail });
  expect(created.status, created.code).toBe(201);
  return created.body;
}
