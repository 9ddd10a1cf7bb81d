import { ApiError, DAV_ROOT, ItemName } from '@docvault/protocol';
import type { FastifyRequest } from 'fastify';

import type { Settings } from '../../platform/basics/settings';

export interface Path {
  /** From the root down, as they are stored. */
  names: string[];
  /** With accents spelt as the client spelt them, since it looks for its own address in a reply. */
  href: string;
}

const ADDRESS = /^(?:https?:\/\/(?:[^/@]*@)?([^/]*))?([^?]*)/i;

function decode(segment: string): string {
  try {
    // Some clients send UTF-8 as it is, and Node reads a request's head as Latin-1.
    return decodeURIComponent(Buffer.from(segment, 'latin1').toString());
  } catch {
    throw new ApiError('invalidRequest', 'An address must be percent-encoded UTF-8');
  }
}

function storedName(segment: string): string {
  const { data, error } = ItemName.safeParse(segment);
  if (error) throw new ApiError('invalidRequest', error.issues[0]!.message);
  return data;
}

/** Undefined for an address outside the drive. */
export function pathOf(address: string): Path | undefined {
  const [root, ...segments] = ADDRESS.exec(address)![2]!.split('/').filter(Boolean).map(decode);
  if (`/${root}` !== DAV_ROOT) return undefined;
  const href = [DAV_ROOT, ...segments.map(encodeURIComponent)].join('/');
  return { names: segments.map(storedName), href };
}

const hostOf = (address: string): string | undefined =>
  ADDRESS.exec(address)![1]
    ?.toLowerCase()
    .replace(/:(80|443)$/, '');

/** The same for an address in a header, which may be that of another server. */
export function pathInHeader(
  { publicUrl = '' }: Settings,
  request: FastifyRequest,
  address: string
): Path | undefined {
  const ownHosts = [undefined, hostOf(`http://${request.host}`), hostOf(publicUrl)];
  return ownHosts.includes(hostOf(address)) ? pathOf(address) : undefined;
}
