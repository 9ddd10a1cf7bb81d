import { Semaphore } from 'async-mutex';
import type { AddressInfo } from 'node:net';

import { recall } from './acting/memory';
import { chooseProgram } from './browser/program';
import { createTrafficGuard } from './browser/trafficGuard';
import { anySite, demoSite, listedSites } from './catalogue/definitions';
import { startDemoSite } from './demo/site';
import type { Engine } from './engine';
import { fetchWebsite } from './fetchWebsite';
import { serveTakeOvers } from './takeOver/routes';
import { LIMITS } from './view/limits';
import type { Host } from '../../../platform/feature';
import type { Connector } from '../kit/connector';

/** Its site listens on a loopback port of its own, from the first run on. */
function demoConnector(engine: Engine, { app }: Host): Connector {
  let listening: ReturnType<typeof startDemoSite> | undefined;
  app.addHook('onClose', async () => (await listening)?.close());
  return {
    definition: demoSite,
    async *fetch(run) {
      const { listeningOrigin } = await (listening ??= startDemoSite(engine.clock));
      // After a restart the site is at another port, and only its cookies are still of use.
      const { profile } = recall(run.state.value);
      if (profile && profile.session?.origin !== listeningOrigin) run.state.value = { profile };
      const entry = `${listeningOrigin}/?check=${run.credentials.check}`;
      yield* fetchWebsite(engine, { entry, name: demoSite.name }, run);
    },
  };
}

/** Adds the services that are reached through a browser. */
export function addWebsites(host: Host): void {
  const { clock, settings, log, runs, catalogue } = host.context;
  const ownPort = (): number => (host.app.server.address() as AddressInfo).port;
  const engine: Engine = {
    clock,
    settings,
    log,
    runs,
    browsers: new Semaphore(LIMITS.browsers),
    takeOvers: new Map(),
    guardFor: (entry) => createTrafficGuard({ mode: settings.mode, port: ownPort() }, entry),
  };
  const ready: Connector[] = [
    ...listedSites.map(({ definition, url }): Connector => ({
      definition,
      fetch: (run) => fetchWebsite(engine, { entry: url, name: definition.name }, run),
    })),
    {
      definition: anySite,
      fetch: (run) => fetchWebsite(engine, { entry: run.credentials.url! }, run),
    },
    ...(settings.mode === 'local' ? [demoConnector(engine, host)] : []),
  ];
  const lacking = (): Connector[] =>
    ready.map((each) => ({ ...each, definition: { ...each.definition, needs: 'browser' } }));
  let hasBrowser = false;
  catalogue.add(() => {
    // One that is installed later needs no restart.
    hasBrowser ||= typeof chooseProgram(settings) !== 'string';
    return hasBrowser ? ready : lacking();
  });
  serveTakeOvers(host, engine.takeOvers);
}
