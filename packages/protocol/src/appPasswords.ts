import { z } from 'zod';

import { SecondFactor } from './account';
import type { Endpoints } from './endpoint';
import { limits } from './limits';
import { ById, Id, pageOf, PageQuery, Timestamp } from './primitives';

const Label = z.string().trim().min(1).max(limits.nameCharacters);

export const AppPassword = z.object({
  id: Id,
  label: z.string(),
  createdAt: Timestamp,
  /** To the minute. */
  lastUsedAt: Timestamp.nullable(),
});
export type AppPassword = z.infer<typeof AppPassword>;

export const NewAppPassword = AppPassword.extend({ password: z.string() });
export type NewAppPassword = z.infer<typeof NewAppPassword>;

export const appPasswordsApi = {
  create: {
    method: 'POST',
    path: '/app-passwords',
    summary: 'Makes a password for WebDAV, shown once. With two-factor on, it takes a code.',
    body: z.object({ label: Label, code: SecondFactor.optional() }),
    reply: NewAppPassword,
    status: 201,
  },
  list: {
    method: 'GET',
    path: '/app-passwords',
    summary: 'App passwords, with their last use',
    query: PageQuery,
    reply: pageOf(AppPassword),
  },
  revoke: {
    method: 'DELETE',
    path: '/app-passwords/:id',
    summary: 'Ends an app password',
    params: ById,
  },
} satisfies Endpoints;
