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
  const builtIn = [
    ...mailboxes({ guard }),
    ...outlook(settings, { guard }),
    ...[ovh, qonto, scaleway].map((provider) => provider({ clock, settings, guard })),
    ...(settings.mode === 'local' ? [demoTelecom(clock), demoBank(clock)] : []),
  ];
  catalogue.add(() => builtIn);
  catalogue.add(woobSource({ clock, settings }));
}
