import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns/promises';
import { isIP, type LookupFunction } from 'node:net';

import { RunFailure } from './connector';
import type { Settings } from '../../../platform/basics/settings';

export type Resolver = (host: string) => Promise<string[]>;

/**
 * Checks a host that a user or a provider named. Give the result to the connection as its `lookup`
 * option: it answers with the addresses that were checked, whatever DNS says by then.
 */
export type AddressGuard = (host: string) => Promise<LookupFunction>;

const systemResolver: Resolver = async (host) =>
  (await lookup(host, { all: true })).map(({ address }) => address);

// `process` unwraps IPv4-mapped addresses. Tunnels such as 6to4 and NAT64 have ranges of their own.
const isPublic = (address: string): boolean => ipaddr.process(address).range() === 'unicast';

export function createAddressGuard(
  { mode }: Pick<Settings, 'mode'>,
  resolve: Resolver = systemResolver
): AddressGuard {
  return async (host) => {
    const bare = host.replace(/^\[(.*)\]$/, '$1');
    const addresses = isIP(bare) ? [bare] : await resolve(bare).catch(() => []);
    if (mode === 'hosted' && !addresses.every(isPublic)) throw new RunFailure('forbiddenHost');
    const checked = addresses.map((address) => ({
      address,
      family: address.includes(':') ? 6 : 4,
    }));
    const [first] = checked;
    if (!first) throw new RunFailure('unreachable');
    // Sockets expect the answer after they have set up their listeners.
    return (_host, { all }, answer) =>
      setImmediate(() => (all ? answer(null, checked) : answer(null, first.address, first.family)));
  };
}
