import { randomBytes } from 'node:crypto';

import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';

const SECRET_CHARACTERS = 22;

// The mark opens nothing. It tells a link whose item is gone for good from one that never was.
const marked = ({ keys }: Context, secret: string): string =>
  secret + keys.master.hash('linkMark', secret).slice(0, 6);

export const wasIssued = (context: Context, token: string): boolean =>
  token === marked(context, token.slice(0, SECRET_CHARACTERS));

export const linkHashOf = ({ keys }: Context, token: string): string =>
  keys.master.hash('link', token);

export function newLinkColumns(
  context: Context,
  key: SealingKey,
  shareId: string
): Pick<Row<'shares'>, 'linkHash' | 'linkToken'> {
  const token = marked(context, randomBytes(16).toString('base64url'));
  return {
    linkHash: linkHashOf(context, token),
    linkToken: key.seal('shares.linkToken', shareId, token),
  };
}
