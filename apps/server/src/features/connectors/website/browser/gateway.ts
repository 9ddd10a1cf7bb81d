import { SECOND } from '@docvault/protocol';
import type { lookup } from 'node:dns';
import { Agent } from 'node:http';
import type { LookupFunction } from 'node:net';

import { RunFailure } from '../../kit/connector';
import { LIMITS } from '../view/limits';

/** Like an `AddressGuard`, for a host and a port. */
export type TrafficGuard = (host: string, port: number) => Promise<LookupFunction>;

export interface Gateway {
  url: string;
  /** Why a host was last refused, if it was. */
  refusalOf(host: string): RunFailure | undefined;
  close(): Promise<void>;
}

/** A browser's only way out. It resolves no name itself, so each connection is to a checked address. */
export async function openGateway(guard: TrafficGuard, overLimit: () => void): Promise<Gateway> {
  const { RequestError, Server } = await import('proxy-chain');
  const refusals = new Map<string, RunFailure>();
  const httpAgent = new Agent();
  const proxy = new Server({
    host: '127.0.0.1',
    port: 0,
    async prepareRequestFunction({ hostname, port }) {
      try {
        return { httpAgent, dnsLookup: (await guard(hostname, Number(port))) as typeof lookup };
      } catch (error) {
        if (error instanceof RunFailure) refusals.set(hostname, error);
        throw new RequestError('Refused', 502);
      }
    },
  });
  await proxy.listen();

  let closedBytes = 0;
  proxy.on(
    'connectionClosed',
    ({ stats }: { stats: { srcTxBytes: number } }) => (closedBytes += stats.srcTxBytes)
  );
  const meter = setInterval(() => {
    const open = [...proxy.connections.values()];
    if (
      open.reduce((sum, { bytesWritten }) => sum + bytesWritten, closedBytes) > LIMITS.trafficBytes
    )
      overLimit();
  }, SECOND);

  return {
    url: `http://127.0.0.1:${proxy.port}`,
    refusalOf: (host) => refusals.get(host),
    async close() {
      clearInterval(meter);
      httpAgent.destroy();
      await proxy.close(true);
    },
  };
}
