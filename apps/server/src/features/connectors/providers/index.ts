import { Mutex } from 'async-mutex';

import { mailboxes } from './mailbox/mailboxes';
import { outlook } from './outlook';
import { ovh } from './ovh';
import { qonto } from './qonto';
import { scaleway } from './scaleway';
import { demoBank } from './standIns/demoBank';
import { demoTelecom } from './standIns/demoTelecom';
import type { Context } from '../../../platform/context';
import { createAddressGuard } from '../kit/publicAddress';
import { woobSource } from '../woob/source';

/** Fills the catalogue with the services that this server has code for. */
export function addProviders({ catalogue, settings, clock }: Context): void {
  const guard = createAddressGuard(settings);
  const network = { guard, largeMails: new Mutex() };
  const builtIn = [
    ...mailboxes(network),
    ...outlook(settings, network),
    ...[ovh, qonto, scaleway].map((provider) => provider({ clock, settings, guard })),
    ...(settings.mode === 'local' ? [demoTelecom(clock), demoBank(clock)] : []),
  ];
  catalogue.add(() => builtIn);
  catalogue.add(woobSource({ clock, settings }));
}
