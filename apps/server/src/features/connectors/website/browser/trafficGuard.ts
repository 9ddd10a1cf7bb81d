import { isLoopback } from '@docvault/protocol';

import type { TrafficGuard } from './gateway';
import type { Settings } from '../../../../platform/basics/settings';
import { createAddressGuard, type Resolver } from '../../kit/publicAddress';

/**
 * A page may reach public addresses only. On a trial server the user may name a private site, and
 * one on loopback may reach its neighbours there, but never the server itself.
 */
export function createTrafficGuard(
  { mode, port: ownPort }: Pick<Settings, 'mode' | 'port'>,
  entry: URL,
  resolve?: Resolver
): TrafficGuard {
  const strict = createAddressGuard({ mode: 'hosted' }, resolve);
  const usual = createAddressGuard({ mode }, resolve);
  return (host, port) => {
    const isNamed = host === entry.hostname || (isLoopback(host) && isLoopback(entry.host));
    return (isNamed && port !== ownPort ? usual : strict)(
      // Browsers take these names for loopback, and not every resolver does.
      host.replace(/.*\.localhost$/, 'localhost')
    );
  };
}
