import { ApiError, KiB, type Topic } from '@docvault/protocol';
import type { Element } from '@xmldom/xmldom';
import type { FastifyReply } from 'fastify';
import { text } from 'node:stream/consumers';

import { wrongPassword } from './refusals';
import { resolve, type Target } from './target';
import { parseXml } from './xml';
import type { Context } from '../../platform/context';
import { SMALL_BYTES } from '../../platform/http/holds';
import { bodyBytes, type Exchange } from '../../platform/router';
import { isRevoked, type Holder } from '../appPasswords/passwords';
import { editDrive, type DriveEdit } from '../drive/edit';

const XML_BYTES = 64 * KiB;

export interface DavCall extends Exchange {
  holder: Holder;
  /** As it was when the request came. */
  target: Target;
}

export type Method = (context: Context, call: DavCall) => Promise<FastifyReply>;

export const headerOf = ({ request }: DavCall, name: string): string | undefined =>
  request.headers[name]?.toString();

/** One of the values that a header may have. The first is its default. */
export function choiceOf<Value extends string>(
  call: DavCall,
  name: string,
  values: [Value, ...Value[]]
): Value {
  const given = (headerOf(call, name) ?? values[0]).toLowerCase();
  const value = values.find((each) => each.toLowerCase() === given);
  if (!value) throw new ApiError('invalidRequest', `${name}: expected ${values.join(' or ')}`);
  return value;
}

/** `inspect` sees each piece first, and may throw to refuse the rest. */
export async function* bodyOf(
  { request }: DavCall,
  inspect: (piece: Buffer) => unknown
): AsyncGenerator<Buffer> {
  try {
    // Destroying the request would close the connection before a refusal could be sent.
    for await (const piece of request.raw.iterator({ destroyOnReturn: false })) {
      inspect(piece as Buffer);
      yield piece as Buffer;
    }
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('invalidRequest', 'The body was cut');
  }
}

/** Undefined for an empty body. */
export async function xmlOf(call: DavCall, rootName: string): Promise<Element | undefined> {
  if (bodyBytes(call.request) > SMALL_BYTES) await call.holds.take('bytes', { amount: XML_BYTES });
  let received = 0;
  const body = await text(
    bodyOf(call, ({ length }) => {
      received += length;
      if (received > XML_BYTES) throw new ApiError('tooLarge', 'An XML body has at most 64 KiB');
    })
  );
  return body.trim() ? parseXml(body.trim(), rootName) : undefined;
}

/** One transaction with the drive locked, in which the password and the path are looked at anew. */
export function editTarget<Result>(
  context: Context,
  { holder, target }: DavCall,
  topics: Topic[],
  work: (edit: DriveEdit, target: Target) => Promise<Result>
): Promise<Result> {
  return editDrive(context, holder.userId, topics, async (edit) => {
    if (await isRevoked(edit, holder)) throw wrongPassword();
    return work(edit, await resolve(edit, holder, target));
  });
}
