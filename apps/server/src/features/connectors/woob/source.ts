import { Semaphore } from 'async-mutex';
import { stat } from 'node:fs/promises';

import { readableField } from './fieldLabels';
import { readInstallation } from './install';
import { layoutOf, recordFile, type Service } from './installation';
import { knownBanks, labelOf } from './labels';
import { RETIRED } from './retired';
import { runModule, type Engine } from './run';
import type { Context } from '../../../platform/context';
import type { ConnectorSource } from '../kit/catalogue';
import type { Connector, Definition } from '../kit/connector';

const RUNS_AT_ONCE = 3;

function connectorOf(engine: Engine, service: Service): Connector {
  const { name, category } = labelOf(service);
  return {
    definition: {
      slug: `woob-${service.module}`,
      name,
      category,
      kind: service.banks ? 'bank' : 'documents',
      fields: service.fields.map(readableField),
      method: 'module',
      confirmedLive: false,
      help: service.sendsCodesUnasked
        ? {
            en: 'Use the details that you sign in to its website with. This service may send you a code at each sign-in, so it is fetched only when you tap “Run now”.',
            fr: 'Utilisez les identifiants de son site. Ce service peut vous envoyer un code à chaque connexion : il n’est donc consulté que sur votre demande.',
          }
        : {
            en: 'Use the details that you sign in to its website with. The service may ask for a code the first time.',
            fr: 'Utilisez les identifiants de son site. Le service peut demander un code la première fois.',
          },
    },
    unlisted: service.module in RETIRED,
    fetch: (run) => runModule(engine, service, run),
  };
}

/** The services that `docvault catalogue install` set up. A new installation needs no restart. */
export function woobSource({
  clock,
  settings,
}: Pick<Context, 'clock' | 'settings'>): ConnectorSource {
  const slots = new Semaphore(RUNS_AT_ONCE);
  let known: { version?: number; connectors: Connector[] } = { connectors: [] };
  return async () => {
    const version = (await stat(recordFile(settings.dataDir)).catch(() => undefined))?.mtimeMs;
    if (version !== known.version) {
      const { folder = '', services = [] } = (await readInstallation(settings.dataDir)) ?? {};
      const engine = { clock, settings, slots, layout: layoutOf(settings.dataDir, folder) };
      known = { version, connectors: services.map((service) => connectorOf(engine, service)) };
    }
    return known.connectors;
  };
}

/** The banks that woob would bring, so that whoever looks for one learns how to get it. */
export async function banksAwaitingWoob({ dataDir }: Context['settings']): Promise<Definition[]> {
  if (await readInstallation(dataDir)) return [];
  return knownBanks
    .filter(([module]) => !(module in RETIRED))
    .map(([module, name]) => ({
      slug: `woob-${module}`,
      name,
      category: 'bank',
      kind: 'bank',
      method: 'module',
      needs: 'woob',
      fields: [],
      confirmedLive: false,
    }));
}
