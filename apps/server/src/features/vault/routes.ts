import { vaultApi } from '@docvault/protocol';
import { Readable } from 'node:stream';

import { currentNonces } from './currentKey';
import { contentsLength, inPieces, readContents, readCredentials, readKey } from './read';
import { resetVault } from './reset';
import { writeItems } from './writeItems';
import { writeKey } from './writeKey';
import type { Feature } from '../../platform/feature';

export const vault: Feature = ({ context, route }) => {
  route(vaultApi.key, ({ userId }) => readKey(context, userId));
  route(vaultApi.writeKey, ({ userId, body }) => writeKey(context, userId, body));
  route(vaultApi.reset, ({ userId, body }) => resetVault(context, userId, body));
  route(vaultApi.items, async ({ userId, holds, reply }) => {
    await holds.take('bytes', { amount: await contentsLength(context, userId) });
    const pieces = inPieces(await readContents(context, userId));
    return reply.type('application/json').send(Readable.from(pieces, { objectMode: false }));
  });
  route(vaultApi.writeItems, ({ userId, body }) => writeItems(context, userId, body));
  route(vaultApi.head, ({ userId }) => currentNonces(context, userId));
  route(vaultApi.credentials, async ({ userId }) => ({
    items: await readCredentials(context, userId),
  }));
};
