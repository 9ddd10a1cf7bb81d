import { randomBytes } from 'node:crypto';

import type { Context } from '../../platform/context';

const SECRET_CHARACTERS = 22;

// The mark opens nothing. It tells a link whose item is gone for good from one that never was.
const marked = ({ keys }: Context, secret: string): string =>
  secret + keys.master.hash('linkMark', secret).slice(0, 6);

export const drawLinkToken = (context: Context): string =>
  marked(context, randomBytes(16).toString('base64url'));

export const wasIssued = (context: Context, token: string): boolean =>
  token === marked(context, token.slice(0, SECRET_CHARACTERS));

export const linkHashOf = ({ keys }: Context, token: string): string =>
  keys.master.hash('link', token);
